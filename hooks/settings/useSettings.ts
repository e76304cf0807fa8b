import { useStore } from "zustand";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useSession } from "@/hooks/useSession";
import type { Settings } from "@/types/settings";

/** Returns the settings, and an update function that reports a failed write to the user. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { settings } = useSession();
  const reportWrite = useReportWrite();
  return [useStore(settings), (changes) => reportWrite(settings.updateSettings(changes))];
}
