import {
  type Attribution,
  isDashPrefixed,
  isPersonName,
  parseAttribution,
} from "@/services/capture/parseAttribution";
import type { Paragraph } from "@/services/scan/findParagraphs";
import {
  getCenterY,
  getHeight,
  isCenterAligned,
  isForcedBreak,
  isLeftAligned,
  isRightAligned,
  type Line,
} from "@/services/scan/lineGeometry";
import { countLetters, isNoise, isSentenceEnd, isTitleCase } from "@/services/scan/textShape";

export interface ScannedAttribution extends Attribution {
  hasDash: boolean;
}

// Gaps are in heights of the line above.
const MAX_DASH_GAP_HEIGHTS = 6;
const MAX_NAME_GAP_HEIGHTS = 3;
const MAX_SOURCE_GAP_HEIGHTS = 1.5;
// A right-aligned name may lie beyond the ragged edge of the quote.
const MAX_OVERHANG_EMS = 6;
const MAX_FONT_SIZE_RATIO = 1.15;
const MIN_LETTER_COUNT = 3;

function findLineBelow(anchor: Line, lines: Line[]): Line | undefined {
  const rightLimit = anchor.right + MAX_OVERHANG_EMS * anchor.fontSize;
  return lines
    .filter((line) => getCenterY(line) > anchor.bottom && line.right > anchor.left)
    .filter((line) => line.left < (isDashPrefixed(line.text) ? rightLimit : anchor.right))
    .filter((line) => countLetters(line.text) >= MIN_LETTER_COUNT)
    .sort((a, b) => a.top - b.top)[0];
}

function isAligned(a: Line, b: Line): boolean {
  return isLeftAligned(a, b) || isCenterAligned(a, b) || isRightAligned(a, b);
}

/** Returns the text of `line`, with the line below if that continues it or is a title. */
function readCredit(line: Line, quote: Paragraph, lines: Line[]): string {
  const next = findLineBelow(line, lines);
  if (!next || !isAligned(line, next) || isDashPrefixed(next.text)) return line.text;
  if (next.top - line.bottom > MAX_SOURCE_GAP_HEIGHTS * getHeight(line)) return line.text;
  if (isNoise(next.text.replace(/,? \(?\d{4}\)?$/, ""))) return line.text;

  if (/(?:,| \p{Ll}+)$/u.test(line.text) && isTitleCase(`A ${next.text}`)) {
    return `${line.text} ${next.text}`;
  }
  if (!parseAttribution(line.text)?.source) {
    return isTitleCase(next.text) ? `${line.text}, ${next.text}` : line.text;
  }
  const isWrapped = !isForcedBreak(line, next, quote.right) && !isSentenceEnd(next.text);
  return isWrapped ? `${line.text} ${next.text}` : line.text;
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
  if (!attribution || !isPersonName(attribution.author)) return undefined;

  const gapInHeights = (line.top - quote.bottom) / Math.max(...quote.lines.map(getHeight));
  if (isDashPrefixed(line.text)) {
    return gapInHeights < MAX_DASH_GAP_HEIGHTS ? { ...attribution, hasDash: true } : undefined;
  }
  // A single word is more often a control than a name, unless it is centred under a poster.
  const isDistinctive = line.text.includes(" ") || isCenterAligned(line, quote);
  const isName =
    isDistinctive &&
    isTitleCase(line.text) &&
    !isNoise(attribution.author) &&
    !isSentenceEnd(line.text) &&
    gapInHeights < MAX_NAME_GAP_HEIGHTS &&
    line.fontSize < MAX_FONT_SIZE_RATIO * quote.fontSize;
  return isName ? { ...attribution, hasDash: false } : undefined;
}
