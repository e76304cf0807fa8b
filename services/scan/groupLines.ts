import {
  getCenterY,
  getHeight,
  getMedian,
  isOverlappingHorizontally,
  isSameRow,
  type Line,
  splitLines,
} from "@/services/scan/lineGeometry";
import { isContinuation, isNoise, isSentenceEnd } from "@/services/scan/textShape";

// The pitch is the vertical distance from one line to the next.
const MAX_PITCH_HEIGHTS = 2.3;
const MAX_MID_SENTENCE_PITCH_HEIGHTS = 3.2;
const PARAGRAPH_PITCH_RATIO = 1.18;
const MID_SENTENCE_PITCH_RATIO = 1.5;

const MAX_FONT_SIZE_RATIO = 1.2;
// The estimate is rough for a short line, and too large for a loosely justified one.
const MAX_UNCERTAIN_FONT_SIZE_RATIO = 1.7;
const MIN_HEIGHT_RATIO = 1.08;

function getRatio(a: number, b: number): number {
  return Math.max(a, b) / Math.min(a, b);
}

function isDirectlyAbove(line: Line, nextLine: Line): boolean {
  if (!isOverlappingHorizontally(line, nextLine) || isSameRow(line, nextLine)) return false;
  const pitch = getCenterY(nextLine) - getCenterY(line);
  const maxPitch = isContinuation(line.text, nextLine.text)
    ? MAX_MID_SENTENCE_PITCH_HEIGHTS
    : MAX_PITCH_HEIGHTS;
  return pitch < maxPitch * Math.max(getHeight(line), getHeight(nextLine));
}

function stackLines(lines: Line[]): Line[][] {
  const stacks: Line[][] = [];
  for (const line of [...lines].sort((a, b) => getCenterY(a) - getCenterY(b))) {
    // The longest line above wins, so that an icon beside a paragraph does not take it over.
    const [stack] = stacks
      .filter((candidate) => isDirectlyAbove(candidate[candidate.length - 1], line))
      .sort((a, b) => b[b.length - 1].text.length - a[a.length - 1].text.length);
    if (stack) stack.push(line);
    else stacks.push([line]);
  }
  return stacks;
}

function splitAtFontChanges(lines: Line[]): Line[][] {
  return splitLines(lines, (index, run) => {
    const [previousLine, line] = [lines[index - 1], lines[index]];
    const fontSize = getMedian(run.map((runLine) => runLine.fontSize));
    const height = getMedian(run.map(getHeight));
    const isConfirmedByHeight =
      line.fontSize > fontSize === getHeight(line) > height &&
      getRatio(getHeight(line), height) > MIN_HEIGHT_RATIO;
    const isMidSentence =
      isContinuation(previousLine.text, line.text) ||
      (run.length > 1 && !isSentenceEnd(previousLine.text) && isSentenceEnd(line.text));
    const maxRatio =
      isConfirmedByHeight && !isMidSentence ? MAX_FONT_SIZE_RATIO : MAX_UNCERTAIN_FONT_SIZE_RATIO;
    return getRatio(line.fontSize, fontSize) > maxRatio;
  });
}

function splitAtGaps(lines: Line[]): Line[][] {
  // Skew, ascenders and descenders move one edge of a box, so the two edges bound the true pitch.
  const pitches = lines.slice(1).map((line, index) => {
    const edgeDistances = [line.top - lines[index].top, line.bottom - lines[index].bottom];
    const isBodyText = !isNoise(line.text) && !isNoise(lines[index].text);
    return { min: Math.min(...edgeDistances), max: Math.max(...edgeDistances), isBodyText };
  });
  const linePitch = Math.min(...pitches.filter((pitch) => pitch.isBodyText).map(({ max }) => max));
  return splitLines(lines, (index) => {
    const ratio = isContinuation(lines[index - 1].text, lines[index].text)
      ? MID_SENTENCE_PITCH_RATIO
      : PARAGRAPH_PITCH_RATIO;
    return pitches[index - 1].min > ratio * linePitch;
  });
}

/** Groups lines that are stacked in one column with the same font size and spacing. */
export function groupLines(lines: Line[]): Line[][] {
  return stackLines(lines).flatMap(splitAtFontChanges).flatMap(splitAtGaps);
}
