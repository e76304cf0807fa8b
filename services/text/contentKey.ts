import { collapseWhitespace } from "./normalizeText";

const QUOTATION_MARK_PATTERN = /["'‘-‟‹›«»]/g;

/**
 * Returns `text` without differences of case, spacing, quotation marks and a final period.
 * Accents stay, because they distinguish words. Part of the data format, as ids depend on it.
 */
export function getContentKey(text: string | undefined): string {
  if (!text) return "";
  const key = collapseWhitespace(text.toLowerCase().replace(QUOTATION_MARK_PATTERN, "")).trim();
  return key.endsWith(".") ? key.slice(0, -1) : key;
}
