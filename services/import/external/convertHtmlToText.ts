import { decodeHTMLStrict } from "entities/decode";

const LINE_BREAK_PATTERN = / ?<br\s*\/?> ?/gi;
const BLOCK_BOUNDARY_PATTERN = /(?:<\/?(?:p|div|blockquote)>\s*)+/gi;
// Only known tags are removed, because quotes also contain text such as "<50 mg/dL".
const INLINE_TAG_PATTERN =
  /<\/?(?:a|b|i|u|s|em|strong|span|sub|sup|small|big|cite|del|strike|pre)(?:\s+[\w-]+=[^<>]*)?\s*\/?>/gi;

/** Converts the small subset of HTML that Goodreads allows in a quote. */
export function convertHtmlToText(html: string): string {
  const text = html.includes("<")
    ? html
        .replace(LINE_BREAK_PATTERN, "\n")
        .replace(BLOCK_BOUNDARY_PATTERN, "\n\n")
        .replace(INLINE_TAG_PATTERN, "")
    : html;
  return decodeHTMLStrict(text).trim();
}
