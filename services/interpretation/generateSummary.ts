import type { LocalModel } from "@/types/localModel";
import { groupIntoRequests, MAX_EXCERPT_BYTES, splitTextByBytes } from "./contextWindow";
import { isRefusal } from "./refusal";

/**
 * Summarises `texts`, which are ordered oldest first. When they exceed one request, summarises
 * each part and then the partial summaries.
 */
export async function generateSummary(
  localModel: LocalModel,
  texts: string[],
  quoteText: string,
): Promise<string> {
  if (texts.length === 0) throw new Error("A summary requires at least one reflection.");
  const [quoteExcerpt] = splitTextByBytes(quoteText, MAX_EXCERPT_BYTES);

  const summaries: string[] = [];
  for (const requestTexts of groupIntoRequests(texts)) {
    const summary = (await localModel.summariseReflections(requestTexts, quoteExcerpt)).trim();
    if (summary === "") throw new Error("The model returned an empty summary.");
    if (isRefusal(summary)) throw new Error("The model refused to generate a summary.");
    summaries.push(summary);
  }
  if (summaries.length === 1) return summaries[0];

  // Guarantees that the recursion terminates.
  if (summaries.join("").length >= texts.join("").length) {
    throw new Error("The partial summaries are not shorter than their input.");
  }
  return generateSummary(localModel, summaries, quoteText);
}
