import { splitLineAtGaps } from "@/dev/browser/splitLineAtGaps";

const ROW_HEIGHT = 20;

it("joins adjacent words into one line that encloses them", () => {
  const words = [
    { text: "Trust", bbox: { x0: 10, y0: 100, x1: 60, y1: 115 } },
    { text: "yourself", bbox: { x0: 70, y0: 98, x1: 150, y1: 120 } },
  ];

  expect(splitLineAtGaps(words, ROW_HEIGHT)).toEqual([
    { text: "Trust yourself", x: 10, y: 98, width: 140, height: 22 },
  ]);
});

it("starts a new line at a wide gap", () => {
  const words = [
    { text: "9:41", bbox: { x0: 10, y0: 0, x1: 50, y1: 20 } },
    { text: "87%", bbox: { x0: 300, y0: 0, x1: 340, y1: 20 } },
  ];

  expect(splitLineAtGaps(words, ROW_HEIGHT).map(({ text }) => text)).toEqual(["9:41", "87%"]);
});
