const UINT32_RANGE = 2 ** 32;
/** 2^32 divided by the golden ratio. It is odd, so the state visits every 32-bit value. */
const STATE_INCREMENT = 0x9e3779b9;

/** The 32-bit MurmurHash3 finaliser: each bit of value changes about half of the result's bits. */
function mixBits(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}

/**
 * Returns a generator of values in [0, 1) whose sequence depends only on the low 32 bits of seed.
 * seed is hashed first, so consecutive seeds give unrelated sequences.
 */
export function createSeededRandom(seed: number): () => number {
  let state = mixBits(seed);
  return () => {
    state = (state + STATE_INCREMENT) | 0;
    return mixBits(state) / UINT32_RANGE;
  };
}
