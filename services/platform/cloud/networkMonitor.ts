import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkMonitor } from "@/types/cloudStore";

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also reports changes of signal strength, with an unchanged state.
      if (previousState && isSameState(previousState, state)) return;
      previousState = state;
      listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};

/** Ignores `isInternetReachable`, because a sync app can work on a local network. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

function isSameState(left: NetworkState, right: NetworkState): boolean {
  return (
    left.type === right.type &&
    left.isConnected === right.isConnected &&
    left.isInternetReachable === right.isInternetReachable
  );
}
