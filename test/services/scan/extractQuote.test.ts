import { extractQuote } from "@/services/scan/extractQuote";
import { createBlocks } from "@/test/services/scan/createBlocks";

const PROSE = [
  "The tide came in over the flats and",
  "lifted every boat in the harbour by",
  "the same few feet.",
];
const PROSE_TEXT = PROSE.join(" ");
const QUOTE = "Well done is better than well said.";

function extractFromLines(...lines: string[]) {
  return extractQuote(createBlocks(lines));
}

describe("text", () => {
  it("is empty when every line is noise", () => {
    expect(extractFromLines("9:41", "", "87%", "", "Share")).toEqual({
      text: "",
      selectedIndexes: [],
    });
  });

  it("is the largest paragraph between gaps", () => {
    expect(extractFromLines("We waited on the quay until dusk.", "", ...PROSE).text).toBe(
      PROSE_TEXT,
    );
  });

  it("ends at an indented line", () => {
    const lines = ["The tide came in over the flats and", "lifted all the boats in the harbour."];
    expect(extractFromLines(...lines, "  We rowed out.").text).toBe(lines.join(" "));
  });

  it("prefers display type to a longer caption", () => {
    const blocks = [
      ...createBlocks([QUOTE], { scale: 1.6 }),
      ...createBlocks(PROSE, { y: 0.7, scale: 0.7 }),
    ];
    expect(extractQuote(blocks).text).toBe(QUOTE);
  });

  it.each(["“”", "‘’", "«»", "„“"])("prefers a sentence in %s to a longer paragraph", (marks) => {
    expect(extractFromLines(...PROSE, "", marks[0] + QUOTE + marks[1]).text).toBe(QUOTE);
  });

  it("prefers an attributed sentence to a longer paragraph", () => {
    expect(extractFromLines(...PROSE, "", QUOTE, "— Benjamin Franklin").text).toBe(QUOTE);
  });

  it("leaves out the narration around a quotation", () => {
    expect(
      extractFromLines("He said, “Well done is better", "than well said.” We left.").text,
    ).toBe(QUOTE);
  });

  it.each([
    ["a scare quote", "What people call “talent” is mostly", "the habit of turning up."],
    ["a quoted title", "I read “The Mill on the Floss” on a", "slow train and missed my stop."],
    ["an interrupted quotation", "“Well done,” he said, “is better", "than well said.”"],
    ["a year in its first line", "In August 1857 a crowd met in upstate", "New York to hear him."],
  ])("keeps the whole of a paragraph with %s", (_feature, ...lines) => {
    expect(extractFromLines(...lines).text).toBe(lines.join(" "));
  });

  it.each([
    ["Begin anyway.", "She said it once. “Begin anyway.” Then", "she went back to her crossword."],
    [
      "measure twice and cut once",
      "His sign read “measure twice and cut",
      "once” and he ignored it daily.",
    ],
  ])("finds the short quotation %j inside a paragraph", (expected, ...lines) => {
    expect(extractFromLines(...lines).text).toBe(expected);
  });

  it("prefers a long paragraph to a brief reply inside it", () => {
    const lines = [PROSE[0], ...Array(5).fill(PROSE[1]), "noon. “Go on.” We went."];
    expect(extractFromLines(...lines).text).toBe(lines.join(" "));
  });

  it.each(["“’", "‘”", "«”"])("removes the mismatched marks %s", (marks) => {
    expect(extractFromLines(marks[0] + QUOTE + marks[1]).text).toBe(QUOTE);
  });

  it("finds a quotation with mismatched marks inside a paragraph", () => {
    expect(
      extractFromLines("He said, ‘Well done is better", 'than well said." We left.').text,
    ).toBe(QUOTE);
  });

  it("drops a single opening mark whose partner was not recognised", () => {
    expect(extractFromLines(`‘${QUOTE}`).text).toBe(QUOTE);
  });

  it("drops a misread icon below the last sentence", () => {
    expect(extractFromLines(...PROSE, "eco").text).toBe(PROSE_TEXT);
  });

  it("reads two leading commas as a low quotation mark", () => {
    expect(extractFromLines(",,Es irrt der Mensch.“").text).toBe("Es irrt der Mensch.");
  });

  it.each([
    ["a menu", ["Main page", "Recent changes", "Random page", "Community portal", "Help"]],
    ["a title after a misread back arrow", ["«The Lighthouse Years"]],
  ])("prefers a sentence to %s", (_kind, lines) => {
    expect(extractFromLines(...lines, "", "", QUOTE).text).toBe(QUOTE);
  });

  it("drops a row of fields above text that starts in lowercase", () => {
    const text = QUOTE.toLowerCase();
    expect(extractFromLines("Page 41 - Location 602", text).text).toBe(text);
  });

  it("keeps both paragraphs of one quotation", () => {
    expect(extractFromLines("“Begin where you are.", "", "Then keep going.”").text).toBe(
      "Begin where you are.\n\nThen keep going.",
    );
  });

  it("drops an opening mark that is closed on another page", () => {
    expect(extractFromLines(`“${PROSE[0]}`, PROSE[1]).text).toBe(`${PROSE[0]} ${PROSE[1]}`);
  });

  it.each(["1984", "9:41", "Follow"])("keeps the line %j inside a sentence", (line) => {
    const lines = [
      "All that the sign on the door said was",
      line,
      "and so we knocked twice and waited.",
    ];
    expect(extractFromLines(...lines).text).toBe(lines.join(" "));
  });

  it("drops a handle and hashtags that touch the paragraph", () => {
    expect(extractFromLines("Ned @ned_r · 5h", ...PROSE, "#sea #boats").text).toBe(PROSE_TEXT);
  });

  it("drops a message time after the last sentence", () => {
    expect(extractFromLines(`${QUOTE} 10:42`).text).toBe(QUOTE);
  });

  it("keeps all stanzas of a poem, without its title", () => {
    const poem = [
      "Tyger Tyger, burning bright,",
      "In the forests of the night;",
      "",
      "What immortal hand or eye,",
      "Could frame thy fearful symmetry?",
    ];
    expect(extractFromLines("The Tyger", ...poem).text).toBe(poem.join("\n"));
  });

  it("follows a paragraph into the next column", () => {
    const blocks = [
      ...createBlocks(PROSE.slice(0, 2), { scale: 0.6 }),
      ...createBlocks(PROSE.slice(2), { x: 0.55, scale: 0.6 }),
    ];
    expect(extractQuote(blocks).text).toBe(PROSE_TEXT);
  });
});

