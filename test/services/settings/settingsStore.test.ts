import { loadSettingsStore } from "@/services/settings/settingsStore";
import { SETTINGS_KEY } from "@/services/storage/storageKeys";
import { writeValue } from "@/services/storage/storedValue";
import { MemoryStorage } from "@/test/memoryStorage";

let storage: MemoryStorage;
const loadSettings = async () => (await loadSettingsStore(storage)).getState();

beforeEach(() => {
  storage = new MemoryStorage();
});

it("starts with the system appearance, sync on, and no reminder or lock", async () => {
  expect(await loadSettings()).toMatchObject({
    appearance: "system",
    syncEnabled: true,
    isReminderEnabled: false,
    isAppLockEnabled: false,
  });
});

it("stores both of two concurrent updates", async () => {
  const store = await loadSettingsStore(storage);
  await Promise.all([
    store.updateSettings({ appearance: "dark" }),
    store.updateSettings({ syncEnabled: false }),
  ]);
  expect(await loadSettings()).toMatchObject({ appearance: "dark", syncEnabled: false });
});

it("keeps its state when a write fails", async () => {
  const store = await loadSettingsStore(storage);
  storage.remainingWriteCount = 0;
  await expect(store.updateSettings({ appearance: "dark" })).rejects.toThrow();
  expect(store.getState().appearance).toBe("system");
});

it("uses the default for a setting that is not stored", async () => {
  await writeValue(storage, SETTINGS_KEY, { appearance: "light" });
  expect(await loadSettings()).toMatchObject({ appearance: "light", syncEnabled: true });
});

it("rejects an unreadable value, because the defaults would turn sync on", async () => {
  storage.values.set(SETTINGS_KEY, "{");
  await expect(loadSettings()).rejects.toThrow();
});
