import { enableReminder } from "@/services/reminder/enableReminder";
import { createTimelineServices } from "@/test/timelineServices";

it("sets isReminderEnabled when the permission is granted", async () => {
  const services = await createTimelineServices([]);
  expect(await enableReminder(services)).toBe("enabled");
  expect(services.settings.getState().isReminderEnabled).toBe(true);
});

it("leaves isReminderEnabled false when the permission is denied", async () => {
  const services = await createTimelineServices([]);
  services.notificationScheduler.isPermissionGranted = false;
  expect(await enableReminder(services)).toBe("permissionDenied");
  expect(services.settings.getState().isReminderEnabled).toBe(false);
});
