import { formatAttribution, formatQuote } from "@/services/text/formatQuote";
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
    const typedKey = getComparisonKey(name, values[name]);
    const capturedKey = getComparisonKey(name, capture[name]);
    return typedKey && capturedKey && typedKey !== capturedKey;
  });
  if (!hasConflict) {
    for (const name of ATTRIBUTION_FIELDS)
      changes[name] = values[name].trim() || (capture[name] ?? "");
  }
  const capturedText = hasConflict ? formatQuote(capture) : capture.text;
  changes.text = [values.text.trim(), capturedText].filter(Boolean).join("\n\n");
  return changes;
}

/**
 * Returns the changes that put `capture` in place of the form's text. An attribution that came
 * with one of `earlierCaptures` leaves with that text.
 */
export function replaceWithCapture(
  values: NewQuoteFields,
  capture: CapturedQuote,
  earlierCaptures: CapturedQuote[],
): Partial<NewQuoteFields> {
  const changes: Partial<NewQuoteFields> = { text: capture.text };
  for (const name of ATTRIBUTION_FIELDS) {
    const isCaptured = earlierCaptures.some((earlier) => earlier[name] === values[name]);
    changes[name] = capture[name] || (isCaptured ? "" : values[name]);
  }
  return changes;
}

/** Normalizes the field as it is shown, so that the pages "72" and "p. 72" are equal. */
function getComparisonKey(name: (typeof ATTRIBUTION_FIELDS)[number], value = ""): string {
  return normalizeText(formatAttribution({ [name]: value.trim() }));
}
