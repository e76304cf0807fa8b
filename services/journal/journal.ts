import { createStore, type StoreApi } from "zustand/vanilla";
import { RECORD_TYPES } from "@/constants/recordTypes";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import {
  getBucketIndex,
  groupByBucket,
  parseBucket,
  serializeBucket,
} from "@/services/storage/buckets";
import { BUCKET_KEYS } from "@/services/storage/storageKeys";
import { createTaskQueue } from "@/services/taskQueue";
import type { JournalRecord, RecordType, StoredRecord } from "@/types/records";
import type { KeyValueStorage } from "@/types/storage";
import { JournalRecords } from "./JournalRecords";

// Bounds the time for which serialization blocks the event loop during a large write.
const BUCKETS_PER_WRITE = 16;

export interface JournalServices {
  storage: KeyValueStorage;
  getNow(): Date;
  generateId(): string;
}

/** `previous.data === current.data` when only the sync state changed. */
export interface RecordChange {
  previous: StoredRecord | undefined;
  current: StoredRecord;
}

/** Receives the written fraction, from 0 to 1. The write waits for a returned promise. */
type ProgressListener = (fraction: number) => void | Promise<void>;

/**
 * Exclusive write access. The records of one call can reach storage in any order, and only some
 * may after a crash: records that must be stored first go in an earlier call.
 */
export interface JournalWriter {
  records: JournalRecords;
  now: Date;
  generateId(): string;
  /** Stores local changes: each record becomes dirty and keeps its `cloudVersion`. */
  saveRecords(records: JournalRecord[], onProgress?: ProgressListener): Promise<void>;
  /** Stores records with the given sync state. */
  writeRecords(records: StoredRecord[], onProgress?: ProgressListener): Promise<void>;
}

export interface Journal {
  records: JournalRecords;
  /** Publishes the changes of each write, after they are in storage and in `records`. */
  changeStore: StoreApi<{ changes: RecordChange[] }>;
  /** Runs `task` after every earlier task. `task` must not await another `runWrite` call. */
  runWrite<Result>(task: (writer: JournalWriter) => Promise<Result>): Promise<Result>;
}

/** Rejects when any bucket is unreadable, so that a partial journal is never shown or written. */
export async function loadJournal(services: JournalServices): Promise<Journal> {
  const { storage, getNow, generateId } = services;
  const buckets = (await storage.readValues(BUCKET_KEYS)).map(parseBucket);
  const records = new JournalRecords();
  for (const bucket of buckets) for (const record of bucket) records.setStored(record);

  const changeStore = createStore<{ changes: RecordChange[] }>(() => ({ changes: [] }));
  const enqueueTask = createTaskQueue();

  async function writeRecords(
    storedRecords: StoredRecord[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    const updates = planBucketUpdates(storedRecords, buckets, records);
    const writtenUpdates: BucketUpdate[] = [];
    try {
      for (const batch of splitIntoBatches(updates, BUCKETS_PER_WRITE)) {
        await storage.writeValues(
          batch.map(({ bucketIndex, bucket }) => [
            BUCKET_KEYS[bucketIndex],
            serializeBucket(bucket),
          ]),
        );
        writtenUpdates.push(...batch);
        await onProgress?.(writtenUpdates.length / updates.length);
      }
    } finally {
      publishUpdates(writtenUpdates);
    }
  }

  function publishUpdates(updates: BucketUpdate[]): void {
    if (updates.length === 0) return;
    for (const { bucketIndex, bucket } of updates) buckets[bucketIndex] = bucket;
    const changes = updates.flatMap((update) => update.changes);
    for (const { current } of changes) records.setStored(current);
    changeStore.setState({ changes });
  }

  function saveRecords(
    changedRecords: JournalRecord[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    return writeRecords(changedRecords.map(markDirty), onProgress);
  }

  function markDirty<Type extends RecordType>({
    type,
    data,
  }: JournalRecord<Type>): StoredRecord<Type> {
    const cloudVersion = records.getStored(type, data.id)?.cloudVersion;
    return { type, data, isDirty: true, cloudVersion };
  }

  return {
    records,
    changeStore,
    runWrite: (task) =>
      enqueueTask(() => task({ records, now: getNow(), generateId, saveRecords, writeRecords })),
  };
}

interface BucketUpdate {
  bucketIndex: number;
  bucket: StoredRecord[];
  changes: RecordChange[];
}

/** Returns the new content of each affected bucket. The last version of a repeated record wins. */
function planBucketUpdates(
  storedRecords: StoredRecord[],
  buckets: StoredRecord[][],
  records: JournalRecords,
): BucketUpdate[] {
  const changes = listLastVersions(storedRecords).map((current) => ({
    previous: records.getStored(current.type, current.data.id),
    current,
  }));
  return groupByBucket(changes, ({ current }) => current.data.id).map((bucketChanges) => {
    const bucketIndex = getBucketIndex(bucketChanges[0].current.data.id);
    const replacedRecords = new Set(bucketChanges.map(({ previous }) => previous));
    const bucket = buckets[bucketIndex]
      .filter((record) => !replacedRecords.has(record))
      .concat(bucketChanges.map(({ current }) => current));
    return { bucketIndex, bucket, changes: bucketChanges };
  });
}

function listLastVersions(storedRecords: StoredRecord[]): StoredRecord[] {
  return RECORD_TYPES.flatMap((type) => {
    const recordsById = new Map<string, StoredRecord>();
    storedRecords.forEach((record) => {
      if (record.type === type) recordsById.set(record.data.id, record);
    });
    return [...recordsById.values()];
  });
}
