import { deleteReflection, eraseTombstones } from "@/services/journal/operations/deletion";
import { addReflection, updateReflection } from "@/services/journal/operations/reflections";
import { createQuote, createReflection } from "@/test/factories";
import { createTestJournal } from "@/test/testJournal";
import type { ReflectionFields } from "@/types/forms";

const quote = createQuote();
const baseValues = { body: "Base.", entryDate: "2027-01-01" };
const reflection = createReflection({ quoteId: quote.id, ...baseValues });

/** Each `saveEditor` call acts as a separate editor that opened with `baseValues`. */
async function createFixture() {
  const fixture = await createTestJournal({ quotes: [quote], reflections: [reflection] });
  return {
    ...fixture,
    saveEditor: (changes: Partial<ReflectionFields>) =>
      updateReflection(fixture.journal, reflection.id, {
        baseValues,
        values: { ...baseValues, ...changes },
      }),
    loadReflections: async () => (await fixture.reloadRecords()).getReflections(quote.id),
  };
}

it("orders reflections by entryDate, then by creation, newest first", async () => {
  const { journal, advanceClock, loadReflections } = await createFixture();
  await addReflection(journal, quote.id, { body: "Same day.", entryDate: "2027-01-01" });
  advanceClock(1);
  await addReflection(journal, quote.id, { body: "Backdated.", entryDate: "2026-06-01" });
  const bodies = (await loadReflections()).map(({ body }) => body);
  expect(bodies).toEqual(["Same day.", "Base.", "Backdated."]);
});

it("appends an edit id when the body changes", async () => {
  const { saveEditor, loadReflections } = await createFixture();
  await saveEditor({ body: "Edited." });
  expect(await loadReflections()).toMatchObject([
    { body: "Edited.", editIds: [...reflection.editIds, expect.any(String)] },
  ]);
});

it("keeps editIds when only entryDate changes", async () => {
  const { saveEditor, loadReflections } = await createFixture();
  await saveEditor({ entryDate: "2026-12-24" });
  expect(await loadReflections()).toMatchObject([
    { entryDate: "2026-12-24", editIds: reflection.editIds },
  ]);
});

it("keeps updatedAt when no field changed", async () => {
  const { saveEditor, loadReflections } = await createFixture();
  await saveEditor({});
  expect(await loadReflections()).toEqual([reflection]);
});

describe("while the editor is open", () => {
  it("combines changes to different fields", async () => {
    const { saveEditor, loadReflections } = await createFixture();
    await saveEditor({ body: "Remote." });
    await saveEditor({ entryDate: "2026-12-24" });
    expect(await loadReflections()).toMatchObject([{ body: "Remote.", entryDate: "2026-12-24" }]);
  });

  it("keeps a replaced body as a syncConflict reflection", async () => {
    const { saveEditor, loadReflections } = await createFixture();
    await saveEditor({ body: "Remote." });
    await saveEditor({ body: "Local." });
    expect(await loadReflections()).toMatchObject([
      { body: "Remote.", origin: "syncConflict" },
      { body: "Local.", id: reflection.id },
    ]);
  });

  it("restores a deleted reflection with its latest body", async () => {
    const { journal, saveEditor, loadReflections } = await createFixture();
    await saveEditor({ body: "Remote." });
    await deleteReflection(journal, reflection.id);
    await saveEditor({ entryDate: "2026-12-24" });
    expect(await loadReflections()).toMatchObject([{ body: "Remote." }]);
  });

  it("restores an erased reflection with the editor's body", async () => {
    const { journal, saveEditor, loadReflections } = await createFixture();
    await deleteReflection(journal, reflection.id);
    await eraseTombstones(journal, [{ type: "reflection", data: reflection }]);
    await saveEditor({});
    expect(await loadReflections()).toMatchObject([baseValues]);
  });
});
