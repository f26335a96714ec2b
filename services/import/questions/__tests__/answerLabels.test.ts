import { extractDrafts, extractOnlyDraft, extractOutcomes } from './extractFromMarkup';

const OPTIONS = 'A. Mars\nB. Venus\nC. Earth';
const QUESTION = `1. Which is hot?\n${OPTIONS}`;

describe('answer labels', () => {
  it.each([
    'Answer: B',
    'Ans: b',
    'ANS:\tB\tPTS:\t1\tKEY:\tplanets',
    'Ans. (b)',
    'Answer - B',
    'Answer: Option B',
    'Answer: B. Venus',
    'Answer: Venus',
    'The correct answer is B.',
    'View AnswerAnswer: b',
    'Answer:\nB',
    'Answer\nB',
    '|ANSWER:|b|',
    '答案：Ｂ',
    '【答案】B',
    '答案B',
    '正确答案: B(对)',
    '我的答案: A:Mars; 正确答案: B:Venus;',
    'Your Answer: C\nCorrect Answer : B',
    '解析：云层很厚。故选B。',
    'Đáp án: B',
    'Chọn B.',
    'Kunci Jawaban = B',
  ])('reads %j', async (line) => {
    expect(await extractOutcomes(QUESTION, line)).toEqual(['B']);
  });

  it.each([
    'Answer: AC',
    '正确答案 ：A、C',
    'Answer : c, a.',
    'Answer: A and C',
    'Answer: A. Mars, C. Earth',
    'Answer: A. Mars\nC. Earth',
  ])('reads %j as multiple choice', async (line) => {
    expect(await extractOnlyDraft(QUESTION, line)).toMatchObject({
      type: 'multiple',
      correct: [0, 2],
      needsReview: false,
    });
  });

  it.each([`${QUESTION} 答案：B`, `${QUESTION}\tAns. B`, `1. Which is hot? Answer: B\n${OPTIONS}`])(
    'removes the label from the line in %j',
    async (markup) => {
      expect(await extractOnlyDraft(markup)).toMatchObject({
        stem: 'Which is hot?',
        options: ['Mars', 'Venus', 'Earth'],
        correct: [1],
      });
    },
  );

  it.each([
    'E',
    '2',
    'A or B',
    'A. Venus',
    'A(错)',
    'A is wrong, so B',
    'A错误，B正确',
    'BAC',
    'Pluto',
    'True',
  ])('flags the answer %j', async (answerText) => {
    expect(await extractOnlyDraft(QUESTION, `Answer: ${answerText}`)).toMatchObject({
      type: 'single',
      correct: [],
      reviewReasons: [{ code: 'unusableAnswer', answerText }],
    });
  });

  it.each(['', 'Answer:', 'Your Answer: C', 'Incorrect answer: A', '错误答案：A'])(
    'finds no answer in %j',
    async (line) => {
      expect(await extractOnlyDraft(QUESTION, line)).toMatchObject({
        type: 'single',
        correct: [],
        reviewReasons: [{ code: 'missingAnswer' }],
      });
    },
  );

  it('reads a digit answer for digit labels', async () => {
    expect(await extractOutcomes('Q1. Which is hot?\n1. Mars\n2. Venus', 'Correct Answer : 2')).toEqual([
      'B',
    ]);
  });

  it('flags a letter answer for digit labels', async () => {
    expect(await extractOutcomes('Q1. Which is hot?\n1. Mars\n2. Venus', 'Answer: B')).toEqual([
      'B irregularOptions',
    ]);
  });

  it('keeps the word "answer" in an instruction', async () => {
    expect(await extractOnlyDraft('1. Choose the correct answer: A. Mars B. Venus')).toMatchObject({
      stem: 'Choose the correct answer:',
      correct: [],
    });
  });
});

describe('true/false questions', () => {
  it.each([
    ['对', '错'],
    ['正确', '错误'],
    ['√', '×'],
    ['T', 'F'],
    ['Y', 'N'],
    ['TRUE', 'False'],
    ['Đúng', 'Sai'],
    ['Benar', 'Salah'],
  ])('reads %s and %s', async (trueWord, falseWord) => {
    expect(
      await extractOutcomes(`1. Fire is hot.\nAnswer: ${trueWord}`, `2. Ice is hot.\nAnswer: ${falseWord}`),
    ).toEqual(['True', 'False']);
  });

  it.each([
    'A.正确\nB.错误\n答案：B',
    'a) False\nb) True\nAnswer: a',
    'A. False\nB. True\nAnswer: F',
    'True\nFalse\nAnswer: False',
    'True / False\nAnswer: False',
  ])('normalizes the options of %j', async (markup) => {
    expect(await extractOnlyDraft('1. Ice is hot.', markup)).toMatchObject({
      type: 'truefalse',
      stem: 'Ice is hot.',
      options: ['True', 'False'],
      correct: [1],
    });
  });

  it('flags an answer that is both true and false', async () => {
    expect(await extractOutcomes('1. Ice is hot.\nA. True\nB. False\nAnswer: AB')).toEqual([
      'unusableAnswer',
    ]);
  });
});

describe('explanations', () => {
  it.each([
    'Answer: B\nExplanation: Clouds.',
    'Answer: B\nReason: Clouds.',
    '解析：Clouds.\n答案：B',
    '答案:B\n答案说明:Clouds.',
    '【答案】B【解析】Clouds.',
    'Answer: B\nExplanation\nClouds.',
    'Answer: B. Clouds.',
    'ANS: B\nClouds.\nPTS: 1',
  ])('reads %j', async (markup) => {
    expect(await extractOnlyDraft(QUESTION, markup)).toMatchObject({
      correct: [1],
      explanation: 'Clouds.',
      needsReview: false,
    });
  });

  it('keeps comments on each option in the explanation', async () => {
    const explanation = 'Compare them.\nA. Too far.\nB. Near the sun.';
    const drafts = await extractDrafts(QUESTION, 'Answer: B\nExplanation:', explanation, '2. Next?', OPTIONS);
    expect(drafts.map((draft) => draft.explanation)).toEqual([explanation, null]);
  });

  it('keeps a reason above the options in the stem', async () => {
    const stem = 'Assertion (A): Ice floats.\nReason: It is light.';
    expect(await extractOnlyDraft(`1. ${stem}`, OPTIONS)).toMatchObject({
      stem,
      correct: [],
      explanation: null,
    });
  });
});
