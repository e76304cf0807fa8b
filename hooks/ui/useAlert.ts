import { useCallback } from "react";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { ShowAlert } from "@/types/controls";

/** Returns `showAlert`. While the caller's alert is open, another call counts as cancelled. */
export function useAlert(): ShowAlert {
  const { showAlert } = useServices();
  const { appLock } = useSession();
  const runOnce = useSingleFlight();
  return useCallback(
    async (options) => {
      const choice = await runOnce(() => showAlert(options));
      // An iOS alert has its own window, so it stays above the lock screen.
      return appLock.getState().isLocked ? undefined : choice;
    },
    [appLock, runOnce, showAlert],
  );
}
