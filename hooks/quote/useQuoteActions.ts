import { useMemo } from "react";
import { TOMBSTONE_RETENTION_DAYS } from "@/constants/limits";
import { useAlert } from "@/hooks/ui/useAlert";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { deleteQuotes, restoreTombstones } from "@/services/journal/operations/deletion";
import { setFavorite } from "@/services/journal/operations/quotes";
import { formatCount } from "@/services/text/formatCount";
import type { Quote } from "@/types/records";

interface QuoteActions {
  toggleFavorite(quote: Quote): void;
  /** Asks, deletes, and offers Undo. Resolves to true when the quotes were deleted. */
  confirmDeletion(quoteIds: string[]): Promise<boolean>;
}

export function useQuoteActions(): QuoteActions {
  const { playHaptic } = useServices();
  const showAlert = useAlert();
  const { journal } = useSession();
  const reportWrite = useReportWrite();

  return useMemo(
    () => ({
      toggleFavorite({ id, isFavorite }) {
        playHaptic();
        void reportWrite(setFavorite(journal, [id], !isFavorite));
      },
      async confirmDeletion(quoteIds) {
        const isSingle = quoteIds.length === 1;
        const countLabel = formatCount(quoteIds.length, "quote");
        const reflectionCount = quoteIds.flatMap((id) => journal.records.getReflections(id)).length;
        const warning =
          reflectionCount > 0
            ? `This also deletes ${formatCount(reflectionCount, "reflection")}. `
            : "";
        const isConfirmed = await showAlert({
          title: `Delete ${isSingle ? "this quote" : countLabel}?`,
          message: `${warning}Recently deleted keeps everything for ${TOMBSTONE_RETENTION_DAYS} days.`,
          cancelLabel: "Cancel",
          choices: [{ label: "Delete", value: true, isDestructive: true }],
        });
        if (!isConfirmed) return false;
        const deletion = deleteQuotes(journal, quoteIds);
        return reportWrite(deletion, {
          message: `${isSingle ? "Quote" : countLabel} deleted`,
          action: {
            label: "Undo",
            onPress: async () => reportWrite(restoreTombstones(journal, await deletion)),
          },
        });
      },
    }),
    [journal, playHaptic, reportWrite, showAlert],
  );
}
