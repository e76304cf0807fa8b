import { SCHEMA_VERSION } from "@/constants/limits";
import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { createQuote } from "@/test/factories";
import { createDevice, launchDevice } from "./syncDevice";

const quote = createQuote();
const validContent = { schemaVersion: SCHEMA_VERSION, type: "quote", data: quote };

function createPayload(changes: object) {
  return JSON.stringify({ ...validContent, ...changes });
}

describe.each([
  ["is not JSON", "{"],
  ["fails validation", createPayload({ data: { ...quote, text: " " } })],
  ["has an unknown type", createPayload({ type: "book" })],
  ["has another record's id", createPayload({ data: createQuote() })],
  [
    "has a newer schemaVersion",
    createPayload({ schemaVersion: SCHEMA_VERSION + 1, data: { ...quote, revisitCount: 1 } }),
  ],
])("a cloud record that %s", (_, payload) => {
  async function createDeviceWithUnreadableRecord() {
    const cloud = new FakeCloudStore();
    await cloud.pushRecords([{ key: `quote_${quote.id}`, payload }]);
    const phone = await createDevice(cloud, { quotes: [quote] });
    await phone.syncNow();
    return { cloud, phone };
  }

  it("is not applied", async () => {
    const { phone } = await createDeviceWithUnreadableRecord();
    expect(phone.records.listLiveQuotes()).toEqual([quote]);
  });

  it("is not overwritten", async () => {
    const { cloud, phone } = await createDeviceWithUnreadableRecord();
    await phone.editQuoteText(quote.id, "Edited");
    await phone.syncNow();
    expect(cloud.listRecords()).toMatchObject([{ payload }]);
    expect(phone.countDirtyRecords()).toBe(1);
  });

  it("is reported while sync stays on", async () => {
    const { phone } = await createDeviceWithUnreadableRecord();
    expect(phone.engine.store.getState()).toMatchObject({
      status: { kind: "on" },
      hasUnreadableRecords: true,
    });
  });

  it("is pulled again only after an app update", async () => {
    const { cloud, phone } = await createDeviceWithUnreadableRecord();
    const pullSpy = jest.spyOn(cloud, "pullRecords");

    await (await launchDevice(phone.services)).syncNow();
    expect(pullSpy).not.toHaveBeenCalledWith(undefined);

    await (await launchDevice({ ...phone.services, appVersion: "1.1.0" })).syncNow();
    expect(pullSpy).toHaveBeenCalledWith(undefined);
  });
});
