import { SCHEMA_VERSION } from "@/constants/limits";
import { ARRAY_KEYS, EXPORT_FORMAT } from "@/services/export/exportFormat";
import { RAW_DATA_FORMAT } from "@/services/storage/rawData";
import { tryParseJson } from "@/services/text/tryParseJson";
import type { RecordType } from "@/types/records";
import type { ExternalFile } from "../external/externalFile";
import { createEncodingError, REPLACEMENT_CHARACTER } from "../external/normalizeFileText";
import { isJsonObject, type JsonObject } from "../external/table/jsonValues";
import { ImportFileError } from "../ImportFileError";
import type { ProgressListener } from "../progress";
import { NewerVersionError } from "./NewerVersionError";
import { type BackupFile, readBackupRecords, type UncheckedRecord } from "./readBackupRecords";
import { readRawDataFile } from "./readRawDataFile";

const FORMAT_PATTERN = new RegExp(`"format"\\s*:\\s*"(?:${EXPORT_FORMAT}|${RAW_DATA_FORMAT})"`);

export function isBackupFile(file: BackupFile | ExternalFile): file is BackupFile {
  return file.format === "export" || file.format === "rawData";
}

/** Reads an export or a recovery file. Resolves to undefined when `text` is from another app. */
export async function parseBackupFile(
  text: string,
  onProgress?: ProgressListener,
): Promise<BackupFile | undefined> {
  const jsonStart = text.indexOf("{");
  if (jsonStart === -1) return undefined;
  if (!FORMAT_PATTERN.test(text)) {
    assertNoUnknownFormat(text);
    return undefined;
  }
  // Leaves out a BOM or a Markdown fence.
  const json = parseJsonObject(text.slice(jsonStart, text.lastIndexOf("}") + 1));
  if (json?.format === RAW_DATA_FORMAT) return readRawDataFile(json, onProgress);

  if (text.includes(REPLACEMENT_CHARACTER)) throw createEncodingError();
  if (json?.format !== EXPORT_FORMAT) {
    throw new ImportFileError(
      "This Keepline file is incomplete or its JSON is broken. Export it again or, if you " +
        "edited it, check its commas, brackets and quotation marks, and remove any comment.",
    );
  }
  assertSupportedVersion(json.schemaVersion);
  const types = Object.keys(ARRAY_KEYS) as RecordType[];
  return readBackupRecords(
    types.flatMap((type) => listRecords(json, type)),
    onProgress,
  );
}

function parseJsonObject(text: string): JsonObject | undefined {
  const json = tryParseJson(text);
  return isJsonObject(json) ? json : undefined;
}

/** Read as a plain list, a versioned file of another format would lose all but its quotes. */
function assertNoUnknownFormat(text: string): void {
  const trimmedText = text.trim();
  const json = trimmedText.startsWith("{") && parseJsonObject(trimmedText);
  if (json && ("format" in json || "schemaVersion" in json)) {
    throw new ImportFileError(
      `This file’s format is unknown. The “format” of a Keepline export is “${EXPORT_FORMAT}”. ` +
        "If the file is from another app, export it from there as CSV.",
    );
  }
}

function assertSupportedVersion(value: unknown): void {
  const schemaVersion = Number(value ?? SCHEMA_VERSION);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerVersionError();
  if (Number.isNaN(schemaVersion)) {
    throw new ImportFileError("This file’s “schemaVersion” is not a number. Export it again.");
  }
}

function listRecords(json: JsonObject, type: RecordType): UncheckedRecord[] {
  const values = json[ARRAY_KEYS[type]] ?? [];
  if (!Array.isArray(values)) {
    throw new ImportFileError(`This file’s “${ARRAY_KEYS[type]}” is not a list. Export it again.`);
  }
  return values.map((value, index) => ({ type, value, position: index + 1 }));
}
