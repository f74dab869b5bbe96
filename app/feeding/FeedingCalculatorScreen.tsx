import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedingResult } from '@/components/feeding/FeedingResult';
import { FishWeightFields } from '@/components/feeding/FishWeightFields';
import { FoodTypeField } from '@/components/feeding/FoodTypeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { NumberField } from '@/components/ui/TextField';
import { useFeedingInputs } from '@/hooks/useFeedingInputs';
import { calculateFeedingPlan, type FoodType } from '@/lib/rules/feeding';

export function FeedingCalculatorScreen() {
  const { t } = useTranslation('feeding');
  const inputs = useFeedingInputs();
  const [foodType, setFoodType] = useState<FoodType>('staple');
  const { tempC } = inputs.values;
  const totalWeightG = inputs.typedWeightG;
  const plan =
    tempC !== null && totalWeightG
      ? calculateFeedingPlan({ tempC, totalWeightG, foodType })
      : null;

  return (
    <FormScreen overline={t('calculatorOverline')} title={t('calculatorTitle')}>
      <NumberField
        label={t('temperature')}
        {...inputs.getFieldProps('tempC')}
      />
      <FishWeightFields inputs={inputs} />
      <FoodTypeField value={foodType} onChange={setFoodType} />
      <FeedingResult plan={plan} tempC={tempC} />
    </FormScreen>
  );
}
