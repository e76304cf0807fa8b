import type { Journal } from "@/services/journal/journal";
import { formatEntryDate } from "@/services/journal/timestamps";
import type { SettingsStore } from "@/services/settings/settingsStore";
import type { FileTransfer } from "@/types/files";
import { buildJsonExport } from "./buildJsonExport";
import { buildMarkdownExport } from "./buildMarkdownExport";
import { createExportSnapshot } from "./exportSnapshot";
import { shareJsonParts } from "./shareJsonParts";

interface ExportServices {
  journal: Journal;
  settings: SettingsStore;
  fileTransfer: FileTransfer;
  getNow(): Date;
}

/** Opens the share sheet once per file. Only JSON can be imported, so only it sets `lastExportAt`. */
export async function exportJournal(
  { journal, settings, fileTransfer, getNow }: ExportServices,
  format: "json" | "markdown",
): Promise<void> {
  const now = getNow();
  const snapshot = createExportSnapshot(journal.records);
  const baseName = `keepline-${formatEntryDate(now)}`;

  if (format === "markdown") {
    const content = await buildMarkdownExport(snapshot, now);
    await fileTransfer.shareFile({ name: `${baseName}.md`, content, mimeType: "text/markdown" });
    return;
  }

  await shareJsonParts(fileTransfer, baseName, await buildJsonExport(snapshot, now));
  await settings.updateSettings({ lastExportAt: now.toISOString() });
}
