import type { JournalRecords } from "@/services/journal/JournalRecords";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import { getBucketIndex, groupByBucket } from "@/services/storage/buckets";
import { createTaskQueue } from "@/services/taskQueue";
import { hashText } from "@/services/text/hashText";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import type { LocalModel, TextEmbedding } from "@/types/localModel";
import { quantizeVector } from "./quantizedVector";
import type { VectorIndex } from "./VectorIndex";

const EMBEDDING_BATCH_SIZE = 10;

interface QuoteEmbedderOptions {
  records: JournalRecords;
  localModel: LocalModel;
  vectorIndex: VectorIndex;
  /** Checked before each batch. */
  isEnabled(): boolean;
  /** Called after a pass that added vectors to `vectorIndex` or cleared the backlog. */
  onVectorsAdded(): void;
}

/** Keeps one vector per live quote in `vectorIndex`. Passes run in the background, one at a time. */
export class QuoteEmbedder {
  /** True while so many quotes lack a vector that a ranking by embedding would be misleading. */
  hasBacklog = true;
  /** False until the first pass, which finds the quotes without a vector by itself. */
  isTrackingQuotes = false;

  private readonly enqueueTask = createTaskQueue();
  private readonly revisionsByLanguage = new Map<string, number>();
  /** A quote in an unsupported language returns at each launch: a system update can add one. */
  private readonly pendingIds = new Set<string>();
  private isLoaded = false;
  private isPassQueued = false;

  constructor(private readonly options: QuoteEmbedderOptions) {}

  schedulePass(): void {
    if (this.isPassQueued) return;
    this.isPassQueued = true;
    void this.enqueueTask(async () => {
      this.isPassQueued = false;
      if (this.options.isEnabled()) await this.runPass();
    });
  }

  /** Call after the quotes were added, deleted, restored or given another text. */
  invalidateQuotes(quoteIds: string[]): void {
    for (const quoteId of quoteIds) {
      this.options.vectorIndex.deleteVector(quoteId);
      if (this.options.records.getLiveQuote(quoteId)) this.pendingIds.add(quoteId);
      else this.pendingIds.delete(quoteId);
    }
    this.schedulePass();
  }

  private async runPass(): Promise<void> {
    const { vectorIndex, isEnabled, onVectorsAdded } = this.options;
    if (!this.isLoaded) await this.loadVectors();
    const pendingIds = [...this.pendingIds];
    if (pendingIds.length > EMBEDDING_BATCH_SIZE) this.hasBacklog = true;

    // One bucket at a time, so that each is written once and an interrupted pass keeps its progress.
    for (const bucketIds of groupByBucket(pendingIds, (id) => id)) {
      for (const quoteIds of splitIntoBatches(bucketIds, EMBEDDING_BATCH_SIZE)) {
        await yieldToEventLoop();
        if (!isEnabled()) return;
        for (const quoteId of quoteIds) await this.embedQuote(quoteId);
      }
      await vectorIndex.saveBucket(getBucketIndex(bucketIds[0]));
    }
    await vectorIndex.saveDirtyBuckets();

    if (pendingIds.length === 0 && !this.hasBacklog) return;
    this.hasBacklog = false;
    onVectorsAdded();
  }

  private async loadVectors(): Promise<void> {
    const { records, vectorIndex } = this.options;
    this.isTrackingQuotes = true;
    await vectorIndex.loadVectors(records);
    this.isLoaded = true;
    // An interrupted change of revision leaves two in storage. The higher one is current.
    for (const { language, revision } of vectorIndex.listVectors()) {
      if (revision > (this.revisionsByLanguage.get(language) ?? -1)) {
        this.revisionsByLanguage.set(language, revision);
      }
    }
    this.deleteOtherRevisions();
    for (const { id } of records.listLiveQuotes()) {
      if (!vectorIndex.getVector(id)) this.pendingIds.add(id);
    }
  }

  private async embedQuote(quoteId: string): Promise<void> {
    const { records, localModel, vectorIndex } = this.options;
    const text = records.getLiveQuote(quoteId)?.text;
    if (text === undefined) return;
    let embedding: TextEmbedding | undefined;
    try {
      embedding = await localModel.embedText(text);
    } catch {
      // The quote stays pending for the next pass, and local scoring ranks it until then.
      return;
    }
    if (records.getLiveQuote(quoteId)?.text !== text) return;
    this.pendingIds.delete(quoteId);

    const vector = embedding && quantizeVector(embedding.vector);
    if (!embedding || !vector) return;
    const { language, revision } = embedding;
    vectorIndex.setVector({ quoteId, textHash: hashText(text), language, revision, ...vector });
    this.setRevision(language, revision);
  }

  private setRevision(language: string, revision: number): void {
    const previousRevision = this.revisionsByLanguage.get(language) ?? revision;
    this.revisionsByLanguage.set(language, revision);
    if (revision === previousRevision) return;
    this.deleteOtherRevisions();
    this.schedulePass();
  }

  private deleteOtherRevisions(): void {
    const { vectorIndex } = this.options;
    for (const { quoteId, language, revision } of vectorIndex.listVectors()) {
      if (revision === this.revisionsByLanguage.get(language)) continue;
      vectorIndex.deleteVector(quoteId);
      this.pendingIds.add(quoteId);
    }
  }
}
