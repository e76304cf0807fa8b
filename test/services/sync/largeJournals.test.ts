import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { parseBucket } from "@/services/storage/buckets";
import { BUCKET_KEYS } from "@/services/storage/storageKeys";
import { encodePayload, getRecordKey } from "@/services/sync/cloudPayload";
import { CloudStoreError } from "@/services/sync/CloudStoreError";
import { wrapRecords } from "@/services/journal/recordVersions";
import { createReflection } from "@/test/factories";
import { createDevice, createQuotes, launchDevice, type SyncDevice } from "./syncDevice";

/** Returns a cloud whose records are in random bucket order, as after years of single edits. */
async function createFilledCloud(quoteCount: number) {
  const cloud = new FakeCloudStore();
  await cloud.pushRecords(
    wrapRecords("quote", createQuotes(quoteCount)).map((record) => ({
      key: getRecordKey(record),
      payload: encodePayload(record),
    })),
  );
  return cloud;
}

/** Syncs `device`, and returns the number of records in all the buckets that it wrote. */
async function countWrittenRecords(device: SyncDevice) {
  const writeSpy = jest.spyOn(device.storage, "writeValues");
  await device.syncNow();
  return writeSpy.mock.calls
    .flatMap(([entries]) => entries)
    .filter(([key]) => BUCKET_KEYS.includes(key))
    .flatMap(([, value]) => parseBucket(value)).length;
}

describe("a first upload", () => {
  it("sends at most 200 records per call", async () => {
    const cloud = new FakeCloudStore();
    const pushSpy = jest.spyOn(cloud, "pushRecords");
    await (await createDevice(cloud, { quotes: createQuotes(450) })).syncNow();
    expect(pushSpy.mock.calls.map(([records]) => records.length)).toEqual([200, 200, 50]);
  });

  it("sends less than 1 MB per call", async () => {
    const cloud = new FakeCloudStore();
    const pushSpy = jest.spyOn(cloud, "pushRecords");
    const body = "語".repeat(10_000);
    const reflections = Array.from({ length: 100 }, () => createReflection({ body }));
    await (await createDevice(cloud, { reflections })).syncNow();
    const byteCounts = pushSpy.mock.calls.map((call) => Buffer.byteLength(JSON.stringify(call)));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(cloud.listRecords()).toHaveLength(100);
  });

  it("resumes after the last acknowledged batch", async () => {
    const cloud = new FakeCloudStore();
    const phone = await createDevice(cloud, { quotes: createQuotes(450) });
    jest
      .spyOn(cloud, "pushRecords")
      .mockImplementationOnce(FakeCloudStore.prototype.pushRecords)
      .mockRejectedValueOnce(new CloudStoreError("temporary"));
    await phone.syncNow();
    expect((await launchDevice(phone.services)).countDirtyRecords()).toBe(250);
  });

  it("sends the later batches when one record fails", async () => {
    const cloud = new FakeCloudStore();
    const phone = await createDevice(cloud, { quotes: createQuotes(450) });
    jest
      .spyOn(cloud, "pushRecords")
      .mockImplementationOnce(async ([, ...otherRecords]) => [
        { outcome: "failed" },
        ...(await cloud.pushRecords(otherRecords)),
      ]);
    await phone.syncNow();
    expect(phone.countDirtyRecords()).toBe(1);
    expect(phone.getStatus()).toEqual({ kind: "unavailable", reason: "temporary" });
  });

  it("rewrites each record about once", async () => {
    const phone = await createDevice(new FakeCloudStore(), { quotes: createQuotes(5_000) });
    expect(await countWrittenRecords(phone)).toBeLessThan(1.5 * 5_000);
  });
});

describe("a first download", () => {
  it("keeps every page that it pulled before a failure", async () => {
    const cloud = await createFilledCloud(450);
    const tablet = await createDevice(cloud, { quotes: createQuotes(1_000) });
    jest
      .spyOn(cloud, "pullRecords")
      .mockImplementationOnce(FakeCloudStore.prototype.pullRecords)
      .mockRejectedValueOnce(new CloudStoreError("temporary"));
    await tablet.syncNow();
    expect((await launchDevice(tablet.services)).records.countLiveQuotes()).toBe(1_200);
  });

  it("resumes from the cursor of the failed call", async () => {
    const cloud = await createFilledCloud(450);
    const tablet = await createDevice(cloud);
    const pullSpy = jest
      .spyOn(cloud, "pullRecords")
      .mockImplementationOnce(FakeCloudStore.prototype.pullRecords)
      .mockRejectedValueOnce(new CloudStoreError("temporary"));
    await tablet.syncNow();
    const [failedCursor] = pullSpy.mock.calls[1];

    await (await launchDevice(tablet.services)).syncNow();

    expect(pullSpy).toHaveBeenNthCalledWith(3, failedCursor);
  });

  it("saves the cursor only after the pulled records", async () => {
    const tablet = await createDevice(await createFilledCloud(50));
    tablet.storage.remainingWriteCount = 10;
    await tablet.syncNow();
    tablet.storage.remainingWriteCount = Infinity;

    const relaunched = await launchDevice(tablet.services);
    await relaunched.syncNow();

    expect(relaunched.records.countLiveQuotes()).toBe(50);
  });

  it("rewrites each record a constant number of times", async () => {
    const tablet = await createDevice(await createFilledCloud(5_000));
    expect(await countWrittenRecords(tablet)).toBeLessThan(4 * 5_000);
  });
});

it("transfers one record in each direction after one edit", async () => {
  const cloud = new FakeCloudStore();
  const quotes = createQuotes(450);
  const phone = await createDevice(cloud, { quotes });
  await phone.syncNow();
  await phone.editQuoteText(quotes[0].id, "Edited");
  const pushSpy = jest.spyOn(cloud, "pushRecords");
  const pullSpy = jest.spyOn(cloud, "pullRecords");

  await phone.syncNow();

  const pages = await Promise.all(pullSpy.mock.results.map(({ value }) => value));
  expect(pushSpy.mock.calls.flat(2)).toHaveLength(1);
  expect(pages.flatMap(({ records }) => records)).toHaveLength(1);
});
