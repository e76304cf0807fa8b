import type { Journal, RecordChange } from "@/services/journal/journal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { getTagKey } from "@/services/journal/tagGroups";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import type { Quote, StoredRecord } from "@/types/records";
import { getContentWords } from "./contentWords";
import { JaccardIndex } from "./JaccardIndex";
import { selectTopIds, type QuoteScores } from "./selectTopIds";

const TAG_WEIGHT = 0.6;
const WORD_WEIGHT = 0.4;
const INDEX_BATCH_SIZE = 250;
const INDEXED_FIELDS = ["text", "author", "tagIds", "deletedAt"] as const;

/** Scores quotes by shared tags and words. Quotes are indexed on first use and after a change. */
export class LocalSimilarity {
  private readonly records: JournalRecords;
  private readonly tagIndex = new JaccardIndex();
  private readonly wordIndex = new JaccardIndex();
  private readonly slotsByQuoteId = new Map<string, number>();
  private readonly quoteIdsBySlot: string[] = [];
  /** Ids whose index entries are missing or outdated. Undefined until the first use. */
  private staleIds?: Set<string>;

  constructor(journal: Journal) {
    this.records = journal.records;
    journal.changeStore.subscribe(({ changes }) => this.markStale(changes));
  }

  /** Indexes the stale quotes in batches, so that a later `findSimilarIds` call has no backlog. */
  async prepareIndex(): Promise<void> {
    const batches = splitIntoBatches([...this.getStaleIds()], INDEX_BATCH_SIZE);
    for (const [batchIndex, quoteIds] of batches.entries()) {
      if (batchIndex > 0) await yieldToEventLoop();
      for (const quoteId of quoteIds) this.indexQuote(quoteId);
    }
  }

  /** Returns up to `limit` ids with a score above 0, best first; the smaller id wins a tie. */
  findSimilarIds(quoteId: string, limit: number, excludedIds?: ReadonlySet<string>): string[] {
    return selectTopIds(this.scoreQuotes(quoteId), limit, excludedIds);
  }

  /** The quote itself and deleted quotes score 0. */
  scoreQuotes(quoteId: string): QuoteScores {
    for (const staleId of this.getStaleIds()) this.indexQuote(staleId);
    const slot = this.slotsByQuoteId.get(quoteId);
    if (slot === undefined) return { quoteIds: [], scores: [] };

    const scores = new Float64Array(this.quoteIdsBySlot.length);
    this.tagIndex.addScores(slot, TAG_WEIGHT, scores);
    this.wordIndex.addScores(slot, WORD_WEIGHT, scores);
    scores[slot] = 0;
    return { quoteIds: this.quoteIdsBySlot, scores };
  }

  private getStaleIds(): Set<string> {
    this.staleIds ??= new Set(this.records.listLiveQuotes().map(({ id }) => id));
    return this.staleIds;
  }

  private markStale(changes: RecordChange[]): void {
    const { staleIds } = this;
    if (!staleIds) return;
    const changedTagIds = new Set<string>();
    for (const { previous, current } of changes) {
      if (previous?.data === current.data) continue;
      if (current.type === "quote" && !hasSameTerms(previous, current.data)) {
        staleIds.add(current.data.id);
      }
      if (current.type === "tag") changedTagIds.add(current.data.id);
    }
    if (changedTagIds.size === 0) return;
    const hasChangedTag = ({ tagIds }: Quote): boolean =>
      tagIds.some((id) => changedTagIds.has(id));
    for (const { id } of this.records.listLiveQuotes().filter(hasChangedTag)) staleIds.add(id);
  }

  private indexQuote(quoteId: string): void {
    if (!this.getStaleIds().delete(quoteId)) return;
    const slot = this.slotsByQuoteId.get(quoteId) ?? this.quoteIdsBySlot.length;
    this.slotsByQuoteId.set(quoteId, slot);
    this.quoteIdsBySlot[slot] = quoteId;

    const quote = this.records.getLiveQuote(quoteId);
    this.tagIndex.setTerms(
      slot,
      quote ? this.records.getTagNames(quote.tagIds).map(getTagKey) : [],
    );
    this.wordIndex.setTerms(slot, quote ? getContentWords(quote) : []);
  }
}

/** True after a favorite or a revisit, which therefore costs no indexing. */
function hasSameTerms(previous: StoredRecord | undefined, quote: Quote): boolean {
  return (
    previous?.type === "quote" &&
    INDEXED_FIELDS.every((field) => previous.data[field] === quote[field])
  );
}
