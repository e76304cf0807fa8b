import type { Journal } from "@/services/journal/journal";
import { formatEntryDate } from "@/services/journal/timestamps";
import type { SettingsStore } from "@/services/settings/settingsStore";
import type { FileTransfer } from "@/types/files";
import { buildJsonExport } from "./buildJsonExport";
import { buildMarkdownExport } from "./buildMarkdownExport";
import { createExportSnapshot } from "./exportSnapshot";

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

  const parts = await buildJsonExport(snapshot, now);
  for (const [index, content] of parts.entries()) {
    const suffix = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : "";
    const name = `${baseName}${suffix}.json`;
    await fileTransfer.shareFile({ name, content, mimeType: "application/json" });
  }
  await settings.updateSettings({ lastExportAt: now.toISOString() });
}
