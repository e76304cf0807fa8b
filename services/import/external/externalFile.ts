/** `table` is any other CSV or TSV file, and `jsonList` any other JSON list of quotes. */
export type ExternalFormat =
  "kindle" | "readwise" | "goodreads" | "koreader" | "table" | "jsonList";

/** How to read a numeric date such as 01/02/2024. */
export type DateOrder = "dayFirst" | "monthFirst";

export interface ParseOptions {
  /** Applies only where no date in the file settles the order. */
  dateOrder?: DateOrder;
}

export interface QuoteContent {
  text: string;
  author?: string;
  source?: string;
}

/** Every string is trimmed, non-empty and within its limit in constants/limits.ts. */
export interface ExternalQuote extends QuoteContent {
  /**
   * The content before markup or placeholders were removed, if any were. The id is derived from
   * it, so that a change to those rules never makes an imported quote look new.
   */
  originalContent?: QuoteContent;
  sourceLocation?: string;
  /** In `toISOString` form. Absent where the file has no date. */
  createdAt?: string;
  isFavorite: boolean;
  /** Unique, ignoring case. */
  tagNames: string[];
  reflectionBodies: string[];
}

/** Both fields are shown to the user: "Clipping 88, Middlemarch", "Longer than 5,000 characters." */
export interface EntryReport {
  label: string;
  reason: string;
}

export interface ExternalFile {
  format: ExternalFormat;
  /** In file order. No two have the same text, author and source. */
  quotes: ExternalQuote[];
  /** Entries that are not quotes or add nothing: bookmarks, headings, repeats. */
  skipped: EntryReport[];
  /** Entries that cannot be imported. */
  invalid: EntryReport[];
  /** What imported quotes arrive without: unknown columns, unreadable dates, shortened fields. */
  omissions: EntryReport[];
}

/** Work that pauses between batches, and yields its progress from 0 to 1 at each pause. */
export type ParseTask<Result = ExternalFile> = Generator<number, Result, void>;
