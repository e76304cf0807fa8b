import { Platform } from "react-native";
import { getCloudStoreModule } from "@/modules/cloud-store";
import { createDirectoryCloudStore } from "@/services/sync/directory/directoryCloudStore";
import type { ChooseDirectory, CloudStore, NetworkMonitor } from "@/types/cloudStore";
import type { KeyValueStorage } from "@/types/storage";
import { createCloudKitStore } from "./cloudKitStore";
import { chooseSyncDirectory, openSyncDirectory } from "./documentDirectory";
import { networkMonitor } from "./networkMonitor";

interface PlatformCloud {
  cloudStore: CloudStore;
  networkMonitor: NetworkMonitor;
  /** Defined where sync goes through a directory. */
  chooseDirectory?: ChooseDirectory;
}

// The directory needs no connection of the app's own. Android can also report "offline" permanently
// to an app without the INTERNET permission, which release builds lack.
const ALWAYS_ONLINE_MONITOR: NetworkMonitor = {
  isOnline: async () => true,
  subscribe: () => () => undefined,
};

export function createPlatformCloud(services: {
  storage: KeyValueStorage;
  generateId(): string;
}): PlatformCloud {
  if (Platform.OS === "ios") {
    return { cloudStore: createCloudKitStore(getCloudStoreModule()), networkMonitor };
  }
  const { storage, generateId } = services;
  return {
    cloudStore: createDirectoryCloudStore({
      openDirectory: () => openSyncDirectory(storage),
      generateId,
    }),
    networkMonitor: ALWAYS_ONLINE_MONITOR,
    chooseDirectory: () => chooseSyncDirectory(storage),
  };
}
