import { z } from 'zod/v3';
import type { Formatter } from '@/lib/format/formatter';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import { i18n } from '@/lib/i18n';
import {
  EVENT_TYPES,
  isTextRequired,
  type PondEventType,
} from '@/lib/rules/journal';
import type { ReminderType } from '@/lib/rules/reminders';
import {
  createNameSchema,
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from './schemas';

export function createEventSchema(formatter: Formatter, type: PondEventType) {
  const { quantity } = EVENT_TYPES[type];
  return z.object({
    type: z.custom<PondEventType>(),
    at: z
      .date()
      .refine((at) => at <= new Date(), i18n.t('validation.future'))
      .transform((at) => at.toISOString()),
    amount: quantity
      ? createOptionalNumberSchema(formatter, {
          quantity,
          range: INPUT_RANGES.eventAmount,
        })
      : z.string().transform((): number | null => null),
    text: createOptionalTextSchema('note').refine(
      (text) => text !== null || !isTextRequired(type),
      i18n.t('validation.required')
    ),
  });
}

/** `storedDueAt` may lie in the past, so that an overdue reminder can be renamed. */
export function createReminderSchema(
  formatter: Formatter,
  isRepeating: boolean,
  storedDueAt?: string
) {
  const isAllowedTime = (dueAt: Date) =>
    dueAt > new Date() || +dueAt === Date.parse(storedDueAt ?? '');
  return z.object({
    type: z.custom<ReminderType>(),
    title: createNameSchema(),
    pondId: z.string(),
    dueAt: z
      .date()
      .refine(isAllowedTime, i18n.t('reminders:form.pastTime'))
      .transform((dueAt) => dueAt.toISOString()),
    isRepeating: z.boolean(),
    intervalDays: isRepeating
      ? createNumberSchema(formatter, {
          quantity: 'count',
          range: INPUT_RANGES.intervalDays,
        })
      : z.string().transform((): number | null => null),
  });
}
