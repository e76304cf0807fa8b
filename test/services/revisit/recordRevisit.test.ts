import { recordRevisit } from "@/services/revisit/recordRevisit";
import { createQuote, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

const FIVE_MINUTES_MS = 300_000;
const quote = createQuote();

it("counts a revisit and marks the record dirty without changing updatedAt", async () => {
  const { journal, reloadRecords } = await createTestJournal();
  await journal.runWrite((writer) =>
    writer.writeRecords([{ type: "quote", data: quote, isDirty: false }]),
  );
  await recordRevisit(journal, quote.id);
  expect((await reloadRecords()).getStored("quote", quote.id)).toEqual({
    type: "quote",
    data: { ...quote, revisitCount: 1, lastRevisitedAt: NOW.toISOString() },
    isDirty: true,
  });
});

it.each([
  [FIVE_MINUTES_MS - 1, 1],
  [FIVE_MINUTES_MS, 2],
])("counts two views that are %i ms apart as %i", async (intervalMs, expectedCount) => {
  const { journal, records, advanceClock } = await createTestJournal({ quotes: [quote] });
  await recordRevisit(journal, quote.id);
  advanceClock(intervalMs);
  await recordRevisit(journal, quote.id);
  expect(records.getLiveQuote(quote.id)?.revisitCount).toBe(expectedCount);
});

it("counts concurrent views once", async () => {
  const { journal, records } = await createTestJournal({ quotes: [quote] });
  await Promise.all([recordRevisit(journal, quote.id), recordRevisit(journal, quote.id)]);
  expect(records.getLiveQuote(quote.id)?.revisitCount).toBe(1);
});

it("ignores a deleted quote", async () => {
  const tombstone = createQuote({ deletedAt: NOW.toISOString() });
  const { journal, records } = await createTestJournal({ quotes: [tombstone] });
  await recordRevisit(journal, tombstone.id);
  expect(records.getStored("quote", tombstone.id)?.data).toEqual(tombstone);
});
