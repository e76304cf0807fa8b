// A Hebrew or Arabic-script letter that comes before any letter of another script.
const RIGHT_TO_LEFT_PATTERN =
  /^[^a-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7af]*?[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/i;

/** React Native aligns text by the app's language, not by the text's own script. */
export function getTextAlignment(text: string): "right" | "auto" {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? "right" : "auto";
}
