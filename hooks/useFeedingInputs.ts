import { useState } from 'react';
import type { NumberRule } from '@/lib/forms/schemas';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import { estimateWeightG } from '@/lib/rules/stocking';
import { useLiveNumbers } from './useLiveNumbers';

const RULES = {
  tempC: { quantity: 'temperature', range: INPUT_RANGES.tempC },
  totalWeightG: { quantity: 'weight', range: INPUT_RANGES.totalWeightG },
  fishCount: { quantity: 'count', range: { min: 1, max: 10_000 } },
  lengthCm: { quantity: 'length', range: INPUT_RANGES.lengthCm },
  feedingPct: {
    quantity: 'percent',
    range: INPUT_RANGES.feedingPct,
    isInteger: true,
  },
} satisfies Record<string, NumberRule>;

export type FeedingInputs = ReturnType<typeof useFeedingInputs>;

/** The typed inputs of a feeding calculation. The weight is typed whole or as count and length. */
export function useFeedingInputs(defaults?: {
  totalWeightG?: number | null;
  feedingPct: number;
}) {
  const numbers = useLiveNumbers(RULES, defaults);
  const [weightMode, setWeightMode] = useState<'byWeight' | 'byCount'>(
    'byWeight'
  );
  const { totalWeightG, fishCount, lengthCm } = numbers.values;
  const estimatedWeightG =
    fishCount && lengthCm && fishCount * estimateWeightG(lengthCm);
  const typedWeightG =
    weightMode === 'byWeight' ? totalWeightG : estimatedWeightG;
  return { ...numbers, weightMode, setWeightMode, typedWeightG };
}
