import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationService,
} from '@/lib/services/notifications';

const CHANNEL_IDS = ['alerts', 'reminders'] as const;

/** Android shows neither a notification nor the permission prompt without a channel. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t(`reminders:channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function readPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function buildContent({
  title,
  body,
  link,
}: NotificationContent): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: link ? { link } : {} };
}

export function createNativeNotifications(): NotificationService {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return readPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createChannels();
      return readPermission(await Notifications.requestPermissionsAsync());
    },

    async showNow(content) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        content: buildContent(content),
        trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
      });
    },

    async replaceScheduled(notifications) {
      await createChannels();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        // iOS rejects a date that has passed.
        if (notification.at <= new Date()) continue;
        await Notifications.scheduleNotificationAsync({
          content: buildContent(notification),
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: notification.at,
            channelId: 'reminders',
          },
        });
      }
    },

    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const link = response.notification.request.content.data?.link;
        if (typeof link === 'string') listener(link);
      }
      reportTap(Notifications.getLastNotificationResponse());
      const subscription =
        Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
