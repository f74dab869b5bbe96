import { create } from 'zustand';
import type { NotificationPermission } from '@/lib/services/notifications';
import { getServices } from '@/lib/services/registry';

/** `permission` is null until the phone has answered. */
export const useNotificationPermissionStore = create<{
  permission: NotificationPermission | null;
}>(() => ({ permission: null }));

export async function refreshNotificationPermission(): Promise<void> {
  const permission = await getServices().notifications.getPermission();
  useNotificationPermissionStore.setState({ permission });
}

/** Call it when the keeper sets up something that notifies, so that the prompt has a reason. */
export async function requestNotificationPermission(): Promise<void> {
  const permission = await getServices().notifications.requestPermission();
  useNotificationPermissionStore.setState({ permission });
}

export function useAreNotificationsDenied(): boolean {
  return useNotificationPermissionStore(
    (state) => state.permission === 'denied'
  );
}
