import { yieldToEventLoop } from "@/services/yieldToEventLoop";

const BATCH_SIZE = 1_000;

/** Calls `visitItem` for each item, and yields to the event loop between batches. */
export async function visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress?.(index / items.length);
      await yieldToEventLoop();
    }
    visitItem(items[index], index);
  }
}
