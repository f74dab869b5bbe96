import type { Profile } from '@/lib/api/types';
import { roundTo } from './numbers';

export const UNIT_OPTIONS = {
  temperatureUnit: ['celsius', 'fahrenheit'],
  volumeUnit: ['litre', 'usGallon', 'imperialGallon'],
  lengthUnit: ['centimetre', 'inch'],
  weightUnit: ['gram', 'pound'],
  hardnessUnit: ['dh', 'ppm'],
} as const;

export type UnitSetting = keyof typeof UNIT_OPTIONS;
export type UnitSettings = Pick<Profile, UnitSetting>;

export const METRIC_UNITS: UnitSettings = {
  temperatureUnit: 'celsius',
  volumeUnit: 'litre',
  lengthUnit: 'centimetre',
  weightUnit: 'gram',
  hardnessUnit: 'dh',
};

/** `metric = (display - offset) * factor`. A unit with `maxDigits` 0 is typed as an integer. */
export interface Unit {
  symbol: string;
  factor: number;
  offset?: number;
  minDigits?: number;
  maxDigits: number;
}

export const UNITS = {
  celsius: { symbol: '°C', factor: 1, minDigits: 1, maxDigits: 1 },
  fahrenheit: {
    symbol: '°F',
    factor: 5 / 9,
    offset: 32,
    minDigits: 1,
    maxDigits: 1,
  },
  litre: { symbol: 'L', factor: 1, maxDigits: 0 },
  usGallon: { symbol: 'US gal', factor: 3.785411784, maxDigits: 0 },
  imperialGallon: { symbol: 'imp gal', factor: 4.54609, maxDigits: 0 },
  centimetre: { symbol: 'cm', factor: 1, maxDigits: 1 },
  inch: { symbol: 'in', factor: 2.54, maxDigits: 1 },
  gram: { symbol: 'g', factor: 1, maxDigits: 0 },
  smallGram: { symbol: 'g', factor: 1, maxDigits: 1 },
  kilogram: { symbol: 'kg', factor: 1000, maxDigits: 2 },
  pound: { symbol: 'lb', factor: 453.59237, maxDigits: 2 },
  ounce: { symbol: 'oz', factor: 28.349523125, maxDigits: 2 },
  dh: { symbol: '°dH', factor: 1, maxDigits: 2 },
  ppm: { symbol: 'ppm', factor: 1 / 17.848, maxDigits: 1 },
  concentration: { symbol: 'mg/L', factor: 1, maxDigits: 3 },
  pH: { symbol: '', factor: 1, minDigits: 1, maxDigits: 2 },
  percent: { symbol: '%', factor: 1, maxDigits: 2 },
  count: { symbol: '', factor: 1, maxDigits: 0 },
  decimal: { symbol: '', factor: 1, maxDigits: 3 },
} satisfies Record<string, Unit>;

type ConvertibleQuantity =
  'temperature' | 'volume' | 'length' | 'weight' | 'hardness';
type FixedQuantity = 'concentration' | 'pH' | 'percent' | 'count' | 'decimal';
export type Quantity = ConvertibleQuantity | FixedQuantity;

/** Returns the unit in which the keeper types `quantity`. */
export function getUnit(quantity: Quantity, settings: UnitSettings): Unit {
  switch (quantity) {
    case 'temperature':
    case 'volume':
    case 'length':
    case 'weight':
    case 'hardness':
      return UNITS[settings[`${quantity}Unit`]];
    default:
      return UNITS[quantity];
  }
}

/** Returns the unit in which `metricValue` reads best: a weight scales with its size. */
export function getReadingUnit(
  quantity: Quantity,
  metricValue: number,
  settings: UnitSettings
): Unit {
  if (quantity !== 'weight') return getUnit(quantity, settings);
  const grams = Math.abs(metricValue);
  if (settings.weightUnit === 'pound')
    return grams < UNITS.pound.factor ? UNITS.ounce : UNITS.pound;
  if (grams < 10) return UNITS.smallGram;
  return grams < UNITS.kilogram.factor ? UNITS.gram : UNITS.kilogram;
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / unit.factor + (unit.offset ?? 0);
}

export function convertToMetric(displayValue: number, unit: Unit): number {
  // Rounding removes floating-point error, which would put 77 °F just above the 25 °C limit.
  return roundTo((displayValue - (unit.offset ?? 0)) * unit.factor, 6);
}
