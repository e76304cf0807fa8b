// A valid response addresses the reader as "you", so it never starts with one of these phrases.
const REFUSAL_PATTERN =
  /^\s*(sorry,|as an ai\b|i(['’]m| am) (sorry|unable)\b|i (can['’]t|cannot|apologi[sz]e)\b)/i;

/** Detects an English refusal that arrived as a response instead of an error. */
export function isRefusal(response: string): boolean {
  return REFUSAL_PATTERN.test(response);
}
