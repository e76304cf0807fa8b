import { createOverflowRecords } from "@/dev/samples/overflowRecords";
import { NOW } from "@/test/factories";
import { selectData } from "./selectData";

const records = createOverflowRecords(NOW);
const quotes = selectData(records, "quote");

it.each([
  ["text", 5_000],
  ["author", 200],
  ["source", 300],
  ["tagIds", 30],
])("has a quote whose %s has length %i", (fieldName, expectedLength) => {
  expect(quotes[0][fieldName]).toHaveLength(expectedLength);
});

it("has a live reflection whose quote is deleted", () => {
  const deletedQuote = quotes.find(({ deletedAt }) => deletedAt);
  const liveReflections = selectData(records, "reflection").filter(({ deletedAt }) => !deletedAt);

  expect(liveReflections.map(({ quoteId }) => quoteId)).toContain(deletedQuote?.id);
});
