import { getLastEditId } from "@/services/journal/conflictReflection";
import { applyChanges } from "@/services/journal/recordVersions";
import { hasCustomVersion } from "@/services/journal/uuidVersion";
import { getContentKey } from "@/services/text/contentKey";
import type { Quote } from "@/types/records";
import type { ExternalQuote } from "../external/externalFile";
import { deriveContentId, listEditIds } from "./contentId";

// As `now`, the epoch advances `updatedAt` by 1 ms only, so the user's changes win on any device.
const EPOCH = new Date(0);
const MIN_USER_UPDATED_AT = "1971-01-01T00:00:00.000Z";

interface ResolvedEntry extends ExternalQuote {
  contentId: string;
  tagIds: string[];
}

/**
 * Returns `stored` with what has changed in the other app since an earlier import, or `stored`
 * itself if nothing has. Whatever the user changed in Keepline stays.
 */
export function mergeEntry(stored: Quote, entry: ResolvedEntry): Quote {
  const changes = { ...getResizeChanges(stored, entry), ...getAdditions(stored, entry) };
  return Object.keys(changes).length > 0 ? applyChanges(stored, changes, EPOCH) : stored;
}

/** Records `contentId` as a past version, so that it finds `quote` after an edit or a deletion. */
export function addContentId(quote: Quote, contentId: string): Quote {
  if (quote.editIds.includes(contentId)) return quote;
  return { ...quote, editIds: [contentId, ...quote.editIds] };
}

function getResizeChanges(stored: Quote, entry: ResolvedEntry): Partial<Quote> {
  const { contentId, text, sourceLocation, createdAt = stored.createdAt } = entry;
  // Kindle dates each resize. Other apps keep the first date, and there the longer text wins.
  const isLater =
    createdAt === stored.createdAt
      ? text.length > stored.text.length
      : createdAt > stored.createdAt;
  if (!isLater || getLastEditId(stored) === contentId) return {};

  if (!isUnedited(stored) || getContentKey(text) === getContentKey(stored.text)) return {};
  const entryIds = listEditIds(entry, contentId);
  const editIds = stored.editIds.filter((id) => !entryIds.includes(id)).concat(entryIds);
  return { text, sourceLocation, createdAt, editIds };
}

/** Whether `quote` has the content that an import gave it. A user's edit has a random id. */
function isUnedited(quote: Quote): boolean {
  return hasCustomVersion(getLastEditId(quote)) && quote.editIds.includes(deriveContentId(quote));
}

/** Returns the attribution, star and tags that the file has and `stored` lacks. */
function getAdditions(stored: Quote, entry: ResolvedEntry): Partial<Quote> {
  const { isFavorite, tagIds } = entry;
  const changes: Partial<Quote> = {};
  if (stored.updatedAt >= MIN_USER_UPDATED_AT) return changes;

  for (const field of ["author", "source", "sourceLocation"] as const) {
    if (entry[field] && !stored[field]) changes[field] = entry[field];
  }
  if (isFavorite && !stored.isFavorite) changes.isFavorite = true;
  // A tag that the user deleted is still in `stored.tagIds`, and so prevents its own return.
  const isSuperset = stored.tagIds.every((id) => tagIds.includes(id));
  if (isSuperset && tagIds.length > stored.tagIds.length) changes.tagIds = tagIds;
  return changes;
}
