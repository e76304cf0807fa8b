import type { Candidate } from "@/services/scan/findCandidates";
import { getMedian } from "@/services/scan/lineGeometry";
import {
  countLetters,
  countWords,
  isAllCapitals,
  isSentenceEnd,
  isTitleCase,
  isUppercaseStart,
} from "@/services/scan/textShape";

// Display type outweighs a longer caption, but a headline does not outweigh its article.
const FONT_SIZE_EXPONENT = 2;
const MIN_WORD_COUNT = 4;
const MIN_WORDS_PER_VERSE_LINE = 2.5;
const QUOTED_WEIGHT = 20;
const SHORT_QUOTED_WEIGHT = 5;
const DASH_ATTRIBUTION_WEIGHT = 50;
const NAME_ATTRIBUTION_WEIGHT = 2;
const UNFINISHED_WEIGHT = 0.4;
const LABEL_WEIGHT = 0.1;

/** A menu is capitalised like verse, but has shorter lines and no punctuation. */
function isMenu(text: string): boolean {
  const lines = text.split("\n");
  const hasShortLines = countWords(text) < MIN_WORDS_PER_VERSE_LINE * lines.length;
  return hasShortLines && lines.every(isUppercaseStart) && !/[,;.!?]/.test(text);
}

function getShapeWeight({ text, isQuoted }: Candidate): number {
  const isShort = countWords(text) < MIN_WORD_COUNT;
  if (isQuoted) return isShort && !isSentenceEnd(text) ? SHORT_QUOTED_WEIGHT : QUOTED_WEIGHT;
  if (isMenu(text)) return LABEL_WEIGHT;
  // Headings and labels are in title case or have no sentence punctuation.
  const isHeadline = isTitleCase(text) && !isAllCapitals(text) && !text.endsWith(".");
  if (!isHeadline && (isSentenceEnd(text) || /\. |\n/.test(text))) return 1;
  return isShort ? LABEL_WEIGHT : UNFINISHED_WEIGHT;
}

function getAttributionWeight({ attribution }: Candidate): number {
  if (!attribution) return 1;
  return attribution.hasDash ? DASH_ATTRIBUTION_WEIGHT : NAME_ATTRIBUTION_WEIGHT;
}

/** Returns a score that is comparable only between candidates from the same image. */
export function scoreCandidate(candidate: Candidate): number {
  const fontSize = getMedian(candidate.lines.map((line) => line.fontSize));
  const area = countLetters(candidate.text) * fontSize ** FONT_SIZE_EXPONENT;
  return area * getShapeWeight(candidate) * getAttributionWeight(candidate);
}
