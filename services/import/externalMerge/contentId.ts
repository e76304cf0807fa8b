import { deriveId } from "@/services/journal/deriveId";
import { getContentKey } from "@/services/text/contentKey";
import type { ExternalQuote, QuoteContent } from "../external/externalFile";

/**
 * Returns the id of a quote from another app.
 * `getNameKey` lets a caller with many quotes pass a memoized `getContentKey`.
 */
export function deriveContentId(
  { text, author, source }: QuoteContent,
  getNameKey = getContentKey,
): string {
  return deriveId("quote", getContentKey(text), getNameKey(author), getNameKey(source));
}

/** Returns the ids of the cleaned content of `entry`, if it was cleaned, and of its original. */
export function listEditIds(entry: ExternalQuote, contentId: string): string[] {
  return entry.originalContent ? [deriveContentId(entry), contentId] : [contentId];
}
