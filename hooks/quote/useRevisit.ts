import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useAppStatus } from "@/hooks/useAppStatus";
import { useSession } from "@/hooks/useSession";
import { recordRevisit } from "@/services/revisit/recordRevisit";

/** Records a revisit once the user has been able to see the quote for `delayMs` without a break. */
export function useRevisit(quoteId: string | undefined, delayMs: number): void {
  const { journal, appLock } = useSession();
  const isFocused = useIsFocused();
  const isActive = useAppStatus() === "active";
  const isLocked = useStore(appLock, (state) => state.isLocked);
  const isVisible = isFocused && isActive && !isLocked;

  useEffect(() => {
    if (!quoteId || !isVisible) return;
    // A revisit that cannot be stored loses none of the user's words, so it raises no message.
    const timeout = setTimeout(
      () => recordRevisit(journal, quoteId).catch(() => undefined),
      delayMs,
    );
    return () => clearTimeout(timeout);
  }, [journal, quoteId, delayMs, isVisible]);
}
