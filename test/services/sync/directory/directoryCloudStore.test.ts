import { randomUUID } from "node:crypto";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { millisecondsInHour } from "date-fns/constants";
import { deleteQuotes, eraseTombstones } from "@/services/journal/operations/deletion";
import { createDirectoryCloudStore } from "@/services/sync/directory/directoryCloudStore";
import type { Quote } from "@/types/records";
import {
  createDevice,
  createQuotes,
  createSyncedPair,
  syncInOrder,
  type SyncDevice,
} from "../syncDevice";
import { createTemporaryDirectory } from "../temporaryDirectory";

async function createDirectoryPair() {
  const temporary = createTemporaryDirectory();
  const pair = await createSyncedPair(temporary.createStore(), temporary.createStore());
  return { ...temporary, ...pair };
}

async function syncEdits(device: SyncDevice, quoteId: string, editCount: number) {
  for (let editNumber = 1; editNumber <= editCount; editNumber++) {
    await device.editQuoteText(quoteId, `Edit ${editNumber}`);
    await device.syncNow();
  }
}

async function eraseQuote({ journal }: SyncDevice, quote: Quote) {
  await deleteQuotes(journal, [quote.id]);
  await eraseTombstones(journal, [{ type: "quote", data: quote }]);
}

describe("status", () => {
  it("is unavailable until a directory is chosen", async () => {
    const openDirectory = async () => undefined;
    const store = createDirectoryCloudStore({ openDirectory, generateId: randomUUID });
    expect(await store.getStatus()).toEqual({ isAvailable: false, reason: "noDirectory" });
  });

  it("is unavailable when the directory was removed", async () => {
    const { phone, path } = await createDirectoryPair();
    rmSync(path, { recursive: true });
    await phone.syncNow();
    expect(phone.getStatus()).toEqual({ kind: "unavailable", reason: "directoryInaccessible" });
  });

  it.each([
    ["write failed: ENOSPC (No space left on device)", { kind: "full" }],
    ["file could not be created", { kind: "unavailable", reason: "temporary" }],
  ])("reflects the write error %j", async (message, expectedStatus) => {
    const { phone, quote, directory } = await createDirectoryPair();
    jest.spyOn(directory, "createFile").mockRejectedValue(new Error(message));
    await syncEdits(phone, quote.id, 1);
    expect(phone.getStatus()).toEqual(expectedStatus);
  });
});

it("keeps both texts when each device pushed before it received the other's file", async () => {
  const { phone, tablet, quote, directory } = await createDirectoryPair();
  const initialFileIds = await directory.listFiles();
  const listSpy = jest.spyOn(directory, "listFiles").mockResolvedValue(initialFileIds);
  await phone.editQuoteText(quote.id, "Phone text");
  tablet.advanceClock(millisecondsInHour);
  await tablet.editQuoteText(quote.id, "Tablet text");
  await syncInOrder(phone, tablet);

  listSpy.mockRestore();
  await syncInOrder(phone, tablet);

  for (const device of [phone, tablet]) {
    expect(device.getQuote(quote.id).text).toBe("Tablet text");
    expect(device.records.getReflections(quote.id)).toMatchObject([{ body: "Phone text" }]);
  }
});

it("writes one file with one record for one edit", async () => {
  const { createStore, readAllFiles } = createTemporaryDirectory();
  const quotes = createQuotes(500);
  const phone = await createDevice(createStore(), { quotes });
  await phone.syncNow();
  const initialFiles = readAllFiles();

  await syncEdits(phone, quotes[0].id, 1);

  const newFiles = readAllFiles().filter((content) => !initialFiles.includes(content));
  expect(newFiles.map((content) => JSON.parse(content).records.length)).toEqual([1]);
});

it("writes nothing when a new device reads several versions of a record", async () => {
  const { phone, quote, directory, createStore } = await createDirectoryPair();
  const [oldFileId] = await directory.listFiles();
  await syncEdits(phone, quote.id, 3);
  const newFileIds = (await directory.listFiles()).filter((fileId) => fileId !== oldFileId);
  jest.spyOn(directory, "listFiles").mockResolvedValueOnce(newFileIds);
  const createSpy = jest.spyOn(directory, "createFile");
  const newDevice = await createDevice(createStore());

  await syncInOrder(newDevice, newDevice);

  expect(newDevice.getQuote(quote.id).text).toBe("Edit 3");
  expect(createSpy).not.toHaveBeenCalled();
});

