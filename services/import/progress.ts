import type { JournalWriter } from "@/services/journal/journal";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import type { JournalRecord } from "@/types/records";

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns the listener for a step that moves `onProgress` from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + (end - start) * fraction);
}

/** Stores each stage before the next, so that no record is stored before one that it refers to. */
export async function saveInStages(
  writer: JournalWriter,
  stages: JournalRecord[][],
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = stages.reduce((sum, records) => sum + records.length, 0);
  let savedCount = 0;
  for (const records of stages) {
    await writer.saveRecords(records, (fraction) => {
      onProgress((savedCount + fraction * records.length) / totalCount);
      return yieldToEventLoop();
    });
    savedCount += records.length;
  }
}
