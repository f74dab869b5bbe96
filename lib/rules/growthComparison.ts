import { secondsInYear } from 'date-fns/constants';
import { parseDate } from '@/lib/format/dates';
import type { GrowthPoint } from './growth';

export const MIN_COMPARED_KOI = 2;
export const MAX_COMPARED_KOI = 6;
/** Only the birth year is recorded. Koi spawn in early summer, so age counts from 1 June. */
const HATCH_MONTH_INDEX = 5;

export type ComparisonAxis = 'date' | 'age';

export interface GrowthSeries {
  koiId: string;
  birthYear: number | null;
  /** One per day, oldest first. */
  points: readonly GrowthPoint[];
}

export interface ComparisonRow {
  /** Epoch milliseconds on the date axis, and years on the age axis. */
  x: number;
  lengthsCm: Record<string, number>;
}

export function canPlotSeries(
  { birthYear, points }: GrowthSeries,
  axis: ComparisonAxis
): boolean {
  return points.length > 0 && (axis === 'date' || birthYear !== null);
}

function calculateAgeYears(time: number, birthYear: number): number {
  const hatchTime = new Date(birthYear, HATCH_MONTH_INDEX).getTime();
  return Math.max(0, (time - hatchTime) / 1000 / secondsInYear);
}

/** Merges the plottable series into one row per x value, in ascending order. */
export function buildComparisonRows(
  seriesList: readonly GrowthSeries[],
  axis: ComparisonAxis
): ComparisonRow[] {
  const lengthsByX = new Map<number, ComparisonRow['lengthsCm']>();
  for (const series of seriesList.filter((item) => canPlotSeries(item, axis))) {
    for (const { date, lengthCm } of series.points) {
      const time = parseDate(date).getTime();
      const x =
        axis === 'age' && series.birthYear
          ? calculateAgeYears(time, series.birthYear)
          : time;
      lengthsByX.set(x, { ...lengthsByX.get(x), [series.koiId]: lengthCm });
    }
  }
  return Array.from(lengthsByX, ([x, lengthsCm]) => ({ x, lengthsCm })).sort(
    (first, second) => first.x - second.x
  );
}

export type TickUnit = 'year' | 'month' | 'day' | 'age';

const MAX_TICK_COUNT = 5;
const AGE_STEPS = [0.25, 0.5, 1, 2, 5, 10, 20, 50];

function listSteps(first: number, last: number, step: number): number[] {
  const length = Math.max(0, Math.floor((last - first) / step) + 1);
  return Array.from({ length }, (_item, index) => first + index * step);
}

function downsampleTicks(ticks: readonly number[]): number[] {
  const step = Math.ceil(ticks.length / MAX_TICK_COUNT);
  return ticks.filter((_tick, index) => index % step === 0);
}

/** Returns round x values between `min` and `max` to label, and what they stand for. */
export function listAxisTicks(
  min: number,
  max: number,
  axis: ComparisonAxis
): { unit: TickUnit; values: number[] } {
  if (axis === 'age') {
    const step =
      AGE_STEPS.find((item) => (max - min) / item < MAX_TICK_COUNT) ?? 100;
    const values = listSteps(Math.floor(min / step) * step, max, step);
    return { unit: 'age', values };
  }
  const isInRange = (time: number) => time >= min && time <= max;
  const years = listSteps(
    new Date(min).getFullYear(),
    new Date(max).getFullYear(),
    1
  );
  const yearStarts = years
    .map((year) => new Date(year, 0).getTime())
    .filter(isInRange);
  if (yearStarts.length >= 2)
    return { unit: 'year', values: downsampleTicks(yearStarts) };
  const monthStarts = years
    .flatMap((year) =>
      listSteps(0, 11, 1).map((month) => new Date(year, month).getTime())
    )
    .filter(isInRange);
  if (monthStarts.length >= 2)
    return { unit: 'month', values: downsampleTicks(monthStarts) };
  return { unit: 'day', values: [...new Set([min, max])] };
}
