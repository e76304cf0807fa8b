import {
  MAX_AUTHOR_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_REFLECTION_LENGTH,
  MAX_SOURCE_LENGTH,
  MAX_SOURCE_LOCATION_LENGTH,
  MAX_TAG_LENGTH,
} from "@/constants/limits";
import type {
  DateOrder,
  EntryReport,
  ExternalFile,
  ExternalFormat,
  ExternalQuote,
} from "@/services/import/external/externalFile";
import { parseDate } from "@/services/import/external/parseDate";
import { isWithinLength, truncateCodePoints } from "@/services/text/codePoints";
import { formatNumber } from "@/services/text/formatCount";
import { collapseWhitespace } from "@/services/text/normalizeText";
import { splitText } from "@/services/text/splitText";

const MAX_LABEL_SOURCE_LENGTH = 60;
const ENTRY_NOUNS: Record<ExternalFormat, string> = {
  kindle: "Clipping",
  readwise: "Row",
  goodreads: "Row",
  table: "Row",
  koreader: "Highlight",
  jsonList: "Entry",
};

/** A quote as the file has it: trimmed, but not checked against the limits. */
export interface Entry extends Omit<ExternalQuote, "createdAt"> {
  dateText: string;
  /** The 1-based number by which the user can find the entry in the file. */
  number: number;
}

type ReportedEntry = Pick<Entry, "number"> & Partial<Pick<Entry, "source" | "reflectionBodies">>;

function addReflection(quote: ExternalQuote, note: string): void {
  const bodies = splitText(note, MAX_REFLECTION_LENGTH)
    .map((part) => part.trim())
    .filter((body) => body !== "" && !quote.reflectionBodies.includes(body));
  quote.reflectionBodies.push(...bodies);
}

function addTag(quote: ExternalQuote, tagName: string): void {
  const isPresent = quote.tagNames.some((name) => name.toLowerCase() === tagName.toLowerCase());
  if (!isPresent) quote.tagNames.push(tagName);
}

/** Builds the result for every format: applies the limits, merges repeats and keeps the reports. */
export class QuoteCollector {
  readonly file: ExternalFile;
  private readonly dateOrder?: DateOrder;
  private readonly quotesByKey = new Map<string, ExternalQuote>();

  constructor(format: ExternalFormat, dateOrder?: DateOrder) {
    this.dateOrder = dateOrder;
    this.file = { format, quotes: [], skipped: [], invalid: [] };
  }

  addEntry(entry: Entry): void {
    if (!isWithinLength(entry.text, MAX_QUOTE_LENGTH)) {
      this.reportInvalid(entry, `Longer than ${formatNumber(MAX_QUOTE_LENGTH)} characters.`);
      return;
    }
    const quote = this.findOrCreateQuote(entry);
    quote.sourceLocation ??= this.fitField(
      entry,
      "location",
      entry.sourceLocation,
      MAX_SOURCE_LOCATION_LENGTH,
    );
    quote.createdAt ??= this.readDate(entry);
    quote.isFavorite ||= entry.isFavorite;
    entry.tagNames.forEach((name) => {
      const tagName = this.fitField(entry, "tag", name, MAX_TAG_LENGTH);
      if (tagName) addTag(quote, tagName);
    });
    entry.reflectionBodies.forEach((note) => addReflection(quote, note));
  }

  reportSkipped(entry: ReportedEntry, reason: string): void {
    this.file.skipped.push(this.createReport(entry, reason));
  }

  reportInvalid(entry: ReportedEntry, reason: string): void {
    this.file.invalid.push(this.createReport(entry, reason));
  }

  /** Reports a fault in one field of an entry that is imported all the same. */
  private reportInvalidField({ number, source }: ReportedEntry, reason: string): void {
    this.reportInvalid({ number, source }, reason);
  }

  private findOrCreateQuote(entry: Entry): ExternalQuote {
    const { text } = entry;
    const author = this.fitField(entry, "author", entry.author, MAX_AUTHOR_LENGTH);
    const source = this.fitField(entry, "source", entry.source, MAX_SOURCE_LENGTH);
    const key = `${author ?? ""}\n${source ?? ""}\n${text}`.toLowerCase();
    const existingQuote = this.quotesByKey.get(key);
    if (existingQuote) {
      this.reportSkipped({ number: entry.number, source }, "Repeats an earlier quote in the file.");
      return existingQuote;
    }
    const quote: ExternalQuote = {
      text,
      author,
      source,
      sourceLocation: undefined,
      createdAt: undefined,
      isFavorite: false,
      tagNames: [],
      reflectionBodies: [],
    };
    this.quotesByKey.set(key, quote);
    this.file.quotes.push(quote);
    return quote;
  }

  private readDate(entry: Entry): string | undefined {
    if (entry.dateText === "") return undefined;
    const date = parseDate(entry.dateText, this.dateOrder);
    if (!date) {
      this.reportInvalidField(
        entry,
        `Imported without its date: “${entry.dateText}” is unreadable.`,
      );
    }
    return date;
  }

  /** Returns `value` as one line of at most `maxLength` code points, and reports a truncation. */
  private fitField(
    entry: Entry,
    fieldName: string,
    value: string | undefined,
    maxLength: number,
  ): string | undefined {
    if (!value) return undefined;
    const line = collapseWhitespace(value);
    if (isWithinLength(line, maxLength)) return line;
    this.reportInvalidField(
      entry,
      `Imported with its ${fieldName} shortened to ${maxLength} characters, from “${line}”.`,
    );
    return truncateCodePoints(line, maxLength).trimEnd();
  }

  private createReport(entry: ReportedEntry, reason: string): EntryReport {
    const { number, source = "", reflectionBodies = [] } = entry;
    const title = isWithinLength(source, MAX_LABEL_SOURCE_LENGTH)
      ? source
      : `${truncateCodePoints(source, MAX_LABEL_SOURCE_LENGTH).trimEnd()}…`;
    const name = `${ENTRY_NOUNS[this.file.format]} ${number}`;
    // A note that has no quote to join is shown in full, so that the user can still keep it.
    const notes = reflectionBodies.map((note) => ` Your note: “${note}”`).join("");
    return { label: title ? `${name}, ${title}` : name, reason: reason + notes };
  }
}
