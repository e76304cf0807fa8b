import { deleteQuotes } from "@/services/journal/operations/deletion";
import { addQuote } from "@/services/journal/operations/quotes";
import { createQuote, createQuoteFields } from "@/test/factories";
import { createRevisitFixture } from "./revisitFixture";

// The chain shows them in the order 0, 1, 2, 1, 0.
const quotes = ["river stone", "river stone fern", "fern lantern"].map((text) =>
  createQuote({ text }),
);

it("returns through the shown quotes, and stops at the first", async () => {
  const { store, showNextQuotes, getCurrentIndex } = await createRevisitFixture("chain", quotes);
  await showNextQuotes(2);
  for (const expectedIndex of [1, 0, 0]) {
    store.showPrevious();
    expect(getCurrentIndex()).toBe(expectedIndex);
  }
});

it("repeats the same quotes after Previous", async () => {
  const { store, showNextQuotes } = await createRevisitFixture("random", quotes);
  const expectedIndexes = await showNextQuotes(10);
  expectedIndexes.forEach(() => store.showPrevious());
  expect(await showNextQuotes(10)).toEqual(expectedIndexes);
});

it("keeps the quote and clears the forward history when the mode changes", async () => {
  const { store } = await createRevisitFixture("random", quotes);
  await store.showNext();
  store.showPrevious();
  store.setMode("chain");
  expect(store.getState()).toMatchObject({ currentId: quotes[0].id, forwardIds: [] });
});

it("shows the first quote that is added to an empty journal", async () => {
  const { journal, store } = await createRevisitFixture("weighted", []);
  const { id } = await addQuote(journal, createQuoteFields());
  expect(store.getState().currentId).toBe(id);
});

it("replaces a deleted quote", async () => {
  const { journal, getCurrentIndex } = await createRevisitFixture("weighted", quotes);
  await deleteQuotes(journal, [quotes[0].id, quotes[1].id]);
  expect(getCurrentIndex()).toBe(2);
});

it("has no quote and no history after every quote is deleted", async () => {
  const { journal, store } = await createRevisitFixture("weighted", quotes);
  await store.showNext();
  await deleteQuotes(
    journal,
    quotes.map(({ id }) => id),
  );
  expect(store.getState()).toMatchObject({ currentId: undefined, backIds: [], forwardIds: [] });
});

it("does not offer the replacement of a deleted quote as its own predecessor", async () => {
  const { journal, store } = await createRevisitFixture("random", quotes.slice(0, 2));
  await store.showNext();
  await deleteQuotes(journal, [quotes[1].id]);
  expect(store.getState()).toMatchObject({ currentId: quotes[0].id, backIds: [] });
});

it("shows no quote twice in a row after a quote in the history is deleted", async () => {
  const { journal, store, showNextQuotes } = await createRevisitFixture("chain", quotes);
  (await showNextQuotes(4)).forEach(() => store.showPrevious());
  await deleteQuotes(journal, [quotes[2].id]);
  expect(await showNextQuotes(2)).toEqual([1, 0]);
});
