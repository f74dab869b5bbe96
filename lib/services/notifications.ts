export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationContent {
  title: string;
  body: string;
  /** The in-app path that a tap opens, without a leading slash. */
  link: string | null;
}

export interface ScheduledNotification extends NotificationContent {
  at: Date;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the phone still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  showNow(content: NotificationContent): Promise<void>;
  /** Cancels every scheduled notification and schedules `notifications`. */
  replaceScheduled(
    notifications: readonly ScheduledNotification[]
  ): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (link: string) => void): () => void;
}
