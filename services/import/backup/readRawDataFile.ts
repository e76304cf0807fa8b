import { parseBucket } from "@/services/storage/buckets";
import { BUCKET_KEYS } from "@/services/storage/storageKeys";
import { NewerSchemaError } from "@/services/storage/storedValue";
import type { StoredRecord } from "@/types/records";
import type { EntryReport } from "../external/externalFile";
import { isJsonObject, type JsonObject } from "../external/table/jsonValues";
import type { ProgressListener } from "../progress";
import { NewerVersionError } from "./NewerVersionError";
import { type BackupFile, readBackupRecords, type UncheckedRecord } from "./readBackupRecords";

/** Reads the live records of the readable buckets in a file from `createRawDataFiles`. */
export async function readRawDataFile(
  json: JsonObject,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const values = isJsonObject(json.values) ? json.values : {};
  const unreadableKeys = Array.isArray(json.unreadableKeys) ? json.unreadableKeys : [];
  const liveRecords: UncheckedRecord[] = [];
  const bucketReports: EntryReport[] = [];

  BUCKET_KEYS.forEach((key, bucketIndex) => {
    const bucket = unreadableKeys.includes(key) ? undefined : tryParseBucket(values[key]);
    if (!bucket) {
      bucketReports.push({
        label: `Part ${bucketIndex + 1} of ${BUCKET_KEYS.length}`,
        reason: "This part of the journal is damaged and can’t be read.",
      });
    }
    for (const { type, data } of bucket ?? []) {
      if (!data.deletedAt) liveRecords.push({ type, value: data });
    }
  });

  const file = await readBackupRecords(liveRecords, onProgress);
  return {
    ...file,
    format: "rawData",
    // A reflection is recovered even when its quote was in a damaged bucket.
    parentQuoteIds: file.parentQuoteIds.concat(file.reflections.map(({ quoteId }) => quoteId)),
    invalid: bucketReports.concat(file.invalid),
  };
}

function tryParseBucket(value: unknown): StoredRecord[] | undefined {
  try {
    return parseBucket(value === undefined ? null : String(value));
  } catch (error) {
    if (error instanceof NewerSchemaError) throw new NewerVersionError();
    return undefined;
  }
}
