import { buildJsonExport } from "@/services/export/buildJsonExport";
import { createExportSnapshot } from "@/services/export/exportSnapshot";
import { previewImport } from "@/services/import/previewImport";
import { runImport } from "@/services/import/runImport";
import type { Journal } from "@/services/journal/journal";
import { createPickedFile } from "@/test/fakeFileTransfer";
import { NOW } from "@/test/factories";

export function previewText(text: string) {
  return previewImport(createPickedFile(text));
}

export async function importText(journal: Journal, text: string) {
  return runImport(journal, await previewText(text));
}

export async function exportText(journal: Journal) {
  const [text] = await buildJsonExport(createExportSnapshot(journal.records), NOW);
  return text;
}

export function createExportText(members: object) {
  return JSON.stringify({ format: "quote-journal", schemaVersion: 1, ...members });
}
