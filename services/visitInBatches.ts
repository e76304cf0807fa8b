import { createThrottledYield } from "@/services/yieldToEventLoop";

const BATCH_SIZE = 1_000;

/** Calls `visitItem` for each item, and yields to the event loop between batches. */
export async function visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const yieldIfDue = createThrottledYield();
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress?.(index / items.length);
      await yieldIfDue();
    }
    visitItem(items[index], index);
  }
}
