import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Row } from "@/components/Row";
import { SearchField } from "@/components/SearchField";
import { Touchable } from "@/components/Touchable";
import { VirtualList } from "@/components/VirtualList";
import { useJournalQuery } from "@/hooks/useJournal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { searchFacets } from "@/services/search/facets";
import { formatCount, formatNumber } from "@/services/text/formatCount";
import type { Facet } from "@/types/library";

export interface FacetPickerProps {
  /** The plural that names the facets: "tags". */
  noun: string;
  listFacets(records: JournalRecords): Facet[];
  selectedNames?: string[];
  searchLabel?: string;
  onPick(name: string): void;
  /** Renders below the list. */
  renderFooter?(searchText: string): ReactNode;
}

/** A searchable list of tags, authors or sources, with their counts. */
export function FacetPicker({
  noun,
  listFacets,
  selectedNames = [],
  searchLabel = `Search ${noun}`,
  onPick,
  renderFooter,
}: FacetPickerProps): ReactNode {
  const [searchText, setSearchText] = useState("");
  const facets = searchFacets(useJournalQuery(listFacets), searchText);

  function renderItem({ item: { name, quoteCount } }: { item: Facet }): ReactElement {
    const isSelected = selectedNames.includes(name);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${name}, ${formatCount(quoteCount, "quote")}`}
        onPress={() => onPick(name)}
      >
        <Row
          icon={isSelected ? "check-circle" : "circle-outline"}
          iconColor={isSelected ? "primary" : "placeholder"}
          title={name}
        >
          <AppText variant="control" color="textSecondary">
            {formatNumber(quoteCount)}
          </AppText>
        </Row>
      </Touchable>
    );
  }

  return (
    <>
      <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      <Card style={styles.list}>
        {facets.length === 0 ? (
          <AppText color="textSecondary" style={styles.emptyMessage}>
            {searchText ? `No ${noun} match.` : `Your quotes have no ${noun} yet.`}
          </AppText>
        ) : (
          <VirtualList
            data={facets}
            keyExtractor={({ name }) => name}
            renderItem={renderItem}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.content}
          />
        )}
      </Card>
      {renderFooter?.(searchText)}
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: 400, flexShrink: 1, overflow: "hidden" },
  content: { paddingHorizontal: 16, paddingVertical: 4 },
  emptyMessage: { margin: "auto", padding: 16, textAlign: "center" },
});
