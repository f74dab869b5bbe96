import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '@/lib/api/types';

/** A `Date`, an ISO instant, or a plain day such as `2027-06-15`, which is read as local. */
export type DateInput = Date | string;

export const DATE_LOCALES = { en: enGB, no: nb, de, nl, ja };

const DAY_FIRST_PATTERNS = {
  day: 'd MMMM',
  dayWithYear: 'd MMM yyyy',
  shortDay: 'd MMM',
  weekdayAndDay: 'EEEE d MMMM',
  month: 'MMMM yyyy',
  time: 'HH:mm',
};
const ORDINAL_DAY_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  day: 'd. MMMM',
  dayWithYear: 'd. MMM yyyy',
  shortDay: 'd. MMM',
  weekdayAndDay: 'EEEE d. MMMM',
};
const PATTERNS: Record<Language, typeof DAY_FIRST_PATTERNS> = {
  en: DAY_FIRST_PATTERNS,
  nl: DAY_FIRST_PATTERNS,
  no: ORDINAL_DAY_PATTERNS,
  de: { ...ORDINAL_DAY_PATTERNS, weekdayAndDay: 'EEEE, d. MMMM' },
  ja: {
    day: 'M月d日',
    dayWithYear: 'yyyy/M/d',
    shortDay: 'M/d',
    weekdayAndDay: 'M月d日 EEEE',
    month: 'yyyy年M月',
    time: 'H:mm',
  },
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

export function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

/** Returns the local calendar day of `date` in the API's form. */
export function formatIsoDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** The style `day` includes the year when it is not the current one. */
export function formatDate(
  input: DateInput,
  language: Language,
  style: DateStyle = 'day'
): string {
  const date = parseDate(input);
  const needsYear =
    style === 'day' && date.getFullYear() !== new Date().getFullYear();
  const pattern = PATTERNS[language][needsYear ? 'dayWithYear' : style];
  return format(date, pattern, { locale: DATE_LOCALES[language] });
}

/** Returns text such as "2 days ago" or "in 3 hours". */
export function formatDistance(
  input: DateInput,
  now: Date,
  language: Language
): string {
  return formatDistanceStrict(parseDate(input), now, {
    addSuffix: true,
    locale: DATE_LOCALES[language],
  });
}

export function getRelativeDay(
  input: DateInput,
  now: Date
): 'yesterday' | 'today' | 'tomorrow' | undefined {
  const dayOffset = differenceInCalendarDays(parseDate(input), now);
  return (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
}
