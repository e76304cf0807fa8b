import { millisecondsInDay } from "date-fns/constants";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import { startReminderUpdates } from "@/services/reminder/startReminderUpdates";
import { createQuote } from "@/test/factories";
import { createTimelineServices, waitForRebuild } from "@/test/timelineServices";

const quote = createQuote({ text: "Slow is smooth", author: "Anon" });
const otherQuote = createQuote({ text: "Forever is composed of nows." });

async function startReminder({ quotes = [quote], isReminderEnabled = true } = {}) {
  const services = await createTimelineServices(quotes);
  await services.settings.updateSettings({ isReminderEnabled });
  startReminderUpdates(services);
  await waitForRebuild();

  async function readNotifications() {
    await waitForRebuild();
    return services.notificationScheduler.pendingNotifications;
  }

  return {
    ...services,
    readNotifications,
    readDistinctBodies: async () => [
      ...new Set((await readNotifications()).map(({ body }) => body)),
    ],
  };
}

it("schedules nothing when isReminderEnabled is false", async () => {
  const reminder = await startReminder({ isReminderEnabled: false });
  expect(await reminder.readNotifications()).toEqual([]);
});

it("never requests the permission", async () => {
  const { notificationScheduler } = await startReminder();
  expect(notificationScheduler.permissionRequestCount).toBe(0);
});

it("schedules a quote and its link for the next reminderTime", async () => {
  const reminder = await startReminder();
  expect((await reminder.readNotifications())[0]).toEqual({
    timestamp: Date.parse("2027-01-10T08:00"),
    title: "Anon",
    body: "Slow is smooth",
    url: `keepline://quote/${quote.id}`,
  });
});

it("schedules 60 notifications when isReminderEnabled becomes true", async () => {
  const reminder = await startReminder({ isReminderEnabled: false });
  await reminder.settings.updateSettings({ isReminderEnabled: true });
  expect(await reminder.readNotifications()).toHaveLength(60);
});

it("cancels every notification when isReminderEnabled becomes false", async () => {
  const reminder = await startReminder();
  await reminder.settings.updateSettings({ isReminderEnabled: false });
  expect(await reminder.readNotifications()).toEqual([]);
});

it("reschedules when reminderTime changes", async () => {
  const reminder = await startReminder();
  await reminder.settings.updateSettings({ reminderTime: { hour: 21, minute: 15 } });
  expect((await reminder.readNotifications())[0].timestamp).toBe(Date.parse("2027-01-09T21:15"));
});

it("reschedules an edited quote", async () => {
  const reminder = await startReminder();
  await reminder.editQuote(quote, { text: "Smooth is fast" });
  expect(await reminder.readDistinctBodies()).toEqual(["Smooth is fast"]);
});

it("removes a deleted quote", async () => {
  const reminder = await startReminder({ quotes: [quote, otherQuote] });
  await deleteQuotes(reminder.journal, [quote.id]);
  expect(await reminder.readDistinctBodies()).toEqual([otherQuote.text]);
});

it("refills the schedule on foreground", async () => {
  const reminder = await startReminder();
  reminder.advanceClock(millisecondsInDay);
  reminder.notificationScheduler.deliverNextNotification();
  reminder.reopenApp();
  expect(await reminder.readNotifications()).toHaveLength(60);
});

it("does not repeat the last delivered quote after a rebuild", async () => {
  const reminder = await startReminder({ quotes: [quote, otherQuote] });
  for (let dayIndex = 0; dayIndex < 10; dayIndex++) {
    const [deliveredNotification] = await reminder.readNotifications();
    reminder.advanceClock(millisecondsInDay);
    reminder.reopenApp();
    expect((await reminder.readNotifications())[0].url).not.toBe(deliveredNotification.url);
  }
});

it("keeps delivered notifications while isAppLockEnabled is false", async () => {
  const { notificationScheduler, reopenApp } = await startReminder();
  notificationScheduler.deliverNextNotification();
  reopenApp();
  await waitForRebuild();
  expect(notificationScheduler.deliveredNotifications).toHaveLength(1);
});

describe("when isAppLockEnabled becomes true", () => {
  it("removes quote text from pending notifications", async () => {
    const reminder = await startReminder();
    await reminder.settings.updateSettings({ isAppLockEnabled: true });
    expect(await reminder.readDistinctBodies()).toEqual(["Tap to read a quote"]);
  });

  it.each([true, false])(
    "dismisses delivered notifications with isReminderEnabled %s",
    async (isReminderEnabled) => {
      const { notificationScheduler, settings } = await startReminder();
      notificationScheduler.deliverNextNotification();
      await settings.updateSettings({ isAppLockEnabled: true, isReminderEnabled });
      await waitForRebuild();
      expect(notificationScheduler.deliveredNotifications).toEqual([]);
    },
  );
});
