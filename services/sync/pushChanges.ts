import { isDeletionMarker } from "@/services/journal/deletionMarker";
import type { Journal } from "@/services/journal/journal";
import type { PushResult } from "@/types/cloudStore";
import type { StoredRecord } from "@/types/records";
import { CloudStoreError } from "./CloudStoreError";
import { decodeNewRecords, mergeCloudRecords } from "./mergeCloudRecords";
import { createPushBatches } from "./pushBatches";
import type { SyncContext } from "./syncContext";

/** Sends every dirty record once. Returns true when a record was saved or a conflict was merged. */
export async function pushChanges(context: SyncContext): Promise<boolean> {
  const { journal, connection } = context;
  const dirtyRecords = context.listPendingRecords().filter(({ isDirty }) => isDirty);
  const markers = dirtyRecords.filter(({ data }) => isDeletionMarker(data));
  const others = dirtyRecords.filter(({ data }) => !isDeletionMarker(data));
  const steps = [
    // Markers go first, because they free space in a full cloud.
    { records: markers, sendRecords: connection.purgeRecords },
    // Replaced text goes before the record that replaces it on the other devices.
    { records: others.filter(isConflictReflection), sendRecords: connection.pushRecords },
    {
      records: others.filter((record) => !isConflictReflection(record)),
      sendRecords: connection.pushRecords,
    },
  ];

  let hasProgress = false;
  let hasFailure = false;
  for (const { records, sendRecords } of steps) {
    for (const { storedRecords, outgoingRecords } of createPushBatches(records)) {
      const results = await sendRecords(outgoingRecords);
      const savedCount = await acknowledgeSavedRecords(journal, storedRecords, results);
      const mergedCount = await mergeConflicts(context, results);
      hasProgress ||= savedCount + mergedCount > 0;
      hasFailure ||= results.some(({ outcome }) => outcome === "failed");
    }
  }
  // Reported last, so that one failing record does not block the later batches.
  if (hasFailure) throw new CloudStoreError("temporary");
  return hasProgress;
}

function isConflictReflection({ type, data }: StoredRecord): boolean {
  return type === "reflection" && data.origin === "syncConflict";
}

function acknowledgeSavedRecords(
  journal: Journal,
  sentRecords: StoredRecord[],
  results: PushResult[],
): Promise<number> {
  return journal.runWrite(async ({ records, writeRecords }) => {
    const savedRecords = sentRecords.flatMap((sent, index) => {
      const result = results[index];
      if (result.outcome !== "saved") return [];
      const current = records.getStored(sent.type, sent.data.id) ?? sent;
      return { ...current, isDirty: current.data !== sent.data, cloudVersion: result.version };
    });
    await writeRecords(savedRecords);
    return savedRecords.length;
  });
}

/** The version of an unreadable cloud record is never stored, so no later push overwrites it. */
async function mergeConflicts(context: SyncContext, results: PushResult[]): Promise<number> {
  const cloudRecords = results.flatMap((result) =>
    result.outcome === "conflict" ? result.cloudRecord : [],
  );
  const { decodedRecords } = decodeNewRecords(context.journal.records, cloudRecords);
  await mergeCloudRecords(context, decodedRecords);
  return decodedRecords.length;
}
