export interface ReminderNotification {
  /** The delivery time, in milliseconds since the epoch. */
  timestamp: number;
  title: string;
  body: string;
  /** The link that a tap opens. */
  url: string;
}

export interface NotificationScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt where it is still allowed. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** Cancels every pending notification, then schedules `notifications`. */
  replacePendingNotifications(notifications: ReminderNotification[]): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
}
