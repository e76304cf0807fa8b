import { type QuoteScores, selectTopIds } from "./selectTopIds";
import type { VectorIndex } from "./VectorIndex";

export const MAX_SIMILAR_COUNT = 10;

/** Held in memory only: never stored, synced or exported. */
interface SimilarityCache {
  quoteId: string;
  /** At most `MAX_SIMILAR_COUNT` ids, most similar first. */
  similarIds: string[];
  computedAt: string;
}

/** Ranks one quote on demand by cosine similarity, and caches its best matches. */
export class EmbeddingSimilarity {
  private cachesByQuoteId = new Map<string, SimilarityCache>();
  /** Lets Next join the ranking that started when its card appeared, or read past the cached ids. */
  private lastRanking?: { quoteId: string; quoteScores: Promise<QuoteScores> };

  constructor(
    private readonly vectorIndex: VectorIndex,
    private readonly getNow: () => Date,
  ) {}

  invalidateCache(): void {
    // A ranking in progress writes to the old map, so its outdated result is never read.
    this.cachesByQuoteId = new Map();
    this.lastRanking = undefined;
  }

  /** Resolves to the best matches outside `excludedIds`. Ranks again when no cached id remains. */
  async findSimilarIds(quoteId: string, excludedIds?: ReadonlySet<string>): Promise<string[]> {
    const { cachesByQuoteId } = this;
    const cachedIds = cachesByQuoteId.get(quoteId)?.similarIds ?? [];
    const remainingIds = cachedIds.filter((id) => !excludedIds?.has(id));
    if (remainingIds.length > 0) return remainingIds;

    if (this.lastRanking?.quoteId !== quoteId) {
      this.lastRanking = { quoteId, quoteScores: this.vectorIndex.scoreQuotes(quoteId) };
    }
    const quoteScores = await this.lastRanking.quoteScores;
    const similarIds = selectTopIds(quoteScores, MAX_SIMILAR_COUNT);
    cachesByQuoteId.set(quoteId, { quoteId, similarIds, computedAt: this.getNow().toISOString() });
    return selectTopIds(quoteScores, MAX_SIMILAR_COUNT, excludedIds);
  }
}
