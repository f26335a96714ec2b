import * as fc from 'fast-check';

import { createOptionOrder } from '../createOptionOrder';
import { createSeededRandom } from '../createSeededRandom';

const METALS = ['iron', 'tin', 'zinc', 'lead', 'gold', 'copper'];
/** The chi-square value that 23 degrees of freedom exceed with probability 0.001. */
const CHI_SQUARE_BOUND = 49.73;

function createOrder(options, getRandomValue, fields = {}) {
  const question = { type: 'single', stem: 'Which is a metal?', options, explanation: null, ...fields };
  return createOptionOrder(question, getRandomValue);
}

/** Returns the chi-square statistic of 12,000 orders of four options against 24 equally likely orders. */
function measureChiSquare(getRandomSource) {
  const expectedCount = 500;
  const countByOrder = new Map();
  for (let sampleIndex = 0; sampleIndex < 24 * expectedCount; sampleIndex++) {
    const key = createOrder(METALS.slice(0, 4), getRandomSource(sampleIndex)).join();
    countByOrder.set(key, (countByOrder.get(key) ?? 0) + 1);
  }
  expect(countByOrder.size).toBe(24);
  return [...countByOrder.values()].reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
}

describe('createOptionOrder', () => {
  it('returns a permutation of the option indexes for any text', () => {
    const fragments = [
      'A',
      'b',
      'Ｃ',
      '2',
      ' ',
      ', ',
      '(',
      ')',
      ' and ',
      'option ',
      'None',
      '以上',
      '都对',
      'tin',
    ];
    const textArbitrary = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 5 });
    const optionsArbitrary = fc.array(textArbitrary, { minLength: 2, maxLength: 8 });
    const fieldsArbitrary = fc.record({ stem: textArbitrary, explanation: fc.option(textArbitrary) });
    fc.assert(
      fc.property(optionsArbitrary, fieldsArbitrary, fc.integer(), (options, fields, seed) => {
        expect(createOrder(options, createSeededRandom(seed), fields).sort()).toEqual([...options.keys()]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('never moves a pinned option', () => {
    const pinnedArbitrary = fc.shuffledSubarray(['All of the above', '以上都不对'], { minLength: 1 });
    fc.assert(
      fc.property(
        fc.subarray(METALS, { minLength: 2 }),
        pinnedArbitrary,
        fc.integer(),
        (metals, pinned, seed) => {
          const options = [...metals, ...pinned];
          const displayedOptions = createOrder(options, createSeededRandom(seed)).map(
            (index) => options[index],
          );
          expect(displayedOptions.slice(metals.length)).toEqual(pinned);
        },
      ),
      { seed: 1 },
    );
  });

  it('shuffles the options before a pinned option', () => {
    expect(createOrder(['iron', 'tin', 'zinc', 'All of the above'], () => 0)).toEqual([1, 2, 0, 3]);
  });

  it('returns the identity order for a locked question', () => {
    expect(createOrder(['iron', 'tin', 'Both A and B', 'zinc'], () => 0)).toEqual([0, 1, 2, 3]);
  });

  it('keeps True before False', () => {
    expect(createOrder(['True', 'False'], () => 0, { type: 'truefalse' })).toEqual([0, 1]);
  });

  it('draws all 24 orders of four options uniformly over consecutive seeds', () => {
    expect(measureChiSquare(createSeededRandom)).toBeLessThan(CHI_SQUARE_BOUND);
  });

  it('draws all 24 orders of four options uniformly from one seed', () => {
    const getRandomValue = createSeededRandom(7);
    expect(measureChiSquare(() => getRandomValue)).toBeLessThan(CHI_SQUARE_BOUND);
  });
});
