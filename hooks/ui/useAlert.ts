import { useCallback } from "react";
import { useServices } from "@/hooks/useServices";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { ShowAlert } from "@/types/controls";

/** Returns `showAlert`. While the caller's alert is open, another call counts as cancelled. */
export function useAlert(): ShowAlert {
  const { showAlert } = useServices();
  const runOnce = useSingleFlight();
  return useCallback((options) => runOnce(() => showAlert(options)), [runOnce, showAlert]);
}
