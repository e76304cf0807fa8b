import { createStore } from "zustand/vanilla";
import type { AppStatus } from "@/types/appLifecycle";

export function createFakeAppLifecycle() {
  const store = createStore<AppStatus>(() => "active");
  return {
    getStatus: store.getState,
    subscribe: store.subscribe,
    setStatus: (status: AppStatus) => store.setState(status),
  };
}
