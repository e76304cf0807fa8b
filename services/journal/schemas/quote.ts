import { z } from "zod";
import {
  MAX_AUTHOR_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_SOURCE_LENGTH,
  MAX_SOURCE_LOCATION_LENGTH,
} from "@/constants/limits";
import type { Quote } from "@/types/records";
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  timestampSchema,
} from "./fields";

export const quoteTextSchema = createRequiredTextSchema("The quote", MAX_QUOTE_LENGTH);
export const authorSchema = createTextSchema("The author", MAX_AUTHOR_LENGTH);
export const sourceSchema = createTextSchema("The source", MAX_SOURCE_LENGTH);
export const sourceLocationSchema = createTextSchema("The page", MAX_SOURCE_LOCATION_LENGTH);

export const quoteSchema = z.object({
  id: idSchema,
  text: quoteTextSchema,
  author: makeOptional(authorSchema),
  source: makeOptional(sourceSchema),
  sourceLocation: makeOptional(sourceLocationSchema),
  isFavorite: z.boolean(),
  tagIds: z.array(idSchema),
  captureMethod: z.enum(["typed", "pasted", "camera", "photo"]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastRevisitedAt: makeOptional(timestampSchema),
  revisitCount: z.int().nonnegative(),
  editIds: z.array(idSchema).min(1),
  deletedAt: makeOptional(timestampSchema),
}) satisfies z.ZodType<Quote>;
