import { millisecondsInDay } from "date-fns/constants";
import { TOMBSTONE_RETENTION_DAYS } from "@/constants/limits";
import { compareStrings } from "@/services/text/compareStrings";
import type { JournalRecord, Quote } from "@/types/records";
import { isRestorable } from "./deletionMarker";
import type { JournalRecords } from "./JournalRecords";

export interface DeletedItem {
  record: JournalRecord<"quote" | "reflection">;
  deletedAt: string;
  /** The number of reflections that restoring this quote restores too. */
  reflectionCount: number;
}

/** False for a reflection or interpretation that the user had deleted before `quote`. */
export function isDeletedWithQuote(
  child: { deletedAt?: string },
  quote: Pick<Quote, "deletedAt">,
): boolean {
  return !!child.deletedAt && !!quote.deletedAt && child.deletedAt >= quote.deletedAt;
}

/** Returns the restorable quotes, and the reflections that were deleted alone, latest first. */
export function listRecentlyDeleted(records: JournalRecords): DeletedItem[] {
  const quoteItems = listDeletedItems(records, "quote");
  const quoteItemsById = new Map(quoteItems.map((item) => [item.record.data.id, item]));
  const items: DeletedItem[] = [...quoteItems];
  for (const item of listDeletedItems(records, "reflection")) {
    const quoteItem = quoteItemsById.get(item.record.data.quoteId);
    if (quoteItem && isDeletedWithQuote(item, quoteItem)) quoteItem.reflectionCount++;
    else items.push(item);
  }
  return items.sort((left, right) => compareStrings(right.deletedAt, left.deletedAt));
}

/** Returns 0 when the item is due to be erased. */
export function countRemainingDays({ deletedAt }: DeletedItem, now: Date): number {
  const elapsedDays = Math.trunc((now.getTime() - Date.parse(deletedAt)) / millisecondsInDay);
  return Math.max(0, TOMBSTONE_RETENTION_DAYS - elapsedDays);
}

function listDeletedItems<Type extends "quote" | "reflection">(
  records: JournalRecords,
  type: Type,
): (Omit<DeletedItem, "record"> & { record: JournalRecord<Type> })[] {
  return records.listStored(type).flatMap((record) => {
    const { deletedAt } = record.data;
    return deletedAt && isRestorable(record.data) ? { record, deletedAt, reflectionCount: 0 } : [];
  });
}
