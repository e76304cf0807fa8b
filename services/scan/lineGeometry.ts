import { collapseWhitespace } from "@/services/text/normalizeText";
import type { TextBlock } from "@/types/textReader";

/**
 * One printed line. The image's aspect ratio is unknown, so horizontal distances are compared with
 * `fontSize` and vertical distances with line heights, never with each other.
 */
export interface Line {
  text: string;
  blockIndexes: number[];
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The estimated width of one em, as a fraction of the image's width. */
  fontSize: number;
}

// Typical glyph widths in ems. The first matching pattern applies.
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ iljI.,:;!'‘’|]/, 0.28],
  [/[ftr()"“”-]/, 0.37],
  [/[mwMW—―@%]/, 0.83],
  [/\p{Lu}/u, 0.68],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1],
];
const DEFAULT_GLYPH_WIDTH = 0.53;
const WRAP_TOLERANCE_EMS = 1;
const ALIGNMENT_TOLERANCE_EMS = 0.6;
const MAX_CENTERED_ASYMMETRY_EMS = 0.7;

function estimateWidthInEms(text: string): number {
  let width = 0;
  for (const glyph of text) {
    width += GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH;
  }
  return width;
}

/** A leading dash may be recognised as an underscore, and a low quotation mark as commas. */
function restoreLeadingMark(text: string): string {
  return text.replace(/^_+(?= \p{Lu})/u, "—").replace(/^,,?(?=\p{Lu})/u, "„");
}

/** Returns one line for each block that has text. */
export function createLines(blocks: TextBlock[]): Line[] {
  return blocks.flatMap(({ text: rawText, box }, index) => {
    const text = restoreLeadingMark(collapseWhitespace(rawText).trim());
    if (text === "") return [];
    return {
      text,
      blockIndexes: [index],
      left: box.x,
      right: box.x + box.width,
      top: box.y,
      bottom: box.y + box.height,
      fontSize: box.width / estimateWidthInEms(text),
    };
  });
}

/** Returns one line that covers all of `lines`, with their texts joined by spaces. */
export function mergeLines(lines: Line[]): Line {
  return {
    text: lines.map((line) => line.text).join(" "),
    blockIndexes: lines.flatMap((line) => line.blockIndexes),
    left: Math.min(...lines.map((line) => line.left)),
    right: Math.max(...lines.map((line) => line.right)),
    top: Math.min(...lines.map((line) => line.top)),
    bottom: Math.max(...lines.map((line) => line.bottom)),
    fontSize: getMedian(lines.map((line) => line.fontSize)),
  };
}

/** Returns the lower of the two middle values when their count is even. */
export function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}

export function getHeight(line: Line): number {
  return line.bottom - line.top;
}

export function getCenterY(line: Line): number {
  return (line.top + line.bottom) / 2;
}

export function isOverlappingHorizontally(a: Line, b: Line): boolean {
  return a.left < b.right && b.left < a.right;
}

export function isSameRow(a: Line, b: Line): boolean {
  return Math.abs(getCenterY(a) - getCenterY(b)) < Math.min(getHeight(a), getHeight(b)) / 2;
}

function isWithinAlignmentTolerance(offset: number, a: Line, b: Line): boolean {
  return Math.abs(offset) < ALIGNMENT_TOLERANCE_EMS * Math.max(a.fontSize, b.fontSize);
}

export function isLeftAligned(a: Line, b: Line): boolean {
  return isWithinAlignmentTolerance(a.left - b.left, a, b);
}

export function isIndented(line: Line, reference: Line): boolean {
  return line.left > reference.left && !isLeftAligned(line, reference);
}

export function isRightAligned(a: Line, b: Line): boolean {
  return isWithinAlignmentTolerance(a.right - b.right, a, b);
}

export function isCenterAligned(a: Line, b: Line): boolean {
  return isWithinAlignmentTolerance((a.left + a.right - b.left - b.right) / 2, a, b);
}

/** An indent moves one edge of a line. Centring moves both, by the same amount. */
export function isCentered(lines: Line[]): boolean {
  return lines.slice(1).every((line, index) => {
    const asymmetry = line.left - lines[index].left + (line.right - lines[index].right);
    return Math.abs(asymmetry) < MAX_CENTERED_ASYMMETRY_EMS * line.fontSize;
  });
}

/** Returns whether the first word of `nextLine` would have fitted between `line` and `margin`. */
export function isForcedBreak(line: Line, nextLine: Line, margin: number): boolean {
  const wordWidth = estimateWidthInEms(nextLine.text.split(" ")[0]);
  return line.right + (wordWidth + WRAP_TOLERANCE_EMS) * line.fontSize < margin;
}

/** Splits `lines` before each index for which `isBoundary` is true. `run` precedes that index. */
export function splitLines(
  lines: Line[],
  isBoundary: (index: number, run: Line[]) => boolean,
): Line[][] {
  const runs: Line[][] = [];
  lines.forEach((line, index) => {
    const run = runs[runs.length - 1];
    if (index === 0 || isBoundary(index, run)) runs.push([line]);
    else run.push(line);
  });
  return runs;
}
