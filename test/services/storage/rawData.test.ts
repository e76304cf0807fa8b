import { createRawDataFile } from "@/services/storage/rawData";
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
  expect(JSON.parse(await createRawDataFile(createStorage()))).toEqual({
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
  expect(JSON.parse(await createRawDataFile(storage))).toMatchObject({
    values: VALUES,
    unreadableKeys: ["keepline:records:7"],
  });
});
