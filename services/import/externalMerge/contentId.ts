import { deriveId } from "@/services/journal/deriveId";
import { getContentKey } from "@/services/text/contentKey";
import type { Quote } from "@/types/records";

/** Returns the id, and first edit id, of a quote from another app. */
export function deriveContentId(quote: Pick<Quote, "text" | "author" | "source">): string {
  const { text, author, source } = quote;
  return deriveId("quote", getContentKey(text), getContentKey(author), getContentKey(source));
}
