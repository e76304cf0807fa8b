import { z } from "zod";
import type { AIInterpretation } from "@/types/records";
import { idSchema, makeOptional, timestampSchema } from "./fields";

export const interpretationSchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  kind: z.enum(["themes", "summary"]),
  content: z.string().min(1, "The AI Interpretation can’t be empty."),
  themes: makeOptional(z.array(z.string())),
  createdAt: timestampSchema,
  sourceUpdatedAt: timestampSchema,
  deletedAt: makeOptional(timestampSchema),
}) satisfies z.ZodType<AIInterpretation>;
