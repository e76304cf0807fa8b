import { findLatestSourcedQuote } from "@/services/journal/latestSourcedQuote";
import { deleteReflection, restoreQuotes } from "@/services/journal/operations/deletion";
import { setFavorite } from "@/services/journal/operations/quotes";
import { createQuote, createReflection, createTag, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

describe("a live reflection of a deleted quote", () => {
  const quote = createQuote({ deletedAt: NOW.toISOString() });
  const reflection = createReflection({ quoteId: quote.id });
  const initialRecords = { quotes: [quote], reflections: [reflection] };

  it("is visible under a placeholder that is not live", async () => {
    const { records } = await createTestJournal(initialRecords);
    expect(records.listVisibleQuotes()).toMatchObject([{ id: quote.id, text: "Deleted quote" }]);
    expect(records.listLiveQuotes()).toEqual([]);
  });

  it("removes the placeholder when it is deleted", async () => {
    const { journal, records } = await createTestJournal(initialRecords);
    expect(records.getVisibleQuote(quote.id)).toBeDefined();
    await deleteReflection(journal, reflection.id);
    expect(records.getVisibleQuote(quote.id)).toBeUndefined();
  });

  it("is visible under the quote again after a restore", async () => {
    const { journal, records } = await createTestJournal(initialRecords);
    await restoreQuotes(journal, [quote.id]);
    expect(records.listVisibleQuotes()).toMatchObject([{ text: quote.text }]);
  });
});

it("returns identical objects after an unrelated change", async () => {
  const [quote, reflection] = [createQuote(), createReflection()];
  const { journal, records } = await createTestJournal({
    quotes: [quote],
    tags: [createTag()],
    reflections: [reflection],
  });
  const selectObjects = () => [
    records.getVisibleQuote(reflection.quoteId),
    records.getReflections(reflection.quoteId),
    records.getInterpretations(quote.id),
    records.getTagGroups(),
  ];
  const expectedObjects = selectObjects();
  await setFavorite(journal, [quote.id], true);
  selectObjects().forEach((object, index) => expect(object).toBe(expectedObjects[index]));
});

it("sorts tag groups alphabetically, ignoring case and accents", async () => {
  const tags = ["Zen", "été", "art"].map((name) => createTag({ name }));
  const { records } = await createTestJournal({ tags });
  expect(records.getTagGroups().map(({ name }) => name)).toEqual(["art", "été", "Zen"]);
});

it("finds the newest live quote that has a source", async () => {
  const { records } = await createTestJournal({
    quotes: [
      createQuote({ createdAt: "2027-01-01T00:00:00.000Z", source: "Essays" }),
      createQuote({ createdAt: "2027-01-02T00:00:00.000Z", source: "Walden" }),
      createQuote({ createdAt: "2027-01-03T00:00:00.000Z" }),
      createQuote({ createdAt: NOW.toISOString(), source: "Emma", deletedAt: NOW.toISOString() }),
    ],
  });
  expect(findLatestSourcedQuote(records)?.source).toBe("Walden");
});
