import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useJournal } from "@/hooks/useJournal";
import { useSession } from "@/hooks/useSession";
import type { Quote } from "@/types/records";

const VISIBLE_QUOTE_COUNT = 5;

/** Returns undefined until the first ranking completes. */
export function useSimilarQuotes(quoteId: string): Quote[] | undefined {
  const { similarQuotes } = useSession();
  const version = useStore(similarQuotes.rankingStore, (state) => state.version);
  const [similarIds, setSimilarIds] = useState<string[]>();

  useEffect(() => {
    let isCancelled = false;
    void similarQuotes.findSimilarIds(quoteId).then((ids) => {
      if (!isCancelled) setSimilarIds(ids.slice(0, VISIBLE_QUOTE_COUNT));
    });
    return () => {
      isCancelled = true;
    };
  }, [similarQuotes, quoteId, version]);

  return useJournal(
    useShallow((records) => similarIds?.flatMap((id) => records.getLiveQuote(id) ?? [])),
  );
}
