import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ButtonRow } from "@/components/ButtonRow";
import { Column } from "@/components/Column";
import { EmptyState } from "@/components/EmptyState";
import { MergeTagSheet } from "@/components/library/MergeTagSheet";
import { RenameTagSheet } from "@/components/library/RenameTagSheet";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import { VirtualList } from "@/components/VirtualList";
import { useTagsScreen } from "@/hooks/library/useTagsScreen";
import { useOpenLibrary } from "@/hooks/navigation/useOpenLibrary";
import { formatCount } from "@/services/text/formatCount";
import type { Facet } from "@/types/library";
import type { RouteProps } from "@/types/navigation";

export function TagsScreen({ navigation }: RouteProps<"Tags">): ReactNode {
  const openLibrary = useOpenLibrary();
  const { tagCount, tags, searchText, sheet, setSearchText, showTagMenu, closeSheet, changeName } =
    useTagsScreen();

  const renderItem = ({ item: tag }: { item: Facet }): ReactElement => (
    <Column style={styles.row}>
      <RowGroup>
        <ButtonRow
          icon="tag-outline"
          trailingIcon="dots-horizontal"
          title={tag.name}
          description={formatCount(tag.quoteCount, "quote")}
          onPress={(event) => showTagMenu(event, tag)}
        />
      </RowGroup>
    </Column>
  );
  const emptyState =
    tagCount === 0 ? (
      <EmptyState
        icon="tag-outline"
        title="No tags yet"
        message="Add a tag while you save or edit a quote, and manage it here."
        action={{ label: "Open Library", onPress: () => openLibrary({}) }}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title="No matches"
        message="None of your tags has that name."
        action={{ label: "Show all tags", onPress: () => setSearchText("") }}
      />
    );
  const TagSheet = sheet?.kind === "merge" ? MergeTagSheet : RenameTagSheet;

  return (
    <Screen>
      <ScreenHeader
        title="Tags"
        subtitle={formatCount(tagCount, "tag")}
        onBack={navigation.goBack}
        control={
          tagCount > 0 && (
            <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
          )
        }
      />
      {tags.length === 0 ? (
        emptyState
      ) : (
        <VirtualList data={tags} keyExtractor={({ name }) => name} renderItem={renderItem} />
      )}
      {sheet && <TagSheet tagName={sheet.tagName} onSubmit={changeName} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 8 },
});
