import { convertMarkdownToText } from "@/services/import/external/convertMarkdownToText";
import type { ExternalFormat, ExternalQuote } from "@/services/import/external/externalFile";
import { isMissingValue } from "@/services/import/external/table/cellValues";

// An e-reader takes the last parentheses of a file name as the author: "Notes (2010)", "Notes (1)".
const NUMBER_PATTERN = /^\d+$/;

function isPlaceholderAuthor(author: string, format: ExternalFormat): boolean {
  const isEReader = format === "kindle" || format === "koreader";
  return isMissingValue(author) || (isEReader && NUMBER_PATTERN.test(author));
}

/** Returns `quote` without the markup and the placeholders of a file in `format`. */
export function cleanQuote(quote: ExternalQuote, format: ExternalFormat): ExternalQuote {
  const { text, author, source } = quote;
  // A highlight that is only an image keeps its address, because it has no other text.
  const plainText = format === "readwise" ? convertMarkdownToText(text) || text : text;
  const isAuthorMissing = author !== undefined && isPlaceholderAuthor(author, format);
  const isSourceMissing = source !== undefined && isMissingValue(source);
  if (plainText === text && !isAuthorMissing && !isSourceMissing) return quote;
  return {
    ...quote,
    text: plainText,
    author: isAuthorMissing ? undefined : author,
    source: isSourceMissing ? undefined : source,
    originalContent: { text, author, source },
  };
}
