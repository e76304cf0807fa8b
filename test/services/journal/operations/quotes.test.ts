import { addQuote, setFavorite } from "@/services/journal/operations/quotes";
import { quoteSchema } from "@/services/journal/schemas/quote";
import { editQuote } from "@/test/editQuote";
import { createQuote, createQuoteFields, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

describe("addQuote", () => {
  it("stores a valid quote that has not been revisited", async () => {
    const { journal, reloadRecords } = await createTestJournal();
    const fields = { text: "Slow is smooth", author: "Anon", source: "Talk", sourceLocation: "7" };
    const { id } = await addQuote(journal, createQuoteFields(fields));
    expect(quoteSchema.parse((await reloadRecords()).getLiveQuote(id))).toMatchObject({
      ...fields,
      createdAt: NOW.toISOString(),
      revisitCount: 0,
    });
  });

  it("stores the note as a reflection on the local day", async () => {
    const { journal, records, advanceClock } = await createTestJournal();
    advanceClock(new Date(2027, 0, 9, 23, 30).getTime() - NOW.getTime());
    const { id } = await addQuote(journal, createQuoteFields({ note: "From Ada." }));
    expect(records.getReflections(id)).toMatchObject([
      { body: "From Ada.", entryDate: "2027-01-09", origin: "user" },
    ]);
  });

  it("stores no reflection for an empty note", async () => {
    const { journal, records } = await createTestJournal();
    await addQuote(journal, createQuoteFields({ note: "" }));
    expect(records.listStored("reflection")).toEqual([]);
  });
});

describe("updateQuote", () => {
  const quote = createQuote({ author: "Dickinson" });

  it("appends an edit id when the text changes", async () => {
    const { journal, records } = await createTestJournal({ quotes: [quote] });
    await editQuote(journal, quote.id, { text: "Edited." });
    expect(records.getLiveQuote(quote.id)).toEqual({
      ...quote,
      text: "Edited.",
      updatedAt: NOW.toISOString(),
      editIds: [...quote.editIds, expect.any(String)],
    });
  });

  it("keeps editIds when another field changes", async () => {
    const { journal, records } = await createTestJournal({ quotes: [quote] });
    await editQuote(journal, quote.id, { source: "Poems" });
    expect(records.getLiveQuote(quote.id)).toMatchObject({
      source: "Poems",
      editIds: quote.editIds,
    });
  });

  it("removes a cleared field", async () => {
    const { journal, reloadRecords } = await createTestJournal({ quotes: [quote] });
    await editQuote(journal, quote.id, { author: "" });
    expect((await reloadRecords()).getLiveQuote(quote.id)).not.toHaveProperty("author");
  });

  it("advances updatedAt by 1 ms when the clock is behind", async () => {
    const futureQuote = createQuote({ updatedAt: "2030-01-01T00:00:00.000Z" });
    const { journal, records } = await createTestJournal({ quotes: [futureQuote] });
    await editQuote(journal, futureQuote.id, { text: "Edited." });
    expect(records.getLiveQuote(futureQuote.id)?.updatedAt).toBe("2030-01-01T00:00:00.001Z");
  });

  it("keeps updatedAt when no field changed, so that the save wins no merge", async () => {
    const { journal, records } = await createTestJournal({ quotes: [quote] });
    await editQuote(journal, quote.id, {});
    expect(records.getLiveQuote(quote.id)).toEqual(quote);
  });
});

describe("setFavorite", () => {
  it("changes only the quotes that differ", async () => {
    const quotes = [createQuote(), createQuote({ isFavorite: true })];
    const { journal, records } = await createTestJournal({ quotes });
    await setFavorite(journal, [quotes[0].id, quotes[1].id], true);
    expect(quotes.map(({ id }) => records.getLiveQuote(id))).toEqual([
      { ...quotes[0], isFavorite: true, updatedAt: NOW.toISOString() },
      quotes[1],
    ]);
  });

  it("ignores a deleted quote", async () => {
    const quote = createQuote({ deletedAt: NOW.toISOString() });
    const { journal, records } = await createTestJournal({ quotes: [quote] });
    await setFavorite(journal, [quote.id], true);
    expect(records.getStored("quote", quote.id)?.data).toEqual(quote);
  });
});
