import { isDeletionMarker } from "@/services/journal/deletionMarker";
import type { Journal } from "@/services/journal/journal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { isSameVersion, mergeRecords } from "@/services/journal/mergeRecords";
import { wrapRecords } from "@/services/journal/recordVersions";
import type { CloudRecord } from "@/types/cloudStore";
import type { JournalRecord, Reflection, StoredRecord } from "@/types/records";
import { decodePayload } from "./cloudPayload";
import { groupByKey } from "./groupByKey";
import { findStoredRecord } from "./storedRecords";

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

export function mergeCloudRecords(journal: Journal, decoded: DecodedRecord[]): Promise<void> {
  return journal.runWrite(async ({ records, saveRecords, writeRecords }) => {
    const mergeAll = (): MergedRecord[] =>
      groupByKey(decoded).map((versions) => mergeVersions(records, versions));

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
function mergeVersions(records: JournalRecords, versions: DecodedRecord[]): MergedRecord {
  const firstRecord = versions[0].record;
  const localRecord = records.getStored(firstRecord.type, firstRecord.data.id);
  const conflictReflections: Reflection[] = [];
  let merged: JournalRecord = localRecord ?? firstRecord;
  for (const { record } of versions) {
    if (isSameVersion(merged, record)) continue;
    const result = mergeRecords(merged, record);
    merged = result.record;
    if (result.conflictReflection) conflictReflections.push(result.conflictReflection);
  }

  const isOutdated = ({ record }: DecodedRecord): boolean => !isSameVersion(merged, record);
  // A store can hold older versions beside a marker, and only a purge erases their content.
  const isDirty = isDeletionMarker(merged.data)
    ? localRecord?.isDirty || versions.some(isOutdated)
    : versions.every(isOutdated);
  const cloudVersion = versions[versions.length - 1].version;
  return { storedRecord: { ...merged, isDirty, cloudVersion }, conflictReflections };
}
