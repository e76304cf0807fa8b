import { ImportFileError } from "@/services/import/ImportFileError";

/** Stands for a character that could not be decoded. */
export const REPLACEMENT_CHARACTER = "\uFFFD";

const ASCII_PATTERN = /[\t\n\r -~]+/g;
const MIN_READABLE_FRACTION = 0.9;
const CODE_FENCE = "```";
// Excel, Numbers and OpenDocument files are zip archives too.
const ZIP_SIGNATURE = "PK\u0003\u0004";

/** Text that was copied from a chat or a README can keep its Markdown fence. */
function removeCodeFence(text: string): string {
  if (!text.startsWith(CODE_FENCE) || !text.trimEnd().endsWith(CODE_FENCE)) return text;
  return text.slice(text.indexOf("\n"), text.lastIndexOf(CODE_FENCE));
}

export function normalizeLineEndings(text: string): string {
  return text.includes("\r") ? text.split("\r\n").join("\n").replaceAll("\r", "\n") : text;
}

export function createEncodingError(): ImportFileError {
  return new ImportFileError(
    "Some characters in this file are unreadable, because its encoding is not UTF-8. " +
      "Save it as UTF-8 (in a spreadsheet, “CSV UTF-8”) and try again.",
  );
}

/** A book's own text can hold a few replacement characters. Another encoding gives little else. */
function hasWrongEncoding(text: string): boolean {
  if (text.includes("\0")) return true;
  if (!text.includes(REPLACEMENT_CHARACTER)) return false;
  const nonAsciiText = text.replace(ASCII_PATTERN, "");
  const readableCount = nonAsciiText.replaceAll(REPLACEMENT_CHARACTER, "").length;
  return readableCount / nonAsciiText.length < MIN_READABLE_FRACTION;
}

/** Returns `fileText` in NFC, with LF line endings and no BOMs. Throws if not UTF-8, or empty. */
export function normalizeFileText(fileText: string): string {
  if (fileText.startsWith(ZIP_SIGNATURE)) {
    throw new ImportFileError(
      "This is a workbook or a zip archive. Save the sheet as “CSV UTF-8”, or unzip the file, and try again.",
    );
  }
  if (hasWrongEncoding(fileText)) throw createEncodingError();
  const text = removeCodeFence(normalizeLineEndings(fileText.replaceAll("\uFEFF", "")));
  if (text.trim() === "") {
    throw new ImportFileError("This file is empty. Export it again, or choose another file.");
  }
  return text.normalize("NFC");
}
