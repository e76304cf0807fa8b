import { unparse } from "papaparse";

import { parseExternalFile } from "@/services/import/parseExternalFile";

const DEFAULT_ROW = {
  Highlight: "One.",
  "Book Title": "Walden",
  "Book Author": "Thoreau",
  Note: "",
  Tags: "",
  "Location Type": "location",
  Location: "98",
  "Highlighted at": "2024-03-01 07:19:41.120394+00:00",
  "Document tags": "",
};

function parseRows(...rows: Partial<typeof DEFAULT_ROW>[]) {
  return parseExternalFile(unparse(rows.map((row) => ({ ...DEFAULT_ROW, ...row }))));
}

describe("Readwise CSV", () => {
  it("reads an exported row", () => {
    expect(parseRows({})).toMatchObject({
      format: "readwise",
      quotes: [{ author: "Thoreau", source: "Walden", createdAt: "2024-03-01T07:19:41.120Z" }],
    });
  });

  it("reads the upload format", () => {
    const file = parseExternalFile(
      "Highlight,Title,Author,URL,Note,Location,Date\nOne.,Walden,,,.hope,4,",
    );
    expect(file.quotes).toMatchObject([
      { source: "Walden", sourceLocation: "4", tagNames: ["hope"] },
    ]);
  });

  it("turns the favorite tag into a star", () => {
    expect(parseRows({ Tags: "favorite,work" }).quotes).toMatchObject([
      { isFavorite: true, tagNames: ["work"] },
    ]);
  });

  it("adds document tags, but not their state", () => {
    expect(parseRows({ "Document tags": "favorite,nature" }).quotes).toMatchObject([
      { isFavorite: false, tagNames: ["nature"] },
    ]);
  });

  it.each([
    [{ Tags: "discard" }, "Discarded in Readwise."],
    [{ Tags: "work,h2" }, "A chapter heading."],
    [{ Note: ".h1" }, "A chapter heading."],
  ])("skips a row with %j", (row, reason) => {
    expect(parseRows(row)).toMatchObject({
      quotes: [],
      skipped: [{ label: "Row 2, Walden", reason }],
    });
  });

  it.each([
    [".hope  .work", []],
    [".hope\nMine", ["Mine"]],
    ["... and more", ["... and more"]],
    [".5 percent", [".5 percent"]],
  ])("removes only commands from the note %j", (note, expectedBodies) => {
    expect(parseRows({ Note: note }).quotes[0].reflectionBodies).toEqual(expectedBodies);
  });

  it("moves a heading's note to the next highlight of the book", () => {
    const { quotes } = parseRows({ Highlight: "Economy", Note: ".h1\nMine" }, {});
    expect(quotes).toMatchObject([{ text: "One.", reflectionBodies: ["On “Economy”: Mine"] }]);
  });

  it("reports a heading's note if the book has no next highlight", () => {
    const { skipped } = parseRows(
      { Highlight: "Economy", Note: ".h1\nMine" },
      { "Book Title": "Emma" },
    );
    expect(skipped[0].reason).toBe("A chapter heading. Your note: “Mine”");
  });

  it.each([
    ["location", "loc. 3725"],
    ["page", "p. 3725"],
    ["time_offset", "1:02:05"],
    ["order", undefined],
    ["offset", undefined],
  ])("formats a location of type %s", (type, expectedLocation) => {
    const { quotes } = parseRows({ "Location Type": type, Location: "3725" });
    expect(quotes[0].sourceLocation).toBe(expectedLocation);
  });
});

describe("Markdown in a Readwise highlight", () => {
  const IMAGE = "![](https://example.com/pond.jpg)";

  it.each([
    ["**Live** *deliberately*, ***now***.", "Live deliberately, now."],
    ["First. __Then **this** part.__ Last.", "First. Then this part. Last."],
    ["In 1990[3](https://example.com/#note-3)", "In 1990[3]"],
    [`One${IMAGE} two`, "One two"],
    [`One. [${IMAGE}](https://example.com)`, "One."],
    ["See [the **pond**](https://example.com/Pond_(water)).", "See the pond."],
    [`One.\n\n${IMAGE}\n\nTwo.\n\n${IMAGE}`, "One.\n\nTwo."],
  ])("is converted to text in %j", (markdown, text) => {
    expect(parseRows({ Highlight: markdown }).quotes).toMatchObject([{ text }]);
  });

  it.each([
    "A footnote.* Another.*",
    "2 * 3 * 4 is 2*3*4",
    "(a+b)*(c+d)*(e+f)",
    "长*宽*高",
    'Use "*" or "*"',
    "Oh, d**n and d**n.",
    "Define __init__ with *args and **kwargs.",
    "Fill in ____ and ____.",
    "He [sic](who else?) left.",
    IMAGE,
  ])("leaves %j as it is", (text) => {
    expect(parseRows({ Highlight: text })).toMatchObject({ quotes: [{ text }], omissions: [] });
  });

  it("reports the removed pictures once", () => {
    const { omissions } = parseRows({ Highlight: `One. ${IMAGE}` }, { Highlight: `Two. ${IMAGE}` });
    expect(omissions).toEqual([
      { label: "Pictures in 2 highlights", reason: "Only the text is imported." },
    ]);
  });
});
