import { AmbiguousDateOrderError, ImportFileError } from "@/services/import/ImportFileError";
import { previewImport } from "@/services/import/previewImport";
import { createPickedFile } from "@/test/fakeFileTransfer";
import { createQuote, createReflection, createTag } from "@/test/factories";
import { createExportText, previewText } from "./importHelpers";

describe("a readable file", () => {
  it("counts the records of an export", async () => {
    const text = createExportText({
      quotes: [createQuote(), createQuote()],
      tags: [createTag()],
      reflections: [createReflection()],
    });
    expect(await previewText(text)).toMatchObject({
      formatName: "Keepline export",
      quoteCount: 2,
      tagCount: 1,
      reflectionCount: 1,
    });
  });

  it("counts the quotes, notes and distinct tags of a spreadsheet", async () => {
    const preview = await previewText("Quote,Tags,Note\nOne,Hope,Mine\nTwo,hope,\n");
    expect(preview).toMatchObject({
      formatName: "Spreadsheet",
      quoteCount: 2,
      tagCount: 1,
      reflectionCount: 1,
    });
  });

  it("returns the first three quotes as samples", async () => {
    const { sampleQuotes } = await previewText("Quote\nOne\nTwo\nThree\nFour\n");
    expect(sampleQuotes.map(({ text }) => text)).toEqual(["One", "Two", "Three"]);
  });

  it.each([
    ["a BOM", (text: string) => `\uFEFF${text}`],
    ["a Markdown fence", (text: string) => `\`\`\`json\n${text}\n\`\`\`\n`],
  ])("recognizes an export with %s", async (_, wrapText) => {
    const preview = await previewText(wrapText(createExportText({ quotes: [createQuote()] })));
    expect(preview).toMatchObject({ formatName: "Keepline export", quoteCount: 1 });
  });
});

describe("ambiguous dates", () => {
  const file = createPickedFile("Quote,Date\nOne,01/02/2024\n");

  it("rejects without dateOrder", async () => {
    await expect(previewImport(file)).rejects.toThrow(AmbiguousDateOrderError);
  });

  it("applies dateOrder", async () => {
    const { parsedFile } = await previewImport(file, { dateOrder: "dayFirst" });
    expect(parsedFile.quotes[0].createdAt).toMatch(/^2024-02-01/);
  });
});

describe("a refused file", () => {
  it("is not read when it is above 20 MB", async () => {
    const file = { name: "large.json", size: 20 * 1024 * 1024 + 1, readText: jest.fn() };
    await expect(previewImport(file)).rejects.toThrow("larger than 20 MB");
    expect(file.readText).not.toHaveBeenCalled();
  });

  it("reports a failed read as an ImportFileError", async () => {
    const file = { name: "a.csv", size: 1, readText: () => Promise.reject(new Error("EIO")) };
    await expect(previewImport(file)).rejects.toThrow(ImportFileError);
  });

  it.each([
    ["format is unknown", createExportText({ format: "recipes", quotes: [createQuote()] })],
    ["format is unknown", createExportText({ format: undefined, quotes: [createQuote()] })],
    ["newer version of Keepline", createExportText({ schemaVersion: 2 })],
    ["“schemaVersion” is not a number", createExportText({ schemaVersion: "next" })],
    ["“quotes” is not a list", createExportText({ quotes: {} })],
    ["incomplete", createExportText({ quotes: [createQuote(), createQuote()] }).slice(0, -30)],
  ])("names the cause: %s", async (expectedMessage, text) => {
    await expect(previewText(text)).rejects.toThrow(expectedMessage);
  });

  it.each(["latin1", "utf16le"] as const)(
    "asks for UTF-8 when an export is %s",
    async (encoding) => {
      const text = createExportText({ quotes: [createQuote({ text: "Café" })] });
      const file = createPickedFile(Buffer.from(text, encoding));
      await expect(previewImport(file)).rejects.toThrow("Save it as UTF-8");
    },
  );
});

describe("an invalid record", () => {
  it.each([
    [{ text: " " }, "Quote 2", "The quote can’t be empty."],
    [{ text: "Two", id: "2" }, "Quote 2, “Two”", "An id is missing or not valid."],
    [{ text: "Two", createdAt: "May" }, "Quote 2, “Two”", "A date is missing or not valid."],
    [
      { text: "Two", isFavorite: "yes" },
      "Quote 2, “Two”",
      "Its “isFavorite” is missing or not valid.",
    ],
  ])("is named with its fault: %j", async (fields, label, reason) => {
    const quotes = [createQuote(), { ...createQuote(), ...fields }];
    const preview = await previewText(createExportText({ quotes }));
    expect(preview).toMatchObject({ quoteCount: 1, invalid: [{ label, reason }] });
  });

  it("is reported when it is not an object", async () => {
    const { invalid } = await previewText(createExportText({ tags: [null] }));
    expect(invalid).toEqual([{ label: "Tag 1", reason: "It has none of the expected fields." }]);
  });

  it("is reported when another text has its id", async () => {
    const quote = createQuote();
    const { invalid } = await previewText(
      createExportText({ quotes: [quote, { ...quote, text: "Copy" }] }),
    );
    expect(invalid).toEqual([
      { label: "Quote, “Copy”", reason: "Another entry in the file has the same id." },
    ]);
  });
});
