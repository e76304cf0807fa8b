import { useState } from "react";
import type { GestureResponderEvent } from "react-native";
import { useOpenLibrary } from "@/hooks/navigation/useOpenLibrary";
import { useActionMenu } from "@/hooks/ui/useActionMenu";
import { useAlert } from "@/hooks/ui/useAlert";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useJournalQuery } from "@/hooks/useJournal";
import { useSession } from "@/hooks/useSession";
import { deleteTag, renameTag } from "@/services/journal/operations/tags";
import { listTagFacets, searchFacets } from "@/services/search/facets";
import { formatCount } from "@/services/text/formatCount";
import type { Facet } from "@/types/library";

interface TagSheet {
  kind: "rename" | "merge";
  tagName: string;
}

interface TagsScreenModel {
  tagCount: number;
  tags: Facet[];
  searchText: string;
  sheet: TagSheet | undefined;
  setSearchText(text: string): void;
  showTagMenu(pressEvent: GestureResponderEvent, tag: Facet): void;
  closeSheet(): void;
  /** Asks first when another tag has `newName`, because that merges the two. */
  changeName(name: string, newName: string): Promise<void>;
}

export function useTagsScreen(): TagsScreenModel {
  const showAlert = useAlert();
  const { journal, libraryQuery } = useSession();
  const openLibrary = useOpenLibrary();
  const showMenu = useActionMenu();
  const reportWrite = useReportWrite();
  const allTags = useJournalQuery(listTagFacets);
  const [searchText, setSearchText] = useState("");
  const [sheet, setSheet] = useState<TagSheet>();

  /** Library's filter holds tag names, and would match nothing with one that no longer exists. */
  function replaceFilterTag(name: string, newNames: string[]): void {
    const { filters } = libraryQuery.getState();
    const names = filters.tagNames.flatMap((tagName) => (tagName === name ? newNames : tagName));
    libraryQuery.setState({ filters: { ...filters, tagNames: [...new Set(names)] } });
  }

  async function confirmDeletion({ name, quoteCount }: Facet): Promise<void> {
    const isConfirmed = await showAlert({
      title: `Delete “${name}”?`,
      message: `The tag is removed from ${formatCount(quoteCount, "quote")}. No quote is deleted.`,
      cancelLabel: "Cancel",
      choices: [{ label: "Delete", value: true, isDestructive: true }],
    });
    if (!isConfirmed) return;
    const write = deleteTag(journal, name).then(() => replaceFilterTag(name, []));
    await reportWrite(write, { message: "Tag deleted" });
  }

  function confirmMerge(name: string, targetName: string): Promise<true | undefined> {
    return showAlert({
      title: `Merge into “${targetName}”?`,
      message: `Every quote tagged “${name}” is tagged “${targetName}” instead. This can’t be undone.`,
      cancelLabel: "Cancel",
      choices: [{ label: "Merge", value: true }],
    });
  }

  return {
    tagCount: allTags.length,
    tags: searchFacets(allTags, searchText),
    searchText,
    sheet,
    setSearchText,
    showTagMenu: (pressEvent, tag) =>
      showMenu(pressEvent, tag.name, [
        {
          label: "Show quotes",
          icon: "bookshelf",
          onPress: () => openLibrary({ tagNames: [tag.name] }),
        },
        {
          label: "Rename",
          icon: "pencil-outline",
          onPress: () => setSheet({ kind: "rename", tagName: tag.name }),
        },
        {
          label: "Merge into…",
          icon: "call-merge",
          onPress: () => setSheet({ kind: "merge", tagName: tag.name }),
        },
        {
          label: "Delete tag",
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: () => confirmDeletion(tag),
        },
      ]),
    closeSheet: () => setSheet(undefined),
    async changeName(name, newName) {
      const target = journal.records.getTagGroup(newName);
      const isMerge = target !== undefined && target.name !== name;
      if (isMerge && !(await confirmMerge(name, target.name))) return;
      setSheet(undefined);
      const targetName = isMerge ? target.name : newName;
      const write = renameTag(journal, name, targetName).then(() =>
        replaceFilterTag(name, [targetName]),
      );
      await reportWrite(write, { message: isMerge ? "Tags merged" : "Tag renamed" });
    },
  };
}
