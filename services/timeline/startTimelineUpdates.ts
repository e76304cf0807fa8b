import type { Journal, RecordChange } from "@/services/journal/journal";
import { parseLink } from "@/services/links/links";
import type { SettingsStore } from "@/services/settings/settingsStore";
import { readValue, writeValue } from "@/services/storage/storedValue";
import { createTaskQueue } from "@/services/taskQueue";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import type { AppLifecycle } from "@/types/appLifecycle";
import type { Quote } from "@/types/records";
import type { Settings } from "@/types/settings";
import type { KeyValueStorage } from "@/types/storage";
import type { TimelineEntry } from "@/types/widget";
import { buildTimeline } from "./buildTimeline";

export interface TimelineServices {
  journal: Journal;
  settings: SettingsStore;
  storage: KeyValueStorage;
  appLifecycle: AppLifecycle;
  getNow(): Date;
  getRandom(): number;
}

interface TimelineTarget {
  /** Holds the URLs of the published entries, so that the current quote survives a relaunch. */
  storageKey: string;
  /** The settings whose change requires a rebuild. */
  settingNames: (keyof Settings)[];
  /** Returns the start of the current entry, then the start of each later one. */
  listTimestamps(now: Date, settings: Settings): number[];
  publishEntries(entries: TimelineEntry[]): Promise<void>;
}

type UrlsByTimestamp = Partial<Record<number, string>>;

/** Keeps the timeline of `target` current. Returns a function that stops the updates. */
export function startTimelineUpdates(
  services: TimelineServices,
  target: TimelineTarget,
): () => void {
  const { journal, settings, storage, appLifecycle, getNow, getRandom } = services;
  const enqueueTask = createTaskQueue();
  let isRebuildPending = false;
  let isStopped = false;

  function findLinkedQuote(url = ""): Quote | undefined {
    const link = parseLink(url);
    return link?.type === "quote" ? journal.records.getLiveQuote(link.quoteId) : undefined;
  }

  async function rebuildTimeline(): Promise<void> {
    // An unreadable value only changes the current quote, so it must not block the rebuild.
    const publishedUrls = await readValue<UrlsByTimestamp>(storage, target.storageKey).catch(
      () => undefined,
    );
    const now = getNow();
    const timestamps = target.listTimestamps(now, settings.getState());
    const entries = buildTimeline({
      timestamps,
      quotes: journal.records.listLiveQuotes(),
      currentQuote: findLinkedQuote(publishedUrls?.[timestamps[0]]),
      isAppLockEnabled: settings.getState().isAppLockEnabled,
      now,
      getRandom,
    });
    await target.publishEntries(entries);
    if (entries.length === 0) return;
    const urls = Object.fromEntries(entries.map(({ timestamp, url }) => [timestamp, url]));
    await writeValue(storage, target.storageKey, urls);
  }

  function requestRebuild(): void {
    if (isRebuildPending) return;
    isRebuildPending = true;
    enqueueTask(async () => {
      // The launch or the save that caused this request renders first.
      await yieldToEventLoop();
      isRebuildPending = false;
      if (!isStopped) await rebuildTimeline();
    }).catch(() => {
      // The next foreground retries a failed rebuild.
    });
  }

  const unsubscribeFunctions = [
    journal.changeStore.subscribe(({ changes }) => {
      if (changes.some(isTimelineChange)) requestRebuild();
    }),
    settings.subscribe((current, previous) => {
      if (target.settingNames.some((name) => current[name] !== previous[name])) requestRebuild();
    }),
    appLifecycle.subscribe((status) => {
      if (status === "active") requestRebuild();
    }),
  ];
  requestRebuild();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}

/** False for a favorite or a revisit: a changed weight waits for the next rebuild. */
function isTimelineChange({ previous, current }: RecordChange): boolean {
  if (current.type !== "quote") return false;
  return (
    previous?.type !== "quote" ||
    previous.data.text !== current.data.text ||
    previous.data.author !== current.data.author ||
    previous.data.deletedAt !== current.data.deletedAt
  );
}
