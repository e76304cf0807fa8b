import type { JournalRecords } from "@/services/journal/JournalRecords";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import { getBucketIndex } from "@/services/storage/buckets";
import { BUCKET_KEYS } from "@/services/storage/storageKeys";
import { hashText } from "@/services/text/hashText";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import type { KeyValueStorage } from "@/types/storage";
import { calculateCosineSimilarity } from "./quantizedVector";
import type { QuoteScores } from "./selectTopIds";
import { readVectorBucket, writeVectorBucket, type QuoteVector } from "./vectorBuckets";

// Vectors processed between two yields. Each batch takes less than a frame without a JIT.
const LOAD_BATCH_SIZE = 100;
const SCORE_BATCH_SIZE = 500;

/** The quotes' vectors in memory, stored in buckets by the same id hash as the journal. */
export class VectorIndex {
  private readonly vectorsByQuoteId = new Map<string, QuoteVector>();
  private readonly buckets = BUCKET_KEYS.map(() => new Map<string, QuoteVector>());
  private readonly dirtyBucketIndexes = new Set<number>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads the stored vectors, and discards those whose quote was deleted or has another text. */
  async loadVectors(records: JournalRecords): Promise<void> {
    let batchSize = 0;
    for (const bucketIndex of this.buckets.keys()) {
      const vectors = await readVectorBucket(this.storage, bucketIndex);
      for (const vector of vectors) {
        const quote = records.getLiveQuote(vector.quoteId);
        const isCurrent = quote !== undefined && hashText(quote.text) === vector.textHash;
        if (isCurrent) this.addToBucket(bucketIndex, vector);
        else this.dirtyBucketIndexes.add(bucketIndex);
      }
      batchSize += vectors.length;
      if (batchSize >= LOAD_BATCH_SIZE) {
        batchSize = 0;
        await yieldToEventLoop();
      }
    }
  }

  /** Writes the bucket if it changed. After a failed write it stays dirty, and usable in memory. */
  async saveBucket(bucketIndex: number): Promise<void> {
    if (!this.dirtyBucketIndexes.delete(bucketIndex)) return;
    try {
      await writeVectorBucket(this.storage, bucketIndex, [...this.buckets[bucketIndex].values()]);
    } catch {
      this.dirtyBucketIndexes.add(bucketIndex);
    }
  }

  async saveDirtyBuckets(): Promise<void> {
    for (const bucketIndex of [...this.dirtyBucketIndexes]) await this.saveBucket(bucketIndex);
  }

  getVector(quoteId: string): QuoteVector | undefined {
    return this.vectorsByQuoteId.get(quoteId);
  }

  listVectors(): QuoteVector[] {
    return Array.from(this.vectorsByQuoteId.values());
  }

  setVector(vector: QuoteVector): void {
    const bucketIndex = getBucketIndex(vector.quoteId);
    this.addToBucket(bucketIndex, vector);
    this.dirtyBucketIndexes.add(bucketIndex);
  }

  deleteVector(quoteId: string): void {
    if (!this.vectorsByQuoteId.delete(quoteId)) return;
    const bucketIndex = getBucketIndex(quoteId);
    this.buckets[bucketIndex].delete(quoteId);
    this.dirtyBucketIndexes.add(bucketIndex);
  }

  /** Scores the other quotes of the same language and revision; none if the quote has no vector. */
  async scoreQuotes(quoteId: string): Promise<QuoteScores> {
    const quoteIds: string[] = [];
    const scores: number[] = [];
    const query = this.getVector(quoteId);
    if (!query) return { quoteIds, scores };

    const batches = splitIntoBatches(this.listVectors(), SCORE_BATCH_SIZE);
    for (const [batchIndex, vectors] of batches.entries()) {
      if (batchIndex > 0) await yieldToEventLoop();
      for (const vector of vectors) {
        if (vector === query || !isSameModel(vector, query)) continue;
        quoteIds.push(vector.quoteId);
        scores.push(calculateCosineSimilarity(query, vector));
      }
    }
    return { quoteIds, scores };
  }

  private addToBucket(bucketIndex: number, vector: QuoteVector): void {
    this.vectorsByQuoteId.set(vector.quoteId, vector);
    this.buckets[bucketIndex].set(vector.quoteId, vector);
  }
}

function isSameModel(left: QuoteVector, right: QuoteVector): boolean {
  return left.language === right.language && left.revision === right.revision;
}
