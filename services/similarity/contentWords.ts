import { eng } from "stopword";
import { normalizeText } from "@/services/text/normalizeText";
import { splitWords } from "@/services/text/splitWords";
import type { Quote } from "@/types/records";

const STOP_WORDS = new Set(eng);

/** Returns the distinct words of the quote's text and author, without stop words. */
export function getContentWords({ text, author = "" }: Pick<Quote, "text" | "author">): string[] {
  const words = splitWords(normalizeText(`${text} ${author}`));
  return Array.from(new Set(words)).filter((word) => !STOP_WORDS.has(word));
}
