import { millisecondsInDay } from "date-fns/constants";
import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { isDeletionMarker } from "@/services/journal/deletionMarker";
import { deleteQuotes, eraseTombstones } from "@/services/journal/operations/deletion";
import { listStoredRecords } from "@/services/sync/storedRecords";
import { createInterpretation, createQuote, createReflection, createTag } from "@/test/factories";
import { createDevice, createFakeCloudPair, syncInOrder } from "./syncDevice";

const RETENTION_MS = 30 * millisecondsInDay;
const EXPIRED = { deletedAt: "2026-11-01T00:00:00.000Z" };

/** Returns a pair whose phone has deleted the quote and synced the tombstone. */
async function createPairWithTombstone() {
  const pair = await createFakeCloudPair();
  await deleteQuotes(pair.phone.journal, [pair.quote.id]);
  await pair.phone.syncNow();
  return pair;
}

it("keeps a tombstone's content for 30 days", async () => {
  const { phone, tablet, quote } = await createPairWithTombstone();
  phone.advanceClock(RETENTION_MS - 1);
  await syncInOrder(phone, tablet);
  expect(tablet.getQuote(quote.id)).toMatchObject({
    text: quote.text,
    deletedAt: expect.any(String),
  });
});

it("erases the content from the cloud with purgeRecords after 30 days", async () => {
  const { cloud, phone, quote } = await createPairWithTombstone();
  const purgeSpy = jest.spyOn(cloud, "purgeRecords");
  phone.advanceClock(RETENTION_MS);
  await phone.syncNow();
  expect(purgeSpy).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(cloud.listRecords())).not.toContain(quote.text);
});

it("erases the content from the device after 30 days", async () => {
  const { phone, quote } = await createPairWithTombstone();
  phone.advanceClock(RETENTION_MS);
  await phone.syncNow();
  expect(Array.from(phone.storage.values.values()).join()).not.toContain(quote.text);
});

it("syncs the deletion marker of each record type", async () => {
  const cloud = new FakeCloudStore();
  const phone = await createDevice(cloud, {
    quotes: [createQuote(EXPIRED)],
    tags: [createTag(EXPIRED)],
    reflections: [createReflection(EXPIRED)],
    interpretations: [createInterpretation(EXPIRED)],
  });
  const tablet = await createDevice(cloud);
  await syncInOrder(phone, tablet);
  const markers = listStoredRecords(tablet.records).filter(({ data }) => isDeletionMarker(data));
  expect(markers).toHaveLength(4);
});

it("keeps an expired tombstone until the cloud has acknowledged it", async () => {
  const { cloud, phone, quote } = await createFakeCloudPair();
  await deleteQuotes(phone.journal, [quote.id]);
  phone.advanceClock(RETENTION_MS);
  cloud.mode = "full";
  await phone.syncNow();
  expect(phone.getQuote(quote.id).text).toBe(quote.text);

  cloud.mode = "available";
  await phone.syncNow();
  expect(phone.getQuote(quote.id).text).toBe("");
});

it("purges on a device that has never synced", async () => {
  const quote = createQuote(EXPIRED);
  const phone = await createDevice(new FakeCloudStore(), { quotes: [quote] });
  phone.networkMonitor.setOnline(false);
  await phone.syncNow();
  expect(phone.getQuote(quote.id).text).toBe("");
});

it("purges on a device that has sync off, and in the cloud once sync is on", async () => {
  const { cloud, phone, quote } = await createPairWithTombstone();
  await phone.settings.updateSettings({ syncEnabled: false });
  phone.advanceClock(RETENTION_MS);
  await phone.syncNow();
  expect(phone.getQuote(quote.id).text).toBe("");

  await phone.settings.updateSettings({ syncEnabled: true });
  await phone.syncNow();
  expect(JSON.stringify(cloud.listRecords())).not.toContain(quote.text);
});

it("purges while the cloud is full", async () => {
  const { cloud, phone, quote } = await createPairWithTombstone();
  await phone.journal.runWrite(({ saveRecords }) =>
    saveRecords([{ type: "quote", data: createQuote({ text: "Unsent" }) }]),
  );
  cloud.mode = "full";
  phone.advanceClock(RETENTION_MS);
  await phone.syncNow();
  expect(JSON.stringify(cloud.listRecords())).not.toContain(quote.text);
});

it("erases content everywhere when the user erases it before 30 days", async () => {
  const { cloud, phone, tablet, quote } = await createPairWithTombstone();
  await eraseTombstones(phone.journal, [{ type: "quote", data: quote }]);
  await syncInOrder(phone, tablet);
  expect(JSON.stringify(cloud.listRecords())).not.toContain(quote.text);
  expect(tablet.getQuote(quote.id).text).toBe("");
});

describe("a device that was offline during the purge", () => {
  it("does not bring the quote back, even when it sends every record", async () => {
    const { cloud, phone, tablet } = await createPairWithTombstone();
    phone.advanceClock(2 * RETENTION_MS);
    await phone.syncNow();
    cloud.changeAccount();
    await syncInOrder(tablet, phone);

    await tablet.engine.answerAccountQuestion(true);
    await phone.engine.answerAccountQuestion(true);
    await tablet.syncNow();

    expect(tablet.records.listLiveQuotes()).toEqual([]);
  });

  it("keeps the text that it edited meanwhile", async () => {
    const { phone, tablet, quote } = await createPairWithTombstone();
    await tablet.editQuoteText(quote.id, "Edited offline");
    phone.advanceClock(2 * RETENTION_MS);
    await syncInOrder(phone, tablet, phone);
    expect(phone.records.getLiveQuote(quote.id)?.text).toBe("Edited offline");
  });
});
