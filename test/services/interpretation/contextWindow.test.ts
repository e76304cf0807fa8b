import * as fc from "fast-check";
import { groupIntoRequests, MAX_INPUT_BYTES } from "@/services/interpretation/contextWindow";

const runArbitrary = fc
  .tuple(
    fc.constantFrom("word ", "道", "😀", '"', "\u0001", "я "),
    fc.integer({ min: 1, max: 1_500 }),
  )
  .map(([unit, count]) => unit.repeat(count));
const textArbitrary = fc
  .array(runArbitrary, { minLength: 1, maxLength: 4 })
  .map((runs) => runs.join(""));
const textsArbitrary = fc.array(textArbitrary, { maxLength: 5 });

it("puts short texts into one request", () => {
  expect(groupIntoRequests(["First.", "Second."])).toEqual([["First.", "Second."]]);
});

it("keeps all text in order", () => {
  fc.assert(
    fc.property(textsArbitrary, (texts) => {
      expect(groupIntoRequests(texts).flat().join("")).toBe(texts.join(""));
    }),
  );
});

it("keeps the serialized texts of each request within MAX_INPUT_BYTES", () => {
  fc.assert(
    fc.property(textsArbitrary, (texts) => {
      for (const request of groupIntoRequests(texts)) {
        const serializedTexts = request.map((text) => JSON.stringify(text)).join(",");
        expect(Buffer.byteLength(serializedTexts)).toBeLessThanOrEqual(MAX_INPUT_BYTES);
      }
    }),
  );
});
