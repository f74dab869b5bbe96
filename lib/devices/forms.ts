/** The schemas and initial values of the device forms. */
import { z } from 'zod';
import type { Formatter } from '@/lib/format/formatter';
import {
  createNameSchema,
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from '@/lib/forms/schemas';
import { DEVICE_RANGES } from '@/lib/generated/deviceRanges';
import { i18n } from '@/lib/i18n';
import { canFollowPrice } from './equipment';
import { ISO_WEEKDAYS } from './format';
import { CHANNELS } from './styles';
import type { Channel, Device, EnergySettings, Schedule } from './types';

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

function createDecimalSchema(
  formatter: Formatter,
  name: keyof typeof DEVICE_RANGES
) {
  return createNumberSchema(formatter, {
    quantity: 'decimal',
    range: DEVICE_RANGES[name],
  });
}

/** The schema of a field that the form does not show. */
function ignoreField<Value>(value: Value) {
  return z.string().transform(() => value);
}

function formatDecimalInput(
  formatter: Formatter,
  value: number | null | undefined
): string {
  if (value === null || value === undefined) return '';
  return formatter.formatNumber(value, { maxDigits: 6, useGrouping: false });
}

export function getPriceStep(currency: string): number {
  return PRICE_STEP_BY_CURRENCY[currency] ?? 0.01;
}

export function createPortionSchema(formatter: Formatter) {
  return z.object({ grams: createDecimalSchema(formatter, 'grams') });
}

export function createDeviceSettingsSchema(
  formatter: Formatter,
  channel: Channel
) {
  return z.object({
    name: createOptionalTextSchema('name'),
    hasThermostat: z.boolean(),
    gramsPerSecond:
      channel === 'feeder'
        ? createDecimalSchema(formatter, 'gramsPerSecond')
        : ignoreField(null),
    litresPerMinute:
      channel === 'topup'
        ? createDecimalSchema(formatter, 'litresPerMinute')
        : ignoreField(null),
    refillBelowPct: createNumberSchema(formatter, {
      quantity: 'percent',
      range: DEVICE_RANGES.refillBelowPct,
      isInteger: true,
    }),
  });
}

export function getDeviceSettingsValues(formatter: Formatter, device: Device) {
  return {
    name: device.name ?? '',
    hasThermostat: device.hasThermostat,
    gramsPerSecond: formatDecimalInput(formatter, device.gramsPerSecond),
    litresPerMinute: formatDecimalInput(formatter, device.litresPerMinute),
    refillBelowPct: formatDecimalInput(formatter, device.refillBelowPct),
  };
}

export function createScheduleSchema(formatter: Formatter, channel: Channel) {
  const priceRule = {
    quantity: 'decimal',
    range: DEVICE_RANGES.pricePerKwh,
  } as const;
  return z.object({
    time: z.string(),
    weekdays: z
      .array(z.number())
      .min(1, i18n.t('devices:schedules.daysRequired')),
    action: z.enum(['on', 'off']),
    grams:
      channel === 'feeder'
        ? createDecimalSchema(formatter, 'grams')
        : ignoreField(null),
    maxPricePerKwh: canFollowPrice(channel)
      ? createOptionalNumberSchema(formatter, priceRule)
      : ignoreField(null),
  });
}

export function getScheduleValues(
  formatter: Formatter,
  schedule: Schedule | undefined
) {
  return {
    time: schedule?.time ?? '08:00',
    weekdays: schedule?.weekdays ?? ISO_WEEKDAYS,
    action: schedule?.action ?? 'on',
    grams: formatDecimalInput(formatter, schedule?.grams),
    maxPricePerKwh: formatDecimalInput(formatter, schedule?.maxPricePerKwh),
  };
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

export function createPlugSchema() {
  const error = i18n.t('validation.required');
  return z
    .object({
      channel: z.enum(CHANNELS, error),
      hasThermostat: z.boolean().optional(),
      name: createOptionalTextSchema('name'),
    })
    .refine(
      ({ channel, hasThermostat }) =>
        channel !== 'heater' || hasThermostat !== undefined,
      {
        path: ['hasThermostat'],
        error,
      }
    );
}

export function createControllerSchema() {
  return z.object({ name: createOptionalTextSchema('name') });
}

export function createPanelSchema() {
  return z.object({
    name: createNameSchema(),
    deviceIds: z
      .array(z.string())
      .min(1, i18n.t('devices:panels.tilesRequired')),
  });
}
