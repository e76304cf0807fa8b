import type { Tag, TagGroup } from "@/types/records";

export interface TagGroupIndex {
  /** Sorted by name. */
  groups: TagGroup[];
  groupsByKey: Map<string, TagGroup>;
  groupsByTagId: Map<string, TagGroup>;
}

const NAME_COLLATOR = new Intl.Collator();

/** Returns a key that is equal for tag names that differ only in case. */
export function getTagKey(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}

export function hasTagName(tagNames: string[], name: string): boolean {
  return tagNames.map(getTagKey).includes(getTagKey(name));
}

export function indexTagGroups(liveTags: Tag[]): TagGroupIndex {
  const groupsByKey = new Map<string, TagGroup>();
  const groupsByTagId = new Map<string, TagGroup>();
  for (const tag of liveTags) {
    const key = getTagKey(tag.name);
    const group = groupsByKey.get(key) ?? { key, name: tag.name, tagIds: [] };
    // The smallest spelling names the group, so that every device shows the same one.
    if (tag.name < group.name) group.name = tag.name;
    group.tagIds.push(tag.id);
    groupsByKey.set(key, group);
    groupsByTagId.set(tag.id, group);
  }
  const groups = [...groupsByKey.values()].sort((a, b) => NAME_COLLATOR.compare(a.key, b.key));
  return { groups, groupsByKey, groupsByTagId };
}
