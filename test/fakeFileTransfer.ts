import type { FileTransfer, PickedFile, SharedFile } from "@/types/files";

export function createPickedFile(content: string | Uint8Array, name = "quotes.txt"): PickedFile {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, readText: async () => bytes.toString("utf8") };
}

export class FakeFileTransfer implements FileTransfer {
  /** The result of `pickFile`. Undefined acts as a cancelled picker. */
  pickedFile?: PickedFile;
  /** When set, `shareFile` rejects with it. */
  shareError?: Error;
  readonly sharedFiles: SharedFile[] = [];

  async pickFile(): Promise<PickedFile | undefined> {
    return this.pickedFile;
  }

  async shareFile(file: SharedFile): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push(file);
  }
}
