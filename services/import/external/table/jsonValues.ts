import { normalizeLineEndings } from "@/services/import/external/normalizeFileText";

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Returns `value` as the text of a table cell. `separator` joins the items of an array. */
export function convertToCell(value: unknown, separator = ", "): string {
  if (Array.isArray(value))
    return value
      .map((item) => convertToCell(item))
      .filter(Boolean)
      .join(separator);
  if (isJsonObject(value))
    return convertToCell(value.name ?? value.title ?? value.text ?? value.body);
  // JSON escapes hide line endings and combining marks from the normalization of the whole file.
  return normalizeLineEndings(String(value ?? "")).normalize("NFC");
}
