const { imul } = Math;

const BLOCK_BYTES = 16;
const WORDS_PER_BLOCK = 4;
// The names of the constants and of the state follow the reference implementation.
const C1 = 0x239b961b | 0;
const C2 = 0xab0e9789 | 0;
const C3 = 0x38b34ae5 | 0;
const C4 = 0xa1e38b93 | 0;

const ENCODER = new TextEncoder();
// Two views of one buffer that every call reuses: allocating it takes as long as the hash.
let bufferBytes = new Uint8Array();
let bufferWords = new Int32Array();

/**
 * Returns the four 32-bit lanes of MurmurHash3 x86_128 (Austin Appleby, public domain), with seed
 * 0, of `text` in UTF-8.
 */
export function calculateMurmurHash128(text: string): number[] {
  const byteCount = encodeIntoBuffer(text);
  const words = bufferWords;
  const tailIndex = Math.floor(byteCount / BLOCK_BYTES) * WORDS_PER_BLOCK;

  // The lanes and rotations are written out, because loops and calls are slow without a JIT.
  let h1 = 0;
  let h2 = 0;
  let h3 = 0;
  let h4 = 0;
  for (let index = 0; ; index += WORDS_PER_BLOCK) {
    const k1 = imul(words[index], C1);
    const k2 = imul(words[index + 1], C2);
    const k3 = imul(words[index + 2], C3);
    const k4 = imul(words[index + 3], C4);
    const x1 = h1 ^ imul((k1 << 15) | (k1 >>> 17), C2);
    const x2 = h2 ^ imul((k2 << 16) | (k2 >>> 16), C3);
    const x3 = h3 ^ imul((k3 << 17) | (k3 >>> 15), C4);
    const x4 = h4 ^ imul((k4 << 18) | (k4 >>> 14), C1);
    if (index === tailIndex) return finalizeLanes([x1, x2, x3, x4], byteCount);
    h1 = (imul(((x1 << 19) | (x1 >>> 13)) + h2, 5) + 0x561ccd1b) | 0;
    h2 = (imul(((x2 << 17) | (x2 >>> 15)) + h3, 5) + 0x0bcaa747) | 0;
    h3 = (imul(((x3 << 15) | (x3 >>> 17)) + h4, 5) + 0x96cd1c35) | 0;
    h4 = (imul(((x4 << 13) | (x4 >>> 19)) + h1, 5) + 0x32ac3b17) | 0;
  }
}

/** Writes `text` and then a block of zeros. Returns the byte count of `text`. */
function encodeIntoBuffer(text: string): number {
  // A UTF-16 code unit takes at most three bytes, so one word each is enough.
  const wordCount = text.length + WORDS_PER_BLOCK;
  if (bufferWords.length < wordCount) {
    bufferWords = new Int32Array(wordCount);
    bufferBytes = new Uint8Array(bufferWords.buffer);
  }
  const { written } = ENCODER.encodeInto(text, bufferBytes);
  bufferBytes.fill(0, written, written + BLOCK_BYTES);
  return written;
}

function finalizeLanes(lanes: number[], byteCount: number): number[] {
  return mixLanes(mixLanes(lanes.map((lane) => lane ^ byteCount)).map(mixBits));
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
