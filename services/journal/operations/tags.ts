import type { Draft } from "@/types/forms";
import type { Tag } from "@/types/records";
import type { Journal, JournalWriter } from "../journal";
import { applyChanges, wrapRecords } from "../recordVersions";
import { getTagKey } from "../tagGroups";

/** Returns one tag id per distinct name, after storing a tag for each name that has none. */
export async function ensureTags(writer: JournalWriter, names: string[]): Promise<string[]> {
  const timestamp = writer.now.toISOString();
  const idsByKey = new Map<string, string>();
  const newTags: Tag[] = [];
  for (const name of names) {
    if (idsByKey.has(getTagKey(name))) continue;
    const existingId = writer.records.getTagGroup(name)?.tagIds[0];
    const id = existingId ?? writer.generateId();
    if (!existingId) newTags.push({ id, name, createdAt: timestamp, updatedAt: timestamp });
    idsByKey.set(getTagKey(name), id);
  }
  await writer.saveRecords(wrapRecords("tag", newTags));
  return [...idsByKey.values()];
}

/**
 * Returns `tagIds` with the names that the editor added and without those that it removed. Every
 * other id stays, including one whose tag has not been pulled yet.
 */
export async function resolveTagIds(
  writer: JournalWriter,
  tagIds: string[],
  { values, baseValues }: Draft<string[]>,
): Promise<string[]> {
  const addedNames = values.filter((name) => !baseValues.includes(name));
  const removedIds = baseValues
    .filter((name) => !values.includes(name))
    .flatMap((name) => writer.records.getTagGroup(name)?.tagIds ?? []);
  const keptIds = tagIds.filter((id) => !removedIds.includes(id));
  return [...new Set([...keptIds, ...(await ensureTags(writer, addedNames))])];
}

export function addTagToQuotes(journal: Journal, quoteIds: string[], name: string): Promise<void> {
  return journal.runWrite(async (writer) => {
    const { records, now } = writer;
    const [tagId] = await ensureTags(writer, [name]);
    const [tagName] = records.getTagNames([tagId]);
    const quotes = quoteIds
      .flatMap((id) => records.getLiveQuote(id) ?? [])
      .filter((quote) => !records.getTagNames(quote.tagIds).includes(tagName))
      .map((quote) => applyChanges(quote, { tagIds: [...quote.tagIds, tagId] }, now));
    await writer.saveRecords(wrapRecords("quote", quotes));
  });
}

/** Tags with equal names are one tag, so renaming to an existing name merges the two. */
export function renameTag(journal: Journal, name: string, newName: string): Promise<void> {
  return journal.runWrite((writer) => updateTagGroup(writer, name, { name: newName }));
}

/** Quotes keep the id; readers ignore ids that have no live tag. */
export function deleteTag(journal: Journal, name: string): Promise<void> {
  return journal.runWrite((writer) =>
    updateTagGroup(writer, name, { deletedAt: writer.now.toISOString() }),
  );
}

function updateTagGroup(writer: JournalWriter, name: string, changes: Partial<Tag>): Promise<void> {
  const { records, now } = writer;
  const tags = (records.getTagGroup(name)?.tagIds ?? [])
    .flatMap((id) => records.getStored("tag", id) ?? [])
    .map(({ data }) => applyChanges(data, changes, now));
  return writer.saveRecords(wrapRecords("tag", tags));
}
