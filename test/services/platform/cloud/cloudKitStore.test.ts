import type { AccountStatus, CloudKitErrorCode } from "@/modules/cloud-store";
import { createCloudKitStore } from "@/services/platform/cloud/cloudKitStore";
import { createFakeCloudStoreModule } from "@/test/services/sync/fakeCloudStoreModule";

const records = ["1", "2", "3"].map((id) => ({ key: `quote_${id}`, payload: id }));

function createStore() {
  const nativeModule = createFakeCloudStoreModule();
  return { nativeModule, store: createCloudKitStore(nativeModule) };
}

describe("getStatus", () => {
  it("uses the iCloud user id as accountId, so that an account change is detected", async () => {
    const { nativeModule, store } = createStore();
    expect(await store.getStatus()).toEqual({ isAvailable: true, accountId: "_user" });
    jest.spyOn(nativeModule, "getUserId").mockResolvedValue({ value: "_other" });
    expect(await store.getStatus()).toEqual({ isAvailable: true, accountId: "_other" });
  });

  it.each<[AccountStatus, string]>([
    ["noAccount", "noAccount"],
    ["restricted", "restricted"],
    ["couldNotDetermine", "temporary"],
    ["temporarilyUnavailable", "temporary"],
  ])("maps the account status %s to the reason %s", async (value, reason) => {
    const { nativeModule, store } = createStore();
    jest.spyOn(nativeModule, "getAccountStatus").mockResolvedValue({ value });
    expect(await store.getStatus()).toEqual({ isAvailable: false, reason });
  });

  it.each(["getAccountStatus", "getUserId"] as const)("rejects when %s fails", async (method) => {
    const { nativeModule, store } = createStore();
    jest.spyOn(nativeModule, method).mockResolvedValue({ errors: [{ code: "networkFailure" }] });
    await expect(store.getStatus()).rejects.toMatchObject({ code: "offline" });
  });
});

describe("pullRecords", () => {
  it("creates the zone on a pull without a cursor", async () => {
    expect(await createStore().store.pullRecords()).toMatchObject({ records: [] });
  });

  it("does not create the zone on a pull with a cursor", async () => {
    const { nativeModule, store } = createStore();
    const createSpy = jest.spyOn(nativeModule, "createZone");
    await expect(store.pullRecords("token")).rejects.toMatchObject({ code: "cursorExpired" });
    expect(createSpy).not.toHaveBeenCalled();
  });

  it("rejects when the zone cannot be created", async () => {
    const { nativeModule, store } = createStore();
    jest
      .spyOn(nativeModule, "createZone")
      .mockResolvedValue({ errors: [{ code: "quotaExceeded" }] });
    await expect(store.pullRecords()).rejects.toMatchObject({ code: "quota" });
  });
});

describe("pushRecords", () => {
  it("maps each record's result", async () => {
    const { nativeModule, store } = createStore();
    const serverRecord = { key: "quote_2", payload: "server", version: "b" };
    jest.spyOn(nativeModule, "saveRecords").mockResolvedValue({
      value: [{ version: "a" }, { serverRecord }, { errors: [{ code: "other" }] }],
    });
    expect(await store.pushRecords(records)).toEqual([
      { outcome: "saved", version: "a" },
      { outcome: "conflict", cloudRecord: serverRecord },
      { outcome: "failed" },
    ]);
  });

  it("halves a batch until it is within the limit", async () => {
    const { nativeModule, store } = createStore();
    jest
      .spyOn(nativeModule, "saveRecords")
      .mockImplementation(async (batch) =>
        batch.length > 1
          ? { errors: [{ code: "limitExceeded" }] }
          : { value: [{ version: batch[0].payload }] },
      );
    expect(await store.pushRecords(records)).toMatchObject([
      { version: "1" },
      { version: "2" },
      { version: "3" },
    ]);
  });

  it("rejects when one record alone exceeds the limit", async () => {
    const { nativeModule, store } = createStore();
    jest
      .spyOn(nativeModule, "saveRecords")
      .mockResolvedValue({ errors: [{ code: "limitExceeded" }] });
    await expect(store.pushRecords(records)).rejects.toMatchObject({ code: "temporary" });
  });

  it("rejects with the longest retry delay among the records", async () => {
    const { nativeModule, store } = createStore();
    jest.spyOn(nativeModule, "saveRecords").mockResolvedValue({
      value: [2, 7.5, 3].map((retryAfterSeconds) => ({
        errors: [{ code: "other", retryAfterSeconds }],
      })),
    });
    await expect(store.pushRecords(records)).rejects.toMatchObject({
      code: "temporary",
      retryAfterMs: 7_500,
    });
  });
});

describe.each<[CloudKitErrorCode, string]>([
  ["changeTokenExpired", "cursorExpired"],
  ["zoneNotFound", "cursorExpired"],
  ["userDeletedZone", "cloudDeleted"],
  ["quotaExceeded", "quota"],
  ["notAuthenticated", "noAccount"],
  ["managedAccountRestricted", "restricted"],
  ["networkUnavailable", "offline"],
  ["networkFailure", "offline"],
])("the CloudKit error %s becomes %s", (code, expectedCode) => {
  it("in a pull", async () => {
    const { nativeModule, store } = createStore();
    jest.spyOn(nativeModule, "fetchChanges").mockResolvedValue({ errors: [{ code }] });
    await expect(store.pullRecords("token")).rejects.toMatchObject({ code: expectedCode });
  });

  it("nested in the partial failure of a purge", async () => {
    const { nativeModule, store } = createStore();
    jest
      .spyOn(nativeModule, "saveRecords")
      .mockResolvedValue({ errors: [{ code: "other" }, { code }] });
    await expect(store.purgeRecords(records)).rejects.toMatchObject({ code: expectedCode });
  });

  it("in one record's result of a push", async () => {
    const { nativeModule, store } = createStore();
    jest.spyOn(nativeModule, "saveRecords").mockResolvedValue({
      value: [{ version: "a" }, { errors: [{ code }] }, { version: "b" }],
    });
    await expect(store.pushRecords(records)).rejects.toMatchObject({ code: expectedCode });
  });
});

it("treats any other error as temporary, without a retry delay", async () => {
  const { nativeModule, store } = createStore();
  jest.spyOn(nativeModule, "fetchChanges").mockResolvedValue({ errors: [{ code: "other" }] });
  await expect(store.pullRecords("token")).rejects.toMatchObject({
    code: "temporary",
    retryAfterMs: undefined,
  });
});
