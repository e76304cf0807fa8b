import { getRecordText } from "@/services/journal/deletionMarker";
import type { JournalWriter } from "@/services/journal/journal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { wrapRecords } from "@/services/journal/recordVersions";
import { visitInBatches } from "@/services/visitInBatches";
import type { JournalRecord, Quote, RecordType } from "@/types/records";
import { formatRecordLabel, SKIP_REASONS } from "../entryReports";
import type { EntryReport } from "../external/externalFile";
import { createInitialSummary, type ImportPlan, type ImportSummary } from "../importResults";
import type { ProgressListener } from "../progress";
import { createQuoteStages } from "../stages";
import type { BackupFile } from "./readBackupRecords";
import { type Resolution, resolveInterpretation, resolveRecord } from "./resolveRecord";
import { resolveTags } from "./resolveTags";

export async function planBackupImport(
  writer: JournalWriter,
  file: BackupFile,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const { records } = writer;
  const tagResolutions = resolveTags(writer, file.tags);
  const parentQuoteIds = new Set(file.parentQuoteIds);
  const changedRecords: JournalRecord[] = [];
  const conflictRecords: JournalRecord[] = [];
  const summary = createInitialSummary("record", file);

  function planRecord(record: JournalRecord<"quote" | "reflection" | "interpretation">): void {
    const { type, data } = record;
    if (type === "quote") {
      applyResolution(resolveRecord(writer, { type, data: remapTagIds(data, tagResolutions) }));
    } else if (!parentQuoteIds.has(data.quoteId) && !records.getVisibleQuote(data.quoteId)) {
      summary.invalid.push(createReport(record, "Its quote is missing or couldn’t be read."));
    } else if (type === "reflection") {
      applyResolution(resolveRecord(writer, { type, data }));
    } else {
      applyResolution(resolveInterpretation(writer, data));
    }
  }

  function applyResolution({ outcome, record, conflictReflection }: Resolution): void {
    if (outcome === "present" || outcome === "notNewer") {
      summary.skipped.push(createReport(record, SKIP_REASONS[outcome]));
      return;
    }
    if (outcome === "added") countAddedRecord(summary, record.type);
    else summary.updatedCount++;
    changedRecords.push(record);
    if (conflictReflection && !records.getStored("reflection", conflictReflection.id)) {
      conflictRecords.push({ type: "reflection", data: conflictReflection });
    }
  }

  const fileRecords = [
    ...wrapRecords("quote", file.quotes),
    ...wrapRecords("reflection", file.reflections),
    ...wrapRecords("interpretation", file.interpretations),
  ];
  await visitInBatches(fileRecords, planRecord, onProgress);

  const quoteRecords = changedRecords.filter((record) => record.type === "quote");
  const reusedTagIds = findReusedTagIds(records, quoteRecords);
  for (const resolution of tagResolutions.values()) {
    // The user no longer saw the unused tag on any quote, so its return counts as an addition.
    const isReused = reusedTagIds.delete(resolution.record.data.id);
    if (isReused && resolution.outcome !== "updated") countAddedRecord(summary, "tag");
    else applyResolution(resolution);
  }

  const tagRecords = changedRecords.filter(({ type }) => type === "tag");
  const childRecords = changedRecords.filter(
    (record) => record.type === "reflection" || record.type === "interpretation",
  );
  const stages = [tagRecords, conflictRecords, ...createQuoteStages(quoteRecords, childRecords)];
  return { stages, summary };
}

function remapTagIds(quote: Quote, tagResolutions: Map<string, Resolution>): Quote {
  const tagIds = quote.tagIds.map((id) => tagResolutions.get(id)?.record.data.id ?? id);
  return { ...quote, tagIds: [...new Set(tagIds)] };
}

/** Returns the ids of the journal's tags that only `quoteRecords` use. */
function findReusedTagIds(
  records: JournalRecords,
  quoteRecords: JournalRecord<"quote">[],
): Set<string> {
  const journalTagIds = new Set(records.listLiveQuotes().flatMap(({ tagIds }) => tagIds));
  const fileTagIds = new Set(quoteRecords.flatMap(({ data }) => data.tagIds));
  return new Set(
    records
      .getTagGroups()
      .filter(({ tagIds }) => !tagIds.some((id) => journalTagIds.has(id)))
      .flatMap(({ tagIds }) => tagIds.filter((id) => fileTagIds.has(id))),
  );
}

function countAddedRecord(summary: ImportSummary, type: RecordType): void {
  summary.addedCount++;
  if (type === "reflection") summary.addedReflectionCount++;
  if (type === "tag") summary.addedTagCount++;
}

function createReport({ type, data }: JournalRecord, reason: string): EntryReport {
  return { label: formatRecordLabel(type, getRecordText(data)), reason };
}
