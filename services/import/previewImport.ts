import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from "@/services/export/exportFormat";
import { getTagKey } from "@/services/journal/tagGroups";
import type { PickedFile } from "@/types/files";
import { isBackupFile, parseBackupFile } from "./backup/parseBackupFile";
import type { ParseOptions } from "./external/externalFile";
import { ImportFileError } from "./ImportFileError";
import type { ImportPreview } from "./importResults";
import { parseExternalFileAsync } from "./parseExternalFile";
import type { ProgressListener } from "./progress";

type ParsedFile = ImportPreview["parsedFile"];

const SAMPLE_QUOTE_COUNT = 3;
const FORMAT_NAMES: Record<ParsedFile["format"], string> = {
  export: "Keepline export",
  rawData: "Keepline recovery file",
  kindle: "Kindle clippings",
  readwise: "Readwise export",
  goodreads: "Goodreads quotes",
  koreader: "KOReader highlights",
  table: "Spreadsheet",
  jsonList: "JSON list",
};

/**
 * Reads and validates the whole of `file`, and writes nothing.
 * @throws {ImportFileError} if the file cannot be imported at all.
 * @throws {AmbiguousDateOrderError} if its dates need `options.dateOrder`.
 */
export async function previewImport(
  file: PickedFile,
  options: ParseOptions & { onProgress?: ProgressListener } = {},
): Promise<ImportPreview> {
  const text = await readFileText(file);
  const parsedFile =
    (await parseBackupFile(text, options.onProgress)) ??
    (await parseExternalFileAsync(text, options));
  return {
    fileName: file.name,
    formatName: FORMAT_NAMES[parsedFile.format],
    quoteCount: parsedFile.quotes.length,
    reflectionCount: countReflections(parsedFile),
    tagCount: countTags(parsedFile),
    sampleQuotes: parsedFile.quotes.slice(0, SAMPLE_QUOTE_COUNT),
    skipped: parsedFile.skipped,
    invalid: parsedFile.invalid,
    omissions: parsedFile.omissions ?? [],
    parsedFile,
  };
}

async function readFileText(file: PickedFile): Promise<string> {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new ImportFileError(
      `This file is larger than ${MAX_IMPORT_MEGABYTES} MB, the most that Keepline can import ` +
        "at once. Split it into smaller files and import each one.",
    );
  }
  try {
    return await file.readText();
  } catch (cause) {
    throw new ImportFileError(
      "This file couldn’t be opened. If it is in cloud storage, download it and try again.",
      { cause },
    );
  }
}

function countReflections(file: ParsedFile): number {
  if (isBackupFile(file)) return file.reflections.length;
  return file.quotes.reduce((sum, quote) => sum + quote.reflectionBodies.length, 0);
}

function countTags(file: ParsedFile): number {
  const names = new Set<string>();
  if (isBackupFile(file)) file.tags.forEach(({ name }) => names.add(name));
  else file.quotes.forEach(({ tagNames }) => tagNames.forEach((name) => names.add(name)));
  return new Set(Array.from(names, getTagKey)).size;
}
