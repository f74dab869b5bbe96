import type { TFunction } from 'i18next';
import type { Language } from '@/lib/api/types';
import {
  formatDate,
  formatDistance,
  getRelativeDay,
  parseDate,
  type DateInput,
  type DateStyle,
} from './dates';
import {
  formatNumber,
  parseDecimal,
  parseInteger,
  type NumberFormatOptions,
} from './numbers';
import {
  convertFromMetric,
  convertToMetric,
  getReadingUnit,
  getUnit,
  type Quantity,
  type UnitSettings,
} from './units';

export type Preferences = UnitSettings & { language: Language };
export type Formatter = ReturnType<typeof createFormatter>;

const MINUTE_MS = 60_000;

/** Formats and parses values in the keeper's language and units. Every number is metric. */
export function createFormatter(preferences: Preferences, t: TFunction) {
  const { language } = preferences;

  function splitQuantity(quantity: Quantity, metricValue: number) {
    const unit = getReadingUnit(quantity, metricValue, preferences);
    const value = formatNumber(
      convertFromMetric(metricValue, unit),
      language,
      unit
    );
    return { value, unit: unit.symbol };
  }

  /** Returns "Today", "Yesterday", "Tomorrow" or the date. */
  function formatDay(input: DateInput): string {
    const relativeDay = getRelativeDay(input, new Date());
    return relativeDay
      ? t(`dates.${relativeDay}`)
      : formatDate(input, language);
  }

  return {
    preferences,
    splitQuantity,
    formatDay,

    formatQuantity(quantity: Quantity, metricValue: number): string {
      const { value, unit } = splitQuantity(quantity, metricValue);
      return unit ? `${value}\u00a0${unit}` : value;
    },

    getUnitSymbol: (quantity: Quantity) =>
      getUnit(quantity, preferences).symbol,

    /** Returns the text with which a field of `quantity` starts. */
    formatInput(
      quantity: Quantity,
      metricValue: number | null | undefined
    ): string {
      if (metricValue === null || metricValue === undefined) return '';
      const unit = getUnit(quantity, preferences);
      return formatNumber(convertFromMetric(metricValue, unit), language, {
        ...unit,
        useGrouping: false,
      });
    },

    /** Returns the metric value of typed `text`, or null if it is empty or not a number. */
    parseQuantity(quantity: Quantity, text: string): number | null {
      const unit = getUnit(quantity, preferences);
      const value =
        unit.maxDigits === 0 ? parseInteger(text) : parseDecimal(text);
      return value === null ? null : convertToMetric(value, unit);
    },

    formatNumber: (value: number, options?: NumberFormatOptions) =>
      formatNumber(value, language, options),

    formatDate: (input: DateInput, style?: DateStyle) =>
      formatDate(input, language, style),

    formatDateTime: (input: DateInput) =>
      `${formatDay(input)}${language === 'ja' ? ' ' : ', '}${formatDate(input, language, 'time')}`,

    /** Returns text such as "just now", "2 days ago" or "in 3 hours". */
    formatAge(input: DateInput): string {
      const now = new Date();
      const isRecent =
        Math.abs(now.getTime() - parseDate(input).getTime()) < MINUTE_MS;
      return isRecent
        ? t('dates.justNow')
        : formatDistance(input, now, language);
    },
  };
}
