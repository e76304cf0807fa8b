import { findHiddenPassage, findMatchRange } from "@/services/search/matchRange";
import { createQuote, createReflection } from "@/test/factories";

describe("findMatchRange", () => {
  // Brackets mark the expected range.
  it.each([
    ["the first of two matches", "ROSE", "A [rose] is a rose"],
    ["precomposed accents", "ete", "Déjà l’[été] finit"],
    ["combining accents", "été", "De\u0301ja\u0300 l’[e\u0301te\u0301] finit"],
    ["a ligature", "office", "The [oﬃce] door"],
    ["text after ligatures", "door", "The ﬁrst oﬃce [door]"],
    ["a start inside a ligature", "ice", "The o[ﬃce] door"],
    ["an end inside a ligature", "of", "The [oﬃ]ce door"],
    ["a letter that expands", "strasse", "Die [Straße] endet"],
    ["an end inside a letter that expands", "stras", "Die [Straß]e endet"],
    ["text after an ellipsis", "then", "Wait… [then] go"],
    ["a dotted capital I", "istanbul", "İyi [İstanbul] günü"],
    ["a final sigma", "ΛΟΓΟΣ", "ο [λόγος] του"],
    ["curly quotation marks", "it's", "“[It’s] late”"],
    ["collapsed whitespace", " b  c ", "a \n [b \n\t c] d"],
    ["text after emoji", "sea", "👩‍👩‍👧 🌊 [sea] 🌊"],
    ["an emoji", "🌊", "🌙[🌊]🌙"],
    ["an emoji with a skin tone", "👍", "Yes [👍🏽] indeed"],
    ["an emoji with a variation selector", "\u2764", "I [\u2764\ufe0f] it"],
    ["a part of an emoji sequence", "👧", "Our [👩‍👧‍👦] home"],
    ["a consonant with a vowel sign", "क", "यह [कि]ताब"],
    ["decomposed Hangul", "사랑", "내 [사랑] 너".normalize("NFD")],
  ])("covers %s", (_description, searchText, markedText) => {
    expect(findMatchRange(markedText.replace(/[[\]]/g, ""), searchText)).toEqual({
      start: markedText.indexOf("["),
      end: markedText.indexOf("]") - 1,
    });
  });

  it.each(["tulip", "", " ", "\u0301", ".*"])("finds no range for %j", (searchText) => {
    expect(findMatchRange("A rose", searchText)).toBeUndefined();
  });
});

describe("findHiddenPassage", () => {
  const quote = createQuote({
    text: "I went to the woods because I wished to live deliberately, to front only the essential facts",
    author: "Thoreau",
    source: "Walden",
  });
  const reflections = [createReflection({ body: "By the\nlighthouse, in the woods" })];

  it.each([
    ["the excerpt", "woods", undefined],
    ["the author", "thoreau", undefined],
    ["the text past the excerpt", "facts", "…the essential facts"],
    ["the source", "walden", "Walden"],
    ["a reflection", "Lighthouse", "By the lighthouse, in the woods"],
  ])("handles a match in %s", (_description, searchText, expectedPassage) => {
    expect(findHiddenPassage(quote, reflections, searchText)).toBe(expectedPassage);
  });

  it("never splits a surrogate pair", () => {
    const passage = findHiddenPassage(createQuote({ text: `${"🌊".repeat(60)}!sea` }), [], "sea");
    expect(passage).toMatch(/^…🌊+!sea$/u);
  });
});
