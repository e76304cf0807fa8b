import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { createQuote } from "@/test/factories";
import { createDevice, createFakeCloudPair, createQuotes, launchDevice } from "./syncDevice";

describe.each([
  ["accountChanged", "changeAccount"],
  ["cloudDeleted", "deleteZone"],
] as const)("after %s", (reason, cloudMethod) => {
  async function createPausedPair() {
    const pair = await createFakeCloudPair();
    pair.cloud[cloudMethod]();
    await pair.phone.syncNow();
    return pair;
  }

  it("pauses and uploads nothing", async () => {
    const { cloud, phone, quote } = await createPausedPair();
    await phone.editQuoteText(quote.id, "Edited");
    await phone.syncNow();
    expect(phone.getStatus()).toEqual({ kind: "paused", reason });
    expect(cloud.listRecords()).toEqual([]);
  });

  it("deletes no local record", async () => {
    const { phone, quote } = await createPausedPair();
    await phone.engine.answerAccountQuestion(true);
    expect(phone.records.listLiveQuotes()).toEqual([quote]);
  });

  it("asks again after a relaunch", async () => {
    const relaunched = await launchDevice((await createPausedPair()).phone.services);
    await relaunched.syncNow();
    expect(relaunched.getStatus()).toEqual({ kind: "paused", reason });
  });

  it("uploads every record on consent", async () => {
    const { cloud, phone } = await createPausedPair();
    await phone.engine.answerAccountQuestion(true);
    expect(phone.getStatus()).toEqual({ kind: "on" });
    expect(cloud.listRecords()).toHaveLength(1);
  });

  it("turns sync off without consent", async () => {
    const { cloud, phone } = await createPausedPair();
    await phone.engine.answerAccountQuestion(false);
    expect(phone.settings.getState().syncEnabled).toBe(false);
    expect(phone.getStatus()).toEqual({ kind: "off" });
    expect(cloud.listRecords()).toEqual([]);
  });

  it("asks again when a crash interrupted the consent", async () => {
    const { phone } = await createPausedPair();
    phone.storage.remainingWriteCount = 1;
    await phone.engine.answerAccountQuestion(true);
    phone.storage.remainingWriteCount = Infinity;

    const relaunched = await launchDevice(phone.services);
    await relaunched.syncNow();

    expect(relaunched.getStatus()).toEqual({ kind: "paused", reason });
  });
});

it("pulls the records of the new account only after consent", async () => {
  const { cloud, phone } = await createFakeCloudPair();
  cloud.changeAccount();
  await (await createDevice(cloud, { quotes: [createQuote()] })).syncNow();

  await phone.syncNow();
  expect(phone.records.countLiveQuotes()).toBe(1);

  await phone.engine.answerAccountQuestion(true);
  expect(phone.records.countLiveQuotes()).toBe(2);
});

it("sends no further batch when the account changes during a run", async () => {
  const cloud = new FakeCloudStore();
  const phone = await createDevice(cloud, { quotes: createQuotes(201) });
  jest.spyOn(cloud, "pushRecords").mockImplementationOnce(async (records) => {
    const results = await cloud.pushRecords(records);
    cloud.changeAccount();
    return results;
  });
  await phone.syncNow();
  expect(phone.getStatus()).toEqual({ kind: "paused", reason: "accountChanged" });
  expect(cloud.listRecords()).toEqual([]);
});

it("uploads acknowledged records again when the cursor has expired", async () => {
  const { cloud, phone } = await createFakeCloudPair();
  cloud.deleteZone();
  const newDevice = await createDevice(cloud);
  await newDevice.syncNow();

  await phone.syncNow();

  expect(phone.getStatus()).toEqual({ kind: "on" });
  expect(cloud.listRecords()).toHaveLength(1);
});
