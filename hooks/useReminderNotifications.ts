import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectProbeTemperatures } from '@/lib/devices/equipment';
import { formatIsoDay } from '@/lib/format/dates';
import {
  isFeedingForbidden,
  scheduleReminders,
} from '@/lib/journal/notifications';
import { getServices } from '@/lib/services/registry';
import {
  refreshNotificationPermission,
  useNotificationPermissionStore,
} from '@/lib/store/notificationPermission';
import { useRecordStore } from '@/lib/sync/recordStore';
import { useEquipment } from './useEquipment';
import { useNow } from './useNow';
import { useOnForeground } from './useOnForeground';
import { useRecords } from './useRecords';
import { useReminders } from './useReminders';

function checkPermission(): void {
  refreshNotificationPermission().catch(getServices().reportError);
}

/** Keeps the phone's scheduled notifications in step with the keeper's reminders. */
export function useReminderNotifications(): void {
  const allReminders = useReminders();
  const ponds = useRecords('pond');
  const permission = useNotificationPermissionStore(
    (state) => state.permission
  );
  const now = useNow();
  const today = formatIsoDay(now);
  const { data: probeTempsC } = useEquipment(selectProbeTemperatures);
  const reminders = useRecordStore(
    useShallow(({ view }) =>
      allReminders.filter(
        ({ type, pondId }) =>
          type !== 'feeding' ||
          !isFeedingForbidden(
            view.listRecordsBy('waterTest', 'pondId', pondId),
            probeTempsC?.[pondId] ?? null,
            now
          )
      )
    )
  );

  useEffect(checkPermission, []);
  // The keeper can change the permission in the phone's settings.
  useOnForeground(checkPermission);

  // `ponds` supplies the names, and `today` tops the schedule up as occurrences pass.
  useEffect(() => {
    if (permission)
      scheduleReminders(permission === 'granted' ? reminders : []);
  }, [permission, reminders, ponds, today]);
}
