import type { TimelineEntry } from "@/types/widget";

/** Must equal the `name` of both widgets in app.json. */
export const WIDGET_NAME = "QuoteWidget";

export function createAccessibilityLabel({ text, caption }: TimelineEntry): string {
  return caption ? `${text} — ${caption}` : text;
}
