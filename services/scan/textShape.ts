const MIN_LETTER_COUNT = 3;
const MIN_LETTER_SHARE = 0.5;
const MAX_COUNTER_WORD_COUNT = 5;
const MAX_METADATA_LOWERCASE_WORD_COUNT = 3;
const MAX_MINOR_WORD_LENGTH = 4;
const SENTENCE_END_PATTERN = /[.!?…。！？؟।] ?[”"’'»«“」』)\]]*$/;
// A paragraph may end with a line such as "it." or "1984.".
const SHORT_LAST_WORD_PATTERN = /^(?:\p{Ll}{2}|\d{4})[.!?][”"’]?$/u;
// A handle, or a separator between fields. A middle dot is often recognised as a hyphen.
const FIELD_PATTERN = /@\w|\w_\w| [·•] |\d - \p{Lu}| - \d+[a-z]\b/u;
// A hashtag, an address, a clock time or a bar, all of which also occur in sentences.
const METADATA_PATTERN = /#\w|\w\/\w|[a-z]{2}\.[a-z]{2}|\d:\d\d| \| |^tags:/;
const CONTROL_LABEL_PATTERN =
  /^(?:(?:read|see|show|view|learn) (?:more|all)|(?:sign|log) (?:in|up)|(?:share|copy|save|add|send|next|previous|continue|follow|like|reply|comments?|repost|subscribe|done|close|delivered|advertisement|sponsored)(?: \S+)?)$/i;

export function countLetters(text: string): number {
  return text.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
}

/** Counts each Chinese or Japanese character as a word, because those scripts have no spaces. */
export function countWords(text: string): number {
  return text.match(/[\u3040-\u9fff]|[\p{L}\d][^\s\u3040-\u9fff]*/gu)?.length ?? 0;
}

export function isSentenceEnd(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text);
}

export function isLowercaseStart(text: string): boolean {
  return /^[“"‘'(]?\p{Ll}/u.test(text);
}

export function isUppercaseStart(text: string): boolean {
  return /^[^\p{L}\d]*\p{Lu}/u.test(text);
}

export function isAllCapitals(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

/** Returns whether all words are capitalised, except some short ones in the middle. */
export function isTitleCase(text: string): boolean {
  const words = text.split(" ");
  const lowercaseWords = words.filter(isLowercaseStart);
  return (
    isUppercaseStart(text) &&
    !isLowercaseStart(words[words.length - 1]) &&
    lowercaseWords.length <= words.length / 2 &&
    lowercaseWords.every((word) => word.length <= MAX_MINOR_WORD_LENGTH)
  );
}

export function isContinuation(text: string, nextText: string): boolean {
  return !isSentenceEnd(text) && isLowercaseStart(nextText);
}

/** Returns whether `text` has too few letters to be words, like a number or a misread icon. */
export function isSymbolic(text: string): boolean {
  if (SHORT_LAST_WORD_PATTERN.test(text)) return false;
  const letterCount = countLetters(text);
  return letterCount < MIN_LETTER_COUNT || letterCount < MIN_LETTER_SHARE * text.length;
}

function countLowercaseWords(text: string): number {
  return text.split(" ").filter((word) => /^\p{Ll}+[,.]?$/u.test(word)).length;
}

export function isMetadata(text: string): boolean {
  if (isSentenceEnd(text)) return false;
  if (!FIELD_PATTERN.test(text) && !METADATA_PATTERN.test(text)) return false;
  return countLowercaseWords(text) <= MAX_METADATA_LOWERCASE_WORD_COUNT;
}

/** Returns whether `text` is metadata that no sentence runs through, like "Ned @ned · 5h". */
export function isFieldRow(text: string): boolean {
  return FIELD_PATTERN.test(text) && !isSentenceEnd(text) && countLowercaseWords(text) === 0;
}

/** Returns whether `text`, taken alone, looks like an icon, a handle, a counter or a control. */
export function isNoise(text: string): boolean {
  if (isSymbolic(text) || isMetadata(text)) return true;
  const isCounter = /\d/.test(text) && countWords(text) <= MAX_COUNTER_WORD_COUNT;
  return !isSentenceEnd(text) && (isCounter || CONTROL_LABEL_PATTERN.test(text));
}

export function isHeading(text: string): boolean {
  return isTitleCase(text) && !isSentenceEnd(text) && !/[,;]$/.test(text);
}
