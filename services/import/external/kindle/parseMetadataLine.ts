import { getWordPattern } from "@/services/import/external/locales";
import type { Range } from "@/services/import/external/passage";

const KINDS = ["highlight", "note", "bookmark", "article"] as const;
const KIND_PATTERNS = KINDS.map((kind) => ({
  kind,
  pattern: new RegExp(`${getWordPattern(kind)}(?![a-z])`),
}));

const RANGE_SEPARATOR = `\\s?(?:[-–—]|${getWordPattern("rangeSeparator")})\\s?`;
const ANY_RANGE_PATTERN = new RegExp(`\\d${RANGE_SEPARATOR}\\d`);
const PAGE_RANGE = `\\b(\\d+|[ivxlcdm]+)(?:${RANGE_SEPARATOR}(\\d+|[ivxlcdm]+))?\\b`;
const PREFIXED_PAGE_PATTERN = new RegExp(`${getWordPattern("pagePrefix")}\\s${PAGE_RANGE}`);
const SUFFIXED_PAGE_PATTERN = new RegExp(`${PAGE_RANGE}\\s?${getWordPattern("pageSuffix")}`);
// Some old devices group digits: "1.003".
const LOCATION_NUMBER = "(\\d+(?:[.,]\\d{3})*)";
const DIGIT_SEPARATOR_PATTERN = /[.,]/g;
const LOCATION_PATTERN = new RegExp(
  `${getWordPattern("location")}[\\s#:]*${LOCATION_NUMBER}(?:${RANGE_SEPARATOR}${LOCATION_NUMBER})?`,
);

export interface Metadata {
  /** Undefined in a language that `LOCALES` lacks. */
  kind?: (typeof KINDS)[number];
  /** In locations or, where the document has none, in pages. */
  range?: Range;
  sourceLocation?: string;
  dateText: string;
}

function parseRange(startText: string, endText = startText): Range | undefined {
  const startDigits = startText.replace(DIGIT_SEPARATOR_PATTERN, "");
  const endDigits = endText.replace(DIGIT_SEPARATOR_PATTERN, "");
  // Old devices omit the leading digits that both ends share: "1134-37".
  const sharedDigits = startDigits.slice(0, Math.max(0, startDigits.length - endDigits.length));
  const start = Number(startDigits);
  const end = Number(sharedDigits + endDigits);
  return Number.isNaN(start + end) ? undefined : { start, end: Math.max(start, end) };
}

function formatRange(start: string | number, end = start): string {
  return start === end ? `${start}` : `${start}-${end}`;
}

/** Reads a line such as "- Your Highlight on page 7 | Location 96-98 | Added on …". */
export function parseMetadataLine(line: string): Metadata {
  const dateStart = line.lastIndexOf("|") + 1;
  const description = line.slice(0, dateStart).toLowerCase();
  const page = PREFIXED_PAGE_PATTERN.exec(description) ?? SUFFIXED_PAGE_PATTERN.exec(description);
  const position = LOCATION_PATTERN.exec(description) ?? page;
  const range = position ? parseRange(position[1], position[2]) : undefined;
  const location = range && `loc. ${formatRange(range.start, range.end)}`;
  const kind = KIND_PATTERNS.find(({ pattern }) => pattern.test(description))?.kind;
  return {
    // Firmware updates change the wording, but only a highlight has a range.
    kind: kind ?? (ANY_RANGE_PATTERN.test(description) ? "highlight" : undefined),
    range,
    sourceLocation: page ? `p. ${formatRange(page[1], page[2])}` : location,
    dateText: line.slice(dateStart).trim(),
  };
}
