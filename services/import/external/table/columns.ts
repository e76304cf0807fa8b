/** The accepted column names of each field, in normalized form and in order of preference. */
// prettier-ignore
const COLUMN_NAMES = {
  text: ["quote", "quotetext", "quotation", "highlight", "highlighttext", "text", "content",
    "passage", "excerpt", "body", "quotes", "highlights"],
  author: ["author", "quoteauthor", "bookauthor", "authorname", "authors", "speaker", "by",
    "writer", "saidby", "who", "whosaidit", "attribution"],
  source: ["booktitle", "book", "source", "sourcetitle", "title", "work", "bookname", "books"],
  page: ["page", "pagenumber", "pages", "pageno", "pg"],
  location: ["location", "sourcelocation", "loc", "position", "chapter"],
  locationType: ["locationtype"],
  date: ["highlightedat", "createdat", "dateadded", "datecreated", "created", "addedon", "added",
    "datesaved", "savedat", "savedon", "date", "datetime", "timestamp", "time"],
  favorite: ["favorite", "favourite", "isfavorite", "starred", "star", "fav"],
  tags: ["tags", "tag", "categories", "category", "genre", "topics", "topic", "keywords"],
  documentTags: ["documenttags"],
  note: ["note", "notes", "reflection", "reflections", "comment", "comments", "thought",
    "thoughts", "annotation"],
};
const KNOWN_NAMES = new Set(Object.values(COLUMN_NAMES).flat());

type Field = keyof typeof COLUMN_NAMES;

/** Returns a field's trimmed value in the row `cells`, or "" if it has none. */
type FieldReader = (cells: string[]) => string;

export type FieldReaders = Record<Field, FieldReader>;

/** Makes "Book Title", "book_title" and "bookTitle" equal, and "My notes" equal to "Notes". */
export function normalizeColumnName(name: string): string {
  return name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_.:()"#?-]/g, "")
    .replace(/^(?:my|personal)/, "");
}

export function isKnownColumn(name: string): boolean {
  return KNOWN_NAMES.has(normalizeColumnName(name));
}

export function isUnknownColumn(name: string): boolean {
  return normalizeColumnName(name) !== "" && !isKnownColumn(name);
}

export function isColumnOf(field: Field, name: string): boolean {
  return COLUMN_NAMES[field].includes(normalizeColumnName(name));
}

/** Several columns of one field are joined by `separator`. Without it, the first value is used. */
function createFieldReader(names: string[], field: Field, separator?: string): FieldReader {
  const indexes = COLUMN_NAMES[field].flatMap((acceptedName) =>
    names.flatMap((name, index) => (name === acceptedName ? [index] : [])),
  );
  if (indexes.length === 0) return () => "";
  const [firstIndex] = indexes;
  if (indexes.length === 1) return (cells) => cells[firstIndex]?.trim() ?? "";
  return (cells) => {
    const values = indexes.map((index) => cells[index]?.trim()).filter(Boolean);
    return separator ? values.join(separator) : (values[0] ?? "");
  };
}

export function createFieldReaders(columnNames: string[]): FieldReaders {
  const names = columnNames.map(normalizeColumnName);
  return {
    text: createFieldReader(names, "text"),
    author: createFieldReader(names, "author"),
    source: createFieldReader(names, "source"),
    page: createFieldReader(names, "page"),
    location: createFieldReader(names, "location"),
    locationType: createFieldReader(names, "locationType"),
    date: createFieldReader(names, "date"),
    favorite: createFieldReader(names, "favorite"),
    tags: createFieldReader(names, "tags", ","),
    documentTags: createFieldReader(names, "documentTags"),
    note: createFieldReader(names, "note", "\n\n"),
  };
}
