import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { loadJournal, type JournalServices } from "@/services/journal/journal";
import { getQuoteFields, updateQuote } from "@/services/journal/operations/quotes";
import { loadSettingsStore } from "@/services/settings/settingsStore";
import { listStoredRecords } from "@/services/sync/storedRecords";
import { createSyncEngine } from "@/services/sync/syncEngine";
import { createQuote } from "@/test/factories";
import { createFakeAppLifecycle } from "@/test/fakeAppLifecycle";
import { createFakeNetworkMonitor } from "@/test/fakeNetworkMonitor";
import type { MemoryStorage } from "@/test/memoryStorage";
import { createTestJournal, type InitialRecords } from "@/test/testJournal";
import type { CloudStore } from "@/types/cloudStore";

interface DeviceServices extends JournalServices {
  storage: MemoryStorage;
  cloudStore: CloudStore;
  appVersion: string;
}

export type SyncDevice = Awaited<ReturnType<typeof launchDevice>>;

/** Loads a journal from `services.storage`, with an engine that has not been started. */
export async function launchDevice(services: DeviceServices) {
  const journal = await loadJournal(services);
  const settings = await loadSettingsStore(services.storage);
  const appLifecycle = createFakeAppLifecycle();
  const networkMonitor = createFakeNetworkMonitor();
  const engine = createSyncEngine({ ...services, journal, settings, appLifecycle, networkMonitor });
  const { records } = journal;
  const getQuote = (id: string) => records.getStored("quote", id)!.data;

  return {
    services,
    storage: services.storage,
    journal,
    records,
    settings,
    appLifecycle,
    networkMonitor,
    engine,
    getQuote,
    syncNow: engine.syncNow,
    getStatus: () => engine.store.getState().status,
    countDirtyRecords: () => listStoredRecords(records).filter(({ isDirty }) => isDirty).length,
    editQuoteText(id: string, text: string) {
      const baseValues = getQuoteFields(records, getQuote(id));
      return updateQuote(journal, id, { baseValues, values: { ...baseValues, text } });
    },
  };
}

export async function createDevice(cloudStore: CloudStore, initialRecords?: InitialRecords) {
  const { services, advanceClock } = await createTestJournal(initialRecords);
  const device = await launchDevice({ ...services, cloudStore, appVersion: "1.0.0" });
  return { ...device, advanceClock };
}

/** Returns two devices that have both synced `quote` through `cloud`. */
export async function createSyncedPair<Store extends CloudStore>(
  cloud: Store,
  tabletCloud: CloudStore = cloud,
) {
  const quote = createQuote();
  const phone = await createDevice(cloud, { quotes: [quote] });
  const tablet = await createDevice(tabletCloud);
  await syncInOrder(phone, tablet);
  return { cloud, phone, tablet, quote };
}

export function createFakeCloudPair() {
  return createSyncedPair(new FakeCloudStore());
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.syncNow();
}

export function createQuotes(count: number) {
  return Array.from({ length: count }, (_, index) => createQuote({ text: `Quote ${index}` }));
}
