import * as fc from 'fast-check';

import { MAX_QUESTION_COUNT } from '@/constants/limits';
import { validateQuestion } from '@/utils/validateQuestion';

import { extractQuestions } from '../extractQuestions';
import { createParagraphs, extractDrafts, extractFromMarkup, formatOutcome } from './extractFromMarkup';

const SEED = 20_240_611;

function createBank(questionCount) {
  return Array.from({ length: questionCount }, (_, index) => `${index + 1}. Red?\nA. Mars B. Venus`).join(
    '\n',
  );
}

async function recordFractions(markup) {
  const fractions = [];
  const outcome = await extractQuestions(createParagraphs(markup), async (fraction) => {
    fractions.push(fraction);
  }).catch((error) => error);
  return { fractions, outcome };
}

describe('import errors', () => {
  it.each(['', 'A letter to a friend.', '1. Introduction\n2. Methods', 'Essay\n1. Describe Mars.'])(
    'finds no questions in %j',
    async (markup) => {
      await expect(extractFromMarkup(markup)).rejects.toMatchObject({ code: 'noQuestions' });
    },
  );

  it('refuses too many questions in the first half of the work', async () => {
    const { fractions, outcome } = await recordFractions(createBank(MAX_QUESTION_COUNT + 1));
    expect(outcome.code).toBe('tooManyQuestions');
    expect(fractions.at(-1)).toBeLessThan(0.5);
  });
});

describe('checkpoints', () => {
  it('reports fractions that rise from 0 to 1', async () => {
    const section = `${createBank(150)}\nAnswers: 1.A 2.B 3.A`;
    const { fractions } = await recordFractions(`${section}\n${section}`);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it('stops at the checkpoint that rejects', async () => {
    const error = new Error('cancelled');
    const checkpoint = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(error);
    await expect(extractQuestions(createParagraphs(createBank(300)), checkpoint)).rejects.toBe(error);
    expect(checkpoint).toHaveBeenCalledTimes(2);
  });
});

describe('properties', () => {
  it('reads every combination of number, label, separator and answer source', async () => {
    const layout = fc.record({
      number: fc.constantFrom('#. ', '#、', '#) ', 'Q#. ', '（#）', '第#题 ', '#\t'),
      label: fc.constantFrom('#. ', '#、', '#) ', '(#) ', '#．'),
      separator: fc.constantFrom('\n', '⏎', '\n\n', '\t', ' '),
      source: fc.constantFrom('label', 'parentheses', 'bareLetter', 'key', 'formatting'),
      answers: fc.array(fc.constantFrom('A', 'B', 'D', 'AC', 'BCD'), { minLength: 2, maxLength: 6 }),
    });
    const options = ['Mars', '金星', '3.5 km', 'Sao Kim'];
    const property = fc.asyncProperty(layout, async ({ number, label, separator, source, answers }) => {
      const lines = answers.map((answer, index) => {
        const slot = { parentheses: `（ ${answer} ）`, bareLetter: `（ ）${answer}` }[source] ?? '（ ）';
        const optionLines = options.map((text, optionIndex) => {
          const letter = 'ABCD'[optionIndex];
          const isMarked = source === 'formatting' && answer.includes(letter);
          return label.replace('#', letter) + (isMarked ? `<bold>${text}</bold>` : text);
        });
        const answerLine = source === 'label' ? `\nAnswer: ${answer}` : '';
        return `${number.replace('#', index + 1)}最热的是${slot}${separator}${optionLines.join(separator)}${answerLine}`;
      });
      if (source === 'key')
        lines.push('Answer key', answers.map((answer, index) => `${index + 1}.${answer}`).join(separator));

      const drafts = await extractDrafts(...lines);
      expect(drafts.map(formatOutcome)).toEqual(answers);
      expect(drafts).toMatchObject(answers.map(() => ({ stem: '最热的是（ ）', options })));
    });
    await fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  it('flags every invalid draft of any sequence of lines', async () => {
    const line = fc.constantFrom(
      ...['1.', '1. Red?', '2. Hot (B)', '(1) x', '2', '3. Ice (×)', 'text', '', '[image]', 'True'],
      ...['A. Mars', 'B.', 'B. False', 'A. True', 'C. x D. y', '*b) z', 'A', '|1|2|3|', '|A|B|C|'],
      ...['Answer:', 'Answer: AB', 'Answer: F', 'Reason: x', 'Answer key', '1.A 2.√', 'Essay', 'Unit 2'],
    );
    const property = fc.asyncProperty(fc.array(line, { maxLength: 16, size: 'max' }), async (lines) => {
      for (const draft of await extractDrafts('9. First?\nA. x\nB. y\nAnswer: A\nUnit 1', ...lines)) {
        expect(draft.needsReview).toBe(draft.reviewReasons.length > 0);
        expect(draft.needsReview || validateQuestion(draft).length === 0).toBe(true);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: 1000 });
  });
});
