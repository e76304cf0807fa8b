import type { TextBlock, TextReader } from "@/types/textReader";

/** A status bar, a title, a quoted sentence on two lines, and a row of buttons. */
const SCREENSHOT_BLOCKS: TextBlock[] = [
  { text: "9:41", box: { x: 0.08, y: 0.02, width: 0.1, height: 0.018 } },
  { text: "87%", box: { x: 0.82, y: 0.02, width: 0.1, height: 0.018 } },
  { text: "Post", box: { x: 0.44, y: 0.08, width: 0.12, height: 0.02 } },
  { text: "“Nothing great was ever achieved", box: { x: 0.08, y: 0.3, width: 0.8, height: 0.025 } },
  { text: "without enthusiasm.”", box: { x: 0.08, y: 0.335, width: 0.5, height: 0.025 } },
  { text: "Reply", box: { x: 0.08, y: 0.46, width: 0.12, height: 0.018 } },
  { text: "Share", box: { x: 0.8, y: 0.46, width: 0.12, height: 0.018 } },
];

export class FakeTextReader implements TextReader {
  /** Assign an empty array for an image without text. */
  blocks = SCREENSHOT_BLOCKS;
  isFailing = false;

  readText = async (imageUri: string) => {
    if (this.isFailing) throw new Error(`Text recognition failed for ${imageUri}.`);
    return this.blocks;
  };
}
