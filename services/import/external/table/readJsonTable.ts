import {
  isColumnOf,
  isKnownColumn,
  isUnknownColumn,
} from "@/services/import/external/table/columns";
import {
  convertToCell,
  isJsonObject,
  type JsonObject,
} from "@/services/import/external/table/jsonValues";
import { readKoreaderTable } from "@/services/import/external/table/koreader";
import type { Table } from "@/services/import/external/table/table";
import { ImportFileError } from "@/services/import/ImportFileError";
import { tryParseJson } from "@/services/text/tryParseJson";

// A leading comment is matched so that the error names JSON. "[Draft] Quotes" is a table's title.
const JSON_START_PATTERN = /^\s*(?:\/\/.*\n\s*)*(?:\{|\[\s*(?:[[\]{"\d]|null|$))/;
// Strings are matched whole, so that braces inside them are passed over.
const STRING_OR_OBJECT_BOUNDARY_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"|\}\s*\{/g;

export function isJsonText(text: string): boolean {
  return JSON_START_PATTERN.test(text);
}

/** JSON Lines and older KOReader exports are objects one after another. */
function wrapConcatenatedObjects(text: string): string {
  const items = text.replace(STRING_OR_OBJECT_BOUNDARY_PATTERN, (match) =>
    match.startsWith("}") ? "},{" : match,
  );
  return `[${items}]`;
}

function isQuoteObject(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    Object.keys(value).some((key) => typeof value[key] === "string" && isColumnOf("text", key))
  );
}

function isQuoteList([key, value]: [string, unknown]): boolean {
  if (!Array.isArray(value)) return false;
  return isKnownColumn(key) ? isColumnOf("text", key) : value.some(isQuoteObject);
}

function findQuoteLists(value: unknown): [key: string, list: unknown][] {
  return isJsonObject(value) && !isQuoteObject(value)
    ? Object.entries(value).filter(isQuoteList)
    : [];
}

/** Returns the quotes in `value`. Those of `{ author, quotes: [...] }` inherit its other keys. */
function listItems(value: unknown): JsonObject[] {
  if (typeof value === "string") return [{ text: value }];
  if (!isJsonObject(value)) return [{}];
  const lists = findQuoteLists(value);
  if (lists.length === 0) return [value];
  const { author, book, source } = value;
  // Without an author, a title names the list rather than a book.
  const inherited = { author, book, source, title: author ? value.title : undefined };
  return lists
    .flatMap(([, list]) => list)
    .flatMap(listItems)
    .map((item) => ({ ...inherited, ...item }));
}

function readListTable(documents: unknown[]): Table {
  const items = documents.flatMap(listItems);
  if (!items.some(isQuoteObject)) {
    throw new ImportFileError(
      "This JSON file has no quotes. It needs a list of entries that each have a “quote” or “text” field.",
    );
  }
  const keys = [...new Set(items.flatMap(Object.keys))];
  const columnNames = keys.filter(isKnownColumn);
  const unknownColumnNames = keys.filter(isUnknownColumn);
  const separators = columnNames.map((name) => (isColumnOf("note", name) ? "\n\n" : ", "));
  const rows = items.map((item) =>
    columnNames.map((name, index) => convertToCell(item[name], separators[index])),
  );
  const listNames = findQuoteLists(documents[0]).map(([key]) => key);
  return {
    format: "jsonList",
    columnNames,
    unknownColumnNames,
    listNames,
    rows,
    firstRowNumber: 1,
  };
}

export function readJsonTable(text: string): Table {
  const json = tryParseJson(text) ?? tryParseJson(wrapConcatenatedObjects(text));
  if (json === undefined) {
    throw new ImportFileError(
      "This JSON file is broken or incomplete. Export it again or, if you edited it, " +
        "look for a comment or a missing or extra comma, bracket or quotation mark.",
    );
  }
  const documents = Array.isArray(json) ? json : [json];
  return readKoreaderTable(documents) ?? readListTable(documents);
}
