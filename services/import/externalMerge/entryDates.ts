import { millisecondsInDay, millisecondsInSecond } from "date-fns/constants";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import type { ExternalQuote } from "../external/externalFile";

/**
 * Undated entries count back from `startTime`, so that newest-first order is the file's order.
 * A date after `nowTimestamp` counts as no date, because it would stay above every later quote.
 */
export function getCreatedAt(
  { createdAt }: ExternalQuote,
  index: number,
  startTime: number,
  nowTimestamp: string,
): string {
  // A year above 9999 is written with a sign, which sorts before every digit.
  if (createdAt && createdAt <= nowTimestamp && !createdAt.startsWith("+")) return createdAt;
  return new Date(startTime - index).toISOString();
}

/** Returns the whole second at which this file was imported within the last day, or of `now`. */
export function findStartTime(
  records: JournalRecords,
  entriesByContentId: ReadonlyMap<string, ExternalQuote>,
  now: Date,
): number {
  const startTimes: number[] = [];
  let index = 0;
  entriesByContentId.forEach((entry, contentId) => {
    const quote = entry.createdAt ? undefined : records.getLiveQuote(contentId);
    if (quote) startTimes.push(Date.parse(quote.createdAt) + index);
    index++;
  });
  const [startTime, ...otherTimes] = startTimes.filter(
    (time) => Math.abs(now.getTime() - time) < millisecondsInDay,
  );
  // A quote from another file has another index there, so it rarely gives a whole second.
  const isSameFile =
    startTime % millisecondsInSecond === 0 && otherTimes.every((time) => time === startTime);
  return isSameFile ? startTime : now.getTime() - now.getMilliseconds();
}
