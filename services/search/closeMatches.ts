import uFuzzy from "@leeoniya/ufuzzy";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import { normalizeText } from "@/services/text/normalizeText";
import { splitWords, WORD_CHARACTERS } from "@/services/text/splitWords";
import { createThrottledYield } from "@/services/yieldToEventLoop";

const MAX_CLOSE_MATCHES = 30;
const BATCH_SIZE = 500;

const fuzzyMatcher = new uFuzzy({
  interSplit: " ",
  intraSplit: null,
  intraChars: `[${WORD_CHARACTERS}']`,
  intraMode: 1,
  // One insertion, substitution, transposition or deletion per word. Short words get less
  // tolerance, because they would match nearly every text.
  intraRules: ({ length }) => ({
    intraSlice: [length >= 5 ? 0 : 1, Infinity],
    intraIns: length >= 2 ? 1 : 0,
    intraTrn: length >= 3 ? 1 : 0,
    intraSub: length >= 4 ? 1 : 0,
    intraDel: length >= 4 ? 1 : 0,
  }),
});

/**
 * One typo leaves the letters either before or after the middle one of `word` intact. Testing that
 * first skips the matcher's pattern for most texts, as it is slow on Hermes.
 */
function createPrefilter(word: string): (searchText: string) => boolean {
  const middleIndex = Math.floor(word.length / 2);
  const prefix = word.slice(0, middleIndex);
  const suffix = word.slice(middleIndex + 1);
  return (searchText) => searchText.includes(prefix) || searchText.includes(suffix);
}

/** Returns the indexes of the first `searchTexts` that hold every word of `query`, or nearly. */
export async function findCloseMatchIndexes(
  searchTexts: string[],
  query: string,
  signal: AbortSignal,
): Promise<number[]> {
  // The longest word is usually the rarest, so it leaves the fewest texts for the other words.
  const words = [...new Set(splitWords(normalizeText(query)))].sort((a, b) => b.length - a.length);
  if (words.length === 0) return [];

  const prefilters = words.map(createPrefilter);
  const yieldIfDue = createThrottledYield();
  const matchIndexes: number[] = [];
  for (const batch of splitIntoBatches([...searchTexts.keys()], BATCH_SIZE)) {
    await yieldIfDue();
    if (signal.aborted || matchIndexes.length >= MAX_CLOSE_MATCHES) break;
    let indexes = batch.filter((index) =>
      prefilters.every((canMatch) => canMatch(searchTexts[index])),
    );
    for (const word of words) {
      if (indexes.length > 0) indexes = fuzzyMatcher.filter(searchTexts, word, indexes) ?? [];
    }
    matchIndexes.push(...indexes);
  }
  return matchIndexes.slice(0, MAX_CLOSE_MATCHES);
}
