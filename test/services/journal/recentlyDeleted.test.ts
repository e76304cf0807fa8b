import { addHours } from "date-fns/addHours";
import {
  deleteQuotes,
  deleteReflection,
  eraseTombstones,
} from "@/services/journal/operations/deletion";
import { countRemainingDays, listRecentlyDeleted } from "@/services/journal/recentlyDeleted";
import { createQuote, createReflection, NOW } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

const quote = createQuote();
const reflections = [1, 2].map(() => createReflection({ quoteId: quote.id }));
const initialRecords = { quotes: [quote, createQuote()], reflections };

it("lists a deleted quote and its reflections as one item", async () => {
  const { journal, records } = await createTestJournal(initialRecords);
  await deleteQuotes(journal, [quote.id]);
  expect(listRecentlyDeleted(records)).toMatchObject([
    { record: { data: { id: quote.id } }, reflectionCount: 2 },
  ]);
});

it("lists a reflection that was deleted earlier as a separate item, after the quote", async () => {
  const { journal, records, advanceClock } = await createTestJournal(initialRecords);
  await deleteReflection(journal, reflections[0].id);
  advanceClock(1_000);
  await deleteQuotes(journal, [quote.id]);
  expect(listRecentlyDeleted(records)).toMatchObject([
    { record: { data: { id: quote.id } }, reflectionCount: 1 },
    { record: { data: { id: reflections[0].id } } },
  ]);
});

it("omits erased records", async () => {
  const { journal, records } = await createTestJournal(initialRecords);
  await eraseTombstones(journal, await deleteQuotes(journal, [quote.id]));
  expect(listRecentlyDeleted(records)).toEqual([]);
});

it.each([
  [30, 0],
  [30, 23],
  [29, 24],
  [1, 30 * 24 - 1],
  [0, 30 * 24],
  [0, 90 * 24],
])("counts %i remaining days %i hours after the deletion", async (expectedCount, hourCount) => {
  const { journal, records } = await createTestJournal(initialRecords);
  await deleteQuotes(journal, [quote.id]);
  const [item] = listRecentlyDeleted(records);
  expect(countRemainingDays(item, addHours(NOW, hourCount))).toBe(expectedCount);
});
