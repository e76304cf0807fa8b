import { parseExternalFile } from "@/services/import/parseExternalFile";

const CLEAN_FILE = 'author,quote\nRenée,"One, two."\nBo,Three.\n';

describe("delimited tables", () => {
  it("maps every known column", () => {
    const file = parseExternalFile(
      "Quote,Author,Book,Page,Date,Favorite,Tags,Note\n" +
        'One.,"Ann Lee,",Emma,12,2024-03-25T10:00:00Z,YES,hope; Hope;love,Mine',
    );
    expect(file).toEqual({
      format: "table",
      quotes: [
        {
          text: "One.",
          author: "Ann Lee",
          source: "Emma",
          sourceLocation: "p. 12",
          createdAt: "2024-03-25T10:00:00.000Z",
          isFavorite: true,
          tagNames: ["hope", "love"],
          reflectionBodies: ["Mine"],
        },
      ],
      skipped: [],
      invalid: [],
      omissions: [],
    });
  });

  it.each([
    ["semicolons", "author;quote\nRenée;One, two.\nBo;Three."],
    ["tabs", "author\tquote\nRenée\tOne, two.\nBo\tThree."],
    ["spaces after separators", 'author, quote\nRenée, "One, two."\nBo, Three.'],
    ["trailing separators", CLEAN_FILE.replaceAll("\n", ",\n")],
    ["a BOM and CRLF", `\uFEFF${CLEAN_FILE.replaceAll("\n", "\r\n")}`],
    ["CR line endings", CLEAN_FILE.replaceAll("\n", "\r")],
    ["decomposed accents", CLEAN_FILE.normalize("NFD")],
    ["other column names", CLEAN_FILE.replace("author,quote", "AUTHOR ,Quote_Text")],
    ["a title that is a column name", `Quotes,\n\n${CLEAN_FILE}`],
    ["a separator line", `sep=,\n${CLEAN_FILE}`],
    ["blank rows", `${CLEAN_FILE}\n  \n,\n`],
    ["a repeated header", `${CLEAN_FILE}author,quote\n`],
    ["a code fence", `\`\`\`csv\n${CLEAN_FILE}\`\`\`\n`],
  ])("reads a file with %s", (_, fileText) => {
    expect(parseExternalFile(fileText)).toMatchObject({
      quotes: [
        { text: "One, two.", author: "Renée" },
        { text: "Three.", author: "Bo" },
      ],
      skipped: [],
      invalid: [],
    });
  });

  it.each([
    ["commas in a single column", "Quote\nOne, two.", "One, two."],
    ["quotation marks in unquoted TSV", 'quote\tauthor\n"No," she said.\tAnn\n', '"No," she said.'],
    ["unescaped quotation marks", 'quote,author\n"Say "no" often.",Ann\n', 'Say "no" often.'],
    ["a line like Kindle metadata", "quote\n- One | 2", "- One | 2"],
    ["Markdown", "quote\nBe **bold**.", "Be **bold**."],
    ["HTML", "quote\nUse <b> &amp; <i>.", "Use <b> &amp; <i>."],
  ])("keeps %s", (_, fileText, expectedText) => {
    expect(parseExternalFile(fileText).quotes).toMatchObject([{ text: expectedText }]);
  });

  it.each([
    ["1,340", "p. 1340"],
    ["12.0", "p. 12"],
    ["１２", "p. 12"],
    ["Act 3", "Act 3"],
    ["#N/A", undefined],
    ["#VALEUR!", undefined],
    ["Null", undefined],
  ])("reads the page %s as %s", (page, expectedLocation) => {
    expect(parseExternalFile(`quote;page\nOne.;${page}`).quotes[0].sourceLocation).toBe(
      expectedLocation,
    );
  });

  it.each(["N/A", "#N/A", "null", "NaN", "-", "#REF!"])(
    "reads the placeholder %s as no author or source",
    (value) => {
      expect(parseExternalFile(`quote,author,book\nOne.,${value},${value}`).quotes).toMatchObject([
        { author: undefined, source: undefined },
      ]);
    },
  );

  it("keeps names that resemble placeholders", () => {
    expect(parseExternalFile("quote,author,book\nOne.,Nan,1984").quotes).toMatchObject([
      { author: "Nan", source: "1984" },
    ]);
  });

  it("joins several note columns", () => {
    const { quotes } = parseExternalFile("quote,note,comment\nOne.,First,Second");
    expect(quotes[0].reflectionBodies).toEqual(["First\n\nSecond"]);
  });

  it("reports a row without text by its spreadsheet row number", () => {
    expect(parseExternalFile("My list\n\nquote,book\n,Emma").invalid).toEqual([
      { label: "Row 4, Emma", reason: "Has no quote text." },
    ]);
  });

  it("rejects a row that an unquoted separator split", () => {
    expect(parseExternalFile("quote,author\nOne, two.,Ann")).toMatchObject({
      quotes: [],
      invalid: [{ label: "Row 2", reason: expect.stringMatching(/more cells/) }],
    });
  });

  it("skips a totals row", () => {
    expect(parseExternalFile("quote,likes\nOne.,4\nTotal,4").quotes).toMatchObject([
      { text: "One." },
    ]);
  });
});

describe("Goodreads CSV", () => {
  it.each([
    ["One <br/>two<BR><br />three", "One\ntwo\n\nthree"],
    ["<I>One</I> <b>two</b>", "One two"],
    ["One &amp; two&#8217;s &lt;i&gt;", "One & two’s <i>"],
    ["If x <a and y> b, or <50", "If x <a and y> b, or <50"],
  ])("converts %s to text", (html, text) => {
    expect(parseExternalFile(`Goodreads Quote Id,Author,Quote\n1,Ann,"${html}"`)).toMatchObject({
      format: "goodreads",
      quotes: [{ text }],
    });
  });
});

describe("a user's own columns", () => {
  it("are recognized under everyday names", () => {
    const fileText = "Quote,Who said it?,Books,My notes,Page #,Fav\nOne.,Ann,Emma,Mine,12,x";
    expect(parseExternalFile(fileText).quotes).toMatchObject([
      {
        author: "Ann",
        source: "Emma",
        reflectionBodies: ["Mine"],
        sourceLocation: "p. 12",
        isFavorite: true,
      },
    ]);
  });

  it.each(["Quote,Mood,\nOne.,calm,", '[{"quote": "One.", "Mood": "calm"}]'])(
    "are reported when unknown, in %j",
    (fileText) => {
      expect(parseExternalFile(fileText).omissions).toMatchObject([{ label: "Column “Mood”" }]);
    },
  );

  it("can hold tags as hashtags", () => {
    expect(parseExternalFile("Quote,Tags\nOne.,#life #C#").quotes[0].tagNames).toEqual([
      "life",
      "C#",
    ]);
  });
});
