import { millisecondsInDay } from "date-fns/constants";
import { TOMBSTONE_RETENTION_DAYS } from "@/constants/limits";
import { createDeletionMarker, isRestorable } from "@/services/journal/deletionMarker";
import type { Journal } from "@/services/journal/journal";
import { filterStoredRecords } from "./storedRecords";

const RETENTION_MS = TOMBSTONE_RETENTION_DAYS * millisecondsInDay;

/**
 * Replaces expired tombstones with dirty deletion markers, which the next push sends to
 * `purgeRecords`. With `scope` "synced", a tombstone that the cloud has not acknowledged stays.
 */
export function purgeExpiredTombstones(journal: Journal, scope: "all" | "synced"): Promise<void> {
  return journal.runWrite(({ records, now, saveRecords }) => {
    const cutoff = new Date(now.getTime() - RETENTION_MS).toISOString();
    const tombstones = filterStoredRecords(
      records,
      ({ data }) => data.deletedAt !== undefined && data.deletedAt <= cutoff && isRestorable(data),
    ).filter(({ isDirty }) => scope === "all" || !isDirty);
    return saveRecords(tombstones.map(createDeletionMarker));
  });
}
