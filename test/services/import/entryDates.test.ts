import { millisecondsInMinute } from "date-fns/constants";
import { compareNewestFirst } from "@/services/journal/recordOrder";
import { NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import { importText } from "./importHelpers";

it("replaces a future date with the time of the import", async () => {
  const { journal, records } = await createTestJournal();
  await importText(journal, "Quote,Date\nOne,2099-01-01");
  expect(records.listLiveQuotes()[0].createdAt).toBe(NOW.toISOString());
});

it("lists a second file first although it shares a quote with the first", async () => {
  const { journal, records, advanceClock } = await createTestJournal();
  await importText(journal, "Quote\nShared\nOld");
  advanceClock(millisecondsInMinute);
  await importText(journal, "Quote\nFirst\nShared\nLast");

  const texts = records
    .listLiveQuotes()
    .sort(compareNewestFirst)
    .map(({ text }) => text);
  expect(texts).toEqual(["First", "Last", "Shared", "Old"]);
});
