/** Digits, alphabetic scripts, kana and Hangul. `\p{L}` is much slower without a JIT. */
export const WORD_CHARACTERS = "a-z0-9\u00c0-\u1fff\u3040-\u30ff\uac00-\ud7af";

// Han characters count as one word each, because Chinese and Japanese have no spaces.
const WORD_PATTERN = new RegExp(`[${WORD_CHARACTERS}]+(?:'[a-z]+)?|[\u4e00-\u9fff]`, "g");

/** Returns the words of a result of `normalizeText`. */
export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORD_PATTERN) ?? [];
}
