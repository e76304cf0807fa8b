import { useState } from "react";
import { EXPORT_FAILURE_MESSAGE } from "@/constants/messages";
import { useServices } from "@/hooks/useServices";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { shareJsonParts } from "@/services/export/shareJsonParts";
import { createRawDataFiles } from "@/services/storage/rawData";

interface RecoveryScreenModel {
  failureMessage: string | undefined;
  retryLaunch(): Promise<void>;
  exportRawData(): Promise<void>;
}

export function useRecoveryScreen(onRetry: () => Promise<void>): RecoveryScreenModel {
  const { storage, fileTransfer } = useServices();
  const runOnce = useSingleFlight();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function shareRawData(): Promise<void> {
    await shareJsonParts(fileTransfer, "keepline-raw-data", await createRawDataFiles(storage));
  }

  return {
    failureMessage,
    async retryLaunch() {
      setFailureMessage(undefined);
      await onRetry();
      // A successful launch unmounts this screen.
      setFailureMessage("It still can’t be opened.");
    },
    async exportRawData() {
      try {
        await runOnce(shareRawData);
      } catch {
        setFailureMessage(EXPORT_FAILURE_MESSAGE);
      }
    },
  };
}
