import { createSeededRandom } from "@/dev/samples/seededRandom";
import { calculateCosineSimilarity, quantizeVector } from "@/services/similarity/quantizedVector";

it("scales the largest magnitude to 127", () => {
  expect(quantizeVector([0.1, -0.4, 0])?.values).toEqual(new Int8Array([32, -127, 0]));
});

it("returns undefined for a zero vector", () => {
  expect(quantizeVector([0, 0])).toBeUndefined();
});

it("preserves the cosine similarity of 512 dimensions to three decimals", () => {
  const getRandom = createSeededRandom(1);
  const left = Array.from({ length: 512 }, () => getRandom() - 0.5);
  const right = left.map((value) => value + getRandom() - 0.5);
  const dotProduct = left.reduce((sum, value, index) => sum + value * right[index], 0);
  const expectedSimilarity = dotProduct / (Math.hypot(...left) * Math.hypot(...right));
  const similarity = calculateCosineSimilarity(quantizeVector(left)!, quantizeVector(right)!);
  expect(similarity).toBeCloseTo(expectedSimilarity, 3);
});

it("includes every dimension when their count is not a multiple of 4", () => {
  expect(quantizeVector(Array(9).fill(1))?.norm).toBe(3 * 127);
});
