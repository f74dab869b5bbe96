import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';
import type { Language } from '@/lib/api/types';
import { DATE_LOCALES, getRelativeDay } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { LOCALE_TAGS } from '@/lib/format/numbers';
import type { Metric } from './types';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function splitMetric(
  formatter: Formatter,
  metric: Metric,
  value: number
) {
  if (metric === 'tempC') return formatter.splitQuantity('temperature', value);
  return {
    value: formatter.formatNumber(value),
    unit: metric === 'levelPct' ? '%' : 'W',
  };
}

export function formatMetric(
  formatter: Formatter,
  metric: Metric,
  value: number
): string {
  const parts = splitMetric(formatter, metric, value);
  return `${parts.value}\u00a0${parts.unit}`;
}

/** Formats an amount per kWh, which can be finer than the currency's smallest coin. */
export function formatEnergyPrice(
  price: number,
  currency: string | undefined,
  language: Language
): string {
  const style = currency
    ? ({ style: 'currency', currency } as const)
    : { minimumFractionDigits: 2 };
  return new Intl.NumberFormat(LOCALE_TAGS[language], {
    ...style,
    maximumFractionDigits: 3,
  }).format(price);
}

/** Returns the time alone for today, and otherwise with its day. */
export function formatUpcomingTime(
  formatter: Formatter,
  instant: string
): string {
  const relativeDay = getRelativeDay(instant, new Date());
  if (relativeDay === 'today') return formatter.formatDate(instant, 'time');
  const text = formatter.formatDateTime(instant);
  // The result stands inside a sentence, where "Tomorrow" takes no capital.
  return relativeDay ? text.charAt(0).toLowerCase() + text.slice(1) : text;
}

export function formatWeekday(isoWeekday: number, language: Language): string {
  return format(setISODay(new Date(), isoWeekday), 'EEE', {
    locale: DATE_LOCALES[language],
  });
}

/** Returns "HH:MM" on a day without a daylight-saving change, as a time picker's value. */
export function parseClockTime(time: string): Date {
  return new Date(`2001-01-01T${time}:00`);
}

export function formatClockTime(date: Date): string {
  return format(date, 'HH:mm');
}
