import { deriveId } from "@/services/journal/deriveId";
import { EPOCH_TIMESTAMP, formatEntryDate } from "@/services/journal/timestamps";
import type { Quote, Reflection } from "@/types/records";

/** Returns a reflection per body, dated as `quote`. Ids are derived, so a second import adds none. */
export function createNoteReflections(quote: Quote, bodies: string[]): Reflection[] {
  const occurrenceCounts = new Map<string, number>();
  return bodies.map((body, index) => {
    // The parts of a long note can be equal.
    const occurrenceCount = (occurrenceCounts.get(body) ?? 0) + 1;
    occurrenceCounts.set(body, occurrenceCount);
    const id = deriveId("note", quote.id, body, String(occurrenceCount));
    const quoteTime = Date.parse(quote.createdAt);
    return {
      id,
      quoteId: quote.id,
      body,
      entryDate: formatEntryDate(new Date(quoteTime)),
      origin: "migratedNote",
      // The timeline is newest first, so this lists the bodies in their given order.
      createdAt: new Date(quoteTime - index).toISOString(),
      updatedAt: EPOCH_TIMESTAMP,
      editIds: [id],
    };
  });
}
