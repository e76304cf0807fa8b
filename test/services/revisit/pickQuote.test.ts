import { createWeightedPicker, pickRandomQuote } from "@/services/revisit/pickQuote";
import { createQuote, NOW } from "@/test/factories";
import type { Quote } from "@/types/records";

// Their weights are in the ratio 4 : 2 : 1.
const quotes = [createQuote({ isFavorite: true }), createQuote(), createQuote({ revisitCount: 1 })];

/** Counts the picks of each quote over 210 evenly spaced random values. */
function countPicks(pickQuote: (randomValue: number) => Quote | undefined) {
  const picks = Array.from({ length: 210 }, (_, index) => pickQuote((index + 0.5) / 210));
  return quotes.map((quote) => picks.filter((pick) => pick === quote).length);
}

it("picks uniformly in Random mode", () => {
  expect(countPicks((randomValue) => pickRandomQuote(quotes, randomValue))).toEqual([70, 70, 70]);
});

it("picks in proportion to weight in Weighted mode", () => {
  expect(countPicks(createWeightedPicker(quotes, NOW))).toEqual([120, 60, 30]);
});

it.each([0, 1 - Number.EPSILON / 2])("picks a quote for the extreme value %d", (randomValue) => {
  expect(quotes).toContain(pickRandomQuote(quotes, randomValue));
  expect(quotes).toContain(createWeightedPicker(quotes, NOW)(randomValue));
});
