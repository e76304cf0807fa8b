export type Link = { type: "quote"; quoteId: string } | { type: "add" };

export interface LinkSource {
  /** Delivers the launch URL once, then each later URL. Returns a function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
