import { useAccountLifecycle } from '@/hooks/useAccountLifecycle';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';

/** Runs the hooks that belong to no screen. */
export function BackgroundEffects() {
  useAccountLifecycle();
  useNotificationTaps();
  return null;
}
