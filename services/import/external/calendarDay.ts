import type { DateOrder } from "@/services/import/external/externalFile";
import { LOCALES } from "@/services/import/external/locales";
import { AmbiguousDateOrderError } from "@/services/import/ImportFileError";

// 2024-01-31, 2024/1/31, 2024年1月31日
const YEAR_FIRST_PATTERN = /(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})/;
// 31/01/2024, 1/31/24, 31.01.2024
const YEAR_LAST_PATTERN = /^\D*(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\b/;
// January 31, 2024
const MONTH_NAME_FIRST_PATTERN = /(?:^|\s)([^\s\d.,]+)\.?\s(\d{1,2})(?:st|nd|rd|th)?,?\s(\d{4})/;
// 31. Januar 2024, 31 de enero de 2024, 31-Jan-24
const MONTH_NAME_SECOND_PATTERN =
  /\b(\d{1,2})(?:\.|st|nd|rd|th|er)?[\s-](?:de )?([^\s\d.,-]+)\.?,?[\s-](?:de )?(\d{4}|\d\d)\b/;

const MIN_ABBREVIATION_LENGTH = 3;
// As in POSIX, two-digit years from 69 are in the 1900s.
const CENTURY_PIVOT = 69;

export interface CalendarDay {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

export type DateOrderResolver = (ambiguousText: string) => DateOrder;

interface CalendarDayMatch extends CalendarDay {
  /** The index in the text at which the date ends and the time can start. */
  endIndex: number;
}

/** Maps each month name and abbreviation to its number, or to NaN if ambiguous, as "jui" is. */
function buildMonthIndex(): Map<string, number> {
  const monthsByName = new Map<string, number>();
  for (const locale of Object.values(LOCALES)) {
    locale.months?.forEach((name, index) => {
      for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length++) {
        const prefix = name.slice(0, length);
        const isAmbiguous = monthsByName.has(prefix) && monthsByName.get(prefix) !== index + 1;
        monthsByName.set(prefix, isAmbiguous ? NaN : index + 1);
      }
    });
  }
  return monthsByName;
}

const MONTHS_BY_NAME = buildMonthIndex();

function createMatch(
  match: RegExpExecArray,
  yearText: string,
  monthText: string,
  dayText: string,
): CalendarDayMatch | undefined {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT ? 2000 : 1900;
  const month = Number(monthText) || (MONTHS_BY_NAME.get(monthText.toLowerCase()) ?? NaN);
  const day = Number(dayText);
  const isInMonth = day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  const isValid = year >= 1000 && month <= 12 && isInMonth;
  return isValid ? { year, month, day, endIndex: match.index + match[0].length } : undefined;
}

/** Returns the only order in which a match of `YEAR_LAST_PATTERN` can be read, if it has one. */
function inferOrder(match: RegExpExecArray): DateOrder | undefined {
  const isFirstDay = Number(match[1]) > 12;
  const isSecondDay = Number(match[2]) > 12;
  if (isFirstDay === isSecondDay) return undefined;
  return isFirstDay ? "dayFirst" : "monthFirst";
}

function isAmbiguous(match: RegExpExecArray): boolean {
  const first = Number(match[1]);
  const second = Number(match[2]);
  return first !== second && first <= 12 && second <= 12;
}

/** Finds a valid date in `text`. Without `resolveOrder`, an ambiguous date is not found. */
export function findCalendarDay(
  text: string,
  resolveOrder?: DateOrderResolver,
): CalendarDayMatch | undefined {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) return createMatch(match, match[1], match[2], match[3]);
  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (match) return createMatch(match, match[3], match[1], match[2]);
  match = MONTH_NAME_SECOND_PATTERN.exec(text);
  if (match) return createMatch(match, match[3], match[2], match[1]);
  match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return undefined;
  const needsOrder = isAmbiguous(match);
  if (needsOrder && !resolveOrder) return undefined;
  const order = needsOrder ? resolveOrder?.(text) : inferOrder(match);
  return order === "dayFirst"
    ? createMatch(match, match[3], match[2], match[1])
    : createMatch(match, match[3], match[1], match[2]);
}

/** Returns the order on which the unambiguous `dateTexts` agree, if they do. */
function findCommonOrder(dateTexts: string[]): DateOrder | undefined {
  const matches = dateTexts
    .map((text) => YEAR_LAST_PATTERN.exec(text))
    .filter((match) => match !== null);
  const orders = [...new Set(matches.map(inferOrder))].filter((order) => order !== undefined);
  return orders.length === 1 ? orders[0] : undefined;
}

/**
 * The resolver takes the order from a file's other dates, or else from `chosenOrder`.
 * It throws `AmbiguousDateOrderError` if neither gives one.
 */
export function createDateOrderResolver(
  listDateTexts: () => string[],
  chosenOrder?: DateOrder,
): DateOrderResolver {
  let order: DateOrder | undefined;
  return (ambiguousText) => {
    order ??= findCommonOrder(listDateTexts()) ?? chosenOrder;
    if (!order) throw new AmbiguousDateOrderError(ambiguousText);
    return order;
  };
}
