import type { GestureResponderEvent } from "react-native";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useActionMenu } from "@/hooks/ui/useActionMenu";
import { useReportWrite, useSetToast } from "@/hooks/ui/useToast";
import { useJournal } from "@/hooks/useJournal";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { isRestorable } from "@/services/journal/deletionMarker";
import { restoreQuotes } from "@/services/journal/operations/deletion";
import { formatFullDate } from "@/services/text/formatDate";
import { formatQuote } from "@/services/text/formatQuote";
import type { LabeledAction } from "@/types/controls";
import type { Quote, Reflection } from "@/types/records";
import { useQuoteActions } from "./useQuoteActions";
import { useRevisit } from "./useRevisit";

export interface QuoteDetailOptions {
  quoteId: string;
  /** True when the user has not opened the quote, so that showing it is not a revisit. */
  isPreview?: boolean;
  /** Undefined beside Library, where there is nothing to go back to. */
  onBack?(): void;
}

interface QuoteDetailModel {
  /** Undefined for an unknown or deleted id. */
  quote: Quote | undefined;
  reflections: readonly Reflection[];
  /** Present while the quote is in Recently deleted. */
  restoreAction: LabeledAction | undefined;
  deleteQuote(): Promise<void>;
  showQuoteMenu(pressEvent: GestureResponderEvent, quote: Quote): void;
}

export function useQuoteDetail({
  quoteId,
  isPreview,
  onBack,
}: QuoteDetailOptions): QuoteDetailModel {
  const navigation = useAppNavigation();
  const { clipboard } = useServices();
  const { journal } = useSession();
  const { confirmDeletion } = useQuoteActions();
  const showMenu = useActionMenu();
  const setToast = useSetToast();
  const reportWrite = useReportWrite();
  const storedQuote = useJournal((records) => records.getStored("quote", quoteId));
  useRevisit(isPreview ? undefined : quoteId, 0);

  async function copyQuote(quote: Quote): Promise<void> {
    await clipboard.writeText(formatQuote(quote));
    setToast({ message: "Copied" });
  }

  async function deleteQuote(): Promise<void> {
    const isDeleted = await confirmDeletion([quoteId]);
    // The user can go back before the write ends.
    if (isDeleted && navigation.isFocused()) onBack?.();
  }

  return {
    quote: useJournal((records) => records.getVisibleQuote(quoteId)),
    reflections: useJournal((records) => records.getReflections(quoteId)),
    restoreAction:
      storedQuote && isRestorable(storedQuote.data)
        ? { label: "Restore", onPress: () => reportWrite(restoreQuotes(journal, [quoteId])) }
        : undefined,
    deleteQuote,
    showQuoteMenu: (pressEvent, quote) =>
      showMenu(pressEvent, `Saved ${formatFullDate(new Date(quote.createdAt))}`, [
        { label: "Copy with attribution", icon: "content-copy", onPress: () => copyQuote(quote) },
        {
          label: "Delete quote",
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: deleteQuote,
        },
      ]),
  };
}
