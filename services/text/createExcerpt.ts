import { collapseWhitespace } from "./normalizeText";

const ELLIPSIS = "…";
const MAX_WORD_LENGTH = 30;
// Chinese and Japanese have no spaces, and break before any kana or Han character.
const WORD_BREAK_PATTERN = /[ —\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]/;
const TRAILING_PUNCTUATION_PATTERN = /[ .,;:…–—([“‘、。，；：（「『-]+$/;
// A flag, or a code point with its marks, skin tone and joined emoji. Hermes lacks Intl.Segmenter.
const GRAPHEME_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

/**
 * Returns `text` on one line, cut at a word and ended with an ellipsis if it exceeds `maxWidth`.
 * Width is in Latin characters: a Chinese, Japanese or Korean character counts as two.
 */
export function createExcerpt(text: string, maxWidth: number): string {
  const line = collapseWhitespace(text).trim();
  if (findOverflowIndex(line, maxWidth) === line.length) return line;

  const maxEnd = findOverflowIndex(line, maxWidth - ELLIPSIS.length);
  const end = findWordBreak(line, maxEnd) ?? findGraphemeBreak(line, maxEnd);
  return line.slice(0, end).replace(TRAILING_PUNCTUATION_PATTERN, "") + ELLIPSIS;
}

/** Returns the index of the first code unit beyond `maxWidth`, or the length of `line`. */
function findOverflowIndex(line: string, maxWidth: number): number {
  let width = 0;
  for (let index = 0; index < line.length; index++) {
    width += isFullWidth(line.charCodeAt(index)) ? 2 : 1;
    if (width > maxWidth) return index;
  }
  return line.length;
}

function isFullWidth(codeUnit: number): boolean {
  return (codeUnit >= 0x2e80 && codeUnit <= 0xd7a3) || (codeUnit >= 0xff01 && codeUnit <= 0xff60);
}

/** Returns undefined inside a run longer than `MAX_WORD_LENGTH`, as in Thai or a URL. */
function findWordBreak(line: string, maxEnd: number): number | undefined {
  for (let index = maxEnd; index > Math.max(0, maxEnd - MAX_WORD_LENGTH); index--) {
    if (WORD_BREAK_PATTERN.test(line[index])) return index;
  }
  return undefined;
}

function findGraphemeBreak(line: string, maxEnd: number): number {
  let end = 0;
  for (const [grapheme] of line.matchAll(GRAPHEME_PATTERN)) {
    if (end + grapheme.length > maxEnd) break;
    end += grapheme.length;
  }
  return end;
}
