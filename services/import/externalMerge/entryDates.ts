import { millisecondsInDay } from "date-fns/constants";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import type { ExternalQuote } from "../external/externalFile";

/** Undated entries count back from `startTime`, so that newest-first order is the file's order. */
export function getCreatedAt(
  { createdAt }: ExternalQuote,
  index: number,
  startTime: number,
): string {
  // A year above 9999 is written with a sign, which the record schemas refuse.
  if (createdAt && !createdAt.startsWith("+")) return createdAt;
  return new Date(startTime - index).toISOString();
}

/** Returns `now`, or the start time of an import of the last day that was perhaps interrupted. */
export function findStartTime(
  records: JournalRecords,
  entriesByContentId: ReadonlyMap<string, ExternalQuote>,
  now: Date,
): number {
  let index = 0;
  for (const [contentId, entry] of entriesByContentId) {
    const quote = records.getLiveQuote(contentId);
    if (quote && !entry.createdAt) {
      const startTime = Date.parse(quote.createdAt) + index;
      if (Math.abs(now.getTime() - startTime) < millisecondsInDay) return startTime;
    }
    index++;
  }
  return now.getTime();
}
