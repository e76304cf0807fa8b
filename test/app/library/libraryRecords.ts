import { createQuote, createReflection, createTag } from "@/test/factories";
import { listVisibleTexts, openTab, renderApp } from "@/test/harness";

const craftTag = createTag({ name: "craft" });
const timeTag = createTag({ name: "time" });

export const newestQuote = createQuote({
  text: "Time is but the stream.",
  author: "Thoreau",
  source: "Walden",
  isFavorite: true,
  tagIds: [craftTag.id, timeTag.id],
  createdAt: "2026-12-03T17:00:00.000Z",
});
export const middleQuote = createQuote({
  text: "Slow is smooth.",
  author: "Anon",
  tagIds: [craftTag.id],
  createdAt: "2026-12-02T17:00:00.000Z",
});
export const oldestQuote = createQuote({
  text: "The truth is on the march, and from this day forward nothing will halt it.",
  author: "Émile Zola",
  tagIds: [timeTag.id],
  createdAt: "2026-12-01T17:00:00.000Z",
});
export const reflection = createReflection({
  quoteId: middleQuote.id,
  body: "A lighthouse in fog.",
});

const quotes = [middleQuote, oldestQuote, newestQuote];

export async function renderLibrary(options?: Parameters<typeof renderApp>[0]) {
  const tags = [craftTag, timeTag];
  const app = await renderApp({ quotes, tags, reflections: [reflection], ...options });
  await openTab("Library");
  return app;
}

export function listVisibleQuotes() {
  const texts = quotes.map(({ text }) => text);
  return listVisibleTexts(texts).map((text) => quotes[texts.indexOf(text)]);
}
