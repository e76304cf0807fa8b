// Keeps input latency below the threshold of perception.
const TIME_SLICE_MS = 40;

/** Resolves in a later macrotask, so that input and rendering proceed during long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns a `yieldToEventLoop` for work that the user waits for. It yields on its first call and
 * then once per time slice, because each yield can idle until the next frame.
 */
export function createThrottledYield(): () => Promise<void> {
  let sliceEndTime = 0;
  return async () => {
    if (performance.now() < sliceEndTime) return;
    await yieldToEventLoop();
    sliceEndTime = performance.now() + TIME_SLICE_MS;
  };
}
