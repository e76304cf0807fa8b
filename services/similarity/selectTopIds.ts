import { compareStrings } from "@/services/text/compareStrings";

/**
 * Returns up to `limit` of `ids` with the highest `scores` above 0, best first. The smaller id wins
 * a tie. `scores[index]` belongs to `ids[index]`.
 */
export function selectTopIds(
  ids: readonly string[],
  scores: ArrayLike<number>,
  limit: number,
  excludedIds?: ReadonlySet<string>,
): string[] {
  const topEntries: { id: string; score: number }[] = [];
  let minScore = Number.MIN_VALUE;
  for (let index = 0; index < ids.length; index++) {
    if (scores[index] < minScore || excludedIds?.has(ids[index])) continue;
    topEntries.push({ id: ids[index], score: scores[index] });
    topEntries.sort((a, b) => b.score - a.score || compareStrings(a.id, b.id));
    if (topEntries.length > limit) topEntries.pop();
    if (topEntries.length === limit) minScore = topEntries[limit - 1].score;
  }
  return topEntries.map(({ id }) => id);
}
