import { ImportFileError } from "@/services/import/ImportFileError";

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

/** Returns `fileText` in NFC, with LF line endings and no BOMs. Throws if garbled or empty. */
export function normalizeFileText(fileText: string): string {
  if (fileText.startsWith(ZIP_SIGNATURE)) {
    throw new ImportFileError(
      "This is a workbook or a zip archive. Save the sheet as “CSV UTF-8”, or unzip the file, and try again.",
    );
  }
  if (fileText.includes("\uFFFD") || fileText.includes("\0")) {
    throw new ImportFileError(
      "Some characters in this file are unreadable, because its encoding is not UTF-8. " +
        "Save it as UTF-8 (in a spreadsheet, “CSV UTF-8”) and try again.",
    );
  }
  const text = removeCodeFence(normalizeLineEndings(fileText.replaceAll("\uFEFF", "")));
  if (text.trim() === "") {
    throw new ImportFileError("This file is empty. Export it again, or choose another file.");
  }
  return text.normalize("NFC");
}
