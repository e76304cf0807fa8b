import { MAX_SOURCE_LENGTH } from "@/constants/limits";
import { convertMarkdownToText } from "@/services/import/external/convertMarkdownToText";
import type {
  ExternalFormat,
  ExternalQuote,
  QuoteContent,
} from "@/services/import/external/externalFile";
import { isUnknownAuthor } from "@/services/import/external/locales";
import { isMissingValue } from "@/services/import/external/table/cellValues";
import { isWithinLength } from "@/services/text/codePoints";

// An e-reader takes the last parentheses of a file name as the author: "Notes (2010)", "Notes (1)".
const NUMBER_PATTERN = /^\d+$/;
// As in "Desconhecido(a)".
const GENDER_SUFFIX = "(a)";
// "Nan" and "Null" are names.
const CAPITALIZED_WORD_PATTERN = /^[A-Z][a-z]+$/;

function isPlaceholder(name: string): boolean {
  return isMissingValue(name) && !CAPITALIZED_WORD_PATTERN.test(name);
}

function correctEReaderAuthor({
  author = "",
  source = "",
}: QuoteContent): Partial<QuoteContent> | undefined {
  if (author.endsWith(GENDER_SUFFIX) && isUnknownAuthor(author.replace(GENDER_SUFFIX, ""))) {
    return { author: undefined };
  }
  if (!NUMBER_PATTERN.test(author)) return undefined;
  const title = `${source} (${author})`.trimStart();
  return isWithinLength(title, MAX_SOURCE_LENGTH)
    ? { author: undefined, source: title }
    : undefined;
}

/** Returns `quote` without the markup and the placeholders of a file in `format`. */
export function cleanQuote(quote: ExternalQuote, format: ExternalFormat): ExternalQuote {
  const { text, author, source } = quote;
  let changes: Partial<QuoteContent> | undefined;

  if (format === "readwise") {
    const plainText = convertMarkdownToText(text);
    if (plainText !== text) changes = { text: plainText };
  } else if (format === "kindle" || format === "koreader") {
    changes = correctEReaderAuthor(quote);
  }
  if (author && isPlaceholder(author)) {
    changes = { ...changes, author: undefined };
  }
  if (source && isPlaceholder(source)) {
    changes = { ...changes, source: undefined };
  }
  return changes ? { ...quote, ...changes, originalContent: { text, author, source } } : quote;
}
