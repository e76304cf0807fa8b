import { readValue, writeValue } from "@/services/storage/storedValue";
import type { KeyValueStorage } from "@/types/storage";

const CHECKPOINT_KEY = "keepline:sync";

interface Checkpoint {
  /** The account that `cursor` and every `cloudVersion` belong to. Unset before the first sync. */
  accountId?: string;
  cursor?: string;
  /** The app version that skipped a cloud record because it could not read it. */
  skippedByAppVersion?: string;
}

export interface CheckpointStore {
  getCheckpoint(): Checkpoint;
  /** Writes `changes`. On rejection the checkpoint is unchanged. */
  updateCheckpoint(changes: Checkpoint): Promise<void>;
}

export async function loadCheckpointStore(storage: KeyValueStorage): Promise<CheckpointStore> {
  let checkpoint = (await readValue<Checkpoint>(storage, CHECKPOINT_KEY)) ?? {};
  return {
    getCheckpoint: () => checkpoint,
    async updateCheckpoint(changes) {
      const nextCheckpoint = { ...checkpoint, ...changes };
      if (JSON.stringify(nextCheckpoint) === JSON.stringify(checkpoint)) return;
      await writeValue(storage, CHECKPOINT_KEY, nextCheckpoint);
      checkpoint = nextCheckpoint;
    },
  };
}
