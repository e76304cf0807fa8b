import {
  createScanReview,
  extendSelection,
  hasCorrections,
  type ScannedPage,
  selectLines,
  toggleIndex,
} from "@/services/capture/scanReview";
import { createBlocks } from "@/test/services/scan/createBlocks";
import type { CapturedQuote } from "@/types/forms";

const QUOTED_LINES = ["“Nothing great was ever achieved", "without enthusiasm.”", "— Emerson"];

function createPage(lines: string[]): ScannedPage {
  const image = { uri: "file:///cache/page.jpg", width: 1_000, height: 1_500 };
  return { image, blocks: createBlocks(lines), captureMethod: "camera" };
}

describe("a first page", () => {
  const review = createScanReview(createPage(["9:41", "", "", ...QUOTED_LINES]));

  it("starts with the extracted quote selected", () => {
    expect(review).toMatchObject({
      selectedIndexes: [1, 2],
      quote: {
        text: "Nothing great was ever achieved without enthusiasm.",
        author: "Emerson",
        captureMethod: "camera",
      },
    });
  });

  it("keeps the author when the selection changes", () => {
    expect(selectLines(review, [0]).quote).toMatchObject({ text: "9:41", author: "Emerson" });
  });

  it("counts typing as a correction, but not selecting", () => {
    expect(hasCorrections({ ...review, quote: { ...review.quote, text: "Typed." } })).toBe(true);
    expect(hasCorrections(selectLines(review, [0]))).toBe(false);
  });
});

describe("a following page", () => {
  const earlierQuote: CapturedQuote = { text: "I wished to live delib-", captureMethod: "camera" };
  const openingLines = ["erately, to front only the essential", "facts of life."];

  it("continues the earlier text with its first passage", () => {
    const page = createPage([...openingLines, "", "", ...QUOTED_LINES]);
    expect(createScanReview(page, earlierQuote).quote.text).toBe(
      "I wished to live deliberately, to front only the essential facts of life.",
    );
  });

  it("takes the attribution of that passage", () => {
    const page = createPage([...openingLines, "— Thoreau, Walden"]);
    const { quote } = createScanReview(page, earlierQuote);
    expect(quote).toMatchObject({ author: "Thoreau", source: "Walden" });
  });

  it("does not take the attribution of another passage", () => {
    const page = createPage([...openingLines, "", "", ...QUOTED_LINES]);
    expect(createScanReview(page, earlierQuote).quote.author).toBeUndefined();
  });

  it("keeps an earlier attribution", () => {
    const page = createPage([...openingLines, "— Emerson"]);
    const { quote } = createScanReview(page, { ...earlierQuote, author: "Thoreau" });
    expect(quote.author).toBe("Thoreau");
  });

  it("keeps the earlier text when no line is selected", () => {
    const review = createScanReview(createPage(openingLines), earlierQuote);
    expect(selectLines(review, []).quote.text).toBe(earlierQuote.text);
  });

  it("removes quotation marks that enclose both pages", () => {
    const page = createPage(["achieved without enthusiasm.”"]);
    const { quote } = createScanReview(page, { ...earlierQuote, text: "“Nothing great was ever" });
    expect(quote.text).toBe("Nothing great was ever achieved without enthusiasm.");
  });
});

it.each([
  [2, [1]],
  [3, [1, 2, 3]],
])("toggles index %i", (index, expectedIndexes) => {
  expect(toggleIndex([1, 2], index)).toEqual(expectedIndexes);
});

describe("extendSelection", () => {
  const lines = ["one", "two", "three", "four", "five", "six"];
  const blocks = [...createBlocks(lines), ...createBlocks(lines, { x: 0.6 })];

  it.each([
    ["downwards within a column", [1], 3, [1, 2, 3]],
    ["upwards from the nearest selected line", [0, 5], 3, [0, 3, 4, 5]],
    ["to one line when none is selected", [], 8, [8]],
  ])("extends %s", (_description, selectedIndexes, index, expectedIndexes) => {
    expect(extendSelection(blocks, selectedIndexes, index)).toEqual(expectedIndexes);
  });
});
