import { deriveId } from "@/services/journal/deriveId";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { getTagKey } from "@/services/journal/tagGroups";
import { EPOCH_TIMESTAMP } from "@/services/journal/timestamps";
import { memoizeByText } from "@/services/memoizeByText";
import type { Quote, Tag } from "@/types/records";

/** Maps a file's tag names to the journal's tags, or to new tags with derived ids. */
export class TagResolver {
  private readonly getId = memoizeByText((name) => this.resolveId(name));
  private readonly newTagsById = new Map<string, Tag>();

  constructor(
    private readonly records: JournalRecords,
    private readonly createdAt: string,
  ) {}

  resolveIds(names: string[]): string[] {
    const ids = names.map(this.getId);
    return ids.length < 2 ? ids : ids.filter((id, index) => ids.indexOf(id) === index);
  }

  /** Returns the tags that `quotes` use and the journal lacks. */
  listNewTags(quotes: Quote[]): Tag[] {
    const usedIds = new Set(quotes.flatMap(({ tagIds }) => tagIds));
    return [...this.newTagsById.values()].filter(({ id }) => usedIds.has(id));
  }

  private resolveId(name: string): string {
    const id = this.records.getTagGroup(name)?.tagIds[0] ?? this.deriveTagId(name);
    if (!this.records.getStored("tag", id) && !this.newTagsById.has(id)) {
      this.newTagsById.set(id, { id, name, createdAt: this.createdAt, updatedAt: EPOCH_TIMESTAMP });
    }
    return id;
  }

  private deriveTagId(name: string): string {
    let id = deriveId("tag", getTagKey(name));
    // Reusing a deleted tag's id would bring the tag back on every quote that had it.
    while (this.records.getStored("tag", id)?.data.deletedAt) id = deriveId("nextTag", id);
    return id;
  }
}
