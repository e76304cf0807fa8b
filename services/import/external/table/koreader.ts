import { isUnknownAuthor } from "@/services/import/external/locales";
import {
  convertToCell,
  isJsonObject,
  type JsonObject,
} from "@/services/import/external/table/jsonValues";
import type { Table } from "@/services/import/external/table/table";

const COLUMN_NAMES = ["title", "author", "text", "note", "page", "chapter", "time"];

function isBook(value: unknown): value is JsonObject {
  return isJsonObject(value) && "entries" in value && ("title" in value || "file" in value);
}

function readBookRows(book: JsonObject): string[][] {
  // KOReader puts each author on a line of its own.
  const authors = convertToCell(book.author)
    .split("\n")
    .filter((name) => !isUnknownAuthor(name));
  // Lua writes an empty or sparse list as an object.
  const entries = Object.values(book.entries ?? []).flat();
  return entries.map((entry) => {
    const { text, note, page, chapter, time }: JsonObject = isJsonObject(entry) ? entry : {};
    // A page of a reflowable book can be an XPointer, such as "/body/DocFragment[3]".
    const pageNumber = convertToCell(page).startsWith("/") ? "" : page;
    return [book.title, authors, text, note, pageNumber, chapter, time].map((value) =>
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
