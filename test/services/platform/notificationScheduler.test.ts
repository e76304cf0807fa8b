import { Platform } from "react-native";
import { createNotificationScheduler } from "@/services/platform/notificationScheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const {
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} = jest.requireMock("expo-notifications");
const scheduler = createNotificationScheduler();
const notification = {
  timestamp: 1_000,
  title: "Anon",
  body: "Slow is smooth",
  url: "keepline://quote/1",
};

function getCallOrder(mockFunction: jest.Mock) {
  return mockFunction.mock.invocationCallOrder[0];
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it("schedules a dated notification that carries its url", async () => {
  await scheduler.replacePendingNotifications([notification]);
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      title: "Anon",
      body: "Slow is smooth",
      sound: true,
      data: { url: notification.url },
    },
    trigger: { type: "date", date: 1_000, channelId: "daily-reminder" },
  });
});

it("cancels pending notifications before it schedules", async () => {
  await scheduler.replacePendingNotifications([notification]);
  expect(getCallOrder(cancelAllScheduledNotificationsAsync)).toBeLessThan(
    getCallOrder(scheduleNotificationAsync),
  );
});

it("cancels pending notifications when notifications is empty", async () => {
  await scheduler.replacePendingNotifications([]);
  expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it("schedules later notifications when the first is rejected", async () => {
  scheduleNotificationAsync.mockRejectedValueOnce(new Error("timeInterval is not positive."));
  await scheduler.replacePendingNotifications([notification, notification]);
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it.each([true, false])("resolves requestPermission to granted %s", async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await scheduler.requestPermission()).toBe(granted);
});

it("creates the Android channel before it requests the permission", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await scheduler.requestPermission();
  expect(getCallOrder(setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(requestPermissionsAsync),
  );
});
