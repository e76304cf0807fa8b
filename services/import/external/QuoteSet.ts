import type { ExternalQuote } from "@/services/import/external/externalFile";

const ENDING_LENGTH = 24;

/** Keeps the first spelling of each name, ignoring case. */
export function deduplicateNames(names: string[]): string[] {
  if (names.length < 2) return names;
  const keys = names.map((name) => name.toLowerCase());
  return names.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function getQuoteKey({ text, author = "", source = "" }: ExternalQuote): string {
  return `${author}\n${source}\n`.toLowerCase() + text;
}

function getOrInsert<Value>(map: Map<string, Value>, key: string, value: Value): Value {
  const existingValue = map.get(key);
  if (existingValue === undefined) map.set(key, value);
  return existingValue ?? value;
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
  /** Most texts have an ending of their own, and hashing it is faster than hashing the text. */
  private readonly firstQuotesByEnding = new Map<string, ExternalQuote>();
  private readonly otherQuotesByKey = new Map<string, ExternalQuote>();

  /** Returns false if `quote` is a repeat, which is merged into the earlier quote. */
  addQuote(quote: ExternalQuote): boolean {
    const indexedQuote = this.indexQuote(quote);
    if (indexedQuote === quote) this.quotes.push(quote);
    else mergeQuote(indexedQuote, quote);
    return indexedQuote === quote;
  }

  /** Returns the earlier quote that equals `quote`, or else `quote`. */
  private indexQuote(quote: ExternalQuote): ExternalQuote {
    const ending = quote.text.slice(-ENDING_LENGTH);
    const firstQuote = getOrInsert(this.firstQuotesByEnding, ending, quote);
    if (firstQuote === quote) return quote;
    const key = getQuoteKey(quote);
    return key === getQuoteKey(firstQuote)
      ? firstQuote
      : getOrInsert(this.otherQuotesByKey, key, quote);
  }
}
