import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { useAlert } from "@/hooks/ui/useAlert";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { ParseOptions } from "@/services/import/external/externalFile";
import { AmbiguousDateOrderError, ImportFileError } from "@/services/import/ImportFileError";
import type { ImportPreview, ImportSummary } from "@/services/import/importResults";
import { previewImport } from "@/services/import/previewImport";
import { runImport } from "@/services/import/runImport";
import type { PickedFile } from "@/types/files";

type ImportStep =
  | { name: "sources" }
  | { name: "reading" | "importing"; fraction: number }
  | { name: "preview"; preview: ImportPreview }
  | { name: "summary"; summary: ImportSummary }
  | { name: "unreadable"; message: string }
  | { name: "interrupted"; preview: ImportPreview };

interface ImportScreenModel {
  step: ImportStep;
  fileName: string | undefined;
  chooseFile(): Promise<void>;
  startImport(preview: ImportPreview): Promise<void>;
  showSources(): void;
}

export function useImportScreen(): ImportScreenModel {
  const navigation = useAppNavigation();
  const { fileTransfer } = useServices();
  const showAlert = useAlert();
  const { journal, appLock } = useSession();
  const runOnce = useSingleFlight();
  const [step, setStep] = useState<ImportStep>({ name: "sources" });
  const [fileName, setFileName] = useState<string>();
  const showSources = (): void => setStep({ name: "sources" });
  // Leaving would hide the summary, and a failure, of an import that goes on regardless.
  usePreventRemove(step.name === "importing", () => undefined);
  useBackButton(["preview", "unreadable", "interrupted"].includes(step.name), showSources);

  async function readFile(file: PickedFile, dateOrder?: ParseOptions["dateOrder"]): Promise<void> {
    const onProgress = (fraction: number): void => setStep({ name: "reading", fraction });
    setFileName(file.name);
    onProgress(0);
    try {
      setStep({ name: "preview", preview: await previewImport(file, { dateOrder, onProgress }) });
    } catch (error) {
      if (!(error instanceof AmbiguousDateOrderError)) throw error;
      // The user can leave while the file is read.
      if (!navigation.isFocused()) return showSources();
      const chosenOrder = await showAlert({
        title: "Day or month first?",
        message: error.message,
        cancelLabel: "Cancel",
        choices: [
          { label: "Day first", value: "dayFirst" },
          { label: "Month first", value: "monthFirst" },
        ],
      });
      if (chosenOrder) await readFile(file, chosenOrder);
      else showSources();
    }
  }

  return {
    step,
    fileName,
    showSources,
    async chooseFile() {
      try {
        const file = await runOnce(() => appLock.runWithoutLocking(() => fileTransfer.pickFile()));
        if (file) await readFile(file);
      } catch (error) {
        const message =
          error instanceof ImportFileError ? error.message : "The file couldn’t be opened.";
        setStep({ name: "unreadable", message });
      }
    },
    async startImport(preview) {
      const onProgress = (fraction: number): void => setStep({ name: "importing", fraction });
      onProgress(0);
      try {
        setStep({ name: "summary", summary: await runImport(journal, preview, onProgress) });
      } catch {
        setStep({ name: "interrupted", preview });
      }
    },
  };
}
