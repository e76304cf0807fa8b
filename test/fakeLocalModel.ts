import { getContentWords } from "@/services/similarity/contentWords";
import { hashText } from "@/services/text/hashText";
import type { LocalModel, TextEmbedding } from "@/types/localModel";

type FakeModelMode = "available" | "failing" | "absent";

export const FAKE_THEMES = ["attention", "simplicity", "living deliberately"];
export const FAKE_SUMMARY =
  "You return to this line when you want fewer things and more attention.";

const DIMENSION_COUNT = 512;
const LATIN_LETTER_PATTERN = /[a-z]/i;

/** Also runs in the dev entry point, so it must import neither Jest nor Node modules. */
export class FakeLocalModel implements LocalModel {
  /** A "failing" model reports that it is available, and rejects every other call. */
  constructor(public mode: FakeModelMode = "available") {}

  async isAvailable(): Promise<boolean> {
    return this.mode !== "absent";
  }

  async generateThemes(_text: string): Promise<string[]> {
    this.assertAvailable();
    return FAKE_THEMES;
  }

  async summariseReflections(_reflections: string[], _quoteExcerpt: string): Promise<string> {
    this.assertAvailable();
    return FAKE_SUMMARY;
  }

  /** Hashes each word to a dimension. Text without Latin letters has no embedding. */
  async embedText(text: string): Promise<TextEmbedding | undefined> {
    this.assertAvailable();
    if (!LATIN_LETTER_PATTERN.test(text)) return undefined;
    const vector = new Array<number>(DIMENSION_COUNT).fill(0);
    for (const word of getContentWords({ text })) vector[hashText(word) % DIMENSION_COUNT]++;
    return { language: "en", revision: 1, vector };
  }

  private assertAvailable(): void {
    if (this.mode !== "available") throw new Error(`The fake model's mode is "${this.mode}".`);
  }
}
