import { deriveId } from "@/services/journal/deriveId";
import { getContentKey } from "@/services/text/contentKey";
import type { Quote } from "@/types/records";

/**
 * Returns the id, and first edit id, of a quote from another app.
 * `getNameKey` lets a caller with many quotes pass a memoized `getContentKey`.
 */
export function deriveContentId(
  { text, author, source }: Pick<Quote, "text" | "author" | "source">,
  getNameKey = getContentKey,
): string {
  return deriveId("quote", getContentKey(text), getNameKey(author), getNameKey(source));
}
