export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // The UTF-16 length is an upper bound of the code point count, and needs no iteration.
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

/** Returns the first `maxLength` code points of `text`. Never splits a surrogate pair. */
export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("");
}
