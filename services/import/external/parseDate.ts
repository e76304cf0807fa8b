import { getWordPattern } from "@/services/import/external/locales";
import {
  type CalendarDay,
  type DateOrderResolver,
  findCalendarDay,
} from "@/services/import/external/calendarDay";

const NUMBER_PATTERN = /^\d+(?:\.\d+)?$/;
// Every valid month and day except 29 February, which depends on the year.
const MONTH_AND_DAY = "(?!02-29|02-30|(?:0[2469]|11)-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])";
// As apps export a time: 2024-01-31T05:30:00.000Z, 2024-01-31 05:30:00+00:00.
const UTC_TIMESTAMP_PATTERN = new RegExp(
  `^[1-9]\\d{3}-${MONTH_AND_DAY}[T ](?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d(?:\\.\\d{3,})?(?:Z|\\+00:00)$`,
);
const TIME_PATTERN =
  /(\d{1,2})(?::|\.|h ?)(\d\d)(?:(?::|\.|min ?)(\d\d)(?:[.,](\d{1,3})\d*)?)?(.*)/i;
const OFFSET_PATTERN = /([+-])(\d{1,2}):?(\d\d)?/;
const UTC_PATTERN = /^z|utc|gmt|greenwich/i;
const MERIDIEM_PATTERN = new RegExp(
  `(?:^|[^a-z])(?:${getWordPattern("beforeNoon")}|(${getWordPattern("afterNoon")}))(?![a-z])`,
  "i",
);

const MINUTE_MS = 60_000;
const DAY_SECONDS = 86_400;
// Noon keeps a date without a time on the same day when the user changes time zone.
const NOON: Time = { hour: 12, minute: 0, second: 0, millisecond: 0 };

interface Time {
  hour: number;
  minute: number;
  second: number;
  millisecond: number;
  /** Minutes ahead of UTC. Absent for local time. */
  offsetMinutes?: number;
}

function parseOffsetMinutes(text: string): number | undefined {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return UTC_PATTERN.test(text) ? 0 : undefined;
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return match[1] === "-" ? -minutes : minutes;
}

function parseTime(text: string): Time | undefined {
  const match = TIME_PATTERN.exec(text);
  if (!match) return NOON;
  const meridiem = MERIDIEM_PATTERN.exec(text);
  const clockHour = Number(match[1]);
  const time = {
    hour: meridiem ? (clockHour % 12) + (meridiem[1] ? 12 : 0) : clockHour,
    minute: Number(match[2]),
    second: Number(match[3] ?? 0),
    millisecond: Number(match[4]?.padEnd(3, "0") ?? 0),
    offsetMinutes: parseOffsetMinutes(match[5]),
  };
  return clockHour < 24 && time.minute < 60 && time.second < 60 ? time : undefined;
}

function createDate({ year, month, day }: CalendarDay, time: Time): Date {
  const { hour, minute, second, millisecond, offsetMinutes } = time;
  if (offsetMinutes === undefined) {
    return new Date(year, month - 1, day, hour, minute, second, millisecond);
  }
  const clockTime = Date.UTC(year, month - 1, day, hour, minute, second, millisecond);
  return new Date(clockTime - offsetMinutes * MINUTE_MS);
}

/** Tells Unix milliseconds, Unix seconds and spreadsheet serial days apart by magnitude. */
function parseNumericDate(value: number): Date | undefined {
  if (value >= 1e11 && value < 1e13) return new Date(value);
  if (value >= 1e8 && value < 1e10) return new Date(value * 1000);
  if (value < 1e4 || value >= 1e5) return undefined;
  const second = Math.round((value % 1) * DAY_SECONDS);
  const time = second === 0 ? NOON : { hour: 0, minute: 0, second, millisecond: 0 };
  // Spreadsheets count days from 30 December 1899.
  return createDate({ year: 1899, month: 12, day: 30 + Math.floor(value) }, time);
}

/** Needs no `Date`, whose formatting would be the slowest step in reading a row. */
function normalizeUtcTimestamp(text: string): string {
  if (text[10] === "T" && text[23] === "Z") return text;
  const time = text[19] === "." ? text.slice(11, 23) : `${text.slice(11, 19)}.000`;
  return `${text.slice(0, 10)}T${time}Z`;
}

/**
 * Returns `text` in `toISOString` form, or undefined if it is not a date. A time without an offset
 * is local. `new Date(text)` is avoided, because engines differ on every form but ISO.
 */
export function parseDate(text: string, resolveOrder?: DateOrderResolver): string | undefined {
  if (UTC_TIMESTAMP_PATTERN.test(text)) return normalizeUtcTimestamp(text);
  if (NUMBER_PATTERN.test(text)) return parseNumericDate(Number(text))?.toISOString();
  const day = findCalendarDay(text, resolveOrder);
  const time = day && parseTime(text.slice(day.endIndex));
  return time && createDate(day, time).toISOString();
}
