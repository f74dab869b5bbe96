import { millisecondsInDay } from 'date-fns/constants';
import { WATER_BANDS } from '@/lib/generated/waterBands';
import { isFreeAmmoniaHighRisk } from './ammonia';
import type { Calculator } from './calculators';
import {
  BAKING_SODA_PH,
  calculateBakingSodaDose,
  calculateChangeVolumeL,
  calculateSaltG,
  DEFAULT_TARGET_KH_DH,
} from './doses';
import { isFeedingSuspended, MIN_FEEDING_TEMP_C } from './feeding';
import {
  getReadingValues,
  getWorstStatus,
  type WaterReading,
  type WaterReadings,
  type WaterValues,
} from './waterStatus';

type PlainStepType =
  | 'aerate'
  | 'stopFeeding'
  | 'stopFeedingCold'
  | 'halveFeeding'
  | 'feedWheatgerm'
  | 'checkFilter'
  | 'bindAmmonia'
  | 'measurePhAndTemp'
  | 'measureKh'
  | 'measureAmmoniaFirst'
  | 'noBakingSoda'
  | 'comparePhMorningEvening'
  | 'noAcid'
  | 'removeSludge'
  | 'addMinerals'
  | 'shade'
  | 'keepIceHole'
  | 'leaveUndisturbed'
  | 'reduceStock'
  | 'retestTomorrow'
  | 'retestSoon';

export type FindingStep =
  | { type: PlainStepType }
  | {
      type: 'changeWater' | 'changeWaterGradually';
      changePct: number;
      volumeL: number;
    }
  | {
      type: 'addBakingSoda';
      gramsPerDay: number;
      dayCount: number;
      targetKhDh: number;
    }
  | { type: 'addSalt'; grams: number; saltPct: number };

export const STEP_CALCULATORS: Partial<
  Record<FindingStep['type'], Exclude<Calculator, 'volume'>>
> = {
  changeWater: 'waterChange',
  changeWaterGradually: 'waterChange',
  addBakingSoda: 'bakingSoda',
  measureAmmoniaFirst: 'bakingSoda',
  addSalt: 'salt',
  measurePhAndTemp: 'freeAmmonia',
};

export const SMALL_CHANGE_PCT = 10;
const MEDIUM_CHANGE_PCT = 20;
export const LARGE_CHANGE_PCT = 30;
export const NITRITE_SALT_PCT = 0.1;
/** Below this pH, a large change with ordinary tap water lifts the pH noticeably. */
const TAP_WATER_MIN_PH = 7.5;
/** Stands in for an unknown temperature: warmth makes ammonia more toxic. */
const WORST_CASE_TEMP_C = WATER_BANDS.bands.tempC.amberMax;
/** A filter stalls at low KH, so an older ammonia value does not clear a dose. */
const MAX_AMMONIA_AGE_MS = 2 * millisecondsInDay;

/** True if the ammonia would be high risk once the pH has risen. */
export function isPhRiseDangerous({ ammoniaMgL, tempC }: WaterValues): boolean {
  return isFreeAmmoniaHighRisk({
    ammoniaMgL,
    pH: BAKING_SODA_PH,
    tempC: tempC ?? WORST_CASE_TEMP_C,
  });
}

/** True if one large water change could shock the fish or make the ammonia toxic. */
export function needsGradualChange(values: WaterValues): boolean {
  const { pH } = values;
  if (pH != null && pH < WATER_BANDS.bands.pH.amberMin) return true;
  return (pH == null || pH < TAP_WATER_MIN_PH) && isPhRiseDangerous(values);
}

export function getChangePct(readings: WaterReadings): number {
  const values = getReadingValues(readings);
  if (needsGradualChange(values)) return SMALL_CHANGE_PCT;
  if (isFeedingSuspended(readings)) return LARGE_CHANGE_PCT;
  const isCold = (values.tempC ?? Infinity) < WATER_BANDS.bands.tempC.greenMin;
  if (isCold) return SMALL_CHANGE_PCT;
  return getWorstStatus({ nitrateMgL: values.nitrateMgL }) === 'red'
    ? LARGE_CHANGE_PCT
    : MEDIUM_CHANGE_PCT;
}

/** Returns the one water change that serves every finding of `readings`. */
export function getWaterChangeStep(
  readings: WaterReadings,
  volumeL: number
): FindingStep {
  const changePct = getChangePct(readings);
  return {
    type: needsGradualChange(getReadingValues(readings))
      ? 'changeWaterGradually'
      : 'changeWater',
    changePct,
    volumeL: calculateChangeVolumeL(volumeL, changePct),
  };
}

/** Returns `mildStep` unless the water forbids feeding altogether. */
export function getFeedingStep(
  readings: WaterReadings,
  mildStep: 'halveFeeding' | 'feedWheatgerm'
): FindingStep {
  if (isFeedingSuspended(readings)) return { type: 'stopFeeding' };
  const isTooCold = (readings.tempC?.value ?? Infinity) < MIN_FEEDING_TEMP_C;
  return { type: isTooCold ? 'stopFeedingCold' : mildStep };
}

export function getSaltStep(volumeL: number): FindingStep {
  return {
    type: 'addSalt',
    grams: calculateSaltG(volumeL, NITRITE_SALT_PCT),
    saltPct: NITRITE_SALT_PCT,
  };
}

/** Returns the ammonia reading if it is recent enough to clear a dose of baking soda. */
export function findFreshAmmonia(
  { ammoniaMgL }: WaterReadings,
  now: Date
): WaterReading | undefined {
  if (!ammoniaMgL) return undefined;
  const ageMs = now.getTime() - Date.parse(ammoniaMgL.takenAt);
  return ageMs <= MAX_AMMONIA_AGE_MS ? ammoniaMgL : undefined;
}

/** Returns the KH reading unless it predates the last dose, which it would repeat. */
export function findCurrentKh(
  { khDh }: WaterReadings,
  lastBakingSodaAt: string | undefined
): WaterReading | undefined {
  if (!khDh || !lastBakingSodaAt) return khDh;
  return Date.parse(lastBakingSodaAt) > Date.parse(khDh.takenAt)
    ? undefined
    : khDh;
}

export interface DoseContext {
  volumeL: number;
  /** When the keeper reads the steps, which can be days after the test. */
  now: Date;
  lastBakingSodaAt?: string;
}

/** Returns the steps that raise KH. A dose needs a current KH, and a fresh and safe ammonia value. */
export function getRaiseKhSteps(
  readings: WaterReadings,
  { volumeL, now, lastBakingSodaAt }: DoseContext
): FindingStep[] {
  const khDh = findCurrentKh(readings, lastBakingSodaAt);
  const ammoniaMgL = findFreshAmmonia(readings, now);
  if (isPhRiseDangerous(getReadingValues(readings)))
    return [{ type: 'noBakingSoda' }, getWaterChangeStep(readings, volumeL)];
  if (!khDh) return [{ type: 'measureKh' }];
  if (!ammoniaMgL) return [{ type: 'measureAmmoniaFirst' }];

  const dose = calculateBakingSodaDose({
    volumeL,
    currentKhDh: khDh.value,
    targetKhDh: DEFAULT_TARGET_KH_DH,
    ammoniaMgL: ammoniaMgL.value,
    tempC: readings.tempC?.value ?? WORST_CASE_TEMP_C,
  });
  if (dose.outcome !== 'dose') return [];
  return [
    {
      type: 'addBakingSoda',
      gramsPerDay: dose.gramsPerDay,
      dayCount: dose.dayCount,
      targetKhDh: DEFAULT_TARGET_KH_DH,
    },
  ];
}
