import { countCodePoints } from "@/services/text/codePoints";
import { countUtf8Bytes } from "@/services/text/countUtf8Bytes";
import { splitText } from "@/services/text/splitText";

// Instructions, prompt and response share 4,096 tokens. The prompt is measured in UTF-8 bytes,
// which bound its token count in every script. About 400 tokens remain for instructions and schema.
export const MAX_INPUT_BYTES = 3_000;
export const MAX_EXCERPT_BYTES = 400;
export const MAX_RESPONSE_TOKENS = 300;

// Parts aim below the limit, so that small variations in character size cause no second split.
const TARGET_FILL_RATIO = 0.9;

/** Returns the size of `text` as an element of a JSON array, with its escapes and comma. */
function countPromptBytes(text: string): number {
  return countUtf8Bytes(`${JSON.stringify(text)},`);
}

/** Splits `text` into parts of at most `maxBytes` in a prompt. Joining the parts gives `text`. */
export function splitTextByBytes(text: string, maxBytes: number): string[] {
  const byteCount = countPromptBytes(text);
  if (byteCount <= maxBytes) return [text];
  const meanCodePointBytes = byteCount / countCodePoints(text);
  const maxLength = Math.floor((TARGET_FILL_RATIO * maxBytes) / meanCodePointBytes);
  return splitText(text, maxLength).flatMap((part) => splitTextByBytes(part, maxBytes));
}

/** Distributes all of `texts`, in order, over requests of at most `MAX_INPUT_BYTES`. */
export function groupIntoRequests(texts: string[]): string[][] {
  const requests: string[][] = [];
  let remainingBytes = 0;
  for (const part of texts.flatMap((text) => splitTextByBytes(text, MAX_INPUT_BYTES))) {
    const byteCount = countPromptBytes(part);
    if (byteCount > remainingBytes) {
      requests.push([]);
      remainingBytes = MAX_INPUT_BYTES;
    }
    requests[requests.length - 1].push(part);
    remainingBytes -= byteCount;
  }
  return requests;
}
