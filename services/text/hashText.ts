const { imul } = Math;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the unsigned 32-bit FNV-1a hash of the UTF-16 code units. Part of the storage format. */
export function hashText(text: string): number {
  const { length } = text;
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < length; index++) {
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}
