import type { Entry, QuoteCollector } from "@/services/import/external/QuoteCollector";

const REASON = "A chapter heading.";

/** Readers summarize a chapter in its heading's note, so the note moves to the next highlight. */
export class HeadingQueue {
  private readonly collector: QuoteCollector;
  private headings: Entry[] = [];

  constructor(collector: QuoteCollector) {
    this.collector = collector;
  }

  addHeading(heading: Entry): void {
    this.headings.push(heading);
  }

  /** Reports the queued headings as skipped, and moves their notes to `nextEntry` of the book. */
  flushHeadings(nextEntry?: Entry): void {
    if (this.headings.length === 0) return;
    for (const heading of this.headings) {
      const { number, text, source, reflectionBodies } = heading;
      if (reflectionBodies.length > 0 && nextEntry && nextEntry.source === source) {
        nextEntry.reflectionBodies.push(...reflectionBodies.map((note) => `On “${text}”: ${note}`));
        this.collector.reportSkipped(
          { number, source },
          `${REASON} Its note is kept with the next highlight.`,
        );
      } else {
        this.collector.reportSkipped(heading, REASON);
      }
    }
    this.headings = [];
  }
}
