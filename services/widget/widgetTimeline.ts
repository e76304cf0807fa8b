import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";
import { findFirstIndex } from "@/services/binarySearch";
import { createEmptyJournalEntry } from "@/services/timeline/buildTimeline";
import type { TimelineEntry } from "@/types/widget";

const ENTRY_DURATION_MS = 4 * millisecondsInHour;
const TIMELINE_DURATION_MS = 2 * millisecondsInWeek;

/** Entries start at multiples of `ENTRY_DURATION_MS`, so a change of time zone moves none. */
export function listWidgetTimestamps(now: Date): number[] {
  const firstIndex = Math.floor(now.getTime() / ENTRY_DURATION_MS);
  const lastIndex = Math.ceil((now.getTime() + TIMELINE_DURATION_MS) / ENTRY_DURATION_MS);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => (firstIndex + offset) * ENTRY_DURATION_MS,
  );
}

/** Returns the entry to show at `now`: the nearest one when `now` is outside `entries`. */
export function findCurrentEntry(entries: TimelineEntry[], now: Date): TimelineEntry {
  const nowMs = now.getTime();
  const nextIndex = findFirstIndex(entries.length, (index) => entries[index].timestamp > nowMs);
  return entries[Math.max(0, nextIndex - 1)] ?? createEmptyJournalEntry(nowMs);
}
