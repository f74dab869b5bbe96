/** zod schemas for typed text. Their messages are translated and their output is metric. */
import { z } from 'zod/v3';
import type { Formatter } from '@/lib/format/formatter';
import { roundTo } from '@/lib/format/numbers';
import { getUnit, type Quantity } from '@/lib/format/units';
import { TEXT_LIMITS } from '@/lib/generated/textLimits';
import { i18n } from '@/lib/i18n';

/** Accepts non-ASCII addresses, which zod's `email()` rejects. The server has the full check. */
const EMAIL_PATTERN = /^[^\s@"]{1,64}@[^\s@]{1,255}$/u;

export interface NumberRule {
  quantity: Quantity;
  /** Metric bounds, usually an entry of `INPUT_RANGES`. */
  range: { min: number; max: number };
  /** Rounds the metric value, for a field that the API stores as an integer. */
  isInteger?: boolean;
}

export function createOptionalNumberSchema(
  formatter: Formatter,
  { quantity, range, isInteger }: NumberRule
) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const parsed = formatter.parseQuantity(quantity, text);
    const value = parsed !== null && isInteger ? roundTo(parsed, 0) : parsed;
    if (value !== null && value >= range.min && value <= range.max)
      return value;
    const needsInteger =
      getUnit(quantity, formatter.preferences).maxDigits === 0;
    const message =
      value === null
        ? i18n.t(needsInteger ? 'validation.integer' : 'validation.number')
        : i18n.t('validation.range', {
            min: formatter.formatQuantity(quantity, range.min),
            max: formatter.formatQuantity(quantity, range.max),
          });
    context.addIssue({ code: 'custom', message, fatal: true });
    return z.NEVER;
  });
}

export function createNumberSchema(formatter: Formatter, rule: NumberRule) {
  return createOptionalNumberSchema(formatter, rule).pipe(
    z.number({ message: i18n.t('validation.required') })
  );
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('validation.tooLong', { max: maxLength }));
}

export function createNameSchema() {
  return createTextSchema(TEXT_LIMITS.name).min(
    1,
    i18n.t('validation.required')
  );
}

/** Empty text becomes null. */
export function createOptionalTextSchema(limit: keyof typeof TEXT_LIMITS) {
  return createTextSchema(TEXT_LIMITS[limit]).transform((text) => text || null);
}

export function createEmailSchema() {
  return z
    .string()
    .transform((text) => text.normalize('NFKC').trim())
    .pipe(z.string().regex(EMAIL_PATTERN, i18n.t('validation.email')));
}
