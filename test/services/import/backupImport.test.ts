import { randomUUID } from "node:crypto";
import { deleteQuotes, eraseTombstones } from "@/services/journal/operations/deletion";
import {
  createInterpretation,
  createQuote,
  createReflection,
  createTag,
  NOW,
} from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import { createExportText, exportText, importText } from "./importHelpers";

const EARLIER = "2026-06-01T00:00:00.000Z";
const LATER = "2027-01-05T00:00:00.000Z";
const quote = createQuote();

async function importQuote(storedQuotes: (typeof quote)[], fields: object) {
  const { journal, records } = await createTestJournal({ quotes: storedQuotes });
  const summary = await importText(
    journal,
    createExportText({ quotes: [{ ...quote, ...fields }] }),
  );
  return {
    summary,
    stored: records.getLiveQuote(quote.id),
    reflections: records.getReflections(quote.id),
  };
}

describe("older and hand-edited files", () => {
  it.each([
    ["null for an optional field", { author: null, lastRevisitedAt: null, deletedAt: null }],
    ["a missing array", { tagIds: undefined }],
    ["a UTC offset", { createdAt: "2027-01-01T12:00:00-05:00" }],
    ["a space and a compact offset", { createdAt: "2027-01-01 12:00:00-0500" }],
    ["a number as text", { revisitCount: "0" }],
    ["a capitalized captureMethod", { captureMethod: "Typed" }],
    ["missing fields that have a default", { captureMethod: undefined, isFavorite: undefined }],
    ["an upper-case UUID", { id: quote.id.toUpperCase() }],
  ])("accepts %s", async (_, fields) => {
    expect((await importQuote([], fields)).stored).toEqual(quote);
  });

  it("derives the same missing editIds on every device", async () => {
    const first = await importQuote([], { editIds: undefined });
    const second = await importQuote([], { editIds: undefined });
    expect(first.stored?.editIds).toEqual([second.stored?.editIds[0]]);
  });

  it("clamps a future updatedAt to now", async () => {
    const { stored } = await importQuote([], { updatedAt: "2099-01-01T00:00:00Z" });
    expect(stored?.updatedAt).toBe(NOW.toISOString());
  });

  it("does not count a clamped updatedAt as an update", async () => {
    const { summary } = await importQuote([quote], { updatedAt: "2099-01-01T00:00:00Z" });
    expect(summary.updatedCount).toBe(0);
  });

  it("never deletes a record", async () => {
    const { stored } = await importQuote([quote], { updatedAt: LATER, deletedAt: LATER });
    expect(stored).toEqual(quote);
  });

  it("reports a reflection whose quote is in neither the file nor the journal", async () => {
    const { journal } = await createTestJournal();
    const summary = await importText(
      journal,
      createExportText({ reflections: [createReflection()] }),
    );
    expect(summary).toMatchObject({
      addedCount: 0,
      invalid: [{ label: "Reflection, “A first thought.”" }],
    });
  });
});

describe("a record that the journal has", () => {
  it("skips an equal version", async () => {
    const { summary } = await importQuote([quote], {});
    expect(summary.skipped).toMatchObject([{ reason: "Already in your journal." }]);
  });

  it("skips an older version", async () => {
    const { stored } = await importQuote([quote], { text: "Older", updatedAt: EARLIER });
    expect(stored).toEqual(quote);
  });

  it("takes a newer version", async () => {
    const { summary, stored } = await importQuote([quote], {
      author: "Dickinson",
      updatedAt: LATER,
    });
    expect(summary.updatedCount).toBe(1);
    expect(stored?.author).toBe("Dickinson");
  });

  it("keeps the larger revisitCount", async () => {
    const { stored } = await importQuote([{ ...quote, revisitCount: 7 }], { updatedAt: LATER });
    expect(stored?.revisitCount).toBe(7);
  });

  it("gives a new edit id to different text under the same one", async () => {
    const { stored } = await importQuote([quote], { text: "Changed", updatedAt: LATER });
    expect(stored).toMatchObject({
      text: "Changed",
      editIds: [quote.editIds[0], expect.any(String)],
    });
  });

  it("keeps the journal's concurrent edit as a reflection", async () => {
    const edited = { ...quote, text: "Mine", editIds: [...quote.editIds, randomUUID()] };
    const fields = { text: "Theirs", updatedAt: LATER, editIds: [...quote.editIds, randomUUID()] };
    const { stored, reflections } = await importQuote([edited], fields);
    expect(stored?.text).toBe("Theirs");
    expect(reflections).toMatchObject([{ body: "Mine", origin: "syncConflict" }]);
  });
});

