import { isRestorable } from "@/services/journal/deletionMarker";
import type { Journal } from "@/services/journal/journal";
import type { StoredRecord } from "@/types/records";
import { listStoredRecords } from "./storedRecords";

/**
 * Returns a function that lists the records awaiting a push or a purge. Only its first call scans
 * the journal, so the cost of a later sync does not depend on the journal's size.
 */
export function trackPendingRecords(journal: Journal): () => StoredRecord[] {
  let pendingRecords: Set<StoredRecord> | undefined;

  journal.changeStore.subscribe(({ changes }) => {
    for (const { previous, current } of changes) {
      if (previous) pendingRecords?.delete(previous);
      if (isPending(current)) pendingRecords?.add(current);
    }
  });

  return () => {
    pendingRecords ??= new Set(listStoredRecords(journal.records).filter(isPending));
    return Array.from(pendingRecords);
  };
}

function isPending({ isDirty, data }: StoredRecord): boolean {
  return isDirty || isRestorable(data);
}
