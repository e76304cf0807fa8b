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
// Goodreads may wrap the title onto the line after the author's comma.
const LAST_LINE_PATTERN = /\n[^\S\n]*([-‒–—―~].*(?:, *\n.+|$))$/;
// A dash starts an attribution only after a finished sentence or a closing quotation mark.
const INLINE_DASH_PATTERN = /[.!?…。”"’'»«“」][^\S\n]*(?=[-‒–—―~])/g;
const ABBREVIATION_END_PATTERN = /[. ]\p{L}\.$/u;
const LOWERCASE_NAME_PATTERN = /^(?:[\p{Ll}.]+ ){1,2}\p{Ll}+$/u;
const DIALOGUE_TAG_PATTERN = /\b(?:he|she|they|we|the|said|says|\w+ed)\b/;

/** Moves a period that follows the closing quotation mark inside it. */
function trimBody(body: string): string {
  const trimmedBody = body.trim();
  const enclosedBody = trimmedBody.replace(/(\p{L}) ?([”"’»“])\.$/u, "$1.$2");
  return isEnclosedInQuotationMarks(enclosedBody) ? enclosedBody : trimmedBody;
}

function isSentence(text: string): boolean {
  return /[.!?]$/.test(text) && !/\b[JS]r\.$/.test(text);
}

function splitAtLastLine(text: string): PastedQuote | undefined {
  const lastLine = LAST_LINE_PATTERN.exec(text);
  const attribution = lastLine && parseAttribution(lastLine[1]);
  if (!attribution) return undefined;
  const body = trimBody(text.slice(0, lastLine.index));
  const { author } = attribution;

  if (isEnclosedInQuotationMarks(body)) {
    // Covers names such as "bell hooks".
    const isLowercaseName =
      LOWERCASE_NAME_PATTERN.test(author) &&
      !DIALOGUE_TAG_PATTERN.test(author) &&
      !isSentence(text);
    return isPersonName(author) || isLowercaseName ? { text: body, ...attribution } : undefined;
  }
  const isListOrDialogue = body.endsWith(":") || body.split("\n").some(isDashPrefixed);
  return isPersonName(author) && !isListOrDialogue ? { text: body, ...attribution } : undefined;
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
    if (!attribution || !isPersonName(attribution.author) || tail.includes("\n")) continue;

    // Either sign may mean that the tail is narration or a reply in a dialogue.
    const hasLowercaseSource = /^\p{Ll}/u.test(attribution.source ?? "");
    const isAmbiguous = isEnclosedInQuotationMarks(body)
      ? hasLowercaseSource && isSentence(tail)
      : hasLowercaseSource || isSentence(tail) || isDashPrefixed(body);
    if (!isAmbiguous) return { text: body, ...attribution };
  }
  return undefined;
}

/** Splits off an unambiguous attribution. Otherwise returns the whole of `pastedText`, trimmed. */
export function splitPastedQuote(pastedText: string): PastedQuote {
  const text = pastedText.replace(/\r\n?/g, "\n").trim();
  if (!isWithinLength(text, MAX_SPLIT_LENGTH)) return { text };

  const quote = splitReaderCitation(text) ?? splitAtLastLine(text) ?? splitAtInlineDash(text);
  if (!quote || !isAttributionWithinLimits(quote)) return { text };
  const quoteText = stripEnclosingQuotationMarks(quote.text.trim());
  return quoteText === "" ? { text } : { ...quote, text: quoteText };
}
