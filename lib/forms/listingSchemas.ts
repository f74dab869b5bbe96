import { z } from 'zod/v3';
import type { Formatter } from '@/lib/format/formatter';
import { parsePrice } from '@/lib/format/prices';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import { MARKET_RULES } from '@/lib/generated/marketRules';
import { i18n } from '@/lib/i18n';
import {
  createNameSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from './schemas';

function addIssue(context: z.RefinementCtx, field: string, message: string) {
  context.addIssue({ code: 'custom', path: [field], message });
}

/** Returns the price typed into `field`, or null if it is empty or, with an issue added, invalid. */
function readPrice<Field extends string>(
  values: Record<Field | 'currency', string>,
  field: Field,
  context: z.RefinementCtx
): number | null {
  const price = parsePrice(values[field], values.currency);
  if (price === null && values[field].trim() !== '')
    addIssue(context, field, i18n.t('market:form.invalidPrice'));
  return price;
}

export function createListingSchema() {
  const required = i18n.t('validation.required');
  return z
    .object({
      price: z.string().trim().min(1, required),
      currency: z.string(),
      town: createNameSchema(),
      country: z.string().min(1, required),
      description: createOptionalTextSchema('note'),
      photoIds: z.array(z.string()),
    })
    .transform((values, context) => ({
      ...values,
      price: readPrice(values, 'price', context) ?? z.NEVER,
      description: values.description ?? '',
    }));
}

export function createListingFilterSchema(formatter: Formatter) {
  const length = createOptionalNumberSchema(formatter, {
    quantity: 'length',
    range: { min: 0, max: INPUT_RANGES.lengthCm.max },
  });
  return z
    .object({
      variety: z.string().nullable(),
      sex: z.enum(['f', 'm', 'unknown']).nullable(),
      country: z.string().nullable(),
      minLengthCm: length,
      maxLengthCm: length,
      minPrice: z.string(),
      maxPrice: z.string(),
      currency: z.string(),
    })
    .transform((values, context) => ({
      ...values,
      minPrice: readPrice(values, 'minPrice', context),
      maxPrice: readPrice(values, 'maxPrice', context),
    }))
    .superRefine((filter, context) => {
      const message = i18n.t('market:filter.reversedRange');
      if ((filter.maxLengthCm ?? Infinity) < (filter.minLengthCm ?? 0))
        addIssue(context, 'maxLengthCm', message);
      if ((filter.maxPrice ?? Infinity) < (filter.minPrice ?? 0))
        addIssue(context, 'maxPrice', message);
    });
}

export function createStorefrontSchema() {
  return z.object({
    displayName: createNameSchema(),
    slug: z
      .string()
      .trim()
      .toLowerCase()
      .regex(
        new RegExp(MARKET_RULES.slugPattern),
        i18n.t('market:storefront.invalidSlug')
      ),
  });
}
