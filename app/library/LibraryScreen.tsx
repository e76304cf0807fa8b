import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LibraryHeader } from "@/components/library/LibraryHeader";
import { LibraryList } from "@/components/library/LibraryList";
import { SelectionActions } from "@/components/library/SelectionActions";
import { NoQuotesState } from "@/components/quote/NoQuotesState";
import { QuoteDetail } from "@/components/quote/QuoteDetail";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useLibraryScreen } from "@/hooks/library/useLibraryScreen";

export function LibraryScreen(): ReactNode {
  const library = useLibraryScreen();
  const { isEmpty, isSplitView, selection, detail } = library;

  if (isEmpty) {
    return (
      <Screen>
        <ScreenHeader title="Library" subtitle={library.countLabel} />
        <NoQuotesState
          title="Your library is empty"
          message="Every quote you keep is listed here, ready to search."
        />
      </Screen>
    );
  }

  return (
    <Screen footer={selection.checkedIds && <SelectionActions selection={selection} />}>
      <View style={styles.panes}>
        <View style={isSplitView ? styles.sidePane : styles.mainPane}>
          <LibraryHeader library={library} />
          <LibraryList library={library} />
        </View>
        {detail && (
          <View style={styles.mainPane}>
            <QuoteDetail key={detail.quoteId} {...detail} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  sidePane: { width: "48%", maxWidth: 400 },
  mainPane: { flex: 1 },
});
