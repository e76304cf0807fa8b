import { SCHEMA_VERSION } from "@/constants/limits";
import type { KeyValueStorage } from "@/types/storage";

// iOS keeps values of up to 1,024 characters in one shared manifest, and deletes a shrinking
// value's own file before it saves that manifest. Longer values are each written atomically.
const MIN_VALUE_LENGTH = 1_025;

export class NewerSchemaError extends Error {}

/** Returns `content` as padded JSON with the current `schemaVersion`. */
export function serializeValue(content: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, content }).padEnd(MIN_VALUE_LENGTH);
}

/** Inverse of `serializeValue`. Throws when `value` is corrupt or has another `schemaVersion`. */
export function parseValue<Content extends object>(value: string): Content {
  const { schemaVersion, content } = JSON.parse(value);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`schemaVersion ${schemaVersion} is above ${SCHEMA_VERSION}.`);
  }
  if (schemaVersion !== SCHEMA_VERSION || typeof content !== "object" || content === null) {
    throw new Error("The stored value has no valid schemaVersion and content.");
  }
  return content;
}

export async function readValue<Content extends object>(
  storage: KeyValueStorage,
  key: string,
): Promise<Content | undefined> {
  const [value] = await storage.readValues([key]);
  return value === null ? undefined : parseValue<Content>(value);
}

export function writeValue(storage: KeyValueStorage, key: string, content: object): Promise<void> {
  return storage.writeValues([[key, serializeValue(content)]]);
}
