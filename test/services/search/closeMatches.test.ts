import { findCloseMatchIndexes } from "@/services/search/closeMatches";
import { NO_FILTERS } from "@/services/search/libraryFilters";
import { LibrarySearch } from "@/services/search/LibrarySearch";
import { createQuote } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

const TEXT = "Nothing great was ever achieved without enthusiasm.";

async function countCloseMatches(
  texts: string[],
  searchText: string,
  { filters = NO_FILTERS, signal = new AbortController().signal } = {},
) {
  const quotes = texts.map((text) => createQuote({ text }));
  const { journal } = await createTestJournal({ quotes });
  const query = { searchText, sortOrder: "newest", filters } as const;
  return (await new LibrarySearch(journal).findCloseMatchIds(query, signal)).length;
}

it.each([
  ["words in another order", "enthusiasm, nothing great!", TEXT],
  ["a substitution", "enthusiazm", TEXT],
  ["a wrong first letter", "inthusiasm", TEXT],
  ["a transposition", "acheived", TEXT],
  ["a missing letter", "withot", TEXT],
  ["an extra letter", "nothhing", TEXT],
  ["a typo in each word", "graet nothng", TEXT],
  ["a missing apostrophe", "panic dont", "Don’t panic."],
  ["a typo in a contraction", "cuoldn't stop", "Because I couldn’t stop"],
  ["French", "invisble l'essentiel", "L’essentiel est invisible pour les yeux."],
  ["a typo after a French elision", "l'esentiel", "L’essentiel est invisible pour les yeux."],
  ["Russian", "семьи счасливые", "Все счастливые семьи похожи друг на друга."],
  ["Greek", "σαυτον γνοθι", "Γνῶθι σαυτόν."],
  ["Hebrew", "אימתי עכשו", "ואם לא עכשיו, אימתי?"],
  ["Arabic", "ظلام والجحل", "العلم نور والجهل ظلام"],
  ["Hindi", "मीठा सबर", "सब्र का फल मीठा होता है।"],
  ["Korean", "반이다 시작이", "시작이 반이다."],
  ["Chinese", "足下千里", "千里之行，始於足下。"],
  ["Japanese", "水の音 古池", "古池や蛙飛び込む水の音"],
  ["Thai", "ความพยายม", "ความพยายามอยู่ที่ไหน"],
])("matches %s", async (_description, searchText, text) => {
  expect(await countCloseMatches([text, "Slow is smooth."], searchText)).toBe(1);
});

it.each([
  ["two typos in one word", "enthuziazm", TEXT],
  ["two typos in one Russian word", "щасливые", "Все счастливые семьи"],
  ["a word that is absent", "great lighthouse", TEXT],
  ["a query in another script", "семьи", TEXT],
  ["a query without words", "(.*) —", TEXT],
])("does not match %s", async (_description, searchText, text) => {
  expect(await countCloseMatches([text], searchText)).toBe(0);
});

it.each(["nohting", "notihng"])(
  "matches a transposition at the middle of a word, in %s",
  async (searchText) => {
    expect(await countCloseMatches([TEXT], searchText)).toBe(1);
  },
);

it("applies the filters", async () => {
  const filters = { ...NO_FILTERS, isFavoritesOnly: true };
  expect(await countCloseMatches([TEXT], "graet", { filters })).toBe(0);
});

it("returns at most 30 quotes", async () => {
  expect(await countCloseMatches(Array(40).fill(TEXT), "graet")).toBe(30);
});

it("stops when the signal is aborted", async () => {
  expect(await countCloseMatches([TEXT], "graet", { signal: AbortSignal.abort() })).toBe(0);
});

it("tolerates a missing apostrophe in a short word", async () => {
  const { signal } = new AbortController();
  expect(await findCloseMatchIndexes(["i'm not afraid"], "im not afraid", signal)).toEqual([0]);
});
