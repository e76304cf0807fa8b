import { parse, v5 } from "uuid";

// Part of the data format: another namespace would duplicate every record with a derived id.
const NAMESPACE = parse("6f1d7c0e-52b4-4a3e-9d57-3c8e0b6a41f2");

/** Returns a UUID v5 of `parts`, equal on every device. */
export function deriveId(...parts: string[]): string {
  // JSON keeps the parts distinct and escapes lone surrogates, which uuid cannot encode.
  return v5(JSON.stringify(parts), NAMESPACE);
}
