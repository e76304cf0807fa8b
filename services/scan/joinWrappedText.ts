import { isAllCapitals, isLowercaseStart } from "@/services/scan/textShape";

const HYPHENATED_END_PATTERN = /([\p{L}\d][\p{L}\d-]*)[-‐\u00ad¬]$/u;
const FIRST_WORD_PATTERN = /^[\p{L}\d][\p{L}\d-]*/u;
// A closed dash, or a script that is written without spaces.
const UNSPACED_END_PATTERN = /(?:\S[—–]|[\u3000-\u9fff\uff00-\uffef])$/;
const UNSPACED_START_PATTERN = /^—\S/;

const SUFFIX_PATTERN = /^(?:ish|less|ness|hood|ing|ly$|e[rd]s?$|est$|ary$|way|fold$|teen|itud)/;
const COMPOUND_PATTERNS = [
  /^(?:self|well|half|all|old|long|two|three|first|second|third|middle|open|much|best)-/,
  /^(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)-/,
  // A modifier and a participle, such as "ill-advised" or "hard-working".
  /^(?:ill|hard|high|low|good|deep|far|full|slow|fast|never)-(?!light).{3,}(?:ed|ing)$/,
  /^(?!over-).{3,}-(?:fashioned|minded|hearted|looking|eyed|tempered|natured|haired|witted)$/,
  /^.{4,}-(?:lived|known|term|class|century)$/,
  /^great-(?:grand|aunt|uncle)/,
  /^so-called$/,
  // Hyphenation never leaves a single letter, as in "x-ray".
  /^.-/,
  // A phrase such as "mother-in-law".
  /-(?:in|of|to|the|and|a|by|years?)-/,
];

function isCompound(head: string, tail: string, pageText: string): boolean {
  const word = `${head}-${tail}`;
  if (/\d/.test(word) || (!isLowercaseStart(tail) && !isAllCapitals(word))) return true;
  const lowercaseWord = word.toLowerCase();
  if (pageText.toLowerCase().includes(lowercaseWord)) return true;
  if (SUFFIX_PATTERN.test(tail.toLowerCase())) return false;
  // The match must include the hyphen at the line break, which "self-reli-ance" does not.
  return COMPOUND_PATTERNS.some((pattern) => {
    const match = pattern.exec(lowercaseWord);
    return match && match.index <= head.length && head.length < match.index + match[0].length;
  });
}

/**
 * Joins text across a line wrap. A hyphen at the wrap is removed unless it belongs to a compound,
 * which includes any word that `pageText` spells with that hyphen.
 */
export function joinWrappedText(text: string, nextText: string, pageText: string): string {
  const lastWord = text.slice(text.lastIndexOf(" ") + 1);
  const head = HYPHENATED_END_PATTERN.exec(lastWord)?.[1];
  const tail = FIRST_WORD_PATTERN.exec(nextText)?.[0];
  if (head && tail) {
    return text.slice(0, -1) + (isCompound(head, tail, pageText) ? "-" : "") + nextText;
  }
  const isUnspaced = UNSPACED_END_PATTERN.test(lastWord) || UNSPACED_START_PATTERN.test(nextText);
  return isUnspaced ? text + nextText : `${text} ${nextText}`;
}
