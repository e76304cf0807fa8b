import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Column } from "@/components/Column";
import { EmptyState } from "@/components/EmptyState";
import { VirtualList } from "@/components/VirtualList";
import type { LibraryScreenModel } from "@/hooks/library/useLibraryScreen";
import { SwipeableQuoteRow } from "./SwipeableQuoteRow";

export function LibraryList({ library }: { library: LibraryScreenModel }): ReactNode {
  const { results, listedIds, detail, openQuote, clearFilters } = library;
  const { checkedIds, toggleQuote } = library.selection;
  const { query } = results;
  const detailId = detail?.quoteId;

  const listRef = useRef<FlashListRef<string>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderItem = useCallback(
    ({ item: quoteId }: { item: string }) => (
      <SwipeableQuoteRow
        quoteId={quoteId}
        searchText={query.searchText}
        isChecked={checkedIds?.has(quoteId)}
        isOpen={quoteId === detailId}
        onPress={checkedIds ? toggleQuote : openQuote}
        onLongPress={toggleQuote}
      />
    ),
    [checkedIds, detailId, openQuote, query.searchText, toggleQuote],
  );

  const clearAction = { label: "Clear filters", onPress: clearFilters };
  if (listedIds.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No matches"
        message="Try other words, or fewer filters."
        action={clearAction}
      />
    );
  }

  const closeMatchHeader = (
    <Column style={styles.closeMatchHeader}>
      <Banner message="No matches" action={clearAction} />
      <AppText role="heading" variant="section">
        Close matches
      </AppText>
    </Column>
  );
  return (
    <VirtualList
      ref={listRef}
      data={listedIds}
      keyExtractor={String}
      renderItem={renderItem}
      ListHeaderComponent={results.quoteIds.length === 0 ? closeMatchHeader : null}
    />
  );
}

const styles = StyleSheet.create({
  closeMatchHeader: { gap: 16, paddingBottom: 12 },
});
