import { extractOnlyDraft, extractOutcomes, formatOutcome } from './extractFromMarkup';

const OPTIONS = 'A.红\nB.蓝\nC.绿';

function createQuestions(...optionMarkups) {
  return optionMarkups.map((markup, index) => `${index + 1}. Which?\n${markup}`).join('\n');
}

describe('answers in the stem', () => {
  it.each([
    ['天空是（ B ）色', '天空是（ ）色', 'B'],
    ['天空是（AC）色', '天空是（ ）色', 'AC'],
    ['(B)是天空的颜色', '( )是天空的颜色', 'B'],
    ['The sky is (B).', 'The sky is ( ).', 'B'],
    ['What colour is the sky? (b)', 'What colour is the sky? ( )', 'B'],
    ['天空是_B_色', '天空是____色', 'B'],
    ['天空是（ ）B', '天空是（ ）', 'B'],
    ['天空是（ ）色。 A B', '天空是（ ）色。', 'AB'],
  ])('removes the answer from %j', async (typedStem, stem, outcome) => {
    const draft = await extractOnlyDraft(`1. ${typedStem}`, OPTIONS);
    expect([draft.stem, formatOutcome(draft)]).toEqual([stem, outcome]);
  });

  it.each([
    ['冰是热的。（╳）', '冰是热的。（ ）'],
    ['（错）冰是热的', '（ ）冰是热的'],
    ['冰是热的。（ ）N', '冰是热的。（ ）'],
    ['冰是热的 ×', '冰是热的'],
    ['Ice is hot. False', 'Ice is hot.'],
  ])('removes the truth value from %j', async (typedStem, stem) => {
    expect(await extractOnlyDraft(`1. ${typedStem}`)).toMatchObject({
      type: 'truefalse',
      stem,
      correct: [1],
    });
  });

  it.each([
    'Find f(A)',
    '求 P（A）',
    'A vitamin (C) deficiency causes',
    'Which is in figure (a)',
    'Name a buffer cache (BC)',
    '电流（A）的符号是（ ）',
    '橙子富含维生素C',
    '（ ）A型血最多',
  ])('finds no answer in %j', async (stem) => {
    expect(await extractOnlyDraft(`1. ${stem}`, OPTIONS)).toMatchObject({ stem, correct: [] });
  });

  it('keeps a doubtful letter when a label gives the answer', async () => {
    const stem = 'A vitamin (C) deficiency causes';
    expect(await extractOnlyDraft(`1. ${stem}`, OPTIONS, 'Answer: B')).toMatchObject({
      stem,
      correct: [1],
      needsReview: false,
    });
  });

  it.each([
    ['The sky is (B) at noon', 'Grass is (C) in spring'],
    ['天空是B', '草地是C'],
  ])('accepts %j where the section is answered that way', async (first, second) => {
    expect(await extractOutcomes(`1. ${first}`, OPTIONS, `2. ${second}`, OPTIONS)).toEqual(['B', 'C']);
  });

  it.each([
    `( B ) 1. 天空的颜色\n${OPTIONS}`,
    `B 1. 天空的颜色\n${OPTIONS}`,
    `1. 天空的颜色\n${OPTIONS}   [B]`,
    `1. 天空的颜色\n${OPTIONS}\nB`,
  ])('reads the letter beside the question in %j', async (markup) => {
    expect(await extractOnlyDraft(markup)).toMatchObject({ options: ['红', '蓝', '绿'], correct: [1] });
  });

  it('finds no answer in the last row of a table of truth values', async () => {
    const outcomes = await extractOutcomes(
      '1. Ice is hot. (F)',
      '2. The table is right.',
      '|It rains.|F|',
      '|It snows.|T|',
    );
    expect(outcomes).toEqual(['False', 'missingAnswer']);
  });

  it('joins the blanks of a multiple-choice question', async () => {
    expect(await extractOutcomes('多选题', '1. 天空是（B），草地是（C）', OPTIONS)).toEqual(['BC']);
  });
});

