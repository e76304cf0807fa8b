import { formatQuote } from "@/services/text/formatQuote";
import { normalizeText } from "@/services/text/normalizeText";
import type { CapturedQuote, NewQuoteFields } from "@/types/forms";

const ATTRIBUTION_FIELDS = ["author", "source", "sourceLocation"] as const;

/**
 * Returns the changes that add `capture` to the form, losing no word of either. Its text follows
 * the typed text. An attribution that contradicts a typed field stays in the text.
 */
export function mergeCapture(
  values: NewQuoteFields,
  capture: CapturedQuote,
): Partial<NewQuoteFields> {
  const changes: Partial<NewQuoteFields> = { captureMethod: capture.captureMethod };
  const hasConflict = ATTRIBUTION_FIELDS.some((name) => {
    const typedValue = normalizeText(values[name]).trim();
    return typedValue && capture[name] && typedValue !== normalizeText(capture[name]);
  });
  if (!hasConflict) {
    for (const name of ATTRIBUTION_FIELDS)
      changes[name] = values[name].trim() || (capture[name] ?? "");
  }
  const capturedText = hasConflict ? formatQuote(capture) : capture.text;
  changes.text = [values.text.trim(), capturedText].filter(Boolean).join("\n\n");
  return changes;
}
