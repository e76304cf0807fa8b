import type { ExternalQuote } from "@/services/import/external/externalFile";

/** Keeps the first spelling of each name, ignoring case. */
export function deduplicateNames(names: string[]): string[] {
  if (names.length < 2) return names;
  const keys = names.map((name) => name.toLowerCase());
  return names.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function getAttributionKey({ author = "", source = "" }: ExternalQuote): string {
  return `${author}\n${source}`.toLowerCase();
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
  private readonly quotesByKey = new Map<string, ExternalQuote>();

  /** Returns false if `quote` is a repeat, which is merged into the earlier quote. */
  addQuote(quote: ExternalQuote): boolean {
    const key = this.getKey(quote);
    const earlierQuote = this.quotesByKey.get(key);
    if (earlierQuote) {
      mergeQuote(earlierQuote, quote);
      return false;
    }
    this.quotesByKey.set(key, quote);
    this.quotes.push(quote);
    return true;
  }

  /** The text alone is the key of its first attribution, which avoids a copy of every text. */
  private getKey(quote: ExternalQuote): string {
    const firstQuote = this.quotesByKey.get(quote.text);
    if (!firstQuote) return quote.text;
    const attributionKey = getAttributionKey(quote);
    return attributionKey === getAttributionKey(firstQuote)
      ? quote.text
      : `${attributionKey}\0${quote.text}`;
  }
}
