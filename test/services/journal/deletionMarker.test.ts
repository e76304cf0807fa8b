import { randomUUID } from "node:crypto";
import {
  createDeletionMarker,
  isDeletionMarker,
  isRestorable,
} from "@/services/journal/deletionMarker";
import { createInterpretation, createQuote, createReflection, createTag } from "@/test/factories";
import type { JournalRecord } from "@/types/records";

const deletedAt = "2027-01-05T00:00:00.000Z";
const quote = createQuote({
  text: "private",
  author: "private",
  source: "private",
  sourceLocation: "private",
  tagIds: [randomUUID()],
  updatedAt: deletedAt,
  deletedAt,
});

describe.each<JournalRecord>([
  { type: "quote", data: quote },
  { type: "tag", data: createTag({ name: "private", deletedAt }) },
  { type: "reflection", data: createReflection({ body: "private", deletedAt }) },
  {
    type: "interpretation",
    data: createInterpretation({ content: "private", themes: ["private"], deletedAt }),
  },
])("the deletion marker of type $type", (tombstone) => {
  const marker = createDeletionMarker(tombstone);

  it("holds none of the content", () => {
    expect(JSON.stringify(marker)).not.toContain("private");
  });

  it("is distinguished from its tombstone", () => {
    expect([tombstone.data, marker.data].map(isDeletionMarker)).toEqual([false, true]);
    expect([tombstone.data, marker.data].map(isRestorable)).toEqual([true, false]);
  });
});

it("keeps the id, editIds and deletedAt", () => {
  const { data } = createDeletionMarker({ type: "quote", data: quote });
  expect(data).toMatchObject({ id: quote.id, editIds: quote.editIds, deletedAt });
});

it("advances updatedAt by 1 ms", () => {
  const { data } = createDeletionMarker({ type: "quote", data: quote });
  expect(data).toMatchObject({ updatedAt: "2027-01-05T00:00:00.001Z" });
});
