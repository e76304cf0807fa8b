import { parse, UNIT_SEP } from "papaparse";

import type { ExternalFormat } from "@/services/import/external/externalFile";
import {
  isColumnOf,
  isKnownColumn,
  isUnknownColumn,
  normalizeColumnName,
} from "@/services/import/external/table/columns";
import type { Table } from "@/services/import/external/table/table";
import { ImportFileError } from "@/services/import/ImportFileError";

const DELIMITERS = [",", ";", "\t"];
const MAX_HEADER_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 10_000;
const MAX_HEADER_COLUMN_COUNT = 500;

interface Header {
  lineIndex: number;
  delimiter: string;
  names: string[];
}

/** Ranks by known names. A title such as "Quotes" has one too, but only one non-empty cell. */
function scoreHeader({ names }: Header): number {
  return names.filter(isKnownColumn).length * 2 + (names.filter(Boolean).length > 1 ? 1 : 0);
}

function createMissingHeaderError(candidates: Header[]): ImportFileError {
  if (candidates.some(({ names }) => names.includes("Exclusive Shelf"))) {
    return new ImportFileError(
      "This is a Goodreads list of books, which holds no quotes. Export from My Quotes instead.",
    );
  }
  const isTable = DELIMITERS.some((delimiter) => {
    const lines = candidates.filter((line) => line.delimiter === delimiter && line.names[0] !== "");
    return lines.filter(({ names }) => names.length > 1).length > Math.max(1, lines.length / 2);
  });
  return new ImportFileError(
    isTable
      ? "This file has no quote column. Add a first row of column names if it has none, name the column of quotes “Quote”, and try again."
      : "Keepline doesn’t recognize this file’s format. Choose an export from Keepline, Kindle, " +
          "Readwise, Goodreads or KOReader, or a CSV file with a column named “Quote”.",
  );
}

function findHeader(lines: string[]): Header {
  const candidates = lines.flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => ({
      lineIndex,
      delimiter,
      names: line.slice(0, MAX_HEADER_LENGTH).split(delimiter, MAX_HEADER_COLUMN_COUNT),
    })),
  );
  const [header] = candidates
    .filter(({ names }) => names.some((name) => isColumnOf("text", name)))
    .sort((a, b) => scoreHeader(b) - scoreHeader(a) || a.lineIndex - b.lineIndex);
  if (!header) throw createMissingHeaderError(candidates);
  // With a single column, commas are part of the text.
  return header.names.length === 1 ? { ...header, delimiter: UNIT_SEP } : header;
}

/** Papa Parse treats a field as quoted only if the quotation mark directly follows the delimiter. */
function removeSpacesBeforeQuotedFields(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

function parseRows(text: string, { delimiter, names, lineIndex }: Header): string[][] {
  // Without `newline`, Papa Parse guesses it with a pattern that takes quadratic time on Hermes.
  const { data: rows, errors } = parse<string[]>(text, { delimiter, newline: "\n" });
  // A stray quotation mark is harmless unless its field runs on into the next line.
  const error = errors.find(
    ({ code, row = 0 }) =>
      code === "MissingQuotes" || rows[row].some((cell) => cell.includes("\n")),
  );
  if (!error) return rows;

  // Google Sheets writes TSV without quoting, so a quotation mark there is plain text.
  if (delimiter === "\t") {
    const plainRows = parse<string[]>(text, { delimiter, newline: "\n", fastMode: true }).data;
    if (plainRows.every((cells) => cells.length === names.length || cells.join("") === "")) {
      return plainRows;
    }
  }
  throw new ImportFileError(
    `Row ${lineIndex + (error.row ?? 0) + 1} has a quotation mark that isn’t closed at the end of its cell, so the rows ` +
      "after it can’t be read. Close or remove the mark and try again.",
  );
}

function detectFormat(columnNames: string[]): ExternalFormat {
  const names = new Set(columnNames.map(normalizeColumnName));
  if (names.has("goodreadsquoteid")) return "goodreads";
  const isReadwise =
    names.has("highlight") &&
    (names.has("booktitle") || names.has("locationtype") || names.has("url"));
  return isReadwise ? "readwise" : "table";
}

/** Reads CSV or TSV. The header row determines the delimiter, and lines above it are ignored. */
export function readDelimitedTable(text: string): Table {
  const lines = text.split("\n", MAX_HEADER_LINE_COUNT);
  const header = findHeader(lines);
  const headerOffset = lines.slice(0, header.lineIndex).join("").length + header.lineIndex;
  let tableText = text.slice(headerOffset);
  if (header.names.some((name) => name.startsWith(" "))) {
    tableText = removeSpacesBeforeQuotedFields(tableText, header.delimiter);
  }
  const rows = parseRows(tableText, header);
  const [columnNames] = rows;
  const format = detectFormat(columnNames);
  return {
    format,
    columnNames,
    unknownColumnNames: format === "table" ? columnNames.filter(isUnknownColumn) : undefined,
    rows: rows.slice(1),
    firstRowNumber: header.lineIndex + 2,
  };
}
