import {
  findQuotedSpans,
  isEnclosedInQuotationMarks,
  stripUnpairedMark,
} from "@/services/capture/quotedSpans";
import { splitPastedQuote } from "@/services/capture/splitPastedQuote";
import { findAttribution, type ScannedAttribution } from "@/services/scan/findAttribution";
import type { Paragraph } from "@/services/scan/findParagraphs";
import type { Passage } from "@/services/scan/joinParagraphs";
import type { Line } from "@/services/scan/lineGeometry";
import {
  countWords,
  isHeading,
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

const MIN_SENTENCE_WORD_COUNT = 2;
const MIN_CLAUSE_WORD_COUNT = 4;
const MIN_PHRASE_WORD_COUNT = 5;
const MIN_FRAGMENT_WORD_COUNT = 8;
// Shares are of the paragraph's length.
const MIN_PHRASE_SHARE = 0.3;
const MIN_DOMINANT_SHARE = 0.6;
// Hashtags or a message's time after the last sentence.
const TRAILING_METADATA_PATTERN =
  /([.!?…”"’»])(?:(?: #\S+)+| \d\d?:\d\d(?: ?[AP]M)?(?: \S{1,2})?)$/i;
// Text recognition confuses single marks, double marks and guillemets.
const MISMATCHED_MARKS_PATTERN = /(?:^|\s)[“"‘'«](\p{Lu}.+?[.!?])[”"’'](?!\S)/su;

/** The less `quotedText` looks like a sentence, the longer it must be to count as a quotation. */
function getMinWordCount(quotedText: string, share: number): number {
  if (!isLowercaseStart(quotedText)) {
    if (isSentenceEnd(quotedText)) return MIN_SENTENCE_WORD_COUNT;
    if (quotedText.endsWith(",")) return MIN_CLAUSE_WORD_COUNT;
  }
  return share >= MIN_PHRASE_SHARE ? MIN_PHRASE_WORD_COUNT : MIN_FRAGMENT_WORD_COUNT;
}

/** Tells a quotation inside a paragraph from a scare quote or a title. */
function isQuotation(quotedText: string, paragraphText: string): boolean {
  const share = quotedText.length / paragraphText.length;
  if (share >= MIN_DOMINANT_SHARE) return true;
  if (isTitleCase(quotedText)) return false;
  return countWords(quotedText) >= getMinWordCount(quotedText, share);
}

function findQuotations(text: string): string[] {
  if (isEnclosedInQuotationMarks(text)) return [text.slice(1, -1).trim()];
  const spans = findQuotedSpans(text);
  const mismatchedSpan = spans.length === 0 && MISMATCHED_MARKS_PATTERN.exec(text);
  if (mismatchedSpan) return isQuotation(mismatchedSpan[1], text) ? [mismatchedSpan[1]] : [];
  return spans.flatMap(({ openIndex, closeIndex }, index) => {
    const quotedText = text.slice(openIndex + 1, closeIndex).trim();
    // A sentence interrupted by "she said" is kept whole, with its marks.
    const isInterrupted = quotedText.endsWith(",") && !isLowercaseStart(quotedText);
    const nextSpan = isInterrupted ? spans[index + 1] : undefined;
    const quotation = nextSpan ? text.slice(openIndex, nextSpan.closeIndex + 1) : quotedText;
    return isQuotation(quotation, text) ? quotation : [];
  });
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

/** Returns the quotations in `passage`, followed by the whole passage. */
export function findCandidates(passage: Passage, pageParagraphs: Paragraph[]): Candidate[] {
  const { text: body, ...inlineAttribution } = splitPastedQuote(
    passage.text.replace(TRAILING_METADATA_PATTERN, "$1"),
  );
  const attribution = inlineAttribution.author
    ? { ...inlineAttribution, hasDash: true }
    : findAttribution(passage.paragraphs[passage.paragraphs.length - 1], pageParagraphs);

  const wholeText = stripUnpairedMark(body);
  // A back arrow before a screen title may be recognised as an opening mark.
  const hasOpeningMark = !passage.text.startsWith(wholeText) && !isHeading(wholeText);
  const excerpts = [
    ...findQuotations(body).map((text) => ({ text, isQuoted: true })),
    { text: wholeText, isQuoted: hasOpeningMark },
  ];
  return excerpts.map((excerpt) => ({
    ...excerpt,
    lines: findLinesOfExcerpt(passage, excerpt.text),
    attribution,
  }));
}
