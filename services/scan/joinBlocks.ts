import { stripEnclosingQuotationMarks } from "@/services/capture/quotedSpans";
import { findParagraphs } from "@/services/scan/findParagraphs";
import { joinParagraphs } from "@/services/scan/joinParagraphs";
import { sortByReadingOrder } from "@/services/scan/sortByReadingOrder";
import type { TextBlock } from "@/types/textReader";

/** Returns every word of the selected lines in reading order, without enclosing quotation marks. */
export function joinBlocks(blocks: TextBlock[], selectedIndexes: readonly number[]): string {
  const selectedBlocks = blocks.filter((_block, index) => selectedIndexes.includes(index));
  const paragraphs = sortByReadingOrder(findParagraphs(selectedBlocks));
  return stripEnclosingQuotationMarks(joinParagraphs(paragraphs, blocks).text);
}
