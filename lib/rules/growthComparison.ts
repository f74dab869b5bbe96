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

/** The size of a line's badge as a share of the plot's width and height. */
const BADGE_SHARE = { x: 0.09, y: 0.11 };

/**
 * Returns, by koi id, the x value at which its line carries its badge: the latest point that no
 * earlier badge covers, or else the last point. `lengthSpanCm` is the height of the plot.
 */
export function findBadgePositions(
  rows: readonly ComparisonRow[],
  koiIds: readonly string[],
  lengthSpanCm: number
): Map<string, number> {
  const xSpan = (rows.at(-1)?.x ?? 0) - (rows[0]?.x ?? 0);
  const badges: { koiId: string; x: number; lengthCm: number }[] = [];
  for (const koiId of koiIds) {
    const candidates = rows
      .flatMap(({ x, lengthsCm: { [koiId]: lengthCm } }) =>
        lengthCm === undefined ? [] : { koiId, x, lengthCm }
      )
      .reverse();
    const badge =
      candidates.find(({ x, lengthCm }) =>
        badges.every(
          (other) =>
            Math.abs(other.x - x) > BADGE_SHARE.x * xSpan ||
            Math.abs(other.lengthCm - lengthCm) > BADGE_SHARE.y * lengthSpanCm
        )
      ) ?? candidates[0];
    if (badge) badges.push(badge);
  }
  return new Map(badges.map(({ koiId, x }) => [koiId, x]));
}
