import type { Quote } from "@/types/records";

type Attribution = Pick<Quote, "author" | "source" | "sourceLocation">;

// An Arabic or Roman page number, or a range. Other positions, such as "Location 12", have a label.
const PAGE_NUMBER_PATTERN = /^(\d+|[ivxlc]+)(\s*[-–]\s*\w+)?$/i;

/** Returns "Walden, p. 72", either part alone, or an empty string. */
export function formatSource({ source, sourceLocation = "" }: Attribution): string {
  const location = PAGE_NUMBER_PATTERN.test(sourceLocation)
    ? `p. ${sourceLocation}`
    : sourceLocation;
  return [source, location].filter(Boolean).join(", ");
}

export function formatAttribution(attribution: Attribution): string {
  return [attribution.author, formatSource(attribution)].filter(Boolean).join(", ");
}

/** Returns `“text” — Author, Title, p. 72`, the form that Paste splits again. */
export function formatQuote(quote: Attribution & Pick<Quote, "text">): string {
  // A title after the dash would be read as the author.
  if (quote.source && !quote.author) {
    return `“${quote.text}” (from ${formatSource({ ...quote, source: `“${quote.source}”` })})`;
  }
  const attribution = formatAttribution(quote);
  return attribution ? `“${quote.text}” — ${attribution}` : quote.text;
}
