import * as fc from "fast-check";
import { buildJsonExport } from "@/services/export/buildJsonExport";
import { createExportSnapshot } from "@/services/export/exportSnapshot";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import { getTagKey } from "@/services/journal/tagGroups";
import { createQuote, createReflection, createTag, NOW } from "@/test/factories";
import { exportText, importText } from "@/test/services/import/importHelpers";
import { createTestJournal } from "@/test/testJournal";

const id = fc.noBias(fc.uuid());
const timestamp = fc
  .date({ min: new Date(0), max: NOW, noInvalidDate: true })
  .map((date) => date.toISOString());
const specialUnit = fc.constantFrom(
  "\uFFFD",
  "\uFEFF",
  "\0",
  "\ud83d",
  "\r\n",
  "e\u0301",
  " ",
  '"',
  "\\",
  "}",
);
const text = fc
  .string({
    unit: fc.oneof(specialUnit, fc.string({ unit: "binary", minLength: 1, maxLength: 1 })),
  })
  .filter((value) => value.trim() !== "");
const optionalText = fc.option(text, { nil: undefined });
const editIds = fc.array(id, { minLength: 1, maxLength: 3 });
const commonFields = { id, createdAt: timestamp, updatedAt: timestamp };

function generateQuotes(tagIds: string[]) {
  const quote = fc.record({
    ...commonFields,
    text,
    editIds,
    author: optionalText,
    source: optionalText,
    sourceLocation: optionalText,
    isFavorite: fc.boolean(),
    tagIds: fc.shuffledSubarray(tagIds),
    captureMethod: fc.constantFrom("typed", "pasted", "camera", "photo"),
    lastRevisitedAt: fc.option(timestamp, { nil: undefined }),
    revisitCount: fc.nat(),
  });
  return fc.array(quote, { minLength: 1 });
}

function generateChildren(quoteIds: string[]) {
  const quoteId = fc.constantFrom(...quoteIds);
  const reflection = fc.record({
    ...commonFields,
    quoteId,
    editIds,
    body: text,
    entryDate: timestamp.map((value) => value.slice(0, 10)),
    origin: fc.constantFrom("user", "migratedNote", "syncConflict"),
  });
  const interpretation = fc.record({
    id,
    quoteId,
    content: text,
    kind: fc.constantFrom("themes", "summary"),
    themes: fc.option(fc.array(text), { nil: undefined }),
    createdAt: timestamp,
    sourceUpdatedAt: timestamp,
  });
  return fc.record({
    reflections: fc.array(reflection),
    interpretations: fc.array(interpretation),
  });
}

const journalRecords = fc
  .uniqueArray(fc.record({ ...commonFields, name: text }), {
    selector: ({ name }) => getTagKey(name),
  })
  .chain((tags) => generateQuotes(tags.map((tag) => tag.id)).map((quotes) => ({ tags, quotes })))
  .chain((parents) =>
    generateChildren(parents.quotes.map((quote) => quote.id)).map((children) => ({
      ...parents,
      ...children,
    })),
  );

function indexRecords(records: JournalRecords) {
  const types = ["quote", "tag", "reflection", "interpretation"] as const;
  return Object.fromEntries(
    types.flatMap((type) => records.listStored(type)).map(({ data }) => [data.id, data]),
  );
}

it.each([
  ["one file", undefined],
  ["several files", 5_000],
])("is lossless through %s", async (_, maxBytes) => {
  const property = fc.asyncProperty(journalRecords, async (initialRecords) => {
    const source = await createTestJournal(initialRecords);
    const target = await createTestJournal();
    const parts = await buildJsonExport(createExportSnapshot(source.records), NOW, maxBytes);
    for (const part of parts.reverse()) await importText(target.journal, part);
    expect(indexRecords(await target.reloadRecords())).toEqual(indexRecords(source.records));
  });
  await fc.assert(property, { seed: 20270109, numRuns: 100 });
});

describe("export, delete all, import", () => {
  const tags = [createTag({ name: "craft" }), createTag({ name: "time" })];
  const quotes = [
    createQuote({ tagIds: [tags[0].id] }),
    createQuote({ tagIds: [tags[1].id] }),
    createQuote(),
  ];
  const reflection = createReflection({ quoteId: quotes[0].id });

  async function runRoundTrip() {
    const { journal, records } = await createTestJournal({
      quotes,
      tags,
      reflections: [reflection],
    });
    const fileText = await exportText(journal);
    await deleteQuotes(
      journal,
      quotes.map((quote) => quote.id),
    );
    return { records, summary: await importText(journal, fileText) };
  }

  it("counts 3 quotes, 2 tags and 1 reflection as 6 added", async () => {
    const { summary } = await runRoundTrip();
    expect(summary).toMatchObject({ addedCount: 6, updatedCount: 0, skipped: [], invalid: [] });
  });

  it("restores every field but updatedAt and editIds", async () => {
    const recordsById = indexRecords((await runRoundTrip()).records);
    for (const original of [...quotes, reflection]) {
      expect(recordsById[original.id]).toEqual({
        ...original,
        updatedAt: expect.any(String),
        editIds: expect.any(Array),
      });
    }
  });
});

it("keeps a reflection whose quote was deleted on another device", async () => {
  const reflection = createReflection();
  const source = await createTestJournal({ reflections: [reflection] });
  const target = await createTestJournal();
  await importText(target.journal, await exportText(source.journal));
  expect(indexRecords(target.records)).toEqual({ [reflection.id]: reflection });
});
