import { z } from "zod";
import { MAX_REFLECTION_LENGTH } from "@/constants/limits";
import type { Reflection } from "@/types/records";
import { createRequiredTextSchema, idSchema, makeOptional, timestampSchema } from "./fields";

export const reflectionSchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  body: createRequiredTextSchema("The reflection", MAX_REFLECTION_LENGTH),
  entryDate: z.iso.date("The reflection’s date is missing or not valid."),
  origin: z.enum(["user", "migratedNote", "syncConflict"]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  editIds: z.array(idSchema).min(1),
  deletedAt: makeOptional(timestampSchema),
}) satisfies z.ZodType<Reflection>;
