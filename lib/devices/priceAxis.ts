import { roundTo } from '@/lib/format/numbers';

const STEP_FACTORS = [1, 2, 5];
const MAX_STEP_COUNT = 3;
const MIN_STEP = 0.01;

/** Returns ascending round ticks that include zero and span all `prices`. */
export function getPriceTicks(prices: readonly number[]): number[] {
  const min = Math.min(0, ...prices);
  const max = Math.max(MIN_STEP, ...prices);
  const smallestStep = Math.max((max - min) / MAX_STEP_COUNT, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step =
    magnitude *
    (STEP_FACTORS.find((factor) => factor * magnitude >= smallestStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_item, offset) => roundTo((firstIndex + offset) * step, 2)
  );
}
