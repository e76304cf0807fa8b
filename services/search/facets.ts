import { countOccurrences } from "@/services/countOccurrences";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { compareStrings } from "@/services/text/compareStrings";
import { normalizeText } from "@/services/text/normalizeText";
import type { Facet } from "@/types/library";

export function listAuthorFacets(records: JournalRecords): Facet[] {
  return listNameFacets(records, "author");
}

export function listSourceFacets(records: JournalRecords): Facet[] {
  return listNameFacets(records, "source");
}

/** Includes tags that no quote has. */
export function listTagFacets(records: JournalRecords): Facet[] {
  const counts = countOccurrences(
    records.listLiveQuotes().flatMap(({ tagIds }) => records.getTagNames(tagIds)),
  );
  return records
    .getTagGroups()
    .map(({ name }) => ({
      name,
      searchKey: normalizeText(name),
      quoteCount: counts.get(name) ?? 0,
    }))
    .sort(compareFacets);
}

export function searchFacets(facets: Facet[], searchText: string): Facet[] {
  const term = normalizeText(searchText).trim();
  return facets.filter(({ searchKey }) => searchKey.includes(term));
}

/** Returns the names in which a word starts with `input`. */
export function suggestNames(facets: Facet[], input: string): string[] {
  const term = normalizeText(input).trim();
  return facets
    .filter(({ searchKey }) => searchKey.startsWith(term) || searchKey.includes(` ${term}`))
    .map(({ name }) => name);
}

/** Spellings that differ only in case or accents count as one name. */
function listNameFacets(records: JournalRecords, field: "author" | "source"): Facet[] {
  const facetsByKey = new Map<string, Facet>();
  const counts = countOccurrences(records.listLiveQuotes().map((quote) => quote[field] ?? ""));
  counts.delete("");
  for (const [name, quoteCount] of counts) {
    const searchKey = normalizeText(name);
    const facet = facetsByKey.get(searchKey) ?? { name, searchKey, quoteCount: 0 };
    if (quoteCount > (counts.get(facet.name) ?? 0)) facet.name = name;
    facet.quoteCount += quoteCount;
    facetsByKey.set(searchKey, facet);
  }
  return [...facetsByKey.values()].sort(compareFacets);
}

/** The most used first, then by name. */
function compareFacets(left: Facet, right: Facet): number {
  return right.quoteCount - left.quoteCount || compareStrings(left.searchKey, right.searchKey);
}
