import { roundTo } from '@/lib/format/numbers';
import { calculateFreeAmmonia, classifyFreeAmmonia } from './ammonia';

/** The pH toward which baking soda moves the water. */
export const BAKING_SODA_PH = 8.3;
export const DEFAULT_TARGET_KH_DH = 5;
export const SALT_WARNING_ABOVE_PCT = 0.3;
export const MAX_SALT_PCT = 0.6;

const BAKING_SODA_G_PER_L_PER_DH = 0.03;
const MAX_DAILY_KH_RISE_DH = 1;
const SALT_G_PER_L_PER_PCT = 10;
const MAX_DAILY_SALT_RISE_PCT = 0.1;

export interface DailyDose {
  totalG: number;
  gramsPerDay: number;
  dayCount: number;
}

export type BakingSodaResult =
  | { outcome: 'notNeeded' }
  | { outcome: 'changeWaterFirst'; freeAmmoniaMgL: number }
  | ({ outcome: 'dose' } & DailyDose);

export type SaltResult =
  | { outcome: 'notNeeded' }
  | { outcome: 'refused' }
  | ({ outcome: 'dose'; isHighLevel: boolean } & DailyDose);

/** Spreads `rise` evenly over the fewest days that keep to `maxDailyRise`. */
function splitIntoDays(
  rise: number,
  maxDailyRise: number,
  gramsPerUnit: number
): DailyDose {
  // Without rounding, a rise from 0.1 to 0.4 would take a fourth day.
  const dayCount = Math.max(1, Math.ceil(roundTo(rise / maxDailyRise, 6)));
  const totalG = roundTo(rise * gramsPerUnit, 2);
  return { totalG, gramsPerDay: roundTo(totalG / dayCount, 2), dayCount };
}

/** Gives no dose if lifting the pH to 8.3 would make the ammonia toxic. */
export function calculateBakingSodaDose({
  volumeL,
  currentKhDh,
  targetKhDh,
  ammoniaMgL,
  tempC,
}: {
  volumeL: number;
  currentKhDh: number;
  targetKhDh: number;
  ammoniaMgL: number;
  tempC: number;
}): BakingSodaResult {
  if (targetKhDh <= currentKhDh) return { outcome: 'notNeeded' };
  const freeAmmoniaMgL = calculateFreeAmmonia({
    ammoniaMgL,
    pH: BAKING_SODA_PH,
    tempC,
  });
  if (classifyFreeAmmonia(freeAmmoniaMgL) === 'highRisk')
    return { outcome: 'changeWaterFirst', freeAmmoniaMgL };
  return {
    outcome: 'dose',
    ...splitIntoDays(
      targetKhDh - currentKhDh,
      MAX_DAILY_KH_RISE_DH,
      volumeL * BAKING_SODA_G_PER_L_PER_DH
    ),
  };
}

export function calculateSaltG(volumeL: number, risePct: number): number {
  return volumeL * SALT_G_PER_L_PER_PCT * risePct;
}

export function calculateSaltDose({
  volumeL,
  currentPct,
  targetPct,
}: {
  volumeL: number;
  currentPct: number;
  targetPct: number;
}): SaltResult {
  if (targetPct > MAX_SALT_PCT) return { outcome: 'refused' };
  if (targetPct <= currentPct) return { outcome: 'notNeeded' };
  return {
    outcome: 'dose',
    isHighLevel: targetPct > SALT_WARNING_ABOVE_PCT,
    ...splitIntoDays(
      targetPct - currentPct,
      MAX_DAILY_SALT_RISE_PCT,
      calculateSaltG(volumeL, 1)
    ),
  };
}

export function calculateChangeVolumeL(
  volumeL: number,
  changePct: number
): number {
  return (volumeL * changePct) / 100;
}

/** Returns a dissolved substance's level after replacing `changePct` with tap water. */
export function calculateDilution({
  pondValue,
  tapValue,
  changePct,
}: {
  pondValue: number;
  tapValue: number;
  changePct: number;
}): number {
  return pondValue + ((tapValue - pondValue) * changePct) / 100;
}
