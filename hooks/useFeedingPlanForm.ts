import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clampValue } from '@/lib/format/numbers';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import {
  calculateFeedingPlan,
  getFeedingRate,
  type FoodType,
} from '@/lib/rules/feeding';
import { showToast } from '@/lib/store/toast';
import { checkPondEditable } from '@/lib/sync/pondAccess';
import type { Pond } from '@/lib/sync/recordTypes';
import {
  buildCreate,
  buildUpdate,
  createRecordId,
  saveWrites,
} from '@/lib/sync/writes';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedingInputs } from './useFeedingInputs';
import { usePondTemperature } from './usePondReadings';
import { usePondStock } from './usePondStock';
import { useRecordsBy } from './useRecords';

/** An estimate from count and length can lie outside the range that the API accepts. */
function clampWeight(weightG: number): number {
  const { min, max } = INPUT_RANGES.totalWeightG;
  return clampValue(Math.round(weightG), min, max);
}

/** The pond's own temperature and koi come first; typed values fill in what it lacks. */
export function useFeedingPlanForm(pond: Pond) {
  const { t } = useTranslation('feeding');
  const navigation = useNavigation();
  const [savedPlan] = useRecordsBy('feedingPlan', 'pondId', pond.id);
  const temperature = usePondTemperature(pond.id);
  const stock = usePondStock(pond.id);
  const inputs = useFeedingInputs({
    totalWeightG: savedPlan?.totalWeightG,
    feedingPct: pond.feedingPct,
  });
  const [chosenFoodType, setFoodType] = useState<FoodType>();
  const allowLeaving = useDiscardGuard(
    inputs.hasEdits || chosenFoodType !== undefined
  );

  const { feedingPct } = inputs.values;
  const tempC = temperature?.value ?? inputs.values.tempC;
  const totalWeightG = stock.totalWeightG || inputs.typedWeightG;
  const recommendedFoodType =
    tempC === null ? undefined : getFeedingRate(tempC).foodTypes[0];
  const foodType =
    chosenFoodType ?? savedPlan?.foodType ?? recommendedFoodType ?? 'wheatgerm';
  const plan =
    tempC !== null && totalWeightG && feedingPct !== null
      ? calculateFeedingPlan({ tempC, totalWeightG, foodType, feedingPct })
      : null;

  async function savePlan() {
    if (!plan || !totalWeightG || feedingPct === null)
      return inputs.showErrors();
    if (!checkPondEditable(pond.id)) return;
    const fields = {
      foodType,
      gramsPerDay: plan.gramsPerDay,
      feedsPerDay: plan.feedsPerDay,
      totalWeightG: stock.totalWeightG ? null : clampWeight(totalWeightG),
      computedAt: new Date().toISOString(),
    };
    await saveWrites([
      buildUpdate('pond', pond.id, { feedingPct }),
      savedPlan
        ? buildUpdate('feedingPlan', savedPlan.id, fields)
        : buildCreate('feedingPlan', createRecordId(), {
            ...fields,
            pondId: pond.id,
          }),
    ]);
    showToast(t('plan.saved'));
    allowLeaving();
    navigation.goBack();
  }

  return {
    inputs,
    temperature,
    stock,
    tempC,
    foodType,
    setFoodType,
    plan,
    savePlan,
  };
}
