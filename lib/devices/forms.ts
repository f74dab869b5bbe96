/** The schemas and initial values of the device forms. */
import { z } from 'zod/v3';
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
import {
  createDecimalSchema,
  formatDecimalInput,
  ignoreField,
} from './formFields';
import { CHANNELS } from './styles';
import type { Channel, Device, Schedule } from './types';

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

export function createPlugSchema() {
  const message = i18n.t('validation.required');
  return z
    .object({
      channel: z.custom<(typeof CHANNELS)[number]>(
        (channel) => CHANNELS.includes(channel),
        message
      ),
      hasThermostat: z.boolean().optional(),
      name: createOptionalTextSchema('name'),
    })
    .refine(
      ({ channel, hasThermostat }) =>
        channel !== 'heater' || hasThermostat !== undefined,
      {
        path: ['hasThermostat'],
        message,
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
