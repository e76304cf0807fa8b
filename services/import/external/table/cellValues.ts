const TRUE_VALUES = new Set([
  "true",
  "yes",
  "y",
  "1",
  "x",
  "*",
  "★",
  "⭐",
  "✓",
  "favorite",
  "starred",
]);
const PLAIN_NUMBER_PATTERN = /^(?:\d+(?:[-–]\d+)?|[ivxlc]+)$/;
// As spreadsheets and data tools write whole numbers: "1,340", "1 340", "12.0".
const FORMATTED_NUMBER_PATTERN = /^(\d+(?:[,. ]\d{3})*)(?:[.,]00?)?$/;
const HASHTAG_START_PATTERN = /(?:^|[\s,;])#+/g;
// The text between two separators, without the whitespace around it.
const TAG_NAME_PATTERN = /[^\s,;](?:[^,;]*[^\s,;])?/g;
// As data tools write an empty value, and spreadsheets an error.
const MISSING_VALUE_PATTERN = /^(?:#?n\/a|nan|null|-|#\S+[!?])$/i;

export function isTrueValue(value: string): boolean {
  return value !== "" && TRUE_VALUES.has(value.toLowerCase());
}

export function isMissingValue(value: string): boolean {
  const canMatch = value.length <= "null".length || value[0] === "#";
  return canMatch && MISSING_VALUE_PATTERN.test(value);
}

export function parseAuthor(value: string): string {
  return value[value.length - 1] === "," ? value.slice(0, -1).trimEnd() : value;
}

export function parseTagNames(value: string): string[] {
  if (value === "") return [];
  const list = value[0] === "#" ? value.replace(HASHTAG_START_PATTERN, ",") : value;
  if (!list.includes(",") && !list.includes(";")) return [list];
  return list.match(TAG_NAME_PATTERN) ?? [];
}

/** Puts `prefix` before a bare number or range, and leaves a value such as "Act 3" as it is. */
export function formatPosition(prefix: "p." | "loc.", value: string): string {
  if (PLAIN_NUMBER_PATTERN.test(value)) return `${prefix} ${value}`;
  if (isMissingValue(value)) return "";
  const match = FORMATTED_NUMBER_PATTERN.exec(value.normalize("NFKC"));
  return match ? `${prefix} ${match[1].replace(/\D/g, "")}` : value;
}
