import { Directory, File } from "expo-file-system";
import { readValue, writeValue } from "@/services/storage/storedValue";
import type { SyncDirectory } from "@/services/sync/directory/syncDirectory";
import type { KeyValueStorage } from "@/types/storage";

const DIRECTORY_KEY = "keepline:syncDirectory";
const JSON_MIME_TYPE = "application/json";

/** Android's picker grants access that outlasts a restart, so only the URI needs to be stored. */
export async function chooseSyncDirectory(storage: KeyValueStorage): Promise<boolean> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    await writeValue(storage, DIRECTORY_KEY, { uri });
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) return false;
    throw error;
  }
}

export async function openSyncDirectory(
  storage: KeyValueStorage,
): Promise<SyncDirectory | undefined> {
  const choice = await readValue<{ uri: string }>(storage, DIRECTORY_KEY);
  if (!choice) return undefined;

  const directory = new Directory(choice.uri);
  return {
    id: choice.uri,
    isAccessible: async () => directory.exists,
    listFiles: async () =>
      directory
        .list()
        .filter(isJsonFile)
        .map(({ uri }) => uri),
    readFile: async (uri) => new File(uri).text(),
    async createFile(name, content) {
      const file = directory.createFile(name, JSON_MIME_TYPE);
      try {
        file.write(content);
      } catch (error) {
        // An incomplete file would be read again at every sync.
        file.delete();
        throw error;
      }
      return file.uri;
    },
    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED";
}

/** `extension` comes from the URI, in which some document providers put no file name. */
function isJsonFile(entry: Directory | File): boolean {
  return entry instanceof File && (entry.extension === ".json" || entry.type === JSON_MIME_TYPE);
}
