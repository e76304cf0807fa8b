import type { JournalRecord } from "@/types/records";
import { buildRecords } from "./buildRecords";
import sampleQuotes from "./sampleQuotes.json";

/** Returns 18 months of public-domain quotes. The reflections and page numbers are invented. */
export function createSampleRecords(now: Date): JournalRecord[] {
  return buildRecords(sampleQuotes, now);
}
