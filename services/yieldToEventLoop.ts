/** Resolves in a later macrotask, so that input and rendering proceed during long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
