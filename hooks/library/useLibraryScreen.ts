import { useCallback, useState } from "react";
import { type GestureResponderEvent, useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { SPLIT_VIEW_MIN_WIDTH } from "@/constants/layout";
import { SORT_OPTIONS } from "@/constants/options";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useActionMenu } from "@/hooks/ui/useActionMenu";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsPhoneLandscape } from "@/hooks/ui/useIsPhoneLandscape";
import { useJournal } from "@/hooks/useJournal";
import { useSession } from "@/hooks/useSession";
import { hasFilters, NO_FILTERS } from "@/services/search/libraryFilters";
import { formatCount, formatNumber } from "@/services/text/formatCount";
import type { LibraryQuery } from "@/types/library";
import { type LibraryResults, useLibraryResults } from "./useLibraryResults";
import { type QuoteSelection, useQuoteSelection } from "./useQuoteSelection";

export interface LibraryScreenModel {
  query: LibraryQuery;
  results: LibraryResults;
  selection: QuoteSelection;
  /** The ids in the list: the matches, or else the close matches. */
  listedIds: string[];
  isEmpty: boolean;
  countLabel: string;
  isSplitView: boolean;
  /** The quote beside the list: the one that the user opened, or else the first. */
  detail: { quoteId: string; isPreview: boolean } | undefined;
  updateQuery(changes: Partial<LibraryQuery>): void;
  clearFilters(): void;
  openQuote(quoteId: string): void;
  showListMenu(pressEvent: GestureResponderEvent): void;
}

export function useLibraryScreen(): LibraryScreenModel {
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const { libraryQuery } = useSession();
  const query = useStore(libraryQuery);
  const results = useLibraryResults(query);
  const matchCount = results.quoteIds.length;
  const listedIds = matchCount > 0 ? results.quoteIds : results.closeMatchIds;
  const selection = useQuoteSelection(listedIds);

  const quoteCount = useJournal((records) => records.countLiveQuotes());
  const isFiltered = results.query.searchText.trim() !== "" || hasFilters(query.filters);
  const countLabel = `${isFiltered ? `${formatNumber(matchCount)} of ` : ""}${formatCount(quoteCount, "quote")}`;
  useAnnouncement(isFiltered ? countLabel : undefined);

  const isPhoneLandscape = useIsPhoneLandscape();
  const isSplitView = useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH && !isPhoneLandscape;
  const [pressedId, setPressedId] = useState<string>();
  const openedId = useJournal((records) => pressedId && records.getVisibleQuote(pressedId)?.id);
  const detailId = openedId ?? listedIds.at(0);
  const openQuote = useCallback(
    (quoteId: string) =>
      isSplitView ? setPressedId(quoteId) : navigation.navigate("QuoteDetail", { quoteId }),
    [isSplitView, navigation],
  );

  return {
    query,
    results,
    selection,
    listedIds,
    isEmpty: matchCount === 0 && !isFiltered,
    countLabel,
    isSplitView,
    detail: isSplitView && detailId ? { quoteId: detailId, isPreview: !openedId } : undefined,
    updateQuery: libraryQuery.setState,
    clearFilters: () => libraryQuery.setState({ searchText: "", filters: NO_FILTERS }),
    openQuote,
    showListMenu: (pressEvent) =>
      showMenu(pressEvent, "Sort and select", [
        ...SORT_OPTIONS.map(({ label, value, icon }) => ({
          label: value === query.sortOrder ? `${label} ✓` : label,
          icon,
          onPress: () => libraryQuery.setState({ sortOrder: value }),
        })),
        {
          label: "Select quotes",
          icon: "checkbox-multiple-marked-circle-outline",
          onPress: selection.startSelection,
        },
      ]),
  };
}