describe("a deleted record", () => {
  it("is restored with the tombstone's editIds, a new one and a new updatedAt", async () => {
    const editIds = [...quote.editIds, randomUUID()];
    const { stored } = await importQuote([{ ...quote, editIds, deletedAt: LATER }], {});
    expect(stored).toEqual({
      ...quote,
      updatedAt: NOW.toISOString(),
      editIds: [...editIds, expect.any(String)],
    });
  });

  it("is restored after its content was erased", async () => {
    const { journal, records } = await createTestJournal({
      quotes: [{ ...quote, deletedAt: LATER }],
    });
    await eraseTombstones(journal, [{ type: "quote", data: quote }]);
    await importText(journal, createExportText({ quotes: [quote] }));
    expect(records.getLiveQuote(quote.id)?.text).toBe(quote.text);
  });

  it("restores an interpretation once, under a new id", async () => {
    const interpretation = createInterpretation({ quoteId: quote.id });
    const { journal, records } = await createTestJournal({
      quotes: [quote],
      interpretations: [interpretation],
    });
    const text = await exportText(journal);
    await deleteQuotes(journal, [quote.id]);
    await importText(journal, text);
    await importText(journal, text);
    expect(records.getInterpretations(quote.id)).toEqual([
      { ...interpretation, id: expect.not.stringMatching(interpretation.id) },
    ]);
  });

  it("is not overwritten by its own placeholder", async () => {
    const tombstone = { ...quote, deletedAt: LATER };
    const { journal, records } = await createTestJournal({
      quotes: [tombstone],
      reflections: [createReflection({ quoteId: quote.id })],
    });
    await importText(journal, await exportText(journal));
    expect(records.getStored("quote", quote.id)?.data).toEqual(tombstone);
  });
});

describe("tags", () => {
  it("merges a tag into the journal's tag of that name, ignoring case", async () => {
    const [storedTag, fileTag] = [createTag({ name: "Craft" }), createTag({ name: "craft" })];
    const { journal, records } = await createTestJournal({ tags: [storedTag] });
    await importText(
      journal,
      createExportText({ tags: [fileTag], quotes: [{ ...quote, tagIds: [fileTag.id] }] }),
    );
    expect(records.listStored("tag")).toHaveLength(1);
    expect(records.getLiveQuote(quote.id)?.tagIds).toEqual([storedTag.id]);
  });

  it("adds a tag whose name the same file frees by a rename", async () => {
    const tag = createTag({ name: "craft" });
    const { journal, records } = await createTestJournal({ tags: [tag] });
    const tags = [createTag({ name: "craft" }), { ...tag, name: "work", updatedAt: LATER }];
    await importText(journal, createExportText({ tags }));
    expect(records.getTagGroups().map(({ name }) => name)).toEqual(["craft", "work"]);
  });
});

describe("legacy notes", () => {
  it("becomes a reflection on the local day of the quote's createdAt", async () => {
    const { reflections } = await importQuote([], {
      notes: "Mine",
      createdAt: "2020-03-02T01:00:00Z",
    });
    expect(reflections).toMatchObject([
      { body: "Mine", origin: "migratedNote", entryDate: "2020-03-01" },
    ]);
  });

  it("is migrated when its quote is skipped", async () => {
    expect((await importQuote([quote], { notes: "Mine" })).reflections).toHaveLength(1);
  });

  it("is split in reading order above 10,000 characters", async () => {
    const parts = ["a".repeat(10_000), "a".repeat(10_000), "end"];
    const { reflections } = await importQuote([], { notes: parts.join("") });
    expect(reflections.map(({ body }) => body)).toEqual(parts);
  });

  it("adds nothing on a second import", async () => {
    const { journal } = await createTestJournal();
    const text = createExportText({ quotes: [{ ...quote, notes: "Mine" }] });
    await importText(journal, text);
    expect((await importText(journal, text)).addedCount).toBe(0);
  });
});
