import { set } from "date-fns/set";
import { useEffect, useState } from "react";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useAppStatus } from "@/hooks/useAppStatus";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { enableReminder } from "@/services/reminder/enableReminder";
import { useSettings } from "./useSettings";

interface ReminderSettingsModel {
  isEnabled: boolean;
  /** The user wants reminders, and the system does not allow them. */
  isBlocked: boolean;
  time: Date;
  setEnabled(isEnabled: boolean): void;
  setTime(time: Date): void;
}

export function useReminderSettings(): ReminderSettingsModel {
  const { notificationScheduler, getNow } = useServices();
  const { settings, appLock } = useSession();
  const [{ isReminderEnabled, reminderTime }, updateSettings] = useSettings();
  const reportWrite = useReportWrite();
  const appStatus = useAppStatus();
  const [isBlocked, setIsBlocked] = useState(false);

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    if (appStatus !== "active" || !(isReminderEnabled || isBlocked)) return;
    void notificationScheduler.hasPermission().then((isGranted) => setIsBlocked(!isGranted));
  }, [appStatus, isBlocked, isReminderEnabled, notificationScheduler]);

  async function requestReminder(): Promise<void> {
    const result = await enableReminder({ settings, notificationScheduler });
    setIsBlocked(result === "permissionDenied");
  }

  async function disableReminder(): Promise<void> {
    await settings.updateSettings({ isReminderEnabled: false });
    setIsBlocked(false);
  }

  return {
    isEnabled: isReminderEnabled,
    isBlocked,
    time: set(getNow(), {
      hours: reminderTime.hour,
      minutes: reminderTime.minute,
      seconds: 0,
      milliseconds: 0,
    }),
    setEnabled: (isEnabled) =>
      reportWrite(isEnabled ? appLock.runWithoutLocking(requestReminder) : disableReminder()),
    setTime: (time) =>
      updateSettings({ reminderTime: { hour: time.getHours(), minute: time.getMinutes() } }),
  };
}
