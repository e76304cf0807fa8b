import { createStore, type StoreApi } from "zustand/vanilla";
import type { LibraryQuery } from "@/types/library";
import type { Services } from "@/types/services";
import { type DraftStore, loadDraftStore } from "./drafts/draftStore";
import {
  createModelAvailabilityStore,
  type ModelAvailabilityStore,
} from "./interpretation/modelAvailability";
import { type Journal, loadJournal } from "./journal/journal";
import { type AppLock, createAppLock } from "./lock/appLock";
import { startReminderUpdates } from "./reminder/startReminderUpdates";
import { createRevisitStore, type RevisitStore } from "./revisit/revisitStore";
import { NO_FILTERS } from "./search/libraryFilters";
import { LibrarySearch } from "./search/LibrarySearch";
import { loadSettingsStore, type SettingsStore } from "./settings/settingsStore";
import { createSimilarQuotes, type SimilarQuotes } from "./similarity/similarQuotes";
import { createSyncEngine, type SyncEngine } from "./sync/syncEngine";
import { startWidgetUpdates } from "./widget/startWidgetUpdates";

// Lets the first screen render and settle before the indexes are built.
const INDEX_DELAY_MS = 1_000;

/** The services that a session uses. None has a user interface, so a session runs in plain Node. */
export type SessionServices = Pick<
  Services,
  | "appVersion"
  | "getNow"
  | "getRandom"
  | "generateId"
  | "storage"
  | "appLifecycle"
  | "localModel"
  | "cloudStore"
  | "networkMonitor"
  | "widgetHost"
  | "notificationScheduler"
  | "deviceLock"
>;

/** Loaded before the journal, so that the theme and the lock also apply to the recovery screen. */
export interface Preferences {
  settings: SettingsStore;
  appLock: AppLock;
}

/** The journal and the long-lived state around it, created once per launch. */
export interface Session extends Preferences {
  journal: Journal;
  drafts: DraftStore;
  revisit: RevisitStore;
  librarySearch: LibrarySearch;
  libraryQuery: StoreApi<LibraryQuery>;
  modelAvailability: ModelAvailabilityStore;
  similarQuotes: SimilarQuotes;
  syncEngine: SyncEngine;
}

export async function loadPreferences(services: SessionServices): Promise<Preferences> {
  const settings = await loadSettingsStore(services.storage);
  return { settings, appLock: createAppLock({ ...services, settings }) };
}

export async function loadSession(
  services: SessionServices,
  preferences: Preferences,
): Promise<Session> {
  const { settings } = preferences;
  const journal = await loadJournal(services);
  const modelAvailability = createModelAvailabilityStore(services);
  const similarQuotes = createSimilarQuotes({ ...services, journal, modelAvailability });
  const initialMode = settings.getState().defaultRevisitMode;
  return {
    ...preferences,
    journal,
    drafts: await loadDraftStore(services.storage),
    revisit: createRevisitStore({ ...services, journal, similarQuotes, initialMode }),
    librarySearch: new LibrarySearch(journal),
    libraryQuery: createStore<LibraryQuery>(() => ({
      searchText: "",
      sortOrder: "newest",
      filters: NO_FILTERS,
    })),
    modelAvailability,
    similarQuotes,
    syncEngine: createSyncEngine({ ...services, journal, settings }),
  };
}

/** Starts the work that runs beside the screens. Returns a function that stops it. */
export function startSession(services: SessionServices, session: Session): () => void {
  const { journal, settings, revisit, librarySearch, similarQuotes } = session;
  const indexTimeout = setTimeout(async () => {
    await librarySearch.prepareIndex();
    await similarQuotes.prepareIndex();
  }, INDEX_DELAY_MS);
  const stopFunctions = [
    () => clearTimeout(indexTimeout),
    session.syncEngine.start(),
    session.modelAvailability.start(),
    similarQuotes.start(),
    startWidgetUpdates({ ...services, journal, settings }),
    startReminderUpdates({ ...services, journal, settings }),
    settings.subscribe(({ defaultRevisitMode }, previous) => {
      if (defaultRevisitMode !== previous.defaultRevisitMode) revisit.setMode(defaultRevisitMode);
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
