import type { CloudRecord, CloudStore, OutgoingRecord, PushResult } from "@/types/cloudStore";
import { CloudStoreError } from "../CloudStoreError";
import { compactSmallFiles, eraseSupersededContent } from "./compaction";
import { pullFiles } from "./pullFiles";
import type { SyncDirectory } from "./syncDirectory";
import { SyncFiles } from "./SyncFiles";

// The last group of a UUID: 48 random bits.
const VERSION_LENGTH = 12;

interface DirectoryStoreServices {
  /** Resolves to undefined until the user has chosen a directory. */
  openDirectory(): Promise<SyncDirectory | undefined>;
  generateId(): string;
}

/** A store that adds a file per push. It reports no conflicts: concurrent versions coexist. */
export function createDirectoryCloudStore(services: DirectoryStoreServices): CloudStore {
  const { openDirectory, generateId } = services;
  let currentFiles: SyncFiles | undefined;

  async function accessFiles<Result>(task: (files: SyncFiles) => Promise<Result>): Promise<Result> {
    const directory = await openDirectory();
    if (!directory) throw new CloudStoreError("noDirectory");
    if (currentFiles?.directory.id !== directory.id) {
      currentFiles = new SyncFiles(directory, generateId);
    }
    try {
      return await task(currentFiles);
    } catch (error) {
      if (error instanceof CloudStoreError) throw error;
      throw new CloudStoreError(String(error).includes("ENOSPC") ? "quota" : "temporary");
    }
  }

  async function writeVersions(files: SyncFiles, sent: OutgoingRecord[]): Promise<CloudRecord[]> {
    const version = generateId().slice(-VERSION_LENGTH);
    const records = sent.map(({ key, payload }) => ({ key, version, payload }));
    await files.writeRecords(records);
    return records;
  }

  return {
    keepsOlderVersions: true,
    async getStatus() {
      const directory = await openDirectory();
      if (!directory) return { isAvailable: false, reason: "noDirectory" };
      return (await directory.isAccessible())
        ? { isAvailable: true, accountId: directory.id }
        : { isAvailable: false, reason: "directoryInaccessible" };
    },
    pullRecords: (cursor) => accessFiles((files) => pullFiles(files, cursor)),
    pushRecords: (records) =>
      accessFiles(async (files) => {
        const savedRecords = await writeVersions(files, records);
        await compactSmallFiles(files);
        return savedRecords.map(createSavedResult);
      }),
    purgeRecords: (markers) =>
      accessFiles(async (files) => {
        const savedMarkers = await writeVersions(files, markers);
        await eraseSupersededContent(files, savedMarkers);
        await compactSmallFiles(files);
        return savedMarkers.map(createSavedResult);
      }),
  };
}

function createSavedResult({ version }: CloudRecord): PushResult {
  return { outcome: "saved", version };
}
