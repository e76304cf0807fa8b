import type { ParseTask } from "@/services/import/external/externalFile";
import { forEachInBatches } from "@/services/import/external/forEachInBatches";
import { attachNote } from "@/services/import/external/kindle/attachNote";
import { HighlightIndex } from "@/services/import/external/kindle/HighlightIndex";
import { type Clipping, parseClipping } from "@/services/import/external/kindle/parseClipping";
import { readRecord, splitRecords } from "@/services/import/external/kindle/records";
import { REPLACEMENT_CHARACTER } from "@/services/import/external/normalizeFileText";
import { isSamePassage } from "@/services/import/external/passage";
import { QuoteCollector } from "@/services/import/external/QuoteCollector";

/** Kindle appends a record when a highlight is resized, and leaves the earlier one in the file. */
function indexHighlight(highlight: Clipping, index: HighlightIndex): void {
  for (const earlier of index.findOverlapping(highlight)) {
    if (earlier.replacement || !isSamePassage(earlier, highlight)) continue;
    const isShortenedByKindle =
      highlight.isPastClippingLimit && highlight.text.length < earlier.text.length;
    if (isShortenedByKindle) highlight.replacement = earlier;
    else if (!highlight.text.includes(REPLACEMENT_CHARACTER)) earlier.replacement = highlight;
  }
  index.addHighlight(highlight);
}

function getSkipReason(clipping: Clipping): string | undefined {
  if (clipping.kind === "bookmark") return "A bookmark, which has no text.";
  if (clipping.kind === "article") return "A whole clipped article, not a highlight.";
  if (clipping.replacement) return "Highlighted more than once. Another version is kept.";
  if (clipping.text !== "") return undefined;
  if (clipping.isPastClippingLimit)
    return "Kindle left out the text, because the book’s clipping limit was reached.";
  return clipping.kind === "note" ? "An empty note." : "An empty highlight, such as a picture.";
}

function collectClipping(clipping: Clipping, collector: QuoteCollector): void {
  const skipReason = getSkipReason(clipping);
  if (skipReason) {
    collector.reportSkipped(clipping, skipReason);
  } else if (clipping.kind === "highlight") {
    collector.addEntry(clipping);
    if (clipping.isPastClippingLimit) {
      collector.reportOmission(
        clipping,
        "Imported as far as Kindle saved it, up to the book’s clipping limit.",
      );
    }
  } else if (clipping.kind === undefined) {
    collector.reportInvalid(clipping, "Saved in a Kindle language that Keepline can’t read.");
  }
}

export function* parseKindleFile(text: string, hasGarbledText: boolean): ParseTask {
  const collector = new QuoteCollector("kindle", { hasGarbledText });
  const index = new HighlightIndex();
  const clippings: Clipping[] = [];

  yield* forEachInBatches(splitRecords(text), [0.1, 0.7], (lines, recordIndex) => {
    const number = recordIndex + 1;
    const record = readRecord(lines);
    if (!record) {
      collector.reportInvalid({ number }, "The line with its location and date is missing.");
      return;
    }
    const clipping = parseClipping(record, number);
    clippings.push(clipping);
    if (clipping.kind === "highlight") indexHighlight(clipping, index);
  });

  // A note can precede its highlight, so notes are attached only once the index is complete.
  const notes = clippings.filter((clipping) => clipping.kind === "note" && clipping.text !== "");
  yield* forEachInBatches(notes, [0.7, 0.75], (note) => attachNote(note, index, collector));
  yield* forEachInBatches(clippings, [0.75, 1], (clipping) => collectClipping(clipping, collector));
  return collector.file;
}
