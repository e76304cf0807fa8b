import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { createDeletionMarker } from "@/services/journal/deletionMarker";
import { createCloudKitStore } from "@/services/platform/cloud/cloudKitStore";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import { encodePayload, getRecordKey } from "@/services/sync/cloudPayload";
import { createQuote, NOW } from "@/test/factories";
import type { CloudRecord, CloudStore, OutgoingRecord } from "@/types/cloudStore";
import { createFakeCloudStoreModule } from "./fakeCloudStoreModule";
import { createTemporaryDirectory } from "./temporaryDirectory";

/** Each function creates a cloud, and returns the stores of two devices. */
const STORE_FACTORIES: Record<string, () => CloudStore[]> = {
  "the fake store": () => Array(2).fill(new FakeCloudStore()),
  "the directory store": () => {
    const { createStore } = createTemporaryDirectory();
    return [createStore(), createStore()];
  },
  "the CloudKit adapter": () => {
    const nativeModule = createFakeCloudStoreModule();
    return [createCloudKitStore(nativeModule), createCloudKitStore(nativeModule)];
  },
};

async function pullAllPages(store: CloudStore, startCursor?: string) {
  let page = await store.pullRecords(startCursor);
  const records: CloudRecord[] = [...page.records];
  while (page.hasMore) {
    page = await store.pullRecords(page.cursor);
    records.push(...page.records);
  }
  return { records, payloads: records.map(({ payload }) => payload), cursor: page.cursor };
}

/** Returns the saved version. */
async function saveRecord(store: CloudStore, record: OutgoingRecord) {
  const [result] = await store.pushRecords([record]);
  if (result.outcome !== "saved") throw new Error(`The outcome is ${result.outcome}.`);
  return result.version;
}

describe.each(Object.entries(STORE_FACTORIES))("%s", (_, createStores) => {
  let store: CloudStore;
  let otherStore: CloudStore;

  beforeEach(async () => {
    [store, otherStore] = createStores();
    await store.pullRecords();
  });

  it("is available with a stable accountId", async () => {
    const status = await store.getStatus();
    expect(status).toEqual({ isAvailable: true, accountId: expect.any(String) });
    expect(await store.getStatus()).toEqual(status);
  });

  it("starts empty", async () => {
    expect(await store.pullRecords()).toMatchObject({ records: [], hasMore: false });
  });

  it("returns a pushed payload unchanged, with the acknowledged version", async () => {
    const record = { key: "quote_1", payload: '{"text":"“Ünï” 🌊\\n"}' };
    const version = await saveRecord(store, record);
    expect((await pullAllPages(otherStore)).records).toEqual([{ ...record, version }]);
  });

  it("gives each write a new, short version", async () => {
    const baseVersion = await saveRecord(store, { key: "quote_1", payload: "first" });
    const version = await saveRecord(store, { key: "quote_1", payload: "second", baseVersion });
    expect(version).not.toBe(baseVersion);
    expect(version.length).toBeLessThanOrEqual(12);
  });

  it("returns only the records written after the cursor", async () => {
    await saveRecord(store, { key: "quote_1", payload: "first" });
    const { cursor } = await pullAllPages(otherStore);
    await saveRecord(store, { key: "quote_2", payload: "second" });
    expect((await pullAllPages(otherStore, cursor)).payloads).toEqual(["second"]);
  });

  it("returns the same records when a cursor is used again", async () => {
    const { cursor } = await pullAllPages(otherStore);
    await saveRecord(store, { key: "quote_1", payload: "first" });
    await pullAllPages(otherStore, cursor);
    expect((await pullAllPages(otherStore, cursor)).payloads).toEqual(["first"]);
  });

  it("returns a large library in several pages", async () => {
    const keys = Array.from({ length: 1_000 }, (_, index) => `quote_${index}`);
    for (const batch of splitIntoBatches(keys, 200)) {
      await store.pushRecords(batch.map((key) => ({ key, payload: "x".repeat(600) })));
    }
    expect((await otherStore.pullRecords()).hasMore).toBe(true);
    const { records } = await pullAllPages(otherStore);
    expect(records.map(({ key }) => key).sort()).toEqual(keys.sort());
  });

  it("keeps a version that the sender has not merged", async () => {
    const baseVersion = await saveRecord(store, { key: "quote_1", payload: "base" });
    await saveRecord(store, { key: "quote_1", payload: "unmerged", baseVersion });
    await otherStore.pushRecords([{ key: "quote_1", payload: "concurrent", baseVersion }]);
    expect((await pullAllPages(otherStore)).payloads).toContain("unmerged");
  });

  describe("purgeRecords", () => {
    const quote = createQuote({ deletedAt: NOW.toISOString() });
    const tombstone = { type: "quote", data: quote } as const;
    const key = getRecordKey(tombstone);
    const markerPayload = encodePayload(createDeletionMarker(tombstone));

    it("leaves only the marker, also of another device's record", async () => {
      const baseVersion = await saveRecord(otherStore, { key, payload: encodePayload(tombstone) });
      await pullAllPages(store);
      await store.purgeRecords([{ key, payload: markerPayload, baseVersion }]);
      expect((await pullAllPages(otherStore)).payloads).toEqual([markerPayload]);
    });

    it("keeps an edit that the marker does not supersede", async () => {
      const baseVersion = await saveRecord(store, { key, payload: encodePayload(tombstone) });
      const payload = encodePayload({ type: "quote", data: createQuote({ id: quote.id }) });
      await saveRecord(otherStore, { key, payload, baseVersion });
      await pullAllPages(store);
      await store.purgeRecords([{ key, payload: markerPayload, baseVersion }]);
      expect((await pullAllPages(otherStore)).payloads).toContain(payload);
    });
  });
});
