export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // The UTF-16 length is an upper bound of the code point count, and needs no iteration.
  return text.length <= maxLength || truncateCodePoints(text, maxLength) === text;
}

/** Returns the first `maxLength` code points of `text`. Never splits a surrogate pair. */
export function truncateCodePoints(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two code units, so the rest of a very long text is not read.
  const codePoints = Array.from(text.slice(0, maxLength * 2));
  return codePoints.slice(0, maxLength).join("");
}
