/** Vectors are comparable only when their `language` and `revision` are equal. */
export interface TextEmbedding {
  language: string;
  revision: number;
  vector: number[];
}

/**
 * The on-device model. Each call is one request: the caller fits the input to the context window.
 * A generation call rejects on a failure or a refusal.
 */
export interface LocalModel {
  isAvailable(): Promise<boolean>;
  /** Resolves to the themes of `text`, most important first. */
  generateThemes(text: string): Promise<string[]>;
  /** `reflections` are ordered oldest first. `quoteExcerpt` is their context. */
  summariseReflections(reflections: string[], quoteExcerpt: string): Promise<string>;
  /** Resolves to undefined when the language of `text` has no embedding model. */
  embedText(text: string): Promise<TextEmbedding | undefined>;
}
