import { CUSTOM_VERSION, hasCustomVersion, VERSION_INDEX } from "@/services/journal/uuidVersion";

// `sourceUpdatedAt` cannot tell a favorite from a text edit, and misses a reflection that is pulled
// late with an earlier `updatedAt`. The id of a generated interpretation therefore holds a hash of
// its source: it is a version 8 (custom layout) UUID whose first 8 digits are that hash.
const HASH_LENGTH = 8;

/** `randomId` is a new UUID, which supplies the remaining digits. */
export function createInterpretationId(sourceHash: number, randomId: string): string {
  return (
    sourceHash.toString(16).padStart(HASH_LENGTH, "0") +
    randomId.slice(HASH_LENGTH, VERSION_INDEX) +
    CUSTOM_VERSION +
    randomId.slice(VERSION_INDEX + 1)
  );
}

/** Returns undefined for a UUID of another version, as in a file that another app wrote. */
export function parseSourceHash(id: string): number | undefined {
  return hasCustomVersion(id) ? parseInt(id.slice(0, HASH_LENGTH), 16) : undefined;
}

/** Returns the id for a restored copy of an interpretation. It keeps the source hash of `id`. */
export function renewInterpretationId(id: string, randomId: string): string {
  const sourceHash = parseSourceHash(id);
  return sourceHash === undefined ? randomId : createInterpretationId(sourceHash, randomId);
}
