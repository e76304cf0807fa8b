import { loadJournal } from "@/services/journal/journal";
import { addQuote, setFavorite } from "@/services/journal/operations/quotes";
import { addTagToQuotes } from "@/services/journal/operations/tags";
import { NewerSchemaError } from "@/services/storage/storedValue";
import { createQuote, createQuoteFields } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

const BUCKET_KEY = "keepline:records:7";
const quote = createQuote();

describe("loading", () => {
  it.each([
    ["truncated JSON", '{"schemaVersion":1,"content":[{"type":"quo'],
    ["an empty string", ""],
    ["null", "null"],
    ["no schemaVersion", '{"content":[]}'],
    ["a newer schemaVersion", '{"schemaVersion":999,"content":[]}'],
    ["content that is no array", '{"schemaVersion":1,"content":{}}'],
    ["an unknown record type", '{"schemaVersion":1,"content":[{"type":"x","data":{"id":"1"}}]}'],
    ["a record without an id", '{"schemaVersion":1,"content":[{"type":"quote","data":{}}]}'],
  ])("rejects and writes nothing when a bucket holds %s", async (_description, value) => {
    const { storage, services } = await createTestJournal({ quotes: [quote] });
    storage.values.set(BUCKET_KEY, value);
    const expectedValues = new Map(storage.values);
    await expect(loadJournal(services)).rejects.toThrow();
    expect(storage.values).toEqual(expectedValues);
  });

  it("rejects with NewerSchemaError for a newer schemaVersion", async () => {
    const { storage, services } = await createTestJournal();
    storage.values.set(BUCKET_KEY, '{"schemaVersion":999,"anotherShape":true}');
    await expect(loadJournal(services)).rejects.toBeInstanceOf(NewerSchemaError);
  });

  it("succeeds on a retry after a failed read", async () => {
    const { storage, reloadRecords } = await createTestJournal({ quotes: [quote] });
    jest.spyOn(storage, "readValues").mockRejectedValueOnce(new Error("I/O error"));
    await expect(reloadRecords()).rejects.toThrow("I/O error");
    expect((await reloadRecords()).listLiveQuotes()).toEqual([quote]);
  });
});

describe("writing", () => {
  it("writes one value for a change to one record", async () => {
    const quotes = Array.from({ length: 50 }, () => createQuote());
    const { journal, storage } = await createTestJournal({ quotes });
    const writeSpy = jest.spyOn(storage, "writeValues");
    await setFavorite(journal, [quotes[0].id], true);
    expect(writeSpy.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
  });

  it("stores a local change as dirty, with the record's cloudVersion", async () => {
    const { journal, reloadRecords } = await createTestJournal();
    await journal.runWrite((writer) =>
      writer.writeRecords([{ type: "quote", data: quote, isDirty: false, cloudVersion: "v7" }]),
    );
    await setFavorite(journal, [quote.id], true);
    const record = (await reloadRecords()).getStored("quote", quote.id);
    expect(record).toMatchObject({ isDirty: true, cloudVersion: "v7" });
  });

  it("loses none of several concurrent changes to one record", async () => {
    const { journal, reloadRecords } = await createTestJournal({ quotes: [quote] });
    await Promise.all(["a", "b", "c"].map((name) => addTagToQuotes(journal, [quote.id], name)));
    const records = await reloadRecords();
    expect(records.getTagNames(records.getLiveQuote(quote.id)!.tagIds)).toEqual(["a", "b", "c"]);
  });

  it("loses none of more concurrent additions than there are buckets", async () => {
    const { journal, reloadRecords } = await createTestJournal();
    await Promise.all(Array.from({ length: 300 }, () => addQuote(journal, createQuoteFields())));
    expect((await reloadRecords()).countLiveQuotes()).toBe(300);
  });

  it("publishes a change after the records in memory have it", async () => {
    const { journal, records } = await createTestJournal({ quotes: [quote] });
    const listener = jest.fn(() => records.getLiveQuote(quote.id)?.isFavorite);
    journal.changeStore.subscribe(listener);
    await setFavorite(journal, [quote.id], true);
    expect(listener.mock.results).toEqual([{ type: "return", value: true }]);
  });

  it("neither applies nor publishes a failed write", async () => {
    const { journal, records, storage } = await createTestJournal({ quotes: [quote] });
    const listener = jest.fn();
    journal.changeStore.subscribe(listener);
    storage.remainingWriteCount = 0;
    await expect(setFavorite(journal, [quote.id], true)).rejects.toThrow();
    expect(records.getLiveQuote(quote.id)).toEqual(quote);
    expect(listener).not.toHaveBeenCalled();
  });

  it("runs the write that is queued behind a failed one", async () => {
    const { journal, storage, reloadRecords } = await createTestJournal();
    jest.spyOn(storage, "writeValues").mockRejectedValueOnce(new Error("Disk full"));
    await Promise.allSettled(
      ["First", "Second"].map((text) => addQuote(journal, createQuoteFields({ text }))),
    );
    expect((await reloadRecords()).listLiveQuotes()).toMatchObject([{ text: "Second" }]);
  });
});
