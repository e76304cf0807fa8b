import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/Chip";
import { SCREEN_PADDING } from "@/constants/layout";
import { listAuthorFacets, listSourceFacets, listTagFacets } from "@/services/search/facets";
import type { LibraryFilters } from "@/types/library";
import { FacetFilter } from "./FacetFilter";

interface FilterBarProps {
  filters: LibraryFilters;
  onChange(changes: Partial<LibraryFilters>): void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { isFavoritesOnly, tagNames, author, source } = filters;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <Chip
        role="checkbox"
        aria-checked={isFavoritesOnly}
        variant={isFavoritesOnly ? "selected" : "control"}
        label="Favorites"
        icon={isFavoritesOnly ? "star" : "star-outline"}
        onPress={() => onChange({ isFavoritesOnly: !isFavoritesOnly })}
      />
      <FacetFilter
        isMultiple
        label="Tags"
        noun="tags"
        listFacets={listTagFacets}
        selectedNames={tagNames}
        onChange={(names) => onChange({ tagNames: names })}
      />
      <FacetFilter
        label="Author"
        noun="authors"
        listFacets={listAuthorFacets}
        selectedNames={author ? [author] : []}
        onChange={([name]) => onChange({ author: name })}
      />
      <FacetFilter
        label="Source"
        noun="sources"
        listFacets={listSourceFacets}
        selectedNames={source ? [source] : []}
        onChange={([name]) => onChange({ source: name })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SCREEN_PADDING, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING },
});
