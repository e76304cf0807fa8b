import { collapseWhitespace } from "@/services/text/normalizeText";

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
// CommonMark, then extensions: entities, highlights, comments and automatic links.
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>#|~$^]|&(?=#?\w+;)|=(?==)|%(?=%)|:(?=\/\/)/g;
const WWW_PREFIX_PATTERN = /(www)\./gi;
const BLOCK_MARKER_PATTERN = /^[-+=:]/;
const LIST_NUMBER_PATTERN = /^(\d+)([.)])(?=\s|$)/;
const INDENT_PATTERN = /^[ \t]+/;

/** Returns the lines of `text` as Markdown that renders as exactly those lines. */
export function escapeMarkdownLines(text: string): string[] {
  const lines = text.trim().split(LINE_BREAK_PATTERN).map(escapeLine);
  // Two trailing spaces keep a line break inside a paragraph.
  return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line));
}

/** Returns `text` as one line of literal Markdown. */
export function escapeMarkdownInline(text: string): string {
  return escapeLine(collapseWhitespace(text).trim());
}

function escapeLine(line: string): string {
  return (
    line
      .trimEnd()
      .replace(INLINE_SYNTAX_PATTERN, "\\$&")
      .replace(WWW_PREFIX_PATTERN, "$1\\.")
      .replace(BLOCK_MARKER_PATTERN, "\\$&")
      .replace(LIST_NUMBER_PATTERN, "$1\\$2")
      // No-break spaces keep a poem's indent, which would otherwise start a code block.
      .replace(INDENT_PATTERN, (indent) => "\u00A0".repeat(indent.length))
  );
}
