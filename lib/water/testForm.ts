import { z } from 'zod/v3';
import type { Formatter } from '@/lib/format/formatter';
import { convertToMetric, UNITS } from '@/lib/format/units';
import {
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from '@/lib/forms/schemas';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import { i18n } from '@/lib/i18n';
import { WATER_PARAMETERS, type WaterParameter } from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
import type { Write } from '@/lib/sync/writes';
import { mapParameters, PARAMETER_STYLES } from './parameters';

/** A strip photo that is stored already, or that `writes` will store. */
export interface StripPhoto {
  photoId: string;
  writes: Write[];
}

export function createParameterSchema(
  formatter: Formatter,
  parameter: WaterParameter
) {
  const { quantity } = PARAMETER_STYLES[parameter];
  return createOptionalNumberSchema(formatter, {
    quantity,
    range: INPUT_RANGES[parameter],
  });
}

export function createWaterTestSchema(formatter: Formatter) {
  return z
    .object({
      ...mapParameters((parameter) =>
        createParameterSchema(formatter, parameter)
      ),
      // Null stands for the moment of saving.
      takenAt: z
        .string()
        .datetime()
        .nullable()
        .refine(
          (instant) => !instant || Date.parse(instant) <= Date.now(),
          i18n.t('validation.future')
        ),
      note: createOptionalTextSchema('note'),
      stripPhoto: z.custom<StripPhoto | null>(),
    })
    .refine(
      (values) =>
        WATER_PARAMETERS.some((parameter) => values[parameter] !== null),
      {
        path: ['tempC'],
        message: i18n.t('water:errors.waterTestEmpty'),
      }
    );
}

export type WaterTestInput = z.input<ReturnType<typeof createWaterTestSchema>>;
export type WaterTestOutput = z.output<
  ReturnType<typeof createWaterTestSchema>
>;

export function buildWaterTestInput(
  formatter: Formatter,
  test?: WaterTest
): WaterTestInput {
  return {
    ...mapParameters((parameter) =>
      formatter.formatInput(
        PARAMETER_STYLES[parameter].quantity,
        test?.[parameter]
      )
    ),
    takenAt: test?.takenAt ?? null,
    note: test?.note ?? '',
    stripPhoto: test?.stripPhotoId
      ? { photoId: test.stripPhotoId, writes: [] }
      : null,
  };
}

/** Returns the °dH value of `text` read as ppm, if it is too large for °dH and fits as ppm. */
export function findHardnessAsPpm(
  formatter: Formatter,
  parameter: WaterParameter,
  text: string
): number | null {
  if (
    PARAMETER_STYLES[parameter].quantity !== 'hardness' ||
    formatter.preferences.hardnessUnit !== 'dh'
  )
    return null;
  const typedValue = formatter.parseQuantity('hardness', text) ?? 0;
  const { max } = INPUT_RANGES[parameter];
  const valueDh = convertToMetric(typedValue, UNITS.ppm);
  return typedValue > max && valueDh <= max ? valueDh : null;
}
