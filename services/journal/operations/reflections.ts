import type { Draft, ReflectionFields } from "@/types/forms";
import type { Quote, Reflection } from "@/types/records";
import { getRecordText, isDeletionMarker } from "../deletionMarker";
import type { Journal, JournalWriter } from "../journal";
import { applyChanges, applyEdit } from "../recordVersions";
import { formatEntryDate } from "../timestamps";
import { resolveField } from "./resolveField";

function buildReflection(
  { now, generateId }: JournalWriter,
  quoteId: string,
  { body, entryDate }: ReflectionFields,
): Reflection {
  const timestamp = now.toISOString();
  return {
    id: generateId(),
    quoteId,
    body,
    entryDate,
    origin: "user",
    createdAt: timestamp,
    updatedAt: timestamp,
    editIds: [generateId()],
  };
}

/** Stores the note of the Add form as today's reflection, unless it is empty. */
export async function saveNote(
  writer: JournalWriter,
  quoteId: string,
  body: string,
): Promise<void> {
  if (body === "") return;
  const data = buildReflection(writer, quoteId, { body, entryDate: formatEntryDate(writer.now) });
  await writer.saveRecords([{ type: "reflection", data }]);
}

export function addReflection(
  journal: Journal,
  quoteId: string,
  fields: ReflectionFields,
): Promise<Reflection> {
  return journal.runWrite(async (writer) => {
    const reflection = buildReflection(writer, quoteId, fields);
    await writer.saveRecords([{ type: "reflection", data: reflection }]);
    return reflection;
  });
}

/** Applies the fields that differ from `baseValues`. Restores a reflection deleted meanwhile. */
export function updateReflection(
  journal: Journal,
  id: string,
  draft: Draft<ReflectionFields>,
): Promise<void> {
  return journal.runWrite(async (writer) => {
    const current = writer.records.getStored("reflection", id)?.data;
    if (!current) throw new Error(`No reflection has id ${id}.`);

    const storedValues = isDeletionMarker(current) ? draft.baseValues : current;
    const body = resolveField(draft, storedValues, "body");
    const entryDate = resolveField(draft, storedValues, "entryDate");
    const isEdit = body !== current.body || current.deletedAt !== undefined;
    if (!isEdit && entryDate === current.entryDate) return;

    await preserveUnseenText(writer, current, [draft.baseValues.body, body]);
    const data = isEdit
      ? applyEdit(current, { entryDate, body }, writer)
      : applyChanges(current, { entryDate }, writer.now);
    await writer.saveRecords([{ type: "reflection", data }]);
  });
}

/**
 * Saves the text of `current` as a `syncConflict` reflection unless it is among `seenTexts`.
 * Such text arrived by sync or import while an editor was open.
 */
export async function preserveUnseenText(
  writer: JournalWriter,
  current: Quote | Reflection,
  seenTexts: string[],
): Promise<void> {
  const body = getRecordText(current);
  if (current.deletedAt || seenTexts.includes(body)) return;
  const quoteId = "quoteId" in current ? current.quoteId : current.id;
  // An earlier attempt may have stored the copy and then failed.
  const hasCopy = writer.records
    .getReflections(quoteId)
    .some((reflection) => reflection.id !== current.id && reflection.body === body);
  if (hasCopy) return;

  const fields = { body, entryDate: formatEntryDate(writer.now) };
  const data: Reflection = { ...buildReflection(writer, quoteId, fields), origin: "syncConflict" };
  await writer.saveRecords([{ type: "reflection", data }]);
}
