export interface KeyValueStorage {
  /** Returns one value per key, in order; null where the key does not exist. */
  readValues(keys: string[]): Promise<(string | null)[]>;
  /** Writes each entry atomically. After a rejection, any subset of `entries` may be written. */
  writeValues(entries: [key: string, value: string][]): Promise<void>;
}
