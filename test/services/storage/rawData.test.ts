import { MAX_IMPORT_BYTES } from "@/services/export/exportFormat";
import { createRawDataFiles } from "@/services/storage/rawData";
import { BUCKET_KEYS } from "@/services/storage/storageKeys";
import { MemoryStorage } from "@/test/memoryStorage";

const VALUES = {
  "keepline:settings": '{"schemaVersion":999}',
  "keepline:drafts": '{"schemaVersion":1,"content":{}}',
  "keepline:records:255": '{"schemaVersion":1,"content":[{"text":"Trunca',
};

function createStorage() {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(VALUES)) storage.values.set(key, value.padEnd(1_025));
  return storage;
}

it("exports corrupt and newer values as they are, without padding", async () => {
  expect(JSON.parse((await createRawDataFiles(createStorage()))[0])).toEqual({
    format: "keepline-raw-data",
    values: VALUES,
    unreadableKeys: [],
  });
});

it("lists a key whose read fails, and exports the others", async () => {
  const storage = createStorage();
  const readValues = storage.readValues.bind(storage);
  storage.readValues = (keys) =>
    keys.includes("keepline:records:7") ? Promise.reject(new Error("I/O error")) : readValues(keys);
  expect(JSON.parse((await createRawDataFiles(storage))[0])).toMatchObject({
    values: VALUES,
    unreadableKeys: ["keepline:records:7"],
  });
});

it("splits a large journal into files that can each be imported", async () => {
  const storage = new MemoryStorage();
  for (const key of BUCKET_KEYS) storage.values.set(key, "語".repeat(30_000));
  const files = await createRawDataFiles(storage);

  expect(files.flatMap((file) => Object.keys(JSON.parse(file).values))).toEqual(BUCKET_KEYS);
  expect(Math.max(...files.map((file) => Buffer.byteLength(file)))).toBeLessThan(MAX_IMPORT_BYTES);
});
