import type { Schemas } from '@/lib/api/types';
import { parseDate } from '@/lib/format/dates';
import { compareMeasurements, type RankedMeasurement } from './growth';
import { estimateWeightG } from './stocking';

type Measurement = RankedMeasurement &
  Pick<Schemas['MeasurementRecord'], 'lengthCm' | 'weightG'>;

export interface KoiSize {
  date: string;
  method: Measurement['method'];
  lengthCm: number;
  weightG: number;
  isLengthEstimated: boolean;
  isWeightEstimated: boolean;
}

/** Returns the size of the highest-ranked measurement. A missing weight is estimated from its length. */
export function getLatestSize(
  measurements: readonly Measurement[]
): KoiSize | null {
  if (measurements.length === 0) return null;
  const { date, method, lengthCm, weightG } = measurements.reduce(
    (latest, measurement) =>
      compareMeasurements(measurement, latest) >= 0 ? measurement : latest
  );
  return {
    date,
    method,
    lengthCm,
    weightG: weightG ?? estimateWeightG(lengthCm),
    isLengthEstimated: method === 'ai',
    isWeightEstimated: method === 'ai' || weightG === null,
  };
}

/** Counts calendar years, as breeders do, up to `now` or the year of death. */
export function getAgeYears(
  { birthYear, diedOn }: Pick<Schemas['KoiRecord'], 'birthYear' | 'diedOn'>,
  now: Date
): number | null {
  if (birthYear === null) return null;
  return Math.max(
    0,
    (diedOn ? parseDate(diedOn) : now).getFullYear() - birthYear
  );
}
