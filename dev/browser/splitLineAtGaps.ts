import type { Word } from "tesseract.js";
import type { RecognizedLine } from "@/modules/text-reader";

type PositionedWord = Pick<Word, "text" | "bbox">;

// A space in justified text stays below this multiple of the row height.
const MAX_GAP_RATIO = 2;

/** Tesseract joins everything on one baseline. Vision and ML Kit start a new line at a wide gap. */
export function splitLineAtGaps(words: PositionedWord[], rowHeight: number): RecognizedLine[] {
  const segments: PositionedWord[][] = [];
  words.forEach((word, index) => {
    const gap = index === 0 ? Infinity : word.bbox.x0 - words[index - 1].bbox.x1;
    if (gap > rowHeight * MAX_GAP_RATIO) segments.push([]);
    segments[segments.length - 1].push(word);
  });
  return segments.map(joinWords);
}

function joinWords(words: PositionedWord[]): RecognizedLine {
  const x = Math.min(...words.map(({ bbox }) => bbox.x0));
  const y = Math.min(...words.map(({ bbox }) => bbox.y0));
  return {
    text: words.map(({ text }) => text).join(" "),
    x,
    y,
    width: Math.max(...words.map(({ bbox }) => bbox.x1)) - x,
    height: Math.max(...words.map(({ bbox }) => bbox.y1)) - y,
  };
}
