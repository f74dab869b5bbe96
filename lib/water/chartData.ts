import { WATER_BANDS } from '@/lib/generated/waterBands';
import type { DatedWaterValues, WaterParameter } from '@/lib/rules/waterStatus';

/** More points than this cannot be told apart, or tapped, on a phone. */
const MAX_POINT_COUNT = 60;
const DOMAIN_MARGIN = 0.15;

export interface ChartPoint {
  time: number;
  value: number;
}

export interface TimeRange {
  start: number;
  end: number;
}

/** Returns the tests from `startTime` on. `tests` is sorted newest first. */
export function listTestsSince<Test extends DatedWaterValues>(
  tests: readonly Test[],
  startTime: number
): readonly Test[] {
  const endIndex = tests.findIndex(
    ({ takenAt }) => Date.parse(takenAt) < startTime
  );
  return endIndex === -1 ? tests : tests.slice(0, endIndex);
}

/** Returns the points oldest first. A long series keeps the lowest and highest of each bucket. */
export function listChartPoints(
  tests: readonly DatedWaterValues[],
  parameter: WaterParameter
): ChartPoint[] {
  const points = tests
    .flatMap(({ takenAt, [parameter]: value }) =>
      value == null ? [] : { time: Date.parse(takenAt), value }
    )
    .reverse();
  if (points.length <= MAX_POINT_COUNT) return points;

  const bucketLength = Math.ceil((2 * points.length) / MAX_POINT_COUNT);
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let index = 0; index < points.length; index += bucketLength) {
    const bucket = points
      .slice(index, index + bucketLength)
      .sort((a, b) => a.value - b.value);
    keptPoints.add(bucket[0]).add(bucket.at(-1));
  }
  return points.filter((point) => keptPoints.has(point));
}

/** Returns the metric range that shows every point and the edges of the green band. */
export function getChartDomain(
  parameter: WaterParameter,
  points: readonly ChartPoint[]
): [number, number] {
  const { greenMin, greenMax } = WATER_BANDS.bands[parameter];
  const values = [
    ...points.map(({ value }) => value),
    greenMin,
    greenMax,
  ].filter((value) => value !== null);
  const startsAtZero = parameter !== 'tempC' && parameter !== 'pH';
  const min = startsAtZero ? 0 : Math.min(...values);
  const max = Math.max(...values);
  const margin = (max - min) * DOMAIN_MARGIN;
  return [startsAtZero ? 0 : min - margin, max + 2 * margin];
}
