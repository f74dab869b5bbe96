import { useAccountLifecycle } from '@/hooks/useAccountLifecycle';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useInboxUpdates } from '@/hooks/useInboxUpdates';

/** Runs the hooks that belong to no screen. */
export function BackgroundEffects() {
  useAccountLifecycle();
  useNotificationTaps();
  useInboxUpdates();
  return null;
}
