const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Marks outside this range carry meaning in scripts such as Devanagari and kana.
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
// A single space is left unmatched, because replacing each one is slow without a JIT.
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: "ss", ø: "o", ł: "l", đ: "d", æ: "ae", œ: "oe", ı: "i", ς: "σ",
  "‘": "'", "’": "'", "‚": "'", "‛": "'", "‹": "'", "›": "'",
  "“": '"', "”": '"', "„": '"', "‟": '"', "«": '"', "»": '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, " ");
}

/** Removes differences of case, accent and quotation mark style. */
export function foldCharacters(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, "")
    .normalize("NFC")
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character]);
}

/** Returns the form in which texts are compared. The result contains no line break. */
export function normalizeText(text: string): string {
  return collapseWhitespace(foldCharacters(text));
}
