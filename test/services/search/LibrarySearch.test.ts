import { deleteQuotes } from "@/services/journal/operations/deletion";
import { setFavorite } from "@/services/journal/operations/quotes";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { NO_FILTERS } from "@/services/search/libraryFilters";
import { LibrarySearch } from "@/services/search/LibrarySearch";
import { editQuote } from "@/test/editQuote";
import { createQuote, createReflection } from "@/test/factories";
import { createTestJournal, type InitialRecords } from "@/test/testJournal";

const quote = createQuote({ text: "I’m no bird.", author: "Brontë", source: "Jane Eyre" });
const reflection = createReflection({ quoteId: quote.id, body: "A bird on the lighthouse" });

async function createFixture(
  initialRecords: InitialRecords = { quotes: [quote], reflections: [reflection] },
) {
  const { journal } = await createTestJournal(initialRecords);
  const search = new LibrarySearch(journal);
  const findIds = (searchText: string) =>
    search.findQuoteIds({ searchText, sortOrder: "newest", filters: NO_FILTERS });
  return { journal, search, findIds };
}

describe("findQuoteIds", () => {
  it.each(["i'm  NO", "bronte", "ne éyr", "Lighthouse ", "bird"])(
    "lists the quote once for %j",
    async (searchText) => {
      const { findIds } = await createFixture();
      expect(findIds(searchText)).toEqual([quote.id]);
    },
  );

  it.each(["bronte jane", "bronte\njane", "brontejane"])(
    "does not match %j across two fields",
    async (searchText) => {
      const { findIds } = await createFixture();
      expect(findIds(searchText)).toEqual([]);
    },
  );

  it("returns the same array after a favorite and a revisit", async () => {
    const { journal, findIds } = await createFixture();
    const expectedIds = findIds("bird");
    await setFavorite(journal, [quote.id], true);
    await recordRevisit(journal, quote.id);
    expect(findIds("bird")).toBe(expectedIds);
  });

  it("follows an edit that is made while the index is prepared", async () => {
    const { journal, search, findIds } = await createFixture();
    await Promise.all([search.prepareIndex(), editQuote(journal, quote.id, { text: "No net." })]);
    expect([findIds("no net"), findIds("no bird")]).toEqual([[quote.id], []]);
  });

  it("follows a write of thousands of records", async () => {
    const quotes = Array.from({ length: 2_500 }, () => createQuote());
    const { journal, findIds } = await createFixture({ quotes });
    const [keptId, ...deletedIds] = findIds("");
    await deleteQuotes(journal, deletedIds);
    expect(findIds("")).toEqual([keptId]);
  });
});

describe("findDuplicate", () => {
  it("ignores case, spacing and the style of quotation marks", async () => {
    const { search } = await createFixture();
    expect(search.findDuplicate("i'm no\nBIRD.")).toEqual(quote);
  });

  it.each(["I’m no bird", "“I’m no bird.”", "« I’m no bird. »"])("matches %j", async (text) => {
    const { search } = await createFixture();
    expect(search.findDuplicate(text)).toEqual(quote);
  });

  it.each(["I’m no", "no bird.", "Brontë"])("does not match the part %j", async (text) => {
    const { search } = await createFixture();
    expect(search.findDuplicate(text)).toBeUndefined();
  });

  it("does not match a placeholder", async () => {
    const { search } = await createFixture({ reflections: [reflection] });
    expect(search.findDuplicate("Deleted quote")).toBeUndefined();
  });
});
