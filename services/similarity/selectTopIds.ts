import { compareStrings } from "@/services/text/compareStrings";

/** `scores[index]` belongs to `quoteIds[index]`. */
export interface QuoteScores {
  quoteIds: readonly string[];
  scores: ArrayLike<number>;
}

/** Returns up to `limit` ids with a score above 0, best first. The smaller id wins a tie. */
export function selectTopIds(
  { quoteIds, scores }: QuoteScores,
  limit: number,
  excludedIds?: ReadonlySet<string>,
): string[] {
  const topEntries: { id: string; score: number }[] = [];
  let minScore = Number.MIN_VALUE;
  for (let index = 0; index < quoteIds.length; index++) {
    if (scores[index] < minScore || excludedIds?.has(quoteIds[index])) continue;
    topEntries.push({ id: quoteIds[index], score: scores[index] });
    topEntries.sort((a, b) => b.score - a.score || compareStrings(a.id, b.id));
    if (topEntries.length > limit) topEntries.pop();
    if (topEntries.length === limit) minScore = topEntries[limit - 1].score;
  }
  return topEntries.map(({ id }) => id);
}
