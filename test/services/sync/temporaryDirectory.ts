import { randomUUID } from "node:crypto";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createDirectoryCloudStore } from "@/services/sync/directory/directoryCloudStore";
import type { SyncDirectory } from "@/services/sync/directory/syncDirectory";

const createdPaths: string[] = [];

afterEach(() => {
  for (const path of createdPaths.splice(0)) rmSync(path, { recursive: true, force: true });
});

/** Returns a real directory that is removed after the test. */
export function createTemporaryDirectory() {
  const path = mkdtempSync(join(tmpdir(), "keepline-sync-"));
  createdPaths.push(path);

  const directory: SyncDirectory = {
    id: path,
    isAccessible: async () => existsSync(path),
    listFiles: () => readdir(path),
    readFile: (name) => readFile(join(path, name), "utf8"),
    async createFile(name, content) {
      await writeFile(join(path, name), content, { flag: "wx" });
      return name;
    },
    deleteFile: (name) => rm(join(path, name), { force: true }),
  };
  const listPaths = () => readdirSync(path).map((name) => join(path, name));

  return {
    path,
    directory,
    listPaths,
    readAllFiles: () => listPaths().map((filePath) => readFileSync(filePath, "utf8")),
    createStore: () =>
      createDirectoryCloudStore({ openDirectory: async () => directory, generateId: randomUUID }),
  };
}
