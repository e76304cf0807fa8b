import * as fc from "fast-check";

import { countCodePoints } from "@/services/text/codePoints";
import { splitText } from "@/services/text/splitText";

const textArbitrary = fc.string({
  unit: fc.constantFrom("a", " ", "\n", "語", "😀"),
  maxLength: 60,
});
const maxLengthArbitrary = fc.integer({ min: 1, max: 12 });

describe("splitText", () => {
  it("returns a text within maxLength as one part", () => {
    expect(splitText("one two", 7)).toEqual(["one two"]);
  });

  it("splits after the last whitespace that fits", () => {
    expect(splitText("one two three", 10)).toEqual(["one two ", "three"]);
  });

  it("splits a text without whitespace by code points", () => {
    expect(splitText("😀😀😀", 2)).toEqual(["😀😀", "😀"]);
  });

  it("returns parts that join to the text", () => {
    const property = fc.property(textArbitrary, maxLengthArbitrary, (text, maxLength) => {
      expect(splitText(text, maxLength).join("")).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });

  it("returns no part longer than maxLength", () => {
    const property = fc.property(textArbitrary, maxLengthArbitrary, (text, maxLength) => {
      const lengths = splitText(text, maxLength).map(countCodePoints);
      expect(Math.max(...lengths)).toBeLessThanOrEqual(maxLength);
    });
    fc.assert(property, { seed: 1 });
  });
});
