import type { Journal, RecordChange } from "@/services/journal/journal";
import type { SettingsStore } from "@/services/settings/settingsStore";
import type { AppLifecycle } from "@/types/appLifecycle";
import type { NetworkMonitor } from "@/types/cloudStore";

const CHANGE_DEBOUNCE_MS = 3_000;

export interface TriggerSources {
  journal: Journal;
  settings: SettingsStore;
  appLifecycle: AppLifecycle;
  networkMonitor: NetworkMonitor;
}

/** Calls `requestSync` whenever a run is due. Returns a function that unsubscribes. */
export function subscribeToTriggers(sources: TriggerSources, requestSync: () => void): () => void {
  const { journal, settings, appLifecycle, networkMonitor } = sources;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function triggerSync(): void {
    clearTimeout(debounceTimer);
    debounceTimer = undefined;
    requestSync();
  }

  const subscriptions = [
    journal.changeStore.subscribe(({ changes }) => {
      if (!settings.getState().syncEnabled || !changes.some(isUnsentChange)) return;
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(triggerSync, CHANGE_DEBOUNCE_MS);
    }),
    appLifecycle.subscribe((status) => {
      // Timers stop in the background, so a debounced change is sent as the app leaves.
      if (status === "active" || debounceTimer !== undefined) triggerSync();
    }),
    // A run also follows the loss of the network, to update the status.
    networkMonitor.subscribe(triggerSync),
  ];

  return () => {
    clearTimeout(debounceTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

function isUnsentChange({ previous, current }: RecordChange): boolean {
  return current.isDirty && previous?.data !== current.data;
}
