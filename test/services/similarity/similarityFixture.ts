import { createModelAvailabilityStore } from "@/services/interpretation/modelAvailability";
import { loadJournal, type JournalServices } from "@/services/journal/journal";
import { createSimilarQuotes } from "@/services/similarity/similarQuotes";
import { createQuote } from "@/test/factories";
import { createFakeAppLifecycle } from "@/test/fakeAppLifecycle";
import { FakeLocalModel } from "@/test/fakeLocalModel";
import { createTestJournal } from "@/test/testJournal";
import type { Quote } from "@/types/records";

/**
 * Embeds a text such as "en30" as the English unit vector at 30 degrees. Such texts share no word,
 * so only embeddings can rank them. Other texts have no embedding.
 */
export class AngleModel extends FakeLocalModel {
  revision = 1;

  override async embedText(text: string) {
    const [, language, degrees] = /^([a-z]{2})(\d+)$/.exec(text) ?? [];
    if (!language) return undefined;
    const radians = (Number(degrees) * Math.PI) / 180;
    return { language, revision: this.revision, vector: [Math.cos(radians), Math.sin(radians)] };
  }
}

/** Returns quotes 5 degrees apart: the larger the index, the less similar to the first. */
export function createAngleQuotes(count: number) {
  return Array.from({ length: count }, (_, index) => createQuote({ text: `en${index * 5}` }));
}

/** Requires fake timers. */
export function finishBackgroundWork() {
  return jest.runAllTimersAsync();
}

/** Creates the services as an app launch does, without starting background embedding. */
export async function loadFixture(services: JournalServices, localModel = new AngleModel()) {
  const journal = await loadJournal(services);
  const appLifecycle = createFakeAppLifecycle();
  const modelAvailability = createModelAvailabilityStore({ localModel, appLifecycle });
  await modelAvailability.refreshAvailability();
  return {
    journal,
    localModel,
    modelAvailability,
    embedSpy: jest.spyOn(localModel, "embedText"),
    similarQuotes: createSimilarQuotes({ ...services, journal, localModel, modelAvailability }),
  };
}

export async function createFixture(quotes: Quote[], localModel = new AngleModel()) {
  const { services, storage } = await createTestJournal({ quotes });
  return { services, storage, ...(await loadFixture(services, localModel)) };
}

export async function startEmbedding({ similarQuotes }) {
  similarQuotes.start();
  await finishBackgroundWork();
}

export async function createEmbeddedFixture(quotes: Quote[]) {
  const fixture = await createFixture(quotes);
  await startEmbedding(fixture);
  fixture.embedSpy.mockClear();
  return fixture;
}
