import type { KeyValueStorage } from "@/types/storage";
import { BUCKET_KEYS, DRAFTS_KEY, SETTINGS_KEY } from "./storageKeys";

export const RAW_DATA_FORMAT = "keepline-raw-data";

// At up to 3 bytes per UTF-16 code unit, a file stays below the import limit of 20 MB.
const MAX_FILE_LENGTH = 6_000_000;

/** Returns JSON files with every stored value, unparsed. The last lists the keys whose read failed. */
export async function createRawDataFiles(storage: KeyValueStorage): Promise<string[]> {
  const files: string[] = [];
  const unreadableKeys: string[] = [];
  let values: Record<string, string> = {};
  let valuesLength = 0;
  // One key per read, so that one failing key does not hide the others.
  for (const key of [SETTINGS_KEY, DRAFTS_KEY, ...BUCKET_KEYS]) {
    const [value] = await storage.readValues([key]).catch(() => [undefined]);
    if (value === undefined) unreadableKeys.push(key);
    if (typeof value !== "string") continue;
    if (valuesLength + value.length > MAX_FILE_LENGTH) {
      files.push(JSON.stringify({ format: RAW_DATA_FORMAT, values }));
      values = {};
      valuesLength = 0;
    }
    values[key] = value.trimEnd();
    valuesLength += value.length;
  }
  return [...files, JSON.stringify({ format: RAW_DATA_FORMAT, values, unreadableKeys })];
}
