const { imul } = Math;

const BLOCK_BYTES = 16;
const WORDS_PER_BLOCK = 4;
// The names of the constants and of the state follow the reference implementation.
const C1 = 0x239b961b | 0;
const C2 = 0xab0e9789 | 0;
const C3 = 0x38b34ae5 | 0;
const C4 = 0xa1e38b93 | 0;

/** Returns the 16 bytes of MurmurHash3 x86_128 (Austin Appleby, public domain) with seed 0. */
export function calculateMurmurHash128(bytes: Uint8Array): Uint8Array {
  const tailIndex = Math.floor(bytes.length / BLOCK_BYTES) * WORDS_PER_BLOCK;
  const words = new Int32Array(tailIndex + WORDS_PER_BLOCK);
  new Uint8Array(words.buffer).set(bytes);

  // The four lanes are written out, because a loop over them is much slower without a JIT.
  let [h1, h2, h3, h4] = [0, 0, 0, 0];
  for (let index = 0; index < tailIndex; index += WORDS_PER_BLOCK) {
    h1 ^= mixWord(words[index], C1, 15, C2);
    h1 = (imul(((h1 << 19) | (h1 >>> 13)) + h2, 5) + 0x561ccd1b) | 0;
    h2 ^= mixWord(words[index + 1], C2, 16, C3);
    h2 = (imul(((h2 << 17) | (h2 >>> 15)) + h3, 5) + 0x0bcaa747) | 0;
    h3 ^= mixWord(words[index + 2], C3, 17, C4);
    h3 = (imul(((h3 << 15) | (h3 >>> 17)) + h4, 5) + 0x96cd1c35) | 0;
    h4 ^= mixWord(words[index + 3], C4, 18, C1);
    h4 = (imul(((h4 << 13) | (h4 >>> 19)) + h1, 5) + 0x32ac3b17) | 0;
  }
  h1 ^= mixWord(words[tailIndex], C1, 15, C2);
  h2 ^= mixWord(words[tailIndex + 1], C2, 16, C3);
  h3 ^= mixWord(words[tailIndex + 2], C3, 17, C4);
  h4 ^= mixWord(words[tailIndex + 3], C4, 18, C1);

  const mixedState = mixLanes([h1, h2, h3, h4].map((value) => value ^ bytes.length));
  return new Uint8Array(new Int32Array(mixLanes(mixedState.map(mixBits))).buffer);
}

function mixWord(word: number, firstFactor: number, rotation: number, lastFactor: number): number {
  const product = imul(word, firstFactor);
  return imul((product << rotation) | (product >>> (32 - rotation)), lastFactor);
}

function mixLanes(state: number[]): number[] {
  const sum = (state[0] + state[1] + state[2] + state[3]) | 0;
  return [sum, (state[1] + sum) | 0, (state[2] + sum) | 0, (state[3] + sum) | 0];
}

function mixBits(value: number): number {
  let mixed = imul(value ^ (value >>> 16), 0x85ebca6b);
  mixed = imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return mixed ^ (mixed >>> 16);
}
