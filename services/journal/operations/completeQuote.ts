import type { NewQuoteFields } from "@/types/forms";
import type { Quote } from "@/types/records";
import type { Journal } from "../journal";
import { getQuoteFields, updateQuote } from "./quotes";
import { saveNote } from "./reflections";

/** Adds to `quote` what the user entered for a duplicate of it. Its own values stay. */
export async function completeQuote(
  journal: Journal,
  quote: Quote,
  fields: NewQuoteFields,
): Promise<void> {
  const baseValues = getQuoteFields(journal.records, quote);
  const values = {
    text: baseValues.text,
    author: baseValues.author || fields.author,
    source: baseValues.source || fields.source,
    sourceLocation: baseValues.sourceLocation || fields.sourceLocation,
    tagNames: [...baseValues.tagNames, ...fields.tagNames],
    isFavorite: baseValues.isFavorite || fields.isFavorite,
  };
  await updateQuote(journal, quote.id, { values, baseValues });
  await journal.runWrite((writer) => saveNote(writer, quote.id, fields.note));
}
