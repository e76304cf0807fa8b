import { getCardFontSize } from "@/services/share/cardFontSize";

it("shrinks from 26 to 12 points as the text grows", () => {
  const sizes = Array.from({ length: 200 }, (_, count) => getCardFontSize("word ".repeat(count))!);
  expect(sizes).toEqual([...sizes].sort((left, right) => right - left));
  expect([sizes[0], sizes.at(-1)]).toEqual([26, 12]);
});

it.each([
  ["full-width characters", "語".repeat(80)],
  ["line breaks", "abcdefg\n".repeat(10)],
])("uses a smaller size for %s than for prose of the same length", (_description, text) => {
  expect(getCardFontSize(text)).toBeLessThan(getCardFontSize("word ".repeat(16))!);
});

it.each([
  ["5,000 characters", "word ".repeat(1_000)],
  ["60 short lines", "a\n".repeat(60)],
])("returns undefined for %s", (_description, text) => {
  expect(getCardFontSize(text)).toBeUndefined();
});
