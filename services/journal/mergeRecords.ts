import { compareStrings } from "@/services/text/compareStrings";
import type { AIInterpretation, JournalRecord, Quote, Reflection, Tag } from "@/types/records";
import { createConflictReflection, getLastEditId } from "./conflictReflection";
import { getRecordText, isDeletionMarker } from "./deletionMarker";

// The order decides ties, so it must be the same in every release.
// prettier-ignore
const CONTENT_FIELDS = [
  "id", "quoteId", "text", "body", "name", "content", "themes", "author", "source",
  "sourceLocation", "isFavorite", "tagIds", "captureMethod", "entryDate", "origin", "kind",
  "createdAt", "updatedAt", "sourceUpdatedAt", "deletedAt",
];
const CONTENT_AND_REVISIT_FIELDS = [...CONTENT_FIELDS, "lastRevisitedAt", "revisitCount"];

export interface MergeResult {
  record: JournalRecord;
  /** Text that the merge replaced. Store it before `record`, unless its id already exists. */
  conflictReflection?: Reflection;
}

export function isSameVersion(left: JournalRecord, right: JournalRecord): boolean {
  return left.data === right.data || serializeVersion(left) === serializeVersion(right);
}

/** An edit appends to `editIds` and a merge sorts them, so only the last id's index is significant. */
function serializeVersion({ data }: JournalRecord): string {
  const editIds = "editIds" in data ? mergeEditIds(data.editIds, getLastEditId(data)) : [];
  return JSON.stringify(data, CONTENT_AND_REVISIT_FIELDS) + editIds.join();
}

/** Merges two versions of one record, for sync and import. The argument order has no effect. */
export function mergeRecords(left: JournalRecord, right: JournalRecord): MergeResult {
  if (left.type === "quote" && right.type === "quote") {
    const { merged, text, conflictReflection } = mergeEdits(left.data, right.data);
    const data = mergeRevisits({ ...merged, text }, left.data, right.data);
    return { record: { type: "quote", data }, conflictReflection };
  }
  if (left.type === "reflection" && right.type === "reflection") {
    const { merged, text, conflictReflection } = mergeEdits(left.data, right.data);
    return { record: { type: "reflection", data: { ...merged, body: text } }, conflictReflection };
  }
  if (left.type === "tag" && right.type === "tag") {
    return { record: { type: "tag", data: orderVersions(left.data, right.data).later } };
  }
  if (left.type === "interpretation" && right.type === "interpretation") {
    return { record: compareInterpretations(left.data, right.data) >= 0 ? left : right };
  }
  throw new Error(`Cannot merge record types ${left.type} and ${right.type}.`);
}

function mergeEdits<Data extends Quote | Reflection>(
  left: Data,
  right: Data,
): { merged: Data; text: string; conflictReflection?: Reflection } {
  const { later, earlier } = orderVersions(left, right);
  const isLaterUnmerged = hasUnmergedEdit(later, earlier);
  const isEarlierUnmerged = hasUnmergedEdit(earlier, later);
  const textSource = isEarlierUnmerged && !isLaterUnmerged ? earlier : later;
  // A deletion marker has no author, source or tags to give to a record that an edit restores.
  const fieldSource = isDeletionMarker(later) ? textSource : later;

  const text = getRecordText(textSource);
  const isConflict = isLaterUnmerged && isEarlierUnmerged && getRecordText(earlier) !== text;
  return {
    merged: {
      ...fieldSource,
      updatedAt: later.updatedAt,
      deletedAt: textSource.deletedAt,
      editIds: mergeEditIds([...left.editIds, ...right.editIds], getLastEditId(textSource)),
    },
    text,
    conflictReflection: isConflict ? createConflictReflection(earlier) : undefined,
  };
}

/** True when `version` is live and holds text that `other` has never seen. */
function hasUnmergedEdit(version: Quote | Reflection, other: Quote | Reflection): boolean {
  return !version.deletedAt && !other.editIds.includes(getLastEditId(version));
}

function mergeEditIds(editIds: string[], lastEditId: string): string[] {
  const otherIds = [...new Set(editIds)].filter((editId) => editId !== lastEditId);
  return [...otherIds.sort(), lastEditId];
}

function mergeRevisits(merged: Quote, left: Quote, right: Quote): Quote {
  if (isDeletionMarker(merged)) return merged;
  const isLeftLater = (left.lastRevisitedAt ?? "") > (right.lastRevisitedAt ?? "");
  return {
    ...merged,
    revisitCount: Math.max(left.revisitCount, right.revisitCount),
    lastRevisitedAt: isLeftLater ? left.lastRevisitedAt : right.lastRevisitedAt,
  };
}

function orderVersions<Data extends Quote | Reflection | Tag>(
  left: Data,
  right: Data,
): { later: Data; earlier: Data } {
  const order =
    compareStrings(left.updatedAt, right.updatedAt) ||
    compareContent(left, right) ||
    compareLastEditIds(left, right);
  return order >= 0 ? { later: left, earlier: right } : { later: right, earlier: left };
}

/** Decides between versions of equal content, so that every device keeps the same id last. */
function compareLastEditIds(
  left: Quote | Reflection | Tag,
  right: Quote | Reflection | Tag,
): number {
  if (!("editIds" in left && "editIds" in right)) return 0;
  return compareStrings(getLastEditId(left), getLastEditId(right));
}

/** An interpretation never changes: a marker wins over a tombstone, and that over a live one. */
function compareInterpretations(left: AIInterpretation, right: AIInterpretation): number {
  return (
    Number(isDeletionMarker(left)) - Number(isDeletionMarker(right)) ||
    compareStrings(left.deletedAt ?? "", right.deletedAt ?? "") ||
    compareContent(left, right)
  );
}

function compareContent(left: object, right: object): number {
  return compareStrings(
    JSON.stringify(left, CONTENT_FIELDS),
    JSON.stringify(right, CONTENT_FIELDS),
  );
}
