import { z } from "zod";
import { isWithinLength } from "@/services/text/codePoints";
import { formatNumber } from "@/services/text/formatCount";

// Messages are shown to the user, in forms and in Import Summary.

const INVALID_DATE_MESSAGE = "A date is missing or not valid.";

export const idSchema = z.guid("An id is missing or not valid.").toLowerCase();

export const timestampSchema = z.iso
  .datetime({ offset: true, error: INVALID_DATE_MESSAGE })
  .transform((timestamp) => new Date(timestamp).toISOString())
  // An offset can move the year outside 0000–9999, where timestamps no longer compare as strings.
  .refine((timestamp) => /^\d/.test(timestamp), INVALID_DATE_MESSAGE);

/** Returns a schema that also accepts a missing value and null, both as undefined. */
export function makeOptional<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return schema
    .nullish()
    .transform((value) => value ?? undefined)
    .optional();
}

/** `label` starts the messages, as in "The author". */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is missing or is not text.`)
    .refine(
      (text) => isWithinLength(text, maxLength),
      `${label} is longer than ${formatNumber(maxLength)} characters.`,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength).refine(
    (text) => text.trim() !== "",
    `${label} can’t be empty.`,
  );
}
