import { ADD_QUOTE_URL, createQuoteUrl } from "@/services/links/links";
import { createWeightedPicker } from "@/services/revisit/pickQuote";
import { createExcerpt } from "@/services/text/createExcerpt";
import type { Quote } from "@/types/records";
import type { TimelineEntry } from "@/types/widget";

// The capacity of the largest widget. Smaller views cut the text again.
const MAX_TEXT_WIDTH = 400;
const MAX_CAPTION_WIDTH = 60;

const APP_LOCK_MESSAGE = { text: "Tap to read a quote", caption: "Keepline" };
const EMPTY_JOURNAL_MESSAGE = { text: "Add your first quote", caption: "Keepline" };

interface TimelineOptions {
  /** In ascending order. The first is the start of the current entry. */
  timestamps: number[];
  quotes: Quote[];
  /** Stays the quote of the first entry. */
  currentQuote: Quote | undefined;
  isAppLockEnabled: boolean;
  now: Date;
  getRandom(): number;
}

/** Returns one entry per timestamp, picked Weighted, with no quote twice in a row. */
export function buildTimeline(options: TimelineOptions): TimelineEntry[] {
  const { timestamps, quotes, currentQuote, isAppLockEnabled, now, getRandom } = options;
  if (timestamps.length === 0) return [];
  const pickQuote = createWeightedPicker(quotes, now);

  function pickQuoteAfter(previousQuote: Quote | undefined): Quote | undefined {
    const quote = pickQuote(getRandom());
    if (quotes.length < 2 || quote?.id !== previousQuote?.id) return quote;
    // A second picker reads every quote, but a repeat is only frequent in a small journal.
    const otherQuotes = quotes.filter((otherQuote) => otherQuote !== quote);
    return createWeightedPicker(otherQuotes, now)(getRandom());
  }

  let quote = currentQuote ?? pickQuote(getRandom());
  return timestamps.map((timestamp, index) => {
    if (index > 0) quote = pickQuoteAfter(quote);
    if (!quote) return createEmptyJournalEntry(timestamp);
    const content = isAppLockEnabled ? APP_LOCK_MESSAGE : createQuoteContent(quote);
    return { timestamp, ...content, url: createQuoteUrl(quote.id) };
  });
}

export function createEmptyJournalEntry(timestamp: number): TimelineEntry {
  return { timestamp, ...EMPTY_JOURNAL_MESSAGE, url: ADD_QUOTE_URL };
}

function createQuoteContent(quote: Quote): Pick<TimelineEntry, "text" | "caption"> {
  return {
    text: createExcerpt(quote.text, MAX_TEXT_WIDTH),
    caption: createExcerpt(quote.author ?? "", MAX_CAPTION_WIDTH),
  };
}
