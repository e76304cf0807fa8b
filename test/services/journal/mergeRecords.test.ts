import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { createDeletionMarker } from "@/services/journal/deletionMarker";
import { isSameVersion, mergeRecords } from "@/services/journal/mergeRecords";
import { EPOCH_TIMESTAMP } from "@/services/journal/timestamps";
import { createInterpretation, createQuote, createReflection, createTag } from "@/test/factories";
import type { Quote } from "@/types/records";

const EARLIER = "2027-01-02T12:00:00.000Z";
const LATER = "2027-01-03T12:00:00.000Z";
const [EDIT_A, EDIT_B, EDIT_C] = [randomUUID(), randomUUID(), randomUUID()].sort();
const base = createQuote({ text: "Base", editIds: [EDIT_C] });

function createEdit(text: string, editId: string, updatedAt: string): Quote {
  return { ...base, text, editIds: [EDIT_C, editId], updatedAt };
}

function wrapQuote(data: Quote) {
  return { type: "quote", data } as const;
}

function createMarker(deletedAt: string) {
  return createDeletionMarker(wrapQuote({ ...base, deletedAt, updatedAt: deletedAt }))
    .data as Quote;
}

function mergeQuotes(left: Quote, right: Quote) {
  const { record, conflictReflection } = mergeRecords(wrapQuote(left), wrapQuote(right));
  return { merged: record.data as Quote, conflictReflection };
}

describe("without an unmerged edit", () => {
  it("takes the fields of the version with the later updatedAt", () => {
    const later = { ...base, author: "Later", updatedAt: LATER };
    const earlier = { ...base, author: "Earlier", isFavorite: true, updatedAt: EARLIER };
    expect(mergeQuotes(earlier, later).merged).toEqual(later);
  });

  it("takes the larger serialized content on a tie", () => {
    const { merged } = mergeQuotes({ ...base, author: "B" }, { ...base, author: "A" });
    expect(merged.author).toBe("B");
  });

  it("ignores the revisit fields on a tie", () => {
    const revisited = { ...base, author: "A", revisitCount: 9, lastRevisitedAt: LATER };
    expect(mergeQuotes(revisited, { ...base, author: "B" }).merged.author).toBe("B");
  });

  it("takes the maximum of revisitCount and of lastRevisitedAt", () => {
    const { merged } = mergeQuotes(
      { ...base, revisitCount: 3, lastRevisitedAt: EARLIER },
      { ...base, revisitCount: 2, lastRevisitedAt: LATER },
    );
    expect(merged).toMatchObject({ revisitCount: 3, lastRevisitedAt: LATER });
  });

  it("keeps a later deletion", () => {
    const tombstone = { ...base, deletedAt: LATER, updatedAt: LATER };
    expect(mergeQuotes({ ...base, updatedAt: EARLIER }, tombstone).merged).toEqual(tombstone);
  });

  it("keeps a change that is later than a deletion", () => {
    const favorite = { ...base, isFavorite: true, updatedAt: LATER };
    const tombstone = { ...base, deletedAt: EARLIER, updatedAt: EARLIER };
    expect(mergeQuotes(tombstone, favorite).merged).toEqual(favorite);
  });

  it("adds no revisit fields to a deletion marker", () => {
    const marker = createMarker(EARLIER);
    const revisited = { ...base, revisitCount: 4, lastRevisitedAt: LATER };
    expect(mergeQuotes(revisited, marker).merged).toEqual(marker);
  });
});

describe("with one unmerged edit", () => {
  const edit = createEdit("Edited", EDIT_A, EARLIER);

  it("combines the edited text with the fields of a later version", () => {
    const { merged } = mergeQuotes(edit, { ...base, isFavorite: true, updatedAt: LATER });
    expect(merged).toMatchObject({ text: "Edited", isFavorite: true, updatedAt: LATER });
  });

  it("creates no conflict reflection", () => {
    expect(mergeQuotes(edit, { ...base, updatedAt: LATER }).conflictReflection).toBeUndefined();
  });

  it("stays live against a later deletion", () => {
    const { merged } = mergeQuotes(edit, { ...base, deletedAt: LATER, updatedAt: LATER });
    expect(merged).toMatchObject({ text: "Edited", deletedAt: undefined });
  });

  it("keeps its author against a later deletion marker", () => {
    const { merged } = mergeQuotes({ ...edit, author: "Seneca" }, createMarker(LATER));
    expect(merged).toMatchObject({ text: "Edited", author: "Seneca", deletedAt: undefined });
  });

  it("preserves no text of a deleted concurrent edit", () => {
    const tombstone = { ...createEdit("Deleted", EDIT_B, LATER), deletedAt: LATER };
    expect(mergeQuotes(edit, tombstone)).toMatchObject({
      merged: { text: "Edited" },
      conflictReflection: undefined,
    });
  });
});

