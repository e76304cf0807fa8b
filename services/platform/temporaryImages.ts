import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

const APP_DIRECTORY_NAME = "ScanImages";
// The cache subdirectories of expo-camera and expo-image-picker, and ours.
const DIRECTORY_NAMES = ["Camera", "ImagePicker", APP_DIRECTORY_NAME];

const LOCAL_URI_PATTERN = /^(file|content):\/\//;

/** Returns a file that does not exist yet, in a directory that does. */
export function allocateTemporaryFile(extension = ""): File {
  const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, randomUUID() + extension);
}

/** Returns the URI of a temporary copy of `uri`, which must be a file or content URI. */
export async function copySharedImage(uri: string): Promise<string> {
  if (!LOCAL_URI_PATTERN.test(uri)) throw new Error("uri must have the file or content scheme.");

  const copy = allocateTemporaryFile();
  await new File(uri).copy(copy);
  return copy.uri;
}

/** Ignores a `uri` outside the temporary directories, because it can be the user's original. */
export function deleteTemporaryImage(uri: string): void {
  try {
    const file = new File(uri);
    const parentUri = file.parentDirectory.uri;
    if (getTemporaryDirectories().some((directory) => directory.uri === parentUri)) file.delete();
  } catch {
    // The file is already gone, or `deleteAllTemporaryImages` deletes it at the next launch.
  }
}

export function deleteAllTemporaryImages(): void {
  for (const directory of getTemporaryDirectories()) {
    try {
      if (directory.exists) directory.delete();
    } catch {
      // A failed cleanup must not stop the launch. The next launch retries it.
    }
  }
}

function getTemporaryDirectories(): Directory[] {
  return DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
}
