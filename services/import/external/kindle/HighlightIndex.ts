import type { Clipping } from "@/services/import/external/kindle/parseClipping";

// A quote of the maximum length spans about 100 locations. The cap bounds a corrupt range's cost.
const MAX_RANGE_LENGTH = 500;
// Bounds the comparisons in a file that gives all of its highlights the same position.
const MAX_HIGHLIGHTS_PER_POSITION = 100;

function listPositions({ range }: Clipping): number[] {
  if (!range) return [];
  const length = Math.min(range.end - range.start + 1, MAX_RANGE_LENGTH);
  return Array.from({ length }, (_, offset) => range.start + offset);
}

/** Finds highlights by book and position, in a time that does not grow with their number. */
export class HighlightIndex {
  private readonly books = new Map<string, Map<number, Clipping[]>>();

  addHighlight(highlight: Clipping): void {
    const book = this.books.get(highlight.titleLine) ?? new Map<number, Clipping[]>();
    this.books.set(highlight.titleLine, book);
    listPositions(highlight).forEach((position) => {
      const highlights = book.get(position) ?? [];
      highlights.push(highlight);
      if (highlights.length > MAX_HIGHLIGHTS_PER_POSITION) highlights.shift();
      book.set(position, highlights);
    });
  }

  /** Returns the highlights of the same book whose range overlaps that of `clipping`. */
  findOverlapping(clipping: Clipping): Clipping[] {
    const book = this.books.get(clipping.titleLine);
    return [...new Set(listPositions(clipping).flatMap((position) => book?.get(position) ?? []))];
  }
}
