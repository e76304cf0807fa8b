import { z } from "zod";
import { MAX_REFLECTION_LENGTH } from "@/constants/limits";
import { deriveId } from "@/services/journal/deriveId";
import { idSchema, makeOptional, timestampSchema } from "@/services/journal/schemas/fields";
import { interpretationSchema } from "@/services/journal/schemas/interpretation";
import { quoteSchema } from "@/services/journal/schemas/quote";
import { reflectionSchema } from "@/services/journal/schemas/reflection";
import { tagSchema } from "@/services/journal/schemas/tag";
import { splitText } from "@/services/text/splitText";
import type { JournalRecord, RecordType, Reflection } from "@/types/records";
import { createNoteReflections } from "../noteReflections";

const COMPACT_OFFSET_PATTERN = /([+-]\d\d)(\d\d)$/;

interface ParsedRecord {
  record: JournalRecord;
  /** The reflections that a quote's legacy `notes` field becomes. */
  noteReflections?: Reflection[];
}

/** Returns a schema that reads a missing value and null as `defaultValue`. */
function addDefault<Output>(schema: z.ZodType<Output>, defaultValue: Output): z.ZodType<Output> {
  return makeOptional(schema).transform((value) => value ?? defaultValue);
}

/** Rewrites "2027-01-09 12:00:00-0500", as databases and scripts print it, in RFC 3339 form. */
function normalizeTimestamp(value: unknown): unknown {
  if (typeof value !== "string") return value;
  return value.replace(" ", "T").replace(COMPACT_OFFSET_PATTERN, "$1:$2");
}

const backupTimestampSchema = z.preprocess(normalizeTimestamp, timestampSchema);
const timestampFields = { createdAt: backupTimestampSchema, updatedAt: backupTimestampSchema };
const keywordSchema = z.string().trim().toLowerCase();
const idListSchema = addDefault(z.array(idSchema), []);

// Older and hand-edited files lack some of the fields that a stored record must have.
const backupQuoteSchema = quoteSchema.extend({
  ...timestampFields,
  isFavorite: addDefault(quoteSchema.shape.isFavorite, false),
  captureMethod: addDefault(keywordSchema.pipe(quoteSchema.shape.captureMethod), "typed"),
  lastRevisitedAt: makeOptional(backupTimestampSchema),
  revisitCount: addDefault(z.coerce.number().pipe(quoteSchema.shape.revisitCount), 0),
  tagIds: idListSchema,
  editIds: idListSchema,
  notes: addDefault(z.union([z.string(), z.array(z.string())]), []),
});
const backupReflectionSchema = reflectionSchema.extend({
  ...timestampFields,
  origin: addDefault(reflectionSchema.shape.origin, "user"),
  editIds: idListSchema,
});
const backupTagSchema = tagSchema.extend(timestampFields);
const backupInterpretationSchema = interpretationSchema.extend({
  createdAt: backupTimestampSchema,
  sourceUpdatedAt: backupTimestampSchema,
});

export const BACKUP_SCHEMAS: Record<RecordType, z.ZodType<ParsedRecord>> = {
  quote: backupQuoteSchema.transform(({ notes, ...quote }): ParsedRecord => {
    const data = { ...quote, editIds: ensureEditIds(quote, quote.text) };
    const noteReflections = createNoteReflections(data, splitNotes([notes].flat()));
    return { record: { type: "quote", data }, noteReflections };
  }),
  reflection: backupReflectionSchema.transform((reflection): ParsedRecord => {
    const data = { ...reflection, editIds: ensureEditIds(reflection, reflection.body) };
    return { record: { type: "reflection", data } };
  }),
  tag: backupTagSchema.transform((data): ParsedRecord => ({ record: { type: "tag", data } })),
  interpretation: backupInterpretationSchema.transform((data): ParsedRecord => ({
    record: { type: "interpretation", data },
  })),
};

/** The message for a field whose schema has none of its own. */
export function describeIssue({ path }: z.core.$ZodRawIssue): string {
  return path?.length
    ? `Its “${String(path[0])}” is missing or not valid.`
    : "It has none of the expected fields.";
}

function ensureEditIds({ id, editIds }: { id: string; editIds: string[] }, text: string): string[] {
  return editIds.length > 0 ? editIds : [deriveId("edit", id, text)];
}

function splitNotes(notes: string[]): string[] {
  return notes
    .flatMap((note) => splitText(note, MAX_REFLECTION_LENGTH))
    .filter((body) => body.trim() !== "");
}
