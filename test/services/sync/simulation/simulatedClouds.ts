import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { createDirectoryCloudStore } from "@/services/sync/directory/directoryCloudStore";
import type { SyncDirectory } from "@/services/sync/directory/syncDirectory";
import type { CloudRecord, CloudStore } from "@/types/cloudStore";
import type { Fault } from "./scenario";

export interface SimulatedCloud {
  /** Returns the store of one launch of one device. */
  createStore(deviceIndex: number): CloudStore;
  /** Runs before each sync of a device. */
  prepareSync?(deviceIndex: number, fault?: Fault): void;
  deleteRecords(): void;
  listRecords(): CloudRecord[];
}

export function createZoneCloud(): SimulatedCloud {
  const store = new FakeCloudStore();
  store.pageSize = 3;
  return {
    createStore: () => store,
    deleteRecords: () => store.deleteZone(),
    listRecords: () => store.listRecords(),
  };
}

/** Each device has its own copy of the directory, which a sync app updates late or partially. */
export function createDirectoryCloud(generateId: () => string): SimulatedCloud {
  const serverFiles = new Map<string, string>();
  const filesByDevice: Map<string, string>[] = [];

  const openDirectory = (deviceIndex: number): SyncDirectory => ({
    id: "directory",
    isAccessible: async () => true,
    listFiles: async () => Array.from(filesByDevice[deviceIndex].keys()).sort(),
    readFile: async (name) => filesByDevice[deviceIndex].get(name)!,
    async createFile(name, content) {
      for (const files of [filesByDevice[deviceIndex], serverFiles]) files.set(name, content);
      return name;
    },
    async deleteFile(name) {
      for (const files of [filesByDevice[deviceIndex], serverFiles]) files.delete(name);
    },
  });

  return {
    createStore: (deviceIndex) =>
      createDirectoryCloudStore({
        openDirectory: async () => openDirectory(deviceIndex),
        generateId,
      }),
    prepareSync(deviceIndex, fault) {
      if (fault === "delayedFiles") return;
      const files = new Map(serverFiles);
      for (const [name, content] of files) {
        if (fault !== "truncatedFiles" || filesByDevice[deviceIndex].has(name)) continue;
        files.set(name, content.slice(0, content.length / 2));
      }
      filesByDevice[deviceIndex] = files;
    },
    deleteRecords() {
      for (const files of [...filesByDevice, serverFiles]) files.clear();
    },
    listRecords: () =>
      Array.from(serverFiles.values()).flatMap((content) => JSON.parse(content).records),
  };
}
