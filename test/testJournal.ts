import { randomUUID } from "node:crypto";
import { loadJournal } from "@/services/journal/journal";
import { wrapRecords } from "@/services/journal/recordVersions";
import type { AIInterpretation, Quote, Reflection, Tag } from "@/types/records";
import { NOW } from "./factories";
import { MemoryStorage } from "./memoryStorage";

export interface InitialRecords {
  quotes?: Quote[];
  tags?: Tag[];
  reflections?: Reflection[];
  interpretations?: AIInterpretation[];
}

/** Returns a journal on in-memory storage, with a clock that moves only by `advanceClock`. */
export async function createTestJournal(initialRecords: InitialRecords = {}) {
  const { quotes = [], tags = [], reflections = [], interpretations = [] } = initialRecords;
  let nowMs = NOW.getTime();
  const storage = new MemoryStorage();
  const services = { storage, getNow: () => new Date(nowMs), generateId: () => randomUUID() };
  const journal = await loadJournal(services);
  await journal.runWrite((writer) =>
    writer.saveRecords([
      ...wrapRecords("quote", quotes),
      ...wrapRecords("tag", tags),
      ...wrapRecords("reflection", reflections),
      ...wrapRecords("interpretation", interpretations),
    ]),
  );

  return {
    journal,
    records: journal.records,
    storage,
    services,
    advanceClock(durationMs: number) {
      nowMs += durationMs;
    },
    /** Returns the records that a relaunch would find. */
    reloadRecords: async () => (await loadJournal(services)).records,
  };
}
