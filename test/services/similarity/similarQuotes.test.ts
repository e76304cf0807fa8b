import { deleteQuotes } from "@/services/journal/operations/deletion";
import { addQuote } from "@/services/journal/operations/quotes";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { VectorIndex } from "@/services/similarity/VectorIndex";
import { editQuote } from "@/test/editQuote";
import { createQuote, createQuoteFields } from "@/test/factories";
import {
  createAngleQuotes,
  createEmbeddedFixture,
  createFixture,
  finishBackgroundWork,
  startEmbedding,
} from "./similarityFixture";

const quotes = createAngleQuotes(13);
const [queryId, ...rankedIds] = quotes.map(({ id }) => id);

jest.useFakeTimers();

afterEach(() => {
  jest.restoreAllMocks();
});

describe("ranking by embedding", () => {
  it("lists the 10 nearest quotes, nearest first", async () => {
    const { similarQuotes } = await createEmbeddedFixture(quotes);
    expect(await similarQuotes.findSimilarIds(queryId)).toEqual(rankedIds.slice(0, 10));
  });

  it.each([0, 3, 10])("finds the next quote when the %d nearest are excluded", async (count) => {
    const { similarQuotes } = await createEmbeddedFixture(quotes);
    await similarQuotes.findSimilarIds(queryId);
    const excludedIds = new Set(rankedIds.slice(0, count));
    expect(await similarQuotes.findMostSimilarId(queryId, excludedIds)).toBe(rankedIds[count]);
  });

  it("finds nothing when every quote is excluded", async () => {
    const { similarQuotes } = await createEmbeddedFixture(quotes);
    expect(await similarQuotes.findMostSimilarId(queryId, new Set(rankedIds))).toBeUndefined();
  });

  it("compares no vectors of different languages", async () => {
    const { similarQuotes } = await createEmbeddedFixture([
      ...quotes,
      createQuote({ text: "fr0" }),
    ]);
    expect(await similarQuotes.findSimilarIds(queryId)).toEqual(rankedIds.slice(0, 10));
  });

  it("publishes a new version when the vectors are ready", async () => {
    const fixture = await createFixture(quotes);
    await startEmbedding(fixture);
    expect(fixture.similarQuotes.rankingStore.getState().version).toBe(1);
  });

  it("omits a quote that is deleted while the ranking yields", async () => {
    const distantQuotes = Array.from({ length: 600 }, () => createQuote({ text: "en80" }));
    const { journal, similarQuotes } = await createEmbeddedFixture([...quotes, ...distantQuotes]);
    const result = similarQuotes.findMostSimilarId(queryId, new Set());
    await deleteQuotes(journal, [rankedIds[0]]);
    await finishBackgroundWork();
    expect(await result).toBe(rankedIds[1]);
  });
});

describe("the similarity cache", () => {
  async function createCachedFixture() {
    const fixture = await createEmbeddedFixture(quotes);
    await fixture.similarQuotes.findSimilarIds(queryId);

    async function findNearestId() {
      await finishBackgroundWork();
      return fixture.similarQuotes.findMostSimilarId(queryId, new Set());
    }
    return { ...fixture, findNearestId };
  }

  it("serves the chain without scoring, also after a view", async () => {
    const { journal, findNearestId } = await createCachedFixture();
    const scoreSpy = jest.spyOn(VectorIndex.prototype, "scoreQuotes");
    await recordRevisit(journal, queryId);
    await findNearestId();
    expect(scoreSpy).not.toHaveBeenCalled();
  });

  it("is independent of the chain's excludedIds", async () => {
    const { similarQuotes } = await createEmbeddedFixture(quotes);
    await similarQuotes.findMostSimilarId(queryId, new Set(rankedIds.slice(0, 10)));
    expect(await similarQuotes.findSimilarIds(queryId)).toEqual(rankedIds.slice(0, 10));
  });

  it("is invalidated by an addition", async () => {
    const { journal, findNearestId } = await createCachedFixture();
    const { id } = await addQuote(journal, createQuoteFields({ text: "en1" }));
    expect(await findNearestId()).toBe(id);
  });

  it("is invalidated by an edit", async () => {
    const { journal, findNearestId } = await createCachedFixture();
    await editQuote(journal, rankedIds[11], { text: "en1" });
    expect(await findNearestId()).toBe(rankedIds[11]);
  });

  it("is invalidated by a deletion", async () => {
    const { journal, similarQuotes } = await createCachedFixture();
    await deleteQuotes(journal, [rankedIds[0]]);
    expect(await similarQuotes.findSimilarIds(queryId)).toEqual(rankedIds.slice(1, 11));
  });

  it("is invalidated when the vector of a pulled quote arrives", async () => {
    const { journal, similarQuotes, findNearestId } = await createCachedFixture();
    const data = createQuote({ text: "en1" });
    await journal.runWrite(({ writeRecords }) =>
      writeRecords([{ type: "quote", data, isDirty: false }]),
    );
    await similarQuotes.findSimilarIds(queryId);
    expect(await findNearestId()).toBe(data.id);
  });
});

describe("local scoring", () => {
  const query = createQuote({ text: "en0", author: "Thoreau" });
  const embeddingMatch = createQuote({ text: "en5" });
  const localMatch = createQuote({ text: "森林", author: "Thoreau" });
  const mixedQuotes = [query, embeddingMatch, localMatch];

  it("serves until the vectors exist", async () => {
    const { similarQuotes } = await createFixture(mixedQuotes);
    similarQuotes.start();
    expect(await similarQuotes.findSimilarIds(query.id)).toEqual([localMatch.id]);
  });

  it("serves when the model becomes unavailable", async () => {
    const { localModel, modelAvailability, similarQuotes } =
      await createEmbeddedFixture(mixedQuotes);
    localModel.mode = "absent";
    await modelAvailability.refreshAvailability();
    expect(await similarQuotes.findSimilarIds(query.id)).toEqual([localMatch.id]);
  });

  it("serves a quote whose language has no embedding", async () => {
    const { similarQuotes } = await createEmbeddedFixture(mixedQuotes);
    expect(await similarQuotes.findSimilarIds(localMatch.id)).toEqual([query.id]);
  });

  it("serves when every embedding match is excluded", async () => {
    const { similarQuotes } = await createEmbeddedFixture(mixedQuotes);
    const excludedIds = new Set([embeddingMatch.id]);
    expect(await similarQuotes.findMostSimilarId(query.id, excludedIds)).toBe(localMatch.id);
  });
});
