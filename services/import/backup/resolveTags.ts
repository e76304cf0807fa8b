import { getRecordText } from "@/services/journal/deletionMarker";
import type { JournalWriter } from "@/services/journal/journal";
import { getTagKey } from "@/services/journal/tagGroups";
import type { Tag } from "@/types/records";
import { type Resolution, resolveRecord } from "./resolveRecord";

/**
 * Returns the resolution of each tag by its id in the file. A tag whose name is already taken,
 * ignoring case, resolves to the tag that has the name, so its resolved id differs.
 */
export function resolveTags(writer: JournalWriter, fileTags: Tag[]): Map<string, Resolution> {
  const resolutions = new Map(
    fileTags.map((data) => [data.id, resolveRecord(writer, { type: "tag", data })]),
  );

  const idsByKey = new Map<string, string>();
  for (const { name, tagIds } of writer.records.getTagGroups()) {
    for (const id of tagIds) {
      // The file can rename a tag, which frees its old name.
      const resolution = resolutions.get(id);
      const isUpdated = resolution?.outcome === "updated";
      idsByKey.set(getTagKey(isUpdated ? getRecordText(resolution.record.data) : name), id);
    }
  }

  for (const tag of fileTags) {
    if (resolutions.get(tag.id)?.outcome !== "added") continue;
    const id = idsByKey.get(getTagKey(tag.name));
    if (id) {
      const record = { type: "tag" as const, data: { ...tag, id } };
      resolutions.set(tag.id, { outcome: "present", record });
    } else {
      idsByKey.set(getTagKey(tag.name), tag.id);
    }
  }
  return resolutions;
}
