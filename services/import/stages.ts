import type { JournalWriter } from "@/services/journal/journal";
import { createThrottledYield } from "@/services/yieldToEventLoop";
import type { JournalRecord } from "@/types/records";
import type { ProgressListener } from "./progress";

/**
 * Returns two stages that store each quote before its `children`. Quotes without children wait for
 * the second stage, because it writes the buckets of the first one again.
 */
export function createQuoteStages(
  quotes: JournalRecord<"quote">[],
  children: JournalRecord<"reflection" | "interpretation">[],
): JournalRecord[][] {
  const parentIds = new Set(children.map(({ data }) => data.quoteId));
  const parents: JournalRecord[] = [];
  const otherRecords: JournalRecord[] = [...children];
  quotes.forEach((quote) => (parentIds.has(quote.data.id) ? parents : otherRecords).push(quote));
  return [parents, otherRecords];
}

/** Stores each stage before the next, so that no record is stored before one that it refers to. */
export async function saveInStages(
  writer: JournalWriter,
  stages: JournalRecord[][],
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = stages.reduce((sum, records) => sum + records.length, 0);
  const yieldIfDue = createThrottledYield();
  let savedCount = 0;
  for (const records of stages) {
    await writer.saveRecords(records, (fraction) => {
      onProgress((savedCount + fraction * records.length) / totalCount);
      return yieldIfDue();
    });
    savedCount += records.length;
  }
}
