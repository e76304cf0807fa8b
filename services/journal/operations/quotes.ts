import type { Draft, NewQuoteFields, QuoteFields } from "@/types/forms";
import type { Quote } from "@/types/records";
import { isDeletionMarker } from "../deletionMarker";
import type { Journal } from "../journal";
import type { JournalRecords } from "../JournalRecords";
import { isSameVersion } from "../mergeRecords";
import { applyChanges, applyEdit, wrapRecords } from "../recordVersions";
import { restoreChildRecords } from "./deletion";
import { preserveUnseenText, saveNote } from "./reflections";
import { resolveField } from "./resolveField";
import { ensureTags, resolveTagIds } from "./tags";

export function getQuoteFields(records: JournalRecords, quote: Quote): QuoteFields {
  return {
    text: quote.text,
    author: quote.author ?? "",
    source: quote.source ?? "",
    sourceLocation: quote.sourceLocation ?? "",
    tagNames: records.getTagNames(quote.tagIds),
    isFavorite: quote.isFavorite,
  };
}

export function addQuote(journal: Journal, fields: NewQuoteFields): Promise<Quote> {
  return journal.runWrite(async (writer) => {
    const timestamp = writer.now.toISOString();
    const quote: Quote = {
      id: writer.generateId(),
      text: fields.text,
      author: fields.author || undefined,
      source: fields.source || undefined,
      sourceLocation: fields.sourceLocation || undefined,
      isFavorite: fields.isFavorite,
      tagIds: await ensureTags(writer, fields.tagNames),
      captureMethod: fields.captureMethod,
      createdAt: timestamp,
      updatedAt: timestamp,
      revisitCount: 0,
      editIds: [writer.generateId()],
    };
    // The quote first, so that an interruption never leaves the note under a placeholder.
    await writer.saveRecords([{ type: "quote", data: quote }]);
    await saveNote(writer, quote.id, fields.note);
    return quote;
  });
}

/**
 * Applies the fields that differ from `baseValues`, so that changes that arrived while the editor
 * was open survive. Restores a quote that was deleted meanwhile.
 */
export function updateQuote(
  journal: Journal,
  id: string,
  draft: Draft<QuoteFields>,
): Promise<void> {
  return journal.runWrite(async (writer) => {
    const record = writer.records.getStored("quote", id);
    if (!record) throw new Error(`No quote has id ${id}.`);

    const current = record.data;
    const { values, baseValues } = draft;
    // A deletion marker has no content, so the editor supplies all of it.
    const isErased = isDeletionMarker(current);
    const storedValues = isErased ? baseValues : getQuoteFields(writer.records, current);
    const changes = {
      text: resolveField(draft, storedValues, "text"),
      author: resolveField(draft, storedValues, "author") || undefined,
      source: resolveField(draft, storedValues, "source") || undefined,
      sourceLocation: resolveField(draft, storedValues, "sourceLocation") || undefined,
      isFavorite: resolveField(draft, storedValues, "isFavorite"),
      tagIds: await resolveTagIds(writer, current.tagIds, {
        values: values.tagNames,
        baseValues: isErased ? [] : baseValues.tagNames,
      }),
    };
    const isEdit = changes.text !== current.text || current.deletedAt !== undefined;
    // A save without a change must not win a merge by its `updatedAt`.
    if (!isEdit && isSameVersion(record, { ...record, data: { ...current, ...changes } })) return;

    await preserveUnseenText(writer, current, [baseValues.text, changes.text]);
    if (current.deletedAt) await restoreChildRecords(writer, [current]);
    const data = isEdit
      ? applyEdit(current, changes, writer)
      : applyChanges(current, changes, writer.now);
    await writer.saveRecords([{ type: "quote", data }]);
  });
}

export function setFavorite(journal: Journal, ids: string[], isFavorite: boolean): Promise<void> {
  return journal.runWrite(({ records, now, saveRecords }) => {
    const quotes = ids
      .flatMap((id) => records.getLiveQuote(id) ?? [])
      .filter((quote) => quote.isFavorite !== isFavorite)
      .map((quote) => applyChanges(quote, { isFavorite }, now));
    return saveRecords(wrapRecords("quote", quotes));
  });
}
