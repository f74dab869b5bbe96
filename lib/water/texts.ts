import type { Formatter } from '@/lib/format/formatter';
import { joinParts } from '@/lib/format/text';
import { i18n } from '@/lib/i18n';
import {
  WATER_PARAMETERS,
  type WaterParameter,
  type WaterValues,
} from '@/lib/rules/waterStatus';
import { PARAMETER_STYLES } from './parameters';

/** Returns text such as "KH 6 °dH". A temperature is identified by its unit alone. */
export function formatWaterValue(
  parameter: WaterParameter,
  value: number,
  formatter: Formatter
): string {
  const text = formatter.formatQuantity(
    PARAMETER_STYLES[parameter].quantity,
    value
  );
  return parameter === 'tempC'
    ? text
    : `${i18n.t(`water:parameters.${parameter}`)}\u00a0${text}`;
}

/** Returns text such as "pH 7.6 · KH 6 °dH". */
export function formatWaterValues(
  values: WaterValues,
  formatter: Formatter
): string {
  return joinParts(
    WATER_PARAMETERS.map((parameter) => {
      const value = values[parameter];
      return value != null && formatWaterValue(parameter, value, formatter);
    })
  );
}
