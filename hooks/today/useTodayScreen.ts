import { format } from "date-fns/format";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useRevisit } from "@/hooks/quote/useRevisit";
import { useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import type { RevisitMode } from "@/types/settings";

const REVISIT_DELAY_MS = 2_000;

interface TodayScreenModel {
  dateLabel: string;
  quoteId: string | undefined;
  /** The quote that Previous returns to. */
  previousId: string | undefined;
  mode: RevisitMode;
  setMode(mode: RevisitMode): void;
  showNext(): void;
  showPrevious(): void;
}

export function useTodayScreen(): TodayScreenModel {
  const { getNow } = useServices();
  const { journal, revisit, similarQuotes } = useSession();
  const setToast = useSetToast();
  const mode = useStore(revisit, (state) => state.mode);
  const quoteId = useStore(revisit, (state) => state.currentId);
  const previousId = useStore(revisit, (state) => state.backIds.at(-1));
  useRevisit(quoteId, REVISIT_DELAY_MS);

  const rankingVersion = useStore(similarQuotes.rankingStore, (state) => state.version);
  useEffect(() => {
    // Ranks while the user reads the card, so that Next finds the result ready.
    if (mode === "chain" && quoteId) void similarQuotes.findSimilarIds(quoteId);
  }, [mode, quoteId, rankingVersion, similarQuotes]);

  return {
    dateLabel: format(getNow(), "EEEE d MMMM"),
    quoteId,
    previousId,
    mode,
    setMode: revisit.setMode,
    showNext() {
      if (journal.records.countLiveQuotes() > 1) void revisit.showNext();
      else setToast({ message: "This is your only quote so far." });
    },
    showPrevious: revisit.showPrevious,
  };
}
