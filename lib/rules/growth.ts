import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/lib/api/types';

const DAYS_PER_MONTH = 365.25 / 12;
const DAYS_PER_YEAR = 365;
/** Over fewer days the measuring error exceeds the growth. */
const MIN_GROWTH_DAYS = 14;

export interface GrowthPoint {
  date: string;
  lengthCm: number;
}

export type RankedMeasurement = Pick<
  Schemas['MeasurementRecord'],
  'date' | 'method' | 'createdAt'
>;

export interface Growth {
  changeCm: number;
  monthCount: number;
  cmPerMonth: number;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders by date. Within a day AI estimates come first, then the order of entry. */
export function compareMeasurements(
  first: RankedMeasurement,
  second: RankedMeasurement
): number {
  return (
    compareText(first.date, second.date) ||
    Number(second.method === 'ai') - Number(first.method === 'ai') ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Returns the highest-ranked measurement of each day, oldest first. */
export function getGrowthPoints<Measurement extends RankedMeasurement>(
  measurements: readonly Measurement[]
): Measurement[] {
  return [...measurements]
    .sort(compareMeasurements)
    .filter(({ date }, index, sorted) => date !== sorted[index + 1]?.date);
}

function countDays(from: GrowthPoint, to: GrowthPoint): number {
  return differenceInCalendarDays(parseISO(to.date), parseISO(from.date));
}

/** Returns the growth from the first to the last of `points` (oldest first), or null if they span under 14 days. */
export function calculateGrowth(points: readonly GrowthPoint[]): Growth | null {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;
  const dayCount = countDays(first, last);
  if (dayCount < MIN_GROWTH_DAYS) return null;
  const changeCm = last.lengthCm - first.lengthCm;
  const monthCount = dayCount / DAYS_PER_MONTH;
  return { changeCm, monthCount, cmPerMonth: changeCm / monthCount };
}

/** Returns the growth since the point nearest to one year before the last of `points`. */
export function calculateRecentGrowth(
  points: readonly GrowthPoint[]
): Growth | null {
  const last = points.at(-1);
  if (!last) return null;
  const getOffset = (point: GrowthPoint) =>
    Math.abs(countDays(point, last) - DAYS_PER_YEAR);
  const [start] = points
    .filter((point) => countDays(point, last) >= MIN_GROWTH_DAYS)
    .sort((first, second) => getOffset(first) - getOffset(second));
  return start ? calculateGrowth([start, last]) : null;
}
