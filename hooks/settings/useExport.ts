import { useState } from "react";
import { EXPORT_FAILURE_MESSAGE } from "@/constants/messages";
import { useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { exportJournal } from "@/services/export/exportJournal";

type ExportFormat = Parameters<typeof exportJournal>[1];

interface ExportModel {
  /** The format of the export in progress. */
  activeFormat: ExportFormat | undefined;
  startExport(format: ExportFormat): Promise<void>;
}

export function useExport(): ExportModel {
  const { fileTransfer, getNow } = useServices();
  const { journal, settings, appLock } = useSession();
  const setToast = useSetToast();
  const [activeFormat, setActiveFormat] = useState<ExportFormat>();

  return {
    activeFormat,
    async startExport(format) {
      if (activeFormat) return;
      setActiveFormat(format);
      await appLock
        .runWithoutLocking(() => exportJournal({ journal, settings, fileTransfer, getNow }, format))
        .catch(() => setToast({ message: EXPORT_FAILURE_MESSAGE }));
      setActiveFormat(undefined);
    },
  };
}
