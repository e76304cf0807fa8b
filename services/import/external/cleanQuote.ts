import { convertMarkdownToText } from "@/services/import/external/convertMarkdownToText";
import type { ExternalFormat, ExternalQuote } from "@/services/import/external/externalFile";
import { isMissingValue } from "@/services/import/external/table/cellValues";
import { memoizeByText } from "@/services/memoizeByText";

// An e-reader takes the last parentheses of a file name as the author: "Notes (2010)", "Notes (1)".
const NUMBER_PATTERN = /^\d+$/;

/** Returns a function that removes markup and placeholders from a quote of a file in `format`. */
export function createQuoteCleaner(
  format: ExternalFormat,
): (quote: ExternalQuote) => ExternalQuote {
  const isEReader = format === "kindle" || format === "koreader";
  const cleanAuthor = memoizeByText((author) =>
    isMissingValue(author) || (isEReader && NUMBER_PATTERN.test(author)) ? "" : author,
  );
  const cleanSource = memoizeByText((source) => (isMissingValue(source) ? "" : source));

  return (quote) => {
    // A highlight that is only an image keeps its address, because it has no other text.
    const text =
      format === "readwise" ? convertMarkdownToText(quote.text) || quote.text : quote.text;
    const author = cleanAuthor(quote.author) || undefined;
    const source = cleanSource(quote.source) || undefined;
    if (text === quote.text && author === quote.author && source === quote.source) return quote;
    const originalContent = { text: quote.text, author: quote.author, source: quote.source };
    return { ...quote, text, author, source, originalContent };
  };
}
