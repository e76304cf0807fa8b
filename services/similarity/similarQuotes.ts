import { createStore, type StoreApi } from "zustand/vanilla";
import type { ModelAvailabilityStore } from "@/services/interpretation/modelAvailability";
import type { Journal, RecordChange } from "@/services/journal/journal";
import type { LocalModel } from "@/types/localModel";
import type { StoredRecord } from "@/types/records";
import type { KeyValueStorage } from "@/types/storage";
import { EmbeddingSimilarity, MAX_SIMILAR_COUNT } from "./EmbeddingSimilarity";
import { LocalSimilarity } from "./LocalSimilarity";
import { QuoteEmbedder } from "./QuoteEmbedder";
import { VectorIndex } from "./VectorIndex";

export interface SimilarQuotes {
  /** `version` increases when quote texts or vectors change. Call `findSimilarIds` again then. */
  rankingStore: Omit<StoreApi<{ version: number }>, "setState">;
  /** Does the indexing that local scoring needs, without blocking the event loop. */
  prepareIndex(): Promise<void>;
  /** Resolves to the ids of at most 10 live quotes, most similar first. */
  findSimilarIds(quoteId: string): Promise<string[]>;
  /** Resolves to undefined when no quote outside `excludedIds` scores above 0. */
  findMostSimilarId(quoteId: string, excludedIds: ReadonlySet<string>): Promise<string | undefined>;
  /** Loads and computes vectors while the model is available. Returns a function that stops. */
  start(): () => void;
}

interface SimilarQuotesOptions {
  journal: Journal;
  storage: KeyValueStorage;
  localModel: LocalModel;
  modelAvailability: ModelAvailabilityStore;
  getNow(): Date;
}

/** Ranks by embedding where that gives a match, and by local scoring otherwise. */
export function createSimilarQuotes(options: SimilarQuotesOptions): SimilarQuotes {
  const { journal, storage, localModel, modelAvailability, getNow } = options;
  const { records } = journal;
  let isStarted = false;

  const rankingStore = createStore(() => ({ version: 0 }));
  const localSimilarity = new LocalSimilarity(journal);
  const vectorIndex = new VectorIndex(storage);
  const embeddingSimilarity = new EmbeddingSimilarity(vectorIndex, getNow);
  const embedder = new QuoteEmbedder({
    records,
    localModel,
    vectorIndex,
    isEnabled: () => isStarted && modelAvailability.getState().isAvailable,
    onVectorsAdded: invalidateRankings,
  });

  journal.changeStore.subscribe(({ changes }) => {
    if (!changes.some(isQuoteTextChange)) return;
    if (embedder.isTrackingQuotes) {
      const textChanges = changes.filter(isQuoteTextChange);
      embedder.invalidateQuotes(textChanges.map(({ current }) => current.data.id));
    }
    invalidateRankings();
  });

  function invalidateRankings(): void {
    embeddingSimilarity.invalidateCache();
    rankingStore.setState(({ version }) => ({ version: version + 1 }));
  }

  async function rankQuotes(
    quoteId: string,
    limit: number,
    excludedIds?: ReadonlySet<string>,
  ): Promise<string[]> {
    if (modelAvailability.getState().isAvailable && !embedder.hasBacklog) {
      const similarIds = await embeddingSimilarity.findSimilarIds(quoteId, excludedIds);
      // A quote can be deleted while the ranking yields.
      const liveIds = similarIds.filter((id) => records.getLiveQuote(id));
      if (liveIds.length > 0) return liveIds.slice(0, limit);
    }
    await localSimilarity.prepareIndex();
    return localSimilarity.findSimilarIds(quoteId, limit, excludedIds);
  }

  return {
    rankingStore,
    prepareIndex: () => localSimilarity.prepareIndex(),
    findSimilarIds: (quoteId) => rankQuotes(quoteId, MAX_SIMILAR_COUNT),
    async findMostSimilarId(quoteId, excludedIds) {
      return (await rankQuotes(quoteId, 1, excludedIds))[0];
    },
    start() {
      isStarted = true;
      embedder.schedulePass();
      // Each availability check also retries the quotes whose embedding failed.
      const unsubscribe = modelAvailability.subscribe(() => embedder.schedulePass());
      return () => {
        isStarted = false;
        unsubscribe();
      };
    },
  };
}

/** True when a quote was added, deleted, restored or given another text. */
function isQuoteTextChange({ previous, current }: RecordChange): boolean {
  return getLiveQuoteText(previous) !== getLiveQuoteText(current);
}

function getLiveQuoteText(record: StoredRecord | undefined): string | undefined {
  return record?.type === "quote" && !record.data.deletedAt ? record.data.text : undefined;
}
