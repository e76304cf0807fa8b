import {
  isDashPrefixed,
  isPersonName,
  parseAttribution,
} from "@/services/capture/parseAttribution";
import { findVerseLines } from "@/services/scan/findVerseLines";
import { groupLines } from "@/services/scan/groupLines";
import {
  createLines,
  isCenterAligned,
  isForcedBreak,
  isLeftAligned,
  isRightAligned,
  type Line,
  mergeLines,
  splitLines,
} from "@/services/scan/lineGeometry";
import { mergeRowFragments } from "@/services/scan/mergeRowFragments";
import {
  isContinuation,
  isLowercaseStart,
  isMetadata,
  isNoise,
  isSentenceEnd,
  isUppercaseStart,
} from "@/services/scan/textShape";
import type { TextBlock } from "@/types/textReader";

/** The inherited fields describe the paragraph as a whole. */
export interface Paragraph extends Line {
  lines: Line[];
  isVerse: boolean;
}

function isAttributionStart(lines: Line[], index: number): boolean {
  const { text } = lines[index];
  if (!isPersonName(parseAttribution(text)?.author ?? "")) return false;
  if (isDashPrefixed(text)) return true;
  const isLabel = lines.slice(index).every((line) => !isSentenceEnd(line.text));
  return isSentenceEnd(lines[index - 1].text) && isLabel && text.includes(" ");
}

function splitAtAttributions(lines: Line[]): Line[][] {
  return splitLines(lines, (index) => isAttributionStart(lines, index));
}

/** Separates noise at the top and bottom of a group. A similar line inside a sentence stays. */
function splitOffNoise(lines: Line[]): Line[][] {
  let start = 0;
  let end = lines.length - 1;
  while (start < end && isNoise(lines[start].text)) {
    if (isContinuation(lines[start].text, lines[start + 1].text)) break;
    start++;
  }
  while (end > start && isNoise(lines[end].text)) {
    const { text } = lines[end];
    if (!isSentenceEnd(lines[end - 1].text) && !isMetadata(text)) break;
    if (isSentenceEnd(text)) break;
    end--;
  }
  return splitLines(lines, (index) => index <= start || index > end);
}

function splitProse(lines: Line[]): Line[][] {
  const { right: margin } = mergeLines(lines);
  const hasLeftMargin = lines.slice(1).some((line, index) => isLeftAligned(line, lines[index]));
  const isCentered = lines.every((line) => isCenterAligned(line, lines[0]));
  const isFlushRight = !hasLeftMargin && lines.every((line) => isRightAligned(line, lines[0]));
  if (isCentered || isFlushRight) return [lines];

  return splitLines(lines, (index) => {
    const [previousLine, line] = [lines[index - 1], lines[index]];
    if (isLowercaseStart(line.text)) return false;
    const isForced = isForcedBreak(previousLine, line, margin);
    if (isSentenceEnd(previousLine.text)) return isForced || !isLeftAligned(previousLine, line);
    // A heading, or the lead-in of a block quotation.
    return (
      isForced && isUppercaseStart(line.text) && (index === 1 || previousLine.text.endsWith(":"))
    );
  });
}

function createParagraphs(lines: Line[]): Paragraph[] {
  const verseLines = findVerseLines(lines);
  if (verseLines) return [{ ...mergeLines(verseLines), lines: verseLines, isVerse: true }];
  return splitProse(lines).map((run) => ({ ...mergeLines(run), lines: run, isVerse: false }));
}

/** Assigns each block that has text to exactly one paragraph, whatever the order of `blocks`. */
export function findParagraphs(blocks: TextBlock[]): Paragraph[] {
  return groupLines(mergeRowFragments(createLines(blocks)))
    .flatMap(splitAtAttributions)
    .flatMap(splitOffNoise)
    .flatMap(createParagraphs);
}
