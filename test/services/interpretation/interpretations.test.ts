import {
  deleteInterpretation,
  generateInterpretation,
  getInterpretation,
} from "@/services/interpretation/interpretations";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import { interpretationSchema } from "@/services/journal/schemas/interpretation";
import { createInterpretation, createQuote, createReflection } from "@/test/factories";
import { FAKE_SUMMARY, FAKE_THEMES, FakeLocalModel } from "@/test/fakeLocalModel";
import { createTestJournal } from "@/test/testJournal";
import type { AIInterpretation } from "@/types/records";

const quote = createQuote();
const quoteId = quote.id;
const reflections = [
  createReflection({ quoteId, body: "First.", updatedAt: "2027-01-05T00:00:00.000Z" }),
  createReflection({ quoteId, body: "Second.", entryDate: "2027-01-02" }),
];
const earlierSummary = createInterpretation({ quoteId });
const laterSummary = createInterpretation({ quoteId, createdAt: "2027-02-01T00:00:00.000Z" });

async function createFixture(interpretations: AIInterpretation[] = []) {
  const testJournal = await createTestJournal({ quotes: [quote], reflections, interpretations });
  return { ...testJournal, localModel: new FakeLocalModel() };
}

describe("generateInterpretation", () => {
  it("stores themes with the quote's updatedAt", async () => {
    const fixture = await createFixture();
    await generateInterpretation(fixture, quoteId, "themes");
    expect((await fixture.reloadRecords()).getInterpretations(quoteId)).toMatchObject([
      { kind: "themes", themes: FAKE_THEMES, sourceUpdatedAt: quote.updatedAt },
    ]);
  });

  it("stores a summary with the latest updatedAt of its source", async () => {
    const fixture = await createFixture();
    await generateInterpretation(fixture, quoteId, "summary");
    expect((await fixture.reloadRecords()).getInterpretations(quoteId)).toMatchObject([
      { kind: "summary", content: FAKE_SUMMARY, sourceUpdatedAt: reflections[0].updatedAt },
    ]);
  });

  it.each(["themes", "summary"] as const)(
    "stores a %s record that its schema accepts",
    async (kind) => {
      const fixture = await createFixture();
      await generateInterpretation(fixture, quoteId, kind);
      const interpretation = getInterpretation(fixture.records, quoteId, kind);
      expect(interpretationSchema.parse(interpretation)).toEqual(interpretation);
    },
  );

  it("sends the reflections oldest first", async () => {
    const fixture = await createFixture();
    const spy = jest.spyOn(fixture.localModel, "summariseReflections");
    await generateInterpretation(fixture, quoteId, "summary");
    expect(spy).toHaveBeenCalledWith(["First.", "Second."], quote.text);
  });

  it("replaces the earlier interpretations of the same kind", async () => {
    const fixture = await createFixture([earlierSummary, laterSummary]);
    await generateInterpretation(fixture, quoteId, "summary");
    expect(fixture.records.getInterpretations(quoteId)).toMatchObject([{ content: FAKE_SUMMARY }]);
  });

  it("keeps the interpretation of the other kind", async () => {
    const fixture = await createFixture([earlierSummary]);
    await generateInterpretation(fixture, quoteId, "themes");
    expect(getInterpretation(fixture.records, quoteId, "summary")).toEqual(earlierSummary);
  });

  it("keeps the earlier interpretation when the model fails", async () => {
    const fixture = await createFixture([earlierSummary]);
    fixture.localModel.mode = "failing";
    await expect(generateInterpretation(fixture, quoteId, "summary")).rejects.toThrow("failing");
    expect(fixture.records.getInterpretations(quoteId)).toEqual([earlierSummary]);
  });

  it.each([
    [0, laterSummary.content],
    [1, FAKE_SUMMARY],
  ])("leaves a summary when storage fails after %d writes", async (writeCount, expectedContent) => {
    const fixture = await createFixture([laterSummary]);
    fixture.storage.remainingWriteCount = writeCount;
    await expect(generateInterpretation(fixture, quoteId, "summary")).rejects.toThrow();
    const records = await fixture.reloadRecords();
    expect(getInterpretation(records, quoteId, "summary")?.content).toBe(expectedContent);
  });

  it("drops the result when the quote is deleted during generation", async () => {
    const fixture = await createFixture();
    jest.spyOn(fixture.localModel, "generateThemes").mockImplementation(async () => {
      await deleteQuotes(fixture.journal, [quoteId]);
      return FAKE_THEMES;
    });
    await generateInterpretation(fixture, quoteId, "themes");
    expect(fixture.records.listStored("interpretation")).toEqual([]);
  });
});

describe("getInterpretation", () => {
  it("returns the newest interpretation of the kind", async () => {
    const { records } = await createFixture([earlierSummary, laterSummary]);
    expect(getInterpretation(records, quoteId, "summary")).toEqual(laterSummary);
  });
});

describe("deleteInterpretation", () => {
  it("stores a tombstone for sync", async () => {
    const { journal, reloadRecords } = await createFixture([earlierSummary]);
    await deleteInterpretation(journal, earlierSummary.id);
    expect((await reloadRecords()).getStored("interpretation", earlierSummary.id)).toMatchObject({
      isDirty: true,
      data: { deletedAt: expect.any(String) },
    });
  });

  it("deletes every interpretation of that kind, and no other", async () => {
    const themes = createInterpretation({ quoteId, kind: "themes" });
    const { journal, records } = await createFixture([earlierSummary, laterSummary, themes]);
    await deleteInterpretation(journal, laterSummary.id);
    expect(records.getInterpretations(quoteId)).toEqual([themes]);
  });
});
