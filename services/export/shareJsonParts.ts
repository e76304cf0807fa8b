import type { FileTransfer } from "@/types/files";

/** Opens the share sheet once per part. Several parts are numbered in their file names. */
export async function shareJsonParts(
  fileTransfer: FileTransfer,
  baseName: string,
  parts: string[],
): Promise<void> {
  for (const [index, content] of parts.entries()) {
    const suffix = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : "";
    const name = `${baseName}${suffix}.json`;
    await fileTransfer.shareFile({ name, content, mimeType: "application/json" });
  }
}
