import { DRAFTS_KEY } from "@/services/storage/storageKeys";
import { readValue, writeValue } from "@/services/storage/storedValue";
import { createTaskQueue } from "@/services/taskQueue";
import type { Draft } from "@/types/forms";
import type { KeyValueStorage } from "@/types/storage";

// At most 1 MB of UTF-8. Android can write a value above 2 MB, but cannot read it at the next launch.
const MAX_SERIALIZED_LENGTH = 330_000;

export interface DraftStore {
  listKeys(): string[];
  getDraft<Values>(key: string): Draft<Values> | undefined;
  /**
   * Stores `draft` under `key`, or removes the key when `draft` is undefined. A draft that is too
   * large to store leaves the previous one in place. Never rejects.
   */
  setDraft<Values>(key: string, draft: Draft<Values> | undefined): Promise<void>;
}

export async function loadDraftStore(storage: KeyValueStorage): Promise<DraftStore> {
  const drafts = (await readValue<Record<string, unknown>>(storage, DRAFTS_KEY)) ?? {};
  const enqueueTask = createTaskQueue();

  return {
    listKeys: () => Object.keys(drafts).filter((key) => drafts[key] !== undefined),
    getDraft: <Values>(key: string) => drafts[key] as Draft<Values> | undefined,
    async setDraft(key, draft) {
      if (drafts[key] === draft) return;
      if (JSON.stringify({ ...drafts, [key]: draft }).length > MAX_SERIALIZED_LENGTH) return;
      drafts[key] = draft;
      // The editor still holds the text after a failure, and reports it when Save fails too.
      await enqueueTask(() => writeValue(storage, DRAFTS_KEY, drafts)).catch(() => undefined);
    },
  };
}
