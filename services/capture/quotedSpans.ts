/** Indexes of an opening quotation mark and of the mark that closes it. */
interface QuotedSpan {
  openIndex: number;
  closeIndex: number;
}

// Text recognition confuses straight and curly marks, so either closes the other.
// prettier-ignore
const CLOSING_MARKS: Record<string, string> = {
  "“": '”"', '"': '”"', "”": '”"', "„": '“”"', "«": "»", "»": "«",
  "‘": "’'", "'": "’'", "‚": "‘’'", "「": "」", "『": "』",
};
// Each unclosed mark costs a scan to the end of the text.
const MAX_UNCLOSED_MARK_COUNT = 10;
const SINGLE_MARKS = "‘'‚";
const WORD_CHARACTER_PATTERN = /[\p{Lu}\p{Ll}\d]/u;
const OPENING_CONTEXT_PATTERN = /[\s([—–:：，。]/;
// A quotation that starts with a nested one, as dialogue does.
const NESTED_OPENING_PATTERN = /^“[“"].*”$/s;
const ELISION_PATTERN = /^(?:tis|twas|em|til|cause|\d\ds)\b/i;
// An apostrophe after these letters may be a plural possessive or a dropped "g".
const APOSTROPHE_CONTEXT_PATTERN = /(?:s|in)$/i;
const DOUBLE_MARK_PATTERN = /[“”"„«»]/g;
const EDGE_MARK_PATTERN = /^[“"„«] ?| ?[”"»]$/;

function isOpeningMark(text: string, index: number): boolean {
  const mark = text[index];
  if (!(mark in CLOSING_MARKS)) return false;
  if ("「『".includes(mark)) return true;
  if (index > 0 && !OPENING_CONTEXT_PATTERN.test(text[index - 1])) return false;
  const followingText = text.slice(index + 1, index + 8);
  if (SINGLE_MARKS.includes(mark) && ELISION_PATTERN.test(followingText)) return false;
  // French sets a space inside guillemets.
  return mark === "«" || /^\S/.test(followingText);
}

function findCloseIndex(text: string, openIndex: number): number | undefined {
  const openingMark = text[openIndex];
  const closingMarks = CLOSING_MARKS[openingMark];
  const isSingle = SINGLE_MARKS.includes(openingMark);
  let apostropheIndex: number | undefined;
  let depth = 1;
  for (let index = openIndex + 1; index < text.length; index++) {
    const character = text[index];
    if (CLOSING_MARKS[character] === closingMarks && isOpeningMark(text, index)) {
      if (isSingle) break;
      // A quotation of several paragraphs repeats its opening mark at the start of each.
      if (text[index - 1] !== "\n") depth++;
    } else if (closingMarks.includes(character)) {
      if (WORD_CHARACTER_PATTERN.test(text.charAt(index + 1))) continue;
      // A mark that starts a line closes nothing. Bullets are often recognised as guillemets.
      if (text[index - 1] === "\n" && index < text.length - 1) continue;
      if (isSingle && APOSTROPHE_CONTEXT_PATTERN.test(text.slice(index - 2, index))) {
        apostropheIndex = index;
      } else if (--depth === 0) {
        return index;
      }
    }
  }
  return apostropheIndex;
}

/** Returns the outermost quoted spans of `text`, in order. */
export function findQuotedSpans(text: string): QuotedSpan[] {
  const spans: QuotedSpan[] = [];
  let unclosedCount = 0;
  for (let index = 0; index < text.length && unclosedCount < MAX_UNCLOSED_MARK_COUNT; index++) {
    if (!isOpeningMark(text, index)) continue;
    const closeIndex = findCloseIndex(text, index);
    if (closeIndex === undefined) {
      unclosedCount++;
    } else {
      spans.push({ openIndex: index, closeIndex });
      index = closeIndex;
    }
  }
  return spans;
}

export function isEnclosedInQuotationMarks(text: string): boolean {
  if (NESTED_OPENING_PATTERN.test(text)) return true;
  return isOpeningMark(text, 0) && findCloseIndex(text, 0) === text.length - 1;
}

/** Removes a mark whose partner is on another page or was not recognised. */
export function stripUnpairedMark(text: string): string {
  const isUnclosed = isOpeningMark(text, 0) && findCloseIndex(text, 0) === undefined;
  if (isUnclosed && /^‘\p{Lu}/u.test(text)) return text.slice(1);
  return text.match(DOUBLE_MARK_PATTERN)?.length === 1 ? text.replace(EDGE_MARK_PATTERN, "") : text;
}

/** Removes one pair of quotation marks, if that pair encloses the whole of `text`. */
export function stripEnclosingQuotationMarks(text: string): string {
  return isEnclosedInQuotationMarks(text) ? text.slice(1, -1).trim() : text;
}
