import type { Quote, Reflection } from "@/types/records";
import { getRecordText } from "./deletionMarker";
import { deriveId } from "./deriveId";
import { formatEntryDate } from "./timestamps";

export function getLastEditId({ editIds }: Quote | Reflection): string {
  return editIds[editIds.length - 1];
}

/**
 * Returns the reflection that preserves the text of `version` when a concurrent edit replaces it.
 * Its id is derived, so that devices that resolve the same conflict create the same reflection.
 */
export function createConflictReflection(version: Quote | Reflection): Reflection {
  const editId = getLastEditId(version);
  return {
    id: deriveId("syncConflict", editId),
    quoteId: "quoteId" in version ? version.quoteId : version.id,
    body: getRecordText(version),
    entryDate: formatEntryDate(new Date(getLatestTimestamp(version))),
    origin: "syncConflict",
    createdAt: getLatestTimestamp(version),
    updatedAt: version.updatedAt,
    editIds: [editId],
  };
}

// A record imported from another format has the epoch as `updatedAt`.
function getLatestTimestamp({ createdAt, updatedAt }: Quote | Reflection): string {
  return updatedAt > createdAt ? updatedAt : createdAt;
}
