import { MAX_AUTHOR_LENGTH } from "@/constants/limits";
import { generateRecords } from "@/dev/samples/generateRecords";
import type { QuoteText } from "@/dev/samples/quoteTexts";
import { NOW } from "@/test/factories";
import type { Quote } from "@/types/records";
import { selectData } from "./selectData";

const OPTIONS = { quoteCount: 3, seed: 1, now: NOW };

it("returns equal records for an equal seed", () => {
  expect(generateRecords(OPTIONS)).toEqual(generateRecords(OPTIONS));
});

it("returns other records for another seed", () => {
  expect(generateRecords({ ...OPTIONS, seed: 2 })).not.toEqual(generateRecords(OPTIONS));
});

describe("a large library", () => {
  const quoteCount = 7_000;
  const records = generateRecords({ ...OPTIONS, quoteCount });
  const quotes = selectData(records, "quote");
  const getShare = (predicate: (quote: Quote) => boolean) =>
    quotes.filter(predicate).length / quoteCount;

  it("has quoteCount quotes", () => {
    expect(quotes).toHaveLength(quoteCount);
  });

  it("stops at 600 tags", () => {
    expect(selectData(records, "tag")).toHaveLength(600);
  });

  it("has about one reflection per three quotes", () => {
    expect(selectData(records, "reflection").length / quoteCount).toBeCloseTo(1 / 3, 1);
  });

  it("averages about 200 characters per quote", () => {
    const meanLength = quotes.reduce((sum, { text }) => sum + text.length, 0) / quoteCount;

    expect(Math.abs(meanLength - 200)).toBeLessThan(10);
  });

  it("has quotes longer than 1,000 characters", () => {
    expect(getShare(({ text }) => text.length > 1_000)).toBeGreaterThan(0);
  });

  it.each([/“/, /—/, /[éèáöüíôå]/])("has a minority of quotes that match %s", (pattern) => {
    const share = getShare(({ text }) => pattern.test(text));

    expect(share).toBeGreaterThan(0.02);
    expect(share).toBeLessThan(0.2);
  });
});

describe("with texts", () => {
  const generateQuotes = (texts: QuoteText[]) =>
    selectData(generateRecords({ ...OPTIONS, texts }), "quote");

  it("repeats the rows in order", () => {
    const firstRow = { text: "First", author: "Thoreau", source: "Walden" };
    const secondRow = { text: "Second" };

    expect(generateQuotes([firstRow, secondRow])).toMatchObject([firstRow, secondRow, firstRow]);
  });

  it("truncates a field to its limit", () => {
    const [quote] = generateQuotes([{ text: "First", author: "a".repeat(MAX_AUTHOR_LENGTH + 1) }]);

    expect(quote.author).toHaveLength(MAX_AUTHOR_LENGTH);
  });

  it("omits an empty source", () => {
    expect(generateQuotes([{ text: "First", source: "" }])[0].source).toBeUndefined();
  });

  it("throws when every row is blank", () => {
    expect(() => generateQuotes([{ text: " " }])).toThrow("texts must contain a row");
  });
});
