import type { JournalRecords } from "@/services/journal/JournalRecords";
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
  const isSameAuthor = createNameMatcher(author ?? "");
  const isSameSource = createNameMatcher(source ?? "");
  return (quote) =>
    (!isFavoritesOnly || quote.isFavorite) &&
    (author === undefined || isSameAuthor(quote.author)) &&
    (source === undefined || isSameSource(quote.source)) &&
    tagIdGroups.every((tagIds) => tagIds.some((tagId) => quote.tagIds.includes(tagId)));
}

/** Returns a comparison with `expectedName` that normalizes each distinct name only once. */
function createNameMatcher(expectedName: string): (name?: string) => boolean {
  const expectedKey = normalizeText(expectedName);
  const resultsByName = new Map<string, boolean>();
  return (name = "") => {
    const isMatch = resultsByName.get(name) ?? normalizeText(name) === expectedKey;
    resultsByName.set(name, isMatch);
    return isMatch;
  };
}
