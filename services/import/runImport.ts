import type { Journal } from "@/services/journal/journal";
import { isBackupFile } from "./backup/parseBackupFile";
import { planBackupImport } from "./backup/planBackupImport";
import { planExternalImport } from "./externalMerge/planExternalImport";
import type { ImportPreview, ImportSummary } from "./importResults";
import { type ProgressListener, scaleProgress } from "./progress";
import { saveInStages } from "./stages";

const PLANNING_FRACTION = 0.6;

/**
 * Merges a previewed file into the journal. Rejects when storage fails; the journal then stays
 * readable, and another call with the same file completes the import.
 */
export function runImport(
  journal: Journal,
  { parsedFile }: ImportPreview,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  return journal.runWrite(async (writer) => {
    const onPlanProgress = scaleProgress(onProgress, 0, PLANNING_FRACTION);
    const { stages, summary } = isBackupFile(parsedFile)
      ? await planBackupImport(writer, parsedFile, onPlanProgress)
      : await planExternalImport(writer, parsedFile, onPlanProgress);
    await saveInStages(writer, stages, scaleProgress(onProgress, PLANNING_FRACTION, 1));
    onProgress?.(1);
    return summary;
  });
}
