import { hasImage } from "@/services/import/external/convertMarkdownToText";
import type { EntryReport, ExternalQuote } from "@/services/import/external/externalFile";
import type { Table } from "@/services/import/external/table/table";
import { formatCount } from "@/services/text/formatCount";

function hasRemovedImage({ text, originalContent }: ExternalQuote): boolean {
  return originalContent !== undefined && hasImage(originalContent.text) && !hasImage(text);
}

/** Reports once what many of the `quotes` of `table` arrive without. */
export function listTableOmissions(table: Table, quotes: ExternalQuote[]): EntryReport[] {
  const { format, unknownColumnNames = [], listNames = [] } = table;
  const omissions = unknownColumnNames.map((name) => ({
    label: `Column “${name.trim()}”`,
    reason: "Not read. To import it, name it Author, Source, Page, Tags, Note, Favorite or Date.",
  }));
  if (listNames.length > 1) {
    omissions.push({
      label: `List names, such as “${listNames[0]}”`,
      reason: "Not read. To import them, give each entry an “author”, “source” or “tags” field.",
    });
  }
  const imageQuoteCount = format === "readwise" ? quotes.filter(hasRemovedImage).length : 0;
  if (imageQuoteCount > 0) {
    omissions.push({
      label: `Pictures in ${formatCount(imageQuoteCount, "highlight")}`,
      reason: "Only the text is imported.",
    });
  }
  return omissions;
}
