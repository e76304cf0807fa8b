import type { JournalRecords } from "@/services/journal/JournalRecords";
import { compareStrings } from "@/services/text/compareStrings";
import { normalizeText } from "@/services/text/normalizeText";
import type { LibraryQuery } from "@/types/library";
import type { Quote } from "@/types/records";

/** Answers `query` with a plain filter and sort, without an index or a cache. */
export function findExpectedIds(records: JournalRecords, query: LibraryQuery) {
  const { searchText, sortOrder, filters } = query;
  const term = normalizeText(searchText).trim();
  return records
    .listVisibleQuotes()
    .filter((quote) => quote.isFavorite || !filters.isFavoritesOnly)
    .filter((quote) => isNameMatch(quote.author, filters.author))
    .filter((quote) => isNameMatch(quote.source, filters.source))
    .filter((quote) => {
      const names = records.getTagNames(quote.tagIds).map((name) => name.toLowerCase());
      return filters.tagNames.every((name) => names.includes(name.toLowerCase()));
    })
    .filter(({ id, text, author = "", source = "" }) => {
      const bodies = records.getReflections(id).map(({ body }) => body);
      return [text, author, source, ...bodies].some((field) => normalizeText(field).includes(term));
    })
    .sort(COMPARATORS[sortOrder])
    .map(({ id }) => id);
}

function isNameMatch(name = "", expectedName?: string) {
  return expectedName === undefined || normalizeText(name) === normalizeText(expectedName);
}

function compareOldestFirst(left: Quote, right: Quote) {
  return compareStrings(left.createdAt + left.id, right.createdAt + right.id);
}

const COMPARATORS = {
  oldest: compareOldestFirst,
  newest: (left: Quote, right: Quote) => compareOldestFirst(right, left),
  // Quotes without an author come last.
  author: (left: Quote, right: Quote) =>
    Number(!left.author) - Number(!right.author) ||
    (left.author ?? "").localeCompare(right.author ?? "", "en", { sensitivity: "base" }) ||
    compareOldestFirst(right, left),
};
