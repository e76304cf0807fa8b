import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

export function formatFullDate(date: Date): string {
  return format(date, "d MMMM yyyy");
}

/** Returns "today", "yesterday", "3 March", or the full date in another year. */
export function formatRelativeDay(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "yesterday";
  return date.getFullYear() === now.getFullYear() ? format(date, "d MMMM") : formatFullDate(date);
}

/** Returns the time of day in the device's locale. */
export function formatTimeOfDay(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** Returns the time for today, and the day otherwise. */
export function formatRelativeTime(date: Date, now: Date): string {
  return differenceInCalendarDays(now, date) === 0
    ? formatTimeOfDay(date)
    : formatRelativeDay(date, now);
}
