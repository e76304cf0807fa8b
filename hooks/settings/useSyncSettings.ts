import { useStore } from "zustand";
import { useReportWrite, useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { SyncStatus } from "@/services/sync/syncStatus";

interface SyncSettingsModel {
  status: SyncStatus;
  isSyncing: boolean;
  hasUnreadableRecords: boolean;
  /** True where sync goes through a directory that the user chooses. */
  usesDirectory: boolean;
  syncNow(): void;
  changeDirectory(): Promise<void>;
  answerAccountQuestion(hasConsent: boolean): void;
}

export function useSyncSettings(): SyncSettingsModel {
  const { chooseDirectory } = useServices();
  const { syncEngine, appLock } = useSession();
  const reportWrite = useReportWrite();
  const setToast = useSetToast();
  const runOnce = useSingleFlight();

  return {
    ...useStore(syncEngine.store),
    usesDirectory: chooseDirectory !== undefined,
    syncNow: () => syncEngine.syncNow(),
    async changeDirectory() {
      try {
        if (chooseDirectory && (await runOnce(() => appLock.runWithoutLocking(chooseDirectory))))
          await syncEngine.syncNow();
      } catch {
        setToast({ message: "Couldn’t use that folder. Try another one." });
      }
    },
    answerAccountQuestion: (hasConsent) =>
      reportWrite(syncEngine.answerAccountQuestion(hasConsent)),
  };
}
