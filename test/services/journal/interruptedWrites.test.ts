import { type Journal, loadJournal } from "@/services/journal/journal";
import {
  deleteQuotes,
  eraseTombstones,
  restoreQuotes,
} from "@/services/journal/operations/deletion";
import { addQuote, updateQuote } from "@/services/journal/operations/quotes";
import { addTagToQuotes } from "@/services/journal/operations/tags";
import {
  createInterpretation,
  createQuote,
  createQuoteFields,
  createReflection,
  NOW,
} from "@/test/factories";
import { createTestJournal, type InitialRecords } from "@/test/testJournal";

const quote = createQuote();

function createRecords(deletedAt?: string) {
  const childFields = { quoteId: quote.id, deletedAt };
  return {
    quotes: [{ ...quote, deletedAt }],
    reflections: [createReflection(childFields), createReflection(childFields)],
    interpretations: [createInterpretation(childFields)],
  };
}

/** Returns the journal that a relaunch finds after 0, 1, … and all of the writes of `operation`. */
async function loadEveryPrefix(
  initialRecords: InitialRecords,
  operation: (journal: Journal) => Promise<unknown>,
) {
  const journals: Journal[] = [];
  for (let writeCount = 0; writeCount < 100; writeCount++) {
    const { journal, storage, services } = await createTestJournal(initialRecords);
    storage.remainingWriteCount = writeCount;
    const [{ status }] = await Promise.allSettled([operation(journal)]);
    storage.remainingWriteCount = Infinity;
    journals.push(await loadJournal(services));
    if (status === "fulfilled") return journals;
  }
  throw new Error("operation rejects at every writeCount.");
}

it("never stores a new quote before its tags", async () => {
  const fields = createQuoteFields({ tagNames: ["craft", "time"] });
  for (const { records } of await loadEveryPrefix({}, (journal) => addQuote(journal, fields))) {
    for (const { tagIds } of records.listLiveQuotes()) {
      expect(records.getTagNames(tagIds)).toEqual(fields.tagNames);
    }
  }
  expect.hasAssertions();
});

it("never stores a note before its quote, in whichever order one batch is written", async () => {
  const { journal, storage, reloadRecords } = await createTestJournal();
  const writeValues = storage.writeValues.bind(storage);
  storage.writeValues = (entries) => writeValues([...entries].reverse());
  storage.remainingWriteCount = 1;
  const fields = createQuoteFields({ note: "A note." });
  await expect(addQuote(journal, fields)).rejects.toThrow();
  expect((await reloadRecords()).listVisibleQuotes()).toMatchObject([{ text: fields.text }]);
});

it("never replaces text that the editor has not shown before storing a copy", async () => {
  const draft = {
    baseValues: createQuoteFields({ text: "Base." }),
    values: createQuoteFields({ text: "Local." }),
  };
  const journals = await loadEveryPrefix({ quotes: [quote] }, (journal) =>
    updateQuote(journal, quote.id, draft),
  );
  for (const { records } of journals) {
    const bodies = records.getReflections(quote.id).map(({ body }) => body);
    expect([records.getLiveQuote(quote.id)?.text, ...bodies]).toContain(quote.text);
  }
});

it("keeps every quote during a write to many buckets", async () => {
  const quotes = Array.from({ length: 40 }, (_, index) => createQuote({ text: `Quote ${index}` }));
  const ids = quotes.map(({ id }) => id);
  const journals = await loadEveryPrefix({ quotes }, (journal) =>
    addTagToQuotes(journal, ids, "craft"),
  );
  for (const { records } of journals) {
    expect(ids.map((id) => records.getLiveQuote(id)?.text)).toEqual(quotes.map(({ text }) => text));
  }
});

it("never deletes a quote before its reflections", async () => {
  const journals = await loadEveryPrefix(createRecords(), (journal) =>
    deleteQuotes(journal, [quote.id]),
  );
  for (const { records } of journals) {
    expect(records.listVisibleQuotes()).toEqual(records.listLiveQuotes());
  }
});

it("completes a repeated restore without duplicates", async () => {
  const restoreQuote = (journal: Journal) => restoreQuotes(journal, [quote.id]);
  for (const journal of await loadEveryPrefix(createRecords(NOW.toISOString()), restoreQuote)) {
    await restoreQuote(journal);
    expect(journal.records.countLiveQuotes()).toBe(1);
    expect(journal.records.getReflections(quote.id)).toHaveLength(2);
    expect(journal.records.getInterpretations(quote.id)).toHaveLength(1);
  }
});

it("completes a repeated erase", async () => {
  const eraseQuote = (journal: Journal) =>
    eraseTombstones(journal, [{ type: "quote", data: quote }]);
  for (const journal of await loadEveryPrefix(createRecords(NOW.toISOString()), eraseQuote)) {
    await eraseQuote(journal);
    const { records } = journal;
    expect([
      ...records.listStored("quote").map(({ data }) => data.text),
      ...records.listStored("reflection").map(({ data }) => data.body),
      ...records.listStored("interpretation").map(({ data }) => data.content),
    ]).toEqual(["", "", "", ""]);
  }
});
