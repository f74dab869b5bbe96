import { z } from 'zod/v3';
import type { Formatter } from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n';
import {
  createDecimalSchema,
  formatDecimalInput,
  ignoreField,
} from './formFields';
import type { EnergySettings } from './types';

export const CURRENCIES = [
  'EUR',
  'NOK',
  'GBP',
  'USD',
  'JPY',
  'CHF',
  'SEK',
  'DKK',
];

const CURRENCY_BY_LANGUAGE = {
  en: 'EUR',
  de: 'EUR',
  nl: 'EUR',
  no: 'NOK',
  ja: 'JPY',
};

const PRICE_STEP_BY_CURRENCY: Record<string, number> = {
  JPY: 1,
  NOK: 0.05,
  SEK: 0.05,
  DKK: 0.05,
};

export function getPriceStep(currency: string): number {
  return PRICE_STEP_BY_CURRENCY[currency] ?? 0.01;
}

export type TariffValues = ReturnType<typeof getTariffValues>;

export function getTariffValues(
  formatter: Formatter,
  settings: EnergySettings | null
) {
  const periods = settings?.tariffPeriods.length
    ? settings.tariffPeriods
    : ['06:00', '22:00'].map((startTime) => ({
        startTime,
        days: 'all' as const,
        pricePerKwh: null,
      }));
  return {
    currency:
      settings?.currency ??
      CURRENCY_BY_LANGUAGE[formatter.preferences.language],
    maxPricePerKwh: formatDecimalInput(formatter, settings?.maxPricePerKwh),
    priceSource: settings?.priceSource ?? 'tariff',
    tariffPeriods: periods.map(({ startTime, days, pricePerKwh }) => ({
      startTime,
      days,
      pricePerKwh: formatDecimalInput(formatter, pricePerKwh),
    })),
    areaCode: settings?.areaCode ?? '',
    // A stored rate of 1 is the euro's own, and must not be offered for another currency.
    exchangeRate:
      settings?.exchangeRate === 1
        ? ''
        : formatDecimalInput(formatter, settings?.exchangeRate),
    surchargePerKwh: formatDecimalInput(
      formatter,
      settings?.surchargePerKwh ?? 0
    ),
  };
}

/** Validates the fields that `values` show. The hidden ones keep what is `stored`. */
export function createTariffSchema(
  formatter: Formatter,
  values: TariffValues,
  stored: EnergySettings | null
) {
  const price = createDecimalSchema(formatter, 'pricePerKwh');
  const period = z.object({
    startTime: z.string(),
    days: z.enum(['all', 'weekdays', 'weekend']),
  });
  const isArea = values.priceSource === 'area';
  return z.object({
    currency: z.string(),
    maxPricePerKwh: price,
    priceSource: z.enum(['tariff', 'area']),
    tariffPeriods: isArea
      ? z
          .array(period.extend({ pricePerKwh: z.string() }))
          .transform(() => stored?.tariffPeriods ?? [])
      : z.array(period.extend({ pricePerKwh: price })),
    areaCode: isArea
      ? z.string().min(1, i18n.t('validation.required'))
      : ignoreField(stored?.areaCode ?? null),
    exchangeRate:
      isArea && values.currency !== 'EUR'
        ? createDecimalSchema(formatter, 'exchangeRate')
        : ignoreField(1),
    surchargePerKwh: isArea ? price : ignoreField(stored?.surchargePerKwh ?? 0),
  });
}
