export type GetRandom = () => number;

// With this offset the most frequent of 25,000 words has a share of 6%, like "the" in English.
const ZIPF_OFFSET = 1.3;

export function pickUniform<Item>(items: readonly Item[], getRandom: GetRandom): Item {
  return items[Math.floor(getRandom() * items.length)];
}

/** Picks with a probability close to inversely proportional to the item's rank in `items`. */
export function pickZipf<Item>(items: readonly Item[], getRandom: GetRandom): Item {
  return items[Math.floor(ZIPF_OFFSET * ((items.length / ZIPF_OFFSET + 1) ** getRandom() - 1))];
}

/** Returns an integer from 0 up, where each is less likely than the one before. */
export function sampleGeometric(mean: number, getRandom: GetRandom): number {
  return Math.floor(Math.log(1 / (1 - getRandom())) / Math.log(1 + 1 / mean));
}

/** A larger `sigma` gives a longer tail. Uses the Box-Muller transform. */
export function sampleLogNormal(mean: number, sigma: number, getRandom: GetRandom): number {
  const normal = Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
  return mean * Math.exp(sigma * normal - sigma ** 2 / 2);
}

export function sampleDate(start: Date, end: Date, getRandom: GetRandom): Date {
  return new Date(start.getTime() + getRandom() * (end.getTime() - start.getTime()));
}
