import {
  type Attribution,
  isDashPrefixed,
  isPersonName,
  parseAttribution,
} from "@/services/capture/parseAttribution";
import { isEnclosedInQuotationMarks } from "@/services/capture/quotedSpans";
import type { Paragraph } from "@/services/scan/findParagraphs";
import {
  getCenterY,
  getHeight,
  isCenterAligned,
  isForcedBreak,
  isLeftAligned,
  isRightAligned,
  isSameRow,
  type Line,
} from "@/services/scan/lineGeometry";
import {
  countLetters,
  countWords,
  isMetadata,
  isNoise,
  isSentenceEnd,
  isTitleCase,
} from "@/services/scan/textShape";

export interface ScannedAttribution extends Attribution {
  hasDash: boolean;
}

// Gaps are in heights of the line above.
const MAX_DASH_GAP_HEIGHTS = 6;
const MAX_NAME_GAP_HEIGHTS = 3;
const MAX_SOURCE_GAP_HEIGHTS = 1.5;
const LARGER_FONT_RATIO = 1.15;
const SMALLER_FONT_RATIO = 0.9;
const MIN_LETTER_COUNT = 3;
const MAX_NAME_NEIGHBOR_COUNT = 2;
const MAX_CREDIT_WORD_COUNT = 2;
const CLOSED_TITLE_PATTERN = /\p{L}[)”"]$/u;
const BYLINE_OR_EXCLAMATION_PATTERN = /^by | by the |[!?]$/i;

function findLineBelow(anchor: Line, lines: Line[]): Line | undefined {
  const textLines = lines.filter((line) => countLetters(line.text) >= MIN_LETTER_COUNT);
  // A right-aligned credit may lie beyond the end of `anchor`, but not in the next column.
  const nextColumnLeft = Math.min(
    ...textLines
      .filter((line) => line.left > anchor.right && line.bottom > anchor.top)
      .filter((line) => getCenterY(line) < anchor.bottom)
      .map((line) => line.left),
  );
  return textLines
    .filter((line) => getCenterY(line) > anchor.bottom && line.right > anchor.left)
    .filter(
      (line) =>
        line.left < anchor.right || (isDashPrefixed(line.text) && line.right < nextColumnLeft),
    )
    .sort((a, b) => a.top - b.top)[0];
}

function isAligned(a: Line, b: Line): boolean {
  return isLeftAligned(a, b) || isCenterAligned(a, b) || isRightAligned(a, b);
}

function countRowNeighbors(line: Line, lines: Line[]): number {
  return lines.filter((other) => other !== line && isSameRow(other, line)).length;
}

function isListItem(line: Line, lines: Line[]): boolean {
  const next = findLineBelow(line, lines);
  return next !== undefined && isDashPrefixed(next.text) && isLeftAligned(line, next);
}

/** Returns the text of `line`, with the line below if that continues it or is a title. */
function readCredit(line: Line, quote: Paragraph, lines: Line[]): string {
  const next = findLineBelow(line, lines);
  if (!next || !isAligned(line, next) || isDashPrefixed(next.text)) return line.text;
  if (CLOSED_TITLE_PATTERN.test(line.text)) return line.text;
  if (next.top - line.bottom > MAX_SOURCE_GAP_HEIGHTS * getHeight(line)) return line.text;
  if (line.text.endsWith(",") && !isMetadata(next.text)) return `${line.text} ${next.text}`;
  if (isNoise(next.text.replace(/,? \(?\d{4}\)?$/, ""))) return line.text;

  if (/ \p{Ll}{1,3}$/u.test(line.text)) return `${line.text} ${next.text}`;
  const source = parseAttribution(line.text)?.source;
  if (!source) {
    return isTitleCase(next.text) && countRowNeighbors(next, lines) === 0
      ? `${line.text}, ${next.text}`
      : line.text;
  }
  const isWrapped =
    !isForcedBreak(line, next, quote.right) && isTitleCase(`${source} ${next.text}`);
  return isWrapped ? `${line.text} ${next.text}` : line.text;
}

/** Returns whether `line` belongs to the text below it, like the sender of the next message. */
function isHeadingOfNextText(line: Line, quote: Paragraph, lines: Line[]): boolean {
  const next = findLineBelow(line, lines);
  if (!next || isTitleCase(next.text) || next.fontSize < SMALLER_FONT_RATIO * quote.fontSize)
    return false;
  return next.top - line.bottom < (line.top - quote.bottom) / 2;
}

/** Returns whether `line`, a name with no dash, is set like the signature of `quote`. */
function isSignature(line: Line, quote: Paragraph, lines: Line[]): boolean {
  if (!isTitleCase(line.text) || BYLINE_OR_EXCLAMATION_PATTERN.test(line.text)) return false;
  if (line.fontSize > LARGER_FONT_RATIO * quote.fontSize) return false;
  if (isHeadingOfNextText(line, quote, lines)) return false;
  // A name may have an avatar or a control beside it, but a fuller row is a toolbar.
  const neighborCount = countRowNeighbors(line, lines);
  if (neighborCount > MAX_NAME_NEIGHBOR_COUNT) return false;
  const isSmaller = line.fontSize < SMALLER_FONT_RATIO * quote.fontSize;
  if (line.text.includes(" ")) return isSmaller || isAligned(line, quote);

  // A single word needs more evidence, because it may be a button or a short reply.
  const isSetApart =
    isSmaller || isCenterAligned(line, quote) || isEnclosedInQuotationMarks(quote.text);
  return isSetApart && isAligned(line, quote) && neighborCount === 0 && !isSentenceEnd(line.text);
}

/** Reads the attribution below `quote`: a name after a dash, or a full name that stands alone. */
export function findAttribution(
  quote: Paragraph,
  paragraphs: Paragraph[],
): ScannedAttribution | undefined {
  const lines = paragraphs.filter((other) => other !== quote).flatMap((other) => other.lines);
  const line = findLineBelow(quote, lines);
  // A dash before the quote too marks a list or a dialogue.
  if (!line || isDashPrefixed(quote.text)) return undefined;
  const attribution = parseAttribution(readCredit(line, quote, lines));
  if (!attribution) return undefined;

  const gapInHeights = (line.top - quote.bottom) / Math.max(...quote.lines.map(getHeight));
  const hasDash = isDashPrefixed(line.text);
  if (gapInHeights > (hasDash ? MAX_DASH_GAP_HEIGHTS : MAX_NAME_GAP_HEIGHTS)) return undefined;

  const { author } = attribution;
  // A dash also introduces credits such as "African proverb" or "bell hooks".
  const isShortCredit =
    countWords(author) <= MAX_CREDIT_WORD_COUNT &&
    !isSentenceEnd(line.text) &&
    (quote.isVerse || isSentenceEnd(quote.text));
  const isAttribution = hasDash
    ? (isPersonName(author) || isShortCredit) && !isListItem(line, lines)
    : isPersonName(author) && !isNoise(author) && isSignature(line, quote, lines);
  return isAttribution ? { ...attribution, hasDash } : undefined;
}
