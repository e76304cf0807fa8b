import type { Journal, JournalWriter } from "@/services/journal/journal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { wrapRecords } from "@/services/journal/recordVersions";
import { getNextUpdatedAt } from "@/services/journal/timestamps";
import type { LocalModel } from "@/types/localModel";
import type { AIInterpretation } from "@/types/records";
import { generateSummary } from "./generateSummary";
import { generateThemes } from "./generateThemes";
import { createInterpretationId } from "./interpretationId";
import {
  getSource,
  getSourceUpdatedAt,
  hashSource,
  type InterpretationSource,
} from "./interpretationSource";

type InterpretationKind = AIInterpretation["kind"];

/** Returns the newest interpretation of `kind`. Two devices can each generate one before a sync. */
export function getInterpretation(
  records: JournalRecords,
  quoteId: string,
  kind: InterpretationKind,
): AIInterpretation | undefined {
  return listInterpretations(records, quoteId, kind)[0];
}

/**
 * Generates an interpretation and replaces the earlier ones of its kind. Rejects without a change
 * when the model fails, refuses or returns nothing. Saves nothing for a deleted quote.
 */
export async function generateInterpretation(
  { journal, localModel }: { journal: Journal; localModel: LocalModel },
  quoteId: string,
  kind: InterpretationKind,
): Promise<void> {
  const source = getSource(journal.records, quoteId, kind);
  if (!source) return;
  // Outside `runWrite`, so that a slow model delays no other write.
  const output = await generateOutput(localModel, source, kind);

  await journal.runWrite(async (writer) => {
    const { records, now } = writer;
    if (!records.getLiveQuote(quoteId)) return;
    const earlier = listInterpretations(records, quoteId, kind);
    const data: AIInterpretation = {
      id: createInterpretationId(hashSource(source), writer.generateId()),
      quoteId,
      kind,
      ...output,
      createdAt: earlier[0] ? getNextUpdatedAt(earlier[0].createdAt, now) : now.toISOString(),
      sourceUpdatedAt: getSourceUpdatedAt(source),
    };
    // The new record first, so that an interruption never leaves the quote without one.
    await writer.saveRecords([{ type: "interpretation", data }]);
    await saveTombstones(writer, earlier);
  });
}

/** Also deletes the quote's other interpretations of that kind, so that no older one appears. */
export function deleteInterpretation(journal: Journal, id: string): Promise<void> {
  return journal.runWrite(async (writer) => {
    const target = writer.records.getStored("interpretation", id)?.data;
    if (!target || target.deletedAt) return;
    await saveTombstones(writer, listInterpretations(writer.records, target.quoteId, target.kind));
  });
}

async function generateOutput(
  localModel: LocalModel,
  { quote, reflections }: InterpretationSource,
  kind: InterpretationKind,
): Promise<Pick<AIInterpretation, "content" | "themes">> {
  if (kind === "themes") {
    const themes = await generateThemes(localModel, quote.text);
    return { content: themes.join(", "), themes };
  }
  const bodiesOldestFirst = reflections.map(({ body }) => body).reverse();
  return { content: await generateSummary(localModel, bodiesOldestFirst, quote.text) };
}

function listInterpretations(
  records: JournalRecords,
  quoteId: string,
  kind: InterpretationKind,
): AIInterpretation[] {
  return records.getInterpretations(quoteId).filter((other) => other.kind === kind);
}

function saveTombstones(writer: JournalWriter, interpretations: AIInterpretation[]): Promise<void> {
  const deletedAt = writer.now.toISOString();
  const tombstones = interpretations.map((interpretation) => ({ ...interpretation, deletedAt }));
  return writer.saveRecords(wrapRecords("interpretation", tombstones));
}
