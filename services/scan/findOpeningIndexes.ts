import type { TextBlock } from "@/types/textReader";
import { findParagraphs } from "./findParagraphs";
import { findPassages } from "./findPassages";
import { isHeading } from "./textShape";

/** Returns the block indexes of the page's first passage, which continues the previous page. */
export function findOpeningIndexes(blocks: TextBlock[]): number[] {
  const passage = findPassages(findParagraphs(blocks), blocks).find(({ text }) => !isHeading(text));
  return passage?.lineStarts.flatMap(({ line }) => line.blockIndexes) ?? [];
}
