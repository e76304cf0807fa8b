/** An inverted index over sets of terms. Each set is identified by a small integer, its slot. */
export class JaccardIndex {
  private readonly slotsByTerm = new Map<string, number[]>();
  /** For each slot, the posting list of each of its terms. */
  private readonly postingListsBySlot: number[][][] = [];

  /** `terms` must be distinct. */
  setTerms(slot: number, terms: string[]): void {
    for (const slots of this.postingListsBySlot[slot] ?? []) slots.splice(slots.indexOf(slot), 1);
    this.postingListsBySlot[slot] = terms.map((term) => {
      let slots = this.slotsByTerm.get(term);
      if (!slots) {
        slots = [];
        this.slotsByTerm.set(term, slots);
      }
      slots.push(slot);
      return slots;
    });
  }

  /** Adds `weight` times the Jaccard similarity with `slot` to each element of `scoresBySlot`. */
  addScores(slot: number, weight: number, scoresBySlot: Float64Array): void {
    const { postingListsBySlot } = this;
    const postingLists = postingListsBySlot[slot];
    const sharedCounts = new Uint16Array(scoresBySlot.length);
    const matchedSlots: number[] = [];
    for (const slots of postingLists) {
      for (let index = 0; index < slots.length; index++) {
        if (sharedCounts[slots[index]]++ === 0) matchedSlots.push(slots[index]);
      }
    }
    for (let index = 0; index < matchedSlots.length; index++) {
      const otherSlot = matchedSlots[index];
      const sharedCount = sharedCounts[otherSlot];
      const unionCount = postingLists.length + postingListsBySlot[otherSlot].length - sharedCount;
      scoresBySlot[otherSlot] += weight * (sharedCount / unionCount);
    }
  }
}
