import { escapeMarkdownInline, escapeMarkdownLines } from "@/services/export/escapeMarkdown";

it.each([
  ["# Title", "\\# Title"],
  ["- item", "\\- item"],
  ["1984. A year", "1984\\. A year"],
  ["===", "\\=\\=="],
  ["*a* _b_ `c`", "\\*a\\* \\_b\\_ \\`c\\`"],
  ["![a](https://example.com)", "!\\[a\\](https\\://example.com)"],
  ["_www.example.com", "\\_www\\.example.com"],
  ["<script>", "\\<script\\>"],
  ["&amp;", "\\&amp;"],
  ["a\\", "a\\\\"],
])("escapes %j", (text, expectedLine) => {
  expect(escapeMarkdownLines(text)).toEqual([expectedLine]);
});

it("leaves ordinary punctuation unescaped", () => {
  const text = "Well-known: “salt & pepper” (1.5%), isn’t it? Yes!";
  expect(escapeMarkdownLines(text)).toEqual([text]);
});

it("keeps line breaks and paragraphs", () => {
  expect(escapeMarkdownLines("a\r\nb\n\nc")).toEqual(["a  ", "b", "", "c"]);
});

it("keeps an indent without starting a code block", () => {
  expect(escapeMarkdownLines("a\n\n    b")[2]).toBe(`${"\u00A0".repeat(4)}b`);
});

it("puts inline text on one line", () => {
  expect(escapeMarkdownInline("a\n\n# b")).toBe("a \\# b");
});
