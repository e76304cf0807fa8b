import { createExcerpt } from "@/services/text/createExcerpt";
import type { ReminderNotification } from "@/types/reminder";
import type { Settings } from "@/types/settings";
import type { TimelineEntry } from "@/types/widget";

// iOS keeps at most 64 pending notifications per app.
const REMINDER_COUNT = 60;
const MAX_BODY_WIDTH = 160;

/** Returns the last occurrence of `reminderTime` up to `now`, then the next `REMINDER_COUNT`. */
export function listReminderTimestamps(
  now: Date,
  reminderTime: Settings["reminderTime"],
): number[] {
  const { hour, minute } = reminderTime;
  const getTimestamp = (dayOffset: number): number =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute).getTime();
  const firstDayOffset = getTimestamp(0) <= now.getTime() ? 0 : -1;
  return Array.from({ length: REMINDER_COUNT + 1 }, (_, index) =>
    getTimestamp(firstDayOffset + index),
  );
}

export function createReminderNotification(entry: TimelineEntry): ReminderNotification {
  return {
    timestamp: entry.timestamp,
    title: entry.caption || "From your journal",
    body: createExcerpt(entry.text, MAX_BODY_WIDTH),
    url: entry.url,
  };
}
