import {
  isCentered,
  isForcedBreak,
  isLeftAligned,
  type Line,
  mergeLines,
  splitLines,
} from "@/services/scan/lineGeometry";
import {
  countWords,
  isAllCapitals,
  isHeading,
  isLowercaseStart,
  isSentenceEnd,
  isTitleCase,
  isUppercaseStart,
} from "@/services/scan/textShape";

const MAX_ROWS_PER_VERSE_LINE = 2;
const MIN_FORCED_BREAK_COUNT = 2;
const MIN_FORCED_BREAK_SHARE = 0.6;

/** Returns the lines before each line break for which `isMatch` is true. */
function findLinesBeforeBreaks(
  lines: Line[],
  isMatch: (line: Line, nextLine: Line) => boolean,
): Line[] {
  return lines.slice(0, -1).filter((line, index) => isMatch(line, lines[index + 1]));
}

/** Returns whether `nextLine` starts with a capital that grammar does not require. */
function isVerseCapital({ text }: Line, nextLine: Line): boolean {
  return !isSentenceEnd(text) && !isHeading(text) && !/^I\b/.test(nextLine.text);
}

function isCapitalizedVerse(lines: Line[]): boolean {
  if (!lines.every(({ text }) => isUppercaseStart(text))) return false;
  if (lines.every(({ text }) => isTitleCase(text))) return false;
  const endedLines = findLinesBeforeBreaks(lines, isVerseCapital);
  // One such capital may be a proper noun, unless the line before it ends a clause.
  return (
    endedLines.length > 1 || endedLines.some(({ text }) => lines.length > 3 || /[,;—]$/.test(text))
  );
}

/** Returns whether each line is a whole sentence, outside quotation marks, at the left margin. */
function isOneSentencePerLine(lines: Line[]): boolean {
  return lines.every(
    (line) =>
      /^\p{L}/u.test(line.text) && isSentenceEnd(line.text) && isLeftAligned(line, lines[0]),
  );
}

/** Returns the lines of a stanza, with wrapped lines rejoined, or undefined if `lines` is prose. */
export function findVerseLines(lines: Line[]): Line[] | undefined {
  if (isCapitalizedVerse(lines)) return lines;
  // A centred poster breaks its lines for balance.
  if (isCentered(lines)) return undefined;

  const { right: margin, text } = mergeLines(lines);
  const shortLines = findLinesBeforeBreaks(lines, (line, next) =>
    isForcedBreak(line, next, margin),
  );
  if (shortLines.length > 0 && isOneSentencePerLine(lines)) return lines;
  const brokenLines = shortLines.filter((line) => !isSentenceEnd(line.text));

  // A verse line too long for the page leaves a short remainder that starts in lowercase.
  if (brokenLines.some((line) => isLowercaseStart(line.text) && !line.text.endsWith(":"))) {
    const runs = splitLines(
      lines,
      (i) => isUppercaseStart(lines[i].text) || isForcedBreak(lines[i - 1], lines[i], margin),
    );
    const unwrappedLines = runs.map((run) => mergeLines(run));
    const isShort = runs.every((run) => run.length <= MAX_ROWS_PER_VERSE_LINE);
    if (isShort && isCapitalizedVerse(unwrappedLines)) return unwrappedLines;
  }

  // A single word on its own line also occurs in prose, for emphasis.
  const phraseCount = brokenLines.filter((line) => countWords(line.text) > 1).length;
  const minPhraseCount = Math.max(
    MIN_FORCED_BREAK_COUNT,
    MIN_FORCED_BREAK_SHARE * (lines.length - 1),
  );
  const isFreeVerse = phraseCount >= minPhraseCount && !isAllCapitals(text);
  return isFreeVerse ? lines : undefined;
}
