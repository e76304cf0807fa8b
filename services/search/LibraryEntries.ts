import { findFirstIndex } from "@/services/binarySearch";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { compareNewestFirst } from "@/services/journal/recordOrder";
import { memoizeByText } from "@/services/memoizeByText";
import { normalizeText } from "@/services/text/normalizeText";
import type { SortOrder } from "@/types/library";
import type { Quote } from "@/types/records";

export interface LibraryEntry {
  quote: Quote;
  /** Copied from `quote`, so that sorting and listing read no second object. */
  quoteId: string;
  createdAtMs: number;
  /** Caches that are filled on first use. */
  searchText: string | undefined;
  authorKey: string | undefined;
}

/** No normalized query contains it, so a match never spans two fields. */
const FIELD_SEPARATOR = "\n";
// Sorts after every name.
const NO_AUTHOR_KEY = "\uffff";

/** The visible quotes, kept newest first. The other orders are derived from that one. */
export class LibraryEntries {
  private readonly entriesById = new Map<string, LibraryEntry>();
  private readonly normalizeName = memoizeByText(normalizeText);
  private readonly newestEntries: LibraryEntry[];
  private authorEntries?: LibraryEntry[];

  constructor(private readonly records: JournalRecords) {
    const entries = records.listVisibleQuotes().map((quote) => this.createEntry(quote));
    this.newestEntries = entries.sort(compareEntries);
  }

  getEntry(quoteId: string): LibraryEntry | undefined {
    return this.entriesById.get(quoteId);
  }

  getSortedEntries(sortOrder: SortOrder): readonly LibraryEntry[] {
    if (sortOrder === "newest") return this.newestEntries;
    if (sortOrder === "oldest") return this.newestEntries.slice().reverse();
    this.authorEntries ??= this.sortByAuthor();
    return this.authorEntries;
  }

  /** Returns the normalized text, author, source and reflection bodies, in that order. */
  getSearchText(entry: LibraryEntry): string {
    if (entry.searchText === undefined) {
      const { id, text, author, source } = entry.quote;
      const fields = [normalizeText(text), this.normalizeName(author), this.normalizeName(source)];
      for (const { body } of this.records.getReflections(id)) fields.push(normalizeText(body));
      entry.searchText = fields.join(FIELD_SEPARATOR);
    }
    return entry.searchText;
  }

  /** Adds, moves or removes the entry of `quoteId` to match the journal. */
  refreshEntry(quoteId: string): void {
    const previousEntry = this.entriesById.get(quoteId);
    this.entriesById.delete(quoteId);
    this.authorEntries = undefined;
    const quote = this.records.getVisibleQuote(quoteId);
    replaceEntry(this.newestEntries, previousEntry, quote && this.createEntry(quote));
  }

  private createEntry(quote: Quote): LibraryEntry {
    const entry = {
      quote,
      quoteId: quote.id,
      createdAtMs: Date.parse(quote.createdAt),
      searchText: undefined,
      authorKey: undefined,
    };
    this.entriesById.set(quote.id, entry);
    return entry;
  }

  /** Sorts only the distinct names. Each author's quotes stay newest first. */
  private sortByAuthor(): LibraryEntry[] {
    const entriesByAuthor = new Map<string, LibraryEntry[]>();
    for (const entry of this.newestEntries) {
      entry.authorKey ??= this.normalizeName(entry.quote.author) || NO_AUTHOR_KEY;
      const entries = entriesByAuthor.get(entry.authorKey);
      if (entries) entries.push(entry);
      else entriesByAuthor.set(entry.authorKey, [entry]);
    }
    return [...entriesByAuthor.keys()].sort().flatMap((key) => entriesByAuthor.get(key) ?? []);
  }
}

/** Removes `previous` from the newest-first `entries`, and inserts `current` in order. */
export function replaceEntry(
  entries: LibraryEntry[],
  previous: LibraryEntry | undefined,
  current: LibraryEntry | undefined,
): void {
  const previousIndex = previous ? entries.indexOf(previous) : -1;
  if (previousIndex !== -1) entries.splice(previousIndex, 1);
  if (!current) return;
  const isBefore = (index: number): boolean => compareEntries(current, entries[index]) < 0;
  entries.splice(findFirstIndex(entries.length, isBefore), 0, current);
}

function compareEntries(left: LibraryEntry, right: LibraryEntry): number {
  return right.createdAtMs - left.createdAtMs || compareNewestFirst(left.quote, right.quote);
}
