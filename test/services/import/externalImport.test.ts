import type { Journal } from "@/services/journal/journal";
import {
  deleteQuotes,
  deleteReflection,
  eraseTombstones,
} from "@/services/journal/operations/deletion";
import { getQuoteFields, setFavorite, updateQuote } from "@/services/journal/operations/quotes";
import { deleteTag } from "@/services/journal/operations/tags";
import { compareNewestFirst } from "@/services/journal/recordOrder";
import { quoteSchema } from "@/services/journal/schemas/quote";
import { reflectionSchema } from "@/services/journal/schemas/reflection";
import { tagSchema } from "@/services/journal/schemas/tag";
import { EPOCH_TIMESTAMP } from "@/services/journal/timestamps";
import { createQuote, createTag } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import { importText } from "./importHelpers";

const PLAIN_CSV = "Quote,Author\nSlow is smooth.,Anon\n";
const FULL_CSV = "Quote,Author,Tags,Note,Favorite\nSlow is smooth.,Anon,craft,Mine,true\n";

async function createImportedJournal(...texts: string[]) {
  const context = await createTestJournal();
  for (const text of texts) await importText(context.journal, text);
  return { ...context, quote: context.records.listLiveQuotes()[0] };
}

function listTexts({ records }: Journal) {
  return records
    .listLiveQuotes()
    .sort(compareNewestFirst)
    .map(({ text }) => text);
}

function editFirstQuote(journal: Journal, text: string) {
  const [quote] = journal.records.listLiveQuotes();
  const baseValues = getQuoteFields(journal.records, quote);
  return updateQuote(journal, quote.id, { baseValues, values: { ...baseValues, text } });
}

describe("a first import", () => {
  it("counts quotes, and reflections and tags separately", async () => {
    const { journal } = await createTestJournal();
    expect(await importText(journal, FULL_CSV)).toMatchObject({
      countUnit: "quote",
      addedCount: 1,
      addedReflectionCount: 1,
      addedTagCount: 1,
    });
  });

  it("derives the same quote id in every release", async () => {
    expect((await createImportedJournal(PLAIN_CSV)).quote.id).toBe(
      "4790d8c6-1090-8058-9962-da6e751e6d14",
    );
  });

  it.each(["quote", "tag", "reflection"] as const)(
    "gives a %s the same id on two devices",
    async (type) => {
      const first = await createImportedJournal(FULL_CSV);
      const second = await createImportedJournal(FULL_CSV);
      expect(first.records.listStored(type)[0].data.id).toBe(
        second.records.listStored(type)[0].data.id,
      );
    },
  );

  it.each(["quote", "tag", "reflection"] as const)(
    "gives a %s the epoch as updatedAt",
    async (type) => {
      const { records } = await createImportedJournal(FULL_CSV);
      expect(records.listStored(type)[0].data.updatedAt).toBe(EPOCH_TIMESTAMP);
    },
  );

  it("keeps the original date", async () => {
    const { quote } = await createImportedJournal("Quote,Date\nOne,2019-05-06T07:08:09Z\n");
    expect(quote.createdAt).toBe("2019-05-06T07:08:09.000Z");
  });

  it("lists undated rows in file order", async () => {
    const { journal } = await createImportedJournal("Quote\nOne\nTwo\nThree\n");
    expect(listTexts(journal)).toEqual(["One", "Two", "Three"]);
  });

  it("keeps the notes of rows that differ only in quotation marks", async () => {
    const { records, quote } = await createImportedJournal("Quote,Note\nIt’s so,A\nIt's so,B\n");
    expect(records.getReflections(quote.id).map(({ body }) => body)).toEqual(["A", "B"]);
  });

  it("keeps words that differ only in an accent apart", async () => {
    const { journal } = await createImportedJournal("Quote\nschon\nschön\n");
    expect(listTexts(journal)).toEqual(["schon", "schön"]);
  });

  it.each([
    ["quote", quoteSchema],
    ["tag", tagSchema],
    ["reflection", reflectionSchema],
  ] as const)("writes a valid %s from values past the limits", async (type, schema) => {
    const cells = Array(5).fill("😀".repeat(10_001)).join();
    const { records } = await createImportedJournal(
      `Quote,Author,Source,Page,Tags,Note,Date\nOne,${cells},9999-12-31 23:59:59\n`,
    );
    const results = records.listStored(type).map(({ data }) => schema.safeParse(data).success);
    expect(new Set(results)).toEqual(new Set([true]));
  });
});

