import { useAccountLifecycle } from '@/hooks/useAccountLifecycle';

/** Runs the hooks that belong to no screen. */
export function BackgroundEffects() {
  useAccountLifecycle();
  return null;
}
