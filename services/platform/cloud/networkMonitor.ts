import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkMonitor } from "@/types/cloudStore";

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};

/** An unknown state counts as connected, so that it cannot stop sync. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}
