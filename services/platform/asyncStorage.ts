import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/types/storage";

// After one failed read of a value's file, iOS reports its key as missing until the app restarts.
// A retry would then open the journal without that bucket, and a later write would replace it.
const failedKeys = new Set<string>();

export const asyncStorage: KeyValueStorage = {
  async readValues(keys) {
    const entries = await AsyncStorage.multiGet(keys, recordFailedKeys);
    return entries.map(([key, value]) => {
      if (typeof value === "string") return value;
      if (failedKeys.has(key)) throw new Error(`The key ${key} is missing after a failed read.`);
      return null;
    });
  },
  // `multiSet` rejects with an array of errors, one per key.
  writeValues: (entries) =>
    AsyncStorage.multiSet(entries).catch((errors) => {
      throw new Error(`multiSet failed: ${errors}`);
    }),
};

/** The callback of `multiGet` receives every error; its promise rejects with only the first. */
function recordFailedKeys(errors?: readonly ((Error & { key?: string }) | null)[] | null): void {
  for (const error of errors ?? []) if (error?.key) failedKeys.add(error.key);
}
