import type { SettingsStore } from "@/services/settings/settingsStore";
import type { NotificationScheduler } from "@/types/reminder";

interface EnableReminderServices {
  settings: SettingsStore;
  notificationScheduler: NotificationScheduler;
}

/** Requests the notification permission, and sets `isReminderEnabled` only when it is granted. */
export async function enableReminder(
  services: EnableReminderServices,
): Promise<"enabled" | "permissionDenied"> {
  const { settings, notificationScheduler } = services;
  if (!(await notificationScheduler.requestPermission())) return "permissionDenied";
  await settings.updateSettings({ isReminderEnabled: true });
  return "enabled";
}
