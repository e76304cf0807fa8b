import {
  getCenterY,
  getHeight,
  getMedian,
  isOverlappingHorizontally,
  type Line,
  splitLines,
} from "@/services/scan/lineGeometry";
import {
  isAllCapitals,
  isContinuation,
  isHeading,
  isMetadata,
  isNoise,
  isSentenceEnd,
  isSymbolic,
} from "@/services/scan/textShape";

// The pitch is the vertical distance from one line to the next.
const MIN_PITCH_HEIGHTS = 0.25;
const MAX_PITCH_HEIGHTS = 2.2;
const MAX_MID_SENTENCE_PITCH_HEIGHTS = 3.2;
const PARAGRAPH_PITCH_RATIO = 1.18;
const MID_SENTENCE_PITCH_RATIO = 1.5;

const MAX_FONT_SIZE_RATIO = 1.2;
// The estimate is rough for a short line, and too large for a loosely justified one.
const MAX_MID_SENTENCE_FONT_SIZE_RATIO = 1.7;
const MIN_HEIGHT_RATIO = 1.08;
const DESCENDER_HEIGHT_RATIO = 1.2;
const NO_ASCENDER_PATTERN = /^[acegm-z .,;:-]+$/;

function getRatio(a: number, b: number): number {
  return Math.max(a, b) / Math.min(a, b);
}

/** Returns the height that `line` would have with a descender, which a tight box may lack. */
function getFullHeight(line: Line): number {
  return getHeight(line) * (/[gjpqy]/.test(line.text) ? 1 : DESCENDER_HEIGHT_RATIO);
}

function isDirectlyAbove(line: Line, nextLine: Line): boolean {
  if (!isOverlappingHorizontally(line, nextLine)) return false;
  const height = Math.max(getFullHeight(line), getFullHeight(nextLine));
  const pitch = (getCenterY(nextLine) - getCenterY(line)) / height;
  if (pitch < MIN_PITCH_HEIGHTS || pitch > MAX_MID_SENTENCE_PITCH_HEIGHTS) return false;
  return pitch < MAX_PITCH_HEIGHTS || isContinuation(line.text, nextLine.text);
}

/** Ranks the nearest stack first, and any stack of text before one that ends in an icon. */
function compareStacks(a: Line[], b: Line[]): number {
  const [lastOfA, lastOfB] = [a[a.length - 1], b[b.length - 1]];
  const iconOrder = Number(isSymbolic(lastOfA.text)) - Number(isSymbolic(lastOfB.text));
  return iconOrder || getCenterY(lastOfB) - getCenterY(lastOfA);
}

function stackLines(lines: Line[]): Line[][] {
  const stacks: Line[][] = [];
  for (const line of [...lines].sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const [stack] = stacks
      .filter((candidate) => isDirectlyAbove(candidate[candidate.length - 1], line))
      .sort(compareStacks);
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
    const isSentenceOpen =
      run.length > 1 && !isSentenceEnd(previousLine.text) && !isMetadata(previousLine.text);
    const isMidSentence =
      isContinuation(previousLine.text, line.text) || (isSentenceOpen && isSentenceEnd(line.text));
    const maxRatio = isMidSentence ? MAX_MID_SENTENCE_FONT_SIZE_RATIO : MAX_FONT_SIZE_RATIO;
    return isConfirmedByHeight && getRatio(line.fontSize, fontSize) > maxRatio;
  });
}

/** Returns whether the distance to this line shows the line spacing of the body text. */
function isPitchReference({ text }: Line): boolean {
  if (isNoise(text) || (isHeading(text) && !isAllCapitals(text))) return false;
  // A line such as "away." has a low box, which understates the pitch to the next line.
  return !NO_ASCENDER_PATTERN.test(text);
}

function splitAtGaps(lines: Line[]): Line[][] {
  // Skew, ascenders and descenders move one edge of a box, so the two edges bound the true pitch.
  const pitches = lines.slice(1).map((line, index) => {
    const edgeDistances = [line.top - lines[index].top, line.bottom - lines[index].bottom];
    const isReference = isPitchReference(line) && isPitchReference(lines[index]);
    return { min: Math.min(...edgeDistances), max: Math.max(...edgeDistances), isReference };
  });
  const referencePitches = pitches.filter(({ isReference }) => isReference);
  const linePitch = Math.min(
    ...(referencePitches.length > 0 ? referencePitches : pitches).map(({ max }) => max),
  );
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
