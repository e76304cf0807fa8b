import type { Paragraph } from "@/services/scan/findParagraphs";
import { joinWrappedText } from "@/services/scan/joinWrappedText";
import type { Line } from "@/services/scan/lineGeometry";
import { isContinuation } from "@/services/scan/textShape";
import type { TextBlock } from "@/types/textReader";

export interface Passage {
  text: string;
  paragraphs: Paragraph[];
  /** Each line with the index in `text` at which it starts. */
  lineStarts: { line: Line; startIndex: number }[];
}

/** Joins `paragraphs` in the given order. `blocks` is the whole page, a reference for spelling. */
export function joinParagraphs(paragraphs: Paragraph[], blocks: TextBlock[]): Passage {
  const pageText = blocks.map((block) => block.text).join("\n");
  const lineStarts: Passage["lineStarts"] = [];
  let text = "";
  for (const { lines, isVerse } of paragraphs) {
    for (const line of lines) {
      const isParagraphStart = line === lines[0] && (isVerse || !isContinuation(text, line.text));
      if (text === "") text = line.text;
      else if (isParagraphStart) text += `\n\n${line.text}`;
      else if (isVerse) text += `\n${line.text}`;
      else text = joinWrappedText(text, line.text, pageText);
      lineStarts.push({ line, startIndex: text.length - line.text.length });
    }
  }
  return { text, paragraphs, lineStarts };
}
