import { VectorIndex } from "@/services/similarity/VectorIndex";
import { createAngleQuotes, createEmbeddedFixture } from "./similarityFixture";

const quotes = createAngleQuotes(13);
const [queryId, ...rankedIds] = quotes.map(({ id }) => id);

jest.useFakeTimers();

afterEach(() => {
  jest.restoreAllMocks();
});

it("shares a ranking that is in progress", async () => {
  const { similarQuotes } = await createEmbeddedFixture(quotes);
  const scoreSpy = jest.spyOn(VectorIndex.prototype, "scoreQuotes");
  await Promise.all([
    similarQuotes.findSimilarIds(queryId),
    similarQuotes.findMostSimilarId(queryId, new Set()),
  ]);
  expect(scoreSpy).toHaveBeenCalledTimes(1);
});

it("reuses the last ranking when every cached id is excluded", async () => {
  const { similarQuotes } = await createEmbeddedFixture(quotes);
  await similarQuotes.findSimilarIds(queryId);
  const scoreSpy = jest.spyOn(VectorIndex.prototype, "scoreQuotes");
  await similarQuotes.findMostSimilarId(queryId, new Set(rankedIds.slice(0, 10)));
  expect(scoreSpy).not.toHaveBeenCalled();
});
