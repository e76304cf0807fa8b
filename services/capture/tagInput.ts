import { getTagNameError } from "@/services/journal/schemas/tag";
import { hasTagName } from "@/services/journal/tagGroups";
import type { QuoteFormValues } from "@/types/forms";

type TagInputState = Pick<QuoteFormValues, "tagNames" | "pendingTagName">;

// Chinese, Japanese and Arabic keyboards type their own commas.
const COMMA_PATTERN = /[,\uff0c\u3001\u060c]/;
// Library shows a tag as "#name", so users also type it that way.
const HASH_PREFIX_PATTERN = /^\s*#+/;

/**
 * Turns each name that a comma ends into a chip. An invalid name stays in the input with
 * everything after it, so that the user can correct it.
 */
export function parseTagInput(tagNames: string[], input: string): TagInputState {
  const names = [...tagNames];
  const parts = input.split(COMMA_PATTERN);
  while (parts.length > 1) {
    const name = parts[0].replace(HASH_PREFIX_PATTERN, "").trim();
    if (name && getTagNameError(name)) break;
    if (name && !hasTagName(names, name)) names.push(name);
    parts.shift();
  }
  return {
    tagNames: names,
    pendingTagName: parts.join(",").replace(HASH_PREFIX_PATTERN, "").trimStart(),
  };
}
