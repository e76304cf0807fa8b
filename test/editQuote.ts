import type { Journal } from "@/services/journal/journal";
import { getQuoteFields, updateQuote } from "@/services/journal/operations/quotes";
import type { QuoteFields } from "@/types/forms";

/** Saves `changes` to a live quote, as the editor does. */
export function editQuote(journal: Journal, id: string, changes: Partial<QuoteFields>) {
  const baseValues = getQuoteFields(journal.records, journal.records.getLiveQuote(id)!);
  return updateQuote(journal, id, { baseValues, values: { ...baseValues, ...changes } });
}
