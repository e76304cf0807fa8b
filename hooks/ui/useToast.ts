import { useIsFocused } from "@react-navigation/native";
import { useCallback, useContext } from "react";
import { SetToastContext, ToastContext, type SetToast } from "@/context/ToastContext";
import type { Toast } from "@/types/controls";

const WRITE_FAILURE_MESSAGE = "Couldn’t save that change. Free some space and try again.";

/** Returns the toast while the calling screen is focused. */
export function useCurrentToast(): Toast | undefined {
  const toast = useContext(ToastContext);
  return useIsFocused() ? toast : undefined;
}

/** The returned function hides the toast when given undefined. */
export function useSetToast(): SetToast {
  return useContext(SetToastContext);
}

/** Returns a function that awaits `write`, shows its outcome, and resolves to true on success. */
export function useReportWrite(): (
  write: Promise<unknown>,
  successToast?: Toast,
) => Promise<boolean> {
  const setToast = useSetToast();
  return useCallback(
    async (write, successToast) => {
      try {
        await write;
      } catch {
        setToast({ message: WRITE_FAILURE_MESSAGE });
        return false;
      }
      if (successToast) setToast(successToast);
      return true;
    },
    [setToast],
  );
}
