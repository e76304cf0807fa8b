import { MAX_AUTHOR_LENGTH, MAX_QUOTE_LENGTH, MAX_SOURCE_LENGTH } from "@/constants/limits";
import {
  type Attribution,
  isAttributionWithinLimits,
  isDashPrefixed,
  isPersonName,
  parseAttribution,
} from "@/services/capture/parseAttribution";
import {
  findQuotedSpans,
  isEnclosedInQuotationMarks,
  stripEnclosingQuotationMarks,
} from "@/services/capture/quotedSpans";
import { splitReaderCitation } from "@/services/capture/splitReaderCitation";
import { isWithinLength } from "@/services/text/codePoints";

type PastedQuote = Attribution & { text: string };

// Longer text cannot be saved even after a split, so it is not searched.
const MAX_SPLIT_LENGTH = 2 * MAX_QUOTE_LENGTH;
const MAX_ATTRIBUTION_LENGTH = MAX_AUTHOR_LENGTH + MAX_SOURCE_LENGTH;
// Goodreads may break the line after the dash and after the author's comma.
const LAST_LINE_PATTERN = /\n[^\S\n]*([-‒–—―~](?: *\n)?.*(?:, *\n.+|$))$/;
// A dash starts an attribution only after a finished sentence or a closing quotation mark.
const INLINE_DASH_PATTERN = /[.!?…。”"’'»«“」][^\S\n]*(?=[-‒–—―~])/g;
const ABBREVIATION_END_PATTERN = /[. ]\p{L}\.$/u;
const SHORT_CREDIT_PATTERN = /^(?:[\p{L}.]+ ){1,2}\p{Ll}+$|^(?:unknown|anonymous)$/u;
const DIALOGUE_TAG_PATTERN = /\b(?:i|he|she|they|we|the|said|says|\w+ed)\b/i;
const ATTRIBUTED_QUOTE_PATTERN = /[”"»]\s*[-‒–—―~]+\s*\p{Lu}/u;
const TRAILING_LINK_PATTERN = /\s(https?:\/\/\S+)$/;
// Web pages and messengers leave zero-width characters at the edges of copied lines.
const INVISIBLE_EDGE_PATTERN = /^[\u200b\u200e\ufeff]+|[\u200b\u200e\ufeff]$/gm;

/** Moves a period that follows the closing quotation mark inside it. */
function trimBody(body: string): string {
  const trimmedBody = body.trim();
  const enclosedBody = trimmedBody.replace(/(\p{L}) ?([”"’»“])\.$/u, "$1.$2");
  return isEnclosedInQuotationMarks(enclosedBody) ? enclosedBody : trimmedBody;
}

function isSentence(text: string): boolean {
  return /[.!?]$/.test(text) && !/\b[JS]r\.$/.test(text);
}

/** After a quotation, a credit such as "bell hooks" or "Irish proverb" also counts as a name. */
function isCredit(author: string, body: string, tail: string): boolean {
  if (isPersonName(author)) return true;
  const isShortCredit = SHORT_CREDIT_PATTERN.test(author) && !DIALOGUE_TAG_PATTERN.test(author);
  return isShortCredit && isEnclosedInQuotationMarks(body) && !isSentence(tail);
}

/** Returns whether the split left another attributed quote in the text or in the source. */
function hasSeveralQuotes({ text, source = "" }: PastedQuote): boolean {
  const isInText = !isEnclosedInQuotationMarks(text) && ATTRIBUTED_QUOTE_PATTERN.test(text);
  return isInText || ATTRIBUTED_QUOTE_PATTERN.test(source);
}

function splitAtLastLine(text: string): PastedQuote | undefined {
  const lastLine = LAST_LINE_PATTERN.exec(text);
  const attribution = lastLine && parseAttribution(lastLine[1]);
  if (!attribution) return undefined;
  const body = trimBody(text.slice(0, lastLine.index));
  const tail = lastLine[1];
  if (!isCredit(attribution.author, body, tail)) return undefined;

  const isListOrDialogue = body.endsWith(":") || body.split("\n").some(isDashPrefixed);
  if (isListOrDialogue && !isEnclosedInQuotationMarks(body)) return undefined;
  return { text: body, ...attribution };
}

function splitAtInlineDash(text: string): PastedQuote | undefined {
  const spans = findQuotedSpans(text);
  for (const match of text.matchAll(INLINE_DASH_PATTERN)) {
    const dashIndex = match.index + match[0].length;
    if (text.length - dashIndex > MAX_ATTRIBUTION_LENGTH) continue;
    if (spans.some((span) => span.openIndex < dashIndex && dashIndex < span.closeIndex)) continue;
    const body = trimBody(text.slice(0, dashIndex));
    if (ABBREVIATION_END_PATTERN.test(body)) continue;
    const tail = text.slice(dashIndex);
    const attribution = parseAttribution(tail);
    if (!attribution || !isCredit(attribution.author, body, tail) || tail.includes("\n")) continue;

    // Either sign may mean that the tail is narration or a reply in a dialogue.
    const hasLowercaseSource = /^\p{Ll}/u.test(attribution.source ?? "");
    const isAmbiguous = isEnclosedInQuotationMarks(body)
      ? hasLowercaseSource && isSentence(tail)
      : hasLowercaseSource || isSentence(tail) || isDashPrefixed(body);
    if (!isAmbiguous) return { text: body, ...attribution };
  }
  return undefined;
}

function splitAtDash(text: string): PastedQuote | undefined {
  const quote = splitAtLastLine(text) ?? splitAtInlineDash(text);
  return quote && !hasSeveralQuotes(quote) ? quote : undefined;
}

/** A browser shares a quote with a link to its page, which is the source if none is named. */
function splitAtLink(text: string): PastedQuote | undefined {
  const link = TRAILING_LINK_PATTERN.exec(text);
  if (!link) return undefined;
  const body = text.slice(0, link.index).trim();
  const quote: PastedQuote | undefined = isEnclosedInQuotationMarks(body)
    ? { text: body }
    : splitAtDash(body);
  return quote && !quote.source ? { ...quote, source: link[1] } : undefined;
}

/** Splits off an unambiguous attribution. Otherwise returns the whole of `pastedText`, trimmed. */
export function splitPastedQuote(pastedText: string): PastedQuote {
  const text = pastedText
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(INVISIBLE_EDGE_PATTERN, "")
    .trim();
  if (!isWithinLength(text, MAX_SPLIT_LENGTH)) return { text };

  const quote = splitReaderCitation(text) ?? splitAtLink(text) ?? splitAtDash(text);
  if (!quote || !isAttributionWithinLimits(quote)) return { text };
  const quoteText = stripEnclosingQuotationMarks(quote.text.trim());
  return quoteText === "" ? { text } : { ...quote, text: quoteText };
}
