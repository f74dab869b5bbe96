import { z } from 'zod/v3';
import type { Formatter } from '@/lib/format/formatter';
import { createNumberSchema } from '@/lib/forms/schemas';
import { DEVICE_RANGES } from '@/lib/generated/deviceRanges';

export function createDecimalSchema(
  formatter: Formatter,
  name: keyof typeof DEVICE_RANGES
) {
  return createNumberSchema(formatter, {
    quantity: 'decimal',
    range: DEVICE_RANGES[name],
  });
}

/** The schema of a field that the form does not show. */
export function ignoreField<Value>(value: Value) {
  return z.string().transform(() => value);
}

export function formatDecimalInput(
  formatter: Formatter,
  value: number | null | undefined
): string {
  if (value === null || value === undefined) return '';
  return formatter.formatNumber(value, { maxDigits: 6, useGrouping: false });
}
