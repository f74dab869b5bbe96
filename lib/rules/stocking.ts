import { WATER_BANDS } from '@/lib/generated/waterBands';

export type StockingLevel = 'normal' | 'heavy' | 'overstocked';

export interface Stocking {
  kgPer1000L: number;
  level: StockingLevel;
}

export interface FishSize {
  lengthCm: number;
  weightG?: number | null;
}

export function estimateWeightG(lengthCm: number): number {
  return WATER_BANDS.stocking.gramsPerCubicCm * lengthCm ** 3;
}

/** Sums each fish's latest weight, or its estimate from the length. */
export function sumFishWeight(
  fish: readonly { name: string; latestSize?: FishSize | null }[]
): { totalWeightG: number; unmeasuredNames: string[] } {
  let totalWeightG = 0;
  const unmeasuredNames: string[] = [];
  for (const { name, latestSize } of fish) {
    if (latestSize)
      totalWeightG +=
        latestSize.weightG ?? estimateWeightG(latestSize.lengthCm);
    else unmeasuredNames.push(name);
  }
  return { totalWeightG, unmeasuredNames };
}

export function calculateStocking({
  totalWeightG,
  volumeL,
}: {
  totalWeightG: number;
  volumeL: number;
}): Stocking {
  const { normalMaxKgPer1000L, heavyMaxKgPer1000L } = WATER_BANDS.stocking;
  // Grams per litre equals kilograms per 1,000 litres.
  const kgPer1000L = totalWeightG / volumeL;
  if (kgPer1000L <= normalMaxKgPer1000L) return { kgPer1000L, level: 'normal' };
  if (kgPer1000L <= heavyMaxKgPer1000L) return { kgPer1000L, level: 'heavy' };
  return { kgPer1000L, level: 'overstocked' };
}
