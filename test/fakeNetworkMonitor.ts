import { createStore } from "zustand/vanilla";

export function createFakeNetworkMonitor() {
  const store = createStore<boolean>(() => true);
  return {
    isOnline: async () => store.getState(),
    subscribe: store.subscribe,
    setOnline: (isOnline: boolean) => store.setState(isOnline),
  };
}
