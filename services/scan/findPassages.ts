import { isDashPrefixed } from "@/services/capture/parseAttribution";
import { findQuotedSpans } from "@/services/capture/quotedSpans";
import type { Paragraph } from "@/services/scan/findParagraphs";
import { joinParagraphs, type Passage } from "@/services/scan/joinParagraphs";
import { getHeight, isOverlappingHorizontally } from "@/services/scan/lineGeometry";
import { sortByReadingOrder } from "@/services/scan/sortByReadingOrder";
import { isContinuation, isHeading, isNoise } from "@/services/scan/textShape";
import type { TextBlock } from "@/types/textReader";

const MAX_FONT_SIZE_DIFFERENCE = 0.15;
const MAX_GAP_HEIGHTS = 3;
const MAX_QUOTED_PARAGRAPH_COUNT = 6;

function isSameFontSize(a: Paragraph, b: Paragraph): boolean {
  return Math.abs(a.fontSize - b.fontSize) < MAX_FONT_SIZE_DIFFERENCE * a.fontSize;
}

function isAdjacent(paragraph: Paragraph, next: Paragraph): boolean {
  const maxGap = MAX_GAP_HEIGHTS * getHeight(paragraph.lines[0]);
  return isOverlappingHorizontally(paragraph, next) && next.top - paragraph.bottom < maxGap;
}

function isSamePassage(paragraph: Paragraph, next: Paragraph): boolean {
  if (!isSameFontSize(paragraph, next) || isDashPrefixed(next.text)) return false;
  if (paragraph.isVerse && next.isVerse) return isAdjacent(paragraph, next);
  const isNextColumn = next.left > paragraph.right && paragraph.lines.length > 1;
  return isNextColumn && isContinuation(paragraph.text, next.text);
}

function isHeadingLine({ lines, text }: Paragraph): boolean {
  return lines.length === 1 && isHeading(text);
}

/** Returns how many of `paragraphs`, from the first, are linked by one quotation. */
function countQuotedParagraphs(paragraphs: Paragraph[]): number {
  const spans = findQuotedSpans(paragraphs.map(({ text }) => text).join("\n"));
  let breakIndex = -1;
  for (let count = 1; count < paragraphs.length; count++) {
    breakIndex += paragraphs[count - 1].text.length + 1;
    const isOpen = spans.some(
      (span) => span.openIndex < breakIndex && breakIndex < span.closeIndex,
    );
    if (!isOpen) return count;
    if (!isAdjacent(paragraphs[count - 1], paragraphs[count])) return 1;
  }
  return paragraphs.length;
}

/**
 * Returns the units from which a quote is chosen: a paragraph (with its continuation in the next
 * column), the stanzas of a poem, or the paragraphs of one quotation. Noise is left out.
 */
export function findPassages(paragraphs: Paragraph[], blocks: TextBlock[]): Passage[] {
  const content = paragraphs.filter(({ text }) => !isNoise(text));
  // A running head must not come between the two parts of a paragraph on facing pages.
  const groups = content.filter(isHeadingLine).map((heading) => [heading]);
  const queue = sortByReadingOrder(content.filter((paragraph) => !isHeadingLine(paragraph)));
  while (queue.length > 0) {
    let count = countQuotedParagraphs(queue.slice(0, MAX_QUOTED_PARAGRAPH_COUNT));
    while (count < queue.length && isSamePassage(queue[count - 1], queue[count])) count++;
    groups.push(queue.splice(0, count));
  }
  return groups.map((group) => joinParagraphs(group, blocks));
}
