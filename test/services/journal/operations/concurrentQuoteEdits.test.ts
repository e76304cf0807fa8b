import { deleteQuotes, eraseTombstones } from "@/services/journal/operations/deletion";
import { getQuoteFields, updateQuote } from "@/services/journal/operations/quotes";
import { addTagToQuotes, deleteTag, renameTag } from "@/services/journal/operations/tags";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { editQuote } from "@/test/editQuote";
import { createQuote, createReflection, createTag } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import type { QuoteFields } from "@/types/forms";
import type { Quote } from "@/types/records";

const tag = createTag({ name: "time" });

/** Reads the base values now. `saveEditor` applies changes to them later. */
async function openEditor(overrides: Partial<Quote> = {}) {
  const quote = createQuote({ text: "Base.", author: "Ada", tagIds: [tag.id], ...overrides });
  const { id } = quote;
  const { journal, records, storage } = await createTestJournal({ quotes: [quote], tags: [tag] });
  const baseValues = getQuoteFields(records, quote);
  return {
    id,
    journal,
    records,
    storage,
    saveEditor: (changes: Partial<QuoteFields>) =>
      updateQuote(journal, id, { baseValues, values: { ...baseValues, ...changes } }),
    getFields: () => getQuoteFields(records, records.getLiveQuote(id)!),
  };
}

describe("a change that arrives while the editor is open", () => {
  it("survives in the fields that the user did not change", async () => {
    const { id, journal, saveEditor, getFields } = await openEditor();
    await editQuote(journal, id, { text: "Remote.", isFavorite: true });
    await saveEditor({ author: "Grace" });
    expect(getFields()).toMatchObject({ text: "Remote.", isFavorite: true, author: "Grace" });
  });

  it("survives in a field that the form only trimmed", async () => {
    const { id, journal, saveEditor, getFields } = await openEditor({ author: "Ada " });
    await editQuote(journal, id, { author: "Ada Lovelace" });
    await saveEditor({ author: "Ada", isFavorite: true });
    expect(getFields().author).toBe("Ada Lovelace");
  });

  it("survives in revisitCount", async () => {
    const { id, journal, records, saveEditor } = await openEditor();
    await recordRevisit(journal, id);
    await saveEditor({ text: "Local." });
    expect(records.getLiveQuote(id)?.revisitCount).toBe(1);
  });

  it("becomes a syncConflict reflection when both changed the text", async () => {
    const { id, journal, records, saveEditor, getFields } = await openEditor();
    await editQuote(journal, id, { text: "Remote." });
    await saveEditor({ text: "Local." });
    expect(getFields().text).toBe("Local.");
    expect(records.getReflections(id)).toMatchObject([{ body: "Remote.", origin: "syncConflict" }]);
  });

  it("becomes one reflection when a failed save is repeated", async () => {
    const { id, journal, records, storage, saveEditor } = await openEditor();
    await editQuote(journal, id, { text: "Remote." });
    storage.remainingWriteCount = 1;
    await expect(saveEditor({ text: "Local." })).rejects.toThrow();
    storage.remainingWriteCount = Infinity;
    await saveEditor({ text: "Local." });
    expect(records.getReflections(id)).toHaveLength(1);
  });

  it("is no conflict when both typed the same text", async () => {
    const { id, journal, records, saveEditor } = await openEditor();
    await editQuote(journal, id, { text: "Same." });
    await saveEditor({ text: "Same." });
    expect(records.getReflections(id)).toEqual([]);
  });
});

describe("tags that change while the editor is open", () => {
  it("keeps the tags that each side added", async () => {
    const { id, journal, saveEditor, getFields } = await openEditor();
    await addTagToQuotes(journal, [id], "remote");
    await saveEditor({ tagNames: ["time", "local"] });
    expect(getFields().tagNames).toEqual(["time", "remote", "local"]);
  });

  it("removes only the tag that the user removed", async () => {
    const { id, journal, saveEditor, getFields } = await openEditor();
    await addTagToQuotes(journal, [id], "remote");
    await saveEditor({ tagNames: [] });
    expect(getFields().tagNames).toEqual(["remote"]);
  });

  it("does not undo a rename", async () => {
    const { journal, saveEditor, getFields } = await openEditor();
    await renameTag(journal, "time", "hours");
    await saveEditor({ tagNames: ["time", "local"] });
    expect(getFields().tagNames).toEqual(["hours", "local"]);
  });

  it("does not recreate a deleted tag", async () => {
    const { journal, saveEditor, getFields } = await openEditor();
    await deleteTag(journal, "time");
    await saveEditor({ tagNames: ["time", "local"] });
    expect(getFields().tagNames).toEqual(["local"]);
  });

  it("keeps a tag whose record is pulled after the save", async () => {
    const lateTag = createTag({ name: "late" });
    const { journal, saveEditor, getFields } = await openEditor({ tagIds: [lateTag.id] });
    await saveEditor({ author: "Grace" });
    await journal.runWrite((writer) => writer.saveRecords([{ type: "tag", data: lateTag }]));
    expect(getFields().tagNames).toEqual(["late"]);
  });
});

describe("saving a quote that was deleted while the editor was open", () => {
  it("restores it with its reflections", async () => {
    const { id, journal, records, saveEditor, getFields } = await openEditor();
    const data = createReflection({ quoteId: id });
    await journal.runWrite((writer) => writer.saveRecords([{ type: "reflection", data }]));
    await deleteQuotes(journal, [id]);
    await saveEditor({ text: "Local." });
    expect(getFields().text).toBe("Local.");
    expect(records.getReflections(id)).toMatchObject([{ id: data.id }]);
  });

  it("restores its latest text when the user did not change the text", async () => {
    const { id, journal, saveEditor, getFields } = await openEditor();
    await editQuote(journal, id, { text: "Remote." });
    await deleteQuotes(journal, [id]);
    await saveEditor({ author: "Grace" });
    expect(getFields().text).toBe("Remote.");
  });

  it("takes every field from the editor when the quote was erased", async () => {
    const { id, journal, saveEditor, getFields } = await openEditor();
    const expectedFields = { ...getFields(), source: "Notes" };
    await eraseTombstones(journal, await deleteQuotes(journal, [id]));
    await saveEditor({ source: "Notes" });
    expect(getFields()).toEqual(expectedFields);
  });
});
