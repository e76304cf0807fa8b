import type { TextBlock } from "@/types/textReader";
import { findParagraphs } from "./findParagraphs";
import { findPassages } from "./findPassages";
import { isAllCapitals, isHeading, isLowercaseStart } from "./textShape";

/** Returns the block indexes of the page's first passage, which continues the previous page. */
export function findOpeningIndexes(blocks: TextBlock[]): number[] {
  const passages = findPassages(findParagraphs(blocks), blocks).filter(
    ({ text, lineStarts }) => !isHeading(text) && !(isAllCapitals(text) && lineStarts.length === 1),
  );
  // A single line above text that starts in mid-sentence is a page header.
  const firstBodyPassage = passages.find(
    ({ text, lineStarts }) => lineStarts.length > 1 || isLowercaseStart(text),
  );
  const isMidSentence = firstBodyPassage && isLowercaseStart(firstBodyPassage.text);
  const passage = isMidSentence ? firstBodyPassage : passages[0];
  return passage?.lineStarts.flatMap(({ line }) => line.blockIndexes) ?? [];
}
