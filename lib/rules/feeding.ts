import { differenceInDays } from 'date-fns/differenceInDays';
import { roundTo } from '@/lib/format/numbers';
import { isFreeAmmoniaHighRisk } from './ammonia';
import {
  getReadingValues,
  getWorstStatus,
  type WaterReadings,
} from './waterStatus';

export const FOOD_TYPES = ['wheatgerm', 'staple', 'growth'] as const;
export type FoodType = (typeof FOOD_TYPES)[number];

export interface FeedingRate {
  bodyWeightPct: number;
  feedsPerDay: number;
  /** The recommended type comes first. */
  foodTypes: readonly FoodType[];
}

export interface FeedingPlan {
  gramsPerDay: number;
  feedsPerDay: number;
  /** Null when the water is too cold for any food. */
  recommendedFoodType: FoodType | null;
  isFoodTypeSuitable: boolean;
}

export const MIN_FEEDING_TEMP_C = 8;
const MAX_TEMPERATURE_AGE_DAYS = 7;

const LIGHT_FOODS = ['staple', 'wheatgerm'] as const;
const GROWTH_FOODS = ['growth', ...LIGHT_FOODS] as const;

export function getFeedingRate(tempC: number): FeedingRate {
  if (tempC < MIN_FEEDING_TEMP_C)
    return { bodyWeightPct: 0, feedsPerDay: 0, foodTypes: [] };
  if (tempC < 12)
    return { bodyWeightPct: 0.5, feedsPerDay: 1, foodTypes: ['wheatgerm'] };
  if (tempC < 18)
    return { bodyWeightPct: 1, feedsPerDay: 2, foodTypes: LIGHT_FOODS };
  if (tempC < 22)
    return { bodyWeightPct: 2, feedsPerDay: 3, foodTypes: GROWTH_FOODS };
  if (tempC <= 26)
    return { bodyWeightPct: 2, feedsPerDay: 4, foodTypes: GROWTH_FOODS };
  if (tempC <= 28)
    return { bodyWeightPct: 1.5, feedsPerDay: 3, foodTypes: GROWTH_FOODS };
  return { bodyWeightPct: 1, feedsPerDay: 2, foodTypes: LIGHT_FOODS };
}

/** `foodType` changes the advice only. `feedingPct` lowers the amount. */
export function calculateFeedingPlan({
  tempC,
  totalWeightG,
  foodType,
  feedingPct = 100,
}: {
  tempC: number;
  totalWeightG: number;
  foodType: FoodType;
  feedingPct?: number;
}): FeedingPlan {
  const { bodyWeightPct, feedsPerDay, foodTypes } = getFeedingRate(tempC);
  const maxGramsPerDay = (totalWeightG * bodyWeightPct) / 100;
  const gramsPerDay = roundTo((maxGramsPerDay * feedingPct) / 100, 2);
  return {
    gramsPerDay,
    feedsPerDay: gramsPerDay > 0 ? feedsPerDay : 0,
    recommendedFoodType: foodTypes[0] ?? null,
    isFoodTypeSuitable: foodTypes.includes(foodType),
  };
}

/** True while recent ammonia or nitrite is red, or free ammonia is high risk. */
export function isFeedingSuspended(readings: WaterReadings): boolean {
  const values = getReadingValues(readings);
  const { ammoniaMgL, nitriteMgL } = values;
  return (
    getWorstStatus({ ammoniaMgL, nitriteMgL }) === 'red' ||
    isFreeAmmoniaHighRisk(values)
  );
}

/** True if the water may have cooled or warmed into another feeding rate since `takenAt`. */
export function isTemperatureStale(takenAt: string, now: Date): boolean {
  return differenceInDays(now, takenAt) > MAX_TEMPERATURE_AGE_DAYS;
}
