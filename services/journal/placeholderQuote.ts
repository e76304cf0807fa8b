import type { Quote } from "@/types/records";
import { EPOCH_TIMESTAMP } from "./timestamps";

/** Returns the quote that is shown for live reflections whose own quote is deleted or missing. */
export function createPlaceholderQuote(id: string, createdAt: string): Quote {
  return {
    id,
    text: "Deleted quote",
    isFavorite: false,
    tagIds: [],
    captureMethod: "typed",
    createdAt,
    updatedAt: EPOCH_TIMESTAMP,
    revisitCount: 0,
    editIds: [],
    deletedAt: EPOCH_TIMESTAMP,
  };
}

export function isPlaceholderQuote(visibleQuote: Quote): boolean {
  return visibleQuote.deletedAt !== undefined;
}
