import { findFirstIndex } from "@/services/binarySearch";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { compareNewestFirst } from "@/services/journal/recordOrder";
import { compareStrings } from "@/services/text/compareStrings";
import { normalizeText } from "@/services/text/normalizeText";
import type { SortOrder } from "@/types/library";
import type { Quote } from "@/types/records";

export interface LibraryEntry {
  quote: Quote;
  /** Caches that are filled on first use. */
  searchText: string | undefined;
  authorKey: string | undefined;
}

/** No normalized query contains it, so a match never spans two fields. */
export const FIELD_SEPARATOR = "\n";
// Sorts after every name.
const NO_AUTHOR_KEY = "\uffff";

function getAuthorKey(entry: LibraryEntry): string {
  entry.authorKey ??= entry.quote.author ? normalizeText(entry.quote.author) : NO_AUTHOR_KEY;
  return entry.authorKey;
}

const COMPARATORS: Record<SortOrder, (left: LibraryEntry, right: LibraryEntry) => number> = {
  newest: (left, right) => compareNewestFirst(left.quote, right.quote),
  oldest: (left, right) => compareNewestFirst(right.quote, left.quote),
  author: (left, right) =>
    compareStrings(getAuthorKey(left), getAuthorKey(right)) ||
    compareNewestFirst(left.quote, right.quote),
};

/** The visible quotes, kept sorted in each order that has been requested. */
export class LibraryEntries {
  private readonly entriesById = new Map<string, LibraryEntry>();
  private readonly entriesByOrder = new Map<SortOrder, LibraryEntry[]>();

  constructor(private readonly records: JournalRecords) {
    for (const quote of records.listVisibleQuotes()) this.createEntry(quote);
  }

  getEntry(quoteId: string): LibraryEntry | undefined {
    return this.entriesById.get(quoteId);
  }

  getSortedEntries(sortOrder: SortOrder): readonly LibraryEntry[] {
    const entries =
      this.entriesByOrder.get(sortOrder) ??
      Array.from(this.entriesById.values()).sort(COMPARATORS[sortOrder]);
    this.entriesByOrder.set(sortOrder, entries);
    return entries;
  }

  /** Returns the normalized text, author, source and reflection bodies, in that order. */
  getSearchText(entry: LibraryEntry): string {
    if (entry.searchText === undefined) {
      const { id, text, author = "", source = "" } = entry.quote;
      const bodies = this.records.getReflections(id).map(({ body }) => body);
      entry.searchText = [text, author, source]
        .concat(bodies)
        .map(normalizeText)
        .join(FIELD_SEPARATOR);
    }
    return entry.searchText;
  }

  /** Adds, moves or removes the entry of `quoteId` to match the journal. */
  refreshEntry(quoteId: string): void {
    const previousEntry = this.entriesById.get(quoteId);
    this.entriesById.delete(quoteId);
    const quote = this.records.getVisibleQuote(quoteId);
    const entry = quote && this.createEntry(quote);

    for (const [sortOrder, entries] of this.entriesByOrder) {
      if (previousEntry) entries.splice(entries.indexOf(previousEntry), 1);
      if (!entry) continue;
      const isBefore = (index: number): boolean =>
        COMPARATORS[sortOrder](entry, entries[index]) < 0;
      entries.splice(findFirstIndex(entries.length, isBefore), 0, entry);
    }
  }

  private createEntry(quote: Quote): LibraryEntry {
    const entry = { quote, searchText: undefined, authorKey: undefined };
    this.entriesById.set(quote.id, entry);
    return entry;
  }
}
