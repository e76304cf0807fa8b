const MARKUP_PATTERN = /[*_[]/;
// A URL can hold one level of parentheses, as those of Wikipedia do.
const LINK_URL = "\\(https?:(?:[^\\s()]|\\([^\\s()]*\\))+\\)";
const IMAGE_PATTERN = new RegExp(`(\\s?)!\\[[^[\\]]*\\]${LINK_URL}(\\s*)`, "g");
const LINK_PATTERN = new RegExp(`\\[([^[\\]]*)\\]${LINK_URL}`, "g");
const FOOTNOTE_NUMBER_PATTERN = /^\d+$/;
// The marks must enclose whole words on one line, which excludes "f***", "(a)*(b)*(c)" and "*args".
const EMPHASIS_PATTERN =
  /(?<=^|[\s(“‘—])(\*{1,3})([^\s*](?:[^*\n]*[^\s*])?)\1(?=$|[\s.,;:!?)”’"'—])/g;
// Readwise underlines with "__". A single word is excluded, because it can be code: "__init__".
const UNDERLINE_PATTERN = /(?<!\w)__([^\s_]+\s[^_]*[^\s_])__(?!\w)/g;

export function hasImage(markdown: string): boolean {
  return markdown.search(IMAGE_PATTERN) !== -1;
}

/** Removes the images, link URLs and emphasis marks that Readwise adds to a highlight. */
export function convertMarkdownToText(markdown: string): string {
  if (!MARKUP_PATTERN.test(markdown)) return markdown;
  const plainText = markdown
    .replace(IMAGE_PATTERN, (_, spaceBefore, spaceAfter) => spaceBefore || spaceAfter)
    .replace(LINK_PATTERN, (_, text) => (FOOTNOTE_NUMBER_PATTERN.test(text) ? `[${text}]` : text))
    .replace(UNDERLINE_PATTERN, "$1")
    .replace(EMPHASIS_PATTERN, "$2")
    .trim();
  // A highlight that is only an image stays as it is, because it has no other text.
  return plainText || markdown;
}