describe("a later import", () => {
  it("writes nothing for the same file", async () => {
    const { journal, storage } = await createImportedJournal(FULL_CSV);
    storage.remainingWriteCount = 0;
    expect(await importText(journal, FULL_CSV)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      skipped: [{ reason: "Already in your journal." }],
    });
  });

  it("adds only the new rows of a longer file", async () => {
    const { journal } = await createImportedJournal(PLAIN_CSV, `${PLAIN_CSV}Two,Anon\n`);
    expect(listTexts(journal)).toEqual(["Slow is smooth.", "Two"]);
  });

  it("adds a note that was written later", async () => {
    const { journal } = await createImportedJournal(PLAIN_CSV);
    expect(await importText(journal, FULL_CSV)).toMatchObject({
      updatedCount: 1,
      addedReflectionCount: 1,
    });
  });

  it("adds a star and a tag that were set later", async () => {
    const { records, quote } = await createImportedJournal(PLAIN_CSV, FULL_CSV);
    expect(getQuoteFields(records, quote)).toMatchObject({ isFavorite: true, tagNames: ["craft"] });
  });

  it("keeps an edited text", async () => {
    const { journal } = await createImportedJournal(PLAIN_CSV);
    await editFirstQuote(journal, "Edited");
    await importText(journal, PLAIN_CSV);
    expect(listTexts(journal)).toEqual(["Edited"]);
  });

  it("keeps a removed star removed", async () => {
    const { journal, records, quote } = await createImportedJournal(FULL_CSV);
    await setFavorite(journal, [quote.id], false);
    await importText(journal, FULL_CSV);
    expect(records.getLiveQuote(quote.id)?.isFavorite).toBe(false);
  });

  it("adds neither a deleted quote nor its new note", async () => {
    const { journal, records, quote } = await createImportedJournal(PLAIN_CSV);
    await deleteQuotes(journal, [quote.id]);
    await importText(journal, FULL_CSV);
    expect(records.listVisibleQuotes()).toEqual([]);
  });

  it("keeps a deleted note deleted", async () => {
    const { journal, records, quote } = await createImportedJournal(FULL_CSV);
    await deleteReflection(journal, records.getReflections(quote.id)[0].id);
    await importText(journal, FULL_CSV);
    expect(records.getReflections(quote.id)).toEqual([]);
  });

  it("keeps a deleted tag deleted", async () => {
    const { journal, records } = await createImportedJournal(FULL_CSV);
    await deleteTag(journal, "craft");
    await importText(journal, FULL_CSV);
    expect(records.getTagGroups()).toEqual([]);
  });

  it("gives a deleted tag's name only to new quotes", async () => {
    const { journal, records } = await createImportedJournal(FULL_CSV);
    await deleteTag(journal, "craft");
    await importText(journal, `${FULL_CSV}Two,Anon,craft,,\n`);
    const tagNames = records.listLiveQuotes().map(({ tagIds }) => records.getTagNames(tagIds));
    expect(tagNames).toEqual([[], ["craft"]]);
  });
});

