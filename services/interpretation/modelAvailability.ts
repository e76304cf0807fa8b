import { createStore, type StoreApi } from "zustand/vanilla";
import { createTaskQueue } from "@/services/taskQueue";
import type { AppLifecycle } from "@/types/appLifecycle";
import type { LocalModel } from "@/types/localModel";

interface ModelAvailability {
  /** False until the first check completes. */
  isAvailable: boolean;
}

export interface ModelAvailabilityStore extends Omit<StoreApi<ModelAvailability>, "setState"> {
  /** Notifies subscribers even when the result is unchanged. A failed check means unavailable. */
  refreshAvailability(): Promise<void>;
  /** Checks now and on each return to the foreground. Returns a function that stops the checks. */
  start(): () => void;
}

interface ModelAvailabilityOptions {
  localModel: LocalModel;
  appLifecycle: AppLifecycle;
}

export function createModelAvailabilityStore({
  localModel,
  appLifecycle,
}: ModelAvailabilityOptions): ModelAvailabilityStore {
  const { setState, ...store } = createStore<ModelAvailability>(() => ({ isAvailable: false }));
  const enqueueTask = createTaskQueue();

  function refreshAvailability(): Promise<void> {
    return enqueueTask(async () => {
      setState({ isAvailable: await localModel.isAvailable().catch(() => false) });
    });
  }

  return {
    ...store,
    refreshAvailability,
    start() {
      void refreshAvailability();
      return appLifecycle.subscribe((status) => {
        if (status === "active") void refreshAvailability();
      });
    },
  };
}
