import { createStore, type StoreApi } from "zustand/vanilla";
import { createTaskQueue } from "@/services/taskQueue";
import type { CloudStore } from "@/types/cloudStore";
import type { KeyValueStorage } from "@/types/storage";
import { loadCheckpointStore } from "./checkpoint";
import { openConnection } from "./cloudConnection";
import { CloudStoreError, type CloudErrorCode } from "./CloudStoreError";
import { trackPendingRecords } from "./pendingRecords";
import { purgeExpiredTombstones } from "./purgeTombstones";
import { resetSyncState, syncJournal } from "./syncJournal";
import { getFailureStatus, type SyncStatus } from "./syncStatus";
import { subscribeToTriggers, type TriggerSources } from "./syncTriggers";

interface SyncServices extends TriggerSources {
  storage: KeyValueStorage;
  cloudStore: CloudStore;
  /** Must change with each release: unreadable cloud records are then pulled again. */
  appVersion: string;
  getNow(): Date;
}

interface SyncEngineState {
  /** The outcome of the last run. */
  status: SyncStatus;
  isSyncing: boolean;
  /** True when the cloud holds records that this app version cannot read. */
  hasUnreadableRecords: boolean;
}

export interface SyncEngine {
  store: StoreApi<SyncEngineState>;
  /** Syncs now and after each later trigger. Returns a function that stops the engine. */
  start(): () => void;
  /** Resolves after a run that starts after this call. Never rejects: `store` has the outcome. */
  syncNow(): Promise<void>;
  /** Ends a pause. With consent, merges the journal into the account; without, turns sync off. */
  answerAccountQuestion(hasConsent: boolean): Promise<void>;
}

export function createSyncEngine(services: SyncServices): SyncEngine {
  const { journal, settings, storage, cloudStore, networkMonitor, appVersion, getNow } = services;
  const isEnabled = (): boolean => settings.getState().syncEnabled;
  const getDefaultStatus = (): SyncStatus => ({ kind: isEnabled() ? "on" : "off" });
  const store = createStore<SyncEngineState>(() => ({
    status: getDefaultStatus(),
    isSyncing: false,
    hasUnreadableRecords: false,
  }));
  const listPendingRecords = trackPendingRecords(journal);
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  let retry: { code: CloudErrorCode; timer: ReturnType<typeof setTimeout> } | undefined;
  let isStopped = false;

  function syncNow(): Promise<void> {
    queuedRun ??= enqueueTask(() => {
      queuedRun = undefined;
      return runSync({ hasConsent: false });
    });
    return queuedRun;
  }

  async function runSync(options: { hasConsent: boolean }): Promise<void> {
    store.setState({ isSyncing: isEnabled() });
    let status: SyncStatus = { kind: "on" };
    try {
      await attemptSync(options);
    } catch (error) {
      status = getFailureStatus(error);
      if (error instanceof CloudStoreError) scheduleRetry(error);
    }
    store.setState({ status: isEnabled() ? status : { kind: "off" }, isSyncing: false });
  }

  async function attemptSync({ hasConsent }: { hasConsent: boolean }): Promise<void> {
    const checkpointStore = await loadCheckpointStore(storage);
    const hasSynced = checkpointStore.getCheckpoint().accountId !== undefined;
    if (!hasSynced || !isEnabled()) {
      await purgeExpiredTombstones({ journal, listPendingRecords }, "all");
    }

    if (!isEnabled()) return;
    if (!(await networkMonitor.isOnline())) throw new CloudStoreError("offline");
    if (retry) throw new CloudStoreError(retry.code);

    const connection = await openConnection(cloudStore, () => isStopped || !isEnabled());
    const context = { journal, listPendingRecords, connection, checkpointStore, appVersion };
    if (hasConsent) await resetSyncState(context);
    await syncJournal(context);
    await settings.updateSettings({ lastSyncAt: getNow().toISOString() });
    const { skippedByAppVersion } = checkpointStore.getCheckpoint();
    store.setState({ hasUnreadableRecords: skippedByAppVersion !== undefined });
  }

  /** Until the timer fires, every run fails with `code` and does not call the store. */
  function scheduleRetry({ code, retryAfterMs }: CloudStoreError): void {
    if (retryAfterMs === undefined || isStopped) return;
    const timer = setTimeout(() => {
      retry = undefined;
      void syncNow();
    }, retryAfterMs);
    retry = { code, timer };
  }

  return {
    store,
    syncNow,
    start() {
      isStopped = false;
      const unsubscribeFromTriggers = subscribeToTriggers(services, syncNow);
      const unsubscribeFromSettings = settings.subscribe((current, previous) => {
        if (current.syncEnabled === previous.syncEnabled) return;
        store.setState({ status: getDefaultStatus() });
        void syncNow();
      });
      void syncNow();
      return () => {
        isStopped = true;
        unsubscribeFromTriggers();
        unsubscribeFromSettings();
        clearTimeout(retry?.timer);
        retry = undefined;
      };
    },
    async answerAccountQuestion(hasConsent) {
      if (store.getState().status.kind !== "paused") return;
      if (!hasConsent) await settings.updateSettings({ syncEnabled: false });
      store.setState({ status: getDefaultStatus() });
      await enqueueTask(() => runSync({ hasConsent }));
    },
  };
}