describe("with two unmerged edits", () => {
  const earlier = createEdit("Earlier", EDIT_B, EARLIER);
  const later = createEdit("Later", EDIT_A, LATER);

  it("keeps the later text", () => {
    expect(mergeQuotes(earlier, later).merged.text).toBe("Later");
  });

  it("returns the earlier text as a syncConflict reflection", () => {
    expect(mergeQuotes(earlier, later).conflictReflection).toMatchObject({
      quoteId: base.id,
      body: "Earlier",
      origin: "syncConflict",
      entryDate: "2027-01-02",
    });
  });

  it("derives the reflection's id from the last edit id alone", () => {
    const getReflectionId = (version: Quote) => mergeQuotes(version, later).conflictReflection!.id;
    expect(getReflectionId({ ...earlier, isFavorite: true })).toBe(getReflectionId(earlier));
    expect(getReflectionId({ ...earlier, editIds: [randomUUID()] })).not.toBe(
      getReflectionId(earlier),
    );
  });

  it("dates the reflection by createdAt when updatedAt is the epoch", () => {
    const imported = { ...earlier, updatedAt: EPOCH_TIMESTAMP };
    expect(mergeQuotes(imported, later).conflictReflection?.entryDate).toBe("2027-01-01");
  });

  it("creates no reflection when the texts are equal", () => {
    expect(mergeQuotes({ ...earlier, text: "Later" }, later).conflictReflection).toBeUndefined();
  });

  it("sorts the union of editIds, with the id of the chosen text last", () => {
    expect(mergeQuotes(earlier, later).merged.editIds).toEqual([EDIT_B, EDIT_C, EDIT_A]);
  });

  it("attaches the replaced body of a reflection to the same quote", () => {
    const reflection = createReflection({ body: "Earlier", editIds: [EDIT_A] });
    const { record, conflictReflection } = mergeRecords(
      { type: "reflection", data: reflection },
      {
        type: "reflection",
        data: { ...reflection, body: "Later", editIds: [EDIT_B], updatedAt: LATER },
      },
    );
    expect(record.data).toMatchObject({ body: "Later" });
    expect(conflictReflection).toMatchObject({ quoteId: reflection.quoteId, body: "Earlier" });
  });
});

it("merges tags by updatedAt alone", () => {
  const tombstone = createTag({ deletedAt: EARLIER, updatedAt: EARLIER });
  const renamed = { ...tombstone, name: "hours", deletedAt: undefined, updatedAt: LATER };
  const { record } = mergeRecords({ type: "tag", data: tombstone }, { type: "tag", data: renamed });
  expect(record.data).toEqual(renamed);
});

describe("interpretations", () => {
  const live = { type: "interpretation", data: createInterpretation() } as const;
  const tombstone = { ...live, data: { ...live.data, deletedAt: EARLIER } };

  it("prefers a tombstone to the live record", () => {
    expect(mergeRecords(live, tombstone).record).toEqual(tombstone);
  });

  it("prefers a deletion marker to a tombstone", () => {
    const marker = createDeletionMarker(tombstone);
    expect(mergeRecords(tombstone, marker).record).toEqual(marker);
  });
});

it("gives the same result for either argument order", () => {
  const versionArbitrary = fc
    .record({
      editIds: fc.shuffledSubarray([EDIT_A, EDIT_B, EDIT_C], { minLength: 1 }),
      text: fc.constantFrom("First", "Second"),
      updatedAt: fc.constantFrom(EARLIER, LATER),
      deletedAt: fc.constantFrom(undefined, EARLIER),
      revisitCount: fc.nat(1),
    })
    .map((fields) => ({ ...base, ...fields }));
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, (left, right) => {
      expect(mergeQuotes(left, right)).toEqual(mergeQuotes(right, left));
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

describe("isSameVersion", () => {
  const createVersion = (editIds: string[]) => wrapQuote({ ...base, editIds });

  it("ignores the order of earlier edit ids", () => {
    const versions = [
      [EDIT_B, EDIT_A, EDIT_C],
      [EDIT_A, EDIT_B, EDIT_C],
    ].map(createVersion);
    expect(isSameVersion(versions[0], versions[1])).toBe(true);
  });

  it("distinguishes versions by their last edit id", () => {
    expect(isSameVersion(createVersion([EDIT_A, EDIT_B]), createVersion([EDIT_B, EDIT_A]))).toBe(
      false,
    );
  });
});
