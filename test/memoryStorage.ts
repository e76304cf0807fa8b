import type { KeyValueStorage } from "@/types/storage";

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The number of values that can still be written. Later writes reject, as on a full disk. */
  remainingWriteCount = Infinity;

  async readValues(keys: string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async writeValues(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      if (this.remainingWriteCount <= 0) throw new Error("remainingWriteCount is 0.");
      this.remainingWriteCount--;
      this.values.set(key, value);
    }
  }
}
