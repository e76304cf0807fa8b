import { buildJsonExport } from "@/services/export/buildJsonExport";
import { createExportSnapshot } from "@/services/export/exportSnapshot";
import { quoteSchema } from "@/services/journal/schemas/quote";
import {
  createInterpretation,
  createQuote,
  createReflection,
  createTag,
  NOW,
} from "@/test/factories";
import { createTestJournal, type InitialRecords } from "@/test/testJournal";

const deletedAt = NOW.toISOString();

async function buildParts(initialRecords: InitialRecords, maxBytes?: number) {
  const { records } = await createTestJournal(initialRecords);
  return buildJsonExport(createExportSnapshot(records), NOW, maxBytes);
}

async function buildJson(initialRecords: InitialRecords) {
  return JSON.parse((await buildParts(initialRecords))[0]);
}

it("leaves out tombstones", async () => {
  const json = await buildJson({
    quotes: [createQuote({ deletedAt })],
    tags: [createTag({ deletedAt })],
    reflections: [createReflection({ deletedAt })],
    interpretations: [createInterpretation({ deletedAt })],
  });
  expect(json).toEqual({
    format: "quote-journal",
    schemaVersion: 1,
    exportedAt: NOW.toISOString(),
    quotes: [],
    tags: [],
    reflections: [],
    aiInterpretations: [],
  });
});

it("leaves out the id of a deleted tag", async () => {
  const tag = createTag({ deletedAt });
  const json = await buildJson({ tags: [tag], quotes: [createQuote({ tagIds: [tag.id] })] });
  expect(json.quotes[0].tagIds).toEqual([]);
});

it("writes a valid live placeholder for the deleted quote of a live reflection", async () => {
  const quote = createQuote({ deletedAt });
  const json = await buildJson({
    quotes: [quote],
    reflections: [createReflection({ quoteId: quote.id })],
  });
  const placeholder = quoteSchema.parse(json.quotes[0]);
  expect(placeholder).toMatchObject({ id: quote.id, text: "Deleted quote" });
  expect(placeholder.deletedAt).toBeUndefined();
});

describe("above maxBytes", () => {
  const tag = createTag();
  const quote = createQuote({ tagIds: [tag.id] });
  const reflections = Array.from({ length: 6 }, () =>
    createReflection({ quoteId: quote.id, body: "水".repeat(500) }),
  );
  const initialRecords = { tags: [tag], quotes: [quote], reflections };

  it("keeps each file within the limit in UTF-8 bytes", async () => {
    const parts = await buildParts(initialRecords, 5_000);
    expect(parts.map((part) => Buffer.byteLength(part) <= 5_000)).toEqual([true, true, true]);
  });

  it("repeats the quote and tag in each file that needs them", async () => {
    const parts = await buildParts(initialRecords, 5_000);
    expect(JSON.parse(parts[2])).toMatchObject({ quotes: [quote], tags: [tag] });
  });
});
