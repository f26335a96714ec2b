import * as fc from 'fast-check';

import { isAnswerCorrect, mapToDisplayIndexes, mapToOptionIndexes } from '../grading';

const OPTIONS = ['iron', 'tin', 'zinc', 'lead', 'gold', 'neon', 'argon', 'boron'];

const answerArbitrary = fc.integer({ min: 2, max: OPTIONS.length }).chain((optionCount) => {
  const optionIndexes = [...Array(optionCount).keys()];
  return fc.record({
    optionOrder: fc.shuffledSubarray(optionIndexes, { minLength: optionCount }),
    correct: fc.subarray(optionIndexes, { minLength: 1 }),
    otherIndexes: fc.subarray(optionIndexes),
  });
});

/** Finds the texts of optionIndexes among the displayed options and returns the indexes that get stored. */
function chooseByText(optionIndexes, optionOrder) {
  const displayedOptions = optionOrder.map((optionIndex) => OPTIONS[optionIndex]);
  const displayIndexes = optionIndexes.map((optionIndex) => displayedOptions.indexOf(OPTIONS[optionIndex]));
  return mapToOptionIndexes(displayIndexes, optionOrder);
}

describe('mapToOptionIndexes', () => {
  it('returns the stored indexes in ascending order', () => {
    expect(mapToOptionIndexes([0, 1], [2, 0, 3, 1])).toEqual([0, 2]);
  });
});

describe('mapToDisplayIndexes', () => {
  it('returns the display indexes in ascending order', () => {
    expect(mapToDisplayIndexes([1, 2], [2, 0, 3, 1])).toEqual([0, 3]);
  });
});

describe('isAnswerCorrect', () => {
  it('ignores the order of chosen', () => {
    expect(isAnswerCorrect([2, 0], [0, 2])).toBe(true);
  });

  it.each([
    ['a subset', [0]],
    ['a superset', [0, 1, 2]],
    ['a repeated index', [0, 0]],
    ['no choice', []],
  ])('rejects %s', (_, chosen) => {
    expect(isAnswerCorrect(chosen, [0, 2])).toBe(false);
  });

  it('accepts the correct texts under any order', () => {
    fc.assert(
      fc.property(answerArbitrary, ({ optionOrder, correct }) =>
        isAnswerCorrect(chooseByText(correct, optionOrder), correct),
      ),
      { seed: 1 },
    );
  });

  it('rejects any other set of texts under any order', () => {
    fc.assert(
      fc.property(answerArbitrary, ({ optionOrder, correct, otherIndexes }) => {
        fc.pre(otherIndexes.join() !== correct.join());
        return !isAnswerCorrect(chooseByText(otherIndexes, optionOrder), correct);
      }),
      { seed: 1 },
    );
  });
});
