import { roundTo } from '@/lib/format/numbers';
import { WATER_BANDS } from '@/lib/generated/waterBands';
import { isFreeAmmoniaHighRisk } from './ammonia';
import {
  classifyWaterValue,
  getReadingValues,
  type WaterReadings,
} from './waterStatus';

/** Most urgent first. */
export const RISK_FLAGS = [
  'freeAmmoniaHigh',
  'nitriteTooHigh',
  'phFalling',
  'khTooLow',
  'nitriteWarm',
] as const;

export type RiskFlag = (typeof RISK_FLAGS)[number];

/** Returns the high-risk flags of `readings`, most urgent first. */
export function getRiskFlags(readings: WaterReadings): RiskFlag[] {
  const { tempC, pH, nitriteMgL, khDh } = readings;
  const { minPhDrop, warmAboveTempC } = WATER_BANDS.riskFlags;
  const nitriteColor = nitriteMgL
    ? classifyWaterValue('nitriteMgL', nitriteMgL.value)
    : 'green';
  const khColor = khDh ? classifyWaterValue('khDh', khDh.value) : 'green';
  // Without rounding, 7.6 - 7.4 is less than 0.2.
  const phDrop = pH?.previous ? roundTo(pH.previous.value - pH.value, 6) : 0;
  const isWarm = tempC !== undefined && tempC.value > warmAboveTempC;

  const isRaised: Record<RiskFlag, boolean> = {
    freeAmmoniaHigh: isFreeAmmoniaHighRisk(getReadingValues(readings)),
    nitriteTooHigh: nitriteColor === 'red',
    phFalling: khColor !== 'green' && phDrop >= minPhDrop,
    khTooLow: khColor === 'red',
    nitriteWarm: nitriteColor !== 'green' && isWarm,
  };
  return RISK_FLAGS.filter((flag) => isRaised[flag]);
}
