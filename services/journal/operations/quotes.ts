import type { Draft, NewQuoteFields, QuoteFields } from "@/types/forms";
import type { Quote } from "@/types/records";
import { isDeletionMarker } from "../deletionMarker";
import type { Journal } from "../journal";
import type { JournalRecords } from "../JournalRecords";
import { applyChanges, applyEdit, wrapRecords } from "../recordVersions";
import { formatEntryDate } from "../timestamps";
import { restoreChildRecords } from "./deletion";
import { buildReflection, preserveUnseenText } from "./reflections";
import { ensureTags } from "./tags";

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
    const note = { body: fields.note, entryDate: formatEntryDate(writer.now) };
    const reflections = note.body ? [buildReflection(writer, quote.id, note)] : [];
    await writer.saveRecords([
      { type: "quote", data: quote },
      ...wrapRecords("reflection", reflections),
    ]);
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
  { values, baseValues }: Draft<QuoteFields>,
): Promise<void> {
  return journal.runWrite(async (writer) => {
    const current = writer.records.getStored("quote", id)?.data;
    if (!current) throw new Error(`No quote has id ${id}.`);

    const storedValues = isDeletionMarker(current)
      ? baseValues
      : getQuoteFields(writer.records, current);
    const resolveField = <Name extends keyof QuoteFields>(name: Name): QuoteFields[Name] =>
      JSON.stringify(values[name]) === JSON.stringify(baseValues[name])
        ? storedValues[name]
        : values[name];
    const changes = {
      author: resolveField("author") || undefined,
      source: resolveField("source") || undefined,
      sourceLocation: resolveField("sourceLocation") || undefined,
      isFavorite: resolveField("isFavorite"),
      tagIds: await ensureTags(writer, resolveField("tagNames")),
    };

    const isEdit = values.text !== baseValues.text || current.deletedAt !== undefined;
    if (isEdit) await preserveUnseenText(writer, current, [baseValues.text, values.text]);
    if (current.deletedAt) await restoreChildRecords(writer, [current]);
    const data = isEdit
      ? applyEdit(current, { ...changes, text: values.text }, writer)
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
