import { z } from "zod";
import { MAX_REFLECTION_LENGTH, MAX_TAG_LENGTH } from "@/constants/limits";
import { createTextSchema } from "./fields";
import {
  authorSchema,
  quoteSchema,
  quoteTextSchema,
  sourceLocationSchema,
  sourceSchema,
} from "./quote";
import { reflectionSchema } from "./reflection";
import { tagNameSchema } from "./tag";

const trimmedText = z.string().trim();

export const quoteFormSchema = z.object({
  text: trimmedText.pipe(quoteTextSchema),
  author: trimmedText.pipe(authorSchema),
  source: trimmedText.pipe(sourceSchema),
  sourceLocation: trimmedText.pipe(sourceLocationSchema),
  tagNames: z.array(tagNameSchema),
  pendingTagName: trimmedText.pipe(createTextSchema("The tag", MAX_TAG_LENGTH)),
  isFavorite: z.boolean(),
  note: trimmedText.pipe(createTextSchema("The note", MAX_REFLECTION_LENGTH)),
  captureMethod: quoteSchema.shape.captureMethod,
});

export const reflectionFormSchema = z.object({
  body: trimmedText.pipe(reflectionSchema.shape.body),
  entryDate: reflectionSchema.shape.entryDate,
});
