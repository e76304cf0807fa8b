import { createSeededRandom } from "@/dev/samples/seededRandom";
import { getQuoteFields, updateQuote } from "@/services/journal/operations/quotes";
import { loadSettingsStore } from "@/services/settings/settingsStore";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import type { QuoteFields } from "@/types/forms";
import type { Quote } from "@/types/records";
import { createFakeAppLifecycle } from "./fakeAppLifecycle";
import { FakeNotificationScheduler } from "./fakeNotificationScheduler";
import { FakeWidgetHost } from "./fakeWidgetHost";
import { createTestJournal } from "./testJournal";

/** Returns the dependencies of the widget and reminder services, on a journal of `quotes`. */
export async function createTimelineServices(quotes: Quote[]) {
  const { journal, services, advanceClock } = await createTestJournal({ quotes });
  const appLifecycle = createFakeAppLifecycle();
  return {
    ...services,
    journal,
    appLifecycle,
    advanceClock,
    settings: await loadSettingsStore(services.storage),
    getRandom: createSeededRandom(1),
    widgetHost: new FakeWidgetHost(),
    notificationScheduler: new FakeNotificationScheduler(),
    editQuote(quote: Quote, changes: Partial<QuoteFields>) {
      const baseValues = getQuoteFields(journal.records, quote);
      return updateQuote(journal, quote.id, { values: { ...baseValues, ...changes }, baseValues });
    },
    reopenApp() {
      appLifecycle.setStatus("background");
      appLifecycle.setStatus("active");
    },
  };
}

/** Resolves after a requested rebuild, which starts one macrotask after its request. */
export async function waitForRebuild() {
  await yieldToEventLoop();
  await yieldToEventLoop();
}
