/** Journal entries and the reminders that they complete. */
import { isTextRequired } from '@/lib/rules/journal';
import { findCompletedReminders, getNextDueAt } from '@/lib/rules/reminders';
import { hasChemistryValue } from '@/lib/rules/waterStatus';
import { checkPondEditable } from '@/lib/sync/pondAccess';
import { getRecordView } from '@/lib/sync/recordStore';
import type { RecordFields, Records } from '@/lib/sync/recordTypes';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createRecordId,
  saveWrites,
  type Write,
} from '@/lib/sync/writes';

type Reminder = Records['reminder'];
type EventFields = Omit<RecordFields['pondEvent'], 'at'> & { at?: string };

function buildCompletion(reminder: Reminder, doneAt: Date): Write {
  const nextDueAt = getNextDueAt(reminder, doneAt);
  return nextDueAt
    ? buildUpdate('reminder', reminder.id, { dueAt: nextDueAt.toISOString() })
    : buildDelete('reminder', reminder.id);
}

function findPondReminders(
  pondId: string,
  type: string,
  doneAt: Date
): Reminder[] {
  const reminders = getRecordView().listRecordsBy('reminder', 'pondId', pondId);
  return findCompletedReminders(reminders, type, doneAt);
}

/** Returns the writes that complete the reminders of a new water `test`. */
export function buildTestCompletions(test: RecordFields['waterTest']): Write[] {
  if (!hasChemistryValue(test)) return [];
  const doneAt = new Date(test.takenAt);
  return findPondReminders(test.pondId, 'waterTest', doneAt).map((reminder) =>
    buildCompletion(reminder, doneAt)
  );
}

/**
 * Saves an entry, by default at the present time, and completes `reminder` or else the reminders
 * that the entry matches. Returns false if the pond is read-only.
 */
export async function logPondEvent(
  fields: EventFields,
  reminder?: Reminder
): Promise<boolean> {
  if (!checkPondEditable(fields.pondId)) return false;
  const at = fields.at ?? new Date().toISOString();
  const doneAt = new Date(at);
  const reminders = reminder
    ? [reminder]
    : findPondReminders(fields.pondId, fields.type, doneAt);
  await saveWrites([
    buildCreate('pondEvent', createRecordId(), { ...fields, at }),
    ...reminders.map((completed) => buildCompletion(completed, doneAt)),
  ]);
  return true;
}

/** Logs the job of `reminder` now. A job without an entry type of its own becomes a note. */
export function completeReminder(
  reminder: Reminder,
  amount?: number
): Promise<boolean> {
  const { pondId, title } = reminder;
  const type =
    reminder.type === 'other' || reminder.type === 'waterTest'
      ? 'note'
      : reminder.type;
  return logPondEvent(
    { pondId, type, amount, text: isTextRequired(type) ? title : null },
    reminder
  );
}
