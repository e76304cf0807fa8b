import { randomUUID } from "node:crypto";
import { readVectorBucket, writeVectorBucket } from "@/services/similarity/vectorBuckets";
import { serializeValue } from "@/services/storage/storedValue";
import { MemoryStorage } from "@/test/memoryStorage";

const KEY = "keepline:vectors:0";
const vector = {
  quoteId: randomUUID(),
  textHash: 0xffffffff,
  language: "en",
  revision: 1,
  values: Int8Array.from({ length: 512 }, (_, index) => index),
  norm: Math.PI,
};

it("reads back every byte value", async () => {
  const storage = new MemoryStorage();
  await writeVectorBucket(storage, 0, [vector]);
  expect(await readVectorBucket(storage, 0)).toEqual([vector]);
});

it("stores a vector of 512 dimensions in less than 850 bytes", async () => {
  const storage = new MemoryStorage();
  await writeVectorBucket(storage, 0, Array(100).fill(vector));
  expect(storage.values.get(KEY)?.length).toBeLessThan(100 * 850);
});

it("refuses to write a value above 1 MB", async () => {
  const storage = new MemoryStorage();
  await expect(writeVectorBucket(storage, 0, Array(1_300).fill(vector))).rejects.toThrow("exceeds");
  expect(storage.values.size).toBe(0);
});

it.each([
  ["invalid JSON", "{"],
  ["another shape", serializeValue([{ quoteId: 1 }])],
  ["invalid base64", serializeValue([{ ...vector, values: "%" }])],
  ["a newer schemaVersion", JSON.stringify({ schemaVersion: 99, content: [] })],
])("reads a value with %s as empty", async (_name, value) => {
  const storage = new MemoryStorage();
  storage.values.set(KEY, value);
  expect(await readVectorBucket(storage, 0)).toEqual([]);
});

it("reads a bucket as empty when storage rejects", async () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, "readValues").mockRejectedValue(new Error("Read failed."));
  expect(await readVectorBucket(storage, 0)).toEqual([]);
});
