// Everything but printable ASCII. A text without it needs no Unicode normalization.
const SPECIAL_CHARACTER_PATTERN = /[^ -~]/;
// Marks outside this range carry meaning in scripts such as Devanagari and kana.
const DIACRITICS = "\u0300-\u036f";
// The whitespace other than a space that remains in NFKD.
const SEPARATORS = "\t\n\v\f\r\u1680\u2028\u2029\ufeff";
const NON_SPACE_WHITESPACE_PATTERN = /[^\S ]/;
// A single space is left unmatched, because replacing each one is slow.
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: "ss", ø: "o", ł: "l", đ: "d", æ: "ae", œ: "oe", ı: "i", ς: "σ",
  "‘": "'", "’": "'", "‚": "'", "‛": "'", "‹": "'", "›": "'",
  "“": '"', "”": '"', "„": '"', "‟": '"', "«": '"', "»": '"',
  ...Object.fromEntries(Array.from(SEPARATORS, (separator) => [separator, " "])),
};
// One character class, because each scan by a regular expression is slow without a JIT.
const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join("")}${DIACRITICS}]`,
  "g",
);

export function collapseWhitespace(text: string): string {
  // Most texts need no change, and these two checks take half as long as the replacement's scan.
  const isCollapsed = !NON_SPACE_WHITESPACE_PATTERN.test(text) && !text.includes("  ");
  return isCollapsed ? text : text.replace(IRREGULAR_WHITESPACE_PATTERN, " ");
}

/**
 * Returns the form in which texts are compared, without differences of case, accent, quotation mark
 * style or whitespace. The result contains no line break.
 */
export function normalizeText(text: string): string {
  const foldedText = SPECIAL_CHARACTER_PATTERN.test(text)
    ? foldCharacters(text)
    : text.toLowerCase();
  return foldedText.includes("  ") ? collapseWhitespace(foldedText) : foldedText;
}

function foldCharacters(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? "")
    .normalize("NFC");
}
