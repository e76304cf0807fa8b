import { groupByBucket } from "@/services/storage/buckets";
import type { OutgoingRecord } from "@/types/cloudStore";
import type { StoredRecord } from "@/types/records";
import { encodePayload, getRecordKey } from "./cloudPayload";

const MAX_BATCH_RECORD_COUNT = 200;
// In UTF-16 code units, which keeps a batch under 1 MB of UTF-8.
const MAX_BATCH_PAYLOAD_LENGTH = 300_000;

interface PushBatch {
  storedRecords: StoredRecord[];
  /** The encoded `storedRecords`, in the same order. */
  outgoingRecords: OutgoingRecord[];
}

/** Encodes one batch at a time, so that a large journal never blocks the event loop. */
export function* createPushBatches(records: StoredRecord[]): Generator<PushBatch> {
  let batch: PushBatch = { storedRecords: [], outgoingRecords: [] };
  let payloadLength = 0;
  // In bucket order, acknowledging a batch rewrites a few buckets instead of most of them.
  for (const record of groupByBucket(records, ({ data }) => data.id).flat()) {
    const payload = encodePayload(record);
    const baseVersion = record.cloudVersion;
    batch.storedRecords.push(record);
    batch.outgoingRecords.push({ key: getRecordKey(record), payload, baseVersion });
    payloadLength += payload.length;
    if (
      batch.storedRecords.length === MAX_BATCH_RECORD_COUNT ||
      payloadLength >= MAX_BATCH_PAYLOAD_LENGTH
    ) {
      yield batch;
      batch = { storedRecords: [], outgoingRecords: [] };
      payloadLength = 0;
    }
  }
  if (batch.storedRecords.length > 0) yield batch;
}
