import * as fc from "fast-check";
import { type Journal, loadJournal } from "@/services/journal/journal";
import {
  deleteQuotes,
  deleteReflection,
  eraseTombstones,
  restoreQuotes,
} from "@/services/journal/operations/deletion";
import {
  addQuote,
  getQuoteFields,
  setFavorite,
  updateQuote,
} from "@/services/journal/operations/quotes";
import { addReflection, updateReflection } from "@/services/journal/operations/reflections";
import { addTagToQuotes, deleteTag, renameTag } from "@/services/journal/operations/tags";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { NO_FILTERS } from "@/services/search/libraryFilters";
import { LibrarySearch } from "@/services/search/LibrarySearch";
import { createQuoteFields } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import type { NewQuoteFields } from "@/types/forms";
import type { LibraryQuery } from "@/types/library";
import type { Quote } from "@/types/records";
import { findExpectedIds } from "./referenceSearch";

/** `quote` is live, a tombstone or a deletion marker. */
type Operation = (journal: Journal, quote: Quote, fields: NewQuoteFields) => Promise<unknown>;

function createFieldUpdate(name: keyof NewQuoteFields): Operation {
  return (journal, quote, fields) => {
    const baseValues = getQuoteFields(journal.records, quote);
    const values = { ...baseValues, [name]: fields[name] };
    return updateQuote(journal, quote.id, { baseValues, values });
  };
}

const OPERATIONS: Record<string, Operation> = {
  addQuote: (journal, _quote, fields) => addQuote(journal, fields),
  updateText: createFieldUpdate("text"),
  updateAuthor: createFieldUpdate("author"),
  updateSource: createFieldUpdate("source"),
  updateTags: createFieldUpdate("tagNames"),
  toggleFavorite: (journal, { id, isFavorite }) => setFavorite(journal, [id], !isFavorite),
  recordRevisit: (journal, { id }) => recordRevisit(journal, id),
  deleteQuote: (journal, { id }) => deleteQuotes(journal, [id]),
  restoreQuote: (journal, { id }) => restoreQuotes(journal, [id]),
  eraseQuote: (journal, data) => eraseTombstones(journal, [{ type: "quote", data }]),
  addTag: (journal, { id }) => addTagToQuotes(journal, [id], "zen"),
  renameTag: (journal) => renameTag(journal, "zen", "ART"),
  deleteTag: (journal) => deleteTag(journal, "art"),
  addReflection: (journal, { id }, { text }) =>
    addReflection(journal, id, { body: text, entryDate: "2027-01-09" }),
  async updateReflections(journal, { id }, { text }) {
    for (const baseValues of journal.records.getReflections(id)) {
      const values = { ...baseValues, body: text };
      await updateReflection(journal, baseValues.id, { baseValues, values });
    }
  },
  async deleteReflection(journal, { id }) {
    const [reflection] = journal.records.getReflections(id);
    if (reflection) await deleteReflection(journal, reflection.id);
  },
  acknowledgePush: (journal, data) =>
    journal.runWrite((writer) => writer.writeRecords([{ type: "quote", data, isDirty: false }])),
  // Unlike a local deletion, this leaves the reflections live.
  pullTombstone: (journal, quote) =>
    journal.runWrite(({ now, saveRecords }) =>
      saveRecords([{ type: "quote", data: { ...quote, deletedAt: now.toISOString() } }]),
    ),
};

// The vocabulary is small, so that most queries match some quotes and not others.
const fieldsArbitrary = fc
  .record({
    text: fc.constantFrom("Sea", "A season", "Seal café", "CAFE\nsea"),
    author: fc.constantFrom("", "Émile", "emile", "Zola", "ada"),
    source: fc.constantFrom("", "The Sea", "Walden"),
    note: fc.constantFrom("", "Seasoned"),
    tagNames: fc.subarray(["art", "Zen"]),
    isFavorite: fc.boolean(),
  })
  .map(createQuoteFields);

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  quoteIndex: fc.nat(10),
  fields: fieldsArbitrary,
  elapsedMs: fc.constantFrom(0, 1_000, -1_000),
});

const searchTexts = ["", "e", "se", "sea", "seas", "Café ", "e s", "emi", "wal", "deleted"];
const filterChanges = [
  {},
  { isFavoritesOnly: true },
  { tagNames: ["Art"] },
  { tagNames: ["art", "zen"] },
  { author: "EMILE" },
  { source: "Walden", isFavoritesOnly: true },
];
const queryChangeArbitrary = fc.constantFrom<Partial<LibraryQuery>>(
  ...searchTexts.map((searchText) => ({ searchText })),
  ...filterChanges.map((changes) => ({ filters: { ...NO_FILTERS, ...changes } })),
  { sortOrder: "newest" },
  { sortOrder: "oldest" },
  { sortOrder: "author" },
  { searchText: "", filters: NO_FILTERS },
);

it("equals a plain filter and sort after any sequence of operations and queries", async () => {
  const property = fc.asyncProperty(
    fc.array(fieldsArbitrary, { minLength: 2, maxLength: 6 }),
    fc.array(fc.oneof(operationArbitrary, queryChangeArbitrary), { maxLength: 80, size: "max" }),
    async (initialFields, steps) => {
      const { services, advanceClock } = await createTestJournal();
      let idCount = 0;
      const journal = await loadJournal({ ...services, generateId: () => `id-${++idCount}` });
      const search = new LibrarySearch(journal);
      for (const fields of initialFields) await addQuote(journal, fields);

      let query: LibraryQuery = { searchText: "", sortOrder: "newest", filters: NO_FILTERS };
      for (const step of steps) {
        if ("name" in step) {
          const quotes = journal.records.listStored("quote");
          const quote = quotes[step.quoteIndex % quotes.length].data;
          advanceClock(step.elapsedMs);
          await OPERATIONS[step.name](journal, quote, step.fields);
        } else {
          query = { ...query, ...step };
        }
        expect(search.findQuoteIds(query)).toEqual(findExpectedIds(journal.records, query));
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
