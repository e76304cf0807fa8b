import {
  startTimelineUpdates,
  type TimelineServices,
} from "@/services/timeline/startTimelineUpdates";
import type { NotificationScheduler } from "@/types/reminder";
import { createReminderNotification, listReminderTimestamps } from "./reminderSchedule";

interface ReminderServices extends TimelineServices {
  notificationScheduler: NotificationScheduler;
}

/** Keeps the pending reminders current. Returns a function that stops the updates. */
export function startReminderUpdates(services: ReminderServices): () => void {
  const { settings, notificationScheduler } = services;
  return startTimelineUpdates(services, {
    storageKey: "keepline:reminder:urls",
    settingNames: ["isAppLockEnabled", "isReminderEnabled", "reminderTime"],
    listTimestamps: (now, { isReminderEnabled, reminderTime }) =>
      isReminderEnabled ? listReminderTimestamps(now, reminderTime) : [],
    async publishEntries(entries) {
      // The first entry is in the past. It keeps the next reminder from repeating the last one.
      const notifications = entries.slice(1).map(createReminderNotification);
      try {
        await notificationScheduler.replacePendingNotifications(notifications);
      } finally {
        if (settings.getState().isAppLockEnabled) {
          await notificationScheduler.dismissDeliveredNotifications();
        }
      }
    },
  });
}
