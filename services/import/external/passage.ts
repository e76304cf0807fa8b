import { getContentKey } from "@/services/text/contentKey";

// A shorter text, such as a word selected by accident, can occur in a highlight by chance.
const MIN_EXCERPT_LENGTH = 20;

/** Both ends are inclusive. */
export interface Range {
  start: number;
  end: number;
}

export interface Passage {
  text: string;
  range?: Range;
}

/** E-readers round locations, so two records can give one position numbers that differ by 1. */
export function hasSameBoundary(first: Passage, second: Passage, boundary: keyof Range): boolean {
  if (!first.range || !second.range) return false;
  return Math.abs(first.range[boundary] - second.range[boundary]) <= 1;
}

/**
 * Whether `later` repeats, extends or shortens `earlier`, whose range it overlaps. Overlap alone
 * proves nothing, because neighboring sentences often share a location.
 */
export function isSamePassage(earlier: Passage, later: Passage): boolean {
  if (earlier.text === "" || later.text === "") return false;
  if (later.text.includes(earlier.text)) return true;
  if (!earlier.text.includes(later.text)) return false;
  return (
    getContentKey(later.text).length >= MIN_EXCERPT_LENGTH ||
    (earlier.text.startsWith(later.text) && hasSameBoundary(earlier, later, "start")) ||
    (earlier.text.endsWith(later.text) && hasSameBoundary(earlier, later, "end"))
  );
}
