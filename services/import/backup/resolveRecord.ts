import { renewInterpretationId } from "@/services/interpretation/interpretationId";
import { getLastEditId } from "@/services/journal/conflictReflection";
import { getRecordText } from "@/services/journal/deletionMarker";
import type { JournalWriter } from "@/services/journal/journal";
import { isSameVersion, mergeRecords, type MergeResult } from "@/services/journal/mergeRecords";
import { getNextUpdatedAt } from "@/services/journal/timestamps";
import type { AIInterpretation, JournalRecord } from "@/types/records";

type VersionedRecord = JournalRecord<"quote" | "tag" | "reflection">;

// prettier-ignore
const USER_FIELDS = ["text", "body", "name", "author", "source", "sourceLocation", "isFavorite", "entryDate"];

/** What an import does with one record. Only an added or updated `record` is stored. */
export interface Resolution extends MergeResult {
  outcome: "added" | "updated" | "present" | "notNewer";
}

export function resolveRecord(writer: JournalWriter, fileRecord: VersionedRecord): Resolution {
  const timestamp = writer.now.toISOString();
  const isInFuture = fileRecord.data.updatedAt > timestamp;
  const record = isInFuture ? setFields(fileRecord, { updatedAt: timestamp }) : fileRecord;
  const stored = writer.records.getStored(record.type, record.data.id);
  if (!stored) return { outcome: "added", record };
  if (stored.data.deletedAt) {
    return { outcome: "added", record: restoreRecord(writer, record, stored) };
  }

  // A clamped `updatedAt` is later on every import, so it is not a change by itself.
  const comparable = isInFuture ? setFields(record, { updatedAt: stored.data.updatedAt }) : record;
  if (isSameVersion(comparable, stored)) return { outcome: "present", record };
  if (record.data.updatedAt <= stored.data.updatedAt) {
    const isSameContent =
      JSON.stringify(record.data, USER_FIELDS) === JSON.stringify(stored.data, USER_FIELDS);
    return { outcome: isSameContent ? "present" : "notNewer", record };
  }
  return { outcome: "updated", ...mergeRecords(stored, markFileEdit(writer, record, stored)) };
}

export function resolveInterpretation(writer: JournalWriter, data: AIInterpretation): Resolution {
  const stored = writer.records.getStored("interpretation", data.id)?.data;
  // A restored interpretation has a new id, so an earlier restore is found by content.
  const isPresent = writer.records
    .getInterpretations(data.quoteId)
    .some(
      ({ id, createdAt, content }) =>
        id === data.id || (createdAt === data.createdAt && content === data.content),
    );
  if (isPresent) return { outcome: "present", record: { type: "interpretation", data } };

  // The tombstone would win every merge against a record with its id.
  const id = stored ? renewInterpretationId(data.id, writer.generateId()) : data.id;
  return { outcome: "added", record: { type: "interpretation", data: { ...data, id } } };
}

function restoreRecord(
  { now, generateId }: JournalWriter,
  record: VersionedRecord,
  tombstone: VersionedRecord,
): VersionedRecord {
  const updatedAt = getNextUpdatedAt(tombstone.data.updatedAt, now);
  if (tombstone.type === "tag") return setFields(record, { updatedAt });
  return setFields(record, { updatedAt, editIds: [...tombstone.data.editIds, generateId()] });
}

/** Text that was changed in the file itself needs an edit id, or the merge would not see an edit. */
function markFileEdit(
  { generateId }: JournalWriter,
  record: VersionedRecord,
  stored: VersionedRecord,
): VersionedRecord {
  if (record.type === "tag" || stored.type === "tag") return record;
  const isEdited =
    getLastEditId(record.data) === getLastEditId(stored.data) &&
    getRecordText(record.data) !== getRecordText(stored.data);
  return isEdited ? setFields(record, { editIds: [...record.data.editIds, generateId()] }) : record;
}

function setFields<Versioned extends VersionedRecord>(
  record: Versioned,
  fields: { updatedAt?: string; editIds?: string[] },
): Versioned {
  return { ...record, data: { ...record.data, ...fields } };
}
