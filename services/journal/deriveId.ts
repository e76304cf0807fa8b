import { stringify } from "uuid";
import { calculateMurmurHash128 } from "./murmurHash128";

// Two views of the 16 bytes of an id, reused by every call.
const idWords = new Int32Array(4);
const idBytes = new Uint8Array(idWords.buffer);

/**
 * Returns a UUID of `parts`, equal on every device. Part of the data format: another result would
 * duplicate every record with a derived id. It is version 8 (custom), because the SHA-1 of
 * version 5 would take most of an import's time without a JIT.
 */
export function deriveId(...parts: string[]): string {
  // JSON keeps the parts distinct and escapes lone surrogates, which UTF-8 cannot encode.
  idWords.set(calculateMurmurHash128(JSON.stringify(parts)));
  // The version and variant bits of RFC 9562.
  idBytes[6] = (idBytes[6] & 0x0f) | 0x80;
  idBytes[8] = (idBytes[8] & 0x3f) | 0x80;
  return stringify(idBytes);
}
