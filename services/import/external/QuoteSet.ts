import type { ExternalQuote } from "@/services/import/external/externalFile";
import { getTagKey } from "@/services/journal/tagGroups";

/** Keeps the first spelling of each name, ignoring case. `getKey` can be memoized. */
export function deduplicateNames(names: string[], getKey = getTagKey): string[] {
  if (names.length < 2) return names;
  const keys = names.map(getKey);
  if (new Set(keys).size === keys.length) return names;
  return names.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function getQuoteKey({ text, author = "", source = "" }: ExternalQuote): string {
  return `${author}\n${source}\n`.toLowerCase() + text;
}

/** Combines the length and three characters of `text`, which is faster than hashing all of it. */
function calculateFingerprint(text: string): number {
  const { length } = text;
  return (
    (length << 16) ^
    (text.charCodeAt(length >> 2) << 10) ^
    (text.charCodeAt(length >> 1) << 5) ^
    text.charCodeAt(length - 2)
  );
}

function mergeQuote(target: ExternalQuote, repeat: ExternalQuote): void {
  target.sourceLocation ??= repeat.sourceLocation;
  target.createdAt ??= repeat.createdAt;
  target.isFavorite ||= repeat.isFavorite;
  target.tagNames = deduplicateNames(target.tagNames.concat(repeat.tagNames));
  target.reflectionBodies = target.reflectionBodies.concat(
    repeat.reflectionBodies.filter((body) => !target.reflectionBodies.includes(body)),
  );
}

/** Quotes that are unique by text, author and source, in order of insertion. */
export class QuoteSet {
  readonly quotes: ExternalQuote[] = [];
  private readonly firstQuotesByFingerprint = new Map<number, ExternalQuote>();
  /** The few quotes whose fingerprint an earlier quote has. */
  private readonly otherQuotesByKey = new Map<string, ExternalQuote>();

  /** Returns false if `quote` is a repeat, which is merged into the earlier quote. */
  addQuote(quote: ExternalQuote): boolean {
    const fingerprint = calculateFingerprint(quote.text);
    const firstQuote = this.firstQuotesByFingerprint.get(fingerprint);
    if (firstQuote) {
      const key = getQuoteKey(quote);
      const earlierQuote =
        key === getQuoteKey(firstQuote) ? firstQuote : this.otherQuotesByKey.get(key);
      if (earlierQuote) {
        mergeQuote(earlierQuote, quote);
        return false;
      }
      this.otherQuotesByKey.set(key, quote);
    } else {
      this.firstQuotesByFingerprint.set(fingerprint, quote);
    }
    this.quotes.push(quote);
    return true;
  }
}
