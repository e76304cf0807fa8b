import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

export const EPOCH_TIMESTAMP = new Date(0).toISOString();

/** Returns `max(now, updatedAt + 1 ms)`, so that a change wins even when the clock is behind. */
export function getNextUpdatedAt(updatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(updatedAt) + 1)).toISOString();
}

/** Returns the local day of `date` as YYYY-MM-DD. */
export function formatEntryDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** Returns local midnight of `entryDate`. `new Date(entryDate)` would return UTC midnight. */
export function parseEntryDate(entryDate: string): Date {
  return parseISO(entryDate);
}
