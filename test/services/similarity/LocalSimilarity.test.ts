import { createSeededRandom } from "@/dev/samples/seededRandom";
import type { Journal } from "@/services/journal/journal";
import { deleteQuotes, restoreQuotes } from "@/services/journal/operations/deletion";
import { addQuote } from "@/services/journal/operations/quotes";
import { addTagToQuotes, deleteTag, renameTag } from "@/services/journal/operations/tags";
import { getContentWords } from "@/services/similarity/contentWords";
import { LocalSimilarity } from "@/services/similarity/LocalSimilarity";
import { editQuote } from "@/test/editQuote";
import { createQuote, createQuoteFields, createTag } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

const tags = ["time", "craft", "nature", "Nature"].map((name) => createTag({ name }));
const [timeId, craftId, natureId, duplicateNatureId] = tags.map(({ id }) => id);

describe("scoreQuotes", () => {
  async function scorePair(leftFields, rightFields) {
    const [left, right] = [createQuote(leftFields), createQuote(rightFields)];
    const { journal } = await createTestJournal({ quotes: [left, right], tags });
    const { quoteIds, scores } = new LocalSimilarity(journal).scoreQuotes(left.id);
    return scores[quoteIds.indexOf(right.id)];
  }

  it("adds 0.6 times the tag Jaccard and 0.4 times the word Jaccard", async () => {
    const score = await scorePair(
      { text: "river stone moss", tagIds: [timeId, craftId] },
      { text: "river cloud", tagIds: [timeId, natureId] },
    );
    expect(score).toBe(0.6 * (1 / 3) + 0.4 * (1 / 4));
  });

  it("counts the author's words", async () => {
    const author = "Thoreau";
    expect(await scorePair({ text: "river", author }, { text: "cloud", author })).toBe(
      0.4 * (1 / 3),
    );
  });

  it("ignores stop words", async () => {
    expect(await scorePair({ text: "This is the river" }, { text: "This is the cloud" })).toBe(0);
  });

  it("ignores case, accents, punctuation and repetition", async () => {
    expect(await scorePair({ text: "Café, café!" }, { text: "CAFE" })).toBe(0.4);
  });

  it("counts each Han character as a word", async () => {
    expect(await scorePair({ text: "山水" }, { text: "山川" })).toBe(0.4 * (1 / 3));
  });

  it("treats tags whose names differ in case as one tag", async () => {
    const score = await scorePair(
      { text: "river", tagIds: [natureId] },
      { text: "cloud", tagIds: [duplicateNatureId] },
    );
    expect(score).toBe(0.6);
  });
});

describe("findSimilarIds", () => {
  const WORDS = "the of river stone moss cloud lantern harbor winter bread".split(" ");
  const getRandom = createSeededRandom(1);
  const quotes = Array.from({ length: 60 }, (_, index) =>
    createQuote({
      text: [index, ...WORDS.filter(() => getRandom() < 0.25)].join(" "),
      tagIds: tags.filter(() => getRandom() < 0.25).map(({ id }) => id),
    }),
  );
  const changedIds = quotes.slice(0, 20).map(({ id }) => id);

  function calculateJaccard(left: string[], right: string[]) {
    const unionCount = new Set([...left, ...right]).size;
    return unionCount === 0 ? 0 : left.filter((term) => right.includes(term)).length / unionCount;
  }

  function scanPairwise({ records }: Journal, quote) {
    const calculateScore = (other) =>
      0.6 * calculateJaccard(records.getTagNames(quote.tagIds), records.getTagNames(other.tagIds)) +
      0.4 * calculateJaccard(getContentWords(quote), getContentWords(other));
    return records
      .listLiveQuotes()
      .map((other) => ({ id: other.id, score: calculateScore(other) }))
      .filter(({ id, score }) => id !== quote.id && score > 0)
      .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1))
      .map(({ id }) => id);
  }

  it.each<[string, (journal: Journal) => unknown]>([
    ["no change", () => undefined],
    ["an addition", (journal) => addQuote(journal, createQuoteFields({ text: "river moss" }))],
    ["a text edit", (journal) => editQuote(journal, changedIds[0], { text: "winter harbor" })],
    ["an author edit", (journal) => editQuote(journal, changedIds[0], { author: "Moss Stone" })],
    ["deletions", (journal) => deleteQuotes(journal, changedIds)],
    ["tagging", (journal) => addTagToQuotes(journal, changedIds, "home")],
    ["a tag rename", (journal) => renameTag(journal, "time", "hours")],
    ["a tag rename that merges two tags", (journal) => renameTag(journal, "time", "Craft")],
    ["a tag deletion", (journal) => deleteTag(journal, "nature")],
  ])("equals a pairwise scan after %s", async (_name, applyChange) => {
    const { journal, records } = await createTestJournal({ quotes, tags });
    const similarity = new LocalSimilarity(journal);
    await similarity.prepareIndex();
    await applyChange(journal);
    for (const quote of records.listLiveQuotes()) {
      expect(similarity.findSimilarIds(quote.id, Infinity)).toEqual(scanPairwise(journal, quote));
    }
  });

  it("ranks restored quotes again", async () => {
    const { journal } = await createTestJournal({ quotes, tags });
    const similarity = new LocalSimilarity(journal);
    await deleteQuotes(journal, changedIds);
    await similarity.prepareIndex();
    await restoreQuotes(journal, changedIds);
    for (const quote of quotes) {
      expect(similarity.findSimilarIds(quote.id, Infinity)).toEqual(scanPairwise(journal, quote));
    }
  });

  it("returns the best `limit` ids outside excludedIds", async () => {
    const { journal } = await createTestJournal({ quotes, tags });
    const similarity = new LocalSimilarity(journal);
    const excludedIds = new Set(changedIds);
    for (const quote of quotes) {
      const expectedIds = scanPairwise(journal, quote).filter((id) => !excludedIds.has(id));
      expect(similarity.findSimilarIds(quote.id, 3, excludedIds)).toEqual(expectedIds.slice(0, 3));
    }
  });
});
