import * as fc from 'fast-check';

import { OPTION_LETTERS } from '@/constants/question';

import { remapExplanation } from '../remapExplanation';

/** Stored A, B, C and D are displayed as D, C, A and B. */
const OPTION_ORDER = [2, 3, 1, 0];
const IDENTITY_ORDER = [0, 1, 2, 3];

describe('remapExplanation', () => {
  it.each([
    ['See option B.', 'See option C.'],
    ['the answer is B', 'the answer is C'],
    ['B is correct', 'C is correct'],
    ['A is the best answer because it floats.', 'D is the best answer because it floats.'],
    ['Correct answer: (A)', 'Correct answer: (D)'],
    ['Choice A describes rust.', 'Choice D describes rust.'],
    ['故选B', '故选C'],
    ['B项', 'C项'],
    ['A正确，B错误', 'D正确，C错误'],
    ['A正确B错误', 'D正确C错误'],
    ['【答案】A', '【答案】D'],
    ['選項B不符合題意，故選A。', '選項C不符合題意，故選D。'],
    ['Đáp án đúng là B. A sai vì sắt nặng.', 'Đáp án đúng là C. D sai vì sắt nặng.'],
    ['Jawaban yang benar adalah B.', 'Jawaban yang benar adalah C.'],
  ])('rewrites the reference in %j', (explanation, expected) => {
    expect(remapExplanation(explanation, OPTION_ORDER)).toBe(expected);
  });

  it.each([
    ['option (b)', 'option (c)'],
    ['The answer is a.', 'The answer is d.'],
    ['故选Ｂ。', '故选Ｃ。'],
    ['ﬁne… ①，故选（B）', 'ﬁne… ①，故选（C）'],
  ])('keeps the case, width and other characters of %j', (explanation, expected) => {
    expect(remapExplanation(explanation, OPTION_ORDER)).toBe(expected);
  });

  it.each([
    ['A cell divides, so A is correct.', 'A cell divides, so D is correct.'],
    ['The answer is a metal, so choose B.', 'The answer is a metal, so choose C.'],
    ['Option C uses C++ and vitamin E.', 'Option A uses C++ and vitamin E.'],
  ])('leaves the letters that are not labels in %j', (explanation, expected) => {
    expect(remapExplanation(explanation, OPTION_ORDER)).toBe(expected);
  });

  it.each([
    ['选项A、C', '选项A、D'],
    ['答案为AC', '答案为AD'],
    ['故本题选ABD', '故本题选BCD'],
    ['B and C are wrong.', 'A and C are wrong.'],
    ['Options A, B, and C rust.', 'Options A, C, and D rust.'],
    ['A and B are right and C and D are wrong.', 'C and D are right and A and B are wrong.'],
    ['故选D，A、B错误', '故选B，C、D错误'],
  ])('sorts the list in %j', (explanation, expected) => {
    expect(remapExplanation(explanation, OPTION_ORDER)).toBe(expected);
  });

  it.each([
    ['Options A and C are hard and soft respectively.', 'Options D and A are hard and soft respectively.'],
    ['Options A and C are a gas and a solid.', 'Options D and A are a gas and a solid.'],
    ['选项A、C分别是铁，锡', '选项D、A分别是铁，锡'],
    ['The answer is A and C is wrong.', 'The answer is D and A is wrong.'],
    ['故选A，B错误', '故选D，C错误'],
  ])('keeps the sequence of letters in %j', (explanation, expected) => {
    expect(remapExplanation(explanation, OPTION_ORDER)).toBe(expected);
  });

  it.each([
    ['A: hard. B: soft. C: dull. D: dense.', 'D: hard. C: soft. A: dull. B: dense.'],
    ['B is correct.\nA) hard\nC) dull\nD) dense', 'C is correct.\nD) hard\nA) dull\nB) dense'],
  ])('relabels the remark on each option in %j', (explanation, expected) => {
    expect(remapExplanation(explanation, OPTION_ORDER)).toBe(expected);
  });

  it('returns an explanation that locks its question unchanged', () => {
    expect(remapExplanation('Option B has vitamin C.', OPTION_ORDER)).toBe('Option B has vitamin C.');
  });

  it('returns any explanation unchanged under the identity order', () => {
    const fragments = [
      'Options C and A. ',
      'B and D are wrong. ',
      '故选',
      '选项',
      'A',
      'Ｂ',
      'c',
      '、',
      '。',
    ];
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...fragments), maxLength: 5 }), (explanation) => {
        expect(remapExplanation(explanation, IDENTITY_ORDER)).toBe(explanation);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('names the same option texts under any order', () => {
    const options = ['iron', 'tin', 'zinc', 'lead'];
    const getCitedOptions = (explanation, labelledOptions) =>
      explanation
        .match(/[A-D]/g)
        .map((letter) => labelledOptions[OPTION_LETTERS.indexOf(letter)])
        .sort();
    fc.assert(
      fc.property(
        fc.constantFrom(
          'the answer is #.',
          'so # are wrong',
          '故选#',
          '#项错误',
          'chọn #',
          'pilihan # salah',
        ),
        fc.shuffledSubarray([...'ABCD'], { minLength: 1 }),
        fc.shuffledSubarray(IDENTITY_ORDER, { minLength: 4 }),
        (template, letters, optionOrder) => {
          const explanation = template.replace('#', letters.join(', '));
          const displayedOptions = optionOrder.map((optionIndex) => options[optionIndex]);
          expect(getCitedOptions(remapExplanation(explanation, optionOrder), displayedOptions)).toEqual(
            getCitedOptions(explanation, options),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
