import { z } from "zod";
import { SCHEMA_VERSION } from "@/constants/limits";
import { timestampSchema } from "@/services/journal/schemas/fields";
import { interpretationSchema } from "@/services/journal/schemas/interpretation";
import { quoteSchema } from "@/services/journal/schemas/quote";
import { reflectionSchema } from "@/services/journal/schemas/reflection";
import { tagSchema } from "@/services/journal/schemas/tag";
import { tryParseJson } from "@/services/text/tryParseJson";
import type { CloudRecord } from "@/types/cloudStore";
import type { JournalRecord } from "@/types/records";

const versionSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });
const erasedText = z.literal("");
const deletedAt = timestampSchema;

// Each type has two shapes: the record with its content, and its deletion marker.
const recordSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("quote"),
    data: quoteSchema.or(quoteSchema.extend({ text: erasedText, deletedAt })),
  }),
  z.object({
    type: z.literal("tag"),
    data: tagSchema.or(tagSchema.extend({ name: erasedText, deletedAt })),
  }),
  z.object({
    type: z.literal("reflection"),
    data: reflectionSchema.or(reflectionSchema.extend({ body: erasedText, deletedAt })),
  }),
  z.object({
    type: z.literal("interpretation"),
    data: interpretationSchema.or(interpretationSchema.extend({ content: erasedText, deletedAt })),
  }),
]);

export function getRecordKey({ type, data }: JournalRecord): string {
  return `${type}_${data.id}`;
}

export function parseRecordKey(key: string): { type: string; id: string } {
  const [type, id] = key.split("_");
  return { type, id };
}

export function encodePayload({ type, data }: JournalRecord): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, type, data });
}

/** Returns undefined when `payload` is invalid, has another `schemaVersion` or mismatches `key`. */
export function decodePayload({ key, payload }: CloudRecord): JournalRecord | undefined {
  const content = tryParseJson(payload);
  if (!versionSchema.safeParse(content).success) return undefined;
  const record = recordSchema.safeParse(content).data;
  return record && getRecordKey(record) === key ? record : undefined;
}
