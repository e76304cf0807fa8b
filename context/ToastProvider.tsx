import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import type { Toast } from "@/types/controls";
import { SetToastContext, ToastContext } from "./ToastContext";

const TOAST_DURATION_MS = 3_000;
const ACTION_TOAST_DURATION_MS = 7_000;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}
