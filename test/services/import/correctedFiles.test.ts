import { randomUUID } from "node:crypto";
import { SKIP_REASONS } from "@/services/import/entryReports";
import { deriveContentId } from "@/services/import/externalMerge/contentId";
import { createQuote } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import { createExportText, importText } from "./importHelpers";

it("fills the author that an earlier import of a spreadsheet lacked", async () => {
  const { journal, records } = await createTestJournal();
  await importText(journal, "Quote,Sage\nSlow is smooth.,Anon");
  await importText(journal, "Quote,Author\nSlow is smooth.,Anon");
  expect(records.listLiveQuotes()).toMatchObject([{ author: "Anon" }]);
});

it("reports an author that was edited in an export without a later updatedAt", async () => {
  const quote = createQuote();
  const { journal } = await createTestJournal({ quotes: [quote] });
  const { skipped } = await importText(
    journal,
    createExportText({ quotes: [{ ...quote, author: "Anon" }] }),
  );
  expect(skipped).toMatchObject([{ reason: SKIP_REASONS.notNewer }]);
});

it.each([
  [{ text: "Be **bold**.", source: "Walden" }, "Highlight,Book Title\nBe **bold**.,Walden"],
  [{ text: "Be bold.", source: "N/A" }, "Quote,Book\nBe bold.,N/A"],
])("recognizes an edited quote that was imported as %j", async (content, fileText) => {
  const quote = createQuote({ id: deriveContentId(content), text: "Reworded." });
  const { journal, records } = await createTestJournal({ quotes: [quote] });
  await importText(journal, fileText);
  expect(records.listLiveQuotes()).toMatchObject([{ text: "Reworded." }]);
});

it("recognizes an edited quote whose author an earlier import lacked", async () => {
  const id = deriveContentId({ text: "Slow is smooth." });
  const quote = createQuote({ id, text: "Reworded.", editIds: [id, randomUUID()] });
  const { journal, records } = await createTestJournal({ quotes: [quote] });
  await importText(journal, "Quote,Author\nSlow is smooth.,Anon");
  expect(records.listLiveQuotes()).toMatchObject([{ text: "Reworded." }]);
});

describe("a Readwise highlight with Markdown", () => {
  function createReadwiseText(highlight: string) {
    return `Highlight,Book Title,Location Type,Location\n${highlight},Walden,page,7`;
  }

  it("follows each extension", async () => {
    const { journal, records } = await createTestJournal();
    for (const highlight of ["Be **bold**", "Be **bold** now", "Be **bold** now and then"]) {
      await importText(journal, createReadwiseText(highlight));
    }
    expect(records.listLiveQuotes()).toMatchObject([{ text: "Be bold now and then" }]);
  });

  it("extends a quote that is stored with its Markdown", async () => {
    const content = { text: "Be **bold**", author: undefined, source: "Walden" };
    const id = deriveContentId(content);
    const quote = createQuote({ ...content, id, editIds: [id], sourceLocation: "p. 7" });
    const { journal, records } = await createTestJournal({ quotes: [quote] });
    await importText(journal, createReadwiseText("Be **bold** now and then"));
    expect(records.listLiveQuotes()).toMatchObject([{ text: "Be bold now and then" }]);
  });
});
