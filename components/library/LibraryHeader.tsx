import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import type { LibraryScreenModel } from "@/hooks/library/useLibraryScreen";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { formatNumber } from "@/services/text/formatCount";
import { FilterBar } from "./FilterBar";

export function LibraryHeader({ library }: { library: LibraryScreenModel }): ReactNode {
  const navigation = useAppNavigation();
  const { query, selection, countLabel, updateQuery, showListMenu } = library;

  const selectionProps = {
    title: `${formatNumber(selection.selectedCount)} selected`,
    onClose: selection.endSelection,
    actions: (
      <Button
        isCompact
        variant="secondary"
        icon={selection.isAllSelected ? "circle-outline" : "check-circle-outline"}
        label={selection.isAllSelected ? "None" : "All"}
        aria-label={selection.isAllSelected ? "Select none" : "Select all"}
        onPress={selection.toggleAll}
      />
    ),
  };
  const defaultProps = {
    title: "Library",
    actions: (
      <>
        <IconButton
          label="All reflections"
          icon="timeline-text-outline"
          onPress={() => navigation.navigate("Reflections")}
        />
        <IconButton label="Sort and select" icon="sort" onPress={showListMenu} />
      </>
    ),
  };
  const searchField = (
    <SearchField
      label="Search"
      placeholder="Quotes, authors, reflections"
      value={query.searchText}
      onChangeText={(searchText) => updateQuery({ searchText })}
    />
  );

  return (
    <ScreenHeader
      subtitle={countLabel}
      control={searchField}
      {...(selection.checkedIds ? selectionProps : defaultProps)}
    >
      <FilterBar
        filters={query.filters}
        onChange={(changes) => updateQuery({ filters: { ...query.filters, ...changes } })}
      />
    </ScreenHeader>
  );
}
