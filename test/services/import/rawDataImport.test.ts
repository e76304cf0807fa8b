import { getBucketIndex } from "@/services/storage/buckets";
import { createRawDataFiles } from "@/services/storage/rawData";
import { BUCKET_KEYS } from "@/services/storage/storageKeys";
import { createQuote, createReflection, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import { importText } from "./importHelpers";

// The ids are fixed, so that each record is in its own bucket.
const quote = createQuote({ id: "00000000-0000-4000-8000-000000000001" });
const reflection = createReflection({
  id: "00000000-0000-4000-8000-000000000002",
  quoteId: quote.id,
});
const tombstone = createQuote({
  id: "00000000-0000-4000-8000-000000000003",
  deletedAt: NOW.toISOString(),
});

async function importRawData(quoteBucketValue?: string) {
  const { storage } = await createTestJournal({
    quotes: [quote, tombstone],
    reflections: [reflection],
  });
  if (quoteBucketValue) storage.values.set(BUCKET_KEYS[getBucketIndex(quote.id)], quoteBucketValue);
  const { journal, records } = await createTestJournal();
  return { records, summary: await importText(journal, (await createRawDataFiles(storage))[0]) };
}

it("imports only the live records", async () => {
  const { records } = await importRawData();
  expect(records.listStored("quote").map(({ data }) => data)).toEqual([quote]);
  expect(records.getReflections(quote.id)).toEqual([reflection]);
});

it("reports a corrupt bucket", async () => {
  const { summary } = await importRawData('{"schemaVersion":1,"cont');
  expect(summary.invalid).toMatchObject([{ reason: expect.stringContaining("damaged") }]);
});

it("recovers a reflection whose quote is in a corrupt bucket", async () => {
  const { records } = await importRawData("corrupt");
  expect(records.getReflections(quote.id)).toEqual([reflection]);
});

it("refuses a bucket with a newer schemaVersion", async () => {
  await expect(importRawData('{"schemaVersion":2,"content":[]}')).rejects.toThrow("newer version");
});
