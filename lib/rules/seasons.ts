import { millisecondsInDay } from 'date-fns/constants';
import { WATER_BANDS } from '@/lib/generated/waterBands';
import { MIN_FEEDING_TEMP_C } from './feeding';
import type { DatedValue, DatedWaterValues } from './waterStatus';

export type TemperatureTrend = 'rising' | 'falling' | 'steady' | 'unknown';
export type Season =
  'winter' | 'spring' | 'cool' | 'autumn' | 'earlySummer' | 'summer' | 'heat';

/** The window skips the last days, whose differences are weather and time of day. */
const TREND_WINDOW_DAYS = { from: 5, to: 28 };
const MIN_TREND_C = 1;
const COOL_BELOW_C = 15;
const AUTUMN_BELOW_C = 18;
const EARLY_SUMMER_BELOW_C = 21;

/** Compares `current` with the mean of the weeks before it. `tests` is sorted newest first. */
export function getTemperatureTrend(
  current: DatedValue,
  tests: readonly DatedWaterValues[]
): TemperatureTrend {
  const earlierValues: number[] = [];
  for (const { takenAt, tempC } of tests) {
    const ageDays =
      (Date.parse(current.takenAt) - Date.parse(takenAt)) / millisecondsInDay;
    if (ageDays > TREND_WINDOW_DAYS.to) break;
    if (tempC != null && ageDays >= TREND_WINDOW_DAYS.from)
      earlierValues.push(tempC);
  }
  if (earlierValues.length === 0) return 'unknown';
  const meanC =
    earlierValues.reduce((sum, value) => sum + value) / earlierValues.length;
  if (Math.abs(current.value - meanC) < MIN_TREND_C) return 'steady';
  return current.value > meanC ? 'rising' : 'falling';
}

/** The month plays no part, so heated ponds and both hemispheres get the right advice. */
export function getSeason(tempC: number, trend: TemperatureTrend): Season {
  if (tempC < MIN_FEEDING_TEMP_C) return 'winter';
  if (tempC > WATER_BANDS.bands.tempC.greenMax) return 'heat';
  if (trend === 'falling' && tempC < AUTUMN_BELOW_C) return 'autumn';
  if (tempC < COOL_BELOW_C) return trend === 'rising' ? 'spring' : 'cool';
  return trend === 'rising' && tempC < EARLY_SUMMER_BELOW_C
    ? 'earlySummer'
    : 'summer';
}
