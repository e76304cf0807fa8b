import { createSeededRandom } from "@/dev/samples/seededRandom";
import { createRevisitStore } from "@/services/revisit/revisitStore";
import { LocalSimilarity } from "@/services/similarity/LocalSimilarity";
import { createTestJournal } from "@/test/testJournal";
import type { Quote } from "@/types/records";
import type { RevisitMode } from "@/types/settings";

/** Returns a store that shows `quotes[0]`, with local scoring and a seeded random source. */
export async function createRevisitFixture(initialMode: RevisitMode, quotes: Quote[]) {
  const { journal, storage, services } = await createTestJournal({ quotes: quotes.slice(0, 1) });
  const similarity = new LocalSimilarity(journal);
  const store = createRevisitStore({
    journal,
    initialMode,
    getNow: services.getNow,
    getRandom: createSeededRandom(1),
    similarQuotes: {
      async findMostSimilarId(quoteId, excludedIds) {
        await similarity.prepareIndex();
        return similarity.findSimilarIds(quoteId, 1, excludedIds)[0];
      },
    },
  });
  // One write per quote, so that the journal's order does not depend on the random ids.
  for (const data of quotes.slice(1)) {
    await journal.runWrite((writer) => writer.saveRecords([{ type: "quote", data }]));
  }

  const getCurrentIndex = () => quotes.findIndex(({ id }) => id === store.getState().currentId);

  /** Returns the index in `quotes` of each quote that is shown. */
  async function showNextQuotes(count: number) {
    const indexes: number[] = [];
    while (indexes.length < count) {
      await store.showNext();
      indexes.push(getCurrentIndex());
    }
    return indexes;
  }

  return { journal, storage, store, getCurrentIndex, showNextQuotes };
}
