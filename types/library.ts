export type SortOrder = "newest" | "oldest" | "author";

export interface LibraryFilters {
  isFavoritesOnly: boolean;
  /** A quote must have every one of these tags. */
  tagNames: string[];
  author?: string;
  source?: string;
}

export interface LibraryQuery {
  searchText: string;
  sortOrder: SortOrder;
  filters: LibraryFilters;
}

/** An author, source or tag, with the number of live quotes that have it. */
export interface Facet {
  name: string;
  /** The normalized name. */
  searchKey: string;
  quoteCount: number;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}
