import { extractQuote } from "@/services/scan/extractQuote";
import { joinBlocks } from "@/services/scan/joinBlocks";
import baseCases from "@/test/services/scan/fixtures/cases.json";
import heldOutLooseCases from "@/test/services/scan/fixtures/held-out-loose.json";
import heldOutCases from "@/test/services/scan/fixtures/held-out.json";
import heldOutLayoutCases from "@/test/services/scan/fixtures/layouts-held-out.json";
import layoutCases from "@/test/services/scan/fixtures/layouts.json";
import tuningLooseCases from "@/test/services/scan/fixtures/tuning-loose.json";
import tuningCases from "@/test/services/scan/fixtures/tuning.json";

function getAccuracy(outcomes: boolean[]) {
  return outcomes.filter(Boolean).length / outcomes.length;
}

/** Converts each of `lines` from `[text, x, y, width, height]` to a block. */
function expandCase({ lines, ...labels }: (typeof layoutCases)[number]) {
  const blocks = lines.map(([text, ...box]) => {
    const [x, y, width, height] = box.map(Number);
    return { text: String(text), box: { x, y, width, height } };
  });
  return { ...labels, blocks };
}

describe.each([
  ["cases", 0.95, baseCases],
  ["tuning", 0.95, tuningCases],
  ["tuning-loose", 0.95, tuningLooseCases],
  ["layouts", 0.95, layoutCases.map(expandCase)],
  ["held-out", 0.9, heldOutCases],
  ["held-out-loose", 0.9, heldOutLooseCases],
  ["layouts-held-out", 0.9, heldOutLayoutCases.map(expandCase)],
])("%s.json at accuracy %d", (_name, minAccuracy, cases) => {
  const results = cases.map((scanCase) => ({ ...scanCase, ...extractQuote(scanCase.blocks) }));

  it("extracts the exact text", () => {
    const outcomes = results.map(({ text, expectedText }) => text === expectedText);
    expect(getAccuracy(outcomes)).toBeGreaterThanOrEqual(minAccuracy);
  });

  it("finds the author where there is one", () => {
    const outcomes = results
      .filter(({ expectedAuthor }) => expectedAuthor)
      .map(({ author, expectedAuthor }) => author === expectedAuthor);
    expect(getAccuracy(outcomes)).toBeGreaterThanOrEqual(minAccuracy);
  });

  it("finds no author where there is none", () => {
    const outcomes = results
      .filter(({ expectedAuthor }) => !expectedAuthor)
      .map(({ author }) => author === undefined);
    expect(getAccuracy(outcomes)).toBeGreaterThanOrEqual(minAccuracy);
  });

  it("finds the source where there is one", () => {
    const outcomes = results
      .filter(({ expectedSource }) => expectedSource)
      .map(({ source, expectedSource }) => source === expectedSource);
    expect(getAccuracy(outcomes)).toBeGreaterThanOrEqual(minAccuracy);
  });

  it("extracts the same text from blocks in reverse order", () => {
    const mismatches = results.filter(
      ({ blocks, text }) => extractQuote([...blocks].reverse()).text !== text,
    );
    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });

  it("selects blocks whose joined text contains the quote", () => {
    const mismatches = results.filter(
      ({ blocks, selectedIndexes, text }) => !joinBlocks(blocks, selectedIndexes).includes(text),
    );
    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });
});
