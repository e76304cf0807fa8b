import {
  getTextReaderModule,
  type RecognitionResult,
  type RecognizedLine,
} from "@/modules/text-reader";
import type { BoundingBox, TextBlock, TextReader } from "@/types/textReader";

export const textReader: TextReader = {
  readText: async (imageUri) =>
    convertToTextBlocks(await getTextReaderModule().recognizeLines(imageUri)),
};

/** Keeps the engine's order, and omits lines that are blank or outside the image. */
export function convertToTextBlocks(result: RecognitionResult): TextBlock[] {
  return result.lines
    .map((line) => ({ text: line.text.trim(), box: normalizeBox(line, result) }))
    .filter(({ text, box }) => text !== "" && box.width > 0 && box.height > 0);
}

function normalizeBox(
  line: RecognizedLine,
  { origin, imageWidth, imageHeight }: RecognitionResult,
): BoundingBox {
  const lineTop = origin === "topLeft" ? line.y : imageHeight - line.y - line.height;
  // The box of a line at the image's edge can extend past that edge.
  const left = clampFraction(line.x / imageWidth);
  const right = clampFraction((line.x + line.width) / imageWidth);
  const top = clampFraction(lineTop / imageHeight);
  const bottom = clampFraction((lineTop + line.height) / imageHeight);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}
