import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { useSession } from "./useSession";

/** Renders again when the selected value changes. `selector` must not return a new object. */
export function useJournal<Value>(selector: (records: JournalRecords) => Value): Value {
  const { journal } = useSession();
  return useStore(journal.changeStore, () => selector(journal.records));
}

/** Runs `query` again after each write. `query` must have a stable identity. */
export function useJournalQuery<Result>(query: (records: JournalRecords) => Result): Result {
  const { journal } = useSession();
  const changes = useStore(journal.changeStore, (state) => state.changes);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `journal.records` changes in place.
  return useMemo(() => query(journal.records), [query, journal, changes]);
}

export function useTagNames(tagIds: string[]): string[] {
  return useJournal(useShallow((records) => records.getTagNames(tagIds)));
}
