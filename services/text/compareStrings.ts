/** Compares by UTF-16 code unit. `localeCompare` is about 20 times slower on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left < right) return -1;
  return left === right ? 0 : 1;
}
