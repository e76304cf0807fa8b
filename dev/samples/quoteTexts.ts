import { MAX_AUTHOR_LENGTH, MAX_QUOTE_LENGTH, MAX_SOURCE_LENGTH } from "@/constants/limits";
import { truncateCodePoints } from "@/services/text/codePoints";
import type { Quote } from "@/types/records";
import { pickZipf, sampleGeometric, type GetRandom } from "./distributions";
import type { TextGenerator } from "./TextGenerator";

export type QuoteText = Pick<Quote, "text" | "author" | "source">;

const MEAN_QUOTE_LENGTH = 195;
const QUOTES_PER_AUTHOR = 8;
const UNATTRIBUTED_SHARE = 0.06;
const SOURCE_SHARE = 0.8;

export function generateQuoteTexts(
  quoteCount: number,
  textGenerator: TextGenerator,
  getRandom: GetRandom,
): QuoteText[] {
  const authors = Array.from({ length: Math.ceil(quoteCount / QUOTES_PER_AUTHOR) }, () => ({
    author: textGenerator.generateAuthor(),
    titles: Array.from({ length: 1 + sampleGeometric(1.5, getRandom) }, () =>
      textGenerator.generateTitle(),
    ),
  }));
  return Array.from({ length: quoteCount }, () => {
    const text = textGenerator.generatePassage(MEAN_QUOTE_LENGTH);
    if (getRandom() < UNATTRIBUTED_SHARE) return { text };

    const { author, titles } = pickZipf(authors, getRandom);
    const source = getRandom() < SOURCE_SHARE ? pickZipf(titles, getRandom) : undefined;
    return { text, author, source };
  });
}

/** Returns `quoteCount` of the rows that have text, in order, repeated if needed, and cut to the limits. */
export function selectQuoteTexts(quoteCount: number, texts: QuoteText[]): QuoteText[] {
  const rows = texts.filter(({ text }) => text.trim() !== "");
  if (rows.length === 0) throw new Error("texts must contain a row whose text is not blank.");

  return Array.from({ length: quoteCount }, (_, index) => {
    const { text, author = "", source = "" } = rows[index % rows.length];
    return {
      text: truncateCodePoints(text.trim(), MAX_QUOTE_LENGTH),
      author: truncateCodePoints(author.trim(), MAX_AUTHOR_LENGTH) || undefined,
      source: truncateCodePoints(source.trim(), MAX_SOURCE_LENGTH) || undefined,
    };
  });
}
