import { useState } from "react";
import { useServices } from "@/hooks/useServices";
import { createRawDataFile } from "@/services/storage/rawData";

interface RecoveryScreenModel {
  failureMessage: string | undefined;
  retryLaunch(): Promise<void>;
  exportRawData(): Promise<void>;
}

export function useRecoveryScreen(onRetry: () => Promise<void>): RecoveryScreenModel {
  const { storage, fileTransfer } = useServices();
  const [failureMessage, setFailureMessage] = useState<string>();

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
        const content = await createRawDataFile(storage);
        await fileTransfer.shareFile({
          name: "keepline-raw-data.json",
          content,
          mimeType: "application/json",
        });
      } catch {
        setFailureMessage("Couldn’t export. Free some space and try again.");
      }
    },
  };
}
