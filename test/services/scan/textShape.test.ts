import { isNoise } from "@/services/scan/textShape";

it.each(["it.", "1984.", "me?”"])("does not take the last line %j for noise", (text) => {
  expect(isNoise(text)).toBe(false);
});

it.each(["73", "12.", "Aa"])("takes %j for noise", (text) => {
  expect(isNoise(text)).toBe(true);
});
