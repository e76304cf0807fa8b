import { findFirstIndex } from "@/services/binarySearch";
import { collapseWhitespace, normalizeText } from "@/services/text/normalizeText";
import type { TextRange } from "@/types/library";
import type { Quote, Reflection } from "@/types/records";

// The number of characters that the two lines of a library row hold on a small phone.
const VISIBLE_EXCERPT_LENGTH = 44;
const PASSAGE_CONTEXT_LENGTH = 18;
const ZERO_WIDTH_JOINER = "\u200d";
// Marks (variation selectors included), skin tones and the zero-width joiner.
const GRAPHEME_EXTENDER_PATTERN = /\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d/u;

/** Returns the range of `text` that matches `searchText` first, after normalization of both. */
export function findMatchRange(text: string, searchText: string): TextRange | undefined {
  const term = normalizeText(searchText).trim();
  const matchStart = term ? normalizeText(text).indexOf(term) : -1;
  if (matchStart === -1) return undefined;

  // Normalization changes lengths, so each offset is mapped back by normalizing prefixes of `text`.
  const codePoints = Array.from(text);
  const getPrefix = (length: number): string => codePoints.slice(0, length).join("");
  const findCodePointIndex = (normalizedOffset: number): number =>
    findFirstIndex(
      codePoints.length,
      (index) => normalizeText(getPrefix(index + 1)).length > normalizedOffset,
    );
  let startIndex = findCodePointIndex(matchStart);
  let endIndex = Math.max(
    findCodePointIndex(matchStart + term.length),
    // The match can end inside a code point that expands, such as a ligature.
    findCodePointIndex(matchStart + term.length - 1) + 1,
  );
  while (isInsideGrapheme(codePoints, startIndex)) startIndex--;
  while (isInsideGrapheme(codePoints, endIndex)) endIndex++;
  return { start: getPrefix(startIndex).length, end: getPrefix(endIndex).length };
}

function isInsideGrapheme(codePoints: string[], index: number): boolean {
  if (index <= 0 || index >= codePoints.length) return false;
  return (
    GRAPHEME_EXTENDER_PATTERN.test(codePoints[index]) || codePoints[index - 1] === ZERO_WIDTH_JOINER
  );
}

/** Returns the text around the match when the row's excerpt and author do not show it. */
export function findHiddenPassage(
  quote: Quote,
  reflections: readonly Reflection[],
  searchText: string,
): string | undefined {
  const visibleExcerpt = collapseWhitespace(quote.text).slice(0, VISIBLE_EXCERPT_LENGTH);
  const visibleFields = [visibleExcerpt, quote.author ?? ""];
  if (visibleFields.some((field) => findMatchRange(field, searchText))) return undefined;

  const fields = [quote.text, quote.source ?? "", ...reflections.map(({ body }) => body)];
  for (const field of fields.map(collapseWhitespace)) {
    const range = findMatchRange(field, searchText);
    if (range) return getLeadingContext(field.slice(0, range.start)) + field.slice(range.start);
  }
  return undefined;
}

/** Returns the last words of `textBeforeMatch`, after an ellipsis when words are left out. */
function getLeadingContext(textBeforeMatch: string): string {
  const context = Array.from(textBeforeMatch).slice(-PASSAGE_CONTEXT_LENGTH).join("");
  return context === textBeforeMatch ? context : `…${context.slice(context.indexOf(" ") + 1)}`;
}
