import type { Link } from "@/types/links";

export const ADD_QUOTE_URL = "keepline://add";

// Apps that pass a link on can append a slash, a query or a fragment.
const ADD_URL_PATTERN = /^keepline:\/\/\/?add\/?(?:[?#]|$)/i;
const QUOTE_URL_PATTERN = /^keepline:\/\/\/?quote\/([^/?#]+)\/?(?:[?#]|$)/i;

export function createQuoteUrl(quoteId: string): string {
  return `keepline://quote/${quoteId}`;
}

/** Returns undefined for any other URL. A returned `quoteId` may belong to no quote. */
export function parseLink(url: string): Link | undefined {
  if (ADD_URL_PATTERN.test(url)) return { type: "add" };
  const quoteId = QUOTE_URL_PATTERN.exec(url)?.[1];
  return quoteId ? { type: "quote", quoteId: quoteId.toLowerCase() } : undefined;
}
