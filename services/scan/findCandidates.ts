import { findQuotedSpans, isEnclosedInQuotationMarks } from "@/services/capture/quotedSpans";
import { splitPastedQuote } from "@/services/capture/splitPastedQuote";
import { findAttribution, type ScannedAttribution } from "@/services/scan/findAttribution";
import type { Paragraph } from "@/services/scan/findParagraphs";
import type { Passage } from "@/services/scan/joinParagraphs";
import type { Line } from "@/services/scan/lineGeometry";
import {
  countWords,
  isLowercaseStart,
  isSentenceEnd,
  isTitleCase,
} from "@/services/scan/textShape";

export interface Candidate {
  text: string;
  lines: Line[];
  isQuoted: boolean;
  attribution?: ScannedAttribution;
}

const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_FRAGMENT_WORD_COUNT = 8;
const MIN_DOMINANT_SHARE = 0.6;
// Hashtags or a message's time after the last sentence.
const TRAILING_METADATA_PATTERN =
  /([.!?…”"’»])(?:(?: #\S+)+| \d\d?:\d\d(?: ?[AP]M)?(?: \S{1,2})?)$/i;
const DOUBLE_MARK_PATTERN = /[“”"„«»]/g;
const EDGE_MARK_PATTERN = /^[“"„«] ?| ?[”"»]$/;

/** Tells a quotation inside a paragraph from a scare quote or a title. */
function isQuotation(quotedText: string, paragraphText: string): boolean {
  if (quotedText.length >= MIN_DOMINANT_SHARE * paragraphText.length) return true;
  if (isTitleCase(quotedText)) return false;
  const isSentence =
    !isLowercaseStart(quotedText) && (isSentenceEnd(quotedText) || quotedText.endsWith(","));
  return countWords(quotedText) >= (isSentence ? MIN_SENTENCE_WORD_COUNT : MIN_FRAGMENT_WORD_COUNT);
}

function findQuotations(text: string): string[] {
  if (isEnclosedInQuotationMarks(text)) return [text.slice(1, -1).trim()];
  const spans = findQuotedSpans(text);
  return spans.flatMap(({ openIndex, closeIndex }, index) => {
    const quotedText = text.slice(openIndex + 1, closeIndex).trim();
    // A sentence interrupted by "she said" is kept whole, with its marks.
    const isInterrupted = quotedText.endsWith(",") && !isLowercaseStart(quotedText);
    const nextSpan = isInterrupted ? spans[index + 1] : undefined;
    const quotation = nextSpan ? text.slice(openIndex, nextSpan.closeIndex + 1) : quotedText;
    return isQuotation(quotation, text) ? quotation : [];
  });
}

/** Removes a mark whose partner is on another page or was not recognised. */
function stripUnpairedMark(text: string): string {
  return text.match(DOUBLE_MARK_PATTERN)?.length === 1 ? text.replace(EDGE_MARK_PATTERN, "") : text;
}

function findLinesOfExcerpt({ text, lineStarts }: Passage, excerpt: string): Line[] {
  const excerptStart = text.indexOf(excerpt);
  return lineStarts
    .filter(({ startIndex }, index) => {
      const endIndex = lineStarts[index + 1]?.startIndex ?? text.length;
      return startIndex < excerptStart + excerpt.length && excerptStart < endIndex;
    })
    .map(({ line }) => line);
}

/** Returns the quotations in `passage`, or the whole passage if it has none. */
export function findCandidates(passage: Passage, pageParagraphs: Paragraph[]): Candidate[] {
  const { text: body, ...inlineAttribution } = splitPastedQuote(
    passage.text.replace(TRAILING_METADATA_PATTERN, "$1"),
  );
  const attribution = inlineAttribution.author
    ? { ...inlineAttribution, hasDash: true }
    : findAttribution(passage.paragraphs[passage.paragraphs.length - 1], pageParagraphs);

  const quotations = findQuotations(body);
  const excerpts = quotations.length > 0 ? quotations : [stripUnpairedMark(body)];
  return excerpts.map((text) => ({
    text,
    lines: findLinesOfExcerpt(passage, text),
    isQuoted: quotations.length > 0 || !passage.text.startsWith(text),
    attribution,
  }));
}
