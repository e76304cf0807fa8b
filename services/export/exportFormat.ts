import { NIL } from "uuid";
import { createPlaceholderQuote } from "@/services/journal/placeholderQuote";
import type { Quote, RecordType } from "@/types/records";

export const EXPORT_FORMAT = "quote-journal";

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** The key of the file's array for each record type. */
export const ARRAY_KEYS: Record<RecordType, string> = {
  quote: "quotes",
  tag: "tags",
  reflection: "reflections",
  interpretation: "aiInterpretations",
};

/** Returns a "Deleted quote" placeholder as a valid live quote, marked by the nil edit id. */
export function createExportedPlaceholder(placeholder: Quote): Quote {
  return { ...placeholder, editIds: [NIL], deletedAt: undefined };
}

export function isExportedPlaceholder({ id, text, createdAt, editIds }: Quote): boolean {
  return editIds[0] === NIL && text === createPlaceholderQuote(id, createdAt).text;
}
