import { useAccountLifecycle } from '@/hooks/useAccountLifecycle';
import { usePhotoRecovery } from '@/hooks/usePhotoPicker';
import { usePurchaseRecovery } from '@/hooks/useSubscription';
import { useAlertUpdates } from '@/hooks/useAlerts';
import { useEquipmentUpdates } from '@/hooks/useEquipment';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useInboxUpdates } from '@/hooks/useInboxUpdates';
import { useReminderNotifications } from '@/hooks/useReminderNotifications';

/** Runs the hooks that belong to no screen. */
export function BackgroundEffects() {
  useAccountLifecycle();
  useNotificationTaps();
  useInboxUpdates();
  useReminderNotifications();
  useEquipmentUpdates();
  useAlertUpdates();
  usePurchaseRecovery();
  usePhotoRecovery();
  return null;
}
