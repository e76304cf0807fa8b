import { millisecondsInMinute } from "date-fns/constants";
import type { Journal } from "@/services/journal/journal";
import { wasRevisitedWithin } from "./revisitWeight";

const REPEAT_VIEW_WINDOW_MS = 5 * millisecondsInMinute;

/** Leaves `updatedAt` unchanged, so that a view never wins a merge against an edit. */
export function recordRevisit(journal: Journal, quoteId: string): Promise<void> {
  return journal.runWrite(async ({ records, now, saveRecords }) => {
    const quote = records.getLiveQuote(quoteId);
    if (!quote || wasRevisitedWithin(quote, REPEAT_VIEW_WINDOW_MS, now.getTime())) return;
    const revisit = { lastRevisitedAt: now.toISOString(), revisitCount: quote.revisitCount + 1 };
    await saveRecords([{ type: "quote", data: { ...quote, ...revisit } }]);
  });
}
