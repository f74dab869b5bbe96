/** Axis labels and bounds for a chart of length over time. */
import { parseDate } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import type { GrowthPoint } from './growth';
import type { ComparisonAxis } from './growthComparison';

export interface AxisTicks {
  unit: 'year' | 'month' | 'day' | 'age';
  values: number[];
}

const MAX_TICK_COUNT = 5;
const LENGTH_STEPS = [1, 2, 5, 10, 20, 50];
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
): AxisTicks {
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

/** Returns the label of `x`, which is empty unless it is one of `ticks`. */
export function formatAxisTick(
  x: number,
  { unit, values }: AxisTicks,
  formatter: Formatter
): string {
  if (!values.includes(x)) return '';
  if (unit === 'age') return formatter.formatNumber(x, { maxDigits: 2 });
  if (unit === 'year') return String(new Date(x).getFullYear());
  return formatter.formatDate(new Date(x), 'shortDay');
}

export interface GrowthRow {
  time: number;
  lengthCm: number;
  /** The measurement of this row, or for a tick the nearest one. */
  point: GrowthPoint;
  isMeasured: boolean;
}

/**
 * Returns a row for each of `points` (oldest first), and one on the line between them for each of
 * `tickTimes`, because the chart labels only its rows.
 */
export function buildGrowthRows(
  points: readonly GrowthPoint[],
  tickTimes: readonly number[]
): GrowthRow[] {
  const measuredRows = points.map((point) => ({
    time: parseDate(point.date).getTime(),
    lengthCm: point.lengthCm,
    point,
    isMeasured: true,
  }));
  return measuredRows.flatMap((row, index) => {
    const next = measuredRows[index + 1];
    if (!next) return row;
    const tickRows = tickTimes
      .filter((time) => time > row.time && time < next.time)
      .map((time) => {
        const fraction = (time - row.time) / (next.time - row.time);
        return {
          time,
          lengthCm: row.lengthCm + fraction * (next.lengthCm - row.lengthCm),
          point: fraction < 0.5 ? row.point : next.point,
          isMeasured: false,
        };
      });
    return [row, ...tickRows];
  });
}

/** Returns round bounds that contain `values` with a margin. */
export function getLengthDomain(values: readonly number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const step =
    LENGTH_STEPS.find((candidate) => candidate * 4 >= max - min) ?? 50;
  return [
    (Math.ceil(min / step) - 1) * step,
    (Math.floor(max / step) + 1) * step,
  ];
}
