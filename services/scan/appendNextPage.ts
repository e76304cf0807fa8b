import { stripUnpairedMark } from "@/services/capture/quotedSpans";
import { joinWrappedText } from "@/services/scan/joinWrappedText";
import { isUppercaseStart } from "@/services/scan/textShape";

/** Only verse has single line breaks; paragraphs are separated by an empty line. */
function isVerse(paragraph: string): boolean {
  return paragraph.includes("\n");
}

/** Continues `earlierText` with `nextPageText`, and rejoins a word hyphenated across the pages. */
export function appendNextPage(earlierText: string, nextPageText: string): string {
  const [text, nextText] = [earlierText.trimEnd(), nextPageText.trim()];
  if (text === "" || nextText === "") return text + nextText;

  const [lastParagraph] = text.split("\n\n").slice(-1);
  const [nextParagraph] = nextText.split("\n\n");
  const isVerseBreak =
    isVerse(lastParagraph) || (isVerse(nextParagraph) && isUppercaseStart(nextText));
  const bothPages = `${text}\n${nextText}`;
  // Extraction removed the opening mark of a quotation that only this page closes.
  return stripUnpairedMark(
    isVerseBreak && !text.endsWith("-") ? bothPages : joinWrappedText(text, nextText, bothPages),
  );
}
