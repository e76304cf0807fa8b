import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

const SHARED_DIRECTORY_NAME = "SharedImages";
// The cache subdirectories of expo-camera, expo-image-picker and expo-image-manipulator, and ours.
const DIRECTORY_NAMES = ["Camera", "ImagePicker", "ImageManipulator", SHARED_DIRECTORY_NAME];

const LOCAL_URI_PATTERN = /^(file|content):\/\//;

/** Returns the URI of a temporary copy of `uri`, which must be a file or content URI. */
export async function copySharedImage(uri: string): Promise<string> {
  if (!LOCAL_URI_PATTERN.test(uri)) throw new Error("uri must have the file or content scheme.");

  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, randomUUID());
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
