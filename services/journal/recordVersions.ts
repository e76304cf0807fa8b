import type {
  JournalRecord,
  Quote,
  RecordDataByType,
  RecordType,
  Reflection,
} from "@/types/records";
import type { JournalWriter } from "./journal";
import { getNextUpdatedAt } from "./timestamps";

export function wrapRecords<Type extends RecordType>(
  type: Type,
  dataList: readonly RecordDataByType[Type][],
): JournalRecord<Type>[] {
  return dataList.map((data) => ({ type, data }));
}

/** Returns `data` with `changes` and a later `updatedAt`. */
export function applyChanges<Data extends { updatedAt: string }>(
  data: Data,
  changes: Partial<Data>,
  now: Date,
): Data {
  return { ...data, ...changes, updatedAt: getNextUpdatedAt(data.updatedAt, now) };
}

/** Like `applyChanges`, for a text change or a restore: the result is live, with a new edit id. */
export function applyEdit<Data extends Quote | Reflection>(
  data: Data,
  changes: Partial<Data>,
  { now, generateId }: Pick<JournalWriter, "now" | "generateId">,
): Data {
  const editIds = [...data.editIds, generateId()];
  return { ...applyChanges(data, changes, now), editIds, deletedAt: undefined };
}
