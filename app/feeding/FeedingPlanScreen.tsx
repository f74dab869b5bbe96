import { useTranslation } from 'react-i18next';
import { FeedingBasis } from '@/components/feeding/FeedingBasis';
import { FeedingResult } from '@/components/feeding/FeedingResult';
import { FishWeightFields } from '@/components/feeding/FishWeightFields';
import { FoodTypeField } from '@/components/feeding/FoodTypeField';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/TextField';
import { useFeedingPlanForm } from '@/hooks/useFeedingPlanForm';
import { usePondReadings } from '@/hooks/usePondReadings';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/lib/navigation/routes';
import { isFeedingSuspended } from '@/lib/rules/feeding';
import type { Pond } from '@/lib/sync/recordTypes';

export function FeedingPlanScreen({ route }: ScreenProps<'FeedingPlan'>) {
  const { t } = useTranslation('feeding');
  const pond = useRecord('pond', route.params.pondId);
  return pond ? (
    <FeedingPlanForm pond={pond} />
  ) : (
    <MissingRecordScreen title={t('planTitle')} />
  );
}

function FeedingPlanForm({ pond }: { pond: Pond }) {
  const { t } = useTranslation('feeding');
  const openTestForm = useOpenWaterTestForm(pond.id);
  const isSuspended = isFeedingSuspended(usePondReadings(pond.id));
  const {
    inputs,
    temperature,
    stock,
    tempC,
    foodType,
    setFoodType,
    plan,
    savePlan,
  } = useFeedingPlanForm(pond);

  return (
    <FormScreen
      overline={pond.name}
      title={t('planTitle')}
      leading="back"
      submit={{ label: t('plan.save'), onPress: savePlan }}
    >
      {isSuspended ? (
        <Notice
          hue="red"
          icon="alert-octagon"
          title={t('suspended')}
          message={t('suspendedReason')}
        >
          <Button
            label={t('logTest')}
            icon="test-tube"
            variant="outline"
            isCompact
            onPress={() => openTestForm()}
          />
        </Notice>
      ) : (
        <FeedingResult plan={plan} tempC={tempC} />
      )}
      <FeedingBasis temperature={temperature} stock={stock} />
      {!temperature && (
        <NumberField
          label={t('temperature')}
          hint={t('plan.temperatureHint')}
          {...inputs.getFieldProps('tempC')}
        />
      )}
      {stock.totalWeightG === 0 && <FishWeightFields inputs={inputs} />}
      <FoodTypeField value={foodType} onChange={setFoodType} />
      <NumberField
        label={t('plan.feedingPct')}
        hint={t('plan.feedingPctHint')}
        {...inputs.getFieldProps('feedingPct')}
      />
    </FormScreen>
  );
}
