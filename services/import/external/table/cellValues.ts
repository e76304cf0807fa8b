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
const PAGE_NUMBER_PATTERN = /^(?:\d+(?:[-–]\d+)?|[ivxlc]+)$/;

export function isTrueValue(value: string): boolean {
  return value !== "" && TRUE_VALUES.has(value.toLowerCase());
}

export function parseAuthor(value: string): string {
  return value.endsWith(",") ? value.slice(0, -1).trimEnd() : value;
}

export function parseTagNames(value: string): string[] {
  if (value === "") return [];
  return value
    .replaceAll(";", ",")
    .split(",")
    .map((name) => name.trim())
    .filter(Boolean);
}

/** Labels a bare page number, and leaves a value such as "chapter 3" as it is. */
export function formatPage(value: string): string {
  // Data tools write whole numbers as "12.0" in a column that has empty cells.
  const page = value.endsWith(".0") ? value.slice(0, -2) : value;
  return PAGE_NUMBER_PATTERN.test(page) ? `p. ${page}` : value;
}
