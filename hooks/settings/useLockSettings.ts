import { useStore } from "zustand";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useSession } from "@/hooks/useSession";

interface LockSettingsModel {
  isEnabled: boolean;
  isPasscodeMissing: boolean;
  setEnabled(isEnabled: boolean): void;
}

export function useLockSettings(): LockSettingsModel {
  const { settings, appLock } = useSession();
  const reportWrite = useReportWrite();
  return {
    isEnabled: useStore(settings, (state) => state.isAppLockEnabled),
    isPasscodeMissing: useStore(appLock, (state) => state.isPasscodeMissing),
    setEnabled: (isEnabled) => reportWrite(appLock.setLockEnabled(isEnabled)),
  };
}
