import { z } from "zod";
import type { CloudRecord } from "@/types/cloudStore";
import type { SyncDirectory } from "./syncDirectory";

const FILE_FORMAT = "keepline-sync";

const fileSchema = z.object({
  format: z.literal(FILE_FORMAT),
  records: z.array(z.object({ key: z.string(), version: z.string(), payload: z.string() })),
});

/** The total payload length of each file, by file id. It is 0 for a file of another app. */
export type FileLengths = Map<string, number>;

export function sumPayloadLengths(records: CloudRecord[]): number {
  return records.reduce((length, { payload }) => length + payload.length, 0);
}

export function listRecordFileIds(lengths: FileLengths): string[] {
  return Array.from(lengths).flatMap(([fileId, length]) => (length > 0 ? fileId : []));
}

/** Reads and writes sync files. A file never changes, so two devices never write the same one. */
export class SyncFiles {
  /** The files that this device has pulled or written. */
  lengths: FileLengths = new Map();
  private readonly keysByFileId = new Map<string, Set<string>>();

  constructor(
    readonly directory: SyncDirectory,
    private readonly generateId: () => string,
  ) {}

  /** Returns no records for another app's file. Rejects when the file is missing or incomplete. */
  async readRecords(fileId: string): Promise<CloudRecord[]> {
    const content: unknown = JSON.parse(await this.directory.readFile(fileId));
    return fileSchema.safeParse(content).data?.records ?? [];
  }

  /** Cached, so that a purge in many batches reads each unaffected file once. */
  async readKeys(fileId: string): Promise<Set<string>> {
    const keys =
      this.keysByFileId.get(fileId) ??
      new Set((await this.readRecords(fileId)).map(({ key }) => key));
    this.keysByFileId.set(fileId, keys);
    return keys;
  }

  async writeRecords(records: CloudRecord[]): Promise<void> {
    if (records.length === 0) return;
    const name = `${FILE_FORMAT}-${this.generateId()}.json`;
    const content = JSON.stringify({ format: FILE_FORMAT, records });
    const fileId = await this.directory.createFile(name, content);
    this.lengths.set(fileId, sumPayloadLengths(records));
  }

  /** Writes `records` before it deletes `fileIds`, so that an interruption only leaves duplicates. */
  async replaceFiles(fileIds: string[], records: CloudRecord[]): Promise<void> {
    await this.writeRecords(records);
    for (const fileId of fileIds) {
      await this.directory.deleteFile(fileId);
      this.lengths.delete(fileId);
      this.keysByFileId.delete(fileId);
    }
  }
}
