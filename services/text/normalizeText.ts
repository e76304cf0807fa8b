// Everything but printable ASCII. Regular expressions are slow without a JIT, so a text is scanned
// once, and only these short runs go through Unicode normalization.
const SPECIAL_RUN_PATTERN = /[^ -~]+/g;
// Marks outside this range carry meaning in scripts such as Devanagari and kana.
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
// A single space is left unmatched, because replacing each one is slow.
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: "ss", ø: "o", ł: "l", đ: "d", æ: "ae", œ: "oe", ı: "i", ς: "σ",
  "‘": "'", "’": "'", "‚": "'", "‛": "'", "‹": "'", "›": "'",
  "“": '"', "”": '"', "„": '"', "‟": '"', "«": '"', "»": '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}\\s]`, "g");

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, " ");
}

/**
 * Returns the form in which texts are compared, without differences of case, accent, quotation mark
 * style or whitespace. The result contains no line break.
 */
export function normalizeText(text: string): string {
  const foldedText = text.replace(SPECIAL_RUN_PATTERN, foldCharacters).toLowerCase();
  return foldedText.includes("  ") ? collapseWhitespace(foldedText) : foldedText;
}

function foldCharacters(characters: string): string {
  return characters
    .normalize("NFKD")
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, "")
    .normalize("NFC")
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? " ");
}
