import { isFeedingSuspended, MIN_FEEDING_TEMP_C } from '@/lib/rules/feeding';
import { listOccurrences } from '@/lib/rules/reminders';
import { findLatestValue, getRecentReadings } from '@/lib/rules/waterStatus';
import type { ScheduledNotification } from '@/lib/services/notifications';
import { getServices } from '@/lib/services/registry';
import { getRecordView } from '@/lib/sync/recordStore';
import type { Records, WaterTest } from '@/lib/sync/recordTypes';

/** iOS keeps only 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;

let lastUpdate = Promise.resolve();

/** True while a reminder to feed would be harmful advice. `tests` is sorted newest first. */
export function isFeedingForbidden(
  tests: readonly WaterTest[],
  probeTempC: number | null,
  now: Date
): boolean {
  const tempC =
    probeTempC ?? findLatestValue(tests, 'tempC')?.value ?? Infinity;
  return (
    tempC < MIN_FEEDING_TEMP_C ||
    isFeedingSuspended(getRecentReadings(tests, now))
  );
}

function buildNotifications(
  reminders: readonly Records['reminder'][]
): ScheduledNotification[] {
  return listOccurrences(reminders, new Date(), MAX_SCHEDULED_COUNT).map(
    ({ reminder, at }) => ({
      at,
      title: reminder.title,
      body: getRecordView().getRecord('pond', reminder.pondId)?.name ?? '',
      link: `reminders?pondId=${reminder.pondId}`,
    })
  );
}

/** Replaces the phone's schedule with `reminders`. Updates run in turn, so the last one wins. */
export function scheduleReminders(
  reminders: readonly Records['reminder'][]
): void {
  const { notifications, reportError } = getServices();
  lastUpdate = lastUpdate
    .then(() => notifications.replaceScheduled(buildNotifications(reminders)))
    .catch(reportError);
}
