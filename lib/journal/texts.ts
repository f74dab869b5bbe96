import type { Formatter } from '@/lib/format/formatter';
import { WATER_QUANTITIES } from '@/lib/format/waterValues';
import { i18n } from '@/lib/i18n';
import { EVENT_TYPES, type PondEvent } from '@/lib/rules/journal';
import { WATER_PARAMETERS, type WaterValues } from '@/lib/rules/waterStatus';

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;

export function joinParts(
  parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** Returns text such as "Water change · 1,200 L". */
export function formatEventTitle(
  { type, amount }: PondEvent,
  formatter: Formatter
): string {
  const { quantity } = EVENT_TYPES[type];
  return joinParts([
    i18n.t(`journal:types.${type}`),
    quantity && amount !== null && formatter.formatQuantity(quantity, amount),
  ]);
}

/** Returns text such as "pH 7.6 · KH 6 °dH". */
export function formatWaterValues(
  values: WaterValues,
  formatter: Formatter
): string {
  return joinParts(
    WATER_PARAMETERS.map((parameter) => {
      const value = values[parameter];
      if (value == null) return null;
      const text = formatter.formatQuantity(WATER_QUANTITIES[parameter], value);
      return parameter === 'tempC'
        ? text
        : `${i18n.t(`water:parameters.${parameter}`)}\u00a0${text}`;
    })
  );
}

export function formatInterval(intervalDays: number | null): string {
  if (intervalDays === null) return i18n.t('reminders:once');
  if (intervalDays === DAYS_PER_YEAR) return i18n.t('reminders:everyYear');
  if (intervalDays === DAYS_PER_WEEK) return i18n.t('reminders:everyWeek');
  if (intervalDays === 1) return i18n.t('reminders:everyDay');
  return intervalDays % DAYS_PER_WEEK === 0
    ? i18n.t('reminders:everyWeeks', {
        weekCount: intervalDays / DAYS_PER_WEEK,
      })
    : i18n.t('reminders:everyDays', { dayCount: intervalDays });
}
