import type { JournalRecord } from "@/types/records";
import { getNextUpdatedAt } from "./timestamps";

type RecordData = JournalRecord["data"];

/** Returns the field that holds the record's words: `text`, `body`, `name` or `content`. */
export function getRecordText(data: RecordData): string {
  if ("text" in data) return data.text;
  if ("body" in data) return data.body;
  return "name" in data ? data.name : data.content;
}

export function isDeletionMarker(data: RecordData): boolean {
  return data.deletedAt !== undefined && getRecordText(data) === "";
}

/** True for a deleted record that still has its content. */
export function isRestorable(data: RecordData): boolean {
  return data.deletedAt !== undefined && !isDeletionMarker(data);
}

/**
 * Returns the tombstone without its content. The marker is permanent, so that a device that was
 * offline cannot bring the record back. Its `updatedAt` is 1 ms later, so it wins only over the
 * tombstone and older versions.
 */
export function createDeletionMarker({ type, data }: JournalRecord): JournalRecord {
  if (type === "interpretation") return { type, data: { ...data, content: "", themes: undefined } };

  const updatedAt = getNextUpdatedAt(data.updatedAt, new Date(data.updatedAt));
  switch (type) {
    case "tag":
      return { type, data: { ...data, name: "", updatedAt } };
    case "reflection":
      return { type, data: { ...data, body: "", updatedAt } };
    case "quote":
      return {
        type,
        data: {
          id: data.id,
          text: "",
          isFavorite: false,
          tagIds: [],
          captureMethod: "typed",
          createdAt: data.createdAt,
          updatedAt,
          revisitCount: 0,
          editIds: data.editIds,
          deletedAt: data.deletedAt,
        },
      };
  }
}
