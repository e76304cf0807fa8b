import type { Journal, RecordChange } from "@/services/journal/journal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { isPlaceholderQuote } from "@/services/journal/placeholderQuote";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import { getContentKey } from "@/services/text/contentKey";
import { normalizeText } from "@/services/text/normalizeText";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import type { LibraryFilters, LibraryQuery, SortOrder } from "@/types/library";
import type { Quote } from "@/types/records";
import { findCloseMatchIndexes } from "./closeMatches";
import { LibraryEntries, type LibraryEntry, replaceEntry } from "./LibraryEntries";
import { createFilterPredicate, hasFilters, type QuotePredicate } from "./libraryFilters";

// Above this many changes in one write, sorting again is cheaper than moving each entry.
const MAX_INCREMENTAL_CHANGES = 2_000;
const PREPARE_BATCH_SIZE = 500;
// The first words of a normalized text, and the most quotation marks and spaces before them.
const OPENING_PATTERN = /[^'". ][^'".]*/;
const MAX_OPENING_OFFSET = 3;

/** The entries that pass the filters, in order. */
interface FilteredEntries {
  sortOrder: SortOrder;
  filters: LibraryFilters;
  predicate: QuotePredicate;
  entries: LibraryEntry[];
  lastSearch?: { term: string; entries: LibraryEntry[]; quoteIds?: string[] };
}

/** Answers library queries from memory, and follows the journal's changes. */
export class LibrarySearch {
  private readonly records: JournalRecords;
  private libraryEntries?: LibraryEntries;
  private lastFiltered?: FilteredEntries;

  constructor(journal: Journal) {
    this.records = journal.records;
    journal.changeStore.subscribe(({ changes }) => this.applyChanges(changes));
  }

  /** Normalizes every quote in batches, so that the first keystroke has no backlog. */
  async prepareIndex(): Promise<void> {
    const library = this.getLibraryEntries();
    const batches = splitIntoBatches(library.getSortedEntries("newest"), PREPARE_BATCH_SIZE);
    for (const batch of batches) {
      await yieldToEventLoop();
      for (const entry of batch) library.getSearchText(entry);
    }
  }

  /** Returns the same array until the query or its result changes. Compares `filters` by identity. */
  findQuoteIds(query: LibraryQuery): string[] {
    const library = this.getLibraryEntries();
    const filtered = this.getFilteredEntries(query);
    const term = normalizeText(query.searchText).trim();
    let search = filtered.lastSearch;
    if (search?.term !== term) {
      // A longer term can only match entries that the last term matched.
      const candidates = search && term.includes(search.term) ? search.entries : filtered.entries;
      const entries = term
        ? candidates.filter((entry) => library.getSearchText(entry).includes(term))
        : candidates.slice();
      search = { term, entries };
      filtered.lastSearch = search;
    }
    search.quoteIds ??= search.entries.map((entry) => entry.quoteId);
    return search.quoteIds;
  }

  /** Returns the quotes that hold the query's words in any order, with up to one typo in each. */
  async findCloseMatchIds(query: LibraryQuery, signal: AbortSignal): Promise<string[]> {
    const library = this.getLibraryEntries();
    const entries = [...this.getFilteredEntries(query).entries];
    const searchTexts = entries.map((entry) => library.getSearchText(entry));
    const indexes = await findCloseMatchIndexes(searchTexts, query.searchText, signal);
    return indexes.map((index) => entries[index].quoteId);
  }

  /** Returns a live quote whose text equals `text` but for case, accents, spacing and marks. */
  findDuplicate(text: string): Quote | undefined {
    const library = this.getLibraryEntries();
    const normalizedText = normalizeText(text);
    const contentKey = getContentKey(normalizedText);
    // Few quotes start with the same words, so only those are compared in full.
    const opening = OPENING_PATTERN.exec(normalizedText)?.[0].trimEnd() ?? "";
    const isDuplicate = (entry: LibraryEntry): boolean =>
      library.getSearchText(entry).lastIndexOf(opening, MAX_OPENING_OFFSET) !== -1 &&
      getContentKey(normalizeText(entry.quote.text)) === contentKey &&
      !isPlaceholderQuote(entry.quote);
    return library.getSortedEntries("newest").find(isDuplicate)?.quote;
  }

  private getLibraryEntries(): LibraryEntries {
    this.libraryEntries ??= new LibraryEntries(this.records);
    return this.libraryEntries;
  }

  private getFilteredEntries({ sortOrder, filters }: LibraryQuery): FilteredEntries {
    if (this.lastFiltered?.sortOrder !== sortOrder || this.lastFiltered.filters !== filters) {
      const predicate = createFilterPredicate(this.records, filters);
      const sortedEntries = this.getLibraryEntries().getSortedEntries(sortOrder);
      const entries = hasFilters(filters)
        ? sortedEntries.filter((entry) => predicate(entry.quote))
        : sortedEntries.slice();
      this.lastFiltered = { sortOrder, filters, predicate, entries };
    }
    return this.lastFiltered;
  }

  private applyChanges(changes: RecordChange[]): void {
    const dataChanges = changes.filter(({ previous, current }) => previous?.data !== current.data);
    if (!this.libraryEntries || dataChanges.length > MAX_INCREMENTAL_CHANGES) {
      this.libraryEntries = undefined;
      this.lastFiltered = undefined;
      return;
    }
    for (const { current } of dataChanges) {
      if (current.type === "quote") this.applyQuoteChange(current.data);
      if (current.type === "reflection") this.refreshEntry(current.data.quoteId);
      if (current.type === "tag") this.lastFiltered = undefined;
    }
  }

  private applyQuoteChange(quote: Quote): void {
    const entry = this.getLibraryEntries().getEntry(quote.id);
    if (!entry || !hasSameIndexedFields(entry.quote, quote)) return this.refreshEntry(quote.id);

    // A favorite, revisit or tag change keeps the order, and usually the result.
    const predicate = this.lastFiltered?.predicate;
    if (predicate?.(entry.quote) !== predicate?.(quote)) this.lastFiltered = undefined;
    entry.quote = quote;
  }

  private refreshEntry(quoteId: string): void {
    const library = this.getLibraryEntries();
    const previousEntry = library.getEntry(quoteId);
    library.refreshEntry(quoteId);
    // A result in the default order is updated in place. Any other is computed again.
    if (this.lastFiltered?.sortOrder !== "newest") this.lastFiltered = undefined;
    if (!this.lastFiltered) return;

    const { predicate, entries, lastSearch } = this.lastFiltered;
    const entry = library.getEntry(quoteId);
    const isListed = entry !== undefined && predicate(entry.quote);
    replaceEntry(entries, previousEntry, isListed ? entry : undefined);
    if (!lastSearch) return;
    const isMatch = isListed && library.getSearchText(entry).includes(lastSearch.term);
    replaceEntry(lastSearch.entries, previousEntry, isMatch ? entry : undefined);
    lastSearch.quoteIds = undefined;
  }
}

function hasSameIndexedFields(left: Quote, right: Quote): boolean {
  return (["text", "author", "source", "createdAt", "deletedAt"] as const).every(
    (field) => left[field] === right[field],
  );
}
