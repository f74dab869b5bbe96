import { useAccountLifecycle } from '@/hooks/useAccountLifecycle';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useInboxUpdates } from '@/hooks/useInboxUpdates';
import { useReminderNotifications } from '@/hooks/useReminderNotifications';

/** Runs the hooks that belong to no screen. */
export function BackgroundEffects() {
  useAccountLifecycle();
  useNotificationTaps();
  useInboxUpdates();
  useReminderNotifications();
  return null;
}
