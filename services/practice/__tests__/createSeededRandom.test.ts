import * as fc from 'fast-check';

import { createSeededRandom } from '../createSeededRandom';

function drawValues(seed, valueCount) {
  return Array.from({ length: valueCount }, createSeededRandom(seed));
}

describe('createSeededRandom', () => {
  it('repeats its sequence for the same seed', () => {
    expect(drawValues(42, 20)).toEqual(drawValues(42, 20));
  });

  it('returns values in [0, 1) for any seed', () => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), (seed) =>
        drawValues(seed, 50).every((value) => value >= 0 && value < 1),
      ),
      { seed: 1 },
    );
  });

  it('shares no value between the sequences of consecutive seeds', () => {
    const values = [0, 1, 2, 3].flatMap((seed) => drawValues(seed, 100));
    expect(new Set(values).size).toBe(400);
  });

  it('spreads the first values of consecutive small seeds evenly', () => {
    const bucketCounts = new Array(10).fill(0);
    for (let seed = 0; seed < 10_000; seed++) bucketCounts[Math.floor(createSeededRandom(seed)() * 10)]++;
    // The standard deviation of a bucket is 30, so this allows four of them.
    expect(bucketCounts.filter((count) => Math.abs(count - 1000) > 120)).toEqual([]);
  });
});
