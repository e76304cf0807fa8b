import type {
  ExternalFile,
  ParseOptions,
  ParseTask,
} from "@/services/import/external/externalFile";
import { parseKindleFile } from "@/services/import/external/kindle/parseKindleFile";
import { isKindleText } from "@/services/import/external/kindle/records";
import {
  normalizeFileText,
  REPLACEMENT_CHARACTER,
} from "@/services/import/external/normalizeFileText";
import { parseTable } from "@/services/import/external/table/parseTable";
import { readDelimitedTable } from "@/services/import/external/table/readDelimitedTable";
import { isJsonText, readJsonTable } from "@/services/import/external/table/readJsonTable";
import { createThrottledYield } from "@/services/yieldToEventLoop";

function* createParseTask(fileText: string, options: ParseOptions): ParseTask {
  const text = normalizeFileText(fileText);
  const hasGarbledText = text.includes(REPLACEMENT_CHARACTER);
  yield 0;
  // Kindle is tested first, because a book title can start with a bracket.
  if (isKindleText(text)) return yield* parseKindleFile(text, hasGarbledText);
  const table = isJsonText(text) ? readJsonTable(text) : readDelimitedTable(text);
  return yield* parseTable(table, hasGarbledText, options);
}

/**
 * Reads the quotes of another app's file, and detects its format by content.
 * @throws {ImportFileError} if `fileText` cannot be read at all.
 * @throws {AmbiguousDateOrderError} if its dates need `options.dateOrder`.
 */
export function parseExternalFile(fileText: string, options: ParseOptions = {}): ExternalFile {
  const task = createParseTask(fileText, options);
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** As `parseExternalFile`, but yields between batches. `onProgress` receives 0 to 1. */
export async function parseExternalFileAsync(
  fileText: string,
  options: ParseOptions & { onProgress?: (fraction: number) => void } = {},
): Promise<ExternalFile> {
  const task = createParseTask(fileText, options);
  const yieldIfDue = createThrottledYield();
  let step = task.next();
  while (!step.done) {
    options.onProgress?.(step.value);
    await yieldIfDue();
    step = task.next();
  }
  options.onProgress?.(1);
  return step.value;
}
