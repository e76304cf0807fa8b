import { subHours } from "date-fns/subHours";
import { calculateRevisitWeight } from "@/services/revisit/revisitWeight";
import { createQuote, NOW } from "@/test/factories";

const getPastTimestamp = (hourCount: number) => subHours(NOW, hourCount).toISOString();

// (isFavorite ? 2 : 1) × (1 + 1 / (1 + days / 30)) × 1 / (1 + revisitCount) × (shown in 24 h ? 0.1 : 1)
it.each([
  ["a new quote", {}, 2],
  ["a favorite", { isFavorite: true }, 4],
  ["an age of 30 days", { createdAt: getPastTimestamp(30 * 24) }, 1.5],
  ["an age of 270 days", { createdAt: getPastTimestamp(270 * 24) }, 1.1],
  ["3 revisits", { revisitCount: 3 }, 0.5],
  ["a revisit 23 hours ago", { lastRevisitedAt: getPastTimestamp(23) }, 0.2],
  ["a revisit 24 hours ago", { lastRevisitedAt: getPastTimestamp(24) }, 2],
  ["a createdAt 30 days in the future", { createdAt: getPastTimestamp(-30 * 24) }, 2],
  ["a revisit a year in the future", { lastRevisitedAt: getPastTimestamp(-365 * 24) }, 2],
  [
    "all factors together",
    {
      isFavorite: true,
      createdAt: getPastTimestamp(90 * 24),
      revisitCount: 4,
      lastRevisitedAt: getPastTimestamp(1),
    },
    0.05,
  ],
])("calculates the weight for %s", (_description, overrides, expectedWeight) => {
  const quote = createQuote({ createdAt: NOW.toISOString(), ...overrides });
  expect(calculateRevisitWeight(quote, NOW.getTime())).toBeCloseTo(expectedWeight, 12);
});
