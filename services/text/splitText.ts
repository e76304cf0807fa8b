import { isWithinLength } from "@/services/text/codePoints";

const WHITESPACE_PATTERN = /\s/;

/** Returns the index after the last whitespace in `[start, maxEnd)`, or `maxEnd` if none. */
function findPartEnd(codePoints: string[], start: number, maxEnd: number): number {
  if (maxEnd >= codePoints.length) return codePoints.length;
  for (let index = maxEnd - 1; index > start; index--) {
    if (WHITESPACE_PATTERN.test(codePoints[index])) return index + 1;
  }
  return maxEnd;
}

/**
 * Splits `text` into parts of at most `maxLength` code points, after whitespace where possible.
 * The parts are not trimmed, so joining them gives `text`.
 */
export function splitText(text: string, maxLength: number): string[] {
  if (isWithinLength(text, maxLength)) return [text];
  const codePoints = Array.from(text);
  const parts: string[] = [];
  let start = 0;
  while (start < codePoints.length) {
    const end = findPartEnd(codePoints, start, start + maxLength);
    parts.push(codePoints.slice(start, end).join(""));
    start = end;
  }
  return parts;
}
