import type { CapturedQuote } from "@/types/forms";
import type { StackParams } from "@/types/navigation";
import type { DraftStore } from "./draftStore";

/** Holds the corrected text of Scan Review. */
export const SCAN_DRAFT_KEY = "scan";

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

/** Returns an editor route per draft. A scan's draft opens in Add, because its image is gone. */
export function listDraftRoutes(drafts: DraftStore): EditorRoute[] {
  const editorKeys = drafts.listKeys().filter((key) => key !== SCAN_DRAFT_KEY);
  const capture = drafts.getDraft<CapturedQuote>(SCAN_DRAFT_KEY)?.values;
  if (!capture) return editorKeys.map(getEditorRoute);

  const addRoute: EditorRoute = { name: "QuoteEditor", params: { capture } };
  const otherKeys = editorKeys.filter((key) => key !== getDraftKey(addRoute));
  return [...otherKeys.map(getEditorRoute), addRoute];
}

/** Inverse of `getDraftKey`. */
export function getEditorRoute(draftKey: string): EditorRoute {
  const [recordType, quoteId, reflectionId] = draftKey.split(":");
  return recordType === "quote"
    ? { name: "QuoteEditor", params: { quoteId: quoteId || undefined } }
    : { name: "ReflectionEditor", params: { quoteId, reflectionId: reflectionId || undefined } };
}
