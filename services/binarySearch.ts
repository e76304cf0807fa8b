/**
 * Returns the first index below `length` for which `predicate` is true, or `length`.
 * `predicate` must be false for a prefix of the indexes and true for the rest.
 */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
