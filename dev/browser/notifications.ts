import type {
  NotificationContent,
  NotificationPermission,
  NotificationService,
} from '@/lib/services/notifications';
import { isPermissionDenied } from './permissions';

const BANNER_DURATION_MS = 8000;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 12px 16px;
  border: 0; border-radius: 16px; background: #1f2937; color: white; font: 15px system-ui;
  text-align: left; white-space: pre-line;`;

const tapListeners = new Set<(link: string) => void>();
let timers: ReturnType<typeof setTimeout>[] = [];

async function getPermission(): Promise<NotificationPermission> {
  return isPermissionDenied('notifications') ? 'denied' : 'granted';
}

function showBanner({ title, body, link }: NotificationContent): void {
  if (isPermissionDenied('notifications')) return;
  const banner = document.createElement('button');
  banner.dataset.testid = 'notification';
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    if (link) tapListeners.forEach((listener) => listener(link));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Draws a notification as a banner over the page, while the page is open. */
export const browserNotifications: NotificationService = {
  getPermission,
  requestPermission: getPermission,
  showNow: async (content) => showBanner(content),

  async replaceScheduled(notifications) {
    timers.forEach(clearTimeout);
    timers = notifications.flatMap((notification) => {
      const delayMs = notification.at.getTime() - Date.now();
      return delayMs > MAX_TIMEOUT_MS
        ? []
        : [setTimeout(showBanner, delayMs, notification)];
    });
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
