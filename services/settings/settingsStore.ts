import { createStore, type StoreApi } from "zustand/vanilla";
import { SETTINGS_KEY } from "@/services/storage/storageKeys";
import { readValue, writeValue } from "@/services/storage/storedValue";
import { createTaskQueue } from "@/services/taskQueue";
import type { Settings } from "@/types/settings";
import type { KeyValueStorage } from "@/types/storage";

const DEFAULT_SETTINGS: Settings = {
  appearance: "system",
  defaultRevisitMode: "weighted",
  syncEnabled: true,
  isReminderEnabled: false,
  reminderTime: { hour: 8, minute: 0 },
  isAppLockEnabled: false,
};

export interface SettingsStore extends Omit<StoreApi<Settings>, "setState"> {
  /** Writes `changes`, then publishes them. On rejection the state is unchanged. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const storedSettings = await readValue<Settings>(storage, SETTINGS_KEY);
  const { setState, ...store } = createStore(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  const enqueueTask = createTaskQueue();

  return {
    ...store,
    updateSettings: (changes) =>
      enqueueTask(async () => {
        await writeValue(storage, SETTINGS_KEY, { ...store.getState(), ...changes });
        setState(changes);
      }),
  };
}
