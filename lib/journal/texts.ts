import type { Formatter } from '@/lib/format/formatter';
import { joinParts } from '@/lib/format/text';
import { i18n } from '@/lib/i18n';
import { EVENT_TYPES, type PondEvent } from '@/lib/rules/journal';

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;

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
