import {
  isCentered,
  isForcedBreak,
  isIndented,
  isLeftAligned,
  isRightAligned,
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
const MIN_FORCED_BREAK_SHARE = 0.4;
const MIN_STANZA_LINE_COUNT = 4;

/** Returns the lines before each line break for which `isMatch` is true. */
function findLinesBeforeBreaks(
  lines: Line[],
  isMatch: (line: Line, nextLine: Line) => boolean,
): Line[] {
  return lines.slice(0, -1).filter((line, index) => isMatch(line, lines[index + 1]));
}

/** Returns whether `nextLine` starts with a capital that grammar does not require. */
function isVerseCapital({ text }: Line, nextLine: Line): boolean {
  return !isSentenceEnd(text) && !isHeading(text) && !/^(?:I\b|[“"„«])/.test(nextLine.text);
}

/** Returns whether the first line is indented and full, like the start of a prose paragraph. */
function hasParagraphIndent(lines: Line[]): boolean {
  const [first, second] = lines;
  return isIndented(first, second) && isRightAligned(first, mergeLines(lines));
}

/** Returns whether every second line is indented, as in a ballad. */
function hasAlternatingIndents(lines: Line[]): boolean {
  return (
    lines.length >= MIN_STANZA_LINE_COUNT &&
    isIndented(lines[1], lines[0]) &&
    lines.every((line, index) => isLeftAligned(line, lines[index % 2]))
  );
}

function isCapitalizedVerse(lines: Line[]): boolean {
  if (lines.length < 2 || hasParagraphIndent(lines)) return false;
  if (!lines.every(({ text }) => isUppercaseStart(text))) return false;
  if (lines.every(({ text }) => isTitleCase(text))) return false;
  if (hasAlternatingIndents(lines)) return true;
  const endedLines = findLinesBeforeBreaks(lines, isVerseCapital);
  // One such capital may be a proper noun, unless the line before it ends a clause.
  return (
    endedLines.length > 1 ||
    endedLines.some(({ text }) => lines.length >= MIN_STANZA_LINE_COUNT || /[,;—]$/.test(text))
  );
}

/** Returns whether each line is a whole sentence, outside quotation marks, at the left margin. */
function isOneSentencePerLine(lines: Line[]): boolean {
  return lines.every(
    (line) =>
      /^\p{L}/u.test(line.text) && isSentenceEnd(line.text) && isLeftAligned(line, lines[0]),
  );
}

/** Wrapped prose is unlikely to break at punctuation several times in a row. */
function isOneClausePerLine(lines: Line[]): boolean {
  return (
    lines.length >= MIN_STANZA_LINE_COUNT &&
    lines.some(({ text }) => /[,;]$/.test(text)) &&
    lines.every((line) => /[,;:.!?]$/.test(line.text) && isLeftAligned(line, lines[0]))
  );
}

/** Returns the lines of a stanza, with wrapped lines rejoined, or undefined if `lines` is prose. */
export function findVerseLines(lines: Line[]): Line[] | undefined {
  if (isCapitalizedVerse(lines) || isOneClausePerLine(lines)) return lines;
  // A centred poster breaks its lines for balance.
  if (isCentered(lines)) return undefined;

  const { right: margin, text } = mergeLines(lines);
  const shortLines = findLinesBeforeBreaks(lines, (line, next) =>
    isForcedBreak(line, next, margin),
  );
  if (shortLines.length > 0 && isOneSentencePerLine(lines)) return lines;
  const brokenLines = shortLines.filter(
    (line) => !isSentenceEnd(line.text) && !line.text.endsWith(":"),
  );

  // A verse line too long for the page leaves a short remainder that starts in lowercase.
  if (brokenLines.some((line) => isLowercaseStart(line.text))) {
    const runs = splitLines(
      lines,
      (i) => isUppercaseStart(lines[i].text) || isForcedBreak(lines[i - 1], lines[i], margin),
    );
    const unwrappedLines = runs.map((run) => mergeLines(run));
    const isShort = runs.every((run) => run.length <= MAX_ROWS_PER_VERSE_LINE);
    if (isShort && isCapitalizedVerse(unwrappedLines)) return unwrappedLines;
  }

  // Prose also has short lines: a heading, or a single word set apart for emphasis.
  const phraseCount = brokenLines.filter(
    (line) => countWords(line.text) > 1 && !isHeading(line.text),
  ).length;
  const minPhraseCount = Math.max(
    MIN_FORCED_BREAK_COUNT,
    MIN_FORCED_BREAK_SHARE * (lines.length - 1),
  );
  const isFreeVerse = phraseCount >= minPhraseCount && !isAllCapitals(text);
  return isFreeVerse ? lines : undefined;
}
