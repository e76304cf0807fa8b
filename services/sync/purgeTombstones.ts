import { millisecondsInDay } from "date-fns/constants";
import { TOMBSTONE_RETENTION_DAYS } from "@/constants/limits";
import { createDeletionMarker, isRestorable } from "@/services/journal/deletionMarker";
import type { SyncContext } from "./syncContext";

const RETENTION_MS = TOMBSTONE_RETENTION_DAYS * millisecondsInDay;

/**
 * Replaces expired tombstones with dirty deletion markers, which the next push sends to
 * `purgeRecords`. With `scope` "synced", a tombstone that the cloud has not acknowledged stays.
 */
export function purgeExpiredTombstones(
  { journal, listPendingRecords }: Pick<SyncContext, "journal" | "listPendingRecords">,
  scope: "all" | "synced",
): Promise<void> {
  return journal.runWrite(({ now, saveRecords }) => {
    const cutoff = new Date(now.getTime() - RETENTION_MS).toISOString();
    const tombstones = listPendingRecords()
      .filter(({ data }) => data.deletedAt && data.deletedAt <= cutoff && isRestorable(data))
      .filter(({ isDirty }) => scope === "all" || !isDirty);
    return saveRecords(tombstones.map(createDeletionMarker));
  });
}