describe("records that the user typed", () => {
  const typedQuote = createQuote({ text: "“slow  is smooth”" });

  it("matches a quote despite case, spacing, quotation marks and a missing author", async () => {
    const { journal } = await createTestJournal({ quotes: [typedQuote] });
    await importText(journal, PLAIN_CSV);
    expect(listTexts(journal)).toEqual([typedQuote.text]);
  });

  it("adds the file's note to the typed quote", async () => {
    const { journal, records } = await createTestJournal({ quotes: [typedQuote] });
    await importText(journal, FULL_CSV);
    expect(records.getReflections(typedQuote.id)).toMatchObject([{ body: "Mine" }]);
  });

  it("remembers the match after the quote is erased", async () => {
    const { journal } = await createTestJournal({ quotes: [typedQuote] });
    await importText(journal, PLAIN_CSV);
    await deleteQuotes(journal, [typedQuote.id]);
    await eraseTombstones(journal, [{ type: "quote", data: typedQuote }]);
    await importText(journal, PLAIN_CSV);
    expect(listTexts(journal)).toEqual([]);
  });

  it("adds the same short text by another author", async () => {
    const { journal } = await createTestJournal({ quotes: [{ ...typedQuote, author: "Seneca" }] });
    expect((await importText(journal, PLAIN_CSV)).addedCount).toBe(1);
  });

  it("matches the same long text under another spelling of the author", async () => {
    const text = "The mass of men lead lives of quiet desperation.";
    const { journal } = await createTestJournal({
      quotes: [createQuote({ text, author: "H. D. Thoreau" })],
    });
    const summary = await importText(journal, `Quote,Author\n${text},Henry David Thoreau\n`);
    expect(summary.addedCount).toBe(0);
  });

  it("uses a tag of the same name", async () => {
    const tag = createTag({ name: "CRAFT" });
    const { journal, records } = await createTestJournal({ tags: [tag] });
    await importText(journal, FULL_CSV);
    expect(records.listLiveQuotes()[0].tagIds).toEqual([tag.id]);
  });
});

describe("a highlight that was resized after an import", () => {
  function createClipping(text: string, location: string, day: number) {
    const metadata = `- Your Highlight at location ${location} | Added on Friday, ${day} July 2022 11:28:00`;
    return `Walden (Henry David Thoreau)\n${metadata}\n\n${text}\n==========\n`;
  }
  const firstFile = createClipping("Simplify", "10-10", 1);
  const extendedFile = firstFile + createClipping("Simplify, simplify.", "10-11", 8);

  it("replaces the earlier text", async () => {
    const { journal } = await createImportedJournal(firstFile, extendedFile);
    expect(listTexts(journal)).toEqual(["Simplify, simplify."]);
  });

  it("replaces the earlier text in a document whose author is a placeholder", async () => {
    const files = [firstFile, extendedFile].map((text) =>
      text.replaceAll("Henry David Thoreau", "1854"),
    );
    const { journal } = await createImportedJournal(...files);
    expect(listTexts(journal)).toEqual(["Simplify, simplify."]);
  });

  it("is not assumed from one word that the earlier text contains", async () => {
    const text = "Our life is frittered away by detail.";
    const { journal } = await createImportedJournal(
      createClipping(text, "10-14", 1),
      createClipping("is", "14-14", 8),
    );
    expect(listTexts(journal)).toContain(text);
  });

  it("follows a resize back to the first text", async () => {
    const shortenedFile = extendedFile + createClipping("Simplify", "10-10", 15);
    const { journal } = await createImportedJournal(firstFile, extendedFile, shortenedFile);
    expect(listTexts(journal)).toEqual(["Simplify"]);
  });

  it("is not undone by the older file", async () => {
    const { journal } = await createImportedJournal(extendedFile, firstFile);
    expect(listTexts(journal)).toEqual(["Simplify, simplify."]);
  });

  it("keeps the user's edit", async () => {
    const { journal } = await createImportedJournal(firstFile);
    await editFirstQuote(journal, "Simplify,");
    await importText(journal, extendedFile);
    expect(listTexts(journal)).toEqual(["Simplify,"]);
  });

  it("stays deleted", async () => {
    const { journal, quote } = await createImportedJournal(firstFile);
    await deleteQuotes(journal, [quote.id]);
    await importText(journal, extendedFile);
    expect(listTexts(journal)).toEqual([]);
  });

  it("is not confused with the same words at another location", async () => {
    const otherFile = createClipping("Simplify, simplify.", "90-91", 8);
    const { journal } = await createImportedJournal(firstFile, otherFile);
    expect(listTexts(journal)).toEqual(["Simplify, simplify.", "Simplify"]);
  });
});
