import * as fc from 'fast-check';

import { createSeededRandom } from '../createSeededRandom';
import { shuffleItems } from '../shuffleItems';

describe('shuffleItems', () => {
  it('returns a permutation of items', () => {
    fc.assert(
      fc.property(fc.array(fc.integer()), fc.integer(), (items, seed) => {
        expect(shuffleItems(items, createSeededRandom(seed)).sort()).toEqual([...items].sort());
      }),
      { seed: 1 },
    );
  });

  it('does not modify items', () => {
    const items = [1, 2, 3, 4];
    shuffleItems(items, () => 0);
    expect(items).toEqual([1, 2, 3, 4]);
  });

  it('maps the six equally likely draws for three items to six different orders', () => {
    const drawPairs = [0, 0.5, 0.99].flatMap((first) => [0, 0.99].map((second) => [first, second]));
    const orders = drawPairs.map((draws) => shuffleItems(['x', 'y', 'z'], () => draws.shift()).join(''));
    expect(orders.sort()).toEqual(['xyz', 'xzy', 'yxz', 'yzx', 'zxy', 'zyx']);
  });
});
