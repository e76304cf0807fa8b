const { imul } = Math;

const LANE_COUNT = 4;
const BLOCK_BYTES = 16;
// One value per lane. A lane also uses the next lane's multiplier, so the first is repeated.
const MULTIPLIERS = Int32Array.of(0x239b961b, 0xab0e9789, 0x38b34ae5, 0xa1e38b93, 0x239b961b);
const INCREMENTS = Int32Array.of(0x561ccd1b, 0x0bcaa747, 0x96cd1c35, 0x32ac3b17);
const WORD_ROTATIONS = [15, 16, 17, 18];
const STATE_ROTATIONS = [19, 17, 15, 13];

/** Returns the 16 bytes of MurmurHash3 x86_128 (Austin Appleby, public domain) with seed 0. */
export function calculateMurmurHash128(bytes: Uint8Array): Uint8Array {
  const fullBlockWordCount = Math.floor(bytes.length / BLOCK_BYTES) * LANE_COUNT;
  const words = new Int32Array(fullBlockWordCount + LANE_COUNT);
  new Uint8Array(words.buffer).set(bytes);

  const state = [0, 0, 0, 0];
  for (let index = 0; index < fullBlockWordCount + LANE_COUNT; index++) {
    const lane = index % LANE_COUNT;
    const word = rotateLeft(imul(words[index], MULTIPLIERS[lane]), WORD_ROTATIONS[lane]);
    state[lane] ^= imul(word, MULTIPLIERS[lane + 1]);
    if (index < fullBlockWordCount) {
      const sum = rotateLeft(state[lane], STATE_ROTATIONS[lane]) + state[(lane + 1) % LANE_COUNT];
      state[lane] = (imul(sum, 5) + INCREMENTS[lane]) | 0;
    }
  }

  const mixedState = mixLanes(state.map((value) => value ^ bytes.length));
  return new Uint8Array(new Int32Array(mixLanes(mixedState.map(mixBits))).buffer);
}

function rotateLeft(value: number, bitCount: number): number {
  return (value << bitCount) | (value >>> (32 - bitCount));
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
