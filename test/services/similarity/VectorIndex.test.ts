import { VectorIndex } from "@/services/similarity/VectorIndex";
import { MemoryStorage } from "@/test/memoryStorage";

const vector = { textHash: 0, language: "en", revision: 1, values: new Int8Array([3, 4]), norm: 5 };

it("scores only the other vectors of the same language and revision", async () => {
  const vectorIndex = new VectorIndex(new MemoryStorage());
  vectorIndex.setVector({ ...vector, quoteId: "query" });
  vectorIndex.setVector({ ...vector, quoteId: "comparable" });
  vectorIndex.setVector({ ...vector, quoteId: "otherLanguage", language: "fr" });
  vectorIndex.setVector({ ...vector, quoteId: "otherRevision", revision: 2 });
  expect(await vectorIndex.scoreQuotes("query")).toEqual({ quoteIds: ["comparable"], scores: [1] });
});

it("yields to the event loop while it scores 1,000 vectors", async () => {
  const vectorIndex = new VectorIndex(new MemoryStorage());
  for (let index = 0; index < 1_000; index++) {
    vectorIndex.setVector({ ...vector, quoteId: String(index) });
  }
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);
  await vectorIndex.scoreQuotes("0");
  expect(timerCallback).toHaveBeenCalled();
});
