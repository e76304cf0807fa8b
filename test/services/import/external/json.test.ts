import { parseExternalFile } from "@/services/import/parseExternalFile";

const ENTRY = { text: "One }{.", note: "Mine", page: 12, chapter: "Prelude", time: 1718718557 };
const BOOK = { title: "Emma", author: "Jane Austen", entries: [ENTRY] };
const OTHER_BOOK = { ...BOOK, title: "Persuasion" };

function parseJson(value: unknown) {
  return parseExternalFile(JSON.stringify(value));
}

describe("KOReader JSON", () => {
  it("reads one book", () => {
    expect(parseJson(BOOK)).toMatchObject({
      format: "koreader",
      quotes: [
        {
          text: ENTRY.text,
          author: "Jane Austen",
          source: "Emma",
          sourceLocation: "p. 12",
          createdAt: "2024-06-18T13:49:17.000Z",
          reflectionBodies: ["Mine"],
        },
      ],
    });
  });

  it.each([
    ["a documents list", JSON.stringify({ documents: [BOOK, OTHER_BOOK] })],
    ["concatenated objects", JSON.stringify(BOOK) + JSON.stringify(OTHER_BOOK)],
  ])("reads several books from %s", (_, fileText) => {
    expect(parseExternalFile(fileText).quotes).toMatchObject([
      { text: ENTRY.text, source: "Emma" },
      { text: ENTRY.text, source: "Persuasion" },
    ]);
  });

  it("reads the numbered entries of an old export", () => {
    expect(parseJson({ 1: [ENTRY], title: "Emma" })).toMatchObject({
      quotes: [{ text: ENTRY.text }],
      invalid: [],
    });
  });

  it.each([
    ["107", "p. 107"],
    ["/body/DocFragment[3]", "Prelude"],
  ])("reads the string page %s", (page, sourceLocation) => {
    expect(parseJson({ ...BOOK, entries: [{ ...ENTRY, page }] }).quotes).toMatchObject([
      { sourceLocation },
    ]);
  });

  it.each([
    ["1815) (Jane Austen", { source: "Emma (1815)", author: "Jane Austen" }],
    ["Ann Lee\nBo Li", { author: "Ann Lee, Bo Li" }],
    ["N/A", { author: undefined }],
  ])("repairs the author %j", (author, expectedQuote) => {
    expect(parseJson({ ...BOOK, author }).quotes).toMatchObject([expectedQuote]);
  });
});

describe("JSON lists", () => {
  it.each([
    [[{ quoteText: "One.", quoteAuthor: "Ann" }]],
    [[{ content: "One.", author: { name: "Ann" }, source: null }]],
    [{ count: 1, results: [{ QUOTE: "One.", AUTHOR: "Ann" }] }],
    [[{ author: "Ann", quotes: ["One."] }]],
    [{ quote: "One.", author: "Ann" }],
  ])("reads %j", (value) => {
    expect(parseJson(value)).toMatchObject({
      format: "jsonList",
      quotes: [{ text: "One.", author: "Ann" }],
    });
  });

  it("reads items that use different keys", () => {
    const { quotes } = parseJson([{ quote: "One." }, { text: "Two." }, "Three."]);
    expect(quotes.map((quote) => quote.text)).toEqual(["One.", "Two.", "Three."]);
  });

  it("reads an array of tags", () => {
    expect(parseJson([{ quote: "One.", tags: ["a", "b c"] }]).quotes[0].tagNames).toEqual([
      "a",
      "b c",
    ]);
  });

  it("reports the names of several lists as not read", () => {
    const { omissions } = parseJson({ Emma: [{ quote: "One." }], Walden: [{ quote: "Two." }] });
    expect(omissions).toMatchObject([{ label: "List names, such as “Emma”" }]);
  });

  it("reports an item without text", () => {
    expect(parseJson([{ quote: "One." }, null]).invalid).toEqual([
      { label: "Entry 2", reason: "Has no quote text." },
    ]);
  });
});
