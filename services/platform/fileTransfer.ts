import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Dimensions, Platform } from "react-native";
import type { FileTransfer, PickedFile, SharedFile } from "@/types/files";

// The receiving app on Android can still be reading the file after the share sheet has closed.
const EXPORT_RETENTION_MS = 10 * 60 * 1000;

export function createFileTransfer(): FileTransfer {
  deleteExpiredExports();
  return { pickFile, shareFile };
}

async function pickFile(): Promise<PickedFile | undefined> {
  // No type filter: file providers report CSV and JSON files under many MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return undefined;

  const [{ uri, name, size }] = assets;
  const file = new File(uri);
  let text: string | undefined;
  return {
    name,
    size: size ?? file.size,
    readText: async () => (text ??= await consumePickedFile(file)),
  };
}

async function consumePickedFile(file: File): Promise<string> {
  // `file.text()` guesses the encoding on iOS, which can garble text without an error.
  const text = new TextDecoder().decode(await file.bytes());
  // The iOS picker returns a temporary copy. The Android picker returns the user's original.
  if (Platform.OS === "ios") file.delete();
  return text;
}

export async function shareFile(
  { name, content, mimeType }: SharedFile,
  encoding: "utf8" | "base64" = "utf8",
): Promise<void> {
  deleteExpiredExports();
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });

  // On iPad the share sheet is a popover, which points at `anchor`.
  const { width, height } = Dimensions.get("window");
  await shareAsync(file.uri, { mimeType, anchor: { x: width / 2, y: height / 2 } });
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function deleteExpiredExports(): void {
  const directory = getExportDirectory();
  if (!directory.exists) return;
  const expiryTime = Date.now() - EXPORT_RETENTION_MS;
  try {
    for (const entry of directory.list()) {
      if (entry instanceof File && (entry.lastModified ?? 0) < expiryTime) entry.delete();
    }
  } catch {
    // A failed cleanup must not block a launch or an export. The next call retries.
  }
}
