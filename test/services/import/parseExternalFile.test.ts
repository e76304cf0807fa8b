import { ImportFileError } from "@/services/import/ImportFileError";
import { parseExternalFile, parseExternalFileAsync } from "@/services/import/parseExternalFile";

const LARGE_FILE = `quote,author\n${Array.from({ length: 1200 }, (_, index) => `Quote ${index},Ann`).join("\n")}`;

describe("parseExternalFile", () => {
  it.each([
    ["an empty file", "\uFEFF \r\n", /is empty/],
    ["Windows-1252 text", Buffer.from("quote\ncaf\xE9 noir", "latin1").toString(), /UTF-8/],
    ["UTF-16 text", Buffer.from("quote\nhello", "utf16le").toString(), /UTF-8/],
    ["prose", "Dear diary\nToday it rained.", /doesn’t recognize/],
    ["a table without a quote column", "name,age\nAnn,31\n", /no quote column/],
    ["a Goodreads library", "Book Id,Title,Exclusive Shelf\n1,Emma,read", /My Quotes/],
    ["truncated JSON", '[{"quote": "One"}, {"quo', /JSON file is broken/],
    ["JSON with a comment", '// mine\n[{"quote": "One"}]', /JSON file is broken/],
    ["JSON without quotes", '{"name": "Ann"}', /has no quotes/],
    ["an unclosed quotation mark", 'quote,author\nOne,Ann\n"Two,Bo\nThree,Cy', /^Row 3 has a quot/],
    ["a workbook", "PK\u0003\u0004\0\uFFFD", /workbook/],
    ["a field that a later row closes", 'quote,author\n"One,Ann\n"Two",Bo', /^Row 2 has a quot/],
  ])("rejects %s with its cause", (_, fileText, expectedMessage) => {
    expect(() => parseExternalFile(fileText)).toThrow(ImportFileError);
    expect(() => parseExternalFile(fileText)).toThrow(expectedMessage);
  });
});

describe("a UTF-8 file with an unreadable character in one entry", () => {
  const READABLE_TEXT = "Все счастливые семьи похожи друг на друга.";
  const METADATA = "- Your Highlight on Location 1-2 | Added on Friday, 1 January 2021 9:00:00";

  it.each([
    ["text", `quote\n${READABLE_TEXT}\nArti\uFFFDcial`],
    ["author", `quote,author\n${READABLE_TEXT},\nOne.,Ren\uFFFDe`],
    ["note", JSON.stringify([{ quote: READABLE_TEXT }, { quote: "One.", note: "\uFFFD" }])],
    [
      "Kindle title",
      `Anna\n${METADATA}\n\n${READABLE_TEXT}\n==========\n\uFFFD\n${METADATA}\n\nOne.`,
    ],
  ])("reports only the entry whose %s has it", (_, fileText) => {
    expect(parseExternalFile(fileText)).toMatchObject({
      quotes: [{ text: READABLE_TEXT }],
      invalid: [{ reason: expect.stringMatching(/unreadable characters.*UTF-8/) }],
    });
  });
});

describe("parseExternalFileAsync", () => {
  it("returns the result of the synchronous parser", async () => {
    expect(await parseExternalFileAsync(LARGE_FILE)).toEqual(parseExternalFile(LARGE_FILE));
  });

  it("reports progress that rises to 1", async () => {
    const fractions: number[] = [];
    await parseExternalFileAsync(LARGE_FILE, {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it("lets timers run before it finishes", async () => {
    const callback = jest.fn();
    setTimeout(callback, 0);
    await parseExternalFileAsync(LARGE_FILE);
    expect(callback).toHaveBeenCalled();
  });

  it("rejects an unreadable file", async () => {
    await expect(parseExternalFileAsync("")).rejects.toThrow(ImportFileError);
  });
});
