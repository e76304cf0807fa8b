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
