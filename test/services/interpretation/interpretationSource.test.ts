import { generateInterpretation } from "@/services/interpretation/interpretations";
import { isInterpretationOutdated } from "@/services/interpretation/interpretationSource";
import {
  deleteQuotes,
  deleteReflection,
  restoreTombstones,
} from "@/services/journal/operations/deletion";
import { setFavorite } from "@/services/journal/operations/quotes";
import { addReflection, updateReflection } from "@/services/journal/operations/reflections";
import { addTagToQuotes } from "@/services/journal/operations/tags";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { editQuote } from "@/test/editQuote";
import { createInterpretation, createQuote, createReflection } from "@/test/factories";
import { FAKE_SUMMARY, FakeLocalModel } from "@/test/fakeLocalModel";
import { createTestJournal } from "@/test/testJournal";

const quote = createQuote();
const quoteId = quote.id;
const reflection = createReflection({ quoteId });
const initialRecords = {
  quotes: [quote],
  reflections: [reflection, createReflection({ quoteId, body: "A second thought." })],
};

const CHANGES = {
  "a view": (journal) => recordRevisit(journal, quoteId),
  "a favorite": (journal) => setFavorite(journal, [quoteId], true),
  "a new tag": (journal) => addTagToQuotes(journal, [quoteId], "attention"),
  "a text edit": (journal) => editQuote(journal, quoteId, { text: "Another text." }),
  "a new reflection": (journal) =>
    addReflection(journal, quoteId, { body: "New.", entryDate: "2027-01-09" }),
  "a reflection edit": (journal) =>
    updateReflection(journal, reflection.id, {
      baseValues: reflection,
      values: { ...reflection, body: "Edited." },
    }),
  "a reflection deletion": (journal) => deleteReflection(journal, reflection.id),
  "an undone reflection deletion": async (journal) => {
    await deleteReflection(journal, reflection.id);
    await restoreTombstones(journal, [{ type: "reflection", data: reflection }]);
  },
  "an undone quote deletion": async (journal) =>
    restoreTombstones(journal, await deleteQuotes(journal, [quoteId])),
  "a late pull of an old reflection": (journal) => {
    const data = createReflection({ quoteId, updatedAt: "2026-06-01T00:00:00.000Z" });
    return journal.runWrite(({ writeRecords }) =>
      writeRecords([{ type: "reflection", data, isDirty: false }]),
    );
  },
};

function isOutdated(records) {
  return isInterpretationOutdated(records, records.getInterpretations(quoteId)[0]);
}

/** Evaluates before the change too, so that a stale cached result would fail the test. */
async function isOutdatedAfter(journal, change) {
  expect(isOutdated(journal.records)).toBe(false);
  await CHANGES[change](journal);
  return isOutdated(journal.records);
}

async function createJournalWithGenerated(kind) {
  const testJournal = await createTestJournal(initialRecords);
  await generateInterpretation({ ...testJournal, localModel: new FakeLocalModel() }, quoteId, kind);
  return testJournal;
}

describe("a generated summary", () => {
  it.each([
    "a text edit",
    "a new reflection",
    "a reflection edit",
    "a reflection deletion",
    "a late pull of an old reflection",
  ])("is outdated after %s", async (change) => {
    const { journal } = await createJournalWithGenerated("summary");
    expect(await isOutdatedAfter(journal, change)).toBe(true);
  });

  it.each([
    "a view",
    "a favorite",
    "a new tag",
    "an undone reflection deletion",
    "an undone quote deletion",
  ])("is current after %s", async (change) => {
    const { journal } = await createJournalWithGenerated("summary");
    expect(await isOutdatedAfter(journal, change)).toBe(false);
  });

  it("is current after a relaunch", async () => {
    const { reloadRecords } = await createJournalWithGenerated("summary");
    expect(isOutdated(await reloadRecords())).toBe(false);
  });

  it("is outdated when a reflection is added during generation", async () => {
    const { journal, records } = await createTestJournal(initialRecords);
    const localModel = new FakeLocalModel();
    jest.spyOn(localModel, "summariseReflections").mockImplementation(async () => {
      await CHANGES["a new reflection"](journal);
      return FAKE_SUMMARY;
    });
    await generateInterpretation({ journal, localModel }, quoteId, "summary");
    expect(isOutdated(records)).toBe(true);
  });
});

describe("generated themes", () => {
  it("are outdated after a text edit", async () => {
    const { journal } = await createJournalWithGenerated("themes");
    expect(await isOutdatedAfter(journal, "a text edit")).toBe(true);
  });

  it.each(["a view", "a favorite", "a new tag", "a new reflection"])(
    "are current after %s",
    async (change) => {
      const { journal } = await createJournalWithGenerated("themes");
      expect(await isOutdatedAfter(journal, change)).toBe(false);
    },
  );
});

describe("a summary without a source hash", () => {
  const interpretations = [createInterpretation({ quoteId })];

  it.each(["a text edit", "a new reflection", "a reflection deletion"])(
    "is outdated after %s",
    async (change) => {
      const { journal } = await createTestJournal({ ...initialRecords, interpretations });
      expect(await isOutdatedAfter(journal, change)).toBe(true);
    },
  );

  it("is current after a view", async () => {
    const { journal } = await createTestJournal({ ...initialRecords, interpretations });
    expect(await isOutdatedAfter(journal, "a view")).toBe(false);
  });
});
