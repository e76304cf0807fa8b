import { appendNextPage } from "@/services/scan/appendNextPage";
import { extractQuote } from "@/services/scan/extractQuote";
import { findOpeningIndexes } from "@/services/scan/findOpeningIndexes";
import { joinBlocks } from "@/services/scan/joinBlocks";
import type { CapturedQuote } from "@/types/forms";
import type { PreparedImage } from "@/types/scan";
import type { TextBlock } from "@/types/textReader";
import { stripEnclosingQuotationMarks } from "./quotedSpans";

export interface ScannedPage {
  image: PreparedImage;
  blocks: TextBlock[];
  captureMethod: "camera" | "photo";
}

export interface ScanReview {
  page: ScannedPage;
  /** The result of the earlier pages, which this page continues. */
  earlierQuote: CapturedQuote | undefined;
  selectedIndexes: number[];
  /** The text of the selection. `quote.text` differs from it after a correction. */
  selectionText: string;
  quote: CapturedQuote;
}

export function createScanReview(page: ScannedPage, earlierQuote?: CapturedQuote): ScanReview {
  const { selectedIndexes, ...extracted } = extractQuote(page.blocks);
  const pageQuote = { ...extracted, captureMethod: page.captureMethod };
  if (!earlierQuote) {
    return { page, earlierQuote, selectedIndexes, selectionText: pageQuote.text, quote: pageQuote };
  }
  const openingIndexes = findOpeningIndexes(page.blocks);
  // The extracted attribution may belong to another passage of this page.
  const isSamePassage = selectedIndexes.some((index) => openingIndexes.includes(index));
  const hasAttribution = earlierQuote.author || earlierQuote.source;
  const quote = isSamePassage && !hasAttribution ? pageQuote : earlierQuote;
  return selectLines({ page, earlierQuote, quote }, openingIndexes);
}

/** Replaces the text, corrections included, with the text of `selectedIndexes`. */
export function selectLines(
  review: Pick<ScanReview, "page" | "earlierQuote" | "quote">,
  selectedIndexes: number[],
): ScanReview {
  const pageText = joinBlocks(review.page.blocks, selectedIndexes);
  const text = review.earlierQuote
    ? stripEnclosingQuotationMarks(appendNextPage(review.earlierQuote.text, pageText))
    : pageText;
  return { ...review, selectedIndexes, selectionText: text, quote: { ...review.quote, text } };
}

export function hasCorrections({ quote, selectionText }: ScanReview): boolean {
  return quote.text !== selectionText;
}

export function toggleIndex(selectedIndexes: number[], index: number): number[] {
  return selectedIndexes.includes(index)
    ? selectedIndexes.filter((otherIndex) => otherIndex !== index)
    : [...selectedIndexes, index];
}

/** Adds `index` and the lines of its column that lie between it and the nearest selected line. */
export function extendSelection(
  blocks: TextBlock[],
  selectedIndexes: number[],
  index: number,
): number[] {
  const target = blocks[index].box;
  const [anchor = target] = selectedIndexes
    .map((selectedIndex) => blocks[selectedIndex].box)
    .sort((a, b) => Math.abs(a.y - target.y) - Math.abs(b.y - target.y));
  const top = Math.min(anchor.y, target.y);
  const bottom = Math.max(anchor.y, target.y);
  const left = Math.min(anchor.x, target.x);
  const right = Math.max(anchor.x + anchor.width, target.x + target.width);

  return blocks.flatMap(({ box }, blockIndex) => {
    const isInRun = box.y >= top && box.y <= bottom && box.x < right && box.x + box.width > left;
    return isInRun || selectedIndexes.includes(blockIndex) ? blockIndex : [];
  });
}
