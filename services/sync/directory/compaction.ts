import { isSameVersion, mergeRecords } from "@/services/journal/mergeRecords";
import type { CloudRecord } from "@/types/cloudStore";
import { decodePayload } from "../cloudPayload";
import { groupByKey } from "../groupByKey";
import { listRecordFileIds, type SyncFiles } from "./SyncFiles";

// Android queries the document provider once per listed file, so the file count must stay low.
const MAX_SMALL_FILE_COUNT = 8;
const SMALL_FILE_PAYLOAD_LENGTH = 500_000;

/** Once there are too many small files, replaces them with one that omits superseded versions. */
export async function compactSmallFiles(files: SyncFiles): Promise<void> {
  const smallFiles = Array.from(files.lengths)
    .filter(([, length]) => length > 0 && length < SMALL_FILE_PAYLOAD_LENGTH)
    .sort(([, leftLength], [, rightLength]) => rightLength - leftLength);
  if (smallFiles.length <= MAX_SMALL_FILE_COUNT) return;

  // The largest file stays, so that a few edits never rewrite a whole library.
  const fileIds = smallFiles.slice(1).map(([fileId]) => fileId);
  const records = (await Promise.all(fileIds.map((fileId) => files.readRecords(fileId)))).flat();
  await files.replaceFiles(fileIds, groupByKey(records).flatMap(removeSupersededVersions));
}

/** Replaces each file that holds content which one of `markers` supersedes. */
export async function eraseSupersededContent(
  files: SyncFiles,
  markers: CloudRecord[],
): Promise<void> {
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const isErased = (record: CloudRecord): boolean => {
    const marker = markersByKey.get(record.key);
    // A copy of the marker has no content, so it is no reason to replace a file.
    return marker !== undefined && isSuperseded(record, marker) && !isSuperseded(marker, record);
  };

  for (const fileId of listRecordFileIds(files.lengths)) {
    const keys = await files.readKeys(fileId);
    if (!markers.some(({ key }) => keys.has(key))) continue;
    const records = await files.readRecords(fileId);
    const keptRecords = records.filter((record) => !isErased(record));
    if (keptRecords.length < records.length) await files.replaceFiles([fileId], keptRecords);
  }
}

function removeSupersededVersions(versions: CloudRecord[]): CloudRecord[] {
  let keptVersions: CloudRecord[] = [];
  for (const version of versions) {
    if (keptVersions.some((kept) => isSuperseded(version, kept))) continue;
    keptVersions = [...keptVersions.filter((kept) => !isSuperseded(kept, version)), version];
  }
  return keptVersions;
}

/** True when merging `version` into `other` changes nothing. An unreadable version always stays. */
function isSuperseded(version: CloudRecord, other: CloudRecord): boolean {
  if (version.payload === other.payload) return true;
  const record = decodePayload(version);
  const otherRecord = decodePayload(other);
  if (!record || !otherRecord) return false;
  return isSameVersion(mergeRecords(record, otherRecord).record, otherRecord);
}
