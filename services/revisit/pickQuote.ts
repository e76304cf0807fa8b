import { findFirstIndex } from "@/services/binarySearch";
import type { Quote } from "@/types/records";
import { calculateRevisitWeight } from "./revisitWeight";

/** `randomValue` is uniform in [0, 1). Returns undefined when `quotes` is empty. */
export function pickRandomQuote(quotes: Quote[], randomValue: number): Quote | undefined {
  return quotes[Math.floor(randomValue * quotes.length)];
}

/** Returns a function that maps a uniform value in [0, 1) to a quote, in proportion to weight. */
export function createWeightedPicker(
  quotes: Quote[],
  now: Date,
): (randomValue: number) => Quote | undefined {
  const nowMs = now.getTime();
  let totalWeight = 0;
  const cumulativeWeights = quotes.map((quote) => {
    totalWeight += calculateRevisitWeight(quote, nowMs);
    return totalWeight;
  });
  return (randomValue) => {
    const threshold = randomValue * totalWeight;
    return quotes[findFirstIndex(quotes.length, (index) => cumulativeWeights[index] > threshold)];
  };
}
