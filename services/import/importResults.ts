import type { JournalRecord, Quote } from "@/types/records";
import type { BackupFile } from "./backup/readBackupRecords";
import type { EntryReport, ExternalFile } from "./external/externalFile";

/** What a file holds. It does not depend on the journal. */
export interface ImportPreview {
  fileName: string;
  /** Shown to the user: "Kindle clippings". */
  formatName: string;
  quoteCount: number;
  reflectionCount: number;
  tagCount: number;
  sampleQuotes: Pick<Quote, "text" | "author" | "source">[];
  skipped: EntryReport[];
  invalid: EntryReport[];
  omissions: EntryReport[];
  /** The input of `runImport`. */
  parsedFile: BackupFile | ExternalFile;
}

export interface ImportSummary {
  /** What `addedCount`, `updatedCount` and `skipped` count: a backup counts records of all types. */
  countUnit: "record" | "quote";
  addedCount: number;
  updatedCount: number;
  /** Has few distinct reasons, so the entries can be grouped by `reason`. */
  skipped: EntryReport[];
  invalid: EntryReport[];
  omissions: EntryReport[];
  addedReflectionCount: number;
  addedTagCount: number;
}

export interface ImportPlan {
  /** The records to store, in the order in which the stages must reach storage. */
  stages: JournalRecord[][];
  summary: ImportSummary;
}

/** Returns a summary with zero counts and a copy of the reports of `file`. */
export function createInitialSummary(
  countUnit: ImportSummary["countUnit"],
  file: BackupFile | ExternalFile,
): ImportSummary {
  return {
    countUnit,
    addedCount: 0,
    updatedCount: 0,
    skipped: file.skipped.slice(),
    invalid: file.invalid.slice(),
    omissions: file.omissions ?? [],
    addedReflectionCount: 0,
    addedTagCount: 0,
  };
}
