import {
  type Metadata,
  parseMetadataLine,
} from "@/services/import/external/kindle/parseMetadataLine";
import { parseTitleLine } from "@/services/import/external/kindle/parseTitleLine";
import type { KindleRecord } from "@/services/import/external/kindle/records";
import { getWordPattern } from "@/services/import/external/locales";
import type { Entry } from "@/services/import/external/QuoteCollector";

const PLACEHOLDER_PATTERN = new RegExp(
  `(?:<[^<>]*${getWordPattern("clippingLimit")}[^<>]*>|${getWordPattern("bareClippingLimit")})$`,
  "i",
);

export interface Clipping extends Entry, Metadata {
  /** Identifies the book. */
  titleLine: string;
  /** Whether Kindle withheld some or all of the text. */
  isPastClippingLimit: boolean;
  /** The later highlight that resized or repeated this one. */
  replacement?: Clipping;
  /** `dateText` in Unix milliseconds. Filled on first use. */
  saveTime?: number;
}

/** Trims whitespace, and the zero-width spaces with which some books pad their text. */
function trimBody(body: string): string {
  return body.includes("\u200B") ? body.replace(/^[\s\u200B]+|[\s\u200B]+$/g, "") : body.trim();
}

export function parseClipping(record: KindleRecord, number: number): Clipping {
  const body = trimBody(record.body);
  const text = body.replace(PLACEHOLDER_PATTERN, "").trimEnd();
  const { source, author } = parseTitleLine(record.titleLine);
  const { kind, range, sourceLocation, dateText } = parseMetadataLine(record.metadataLine);
  return {
    number,
    kind,
    text,
    author,
    source,
    sourceLocation,
    range,
    dateText,
    titleLine: record.titleLine,
    isPastClippingLimit: text !== body,
    isFavorite: false,
    tagNames: [],
    reflectionBodies: [],
  };
}
