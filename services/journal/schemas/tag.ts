import { z } from "zod";
import { MAX_TAG_LENGTH } from "@/constants/limits";
import type { Tag } from "@/types/records";
import { createRequiredTextSchema, idSchema, makeOptional, timestampSchema } from "./fields";

export const tagNameSchema = createRequiredTextSchema("The tag", MAX_TAG_LENGTH);

export const tagSchema = z.object({
  id: idSchema,
  name: tagNameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: makeOptional(timestampSchema),
}) satisfies z.ZodType<Tag>;

export function getTagNameError(name: string): string | undefined {
  return tagNameSchema.safeParse(name).error?.issues[0].message;
}
