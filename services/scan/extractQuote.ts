import { findCandidates } from "@/services/scan/findCandidates";
import { findParagraphs } from "@/services/scan/findParagraphs";
import { findPassages } from "@/services/scan/findPassages";
import { scoreCandidate } from "@/services/scan/scoreCandidate";
import type { TextBlock } from "@/types/textReader";

interface ExtractedQuote {
  text: string;
  author?: string;
  source?: string;
  sourceLocation?: string;
  /** Ascending indexes of the blocks that `text` comes from. */
  selectedIndexes: number[];
}

/** Picks the most likely quote among recognised lines. `text` is empty if all lines are noise. */
export function extractQuote(blocks: TextBlock[]): ExtractedQuote {
  const paragraphs = findParagraphs(blocks);
  const [best] = findPassages(paragraphs, blocks)
    .flatMap((passage) => findCandidates(passage, paragraphs))
    .map((candidate) => ({ ...candidate, score: scoreCandidate(candidate) }))
    .sort((a, b) => b.score - a.score);
  if (!best) return { text: "", selectedIndexes: [] };
  return {
    text: best.text,
    author: best.attribution?.author,
    source: best.attribution?.source,
    sourceLocation: best.attribution?.sourceLocation,
    selectedIndexes: best.lines.flatMap((line) => line.blockIndexes).sort((a, b) => a - b),
  };
}
