import { useEffect, useMemo, useState } from "react";
import { useDebounce } from "use-debounce";
import { useJournal } from "@/hooks/useJournal";
import { useSession } from "@/hooks/useSession";
import type { LibraryQuery } from "@/types/library";

const SEARCH_DEBOUNCE_MS = 80;

export interface LibraryResults {
  /** The query that these results answer. Its search text lags the input. */
  query: LibraryQuery;
  quoteIds: string[];
  /** Empty unless `quoteIds` is empty. */
  closeMatchIds: string[];
}

export function useLibraryResults({
  searchText,
  sortOrder,
  filters,
}: LibraryQuery): LibraryResults {
  const { librarySearch } = useSession();
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  // Clearing the search takes effect at once.
  const appliedText = searchText === "" ? "" : debouncedText;
  const query = useMemo(
    () => ({ searchText: appliedText, sortOrder, filters }),
    [appliedText, sortOrder, filters],
  );
  const quoteIds = useJournal(() => librarySearch.findQuoteIds(query));

  const [closeMatches, setCloseMatches] = useState<{ query: LibraryQuery; ids: string[] }>();
  useEffect(() => {
    if (quoteIds.length > 0 || query.searchText === "") return;
    const controller = new AbortController();
    void librarySearch.findCloseMatchIds(query, controller.signal).then((ids) => {
      if (!controller.signal.aborted) setCloseMatches({ query, ids });
    });
    return () => controller.abort();
  }, [librarySearch, query, quoteIds]);

  const hasCloseMatches = quoteIds.length === 0 && closeMatches?.query === query;
  return { query, quoteIds, closeMatchIds: hasCloseMatches ? closeMatches.ids : [] };
}
