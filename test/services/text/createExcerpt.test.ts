import * as fc from "fast-check";
import { createExcerpt } from "@/services/text/createExcerpt";

it.each([
  ["keeps text of exactly maxWidth", "Slow is smooth", 14, "Slow is smooth"],
  ["joins lines with one space", " Slow is\r\n\r\nsmooth ", 20, "Slow is smooth"],
  ["cuts before a partial word", "Forever is composed of nows.", 16, "Forever is…"],
  [
    "keeps a word that ends at the limit",
    "Forever is composed of nows.",
    20,
    "Forever is composed…",
  ],
  ["removes punctuation before the ellipsis", "Simplify, simplify.", 14, "Simplify…"],
  ["cuts at an em dash", "Forever—is composed", 10, "Forever…"],
  ["cuts right-to-left text at a word", "אם אין אני לי מי לי", 10, "אם אין…"],
  ["counts a Chinese character as two", "千里之行，始于足下。", 13, "千里之行，始…"],
  ["removes Japanese punctuation before the ellipsis", "古池や、蛙飛びこむ水の音", 9, "古池や…"],
  ["cuts Korean at a space", "시작이 반이다 정말로", 12, "시작이…"],
  ["cuts a single word that exceeds maxWidth", "Supercalifragilistic", 6, "Super…"],
  ["cuts inside a long run after a short word", `A ${"b".repeat(80)}`, 41, `A ${"b".repeat(38)}…`],
  ["keeps a Thai consonant with its marks", "ที่ที่ที่ที่", 9, "ที่ที่…"],
  ["keeps a surrogate pair whole", "😀😀😀😀", 6, "😀😀…"],
  ["keeps a joined emoji whole", "👩‍👩‍👧👩‍👩‍👧", 14, "👩‍👩‍👧…"],
  ["keeps a flag whole", "🇯🇵🇫🇷🇧🇷", 8, "🇯🇵…"],
])("%s", (_description, text, maxWidth, expectedExcerpt) => {
  expect(createExcerpt(text, maxWidth)).toBe(expectedExcerpt);
});

it("never exceeds maxWidth", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme", size: "medium" }),
      fc.integer({ min: 1, max: 80 }),
      (text, maxWidth) => {
        expect(createExcerpt(text, maxWidth).length).toBeLessThanOrEqual(maxWidth);
      },
    ),
  );
});
