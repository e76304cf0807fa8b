import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationScheduler, ReminderNotification } from "@/types/reminder";

const CHANNEL_ID = "daily-reminder";

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a reminder that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 shows its permission prompt only after a channel exists.
      await createChannel();
      const options = { ios: { allowAlert: true, allowSound: true } };
      return (await requestPermissionsAsync(options)).granted;
    },
    async replacePendingNotifications(notifications) {
      await cancelAllScheduledNotificationsAsync();
      if (notifications.length === 0) return;
      await createChannel();
      // iOS rejects a date that has just passed, which must not affect the later notifications.
      await Promise.allSettled(notifications.map(scheduleNotification));
    },
    dismissDeliveredNotifications: () => dismissAllNotificationsAsync(),
  };
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: "Daily reminder",
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

function scheduleNotification(notification: ReminderNotification): Promise<string> {
  const { timestamp, title, body, url } = notification;
  return scheduleNotificationAsync({
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: timestamp,
      channelId: CHANNEL_ID,
    },
  });
}
