/** A directory that another app copies between devices. File ids are opaque and per device. */
export interface SyncDirectory {
  id: string;
  isAccessible(): Promise<boolean>;
  /** Returns the ids of the JSON files. */
  listFiles(): Promise<string[]>;
  readFile(fileId: string): Promise<string>;
  /** Returns the id of the new file. */
  createFile(name: string, content: string): Promise<string>;
  /** Succeeds when the file no longer exists. */
  deleteFile(fileId: string): Promise<void>;
}
