import { formatRelativeDay, formatRelativeTime, formatTimeOfDay } from "@/services/text/formatDate";

// Half an hour into the local day that follows a 23-hour day.
const NOW = new Date(2027, 2, 15, 0, 30);

it.each([
  ["today", new Date(2027, 2, 15, 23, 59)],
  ["yesterday", new Date(2027, 2, 14, 23, 59)],
  ["yesterday", new Date(2027, 2, 14, 0, 0)],
  ["13 March", new Date(2027, 2, 13, 23, 59)],
  ["16 March", new Date(2027, 2, 16)],
  ["15 March 2026", new Date(2026, 2, 15)],
])("returns %j for %p", (expectedText, date) => {
  expect(formatRelativeDay(date, NOW)).toBe(expectedText);
});

it("returns yesterday across a year boundary", () => {
  expect(formatRelativeDay(new Date(2026, 11, 31), new Date(2027, 0, 1))).toBe("yesterday");
});

it("returns the time only for today", () => {
  expect(formatRelativeTime(NOW, NOW)).toBe(formatTimeOfDay(NOW));
  expect(formatRelativeTime(new Date(2027, 2, 14, 23, 59), NOW)).toBe("yesterday");
});
