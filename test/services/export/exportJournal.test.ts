import { exportJournal } from "@/services/export/exportJournal";
import { loadSettingsStore } from "@/services/settings/settingsStore";
import { FakeFileTransfer } from "@/test/fakeFileTransfer";
import { createQuote, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

async function createServices(quotes = [createQuote()]) {
  const { journal, storage } = await createTestJournal({ quotes });
  const settings = await loadSettingsStore(storage);
  return { journal, settings, fileTransfer: new FakeFileTransfer(), getNow: () => NOW };
}

it.each([
  ["json", "keepline-2027-01-09.json", "application/json"],
  ["markdown", "keepline-2027-01-09.md", "text/markdown"],
] as const)("shares one dated %s file", async (format, name, mimeType) => {
  const services = await createServices();
  await exportJournal(services, format);
  expect(services.fileTransfer.sharedFiles).toEqual([
    { name, mimeType, content: expect.stringContaining("Forever is composed of nows.") },
  ]);
});

it("shares numbered files above 20 MB", async () => {
  const text = "水".repeat(5_000);
  const services = await createServices(Array.from({ length: 1_500 }, () => createQuote({ text })));
  await exportJournal(services, "json");
  expect(services.fileTransfer.sharedFiles.map(({ name }) => name)).toEqual([
    "keepline-2027-01-09-part-1-of-2.json",
    "keepline-2027-01-09-part-2-of-2.json",
  ]);
});

it("sets lastExportAt after a JSON export", async () => {
  const services = await createServices();
  await exportJournal(services, "json");
  expect(services.settings.getState().lastExportAt).toBe(NOW.toISOString());
});

it("does not set lastExportAt after a Markdown export", async () => {
  const services = await createServices();
  await exportJournal(services, "markdown");
  expect(services.settings.getState().lastExportAt).toBeUndefined();
});

it("does not set lastExportAt when sharing fails", async () => {
  const services = await createServices();
  services.fileTransfer.shareError = new Error("ENOSPC");
  await expect(exportJournal(services, "json")).rejects.toThrow("ENOSPC");
  expect(services.settings.getState().lastExportAt).toBeUndefined();
});
