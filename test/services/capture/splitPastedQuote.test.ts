import { splitPastedQuote } from "@/services/capture/splitPastedQuote";

const WALDEN = { text: "Simplify, simplify.", author: "Henry David Thoreau", source: "Walden" };

it.each([
  ["one line", "“Simplify, simplify.” — Henry David Thoreau, Walden"],
  ["no quotation marks", "Simplify, simplify. -- Henry David Thoreau, Walden"],
  ["a period outside the marks", "“Simplify, simplify”. – Henry David Thoreau, Walden"],
  ["a separate line", "Simplify, simplify.\r\n\r\n~ Henry David Thoreau, Walden\r\n"],
  ["Goodreads", "“Simplify, simplify.”\n  ― Henry David Thoreau, Walden"],
  ["Goodreads with a wrapped title", "“Simplify, simplify.”\n― Henry David Thoreau,\n  Walden"],
  ["Goodreads with a lone dash", "“Simplify, simplify.”\n ―\n Henry David Thoreau,\n Walden"],
  ["a colon before the title", "“Simplify, simplify.” – Henry David Thoreau: Walden"],
  ["a hyphen before the title", "“Simplify, simplify.” - Henry David Thoreau - Walden"],
  ["a quoted title with no comma", "“Simplify, simplify.” — Henry David Thoreau “Walden”"],
  ["a Markdown title", "“Simplify, simplify.” — Henry David Thoreau, *Walden*"],
  ["dashes on both sides", "“Simplify, simplify.” ~ Henry David Thoreau, Walden ~"],
  [
    "zero-width characters",
    "\u200e“Simplify, simplify.”\u2028\u200e— Henry David Thoreau, Walden\u200b",
  ],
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
  ["Wonder.\n\nPlato. Theaetetus (p. 3). Kindle Edition.", "Plato"],
  ["Keep moving. — Martin Luther King, Jr.", "Martin Luther King, Jr."],
  ["“Love is an action.”\n― bell hooks, All About Love", "bell hooks"],
  ["“Fall seven times, stand up eight.” — Japanese proverb", "Japanese proverb"],
  ["“Wait. — No, go.” — Jane Austen", "Jane Austen"],
])("reads the author in %j", (pastedText, author) => {
  expect(splitPastedQuote(pastedText).author).toBe(author);
});

it.each([
  ['"Go on."\n https://quotes.example/1', undefined],
  ["“Go on.” — Seneca https://quotes.example/1", "Seneca"],
])("takes the link in %j as the source", (pastedText, author) => {
  expect(splitPastedQuote(pastedText)).toEqual({
    text: "Go on.",
    author,
    source: "https://quotes.example/1",
  });
});

it("reads an Apple Books citation that has no author", () => {
  const pastedText =
    "“Go on.”\n\nExcerpt From\nBeowulf\nThis material may be protected by copyright.";
  expect(splitPastedQuote(pastedText)).toEqual({ text: "Go on.", source: "Beowulf" });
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
  "“One.” — Mark Twain\n“Two.” — Oscar Wilde",
  "“One.” — Mark Twain, Letters. “Two.” — Oscar Wilde",
  "Read this next.\nI gave up on the paperback. Kindle Edition.",
  "Read this next.\nIt was cheap. I like it. Kindle Edition.",
  "— Seneca",
  "",
])("returns %j whole", (pastedText) => {
  expect(splitPastedQuote(` ${pastedText}\n`)).toEqual({ text: pastedText });
});

it("returns the text whole when the source is over its length limit", () => {
  const pastedText = `“Go.”\n\nExcerpt From\n${"A".repeat(301)}\nSeneca`;
  expect(splitPastedQuote(pastedText)).toEqual({ text: pastedText });
});
