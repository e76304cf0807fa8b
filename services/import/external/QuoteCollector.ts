import {
  MAX_AUTHOR_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_REFLECTION_LENGTH,
  MAX_SOURCE_LENGTH,
  MAX_SOURCE_LOCATION_LENGTH,
  MAX_TAG_LENGTH,
} from "@/constants/limits";
import { SKIP_REASONS } from "@/services/import/entryReports";
import type { DateOrderResolver } from "@/services/import/external/calendarDay";
import { cleanQuote } from "@/services/import/external/cleanQuote";
import type {
  EntryReport,
  ExternalFile,
  ExternalFormat,
  ExternalQuote,
} from "@/services/import/external/externalFile";
import { REPLACEMENT_CHARACTER } from "@/services/import/external/normalizeFileText";
import { parseDate } from "@/services/import/external/parseDate";
import { deduplicateNames, QuoteSet } from "@/services/import/external/QuoteSet";
import { getTagKey } from "@/services/journal/tagGroups";
import { memoizeByText } from "@/services/memoizeByText";
import { isWithinLength, truncateCodePoints } from "@/services/text/codePoints";
import { createExcerpt } from "@/services/text/createExcerpt";
import { formatNumber } from "@/services/text/formatCount";
import { collapseWhitespace } from "@/services/text/normalizeText";
import { splitText } from "@/services/text/splitText";

const MAX_LABEL_SOURCE_LENGTH = 60;
const MAX_EXCERPT_WIDTH = 80;
const FIELD_LIMITS = {
  author: MAX_AUTHOR_LENGTH,
  source: MAX_SOURCE_LENGTH,
  location: MAX_SOURCE_LOCATION_LENGTH,
  tag: MAX_TAG_LENGTH,
};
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

type FieldName = keyof typeof FIELD_LIMITS;

interface CollectorOptions {
  /** Whether the file holds a `REPLACEMENT_CHARACTER`. Entries are checked only then. */
  hasGarbledText?: boolean;
  resolveDateOrder?: DateOrderResolver;
}

type ReportedEntry = Pick<Entry, "number"> & Partial<Pick<Entry, "source" | "reflectionBodies">>;

function isLongNote(note: string): boolean {
  return !isWithinLength(note, MAX_REFLECTION_LENGTH);
}

function splitNote(note: string): string[] {
  return splitText(note, MAX_REFLECTION_LENGTH)
    .map((part) => part.trim())
    .filter(Boolean);
}

function isGarbled({
  text,
  author,
  source,
  sourceLocation,
  tagNames,
  reflectionBodies,
}: Entry): boolean {
  const values = [text, author, source, sourceLocation, ...tagNames, ...reflectionBodies];
  return values.some((value) => value?.includes(REPLACEMENT_CHARACTER));
}

/** Builds the result for every format: applies the limits, merges repeats and keeps the reports. */
export class QuoteCollector {
  readonly file: ExternalFile;
  private readonly options: CollectorOptions;
  private readonly quoteSet = new QuoteSet();
  /** The results of `fitField` that need no report. Most values recur. */
  private readonly linesByValue: Record<FieldName, Map<string, string>> = {
    author: new Map(),
    source: new Map(),
    location: new Map(),
    tag: new Map(),
  };
  private readonly getTagKey = memoizeByText(getTagKey);

  constructor(format: ExternalFormat, options: CollectorOptions = {}) {
    this.options = options;
    this.file = { format, quotes: this.quoteSet.quotes, skipped: [], invalid: [], omissions: [] };
  }

  addEntry(entry: Entry): void {
    if (!isWithinLength(entry.text, MAX_QUOTE_LENGTH)) {
      this.reportInvalid(entry, `Longer than ${formatNumber(MAX_QUOTE_LENGTH)} characters.`);
      return;
    }
    if (this.options.hasGarbledText && isGarbled(entry)) {
      const excerpt = createExcerpt(entry.text, MAX_EXCERPT_WIDTH);
      this.reportInvalid(
        entry,
        `The entry “${excerpt}” has unreadable characters. If you edited the file, save it as UTF-8.`,
      );
      return;
    }
    const isNew = this.quoteSet.addQuote(cleanQuote(this.createQuote(entry), this.file.format));
    if (!isNew) {
      const { number, source } = entry;
      this.reportSkipped({ number, source }, SKIP_REASONS.repeated);
    }
  }

  reportSkipped(entry: ReportedEntry, reason: string): void {
    this.file.skipped.push(this.createReport(entry, reason));
  }

  reportInvalid(entry: ReportedEntry, reason: string): void {
    this.file.invalid.push(this.createReport(entry, reason));
  }

  /** Reports a fault in one field of an entry that is imported all the same. */
  reportOmission({ number, source }: ReportedEntry, reason: string): void {
    this.file.omissions.push(this.createReport({ number, source }, reason));
  }

  private createQuote(entry: Entry): ExternalQuote {
    const { sourceLocation, tagNames, reflectionBodies: notes } = entry;
    return {
      text: entry.text,
      author: entry.author ? this.fitField(entry, "author", entry.author) : undefined,
      source: entry.source ? this.fitField(entry, "source", entry.source) : undefined,
      sourceLocation: sourceLocation ? this.fitField(entry, "location", sourceLocation) : undefined,
      createdAt: entry.dateText ? this.readDate(entry) : undefined,
      isFavorite: entry.isFavorite,
      tagNames: tagNames.length > 0 ? this.fitTagNames(entry) : tagNames,
      reflectionBodies:
        notes.length > 0 && notes.some(isLongNote) ? notes.flatMap(splitNote) : notes,
    };
  }

  private fitTagNames(entry: Entry): string[] {
    const names = entry.tagNames.map((name) => this.fitField(entry, "tag", name));
    return deduplicateNames(names, this.getTagKey);
  }

  private readDate(entry: Entry): string | undefined {
    const date = parseDate(entry.dateText, this.options.resolveDateOrder);
    if (!date) {
      this.reportOmission(entry, `Imported without its date: “${entry.dateText}” is unreadable.`);
    }
    return date;
  }

  /** Returns `value` as one line within the field's limit, and reports a truncation. */
  private fitField(entry: Entry, fieldName: FieldName, value: string): string {
    return this.linesByValue[fieldName].get(value) ?? this.fitNewValue(entry, fieldName, value);
  }

  private fitNewValue(entry: Entry, fieldName: FieldName, value: string): string {
    const line = collapseWhitespace(value);
    const maxLength = FIELD_LIMITS[fieldName];
    if (isWithinLength(line, maxLength)) {
      this.linesByValue[fieldName].set(value, line);
      return line;
    }
    this.reportOmission(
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
