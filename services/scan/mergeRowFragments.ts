import { isDashPrefixed } from "@/services/capture/parseAttribution";
import {
  getCenterY,
  getHeight,
  isOverlappingHorizontally,
  isSameRow,
  type Line,
  mergeLines,
} from "@/services/scan/lineGeometry";
import { isLowercaseStart, isMetadata } from "@/services/scan/textShape";

const MAX_WORD_GAP_EMS = 7;
const MAX_LONE_WORD_GAP_EMS = 2;
const MAX_HEIGHT_RATIO = 2;
const MAX_NEIGHBOR_DISTANCE_HEIGHTS = 2.2;
const MID_SENTENCE_WORD_PATTERN = /^\p{Ll}{2,}[,;-]?$/u;

function isSameLine(first: Line, second: Line, lines: Line[]): boolean {
  if (!isSameRow(first, second)) return false;
  const gap = second.left - first.right;
  const height = Math.max(getHeight(first), getHeight(second));
  if (gap < 0 || gap > MAX_WORD_GAP_EMS * Math.min(first.fontSize, second.fontSize)) return false;
  if (height > MAX_HEIGHT_RATIO * Math.min(getHeight(first), getHeight(second))) return false;
  if ([first, second].some(({ text }) => isMetadata(text) || !/\p{L}/u.test(text))) return false;
  // A control beside an attribution is not part of it.
  if (isDashPrefixed(first.text) && !isLowercaseStart(second.text)) return false;
  // One word from the middle of a sentence is too short to be a line of another column.
  if (MID_SENTENCE_WORD_PATTERN.test(second.text) && gap < MAX_LONE_WORD_GAP_EMS * first.fontSize)
    return true;
  // A neighbouring line crosses a gap between words, but not a gutter between columns.
  return lines.some(
    (line) =>
      isOverlappingHorizontally(line, first) &&
      isOverlappingHorizontally(line, second) &&
      Math.abs(getCenterY(line) - getCenterY(first)) < MAX_NEIGHBOR_DISTANCE_HEIGHTS * height,
  );
}

/** Rejoins the pieces that a reader returns for a justified line with wide spaces. */
export function mergeRowFragments(lines: Line[]): Line[] {
  const rows: Line[] = [];
  for (const line of [...lines].sort((a, b) => a.left - b.left)) {
    const rowIndex = rows.findIndex((row) => isSameLine(row, line, lines));
    if (rowIndex === -1) rows.push(line);
    else rows[rowIndex] = mergeLines([rows[rowIndex], line]);
  }
  return rows;
}
