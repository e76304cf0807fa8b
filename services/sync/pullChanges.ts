import { decodeNewRecords, mergeCloudRecords, type DecodedRecord } from "./mergeCloudRecords";
import { listStoredRecords } from "./storedRecords";
import type { SyncContext } from "./syncContext";

// One page touches most buckets, so storing each page would rewrite the journal once per page.
// Buffering pages up to a fraction of the journal's size keeps the total work linear.
const BUFFER_FRACTION = 0.5;

/** Merges every page after the saved cursor. Pages pulled before a failure are kept. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullBufferedPages(context);
}

/** Pulls until the buffer is full, and stores it. Returns true when the store has more pages. */
async function pullBufferedPages(context: SyncContext): Promise<boolean> {
  const { journal, connection, checkpointStore, appVersion } = context;
  let { cursor, skippedByAppVersion } = checkpointStore.getCheckpoint();
  const buffer: DecodedRecord[] = [];
  let pulledCount = 0;
  let bufferCapacity: number | undefined;
  try {
    do {
      const page = await connection.pullRecords(cursor);
      const decodedPage = decodeNewRecords(journal.records, page.records);
      buffer.push(...decodedPage.decodedRecords);
      if (decodedPage.hasUnreadableRecords) skippedByAppVersion = appVersion;
      cursor = page.cursor;
      pulledCount += page.records.length;
      if (!page.hasMore) return false;
      bufferCapacity ??= listStoredRecords(journal.records).length * BUFFER_FRACTION;
    } while (pulledCount < bufferCapacity);
    return true;
  } finally {
    await mergeCloudRecords(context, buffer);
    await checkpointStore.updateCheckpoint({ cursor, skippedByAppVersion });
  }
}
