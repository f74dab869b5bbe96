/** `scheduled` holds the pending notifications, and `tap(link)` presses one. */
export function createFakeNotifications(permission = 'granted') {
  const listeners = new Set<(link: string) => void>();
  const notifications = {
    scheduled: [],
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    showNow: jest.fn(async () => undefined),
    async replaceScheduled(scheduled) {
      notifications.scheduled = scheduled;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap: (link) => listeners.forEach((listener) => listener(link)),
  };
  return notifications;
}
