import { deleteQuotes } from "@/services/journal/operations/deletion";
import { createQuote } from "@/test/factories";
import { createRevisitFixture } from "./revisitFixture";

const MODES = ["random", "weighted", "chain"] as const;

// No two share a word. The last has a thousandth of the others' weight.
const unrelatedQuotes = [
  createQuote({ text: "river" }),
  createQuote({ text: "candle" }),
  createQuote({ text: "orchard", revisitCount: 999 }),
];

function getFrequency(indexes: number[], expectedIndex: number) {
  return indexes.filter((index) => index === expectedIndex).length / indexes.length;
}

describe.each(MODES)("%s mode", (mode) => {
  it("never shows a quote twice in a row", async () => {
    const { showNextQuotes } = await createRevisitFixture(mode, unrelatedQuotes.slice(0, 2));
    expect(await showNextQuotes(8)).toEqual([1, 0, 1, 0, 1, 0, 1, 0]);
  });

  it("keeps showing the only quote", async () => {
    const { showNextQuotes } = await createRevisitFixture(mode, [createQuote()]);
    expect(await showNextQuotes(2)).toEqual([0, 0]);
  });

  it("records no revisit for a pick", async () => {
    const { storage, showNextQuotes } = await createRevisitFixture(mode, unrelatedQuotes);
    const writeSpy = jest.spyOn(storage, "writeValues");
    await showNextQuotes(5);
    expect(writeSpy).not.toHaveBeenCalled();
  });
});

it("ignores weights in random mode", async () => {
  const { showNextQuotes } = await createRevisitFixture("random", unrelatedQuotes);
  expect(getFrequency(await showNextQuotes(600), 2)).toBeCloseTo(1 / 3, 1);
});

it("follows weights in weighted mode", async () => {
  const { showNextQuotes } = await createRevisitFixture("weighted", unrelatedQuotes);
  expect(getFrequency(await showNextQuotes(600), 2)).toBeLessThan(0.01);
});

describe("the chain", () => {
  // Quote 1 is most similar to quote 0, quote 2 to quote 1, and quote 3 to quote 2.
  const quotes = [
    "river stone moss",
    "river stone moss fern heron",
    "fern heron lantern",
    "lantern harbor anchor rope",
  ].map((text) => createQuote({ text }));

  it("moves to the most similar unvisited quote", async () => {
    const { showNextQuotes } = await createRevisitFixture("chain", quotes);
    expect(await showNextQuotes(3)).toEqual([1, 2, 3]);
  });

  it("resets after it has visited every quote", async () => {
    const { showNextQuotes } = await createRevisitFixture("chain", quotes);
    await showNextQuotes(3);
    expect(await showNextQuotes(3)).toEqual([2, 1, 0]);
  });

  it("resets when the mode changes", async () => {
    const { store, showNextQuotes } = await createRevisitFixture("chain", quotes);
    await showNextQuotes(1);
    store.setMode("random");
    store.setMode("chain");
    expect(await showNextQuotes(1)).toEqual([0]);
  });

  it("continues when the same mode is selected again", async () => {
    const { store, showNextQuotes } = await createRevisitFixture("chain", quotes);
    await showNextQuotes(1);
    store.setMode("chain");
    expect(await showNextQuotes(1)).toEqual([2]);
  });

  it("continues when a visited quote is deleted", async () => {
    const { journal, showNextQuotes } = await createRevisitFixture("chain", quotes);
    await showNextQuotes(2);
    await deleteQuotes(journal, [quotes[0].id]);
    expect(await showNextQuotes(1)).toEqual([3]);
  });

  it("picks an unvisited quote by weight when none scores above 0", async () => {
    const rareQuotes = ["amber", "birch", "cedar"].map((text) =>
      createQuote({ text, revisitCount: 99_999 }),
    );
    const { showNextQuotes } = await createRevisitFixture("chain", [
      ...rareQuotes,
      createQuote({ text: "dune" }),
    ]);
    const [firstIndex, ...otherIndexes] = await showNextQuotes(3);
    expect([firstIndex, ...otherIndexes.sort()]).toEqual([3, 1, 2]);
  });

  it("does not show a quote that is deleted during the ranking", async () => {
    const { journal, store, getCurrentIndex } = await createRevisitFixture("chain", quotes);
    await Promise.all([store.showNext(), deleteQuotes(journal, [quotes[1].id])]);
    expect([0, 2, 3]).toContain(getCurrentIndex());
  });
});
