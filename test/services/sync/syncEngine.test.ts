import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { CloudStoreError } from "@/services/sync/CloudStoreError";
import { createQuote, NOW } from "@/test/factories";
import { createDevice, createFakeCloudPair, createQuotes } from "./syncDevice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const waitForRuns = () => jest.advanceTimersByTimeAsync(0);

/** Returns a pair whose phone has a started, idle engine, and has not pulled the tablet's edit. */
async function createStartedPair() {
  const pair = await createFakeCloudPair();
  const stopEngine = pair.phone.engine.start();
  await waitForRuns();
  await pair.tablet.editQuoteText(pair.quote.id, "Tablet text");
  await pair.tablet.syncNow();
  return { ...pair, stopEngine, getPhoneText: () => pair.phone.getQuote(pair.quote.id).text };
}

async function createUnsyncedDevice() {
  const cloud = new FakeCloudStore();
  const quote = createQuote();
  return { cloud, quote, phone: await createDevice(cloud, { quotes: [quote] }) };
}

describe("triggers", () => {
  it("syncs at launch with the default settings", async () => {
    const { cloud, phone } = await createUnsyncedDevice();
    phone.engine.start();
    await waitForRuns();
    expect(cloud.listRecords()).toHaveLength(1);
  });

  it("syncs when the app returns to the foreground", async () => {
    const { phone, quote, getPhoneText } = await createStartedPair();
    phone.appLifecycle.setStatus("background");
    await waitForRuns();
    expect(getPhoneText()).toBe(quote.text);

    phone.appLifecycle.setStatus("active");
    await waitForRuns();
    expect(getPhoneText()).toBe("Tablet text");
  });

  it("syncs when the network returns", async () => {
    const { phone, getPhoneText } = await createStartedPair();
    phone.networkMonitor.setOnline(false);
    await waitForRuns();
    phone.networkMonitor.setOnline(true);
    await waitForRuns();
    expect(getPhoneText()).toBe("Tablet text");
  });

  it("syncs when the user turns sync on", async () => {
    const { phone, getPhoneText } = await createStartedPair();
    await phone.settings.updateSettings({ syncEnabled: false });
    await waitForRuns();
    await phone.settings.updateSettings({ syncEnabled: true });
    await waitForRuns();
    expect(getPhoneText()).toBe("Tablet text");
  });

  it("sends consecutive changes in one push, 3 seconds after the last", async () => {
    const { cloud, phone, quote } = await createUnsyncedDevice();
    phone.engine.start();
    await waitForRuns();
    const pushSpy = jest.spyOn(cloud, "pushRecords");

    for (const text of ["First", "Second"]) {
      await phone.editQuoteText(quote.id, text);
      await jest.advanceTimersByTimeAsync(2_999);
    }
    expect(pushSpy).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(pushSpy).toHaveBeenCalledTimes(1);
  });

  it("sends a debounced change at once when the app leaves the foreground", async () => {
    const { phone, quote } = await createStartedPair();
    await phone.editQuoteText(quote.id, "Edited");
    phone.appLifecycle.setStatus("background");
    await waitForRuns();
    expect(phone.countDirtyRecords()).toBe(0);
  });

  it("schedules no run for the writes of a pull", async () => {
    const { phone } = await createStartedPair();
    await phone.syncNow();
    expect(jest.getTimerCount()).toBe(0);
  });

  it("does not call the store after it was stopped", async () => {
    const { cloud, phone, quote, stopEngine } = await createStartedPair();
    const statusSpy = jest.spyOn(cloud, "getStatus");
    await phone.editQuoteText(quote.id, "Edited");
    stopEngine();
    phone.appLifecycle.setStatus("background");
    phone.appLifecycle.setStatus("active");
    await jest.runAllTimersAsync();
    expect(statusSpy).not.toHaveBeenCalled();
  });

  it("answers the requests made during a run with one later run", async () => {
    const { cloud, phone } = await createFakeCloudPair();
    const pullSpy = jest.spyOn(cloud, "pullRecords");
    cloud.mode = "slow";
    void phone.syncNow();
    await waitForRuns();
    cloud.mode = "available";

    void Promise.all([phone.syncNow(), phone.syncNow(), phone.syncNow()]);
    await waitForRuns();
    expect(pullSpy).toHaveBeenCalledTimes(1);

    await jest.runAllTimersAsync();
    expect(pullSpy).toHaveBeenCalledTimes(2);
  });
});

