import { addQuote } from "@/services/journal/operations/quotes";
import {
  listAuthorFacets,
  listSourceFacets,
  listTagFacets,
  searchFacets,
  suggestNames,
} from "@/services/search/facets";
import { createQuote, createQuoteFields, createTag, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

async function createAuthorFacets(authors: string[]) {
  const { journal, records } = await createTestJournal();
  for (const author of authors) await addQuote(journal, createQuoteFields({ author }));
  return listAuthorFacets(records);
}

it("sorts authors by count, then by name, and skips quotes without one", async () => {
  expect(await createAuthorFacets(["Woolf", "Zola", "Zola", "Éluard", ""])).toMatchObject([
    { name: "Zola", quoteCount: 2 },
    { name: "Éluard", quoteCount: 1 },
    { name: "Woolf", quoteCount: 1 },
  ]);
});

it("combines spellings that differ in case or accents", async () => {
  expect(await createAuthorFacets(["bronte", "Brontë", "Brontë"])).toMatchObject([
    { name: "Brontë", quoteCount: 3 },
  ]);
});

it("names a facet by the most used of three spellings", async () => {
  const [facet] = await createAuthorFacets(["bronte", "BRONTE", "Brontë", "Brontë"]);
  expect(facet.name).toBe("Brontë");
});

it("does not count deleted quotes", async () => {
  const tombstone = createQuote({ source: "Emma", deletedAt: NOW.toISOString() });
  const quotes = [createQuote({ source: "Walden" }), tombstone];
  const { records } = await createTestJournal({ quotes });
  expect(listSourceFacets(records)).toMatchObject([{ name: "Walden", quoteCount: 1 }]);
});

it("counts a quote once for tags with the same name", async () => {
  const tags = ["Art", "art"].map((name) => createTag({ name }));
  const quotes = [createQuote({ tagIds: tags.map(({ id }) => id) })];
  const { records } = await createTestJournal({ quotes, tags });
  expect(listTagFacets(records)).toMatchObject([{ name: "Art", quoteCount: 1 }]);
});

it("lists a tag that no quote has", async () => {
  const { records } = await createTestJournal({ tags: [createTag({ name: "zen" })] });
  expect(listTagFacets(records)).toMatchObject([{ name: "zen", quoteCount: 0 }]);
});

it("searches anywhere in a name", async () => {
  const facets = await createAuthorFacets(["Hemingway", "Woolf"]);
  expect(searchFacets(facets, " ÉM")).toMatchObject([{ name: "Hemingway" }]);
});

it("suggests only names in which a word starts with the input", async () => {
  const facets = await createAuthorFacets(["Émile Zola", "Hemingway", "R. W. Emerson"]);
  expect(suggestNames(facets, "em")).toEqual(["Émile Zola", "R. W. Emerson"]);
});
