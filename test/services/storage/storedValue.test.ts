import { loadDraftStore } from "@/services/drafts/draftStore";
import { loadSettingsStore } from "@/services/settings/settingsStore";
import { NewerSchemaError, parseValue, serializeValue } from "@/services/storage/storedValue";
import { createQuote } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";

it("pads buckets, settings and drafts to more than 1,024 characters", async () => {
  const { storage } = await createTestJournal({ quotes: [createQuote()] });
  await (await loadSettingsStore(storage)).updateSettings({ appearance: "dark" });
  await (await loadDraftStore(storage)).setDraft("quote:", { values: "a", baseValues: "" });
  const lengths = [...storage.values.values()].map(({ length }) => length);
  expect(lengths).toHaveLength(3);
  expect(Math.min(...lengths)).toBeGreaterThan(1_024);
});

it.each([0, 5_000])("reads back content with %i trailing spaces", (spaceCount) => {
  const content = { text: `a${" ".repeat(spaceCount)}` };
  expect(parseValue(serializeValue(content))).toEqual(content);
});

it("distinguishes a newer schemaVersion from a corrupt value", () => {
  expect(() => parseValue('{"schemaVersion":999}')).toThrow(NewerSchemaError);
  expect(() => parseValue('{"schemaVersion":1}')).toThrow("no valid schemaVersion and content");
});
