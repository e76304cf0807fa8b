import { type Entry, QuoteCollector } from "@/services/import/external/QuoteCollector";

function collectEntries(...entries: Partial<Entry>[]) {
  const collector = new QuoteCollector("kindle");
  for (const entry of entries) {
    collector.addEntry({
      number: 88,
      text: "One.",
      source: "Middlemarch",
      dateText: "",
      isFavorite: false,
      tagNames: [],
      reflectionBodies: [],
      ...entry,
    });
  }
  return collector.file;
}

describe("QuoteCollector", () => {
  it("counts the quote limit in code points", () => {
    expect(collectEntries({ text: "😀".repeat(5000) }).quotes).toHaveLength(1);
  });

  it("rejects a quote past the limit", () => {
    expect(collectEntries({ text: "a".repeat(5001) })).toMatchObject({
      quotes: [],
      invalid: [{ label: "Clipping 88, Middlemarch", reason: "Longer than 5,000 characters." }],
    });
  });

  it.each([
    ["author", 200],
    ["source", 300],
    ["sourceLocation", 50],
  ])("truncates and reports a long %s", (field, maxLength) => {
    const value = "a".repeat(maxLength + 1);
    expect(collectEntries({ [field]: value })).toMatchObject({
      quotes: [{ [field]: "a".repeat(maxLength) }],
      omissions: [{ reason: expect.stringContaining(value) }],
    });
  });

  it("truncates and reports a long tag", () => {
    expect(collectEntries({ tagNames: ["a".repeat(41)] })).toMatchObject({
      quotes: [{ tagNames: ["a".repeat(40)] }],
      omissions: [{ reason: expect.stringContaining("tag shortened to 40 characters") }],
    });
  });

  it("splits a long note without losing text", () => {
    const { quotes } = collectEntries({ reflectionBodies: ["a".repeat(20_001)] });
    expect(quotes[0].reflectionBodies.map((body) => body.length)).toEqual([10_000, 10_000, 1]);
  });

  it("merges the notes, tags and star of a repeat", () => {
    const file = collectEntries(
      { tagNames: ["Hope"], reflectionBodies: ["First"] },
      {
        source: "MIDDLEMARCH",
        tagNames: ["hope", "love"],
        reflectionBodies: ["First", "Second"],
        isFavorite: true,
      },
    );
    expect(file).toMatchObject({
      quotes: [
        { tagNames: ["Hope", "love"], reflectionBodies: ["First", "Second"], isFavorite: true },
      ],
      skipped: [{ reason: "Appears more than once in the file." }],
    });
  });

  it("distinguishes texts that differ only at the start", () => {
    const [first, second] = ["One", "Two"].map((word) => `${word}${" and so on".repeat(10)}`);
    const { quotes } = collectEntries(...[first, second, second, first].map((text) => ({ text })));
    expect(quotes.map((quote) => quote.text)).toEqual([first, second]);
  });

  it("keeps the same text once for each author", () => {
    const { quotes } = collectEntries({ author: "Ann" }, { author: "Bo" }, { author: "Bo" });
    expect(quotes.map((quote) => quote.author)).toEqual(["Ann", "Bo"]);
  });
});
