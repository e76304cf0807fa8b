import { findParagraphs } from "@/services/scan/findParagraphs";
import { createBlocks } from "@/test/services/scan/createBlocks";
import type { TextBlock } from "@/types/textReader";

const PROSE = [
  "The tide came in over the empty flats.",
  "Every boat in the bay rose up by",
  "the same paltry few feet.",
];

function findParagraphTexts(blocks: TextBlock[]) {
  return findParagraphs(blocks).map(({ text }) => text);
}

function hasVerse(lines: string[]) {
  return findParagraphs(createBlocks(lines)).some(({ isVerse }) => isVerse);
}

describe("a paragraph", () => {
  it("continues after an indented first line that ends a sentence", () => {
    const lines = [
      "Who are you? What do you want?",
      "Where are you going? Answer them",
      "and sleep.",
    ];
    const blocks = createBlocks([`  ${lines[0]}`, ...lines.slice(1)]);
    expect(findParagraphTexts(blocks)).toEqual([lines.join(" ")]);
  });

  it("is not split by the tighter spacing of its heading", () => {
    const blocks = [...createBlocks(["Daily Reading"], { y: 0.078 }), ...createBlocks(PROSE)];
    expect(findParagraphTexts(blocks)).toContain(PROSE.join(" "));
  });

  it("is not split by the low box of a line with no ascender", () => {
    const lines = [...PROSE.slice(0, 2), "every measure."];
    const blocks = createBlocks([...lines, "  The clock struck five."]);
    Object.assign(blocks[2].box, { y: 0.165, height: 0.015 });
    blocks[3].box.height = 0.015;
    expect(findParagraphTexts(blocks)).toContain(lines.join(" "));
  });

  it("includes a word that was recognised apart from its line", () => {
    const blocks = [
      ...createBlocks(["The next section", "three objections."]),
      ...createBlocks(["considers"], { x: 0.35 }),
    ];
    expect(findParagraphTexts(blocks)).toEqual(["The next section considers three objections."]);
  });
});

describe("verse", () => {
  it.each([
    [
      "alternating indents",
      [
        "Does the road wind up-hill all the way?",
        "  Yes, to the very end.",
        "Will the journey take the whole long day?",
        "  From morn to night, my friend.",
      ],
    ],
    [
      "one clause on each line",
      [
        "The tide goes out without a word,",
        "and leaves its silver on the sand;",
        "the gulls come down to count it,",
        "and none of them can understand.",
      ],
    ],
    [
      "short lowercase lines",
      [
        "i kept the porch light on",
        "for years",
        "before i came to believe",
        "that i was",
        "the one who had not come",
      ],
    ],
  ])("is found in a stanza with %s", (_feature, lines) => {
    expect(hasVerse(lines)).toBe(true);
  });

  it.each([
    [
      "indented prose with a capitalised noun",
      [
        "  Am Abend kam der Wind und brachte",
        "Regen mit.",
        "  Sie schwieg.",
        "  Niemand antwortete ihr.",
      ],
    ],
    [
      "a quotation below a label",
      ["Your daily thought", "“The strongest warriors are these two:", "Time and Patience.”"],
    ],
    [
      "prose below two headings",
      [
        "Imogen Hart",
        "Top Reviewer",
        "Three of the windows faced north and",
        "the fourth was bricked up.",
      ],
    ],
  ])("is not found in %s", (_kind, lines) => {
    expect(hasVerse(lines)).toBe(false);
  });
});
