import { loadDraftStore } from "@/services/drafts/draftStore";
import { loadJournal } from "@/services/journal/journal";
import { listRecentlyDeleted } from "@/services/journal/recentlyDeleted";
import { quoteFormSchema, reflectionFormSchema } from "@/services/journal/schemas/forms";
import { loadSettingsStore } from "@/services/settings/settingsStore";
import { editQuote } from "@/test/editQuote";
import { createTestJournal } from "@/test/testJournal";
import type { StoredRecord } from "@/types/records";
// Phones hold values in this format. Never edit the fixture; add one for each new version.
import fixture from "./fixtures/version-1.json";

const QUOTE_ID = "8ca59966-66ce-4b36-8512-bd1311072231";
const REFLECTION_ID = "5e48d9df-fb8c-4242-a48a-06426edb6c10";

const fixtureRecords = Object.entries(fixture)
  .filter(([key]) => key.startsWith("keepline:records:"))
  .flatMap(([, { content }]) => content as StoredRecord[]);

async function openFixture() {
  const { storage, services, reloadRecords } = await createTestJournal();
  for (const [key, value] of Object.entries(fixture)) {
    storage.values.set(key, JSON.stringify(value).padEnd(1_025));
  }
  const journal = await loadJournal(services);
  return { storage, journal, records: journal.records, reloadRecords };
}

describe("storage of version 1", () => {
  it("opens with every field and the sync state of every record", async () => {
    const { records } = await openFixture();
    const loadedRecords = fixtureRecords.map(({ type, data }) => records.getStored(type, data.id));
    expect(loadedRecords).toHaveLength(13);
    expect(loadedRecords).toMatchObject(fixtureRecords);
  });

  it("shows only the live quotes", async () => {
    const { records } = await openFixture();
    const texts = records.listVisibleQuotes().map(({ text }) => text);
    expect(texts.sort()).toEqual([
      "Time is but the stream I go a-fishing in.",
      "古池や\n蛙飛び込む\n水の音 🐸",
    ]);
  });

  it("links a quote to its tags, reflections and interpretations", async () => {
    const { records } = await openFixture();
    expect({
      tagNames: records.getTagNames(records.getLiveQuote(QUOTE_ID)!.tagIds),
      origins: records.getReflections(QUOTE_ID).map(({ origin }) => origin),
      kinds: records.getInterpretations(QUOTE_ID).map(({ kind }) => kind),
    }).toEqual({
      tagNames: ["Nature"],
      origins: ["user", "syncConflict", "migratedNote"],
      kinds: ["summary", "themes"],
    });
  });

  it("offers the tombstone for a restore, and not the deletion marker", async () => {
    const { records } = await openFixture();
    expect(listRecentlyDeleted(records)).toMatchObject([
      { record: { data: { text: "Forever is composed of nows." } }, reflectionCount: 1 },
    ]);
  });

  it("keeps the other records when one is edited", async () => {
    const { journal, reloadRecords } = await openFixture();
    await editQuote(journal, QUOTE_ID, { text: "Edited." });
    const records = await reloadRecords();
    const expectedRecords = fixtureRecords.map((record) =>
      record.data.id === QUOTE_ID ? { data: { text: "Edited." } } : record,
    );
    const loadedRecords = fixtureRecords.map(({ type, data }) => records.getStored(type, data.id));
    expect(loadedRecords).toMatchObject(expectedRecords);
  });

  it("opens with every setting", async () => {
    const { storage } = await openFixture();
    const settings = (await loadSettingsStore(storage)).getState();
    expect(settings).toMatchObject(fixture["keepline:settings"].content);
  });

  it.each([
    ["quote:", quoteFormSchema],
    [`reflection:${QUOTE_ID}:${REFLECTION_ID}`, reflectionFormSchema],
  ] as const)("opens the draft %j with values that its form accepts", async (key, schema) => {
    const { storage } = await openFixture();
    const draft = (await loadDraftStore(storage)).getDraft(key);
    expect({ ...draft, values: schema.parse(draft?.values) }).toMatchObject(
      fixture["keepline:drafts"].content[key],
    );
  });
});
