import {
  createReminderNotification,
  listReminderTimestamps,
} from "@/services/reminder/reminderSchedule";
import { NOW } from "@/test/factories";

describe("listReminderTimestamps", () => {
  it.each([
    [{ hour: 23, minute: 30 }, "2027-01-09T23:30"],
    [{ hour: 12, minute: 0 }, "2027-01-10T12:00"],
    [{ hour: 8, minute: 0 }, "2027-01-10T08:00"],
  ])("at noon, puts the next occurrence of %j at %s", (reminderTime, expectedLocalTime) => {
    expect(listReminderTimestamps(NOW, reminderTime)[1]).toBe(Date.parse(expectedLocalTime));
  });

  it("keeps the local hour across a daylight saving change", () => {
    const timestamps = listReminderTimestamps(new Date("2027-03-01T12:00"), { hour: 8, minute: 0 });
    const hours = timestamps.map((timestamp) => new Date(timestamp).getHours());
    expect(new Set(hours)).toEqual(new Set([8]));
  });

  it("moves a time that daylight saving skips on that day only", () => {
    const timestamps = listReminderTimestamps(new Date("2027-03-14T01:00"), {
      hour: 2,
      minute: 30,
    });
    const hours = timestamps.slice(1, 3).map((timestamp) => new Date(timestamp).getHours());
    expect(hours).toEqual([3, 2]);
  });
});

describe("createReminderNotification", () => {
  const entry = { timestamp: 1, text: "word ".repeat(60), caption: "", url: "keepline://quote/1" };

  it("uses a default title for a quote without an author", () => {
    expect(createReminderNotification(entry).title).toBe("From your journal");
  });

  it("cuts a long body at a word", () => {
    expect(createReminderNotification(entry).body).toBe(`${"word ".repeat(31)}word…`);
  });
});
