import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { getCloudStoreModule } from "@/modules/cloud-store";
import { openSyncDirectory } from "@/services/platform/cloud/documentDirectory";
import { createPlatformCloud } from "@/services/platform/cloud/platformCloud";
import { MemoryStorage } from "@/test/memoryStorage";
import { createFakeCloudStoreModule } from "@/test/services/sync/fakeCloudStoreModule";
import { createSyncedPair } from "@/test/services/sync/syncDevice";
import { Directory, DIRECTORY_URI, documents, File } from "./fakeDocumentProvider";

jest.mock("expo-file-system", () => jest.requireActual("./fakeDocumentProvider"));
jest.mock("expo-network", () => ({ getNetworkStateAsync: async () => ({ isConnected: false }) }));
jest.mock("@/modules/cloud-store", () => ({ getCloudStoreModule: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  documents.clear();
});

function createCloud(platform: "ios" | "android", storage = new MemoryStorage()) {
  jest.replaceProperty(Platform, "OS", platform);
  return { storage, ...createPlatformCloud({ storage, generateId: randomUUID }) };
}

async function createCloudWithDirectory() {
  const cloud = createCloud("android");
  await cloud.chooseDirectory!();
  return { ...cloud, directory: (await openSyncDirectory(cloud.storage))! };
}

it("uses CloudKit, without a directory choice, on iOS", async () => {
  jest.mocked(getCloudStoreModule).mockReturnValue(createFakeCloudStoreModule());
  const { cloudStore, chooseDirectory } = createCloud("ios");
  expect(await cloudStore.getStatus()).toEqual({ isAvailable: true, accountId: "_user" });
  expect(chooseDirectory).toBeUndefined();
});

it("is offline on iOS when the system reports no network", async () => {
  expect(await createCloud("ios").networkMonitor.isOnline()).toBe(false);
});

describe("on Android", () => {
  it("stays online when the system reports no network", async () => {
    expect(await createCloud("android").networkMonitor.isOnline()).toBe(true);
  });

  it("remembers the chosen directory after a relaunch", async () => {
    const { storage } = await createCloudWithDirectory();
    const { cloudStore } = createCloud("android", storage);
    expect(await cloudStore.getStatus()).toEqual({ isAvailable: true, accountId: DIRECTORY_URI });
  });

  it("stays unavailable when the user cancels the picker", async () => {
    const { cloudStore, chooseDirectory } = createCloud("android");
    const error = Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" });
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(error);
    expect(await chooseDirectory!()).toBe(false);
    expect(await cloudStore.getStatus()).toEqual({ isAvailable: false, reason: "noDirectory" });
  });

  it("rejects when the choice cannot be stored", async () => {
    const { storage, chooseDirectory } = createCloud("android");
    storage.remainingWriteCount = 0;
    await expect(chooseDirectory!()).rejects.toThrow("remainingWriteCount");
  });

  it("syncs two journals through the document provider", async () => {
    const phoneCloud = await createCloudWithDirectory();
    const tabletCloud = await createCloudWithDirectory();
    const { tablet, quote } = await createSyncedPair(phoneCloud.cloudStore, tabletCloud.cloudStore);
    expect(tablet.records.listLiveQuotes()).toEqual([quote]);
  });

  it("lists the files that have a JSON extension or MIME type", async () => {
    const { directory } = await createCloudWithDirectory();
    documents.set("content://provider/1", { type: "application/json", content: "" });
    documents.set("content://provider/2.json", { type: "application/octet-stream", content: "" });
    documents.set("content://provider/3", { type: "video/mp4", content: "" });
    expect(await directory.listFiles()).toEqual([
      "content://provider/1",
      "content://provider/2.json",
    ]);
  });

  it("deletes a new file whose write failed", async () => {
    const { directory } = await createCloudWithDirectory();
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("ENOSPC");
    });
    await expect(directory.createFile("a.json", "{}")).rejects.toThrow("ENOSPC");
    expect(documents.size).toBe(0);
  });

  it("succeeds in deleting a file twice", async () => {
    const { directory } = await createCloudWithDirectory();
    const fileId = await directory.createFile("a.json", "{}");
    await directory.deleteFile(fileId);
    await directory.deleteFile(fileId);
    expect(documents.size).toBe(0);
  });
});
