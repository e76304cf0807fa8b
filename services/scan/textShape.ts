const MIN_LETTER_COUNT = 3;
const MIN_LETTER_SHARE = 0.5;
const MAX_LABEL_WORD_COUNT = 9;
const SENTENCE_END_PATTERN = /[.!?…。！？؟।] ?[”"’'»«“」』)\]]*$/;
// A handle, a hashtag, an address, a clock time or a separator between fields.
const METADATA_PATTERN = /[@#]\w|\w[_/]\w|[a-z]{2}\.[a-z]{2}|\d:\d\d| [·•|] |^tags:/;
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
  return /^\p{Ll}/u.test(text);
}

export function isUppercaseStart(text: string): boolean {
  return /^[^\p{L}\d]*\p{Lu}/u.test(text);
}

export function isAllCapitals(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

/** Returns whether `text` starts with a capital, as does each of its words of five or more letters. */
export function isTitleCase(text: string): boolean {
  return isUppercaseStart(text) && !/ \p{Ll}{5}| \p{Ll}+\W*$/u.test(text);
}

export function isContinuation(text: string, nextText: string): boolean {
  return !isSentenceEnd(text) && isLowercaseStart(nextText);
}

export function isMetadata(text: string): boolean {
  return isNoise(text) && METADATA_PATTERN.test(text);
}

/** Returns whether `text`, taken alone, has the shape of an icon, a counter, a handle or a control. */
export function isNoise(text: string): boolean {
  const letterCount = countLetters(text);
  if (letterCount < MIN_LETTER_COUNT || letterCount < MIN_LETTER_SHARE * text.length) return true;
  if (isSentenceEnd(text) || countWords(text) > MAX_LABEL_WORD_COUNT) return false;
  return /\d/.test(text) || METADATA_PATTERN.test(text) || CONTROL_LABEL_PATTERN.test(text);
}
