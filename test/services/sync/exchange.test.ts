import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import { getQuoteFields, setFavorite, updateQuote } from "@/services/journal/operations/quotes";
import { addReflection, updateReflection } from "@/services/journal/operations/reflections";
import { addTagToQuotes } from "@/services/journal/operations/tags";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { encodePayload } from "@/services/sync/cloudPayload";
import { createInterpretation, createQuote, createReflection, createTag } from "@/test/factories";
import { createDevice, createFakeCloudPair, launchDevice, syncInOrder } from "./syncDevice";

/** Returns a pair whose phone has an unsent edit, and whose tablet has pushed a later one. */
async function createConflictingPair() {
  const pair = await createFakeCloudPair();
  const { phone, tablet, quote } = pair;
  await phone.editQuoteText(quote.id, "Phone text");
  tablet.advanceClock(millisecondsInHour);
  await tablet.editQuoteText(quote.id, "Tablet text");
  await tablet.syncNow();
  return pair;
}

it("copies each record type to another device", async () => {
  const cloud = new FakeCloudStore();
  const tag = createTag();
  const quote = createQuote({ tagIds: [tag.id], text: "Ünïcödé 🌊\n“quoted”", author: "Anon" });
  const reflections = [createReflection({ quoteId: quote.id })];
  const interpretations = [createInterpretation({ quoteId: quote.id })];
  const initialRecords = { quotes: [quote], tags: [tag], reflections, interpretations };
  const tablet = await createDevice(cloud);

  await syncInOrder(await createDevice(cloud, initialRecords), tablet);

  expect(tablet.records.listLiveQuotes()).toEqual([quote]);
  expect(tablet.records.getTagNames(quote.tagIds)).toEqual([tag.name]);
  expect(tablet.records.getReflections(quote.id)).toEqual(reflections);
  expect(tablet.records.getInterpretations(quote.id)).toEqual(interpretations);
});

it("sends journal records only, and no settings", async () => {
  const { cloud, phone, quote } = await createFakeCloudPair();
  await phone.settings.updateSettings({ appearance: "dark" });
  await phone.syncNow();
  expect(cloud.listRecords().map(({ key }) => key)).toEqual([`quote_${quote.id}`]);
});

it("pushes nothing back after a pull", async () => {
  const { cloud, phone, tablet, quote } = await createFakeCloudPair();
  for (const text of ["One", "Two", "Three", "Four"]) await phone.editQuoteText(quote.id, text);
  await phone.syncNow();
  const pushSpy = jest.spyOn(cloud, "pushRecords");
  await syncInOrder(tablet, phone);
  expect(pushSpy).not.toHaveBeenCalled();
});

it("syncs a revisit without changing updatedAt", async () => {
  const { phone, tablet, quote } = await createFakeCloudPair();
  await recordRevisit(phone.journal, quote.id);
  await syncInOrder(phone, tablet);
  expect(tablet.getQuote(quote.id)).toMatchObject({ revisitCount: 1, updatedAt: quote.updatedAt });
});

it("syncs a change from a device whose clock is behind", async () => {
  const { phone, tablet, quote } = await createFakeCloudPair();
  tablet.advanceClock(-365 * millisecondsInDay);
  await setFavorite(tablet.journal, [quote.id], true);
  await syncInOrder(tablet, phone);
  expect(phone.getQuote(quote.id).isFavorite).toBe(true);
});

it("keeps an edit when another device revisits the quote later", async () => {
  const { phone, tablet, quote } = await createFakeCloudPair();
  await phone.editQuoteText(quote.id, "Edited");
  tablet.advanceClock(millisecondsInHour);
  await recordRevisit(tablet.journal, quote.id);
  await syncInOrder(phone, tablet, phone);
  expect(phone.getQuote(quote.id)).toMatchObject({ text: "Edited", revisitCount: 1 });
});

it("pushes a merge result that differs from the cloud's version", async () => {
  const { cloud, phone, quote } = await createFakeCloudPair();
  await phone.editQuoteText(quote.id, "Edited");
  await phone.syncNow();
  const [{ key, version }] = cloud.listRecords();
  const payload = encodePayload({ type: "quote", data: quote });
  await cloud.pushRecords([{ key, payload, baseVersion: version }]);

  await phone.syncNow();

  expect(cloud.listRecords()[0].payload).toContain("Edited");
});

