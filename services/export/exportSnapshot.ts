import type { JournalRecords } from "@/services/journal/JournalRecords";
import { isPlaceholderQuote } from "@/services/journal/placeholderQuote";
import { compareNewestFirst } from "@/services/journal/recordOrder";
import { compareStrings } from "@/services/text/compareStrings";
import type { AIInterpretation, Quote, Reflection, Tag } from "@/types/records";
import { createExportedPlaceholder } from "./exportFormat";

export interface ExportEntry {
  quote: Quote;
  tagNames: string[];
  reflections: readonly Reflection[];
  interpretations: readonly AIInterpretation[];
}

export interface ExportSnapshot {
  /** Oldest quote first. */
  entries: ExportEntry[];
  /** Sorted by name, so that an import keeps the spelling that names a tag group. */
  tags: Tag[];
}

/** Returns the live records at one instant, so that a write during the export cannot affect it. */
export function createExportSnapshot(records: JournalRecords): ExportSnapshot {
  const tags = records
    .listStored("tag")
    .flatMap(({ data }) => (data.deletedAt ? [] : data))
    .sort((left, right) => compareStrings(left.name, right.name));
  const liveTagIds = new Set(tags.map(({ id }) => id));

  const entries = records
    .listVisibleQuotes()
    .sort((left, right) => compareNewestFirst(right, left))
    .map((quote) => ({
      quote: isPlaceholderQuote(quote)
        ? createExportedPlaceholder(quote)
        : { ...quote, tagIds: quote.tagIds.filter((id) => liveTagIds.has(id)) },
      tagNames: records.getTagNames(quote.tagIds),
      reflections: records.getReflections(quote.id),
      interpretations: records.getInterpretations(quote.id),
    }));
  return { entries, tags };
}
