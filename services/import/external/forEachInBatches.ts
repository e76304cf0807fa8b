import type { ParseTask } from "@/services/import/external/externalFile";

// About one frame of work without a JIT.
const BATCH_SIZE = 1_000;

/** Calls `visitItem` for each item, while progress moves from `startProgress` to `endProgress`. */
export function* forEachInBatches<Item>(
  items: Item[],
  [startProgress, endProgress]: [number, number],
  visitItem: (item: Item, index: number) => void,
): ParseTask<void> {
  const { length } = items;
  for (let index = 0; index < length; index++) {
    if (index % BATCH_SIZE === 0) {
      yield startProgress + ((endProgress - startProgress) * index) / length;
    }
    visitItem(items[index], index);
  }
}
