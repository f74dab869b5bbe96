/** The rules of the koi form and of the forms for its history. */
import { z } from 'zod/v3';
import { formatIsoDay } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { parseInteger } from '@/lib/format/numbers';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import { i18n } from '@/lib/i18n';
import { SEXES } from '@/lib/rules/koiFilter';
import type { PickedPhoto } from '@/lib/services/types';
import {
  createNameSchema,
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from './schemas';

export const TRAITS = ['doitsu', 'ginrin', 'longFin'] as const;

const LENGTH_RULE = {
  quantity: 'length',
  range: INPUT_RANGES.lengthCm,
} as const;
const WEIGHT_RULE = {
  quantity: 'weight',
  range: INPUT_RANGES.weightG,
  isInteger: true,
} as const;

/** A day up to today, and from `acquiredOn` if that is given. */
function createDaySchema(formatter: Formatter, acquiredOn?: string | null) {
  return z
    .string()
    .refine(
      (day) => day <= formatIsoDay(new Date()),
      i18n.t('validation.future')
    )
    .refine(
      (day) => !acquiredOn || day >= acquiredOn,
      i18n.t('koi:validation.beforeAcquisition', {
        date: acquiredOn && formatter.formatDate(acquiredOn),
      })
    );
}

function createBirthYearSchema() {
  const { min } = INPUT_RANGES.birthYear;
  const max = new Date().getFullYear();
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const year = parseInteger(text);
    if (year !== null && year >= min && year <= max) return year;
    context.addIssue({
      code: 'custom',
      message: i18n.t('koi:validation.birthYear', { min, max }),
      fatal: true,
    });
    return z.NEVER;
  });
}

export function createKoiSchema(formatter: Formatter) {
  return z
    .object({
      name: createNameSchema(),
      variety: z.string().min(1, i18n.t('koi:validation.variety')),
      traits: z.array(z.enum(TRAITS)),
      sex: z.enum(SEXES),
      birthYear: createBirthYearSchema(),
      pondId: z.string().nullable(),
      breeder: createOptionalTextSchema('name'),
      acquiredOn: createDaySchema(formatter).nullable(),
      motherId: z.string().nullable(),
      fatherId: z.string().nullable(),
      photos: z.array(z.custom<PickedPhoto>()),
      lengthCm: createOptionalNumberSchema(formatter, LENGTH_RULE),
      weightG: createOptionalNumberSchema(formatter, WEIGHT_RULE),
      sizeMethod: z.enum(['manual', 'ai']),
    })
    .refine(({ lengthCm, weightG }) => weightG === null || lengthCm !== null, {
      path: ['lengthCm'],
      message: i18n.t('koi:validation.weightNeedsLength'),
    })
    .refine(
      ({ birthYear, acquiredOn }) =>
        !birthYear || !acquiredOn || acquiredOn >= String(birthYear),
      {
        path: ['acquiredOn'],
        message: i18n.t('koi:validation.beforeBirth'),
      }
    );
}

export type KoiFormValues = z.input<ReturnType<typeof createKoiSchema>>;
export type KoiFormOutput = z.output<ReturnType<typeof createKoiSchema>>;

export function createMeasurementSchema(formatter: Formatter) {
  return z.object({
    date: createDaySchema(formatter),
    lengthCm: createNumberSchema(formatter, LENGTH_RULE),
    weightG: createOptionalNumberSchema(formatter, WEIGHT_RULE),
  });
}

export function createNoteSchema(formatter: Formatter) {
  return z.object({
    date: createDaySchema(formatter),
    text: createOptionalTextSchema('note').pipe(
      z.string({ message: i18n.t('validation.required') })
    ),
  });
}

export function createMoveSchema(
  formatter: Formatter,
  acquiredOn: string | null
) {
  return z.object({
    date: createDaySchema(formatter, acquiredOn),
    pondId: z.string().nullable(),
  });
}

export function createDeathSchema(
  formatter: Formatter,
  acquiredOn: string | null
) {
  return z.object({
    date: createDaySchema(formatter, acquiredOn),
    text: createOptionalTextSchema('note'),
  });
}
