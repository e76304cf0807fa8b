import { isWithinLength, truncateCodePoints } from "@/services/text/codePoints";

it("counts a surrogate pair as one character", () => {
  expect(isWithinLength("🌱🌱", 2)).toBe(true);
});

it("rejects text one code point over maxLength", () => {
  expect(isWithinLength("🌱🌱a", 2)).toBe(false);
});

it("truncates between surrogate pairs", () => {
  expect(truncateCodePoints("a🌱🌱", 2)).toBe("a🌱");
});

it("truncates a text of surrogate pairs only", () => {
  expect(truncateCodePoints("🌱🌱🌱", 2)).toBe("🌱🌱");
});
