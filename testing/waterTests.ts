import { millisecondsInDay } from 'date-fns/constants';
import { getRecentReadings, type WaterValues } from '@/lib/rules/waterStatus';

type AgedValues = WaterValues & { ageDays?: number };

export const NOW = new Date('2026-06-15T09:00:00Z');

/** Returns tests taken `ageDays` before `NOW`. */
export function buildDatedTests(tests: AgedValues[]) {
  return tests.map(({ ageDays = 0, ...values }) => ({
    ...values,
    takenAt: new Date(+NOW - ageDays * millisecondsInDay).toISOString(),
  }));
}

export function buildReadings(tests: AgedValues[]) {
  return getRecentReadings(buildDatedTests(tests), NOW);
}
