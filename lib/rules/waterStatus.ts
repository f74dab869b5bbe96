import { millisecondsInDay } from 'date-fns/constants';
import { WATER_BANDS } from '@/lib/generated/waterBands';

/** In the order of the test form. */
export const WATER_PARAMETERS = [
  'tempC',
  'pH',
  'ammoniaMgL',
  'nitriteMgL',
  'nitrateMgL',
  'khDh',
  'ghDh',
] as const;

export type WaterParameter = (typeof WATER_PARAMETERS)[number];
export type WaterColor = 'green' | 'amber' | 'red';
export type PondStatus = WaterColor | 'grey';
export type WaterLevel =
  'good' | 'low' | 'high' | 'tooLow' | 'tooHigh' | 'cold';

export type WaterValues = Partial<Record<WaterParameter, number | null>>;
export type DatedWaterValues = WaterValues & { takenAt: string };

export interface DatedValue {
  value: number;
  takenAt: string;
}

export interface WaterReading extends DatedValue {
  previous: DatedValue | null;
}

export type WaterReadings = Partial<Record<WaterParameter, WaterReading>>;

export interface ChartBand {
  from: number;
  to: number;
  color: WaterColor;
}

/** How long a reading counts toward the pond's status. */
export const RECENT_MS = WATER_BANDS.recentDays * millisecondsInDay;

const LEVEL_COLORS: Record<WaterLevel, WaterColor> = {
  good: 'green',
  low: 'amber',
  high: 'amber',
  cold: 'amber',
  tooLow: 'red',
  tooHigh: 'red',
};

/** Returns the word for the unrounded metric `value`. */
export function getWaterLevel(
  parameter: WaterParameter,
  value: number
): WaterLevel {
  const band = WATER_BANDS.bands[parameter];
  if (value < (band.amberMin ?? -Infinity)) return 'tooLow';
  if (value > (band.amberMax ?? Infinity)) return 'tooHigh';
  if (value < (band.greenMin ?? -Infinity))
    return parameter === 'tempC' ? 'cold' : 'low';
  const greenMax = band.greenMax ?? Infinity;
  const isGreen = band.isGreenMaxInclusive
    ? value <= greenMax
    : value < greenMax;
  return isGreen ? 'good' : 'high';
}

export function classifyWaterValue(
  parameter: WaterParameter,
  value: number
): WaterColor {
  return LEVEL_COLORS[getWaterLevel(parameter, value)];
}

/** A null limit means that the range is open on that side. */
export function getGreenRange(parameter: WaterParameter): {
  min: number | null;
  max: number | null;
} {
  const { greenMin, greenMax } = WATER_BANDS.bands[parameter];
  return { min: greenMin, max: greenMax };
}

/** Returns the bands that cover `min` to `max`, lowest first. */
export function getChartBands(
  parameter: WaterParameter,
  min: number,
  max: number
): ChartBand[] {
  const { amberMin, greenMin, greenMax, amberMax } =
    WATER_BANDS.bands[parameter];
  const limits = [amberMin, greenMin, greenMax, amberMax]
    .filter((limit) => limit !== null)
    .filter((limit) => limit > min && limit < max);
  return [min, ...limits].map((from, index) => {
    const to = limits[index] ?? max;
    return { from, to, color: classifyWaterValue(parameter, (from + to) / 2) };
  });
}

/** False for a test that holds only a temperature. */
export function hasChemistryValue(test: WaterValues): boolean {
  return WATER_PARAMETERS.some(
    (parameter) => parameter !== 'tempC' && test[parameter] != null
  );
}

/** Returns the colour of the worst value, or grey if there is none. */
export function getWorstStatus(values: WaterValues): PondStatus {
  const colors = WATER_PARAMETERS.flatMap((parameter) => {
    const value = values[parameter];
    return value == null ? [] : [classifyWaterValue(parameter, value)];
  });
  const worstFirst = ['red', 'amber', 'green'] as const;
  return worstFirst.find((color) => colors.includes(color)) ?? 'grey';
}

/**
 * Returns each parameter's latest value from the 14 days before `now`, with the
 * value before it if that is at most 14 days older. `tests` is sorted newest
 * first; tests more than 28 days old are never read.
 */
export function getRecentReadings(
  tests: readonly DatedWaterValues[],
  now: Date
): WaterReadings {
  const readings: WaterReadings = {};
  for (const test of tests) {
    const takenAtMs = Date.parse(test.takenAt);
    const ageMs = now.getTime() - takenAtMs;
    if (ageMs > 2 * RECENT_MS) break;
    for (const parameter of WATER_PARAMETERS) {
      const value = test[parameter];
      const reading = readings[parameter];
      if (value == null || reading?.previous) continue;
      if (reading) {
        if (Date.parse(reading.takenAt) - takenAtMs <= RECENT_MS)
          reading.previous = { value, takenAt: test.takenAt };
      } else if (ageMs <= RECENT_MS) {
        readings[parameter] = { value, takenAt: test.takenAt, previous: null };
      }
    }
  }
  return readings;
}

export function getReadingValues(readings: WaterReadings): WaterValues {
  return Object.fromEntries(
    WATER_PARAMETERS.map((parameter) => [parameter, readings[parameter]?.value])
  );
}

/** Returns the latest value of `parameter` at any age. `tests` is sorted newest first. */
export function findLatestValue(
  tests: readonly DatedWaterValues[],
  parameter: WaterParameter
): DatedValue | null {
  for (const test of tests) {
    const value = test[parameter];
    if (value != null) return { value, takenAt: test.takenAt };
  }
  return null;
}

/**
 * Returns the worst colour of the recent readings, so a test with blank values
 * cannot hide an earlier red one. `tests` is sorted newest first.
 */
export function getPondWaterStatus(
  tests: readonly DatedWaterValues[],
  now: Date
): { status: PondStatus; readings: WaterReadings } {
  const readings = getRecentReadings(tests, now);
  return { status: getWorstStatus(getReadingValues(readings)), readings };
}
