import { renewInterpretationId } from "@/services/interpretation/interpretationId";
import type { JournalRecord, Quote } from "@/types/records";
import { createDeletionMarker, isRestorable } from "../deletionMarker";
import type { Journal, JournalWriter } from "../journal";
import type { JournalRecords } from "../JournalRecords";
import { isDeletedWithQuote } from "../recentlyDeleted";
import { applyChanges, applyEdit, wrapRecords } from "../recordVersions";

type ChildRecord = JournalRecord<"reflection" | "interpretation">;
type Tombstone = JournalRecord<"quote" | "reflection">;

/**
 * Tombstones the quotes with their reflections and interpretations, all with one `deletedAt`.
 * Passing the result to `restoreTombstones` undoes the deletion.
 */
export function deleteQuotes(journal: Journal, ids: string[]): Promise<Tombstone[]> {
  return journal.runWrite(async ({ records, now, saveRecords }) => {
    const deletedAt = now.toISOString();
    const reflections = ids
      .flatMap((id) => records.getReflections(id))
      .map((reflection) => applyChanges(reflection, { deletedAt }, now));
    const interpretations = ids
      .flatMap((id) => records.getInterpretations(id))
      .map((interpretation) => ({ ...interpretation, deletedAt }));
    const quotes = ids
      .flatMap((id) => records.getLiveQuote(id) ?? [])
      .map((quote) => applyChanges(quote, { deletedAt }, now));

    await saveRecords([
      ...wrapRecords("reflection", reflections),
      ...wrapRecords("interpretation", interpretations),
    ]);
    await saveRecords(wrapRecords("quote", quotes));
    return [...wrapRecords("reflection", reflections), ...wrapRecords("quote", quotes)];
  });
}

export function deleteReflection(journal: Journal, id: string): Promise<void> {
  return journal.runWrite(async ({ records, now, saveRecords }) => {
    const reflection = records.getStored("reflection", id)?.data;
    if (!reflection || reflection.deletedAt) return;
    const data = applyChanges(reflection, { deletedAt: now.toISOString() }, now);
    await saveRecords([{ type: "reflection", data }]);
  });
}

export function restoreQuotes(journal: Journal, ids: string[]): Promise<void> {
  const tombstones = ids.flatMap((id) => journal.records.getStored("quote", id) ?? []);
  return restoreTombstones(journal, tombstones);
}

/** Restores reflections, and quotes with the records that were deleted with them. */
export function restoreTombstones(journal: Journal, tombstones: Tombstone[]): Promise<void> {
  return journal.runWrite(async (writer) => {
    const targets = findRestorable(writer.records, tombstones);
    const quotes = targets.flatMap(({ type, data }) => (type === "quote" ? data : []));
    const reflections = targets.filter((record) => record.type === "reflection");
    await writer.saveRecords(reflections.map((record) => restoreChildRecord(writer, record)));
    // Children first: after an interruption the quote can be restored again.
    await restoreChildRecords(writer, quotes);
    await writer.saveRecords(
      wrapRecords(
        "quote",
        quotes.map((quote) => applyEdit(quote, {}, writer)),
      ),
    );
  });
}

/** Restores the reflections and interpretations that were not deleted before their quote. */
export function restoreChildRecords(writer: JournalWriter, tombstones: Quote[]): Promise<void> {
  const quotesById = new Map(tombstones.map((quote) => [quote.id, quote]));
  const children = listChildTombstones(writer.records).filter((child) => {
    const quote = quotesById.get(child.data.quoteId);
    return quote && isDeletedWithQuote(child.data, quote) && !hasLiveCopy(writer.records, child);
  });
  return writer.saveRecords(children.map((child) => restoreChildRecord(writer, child)));
}

/** Erases quotes and reflections. A reflection deleted before its quote stays restorable. */
export function eraseTombstones(journal: Journal, tombstones: Tombstone[]): Promise<void> {
  return journal.runWrite(async ({ records, saveRecords }) => {
    const targets = findRestorable(records, tombstones);
    const targetsById = new Map(targets.map(({ data }) => [data.id, data]));
    const children = listChildTombstones(records).filter(({ type, data }) => {
      const quote = targetsById.get(data.quoteId);
      return quote && (type === "interpretation" || isDeletedWithQuote(data, quote));
    });
    await saveRecords(children.map(createDeletionMarker));
    await saveRecords(targets.map(createDeletionMarker));
  });
}

/** Reads each record again, because it may have changed since the caller read it. */
function findRestorable(records: JournalRecords, tombstones: Tombstone[]): Tombstone[] {
  return tombstones
    .flatMap(({ type, data }) => records.getStored(type, data.id) ?? [])
    .filter(({ data }) => isRestorable(data));
}

function listChildTombstones(records: JournalRecords): ChildRecord[] {
  return [...records.listStored("reflection"), ...records.listStored("interpretation")].filter(
    ({ data }) => isRestorable(data),
  );
}

/** A restored interpretation leaves its tombstone, which a repeated restore finds again. */
function hasLiveCopy(records: JournalRecords, { type, data }: ChildRecord): boolean {
  return (
    type === "interpretation" &&
    records
      .getInterpretations(data.quoteId)
      .some(({ kind, createdAt }) => kind === data.kind && createdAt === data.createdAt)
  );
}

function restoreChildRecord(writer: JournalWriter, { type, data }: ChildRecord): ChildRecord {
  if (type === "reflection") return { type, data: applyEdit(data, {}, writer) };
  // An interpretation's tombstone wins every merge, so the restored one needs a new id.
  return {
    type,
    data: {
      ...data,
      id: renewInterpretationId(data.id, writer.generateId()),
      deletedAt: undefined,
    },
  };
}
