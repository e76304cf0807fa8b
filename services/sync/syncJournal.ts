import { CloudStoreError } from "./CloudStoreError";
import { pullChanges } from "./pullChanges";
import { purgeExpiredTombstones } from "./purgeTombstones";
import { pushChanges } from "./pushChanges";
import { listStoredRecords } from "./storedRecords";
import type { SyncContext } from "./syncContext";

// Ends a run in which records keep changing. Each such change schedules another run.
const MAX_PUSH_COUNT = 4;

/** Pulls, merges and pushes until nothing is left to send. */
export async function syncJournal(context: SyncContext): Promise<void> {
  await verifyAccount(context);
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!(error instanceof CloudStoreError && error.code === "cursorExpired")) throw error;
    // The store may have been recreated, so it may lack records that it once acknowledged.
    await resetSyncState(context);
    await exchangeChanges(context);
  }
}

/** Makes the next sync merge the whole journal with the connected account. Deletes nothing. */
export async function resetSyncState(context: SyncContext): Promise<void> {
  const { journal, connection, checkpointStore } = context;
  await journal.runWrite(({ records, writeRecords }) => {
    const syncState = { isDirty: true, cloudVersion: undefined };
    return writeRecords(listStoredRecords(records).map((record) => ({ ...record, ...syncState })));
  });
  // Saved last, so that an interrupted reset is detected and repeated.
  await checkpointStore.updateCheckpoint({
    accountId: connection.accountId,
    cursor: undefined,
    skippedByAppVersion: undefined,
  });
}

/** Adopts the first account that this device connects to, and rejects any other. */
async function verifyAccount({ connection, checkpointStore }: SyncContext): Promise<void> {
  const { accountId = connection.accountId } = checkpointStore.getCheckpoint();
  if (accountId !== connection.accountId) throw new CloudStoreError("accountChanged");
  await checkpointStore.updateCheckpoint({ accountId });
}

async function exchangeChanges(context: SyncContext): Promise<void> {
  await pullChanges(context);
  await pullSkippedRecords(context);
  for (let pushCount = 0; pushCount < MAX_PUSH_COUNT; pushCount++) {
    await purgeExpiredTombstones(context, "synced");
    if (!(await pushChanges(context))) return;
    // Moves the cursor past this device's own writes, so that the next run has none to pull.
    await pullChanges(context);
  }
}

/**
 * Pulls everything again when an earlier app version skipped a record. Must follow a pull with the
 * saved cursor, because only that one detects a deleted cloud.
 */
async function pullSkippedRecords(context: SyncContext): Promise<void> {
  const { checkpointStore, appVersion } = context;
  const { skippedByAppVersion } = checkpointStore.getCheckpoint();
  if (skippedByAppVersion === undefined || skippedByAppVersion === appVersion) return;
  await checkpointStore.updateCheckpoint({ cursor: undefined, skippedByAppVersion: undefined });
  await pullChanges(context);
}
