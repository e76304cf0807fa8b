import type { CloudPage, CloudRecord } from "@/types/cloudStore";
import { CloudStoreError } from "../CloudStoreError";
import {
  listRecordFileIds,
  sumPayloadLengths,
  type FileLengths,
  type SyncFiles,
} from "./SyncFiles";

// A page ends with the file that reaches this length.
const PAGE_PAYLOAD_LENGTH = 300_000;

/** Reads files that `cursor` does not list. The cursor is the serialized `FileLengths`. */
export async function pullFiles(files: SyncFiles, cursor = "[]"): Promise<CloudPage> {
  const previousLengths: FileLengths = new Map(JSON.parse(cursor));
  const fileIds = await files.directory.listFiles();
  const lengths = new Map(Array.from(previousLengths).filter(([id]) => fileIds.includes(id)));
  const newFileIds = fileIds.filter((fileId) => !lengths.has(fileId));

  if (listRecordFileIds(previousLengths).length > 0 && listRecordFileIds(lengths).length === 0) {
    // No pulled file is left. New files may come from a device that lacks this device's records.
    throw new CloudStoreError(newFileIds.length > 0 ? "cursorExpired" : "cloudDeleted");
  }

  let records: CloudRecord[] = [];
  let fileIndex = 0;
  while (fileIndex < newFileIds.length && sumPayloadLengths(records) < PAGE_PAYLOAD_LENGTH) {
    const fileId = newFileIds[fileIndex++];
    // A file that is still being written or copied stays out of the cursor, and is read again later.
    const fileRecords = await files.readRecords(fileId).catch(() => undefined);
    if (!fileRecords) continue;
    lengths.set(fileId, sumPayloadLengths(fileRecords));
    records = records.concat(fileRecords);
  }

  files.lengths = lengths;
  const hasMore = fileIndex < newFileIds.length;
  return { records, cursor: JSON.stringify(Array.from(lengths)), hasMore };
}
