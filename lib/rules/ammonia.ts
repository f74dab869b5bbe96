import { WATER_BANDS } from '@/lib/generated/waterBands';
import type { WaterColor, WaterValues } from './waterStatus';

export type FreeAmmoniaRisk = 'safe' | 'caution' | 'highRisk';

export const FREE_AMMONIA_COLORS: Record<FreeAmmoniaRisk, WaterColor> = {
  safe: 'green',
  caution: 'amber',
  highRisk: 'red',
};

/** Returns un-ionised ammonia in mg/L for total `ammoniaMgL` (Emerson et al. 1975). */
export function calculateFreeAmmonia({
  ammoniaMgL,
  pH,
  tempC,
}: {
  ammoniaMgL: number;
  pH: number;
  tempC: number;
}): number {
  const pKa = 0.09018 + 2729.92 / (tempC + 273.15);
  return ammoniaMgL / (1 + 10 ** (pKa - pH));
}

/** Returns null unless `values` has ammonia, pH and temperature. */
export function findFreeAmmonia({
  ammoniaMgL,
  pH,
  tempC,
}: WaterValues): number | null {
  if (ammoniaMgL == null || pH == null || tempC == null) return null;
  return calculateFreeAmmonia({ ammoniaMgL, pH, tempC });
}

export function classifyFreeAmmonia(freeAmmoniaMgL: number): FreeAmmoniaRisk {
  const { cautionFromMgL, highRiskAboveMgL } = WATER_BANDS.freeAmmonia;
  if (freeAmmoniaMgL > highRiskAboveMgL) return 'highRisk';
  return freeAmmoniaMgL >= cautionFromMgL ? 'caution' : 'safe';
}

export function isFreeAmmoniaHighRisk(values: WaterValues): boolean {
  return classifyFreeAmmonia(findFreeAmmonia(values) ?? 0) === 'highRisk';
}
