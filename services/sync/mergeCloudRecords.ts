import { isDeletionMarker } from "@/services/journal/deletionMarker";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { isSameVersion, mergeRecords } from "@/services/journal/mergeRecords";
import { wrapRecords } from "@/services/journal/recordVersions";
import type { CloudRecord } from "@/types/cloudStore";
import type { JournalRecord, Reflection, StoredRecord } from "@/types/records";
import { decodePayload } from "./cloudPayload";
import { groupByKey } from "./groupByKey";
import { findStoredRecord } from "./storedRecords";
import type { SyncContext } from "./syncContext";

export interface DecodedRecord {
  key: string;
  version: string;
  record: JournalRecord;
}

interface MergedRecord {
  storedRecord: StoredRecord;
  conflictReflections: Reflection[];
}

/** Validates the versions among `cloudRecords` that this device has not merged or written. */
export function decodeNewRecords(
  records: JournalRecords,
  cloudRecords: CloudRecord[],
): { decodedRecords: DecodedRecord[]; hasUnreadableRecords: boolean } {
  const newRecords = cloudRecords.filter(
    ({ key, version }) => findStoredRecord(records, key)?.cloudVersion !== version,
  );
  const decodedRecords = newRecords.flatMap((cloudRecord) => {
    const record = decodePayload(cloudRecord);
    return record ? { key: cloudRecord.key, version: cloudRecord.version, record } : [];
  });
  return { decodedRecords, hasUnreadableRecords: decodedRecords.length < newRecords.length };
}

export function mergeCloudRecords(context: SyncContext, decoded: DecodedRecord[]): Promise<void> {
  return context.journal.runWrite(async ({ records, saveRecords, writeRecords }) => {
    const mergeAll = (): MergedRecord[] =>
      groupByKey(decoded).map((versions) => mergeVersions(context, versions));

    let mergedRecords = mergeAll();
    const newReflections = mergedRecords
      .flatMap(({ conflictReflections }) => conflictReflections)
      .filter(({ id }) => !records.getStored("reflection", id));
    if (newReflections.length > 0) {
      // Replaced text must be in storage before the record that replaces it.
      await saveRecords(wrapRecords("reflection", newReflections));
      // `decoded` may hold another device's version of one of these reflections.
      mergedRecords = mergeAll();
    }
    await writeRecords(mergedRecords.map(({ storedRecord }) => storedRecord));
  });
}

/** Merges the cloud's `versions` of one record with the local version, if there is one. */
function mergeVersions(context: SyncContext, versions: DecodedRecord[]): MergedRecord {
  const firstRecord = versions[0].record;
  const localRecord = context.journal.records.getStored(firstRecord.type, firstRecord.data.id);
  const conflictReflections: Reflection[] = [];
  let merged: JournalRecord = localRecord ?? firstRecord;
  for (const { record } of versions) {
    if (isSameVersion(merged, record)) continue;
    const result = mergeRecords(merged, record);
    merged = result.record;
    if (result.conflictReflection) conflictReflections.push(result.conflictReflection);
  }

  const cloudRecords = versions.map(({ record }) => record);
  // Such a store still holds the version that it acknowledged earlier.
  if (context.connection.keepsOlderVersions && localRecord?.isDirty === false) {
    cloudRecords.push(localRecord);
  }
  const isOutdated = (record: JournalRecord): boolean => !isSameVersion(merged, record);
  // A marker stays dirty until a purge has erased the content of every older version.
  const isDirty = isDeletionMarker(merged.data)
    ? localRecord?.isDirty || cloudRecords.some(isOutdated)
    : cloudRecords.every(isOutdated);
  const cloudVersion = versions[versions.length - 1].version;
  return { storedRecord: { ...merged, isDirty, cloudVersion }, conflictReflections };
}