describe("status", () => {
  it("is on, with lastSyncAt, after a successful run", async () => {
    const { phone } = await createFakeCloudPair();
    expect(phone.getStatus()).toEqual({ kind: "on" });
    expect(phone.settings.getState().lastSyncAt).toBe(NOW.toISOString());
  });

  it("is off, without a call to the store, when syncEnabled is false", async () => {
    const { cloud, phone } = await createUnsyncedDevice();
    const statusSpy = jest.spyOn(cloud, "getStatus");
    await phone.settings.updateSettings({ syncEnabled: false });
    await phone.syncNow();
    expect(phone.getStatus()).toEqual({ kind: "off" });
    expect(statusSpy).not.toHaveBeenCalled();
  });

  it("is unavailable once the network is lost", async () => {
    const { phone } = await createStartedPair();
    phone.networkMonitor.setOnline(false);
    await waitForRuns();
    expect(phone.getStatus()).toEqual({ kind: "unavailable", reason: "offline" });
  });

  it("is unavailable, without lastSyncAt, when the store has no account", async () => {
    const { cloud, phone } = await createUnsyncedDevice();
    cloud.mode = "unavailable";
    await phone.syncNow();
    expect(phone.getStatus()).toEqual({ kind: "unavailable", reason: "noAccount" });
    expect(phone.settings.getState().lastSyncAt).toBeUndefined();
  });

  it("is full, with the record still dirty, after a quota error", async () => {
    const { cloud, phone, quote } = await createUnsyncedDevice();
    cloud.mode = "full";
    await phone.syncNow();
    expect(phone.getStatus()).toEqual({ kind: "full" });
    expect(phone.records.getStored("quote", quote.id)).toMatchObject({
      data: quote,
      isDirty: true,
    });
  });

  it("names the device's storage when a local write fails", async () => {
    const { phone } = await createUnsyncedDevice();
    phone.storage.remainingWriteCount = 0;
    await phone.syncNow();
    expect(phone.getStatus()).toEqual({ kind: "unavailable", reason: "deviceStorage" });
  });
});

it("times out a call after 15 seconds", async () => {
  const { cloud, phone } = await createUnsyncedDevice();
  cloud.mode = "slow";
  void phone.syncNow();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(phone.engine.store.getState().isSyncing).toBe(true);

  await jest.advanceTimersByTimeAsync(1);
  expect(phone.engine.store.getState()).toMatchObject({
    isSyncing: false,
    status: { kind: "unavailable", reason: "temporary" },
  });
});

it("keeps a record dirty after a timed-out push, until a pull shows that it was applied", async () => {
  const { cloud, phone } = await createUnsyncedDevice();
  const pushSpy = jest.spyOn(cloud, "pushRecords").mockImplementationOnce((records) => {
    cloud.mode = "slow";
    return cloud.pushRecords(records);
  });
  void phone.syncNow();
  await jest.runAllTimersAsync();
  expect(phone.countDirtyRecords()).toBe(1);

  cloud.mode = "available";
  pushSpy.mockClear();
  await phone.syncNow();
  expect(phone.countDirtyRecords()).toBe(0);
  expect(pushSpy).not.toHaveBeenCalled();
});

it("calls the store again only when retryAfterMs has passed", async () => {
  const { cloud, phone } = await createUnsyncedDevice();
  jest.spyOn(cloud, "pushRecords").mockRejectedValueOnce(new CloudStoreError("quota", 60_000));
  await phone.syncNow();
  const statusSpy = jest.spyOn(cloud, "getStatus");

  await jest.advanceTimersByTimeAsync(59_999);
  await phone.syncNow();
  expect(statusSpy).not.toHaveBeenCalled();
  expect(phone.getStatus()).toEqual({ kind: "full" });

  await jest.advanceTimersByTimeAsync(1);
  expect(cloud.listRecords()).toHaveLength(1);
});

it("sends no further batch after the user turns sync off", async () => {
  const cloud = new FakeCloudStore();
  const phone = await createDevice(cloud, { quotes: createQuotes(201) });
  jest.spyOn(cloud, "pushRecords").mockImplementationOnce(async (records) => {
    await phone.settings.updateSettings({ syncEnabled: false });
    return cloud.pushRecords(records);
  });
  await phone.syncNow();
  expect(cloud.listRecords()).toHaveLength(200);
});
