import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Schemas } from '@/lib/api/types';

type Reminder = Schemas['ReminderRecord'];
type Schedule = Pick<Reminder, 'dueAt' | 'intervalDays'>;
export type ReminderType = Reminder['type'];

/** The default `intervalDays` of each type; null is a one-off reminder. */
export const REMINDER_PRESETS: Record<ReminderType, number | null> = {
  waterTest: 7,
  waterChange: 7,
  filterCleaning: 14,
  feeding: 1,
  uvLamp: 365,
  treatment: null,
  other: null,
};

export const REMINDER_TYPES = Object.keys(REMINDER_PRESETS) as ReminderType[];

const DEFAULT_HOUR = 9;
/** Several reminders of these types are separate jobs, such as two feeds a day. */
const SEPARATE_JOB_TYPES: ReminderType[] = ['feeding', 'treatment'];

/** Returns the repeating presets that `reminders` does not have yet. */
export function listSuggestedTypes(
  reminders: readonly Pick<Reminder, 'type' | 'intervalDays'>[]
): ReminderType[] {
  const usedTypes = reminders
    .filter(({ intervalDays }) => intervalDays !== null)
    .map(({ type }) => type);
  return REMINDER_TYPES.filter(
    (type) => REMINDER_PRESETS[type] !== null && !usedTypes.includes(type)
  );
}

/** Returns the morning on which a new reminder first falls due. */
export function getFirstDueAt(intervalDays: number | null, now: Date): Date {
  const dueAt = addDays(now, intervalDays ?? 1);
  dueAt.setHours(DEFAULT_HOUR, 0, 0, 0);
  return dueAt;
}

/** Negative when overdue, zero on the due day. */
export function countDaysUntilDue({ dueAt }: Schedule, now: Date): number {
  return differenceInCalendarDays(new Date(dueAt), now);
}

/** Counts the interval from the day of `doneAt`, and keeps the local time of day. */
export function getNextDueAt(reminder: Schedule, doneAt: Date): Date | null {
  if (reminder.intervalDays === null) return null;
  const dayCount = reminder.intervalDays - countDaysUntilDue(reminder, doneAt);
  return addDays(new Date(reminder.dueAt), dayCount);
}

/**
 * Returns those of one pond's `reminders` (earliest first) that a job of `type`
 * at `doneAt` completes. An early job restarts a repeating reminder's interval.
 */
export function findCompletedReminders<
  Item extends Schedule & Pick<Reminder, 'type'>,
>(reminders: readonly Item[], type: string, doneAt: Date): Item[] {
  const candidates = reminders.filter((reminder) => reminder.type === type);
  const isDue = (reminder: Item) => countDaysUntilDue(reminder, doneAt) <= 0;
  if (SEPARATE_JOB_TYPES.some((separateType) => separateType === type))
    return candidates.filter(isDue).slice(0, 1);
  return candidates.filter(
    (reminder) =>
      isDue(reminder) ||
      countDaysUntilDue(reminder, doneAt) < (reminder.intervalDays ?? 0)
  );
}

function getOccurrence(
  reminder: Schedule,
  index: number,
  now: Date
): Date | null {
  const { intervalDays } = reminder;
  const dueAt = new Date(reminder.dueAt);
  if (intervalDays === null) return index === 0 && dueAt > now ? dueAt : null;
  const overdueDays = Math.max(0, -countDaysUntilDue(reminder, now));
  let skippedCount = Math.floor(overdueDays / intervalDays);
  if (addDays(dueAt, skippedCount * intervalDays) <= now) skippedCount += 1;
  return addDays(dueAt, (skippedCount + index) * intervalDays);
}

/**
 * Returns at most `maxCount` future occurrences. Every reminder gets its next one
 * before any gets a second, so a daily reminder cannot displace a yearly one.
 */
export function listOccurrences<Item extends Schedule>(
  reminders: readonly Item[],
  now: Date,
  maxCount: number
): { reminder: Item; at: Date }[] {
  const occurrences: { reminder: Item; at: Date }[] = [];
  for (
    let index = 0;
    index < maxCount && occurrences.length < maxCount;
    index++
  ) {
    const batch = reminders.flatMap((reminder) => {
      const at = getOccurrence(reminder, index, now);
      return at ? [{ reminder, at }] : [];
    });
    occurrences.push(...batch.sort((first, second) => +first.at - +second.at));
  }
  return occurrences.slice(0, maxCount);
}