describe("selectedIndexes", () => {
  it("holds only the lines of the quotation", () => {
    const { selectedIndexes } = extractFromLines(
      "He put down the paper and at",
      "last said, “Well done is better",
      "than well said.” After that we",
      "left.",
    );
    expect(selectedIndexes).toEqual([1, 2]);
  });

  it("refers to the order of the input", () => {
    const blocks = createBlocks(["9:41", "", ...PROSE]).reverse();
    expect(extractQuote(blocks).selectedIndexes).toEqual([0, 1, 2]);
  });
});

describe("attribution", () => {
  it.each([
    ["below the quote", [QUOTE, "— Benjamin Franklin, The Almanack"]],
    ["on the line of the quote", [`“${QUOTE}” — Benjamin Franklin, The Almanack`]],
    ["with a wrapped title", [QUOTE, "— Benjamin Franklin,", "The Almanack"]],
    ["after a dash recognised as an underscore", [QUOTE, "_ Benjamin Franklin, The Almanack"]],
    ["with no dash", [QUOTE, "", "Benjamin Franklin", "The Almanack"]],
  ])("is read %s", (_layout, lines) => {
    expect(extractFromLines(...lines)).toMatchObject({
      text: QUOTE,
      author: "Benjamin Franklin",
      source: "The Almanack",
    });
  });

  it("may lie far to the right of a short quote", () => {
    expect(extractFromLines("Less, but better.", "— Dieter Rams".padStart(50)).author).toBe(
      "Dieter Rams",
    );
  });

  it("is not read from the next column", () => {
    const blocks = [
      ...createBlocks([`“${QUOTE}”`], { scale: 0.6 }),
      ...createBlocks(["Agreed.", "— Sam Cole"], { x: 0.55, scale: 0.6 }),
    ];
    expect(extractQuote(blocks).author).toBeUndefined();
  });

  it("includes a wrapped title with a number", () => {
    expect(extractFromLines(QUOTE, "— Ray Bradbury,", "Fahrenheit 451").source).toBe(
      "Fahrenheit 451",
    );
  });

  it("ends at a closing parenthesis", () => {
    expect(extractFromLines("I am rooted.", "— Virginia Woolf (The Waves)", "Agree?").source).toBe(
      "The Waves",
    );
  });

  it("may be a lowercase name below unpunctuated verse", () => {
    const poem = ["The way a crow", "Shook down on me", "The dust of snow"];
    expect(extractFromLines(...poem, "", "- nora vale").author).toBe("nora vale");
  });

  it("is not read from a toolbar", () => {
    const toolbar = ["Audio Options", "Episodes", "Speed", "Lock"].flatMap((label, index) =>
      createBlocks([label], { x: 0.05 + index * 0.25, y: 0.16 }),
    );
    expect(extractQuote([...createBlocks([QUOTE]), ...toolbar]).author).toBeUndefined();
  });

  it("may be a credit that is not a name", () => {
    expect(extractFromLines(QUOTE, "— English proverb").author).toBe("English proverb");
  });

  it.each([
    ["a control", ["", "Read More"]],
    ["a byline", ["", "By Ida Marsh"]],
    ["a dedication", ["", "Given by the Friends of Holloway Park"]],
    ["a list", ["- Milk", "- Lemons"]],
    ["the sender of the next message", ["", "Sam Cole", "That is so true"]],
    ["a distant name", [...Array(8).fill(""), "— Sam Cole"]],
  ])("is not read from %s", (_kind, lines) => {
    expect(extractFromLines(QUOTE, ...lines).author).toBeUndefined();
  });
});
