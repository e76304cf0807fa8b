import type { Quote } from "@/types/records";
import type { JournalRecords } from "./JournalRecords";

/** Returns the newest quote that has a source. */
export function findLatestSourcedQuote(records: JournalRecords): Quote | undefined {
  let latestQuote: Quote | undefined;
  for (const quote of records.listLiveQuotes()) {
    if (quote.source && quote.createdAt >= (latestQuote?.createdAt ?? "")) latestQuote = quote;
  }
  return latestQuote;
}