it.each([0, 0.5])("retries a file of which the fraction %d is written", async (fraction) => {
  const { quote, listPaths, createStore } = await createDirectoryPair();
  const [filePath] = listPaths();
  const content = readFileSync(filePath, "utf8");
  const newDevice = await createDevice(createStore());

  writeFileSync(filePath, content.slice(0, content.length * fraction));
  await newDevice.syncNow();
  expect(newDevice.getStatus()).toEqual({ kind: "on" });

  writeFileSync(filePath, content);
  await newDevice.syncNow();
  expect(newDevice.records.listLiveQuotes()).toEqual([quote]);
});

describe("compaction", () => {
  it("bounds the file count, and keeps the latest version", async () => {
    const { phone, tablet, quote, listPaths } = await createDirectoryPair();
    await syncEdits(phone, quote.id, 40);
    await tablet.syncNow();
    expect(listPaths().length).toBeLessThanOrEqual(8);
    expect(tablet.getQuote(quote.id).text).toBe("Edit 40");
  });

  it("drops superseded versions", async () => {
    const { phone, quote, readAllFiles } = await createDirectoryPair();
    await syncEdits(phone, quote.id, 40);
    const records = readAllFiles().flatMap((content) => JSON.parse(content).records);
    expect(records.length).toBeLessThanOrEqual(8);
  });

  it("leaves the files of other apps alone", async () => {
    const { phone, quote, path } = await createDirectoryPair();
    writeFileSync(join(path, "notes.json"), '{"records":[]}');
    await syncEdits(phone, quote.id, 20);
    expect(readFileSync(join(path, "notes.json"), "utf8")).toBe('{"records":[]}');
  });

  it("keeps a version that this app cannot read", async () => {
    const { phone, quote, createStore, readAllFiles } = await createDirectoryPair();
    await createStore().pushRecords([{ key: `quote_${quote.id}`, payload: "newer format" }]);
    await syncEdits(phone, quote.id, 20);
    expect(readAllFiles().join()).toContain("newer format");
  });
});

describe("an erased quote", () => {
  it("leaves the directory, while the other records of its file stay", async () => {
    const { createStore, readAllFiles } = createTemporaryDirectory();
    const [erasedQuote, keptQuote] = createQuotes(2);
    const phone = await createDevice(createStore(), { quotes: [erasedQuote, keptQuote] });
    const tablet = await createDevice(createStore());
    const newDevice = await createDevice(createStore());
    await syncInOrder(phone, tablet);

    await eraseQuote(tablet, erasedQuote);
    await syncInOrder(tablet, newDevice);

    expect(readAllFiles().join()).not.toContain(erasedQuote.text);
    expect(newDevice.records.listLiveQuotes()).toEqual([keptQuote]);
  });

  it("leaves the directory after an interrupted purge", async () => {
    const { phone, quote, directory, readAllFiles } = await createDirectoryPair();
    await eraseQuote(phone, quote);
    jest.spyOn(directory, "deleteFile").mockRejectedValueOnce(new Error("failed to delete"));
    await syncInOrder(phone, phone);
    expect(readAllFiles().join()).not.toContain(quote.text);
  });

  it("leaves the directory again when an old file arrives late", async () => {
    const { phone, quote, path, readAllFiles } = await createDirectoryPair();
    const [oldContent] = readAllFiles();
    await eraseQuote(phone, quote);
    await phone.syncNow();

    writeFileSync(join(path, "late.json"), oldContent);
    await phone.syncNow();

    expect(readAllFiles().join()).not.toContain(quote.text);
  });
});

it("asks before it refills a directory that the user emptied", async () => {
  const { phone, quote, listPaths, readAllFiles } = await createDirectoryPair();
  for (const filePath of listPaths()) rmSync(filePath);
  await phone.syncNow();
  expect(phone.getStatus()).toEqual({ kind: "paused", reason: "cloudDeleted" });

  await phone.engine.answerAccountQuestion(true);
  expect(readAllFiles().join()).toContain(quote.text);
});
