import { LibraryEntries } from "@/services/search/LibraryEntries";
import { editQuote } from "@/test/editQuote";
import { createQuote } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

async function createLibrary(authors: (string | undefined)[]) {
  const quotes = authors.map((author, index) =>
    createQuote({ author, text: String(index), createdAt: new Date(index).toISOString() }),
  );
  const { journal, records } = await createTestJournal({ quotes });
  const library = new LibraryEntries(records);
  const listIndexes = (sortOrder) =>
    library.getSortedEntries(sortOrder).map(({ quote }) => Number(quote.text));
  return { quotes, journal, library, listIndexes };
}

it("keeps the newest order after the oldest order was read", async () => {
  const { listIndexes } = await createLibrary(["A", "B", "C"]);
  expect(listIndexes("oldest")).toEqual([0, 1, 2]);
  expect(listIndexes("newest")).toEqual([2, 1, 0]);
});

it("lists the spellings of one author together, newest first", async () => {
  const { listIndexes } = await createLibrary(["Émile", "Zola", "emile", "Émile", "Austen"]);
  expect(listIndexes("author")).toEqual([4, 3, 2, 0, 1]);
});

it("lists quotes without an author last", async () => {
  const { listIndexes } = await createLibrary(["老子", undefined, "Zola"]);
  expect(listIndexes("author")).toEqual([2, 0, 1]);
});

it("moves a quote in the author order when its author changes", async () => {
  const { quotes, journal, library, listIndexes } = await createLibrary(["A", "B"]);
  listIndexes("author");
  await editQuote(journal, quotes[0].id, { author: "C" });
  library.refreshEntry(quotes[0].id);
  expect(listIndexes("author")).toEqual([1, 0]);
});
