import type { Schemas } from '@/lib/api/types';
import { WATER_PARAMETERS, type WaterParameter } from './waterStatus';

export type ImportOptions = Schemas['ImportOptions'];
export type ImportColumn = Schemas['ImportColumn'];
export type ImportField = NonNullable<ImportColumn['field']>;
export type ImportUnit = NonNullable<ImportColumn['unit']>;

export const IMPORT_FIELDS: readonly ImportField[] = [
  'takenAt',
  'time',
  ...WATER_PARAMETERS,
  'note',
];

export function isWaterParameter(
  field: ImportField | null
): field is WaterParameter {
  return WATER_PARAMETERS.some((parameter) => parameter === field);
}

/** Returns `options` with `column` read as `field`, or left out if `field` is null. */
export function assignColumn(
  options: ImportOptions,
  column: ImportColumn,
  field: ImportField | null
): ImportOptions {
  if (field === column.field) return options;
  const columnMapping = { ...options.columnMapping };
  const units = { ...options.units };
  // A unit that was chosen for one column says nothing about another.
  if (column.field) {
    columnMapping[column.field] = null;
    delete units[column.field];
  }
  if (field) {
    columnMapping[field] = column.index;
    delete units[field];
  }
  return { ...options, columnMapping, units };
}

export function assignUnit(
  options: ImportOptions,
  field: ImportField,
  unit: ImportUnit
): ImportOptions {
  return { ...options, units: { ...options.units, [field]: unit } };
}
