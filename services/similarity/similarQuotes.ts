import type { Journal } from "@/services/journal/journal";
import { LocalSimilarity } from "./LocalSimilarity";

export interface SimilarQuotes {
  /** Does the indexing that the first ranking needs, without blocking the event loop. */
  prepareIndex(): Promise<void>;
  /** Resolves to undefined when no quote outside `excludedIds` scores above 0. */
  findMostSimilarId(quoteId: string, excludedIds: ReadonlySet<string>): Promise<string | undefined>;
}

export function createSimilarQuotes({ journal }: { journal: Journal }): SimilarQuotes {
  const localSimilarity = new LocalSimilarity(journal);
  return {
    prepareIndex: () => localSimilarity.prepareIndex(),
    async findMostSimilarId(quoteId, excludedIds) {
      await localSimilarity.prepareIndex();
      return localSimilarity.findSimilarIds(quoteId, 1, excludedIds)[0];
    },
  };
}
