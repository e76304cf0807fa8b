import { RECORD_TYPES } from "@/constants/recordTypes";
import { countUtf8Bytes } from "@/services/text/countUtf8Bytes";
import { hashText } from "@/services/text/hashText";
import type { StoredRecord } from "@/types/records";
import { BUCKET_KEYS } from "./storageKeys";
import { parseValue, serializeValue } from "./storedValue";

const MAX_BUCKET_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The 32-bit FNV-1a hash of `id`, modulo the bucket count. Part of the storage format. */
export function getBucketIndex(id: string): number {
  return hashText(id) % BUCKET_KEYS.length;
}

/** Returns the non-empty groups of `items` that share a bucket, in bucket order. */
export function groupByBucket<Item>(items: Item[], getId: (item: Item) => string): Item[][] {
  const groups = BUCKET_KEYS.map((): Item[] => []);
  for (const item of items) groups[getBucketIndex(getId(item))].push(item);
  return groups.filter((group) => group.length > 0);
}

/** Throws instead of returning a value that is too large for Android to read back. */
export function serializeBucket(records: StoredRecord[]): string {
  const value = serializeValue(records);
  const canExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_BUCKET_BYTES;
  if (canExceedLimit && countUtf8Bytes(value) > MAX_BUCKET_BYTES) {
    throw new Error(`The bucket exceeds ${MAX_BUCKET_BYTES} bytes.`);
  }
  return value;
}

export function parseBucket(value: string | null): StoredRecord[] {
  if (value === null) return [];
  const records = parseValue<StoredRecord[]>(value);
  // Records are validated before they are written; a full validation here would slow the launch.
  if (
    !records.every(({ type, data }) => RECORD_TYPES.includes(type) && typeof data.id === "string")
  ) {
    throw new Error("The bucket holds a record without a known type and an id.");
  }
  return records;
}
