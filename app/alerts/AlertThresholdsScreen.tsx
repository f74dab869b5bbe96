import { useTranslation } from 'react-i18next';
import { FormNumberField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { useAlertThresholdForm } from '@/hooks/useAlertThresholdForm';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Pond } from '@/lib/sync/recordTypes';

export function AlertThresholdsScreen({
  route,
}: ScreenProps<'AlertThresholds'>) {
  const { t } = useTranslation('alerts');
  const pond = useRecord('pond', route.params.pondId);
  return pond ? (
    <ThresholdForm pond={pond} />
  ) : (
    <MissingRecordScreen title={t('thresholds.title')} />
  );
}

function ThresholdForm({ pond }: { pond: Pond }) {
  const { t } = useTranslation('alerts');
  const { control, submitForm } = useAlertThresholdForm(pond);
  return (
    <FormScreen
      overline={pond.name}
      title={t('thresholds.title')}
      submit={{ onPress: submitForm }}
    >
      <FormNumberField
        control={control}
        name="alertTempHighC"
        quantity="temperature"
        isSigned
        icon="thermometer-high"
        label={t('thresholds.tempHigh')}
      />
      <FormNumberField
        control={control}
        name="alertTempLowC"
        quantity="temperature"
        isSigned
        icon="snowflake-thermometer"
        label={t('thresholds.tempLow')}
      />
      <FormNumberField
        control={control}
        name="alertLevelLowPct"
        quantity="percent"
        icon="waves"
        label={t('thresholds.levelLow')}
      />
      <Notice icon="bell-ring-outline" message={t('thresholds.always')} />
    </FormScreen>
  );
}
