import type { Reflection } from "@/types/records";
import type { JournalRecords } from "./JournalRecords";
import { compareReflections } from "./recordOrder";

export interface TimelineItem {
  reflection: Reflection;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** Returns the live reflections of all quotes, latest first. */
export function listReflectionTimeline(records: JournalRecords): TimelineItem[] {
  const reflections = records
    .listStored("reflection")
    .map(({ data }) => data)
    .filter(({ deletedAt }) => !deletedAt)
    .sort(compareReflections);
  const months = reflections.map(({ entryDate }) => entryDate.slice(0, "YYYY-MM".length));
  return reflections.map((reflection, index) => ({
    reflection,
    isFirstOfMonth: months[index] !== months[index - 1],
    isLastOfMonth: months[index] !== months[index + 1],
  }));
}
