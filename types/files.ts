export interface PickedFile {
  name: string;
  /** In bytes. Known before the file is read. */
  size: number;
  /** Decodes the file as UTF-8, with U+FFFD for each invalid sequence. Can be called repeatedly. */
  readText(): Promise<string>;
}

export interface SharedFile {
  name: string;
  content: string;
  mimeType: string;
}

export interface FileTransfer {
  /** Opens the file picker. Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Opens the share sheet, and resolves when it closes. Neither platform reports a cancellation. */
  shareFile(file: SharedFile): Promise<void>;
}