describe('sources that disagree', () => {
  it('takes the first source and lists every value', async () => {
    const draft = await extractOnlyDraft('1. 天空是（ A ）', OPTIONS, '答案：B', 'Answer key', '1.C');
    const answers = [
      { source: 'label', answerText: 'B' },
      { source: 'parentheses', answerText: 'A' },
      { source: 'key', answerText: 'C' },
    ];
    expect(draft).toMatchObject({ correct: [1], reviewReasons: [{ code: 'conflictingAnswers', answers }] });
  });

  it('does not flag sources that agree', async () => {
    expect(await extractOnlyDraft('1. 天空是（ AC ）', OPTIONS, '答案：A、C')).toMatchObject({
      stem: '天空是（ ）',
      needsReview: false,
    });
  });

  it('flags different letters in two blanks', async () => {
    expect(await extractOutcomes('1. 天空是（B），草地是（C）', OPTIONS)).toEqual(['B conflictingAnswers']);
  });
});

describe('marks on options', () => {
  it.each([
    'a. Mars\n*b. Venus',
    'A. Mars\nB. Venus ✓',
    'A. Mars\nB. Venus (correct answer)',
    '|A.|Mars|×|\n|B.|Venus|√|',
  ])('reads and removes the mark in %j', async (markup) => {
    expect(await extractOnlyDraft(createQuestions(markup))).toMatchObject({
      options: ['Mars', 'Venus'],
      correct: [1],
    });
  });

  it('reads a final asterisk that the section uses throughout', async () => {
    expect(await extractOutcomes(createQuestions('A. Mars*\nB. Venus', 'A. Mars\nB. Venus*'))).toEqual([
      'A',
      'B',
    ]);
  });

  it.each(['A. int\nB. char *', '* A. Mars\n* B. Venus'])('finds no mark in %j', async (markup) => {
    expect(await extractOutcomes(createQuestions(markup))).toEqual(['missingAnswer']);
  });
});

describe('formatting', () => {
  const PLAIN = 'A. Mars\nB. Venus';
  const BOLD_A = 'A. <bold>Mars</bold>\nB. Venus';

  it.each(['bold', 'underline', 'highlight', 'color'])('reads options marked with %s', async (kind) => {
    const markup = createQuestions(
      `<${kind}>A. Mars</${kind}>⏎B. Venus`,
      `A. Mars  B. <${kind}>Venus</${kind}>`,
    );
    expect(await extractOutcomes(markup)).toEqual(['A', 'B']);
  });

  it('reads an underlined label', async () => {
    expect(
      await extractOutcomes(
        createQuestions(
          '<underline>A</underline>. Mars\nB. Venus',
          'A. Mars\n<underline>B</underline>. Venus',
        ),
      ),
    ).toEqual(['A', 'B']);
  });

  it.each([
    ['on every option', '<bold>A. Mars⏎B. Venus</bold>'],
    ['on one word', 'A. It is <bold>not</bold> a planet\nB. Venus'],
    ['of another kind', 'A. <color>Mars</color>\nB. Venus'],
  ])('ignores emphasis %s', async (_name, markup) => {
    expect(await extractOutcomes(createQuestions(BOLD_A, BOLD_A, markup))).toEqual([
      'A',
      'A',
      'missingAnswer',
    ]);
  });

  it('ignores emphasis that few questions have', async () => {
    expect(await extractOutcomes(createQuestions(BOLD_A, PLAIN, PLAIN))).toEqual(
      Array(3).fill('missingAnswer'),
    );
  });

  it('ignores emphasis that the answer labels contradict', async () => {
    const labelled = `${BOLD_A}\nAnswer: B`;
    expect(await extractOutcomes(createQuestions(labelled, labelled, BOLD_A))).toEqual([
      'B',
      'B',
      'missingAnswer',
    ]);
  });

  it('flags a letter in the stem that the usual emphasis contradicts', async () => {
    const outcomes = await extractOutcomes(
      createQuestions(BOLD_A, BOLD_A),
      '3. Name the planet at point (B).',
      BOLD_A,
    );
    expect(outcomes[2]).toBe('B conflictingAnswers');
  });
});
