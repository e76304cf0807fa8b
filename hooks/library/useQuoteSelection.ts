import { useCallback, useMemo, useState } from "react";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { useQuoteActions } from "@/hooks/quote/useQuoteActions";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useJournal } from "@/hooks/useJournal";
import { useSession } from "@/hooks/useSession";
import { setFavorite } from "@/services/journal/operations/quotes";
import { addTagToQuotes } from "@/services/journal/operations/tags";
import { formatCount } from "@/services/text/formatCount";

export interface QuoteSelection {
  /** Undefined outside selection mode. */
  checkedIds: ReadonlySet<string> | undefined;
  /** The checked quotes that are in the current results. Actions never touch a hidden quote. */
  selectedCount: number;
  isAllSelected: boolean;
  isAllFavorite: boolean;
  startSelection(): void;
  endSelection(): void;
  toggleQuote(quoteId: string): void;
  toggleAll(): void;
  toggleFavorites(): void;
  addTag(name: string): void;
  deleteSelected(): void;
}

export function useQuoteSelection(visibleIds: string[]): QuoteSelection {
  const { journal } = useSession();
  const { confirmDeletion } = useQuoteActions();
  const reportWrite = useReportWrite();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>();
  const selectedIds = useMemo(
    () => (checkedIds ? visibleIds.filter((id) => checkedIds.has(id)) : []),
    [visibleIds, checkedIds],
  );
  const selectedCount = selectedIds.length;
  const isAllSelected = selectedCount > 0 && selectedCount === visibleIds.length;
  const isAllFavorite = useJournal(
    (records) =>
      selectedCount > 0 && selectedIds.every((id) => records.getLiveQuote(id)?.isFavorite ?? true),
  );

  const endSelection = (): void => setCheckedIds(undefined);

  useBackButton(checkedIds !== undefined, endSelection);

  const toggleQuote = useCallback((quoteId: string) => {
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(quoteId)) ids.add(quoteId);
      return ids;
    });
  }, []);

  async function finishAction(outcome: Promise<boolean>): Promise<void> {
    if (await outcome) endSelection();
  }

  const countLabel = formatCount(selectedCount, "quote");
  return {
    checkedIds,
    selectedCount,
    isAllSelected,
    isAllFavorite,
    startSelection: () => setCheckedIds(new Set()),
    endSelection,
    toggleQuote,
    toggleAll: () => setCheckedIds(new Set(isAllSelected ? [] : visibleIds)),
    toggleFavorites() {
      const message = `${countLabel} ${isAllFavorite ? "removed from" : "added to"} favorites`;
      void finishAction(
        reportWrite(setFavorite(journal, selectedIds, !isAllFavorite), { message }),
      );
    },
    addTag(name) {
      const message = `${countLabel} tagged “${name}”`;
      void finishAction(reportWrite(addTagToQuotes(journal, selectedIds, name), { message }));
    },
    deleteSelected: () => finishAction(confirmDeletion(selectedIds)),
  };
}
