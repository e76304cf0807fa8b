import { useStore } from "zustand";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useAppStatus } from "@/hooks/useAppStatus";
import { useSession } from "@/hooks/useSession";
import type { Settings } from "@/types/settings";

/** Returns the settings, and an update function that reports a failed write to the user. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { settings } = useSession();
  const reportWrite = useReportWrite();
  // Renders again on each return, because `lastSyncAt` and `lastExportAt` are shown as "today".
  useAppStatus();
  return [useStore(settings), (changes) => reportWrite(settings.updateSettings(changes))];
}
