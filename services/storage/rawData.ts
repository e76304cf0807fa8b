import type { KeyValueStorage } from "@/types/storage";
import { BUCKET_KEYS, DRAFTS_KEY, SETTINGS_KEY } from "./storageKeys";

export const RAW_DATA_FORMAT = "keepline-raw-data";

/** Returns a JSON file with every stored value, unparsed, and the keys whose read failed. */
export async function createRawDataFile(storage: KeyValueStorage): Promise<string> {
  const values: Record<string, string> = {};
  const unreadableKeys: string[] = [];
  // One key per read, so that one failing key does not hide the others.
  for (const key of [SETTINGS_KEY, DRAFTS_KEY, ...BUCKET_KEYS]) {
    try {
      const [value] = await storage.readValues([key]);
      if (value !== null) values[key] = value.trimEnd();
    } catch {
      unreadableKeys.push(key);
    }
  }
  return JSON.stringify({ format: RAW_DATA_FORMAT, values, unreadableKeys });
}
