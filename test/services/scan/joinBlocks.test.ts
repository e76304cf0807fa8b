import { array, assert, constantFrom, double, property, record } from "fast-check";

import { joinBlocks } from "@/services/scan/joinBlocks";
import { createBlocks } from "@/test/services/scan/createBlocks";
import type { TextBlock } from "@/types/textReader";

function joinAllBlocks(blocks: TextBlock[]) {
  return joinBlocks(blocks, [...blocks.keys()]);
}

function sortAlphanumerics(text: string) {
  return text.match(/[a-z\d]/gi)?.sort();
}

it("returns empty text for an empty selection", () => {
  expect(joinBlocks(createBlocks(["one"]), [])).toBe("");
});

it("joins the selected lines in reading order", () => {
  const blocks = createBlocks(["the first line", "the second line", "the third line"]);
  expect(joinBlocks(blocks, [2, 0])).toBe("the first line the third line");
});

it.each([
  ["an empty line between paragraphs", ["It rained all week.", "", "Then it stopped."]],
  [
    "the line breaks of verse",
    ["Hope is the thing with feathers", "That perches in the soul,", "And sings the tune"],
  ],
  [
    "the line breaks of free verse",
    ["so much", "of what we carry up the hill", "is only", "the basket"],
  ],
  ["one sentence on each line", ["Slow down.", "Look at what is in front of you."]],
])("keeps %s", (_feature, lines) => {
  expect(joinAllBlocks(createBlocks(lines))).toBe(lines.join("\n"));
});

it("rejoins a verse line that wrapped", () => {
  const lines = [
    "I wandered lonely as a cloud",
    "That floats on high o’er vales and",
    "hills,",
    "When all at once I saw a crowd,",
  ];
  expect(joinAllBlocks(createBlocks(lines)).split("\n")[1]).toBe(
    "That floats on high o’er vales and hills,",
  );
});

it("removes quotation marks that enclose the selection", () => {
  expect(joinAllBlocks(createBlocks(["“Well done is better", "than well said.”"]))).toBe(
    "Well done is better than well said.",
  );
});

it("reads the left column before the right", () => {
  const blocks = [
    ...createBlocks(["Third part.", "", "Fourth part."], { x: 0.55 }),
    ...createBlocks(["First part.", "", "Second part."]),
  ];
  expect(joinAllBlocks(blocks)).toBe("First part.\n\nSecond part.\n\nThird part.\n\nFourth part.");
});

it("reads chat bubbles from top to bottom", () => {
  const blocks = createBlocks(["Coming?", "", "                    Soon.", "", "Good."]);
  expect(joinAllBlocks(blocks)).toBe("Coming?\n\nSoon.\n\nGood.");
});

it("rejoins the pieces of a justified line", () => {
  const blocks = [
    ...createBlocks(["We walked to", "and back again before dark."]),
    ...createBlocks(["Canterbury"], { x: 0.3, y: 0.099 }),
  ];
  expect(joinAllBlocks(blocks)).toBe("We walked to Canterbury and back again before dark.");
});

it("keeps every letter and digit, whatever the boxes", () => {
  const fraction = double({ min: 0, max: 1, noNaN: true });
  const block = record({
    text: constantFrom(
      "9:41",
      "“Go on,",
      "essen-",
      "— Jane Austen",
      "the end.”",
      "Title",
      "@ned",
      " ",
    ),
    box: record({ x: fraction, y: fraction, width: fraction, height: fraction }),
  });
  assert(
    property(array(block), (blocks) => {
      const expected = sortAlphanumerics(blocks.map(({ text }) => text).join(""));
      expect(sortAlphanumerics(joinAllBlocks(blocks))).toEqual(expected);
    }),
  );
});
