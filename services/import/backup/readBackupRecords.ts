import { isExportedPlaceholder } from "@/services/export/exportFormat";
import { getRecordText } from "@/services/journal/deletionMarker";
import { visitInBatches } from "@/services/visitInBatches";
import type {
  AIInterpretation,
  JournalRecord,
  Quote,
  RecordDataByType,
  RecordType,
  Reflection,
  Tag,
} from "@/types/records";
import { formatRecordLabel, SKIP_REASONS } from "../entryReports";
import type { EntryReport } from "../external/externalFile";
import { isJsonObject } from "../external/table/jsonValues";
import type { ProgressListener } from "../progress";
import { BACKUP_SCHEMAS, describeIssue } from "./backupSchemas";

/** The valid live records of a file that Keepline wrote. Ids are unique within each array. */
export interface BackupFile {
  format: "export" | "rawData";
  /** Without "Deleted quote" placeholders, which must never replace a quote's real text. */
  quotes: Quote[];
  tags: Tag[];
  reflections: Reflection[];
  interpretations: AIInterpretation[];
  /** The `quoteId` values that are valid whether or not the journal has that quote. */
  parentQuoteIds: string[];
  skipped: EntryReport[];
  invalid: EntryReport[];
  /** A record is imported whole or not at all. */
  omissions?: never;
}

export interface UncheckedRecord {
  type: RecordType;
  value: unknown;
  /** The 1-based position in the file's array. */
  position?: number;
}

export async function readBackupRecords(
  uncheckedRecords: UncheckedRecord[],
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const tables: { [Type in RecordType]: Map<string, RecordDataByType[Type]> } = {
    quote: new Map(),
    tag: new Map(),
    reflection: new Map(),
    interpretation: new Map(),
  };
  const skipped: EntryReport[] = [];
  const invalid: EntryReport[] = [];

  function readRecord({ type, value, position }: UncheckedRecord): void {
    const result = BACKUP_SCHEMAS[type].safeParse(value, { error: describeIssue });
    if (!result.success) {
      const label = formatRecordLabel(type, findText(value), position);
      invalid.push({ label, reason: result.error.issues[0].message });
    } else if (result.data.record.data.deletedAt) {
      const label = formatRecordLabel(type, findText(value), position);
      skipped.push({ label, reason: SKIP_REASONS.deletedInFile });
    } else {
      addRecord(result.data.record);
      result.data.noteReflections?.forEach((data) => addRecord({ type: "reflection", data }));
    }
  }

  /** Keeps the newer of two records that have one id, and reports the other. */
  function addRecord<Type extends RecordType>({ type, data }: JournalRecord<Type>): void {
    const previous = tables[type].get(data.id);
    const isNewer = !previous || getUpdatedAt(data) > getUpdatedAt(previous);
    if (isNewer) tables[type].set(data.id, data);
    if (!previous) return;

    const label = formatRecordLabel(type, getRecordText(isNewer ? previous : data));
    if (getRecordText(previous) === getRecordText(data)) {
      skipped.push({ label, reason: SKIP_REASONS.repeated });
    } else {
      invalid.push({ label, reason: "Another entry in the file has the same id." });
    }
  }

  await visitInBatches(uncheckedRecords, readRecord, onProgress);
  return {
    format: "export",
    quotes: [...tables.quote.values()].filter((quote) => !isExportedPlaceholder(quote)),
    tags: [...tables.tag.values()],
    reflections: [...tables.reflection.values()],
    interpretations: [...tables.interpretation.values()],
    parentQuoteIds: [...tables.quote.keys()],
    skipped,
    invalid,
  };
}

function getUpdatedAt(data: JournalRecord["data"]): string {
  return "updatedAt" in data ? data.updatedAt : data.createdAt;
}

function findText(value: unknown): string {
  const text = isJsonObject(value)
    ? (value.text ?? value.body ?? value.name ?? value.content)
    : value;
  return typeof text === "string" ? text : "";
}
