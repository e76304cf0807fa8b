import { splitPastedQuote } from "@/services/capture/splitPastedQuote";

const WALDEN = { text: "Simplify, simplify.", author: "Henry David Thoreau", source: "Walden" };

it.each([
  ["one line", "“Simplify, simplify.” — Henry David Thoreau, Walden"],
  ["no quotation marks", "Simplify, simplify. -- Henry David Thoreau, Walden"],
  ["a period outside the marks", "“Simplify, simplify”. – Henry David Thoreau, Walden"],
  ["a separate line", "Simplify, simplify.\r\n\r\n~ Henry David Thoreau, Walden\r\n"],
  ["Goodreads", "“Simplify, simplify.”\n  ― Henry David Thoreau, Walden"],
  ["Goodreads with a wrapped title", "“Simplify, simplify.”\n― Henry David Thoreau,\n  Walden"],
  [
    "Apple Books",
    "“Simplify, simplify.”\n\nExcerpt From\nWalden\nHenry David Thoreau\nhttps://books.example/1\nThis material may be protected by copyright.",
  ],
  ["iBooks", "“Simplify, simplify.”\n\nExcerpt From: Henry David Thoreau. “Walden.” iBooks. "],
  ["Kindle", "Simplify, simplify.\n\nThoreau, Henry David. Walden. Dover. Kindle Edition. "],
  ["Kindle sharing", '"Simplify, simplify." (from "Walden" by Henry David Thoreau)'],
])("splits the format: %s", (_format, pastedText) => {
  expect(splitPastedQuote(pastedText)).toEqual(WALDEN);
});

it.each([
  ["“Simplify, simplify.” — Henry David Thoreau, Walden, p. 91", "p. 91"],
  ["Simplify, simplify.\n\nThoreau, Henry David. Walden (p. 91). Dover. Kindle Edition.", "p. 91"],
  [
    "Simplify, simplify.\n\nThoreau, Henry David. Walden (Kindle Locations 5-6). Kindle Edition.",
    "Locations 5-6",
  ],
])("reads the location in %j", (pastedText, sourceLocation) => {
  expect(splitPastedQuote(pastedText)).toEqual({ ...WALDEN, sourceLocation });
});

it.each([
  ["Wonder.\n\nChesterton, G. K.. Orthodoxy (p. 3). Kindle Edition.", "G. K. Chesterton"],
  ["Wonder.\n\nChesterton, G. K. Orthodoxy (p. 3). Kindle Edition.", "G. K. Chesterton"],
  ["Keep moving. — Martin Luther King, Jr.", "Martin Luther King, Jr."],
  ["“Love is an action.”\n― bell hooks, All About Love", "bell hooks"],
  ["“Wait. — No, go.” — Jane Austen", "Jane Austen"],
])("reads the author in %j", (pastedText, author) => {
  expect(splitPastedQuote(pastedText).author).toBe(author);
});

it("keeps the line breaks of a poem", () => {
  const poem = "Hope is the thing with feathers\nThat perches in the soul";
  expect(splitPastedQuote(`${poem}\n— Emily Dickinson`).text).toBe(poem);
});

it.each([
  "“Go,” — she said, laughing",
  "“Go.”\n— she said, laughing",
  "“Stop!” — John shouted",
  "“Stop!” — John, still running, waved.",
  "I have one love — Paris",
  "He left the U.S.-China Summit",
  "Who came? — Marie.",
  "— Qui est là ?\n— Marie",
  "Pack:\n- Boots",
  "“A quotation with no author.”",
  "— Seneca",
  "",
])("returns %j whole", (pastedText) => {
  expect(splitPastedQuote(` ${pastedText}\n`)).toEqual({ text: pastedText });
});

it("returns the text whole when the source is over its length limit", () => {
  const pastedText = `“Go.”\n\nExcerpt From\n${"A".repeat(301)}\nSeneca`;
  expect(splitPastedQuote(pastedText)).toEqual({ text: pastedText });
});
