import {
  isCenterAligned,
  isForcedBreak,
  type Line,
  mergeLines,
  splitLines,
} from "@/services/scan/lineGeometry";
import {
  isAllCapitals,
  isSentenceEnd,
  isTitleCase,
  isUppercaseStart,
} from "@/services/scan/textShape";

const MIN_FORCED_BREAK_COUNT = 2;
const MIN_FORCED_BREAK_SHARE = 0.6;

/** Returns whether `nextLine` starts with a capital that grammar does not require. */
function isVerseCapital(line: Line, nextLine: Line): boolean {
  return (
    !isSentenceEnd(line.text) && isUppercaseStart(nextLine.text) && !/^I\b/.test(nextLine.text)
  );
}

function isCapitalizedVerse(lines: Line[]): boolean {
  if (!lines.every((line) => isUppercaseStart(line.text))) return false;
  if (lines.every((line) => isAllCapitals(line.text) || isTitleCase(line.text))) return false;
  const endedLines = lines.slice(0, -1).filter((line, i) => isVerseCapital(line, lines[i + 1]));
  // In a pair of lines, the second may start with a proper noun by chance.
  return lines.length > 2
    ? endedLines.length > 0
    : endedLines.some(({ text }) => /[,;]$/.test(text));
}

/** Returns the lines of a stanza, with wrapped lines rejoined, or undefined if `lines` is prose. */
export function findVerseLines(lines: Line[]): Line[] | undefined {
  if (isCapitalizedVerse(lines)) return lines;
  // A centred poster breaks its lines for balance.
  if (lines.every((line) => isCenterAligned(line, lines[0]))) return undefined;

  const { right: margin, text } = mergeLines(lines);
  const forcedBreakCount = lines
    .slice(0, -1)
    .filter(
      (line, i) => !isSentenceEnd(line.text) && isForcedBreak(line, lines[i + 1], margin),
    ).length;
  if (forcedBreakCount < MIN_FORCED_BREAK_COUNT || isAllCapitals(text)) return undefined;

  const unwrappedLines = splitLines(
    lines,
    (i) => isUppercaseStart(lines[i].text) || isForcedBreak(lines[i - 1], lines[i], margin),
  ).map((run) => mergeLines(run));
  if (isCapitalizedVerse(unwrappedLines)) return unwrappedLines;
  return forcedBreakCount >= MIN_FORCED_BREAK_SHARE * (lines.length - 1) ? lines : undefined;
}
