import type { Paragraph } from "@/services/scan/findParagraphs";

function isSideBySide(a: Paragraph, b: Paragraph): boolean {
  return a.top < b.bottom && b.top < a.bottom;
}

/** Returns the paragraphs on each side of the leftmost gutter that no paragraph crosses. */
function splitAtGutter(paragraphs: Paragraph[]): Paragraph[][] | undefined {
  const leftToRight = [...paragraphs].sort((a, b) => a.left - b.left);
  let rightEdge = 0;
  for (const [index, paragraph] of leftToRight.entries()) {
    if (paragraph.left >= rightEdge) {
      const [left, right] = [leftToRight.slice(0, index), leftToRight.slice(index)];
      // Chat bubbles alternate between the sides, and are read from top to bottom.
      if (left.some((a) => right.some((b) => isSideBySide(a, b)))) return [left, right];
    }
    rightEdge = Math.max(rightEdge, paragraph.right);
  }
  return undefined;
}

/** Orders paragraphs from top to bottom, and finishes a column before the one to its right. */
export function sortByReadingOrder(paragraphs: Paragraph[]): Paragraph[] {
  const topToBottom = [...paragraphs].sort((a, b) => a.top - b.top);
  for (let index = 0; index < topToBottom.length; index++) {
    const columns = splitAtGutter(topToBottom.slice(index));
    if (columns) return [...topToBottom.slice(0, index), ...columns.flatMap(sortByReadingOrder)];
  }
  return topToBottom;
}
