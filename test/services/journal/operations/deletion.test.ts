import {
  deleteQuotes,
  deleteReflection,
  eraseTombstones,
  restoreQuotes,
  restoreTombstones,
} from "@/services/journal/operations/deletion";
import { listRecentlyDeleted } from "@/services/journal/recentlyDeleted";
import { createInterpretation, createQuote, createReflection, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

const quote = createQuote({
  text: "Private text",
  author: "Private author",
  source: "Private source",
  sourceLocation: "Private page",
});
const reflection = createReflection({ quoteId: quote.id, body: "Private body" });
const interpretation = createInterpretation({
  quoteId: quote.id,
  kind: "themes",
  content: "Private content",
  themes: ["Private theme"],
});

function createFixture() {
  return createTestJournal({
    quotes: [quote],
    reflections: [reflection],
    interpretations: [interpretation],
  });
}

describe("delete", () => {
  it("tombstones a quote and its child records, and keeps their content", async () => {
    const { journal, reloadRecords } = await createFixture();
    await deleteQuotes(journal, [quote.id]);
    const records = await reloadRecords();
    const deletedAt = NOW.toISOString();
    expect([
      records.getStored("quote", quote.id)?.data,
      records.getStored("reflection", reflection.id)?.data,
      records.getStored("interpretation", interpretation.id)?.data,
    ]).toEqual([
      { ...quote, deletedAt, updatedAt: deletedAt },
      { ...reflection, deletedAt, updatedAt: deletedAt },
      { ...interpretation, deletedAt },
    ]);
  });

  it("keeps the first deletedAt when it is repeated", async () => {
    const { journal, records, advanceClock } = await createFixture();
    await deleteQuotes(journal, [quote.id]);
    advanceClock(1_000);
    await deleteQuotes(journal, [quote.id]);
    expect(records.getStored("quote", quote.id)?.data.deletedAt).toBe(NOW.toISOString());
  });

  it("leaves the quote of a deleted reflection unchanged", async () => {
    const { journal, records } = await createFixture();
    await deleteReflection(journal, reflection.id);
    expect(records.getReflections(quote.id)).toEqual([]);
    expect(records.getLiveQuote(quote.id)).toEqual(quote);
  });
});

describe("restore", () => {
  it("returns a quote and its reflection, each with a new edit id", async () => {
    const { journal, records } = await createFixture();
    await restoreTombstones(journal, await deleteQuotes(journal, [quote.id]));
    expect([records.getLiveQuote(quote.id), ...records.getReflections(quote.id)]).toEqual(
      [quote, reflection].map((data) => ({
        ...data,
        updatedAt: "2027-01-09T17:00:00.001Z",
        editIds: [...data.editIds, expect.any(String)],
      })),
    );
  });

  it("gives an interpretation a new id", async () => {
    const { journal, records } = await createFixture();
    await deleteQuotes(journal, [quote.id]);
    await restoreQuotes(journal, [quote.id]);
    expect(records.getInterpretations(quote.id)).toEqual([
      { ...interpretation, id: expect.not.stringContaining(interpretation.id) },
    ]);
  });

  it("skips a reflection that was deleted before its quote", async () => {
    const { journal, records, advanceClock } = await createFixture();
    await deleteReflection(journal, reflection.id);
    advanceClock(1_000);
    await deleteQuotes(journal, [quote.id]);
    await restoreQuotes(journal, [quote.id]);
    expect(records.getReflections(quote.id)).toEqual([]);
  });

  it("undoes the deletion of a placeholder quote", async () => {
    const { journal, records } = await createTestJournal({ reflections: [reflection] });
    const tombstones = await deleteQuotes(journal, [quote.id]);
    expect(records.listVisibleQuotes()).toEqual([]);
    await restoreTombstones(journal, tombstones);
    expect(records.getReflections(quote.id)).toMatchObject([{ id: reflection.id }]);
  });

  it("skips records that were erased meanwhile", async () => {
    const { journal, records } = await createFixture();
    const tombstones = await deleteQuotes(journal, [quote.id]);
    await eraseTombstones(journal, tombstones);
    await restoreTombstones(journal, tombstones);
    expect(records.listVisibleQuotes()).toEqual([]);
  });
});

describe("erase", () => {
  it("removes every word of a quote and its child records from storage", async () => {
    const { journal, storage } = await createFixture();
    await deleteQuotes(journal, [quote.id]);
    await eraseTombstones(journal, [{ type: "quote", data: quote }]);
    expect([...storage.values.values()].join()).not.toContain("Private");
  });

  it("leaves a dirty deletion marker", async () => {
    const { journal, records } = await createFixture();
    await eraseTombstones(journal, await deleteQuotes(journal, [quote.id]));
    expect(records.getStored("quote", quote.id)).toMatchObject({
      isDirty: true,
      data: { text: "", editIds: quote.editIds, deletedAt: NOW.toISOString() },
    });
  });

  it("skips records that were restored meanwhile", async () => {
    const { journal, records } = await createFixture();
    const tombstones = await deleteQuotes(journal, [quote.id]);
    await restoreTombstones(journal, tombstones);
    await eraseTombstones(journal, tombstones);
    expect(records.getLiveQuote(quote.id)?.text).toBe(quote.text);
    expect(records.getReflections(quote.id)).toMatchObject([{ body: reflection.body }]);
  });

  it("keeps a reflection that Recently deleted lists as a separate item", async () => {
    const { journal, records, advanceClock } = await createFixture();
    await deleteReflection(journal, reflection.id);
    advanceClock(1_000);
    await eraseTombstones(journal, await deleteQuotes(journal, [quote.id]));
    expect(listRecentlyDeleted(records)).toMatchObject([
      { record: { data: { body: reflection.body } } },
    ]);
  });

  it("includes an interpretation that was deleted before its quote", async () => {
    const { journal, storage } = await createTestJournal({
      quotes: [quote],
      interpretations: [{ ...interpretation, deletedAt: interpretation.createdAt }],
    });
    await eraseTombstones(journal, await deleteQuotes(journal, [quote.id]));
    expect([...storage.values.values()].join()).not.toContain("Private");
  });
});
