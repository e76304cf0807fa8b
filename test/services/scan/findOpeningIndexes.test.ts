import { findOpeningIndexes } from "@/services/scan/findOpeningIndexes";
import { createBlocks } from "./createBlocks";

const BODY_LINES = [
  "and see if I could not learn what it had",
  "to teach.",
  "",
  "I did not wish to live what was not life,",
  "living is so dear; nor did I wish to",
  "practise resignation.",
];

it.each([
  "73",
  "WALDEN",
  "72 Walden",
  "Where I Lived, and What I Lived For",
  "O PIONEERS!",
  "WALDEN.",
  "The art of paying attention",
  "< Back to library",
  "24 On the Origin of Species by Selection",
])("selects the first paragraph below the page header %j", (header) => {
  expect(findOpeningIndexes(createBlocks([header, "", "", ...BODY_LINES]))).toEqual([1, 2]);
});

it.each(["to teach.", "teach."])("selects the short last line %j of a paragraph", (line) => {
  expect(findOpeningIndexes(createBlocks([line, ...BODY_LINES.slice(2)]))).toEqual([0]);
});

it("selects nothing on a page without a passage", () => {
  expect(findOpeningIndexes(createBlocks(["73"]))).toEqual([]);
});
