import { extractDrafts, extractOnlyDraft, extractOutcomes, formatOutcome } from './extractFromMarkup';

const OPTIONS = 'A.红\nB.蓝\nC.绿';

describe('an answer before the stem', () => {
  it.each(['( B ) 1. Which is blue?', 'B 1. Which is blue?', '__B__ 1. Which is blue?'])(
    'leaves no slot in the stem of %j',
    async (line) => {
      expect(await extractOnlyDraft(line, OPTIONS)).toMatchObject({ stem: 'Which is blue?', correct: [1] });
    },
  );

  it('is not the number of a statement', async () => {
    const questions = [1, 2].map(
      (number) => `${number}. (1) Cats purr (2) Dogs fly. Which?\n1) first\n2) second`,
    );
    expect(await extractOutcomes(...questions)).toEqual(['missingAnswer', 'missingAnswer']);
  });

  it('flags a different answer inside the stem', async () => {
    expect(await extractOutcomes('( B ) 1.天空是（ A ）色', OPTIONS)).toEqual(['B conflictingAnswers']);
  });

  it.each([
    ['after the number', '1. (3) 天空是什麼色？①紅②綠③藍④黑', '2. (1) 血是什麼色？①紅②綠③藍④黑'],
    ['before the number', '(3) 1. 天空是什麼色？①紅②綠③藍④黑', '(1) 2. 血是什麼色？①紅②綠③藍④黑'],
    ['in the style of the labels', '1. (3) 天空是？(1)紅(2)綠(3)藍', '2. (1) 血是？(1)紅(2)綠(3)藍'],
  ])('reads a digit %s', async (_name, ...lines) => {
    const drafts = await extractDrafts(...lines);
    expect(drafts.map((draft) => `${draft.options[0]} ${formatOutcome(draft)}`)).toEqual(['紅 C', '紅 A']);
  });
});

describe('a letter in a blank', () => {
  it.each([
    ['padded', '血是 A 色。', '血是____色。'],
    ['underlined', '血是<underline>A</underline>色。', '血是____色。'],
    ['underlined between words', 'Blood is <underline>A</underline> here.', 'Blood is ____ here.'],
    ['more widely padded than a term', '缺少 C 的血是  A  色。', '缺少 C 的血是____色。'],
  ])('is the answer when it is %s and the section uses blanks', async (_name, typedStem, stem) => {
    const drafts = await extractDrafts('1.天空是__B__色。', OPTIONS, `2.${typedStem}`, OPTIONS);
    expect(drafts[1]).toMatchObject({ stem, correct: [0], needsReview: false });
  });

  it.each(['把 A 液倒入 B 液', '维生素 C 是（ ）色。', '柠檬是 B 色并含维生素C'])(
    'is not guessed in %j',
    async (stem) => {
      const outcomes = await extractOutcomes(
        '1.天空是 B 色。',
        OPTIONS,
        '2.血是 A 色。',
        OPTIONS,
        `3.${stem}`,
        OPTIONS,
      );
      expect(outcomes).toEqual(['B', 'A', 'missingAnswer']);
    },
  );

  it('is text when no other question has one', async () => {
    expect(await extractOutcomes('1.维生素<underline>C</underline>的颜色', OPTIONS)).toEqual([
      'missingAnswer',
    ]);
  });
});

describe('an answer after a dash', () => {
  it('answers a statement', async () => {
    expect(await extractOnlyDraft('1. Rocks fly. - False')).toMatchObject({
      stem: 'Rocks fly.',
      correct: [1],
    });
  });

  it('marks an option', async () => {
    const draft = await extractOnlyDraft('1. Blood?', 'A. red - Correct Answer', 'B. blue');
    expect(draft).toMatchObject({ options: ['red', 'blue'], correct: [0] });
  });

  it.each(['map.get(key)', 'print(answer)', 'primary - key'])(
    'is not found in the option %j',
    async (text) => {
      const draft = await extractOnlyDraft('1. Which?', `A. ${text}`, 'B. none');
      expect(draft).toMatchObject({ options: [text, 'none'], correct: [] });
    },
  );
});
