import { extractFromMarkup } from './extractFromMarkup';

const QUESTION = '1. Which is red? (A)\nA. Mars\nB. Venus';

describe('items that are left out', () => {
  it.each([
    ['a fill-in section', '二、填空题\n1.天空是____色。', '天空是____色。', null],
    [
      'a letter that fills a blank',
      'Completion\n1. Lemons have vitamin __.\nANS: C',
      'Lemons have vitamin __.',
      'C',
    ],
    [
      'an essay section',
      '三、简答题\n1.天为什么蓝？\n答：散射。\n短波更强。',
      '天为什么蓝？',
      '散射。\n短波更强。',
    ],
    ['a free-text answer', '2. Name the red planet.\nAnswer: Mars', 'Name the red planet.', 'Mars'],
    [
      'numbered points in a model answer',
      'Essay\n1. Describe Mars.\nAnswer:\n(1) Red.\n(2) Cold.',
      'Describe Mars.',
      '(1) Red.\n(2) Cold.',
    ],
    [
      'lettered parts of an essay',
      'Essay\n1. Define:\na) mass\nb) weight',
      'Define:\na) mass\nb) weight',
      null,
    ],
    ['a task outside an essay section', '2. Describe Mars.', 'Describe Mars.', null],
    ['numbered instructions', 'Instructions:\n1. Use a pencil.', 'Use a pencil.', null],
    ['a question without a number or options', 'Why is the sky blue?', 'Why is the sky blue?', null],
  ])('lists %s', async (_name, markup, stem, modelAnswer) => {
    const { questions, excludedItems } = await extractFromMarkup(QUESTION, markup);
    expect(questions).toHaveLength(1);
    expect(excludedItems).toEqual([{ stem, modelAnswer }]);
  });

  it('keeps any other item without options as an unanswered true/false card', async () => {
    const { questions } = await extractFromMarkup(QUESTION, '2. Ice is hot.');
    expect(questions[1]).toMatchObject({
      type: 'truefalse',
      correct: [],
      reviewReasons: [{ code: 'missingAnswer' }],
    });
  });

  it('keeps an answered choice question in an essay section', async () => {
    expect(await extractFromMarkup('Essay', QUESTION)).toMatchObject({
      questions: [{ correct: [0] }],
      excludedItems: [],
    });
  });
});
