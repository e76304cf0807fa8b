import type { TimelineEntry } from "@/types/widget";

export const LONG_TEXT = "I went to the woods because I wished to live deliberately. "
  .repeat(6)
  .trim();

export function createTimelineEntry(overrides: Partial<TimelineEntry> = {}): TimelineEntry {
  return {
    timestamp: 0,
    text: "Forever is composed of nows.",
    caption: "Emily Dickinson",
    url: "keepline://quote/1",
    ...overrides,
  };
}
