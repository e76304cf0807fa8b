import { type Attribution, parseTitleLine } from "@/services/import/external/kindle/parseTitleLine";
import { isUnknownAuthor } from "@/services/import/external/locales";
import {
  convertToCell,
  isJsonObject,
  type JsonObject,
} from "@/services/import/external/table/jsonValues";
import type { Table } from "@/services/import/external/table/table";

const COLUMN_NAMES = ["title", "author", "text", "note", "page", "chapter", "time"];
// KOReader splits "Title (2015) (Ann Lee)" at the first parenthesis: the author is "2015) (Ann Lee".
const MISSPLIT_AUTHOR_PATTERN = /^[^(]*\).*\(/;

/** The oldest exports have no `entries`, and number them from "1" in the book itself. */
function isBook(value: unknown): value is JsonObject {
  if (!isJsonObject(value)) return false;
  return ("entries" in value || "1" in value) && ("title" in value || "file" in value);
}

function listEntries(book: JsonObject): unknown[] {
  return Object.entries(book.entries ?? book)
    .filter(([key]) => Number.isInteger(Number(key)))
    .flatMap(([, entry]) => entry);
}

function readAttribution(book: JsonObject): Attribution {
  const source = convertToCell(book.title);
  // KOReader puts each author on a line of its own.
  const names = convertToCell(book.author).split("\n");
  const author = names.filter((name) => !isUnknownAuthor(name)).join(", ");
  return MISSPLIT_AUTHOR_PATTERN.test(author)
    ? parseTitleLine(`${source} (${author})`)
    : { source, author };
}

function readBookRows(book: JsonObject): string[][] {
  const { source, author } = readAttribution(book);
  return listEntries(book).map((entry) => {
    const { text, note, page, chapter, time }: JsonObject = isJsonObject(entry) ? entry : {};
    // A page of a reflowable book can be an XPointer, such as "/body/DocFragment[3]".
    const pageNumber = convertToCell(page).startsWith("/") ? "" : page;
    return [source, author, text, note, pageNumber, chapter, time].map((value) =>
      convertToCell(value),
    );
  });
}

/** Returns the highlights of the books in `documents`, or undefined if they are not KOReader's. */
export function readKoreaderTable(documents: unknown[]): Table | undefined {
  const books = documents
    .flatMap((document) => (isJsonObject(document) && document.documents) || document)
    .filter(isBook);
  if (books.length === 0) return undefined;
  return {
    format: "koreader",
    columnNames: COLUMN_NAMES,
    rows: books.flatMap(readBookRows),
    firstRowNumber: 1,
  };
}
