import { compareStrings } from "@/services/text/compareStrings";
import type { Reflection } from "@/types/records";

interface CreatedRecord {
  id: string;
  createdAt: string;
}

export function compareNewestFirst(left: CreatedRecord, right: CreatedRecord): number {
  return compareStrings(right.createdAt, left.createdAt) || compareStrings(right.id, left.id);
}

/** Timeline order: the latest `entryDate` first. */
export function compareReflections(left: Reflection, right: Reflection): number {
  return compareStrings(right.entryDate, left.entryDate) || compareNewestFirst(left, right);
}
