import type { JournalRecords } from "@/services/journal/JournalRecords";
import { hashText } from "@/services/text/hashText";
import type { AIInterpretation, Quote, Reflection } from "@/types/records";
import { parseSourceHash } from "./interpretationId";

/** The records from which an interpretation is generated. Themes depend on no reflection. */
export interface InterpretationSource {
  quote: Quote;
  reflections: readonly Reflection[];
}

const NO_REFLECTIONS: readonly Reflection[] = [];

// Records are immutable, so a result stays valid while the source objects are identical.
const cachedResults = new WeakMap<
  AIInterpretation,
  InterpretationSource & { isOutdated: boolean }
>();

/** Returns undefined when the quote is not live. */
export function getSource(
  records: JournalRecords,
  quoteId: string,
  kind: AIInterpretation["kind"],
): InterpretationSource | undefined {
  const quote = records.getLiveQuote(quoteId);
  const reflections = kind === "summary" ? records.getReflections(quoteId) : NO_REFLECTIONS;
  return quote && { quote, reflections };
}

/** Part of the data format: another hash would mark every stored interpretation as outdated. */
export function hashSource({ quote, reflections }: InterpretationSource): number {
  const entries = reflections.map(({ entryDate, body }) => [entryDate, body]);
  return hashText(JSON.stringify([quote.text, entries]));
}

export function getSourceUpdatedAt({ quote, reflections }: InterpretationSource): string {
  return reflections.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    quote.updatedAt,
  );
}

/** Takes constant time until the source changes, so that it can serve as a React selector. */
export function isInterpretationOutdated(
  records: JournalRecords,
  interpretation: AIInterpretation,
): boolean {
  const source = getSource(records, interpretation.quoteId, interpretation.kind);
  if (!source) return true;
  const cached = cachedResults.get(interpretation);
  if (cached?.quote === source.quote && cached.reflections === source.reflections) {
    return cached.isOutdated;
  }

  const sourceHash = parseSourceHash(interpretation.id);
  const isOutdated =
    sourceHash === undefined
      ? isOutdatedByTimestamp(records, interpretation, source.quote)
      : sourceHash !== hashSource(source);
  cachedResults.set(interpretation, { ...source, isOutdated });
  return isOutdated;
}

function isOutdatedByTimestamp(
  records: JournalRecords,
  { kind, sourceUpdatedAt }: AIInterpretation,
  quote: Quote,
): boolean {
  if (quote.updatedAt > sourceUpdatedAt) return true;
  // Stored records include tombstones, so a deletion counts as a change.
  return (
    kind === "summary" &&
    records
      .listStored("reflection")
      .some(({ data }) => data.quoteId === quote.id && data.updatedAt > sourceUpdatedAt)
  );
}
