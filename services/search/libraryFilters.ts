import type { JournalRecords } from "@/services/journal/JournalRecords";
import { memoizeByText } from "@/services/memoizeByText";
import { normalizeText } from "@/services/text/normalizeText";
import type { LibraryFilters } from "@/types/library";
import type { Quote } from "@/types/records";

export type QuotePredicate = (quote: Quote) => boolean;

export const NO_FILTERS: LibraryFilters = { isFavoritesOnly: false, tagNames: [] };

export function hasFilters({ isFavoritesOnly, tagNames, author, source }: LibraryFilters): boolean {
  return isFavoritesOnly || tagNames.length > 0 || author !== undefined || source !== undefined;
}

export function createFilterPredicate(
  records: JournalRecords,
  filters: LibraryFilters,
): QuotePredicate {
  const { isFavoritesOnly, tagNames, author, source } = filters;
  const tagIdGroups = tagNames.map((name) => records.getTagGroup(name)?.tagIds ?? []);
  const normalizeName = memoizeByText(normalizeText);
  const authorKey = normalizeName(author);
  const sourceKey = normalizeName(source);
  return (quote) =>
    (!isFavoritesOnly || quote.isFavorite) &&
    (author === undefined || normalizeName(quote.author) === authorKey) &&
    (source === undefined || normalizeName(quote.source) === sourceKey) &&
    tagIdGroups.every((tagIds) => tagIds.some((tagId) => quote.tagIds.includes(tagId)));
}