describe("concurrent edits", () => {
  it("leave the later text and one conflict reflection on both devices", async () => {
    const { phone, tablet, quote } = await createConflictingPair();
    await syncInOrder(phone, tablet);
    for (const device of [phone, tablet]) {
      expect(device.getQuote(quote.id).text).toBe("Tablet text");
      expect(device.records.getReflections(quote.id)).toMatchObject([
        { body: "Phone text", origin: "syncConflict" },
      ]);
    }
  });

  it.each([0, 1, 2, 3])("keep the replaced text after a crash at write %i", async (writeCount) => {
    const { phone, quote } = await createConflictingPair();
    phone.storage.remainingWriteCount = writeCount;
    await phone.syncNow();
    phone.storage.remainingWriteCount = Infinity;

    const relaunched = await launchDevice(phone.services);
    await relaunched.syncNow();

    expect(relaunched.records.getReflections(quote.id)).toMatchObject([{ body: "Phone text" }]);
  });

  it("send the conflict reflection before the merged quote", async () => {
    const { cloud, phone } = await createConflictingPair();
    const pushSpy = jest.spyOn(cloud, "pushRecords");
    await phone.syncNow();
    const sentKeys = pushSpy.mock.calls.map(([records]) => records.map(({ key }) => key));
    expect(sentKeys).toEqual([
      [expect.stringMatching(/^reflection_/)],
      [expect.stringMatching(/^quote_/)],
    ]);
  });

  it("do not overwrite a conflict reflection that already exists", async () => {
    const { phone, quote } = await createConflictingPair();
    // Only the conflict reflection is stored, so the next run resolves the conflict again.
    phone.storage.remainingWriteCount = 1;
    await phone.syncNow();
    phone.storage.remainingWriteCount = Infinity;
    const [baseValues] = phone.records.getReflections(quote.id);
    const values = { ...baseValues, body: "Reworded" };
    await updateReflection(phone.journal, baseValues.id, { baseValues, values });

    await phone.syncNow();

    expect(phone.records.getReflections(quote.id)).toMatchObject([{ body: "Reworded" }]);
  });

  it("are merged when the other push arrives between the pull and the push", async () => {
    const { cloud, phone, tablet, quote } = await createFakeCloudPair();
    await phone.editQuoteText(quote.id, "Phone text");
    tablet.advanceClock(millisecondsInHour);
    await setFavorite(tablet.journal, [quote.id], true);
    jest.spyOn(cloud, "pushRecords").mockImplementationOnce(async (records) => {
      await tablet.syncNow();
      return cloud.pushRecords(records);
    });

    await syncInOrder(phone, tablet);

    expect(tablet.getQuote(quote.id)).toMatchObject({ text: "Phone text", isFavorite: true });
  });
});

it("keeps text that was pulled while an editor was open", async () => {
  const { phone, tablet, quote } = await createFakeCloudPair();
  const baseValues = getQuoteFields(phone.records, quote);
  await tablet.editQuoteText(quote.id, "Tablet text");
  await syncInOrder(tablet, phone);

  const values = { ...baseValues, text: "Typed text" };
  await updateQuote(phone.journal, quote.id, { baseValues, values });
  await syncInOrder(phone, tablet);

  expect(tablet.getQuote(quote.id).text).toBe("Typed text");
  expect(tablet.records.getReflections(quote.id)).toMatchObject([{ body: "Tablet text" }]);
});

it("sends an edit that was made while the previous version was in flight", async () => {
  const { cloud, phone, tablet, quote } = await createFakeCloudPair();
  await phone.editQuoteText(quote.id, "First edit");
  jest.spyOn(cloud, "pushRecords").mockImplementationOnce(async (records) => {
    await phone.editQuoteText(quote.id, "Second edit");
    return cloud.pushRecords(records);
  });
  await syncInOrder(phone, tablet);
  expect(tablet.getQuote(quote.id).text).toBe("Second edit");
});

it("keeps a new reflection visible when another device deleted its quote", async () => {
  const { phone, tablet, quote } = await createFakeCloudPair();
  await addReflection(phone.journal, quote.id, { body: "Still true", entryDate: "2027-01-09" });
  await deleteQuotes(tablet.journal, [quote.id]);
  await syncInOrder(phone, tablet);
  expect(tablet.records.getVisibleQuote(quote.id)?.text).toBe("Deleted quote");
  expect(tablet.records.getReflections(quote.id)).toMatchObject([{ body: "Still true" }]);
});

it("shows tags of the same name from two devices as one", async () => {
  const { phone, tablet, quote } = await createFakeCloudPair();
  await addTagToQuotes(phone.journal, [quote.id], "craft");
  await addTagToQuotes(tablet.journal, [quote.id], "Craft");
  await syncInOrder(phone, tablet, phone);
  expect(phone.records.getTagGroups().map(({ name }) => name)).toEqual(["Craft"]);
});
