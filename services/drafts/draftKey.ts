import type { StackParams } from "@/types/navigation";

type EditorRoute =
  | { name: "QuoteEditor"; params: StackParams["QuoteEditor"] }
  | { name: "ReflectionEditor"; params: StackParams["ReflectionEditor"] };

/** Returns `quote:<quoteId>` or `reflection:<quoteId>:<reflectionId>`. A new record's id is empty. */
export function getDraftKey({ name, params }: EditorRoute): string {
  const parts =
    name === "QuoteEditor"
      ? ["quote", params.quoteId]
      : ["reflection", params.quoteId, params.reflectionId];
  return parts.join(":");
}

/** Inverse of `getDraftKey`. */
export function getEditorRoute(draftKey: string): EditorRoute {
  const [recordType, quoteId, reflectionId] = draftKey.split(":");
  return recordType === "quote"
    ? { name: "QuoteEditor", params: { quoteId: quoteId || undefined } }
    : { name: "ReflectionEditor", params: { quoteId, reflectionId: reflectionId || undefined } };
}
