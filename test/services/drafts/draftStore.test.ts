import { type DraftStore, loadDraftStore } from "@/services/drafts/draftStore";
import { DRAFTS_KEY } from "@/services/storage/storageKeys";
import { MemoryStorage } from "@/test/memoryStorage";

let storage: MemoryStorage;
let store: DraftStore;

const createDraft = (text: string) => ({ values: { text }, baseValues: { text: "" } });
const reloadDraft = async (key: string) => (await loadDraftStore(storage)).getDraft(key);

beforeEach(async () => {
  storage = new MemoryStorage();
  store = await loadDraftStore(storage);
});

it("finds the last of several concurrent versions after a relaunch", async () => {
  await Promise.all(["S", "Sl", "Slow"].map((text) => store.setDraft("quote:", createDraft(text))));
  expect(await reloadDraft("quote:")).toEqual(createDraft("Slow"));
});

it("removes one draft and keeps the others", async () => {
  await store.setDraft("quote:", createDraft("New"));
  await store.setDraft("quote:1", createDraft("Edited"));
  await store.setDraft("quote:", undefined);
  expect(store.listKeys()).toEqual(["quote:1"]);
  expect((await loadDraftStore(storage)).listKeys()).toEqual(["quote:1"]);
});

it("writes nothing to remove a draft that does not exist", async () => {
  await store.setDraft("quote:", undefined);
  expect(storage.values.size).toBe(0);
});

it("stores a draft whose write failed with the next write", async () => {
  storage.remainingWriteCount = 0;
  await store.setDraft("quote:", createDraft("New"));
  storage.remainingWriteCount = Infinity;
  await store.setDraft("quote:1", createDraft("Edited"));
  expect(await reloadDraft("quote:")).toEqual(createDraft("New"));
});

it("stores a pasted chapter whole, although it is too long to save as a quote", async () => {
  const draft = createDraft("語".repeat(100_000));
  await store.setDraft("quote:", draft);
  expect(await reloadDraft("quote:")).toEqual(draft);
});

it("never writes more than 1 MB, so that Android can read the value at launch", async () => {
  for (const key of ["quote:1", "quote:2", "quote:3", "quote:4"]) {
    await store.setDraft(key, createDraft("語".repeat(200_000)));
  }
  expect(Buffer.byteLength(storage.values.get(DRAFTS_KEY)!)).toBeLessThanOrEqual(1_000_000);
});

it("keeps the previous version of a draft that grows too large to store", async () => {
  await store.setDraft("quote:", createDraft("Typed"));
  await store.setDraft("quote:", createDraft("a".repeat(3_000_000)));
  expect((await reloadDraft("quote:"))?.values).toHaveProperty("text.length", "Typed".length);
});

it("rejects an unreadable value instead of starting without drafts", async () => {
  storage.values.set(DRAFTS_KEY, "{");
  await expect(loadDraftStore(storage)).rejects.toThrow();
});
