import {
  isDashPrefixed,
  isPersonName,
  parseAttribution,
} from "@/services/capture/parseAttribution";
import { findVerseLines } from "@/services/scan/findVerseLines";
import { groupLines } from "@/services/scan/groupLines";
import {
  createLines,
  isCentered,
  isForcedBreak,
  isIndented,
  isLeftAligned,
  type Line,
  mergeLines,
  splitLines,
} from "@/services/scan/lineGeometry";
import { mergeRowFragments } from "@/services/scan/mergeRowFragments";
import {
  isAllCapitals,
  isContinuation,
  isFieldRow,
  isHeading,
  isLowercaseStart,
  isMetadata,
  isNoise,
  isSentenceEnd,
  isSymbolic,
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
  if (isDashPrefixed(text) && isSentenceEnd(lines[index - 1].text)) return true;
  if (!isPersonName(parseAttribution(text)?.author ?? "")) return false;
  if (isDashPrefixed(text)) return true;
  const isLabel = lines.slice(index).every((line) => !isSentenceEnd(line.text));
  return isSentenceEnd(lines[index - 1].text) && isLabel && text.includes(" ");
}

function splitAtAttributions(lines: Line[]): Line[][] {
  return splitLines(lines, (index) => isAttributionStart(lines, index));
}

function splitAtMetadata(lines: Line[]): Line[][] {
  return splitLines(lines, (index) => {
    if (isFieldRow(lines[index - 1].text) || isFieldRow(lines[index].text)) return true;
    const isMidSentence = lines.slice(index, index + 2).some(({ text }) => isLowercaseStart(text));
    return isMetadata(lines[index].text) && !isMidSentence;
  });
}

function isLeadingNoise({ text }: Line, nextLine: Line): boolean {
  return (isSymbolic(text) || isMetadata(text)) && !isContinuation(text, nextLine.text);
}

function isTrailingNoise({ text }: Line, previousLine: Line): boolean {
  if (isSentenceEnd(text)) return false;
  // No sentence starts with a lone lowercase word, which is therefore a misread icon.
  const isStray = isNoise(text) || /^\p{Ll}{1,4}$/u.test(text);
  return isMetadata(text) || (isStray && isSentenceEnd(previousLine.text));
}

/** Separates noise at the top and bottom of a group. A similar line inside a sentence stays. */
function splitOffNoise(lines: Line[]): Line[][] {
  let start = 0;
  let end = lines.length - 1;
  while (start < end && isLeadingNoise(lines[start], lines[start + 1])) start++;
  while (end > start && isTrailingNoise(lines[end], lines[end - 1])) end--;
  return splitLines(lines, (index) => index <= start || index > end);
}

function splitProse(lines: Line[]): Line[][] {
  const { right: margin } = mergeLines(lines);
  const hasLeftMargin = lines.some((line, index) =>
    lines.slice(0, index).some((earlierLine) => isLeftAligned(line, earlierLine)),
  );
  if (isCentered(lines) || (lines.length > 2 && !hasLeftMargin)) return [lines];

  return splitLines(lines, (index) => {
    const [previousLine, line, nextLine] = lines.slice(index - 1);
    if (isLowercaseStart(line.text)) return false;
    // A word set on its own line for emphasis does not start a paragraph.
    const isContinued = nextLine && isContinuation(line.text, nextLine.text);
    if (isContinued && isForcedBreak(line, nextLine, margin)) return false;

    const isForced = isForcedBreak(previousLine, line, margin);
    if (isSentenceEnd(previousLine.text)) {
      return isForced || isIndented(line, previousLine) || (nextLine && isIndented(line, nextLine));
    }
    const isAfterHeadingOrLeadIn = index === 1 || previousLine.text.endsWith(":");
    return (
      isForced && isUppercaseStart(line.text) && !isAllCapitals(line.text) && isAfterHeadingOrLeadIn
    );
  });
}

function createParagraph(lines: Line[], isVerse: boolean): Paragraph {
  return { ...mergeLines(lines), lines, isVerse };
}

function splitIntoParagraphs(lines: Line[]): Paragraph[] {
  const verseLines = findVerseLines(lines);
  if (!verseLines) return splitProse(lines).map((run) => createParagraph(run, false));
  const [title, ...stanza] = verseLines;
  return isHeading(title.text) && stanza.length > 1
    ? [createParagraph([title], false), createParagraph(stanza, true)]
    : [createParagraph(verseLines, true)];
}

/** Assigns each block that has text to exactly one paragraph, whatever the order of `blocks`. */
export function findParagraphs(blocks: TextBlock[]): Paragraph[] {
  return groupLines(mergeRowFragments(createLines(blocks)))
    .flatMap(splitAtMetadata)
    .flatMap(splitAtAttributions)
    .flatMap(splitOffNoise)
    .flatMap(splitIntoParagraphs);
}
