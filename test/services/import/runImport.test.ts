import { runImport } from "@/services/import/runImport";
import { type Journal, loadJournal } from "@/services/journal/journal";
import { compareNewestFirst } from "@/services/journal/recordOrder";
import { createTestJournal } from "@/test/testJournal";
import { exportText, importText, previewText } from "./importHelpers";

function createCsv(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Quote ${index},tag${index},Note ${index}`,
  );
  return ["Quote,Tags,Note", ...rows].join("\n");
}

function listContent({ records }: Journal) {
  return records
    .listVisibleQuotes()
    .sort(compareNewestFirst)
    .map(({ id, text, tagIds }) => ({
      text,
      tagNames: records.getTagNames(tagIds),
      bodies: records.getReflections(id).map(({ body }) => body),
    }));
}

describe("progress", () => {
  it("rises to 1 without going back", async () => {
    const { journal } = await createTestJournal();
    const fractions: number[] = [];
    await runImport(journal, await previewText(createCsv(1_200)), (fraction) =>
      fractions.push(fraction),
    );
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  it("lets a timer run before the import ends", async () => {
    const { journal } = await createTestJournal();
    const preview = await previewText(createCsv(1_200));
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await runImport(journal, preview);
    expect(onTimeout).toHaveBeenCalled();
  });
});

describe.each(["spreadsheet", "export"])("an interrupted %s import", (format) => {
  it.each([0, 2, 6, 8, 11, 13])("completes when repeated, after %i writes", async (writeCount) => {
    const expected = await createTestJournal();
    await importText(expected.journal, createCsv(5));
    const text = format === "export" ? await exportText(expected.journal) : createCsv(5);

    const { journal, storage, services, advanceClock } = await createTestJournal();
    storage.remainingWriteCount = writeCount;
    await expect(importText(journal, text)).rejects.toThrow("remainingWriteCount");

    storage.remainingWriteCount = Infinity;
    advanceClock(60_000);
    const relaunchedJournal = await loadJournal(services);
    await importText(relaunchedJournal, text);
    expect(listContent(relaunchedJournal)).toEqual(listContent(expected.journal));
  });

  it.each([1, 2, 3, 4, 5, 6])(
    "stores no note without its quote, after %i writes",
    async (writeCount) => {
      const csv = "Quote,Note\nOne,A\nTwo,\nThree,B\nFour,\nFive,C";
      const source = await createTestJournal();
      await importText(source.journal, csv);
      const text = format === "export" ? await exportText(source.journal) : csv;

      const { journal, storage, services } = await createTestJournal();
      storage.remainingWriteCount = writeCount;
      await expect(importText(journal, text)).rejects.toThrow("remainingWriteCount");

      const { records } = await loadJournal(services);
      expect(records.listVisibleQuotes()).toEqual(records.listLiveQuotes());
    },
  );
});
