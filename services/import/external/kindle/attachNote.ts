import { millisecondsInMinute } from "date-fns/constants";
import type { HighlightIndex } from "@/services/import/external/kindle/HighlightIndex";
import type { Clipping } from "@/services/import/external/kindle/parseClipping";
import { parseDate } from "@/services/import/external/parseDate";
import { hasSameBoundary } from "@/services/import/external/passage";
import type { QuoteCollector } from "@/services/import/external/QuoteCollector";

// A note on a new selection is saved first, and its highlight within this time.
const MAX_SAVE_DELAY_MS = 2_000;

/** Returns NaN for an unreadable date. */
function getSaveTime(clipping: Clipping): number {
  clipping.saveTime ??= Date.parse(parseDate(clipping.dateText) ?? "");
  return clipping.saveTime;
}

/** Prefers a highlight saved with `note`, then one that ends at it, then one saved before it. */
function scoreHighlight(highlight: Clipping, note: Clipping): number {
  const noteTime = getSaveTime(note);
  const delayMs = getSaveTime(highlight) - noteTime;
  // Old devices record only the minute, which does not identify a highlight.
  const hasSeconds = noteTime % millisecondsInMinute !== 0;
  const isWithinMaxDelay = delayMs <= MAX_SAVE_DELAY_MS;
  const isSavedWithNote =
    hasSeconds && delayMs >= 0 && isWithinMaxDelay && hasSameBoundary(highlight, note, "end");
  const endsAtNote = highlight.range?.end === note.range?.end;
  return (isSavedWithNote ? 4 : 0) + (endsAtNote ? 2 : 0) + (isWithinMaxDelay ? 1 : 0);
}

/** Returns the latest version of the best highlight. The nearest record wins a tie. */
function findNoteHighlight(note: Clipping, index: HighlightIndex): Clipping | undefined {
  const candidates = index.findOverlapping(note).map((highlight) => ({
    highlight,
    score: scoreHighlight(highlight, note),
    distance: Math.abs(highlight.number - note.number),
  }));
  candidates.sort((a, b) => b.score - a.score || a.distance - b.distance);
  let highlight = candidates.at(0)?.highlight;
  while (highlight?.replacement) highlight = highlight.replacement;
  return highlight;
}

export function attachNote(note: Clipping, index: HighlightIndex, collector: QuoteCollector): void {
  const highlight = findNoteHighlight(note, index);
  if (highlight?.text) {
    // Kindle also appends a record when a note is extended.
    const otherNotes = highlight.reflectionBodies.filter((body) => !note.text.startsWith(body));
    highlight.reflectionBodies = [...otherNotes, note.text];
  } else {
    const reason = "A note whose highlighted text is not in the file.";
    collector.reportInvalid({ ...note, reflectionBodies: [note.text] }, reason);
  }
}
