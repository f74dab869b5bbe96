import { useMemo } from 'react';
import { countDaysUntilDue } from '@/lib/rules/reminders';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

/** The reminders of unarchived ponds, or of `pondId` alone, earliest first. */
export function useReminders(pondId?: string) {
  const allReminders = useRecords('reminder');
  const ponds = useRecords('pond');
  return useMemo(() => {
    const pondIds = pondId
      ? [pondId]
      : ponds.filter(({ archivedAt }) => !archivedAt).map(({ id }) => id);
    return allReminders.filter((reminder) => pondIds.includes(reminder.pondId));
  }, [allReminders, ponds, pondId]);
}

/** `due` holds today's and overdue reminders. */
export function useRemindersByDay(pondId?: string) {
  const reminders = useReminders(pondId);
  const now = useNow();
  return {
    due: reminders.filter((reminder) => countDaysUntilDue(reminder, now) <= 0),
    upcoming: reminders.filter(
      (reminder) => countDaysUntilDue(reminder, now) > 0
    ),
  };
}
