import { splitPastedQuote } from "@/services/capture/splitPastedQuote";
import { formatQuote, formatSource } from "@/services/text/formatQuote";

const QUOTE = { text: "Simplify, simplify.", author: "Henry David Thoreau" };

it("formats the text with its author, source and page", () => {
  expect(formatQuote({ ...QUOTE, source: "Walden", sourceLocation: "72" })).toBe(
    "“Simplify, simplify.” — Henry David Thoreau, Walden, p. 72",
  );
});

it.each([
  ["72", "p. 72"],
  ["72–74", "p. 72–74"],
  ["xii", "p. xii"],
  ["p. 72", "p. 72"],
  ["Chapter 3", "Chapter 3"],
  ["3:16", "3:16"],
])("formats the location %j as %j", (sourceLocation, expectedText) => {
  expect(formatSource({ sourceLocation })).toBe(expectedText);
});

it.each([
  {},
  { author: undefined },
  { source: "Walden" },
  { source: "Walden; or, Life in the Woods", sourceLocation: "p. 72–74" },
  { source: "Walden", sourceLocation: "Location 512" },
  { source: "Stand by Me" },
  { source: "1984" },
  { sourceLocation: "p. 72" },
  { author: "Martin Luther King, Jr.", source: "Strength to Love" },
  { author: "J. R. R. Tolkien" },
  { author: "Antoine de Saint-Exupéry", source: "Terre des hommes" },
  { text: "千里之行，始於足下。", author: "老子", source: "道德經" },
  { text: "Slow is smooth" },
  { text: "Hope is the thing with feathers —\nThat perches in the soul —" },
  { text: "He said “wait” — Then he left." },
  { text: "It’s the readers’ turn 🌊" },
  { text: "He said, “Go.”" },
  { text: "“Unclosed speech." },
  { text: "“Go,” he said." },
  { text: '"Go," he said.' },
  { text: "“Go.”" },
  { source: "Walden", sourceLocation: "p. xii" },
  { author: undefined, source: "Walden" },
  { author: undefined, source: "Stand by Me", sourceLocation: "Chapter 3" },
  { source: "Walden (Annotated)" },
  { source: "What Is Art?" },
  { author: "My grandmother" },
  { author: "Chinese proverb" },
])("is split back by splitPastedQuote with %j", (overrides) => {
  const quote = { ...QUOTE, ...overrides };
  expect(splitPastedQuote(formatQuote(quote))).toEqual(quote);
});

it("marks a source without an author as a title", () => {
  const formattedText = formatQuote({ text: QUOTE.text, source: "Walden", sourceLocation: "72" });
  expect(formattedText).toBe("“Simplify, simplify.” (from “Walden”, p. 72)");
  expect(splitPastedQuote(formattedText).author).toBeUndefined();
});

it.each(["she said", "the stranger"])(
  "is pasted whole when the author %j could be narration",
  (author) => {
    const text = formatQuote({ ...QUOTE, author });
    expect(splitPastedQuote(text)).toEqual({ text });
  },
);
