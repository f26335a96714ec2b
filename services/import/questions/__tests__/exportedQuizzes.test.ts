import { extractDrafts, extractOnlyDraft } from './extractFromMarkup';

const BODY = 'a. Mars\nb. Venus\nAnswer: a';

describe('quizzes exported from other software', () => {
  it.each(['Correct\nMark 1.00 out of 1.00', 'Not answered\nMarked out of 2.00', '0 / 1 pts'])(
    'removes the grade %j',
    async (grade) => {
      expect((await extractOnlyDraft('Question 1', grade, 'Which is red?', BODY)).stem).toBe('Which is red?');
    },
  );

  it('reads NO.2 as a question number', async () => {
    const drafts = await extractDrafts('NO.1 Which is red?', BODY, 'NO.2 Which is cold?', BODY);
    expect(drafts.map((draft) => draft.stem)).toEqual(['Which is red?', 'Which is cold?']);
  });

  it('keeps No. 2 at the start of a numbered stem', async () => {
    expect((await extractOnlyDraft('1.', 'No. 2 from the sun is?', BODY)).stem).toBe(
      'No. 2 from the sun is?',
    );
  });

  it.each([
    'Q1. Sky\nOption A: red\nOption B: blue\nCorrect option: B',
    'Q1. Sky\nOption 1: red\nOption 2: blue\nAnswer: Option 2',
    '题目：Sky\n选项A：red\n选项B：blue\n答案：B',
  ])('reads option labels that start with a word in %j', async (markup) => {
    expect(await extractOnlyDraft(markup)).toMatchObject({
      stem: 'Sky',
      options: ['red', 'blue'],
      correct: [1],
      needsReview: false,
    });
  });

  it('keeps the labelled first line of a stem without a number', async () => {
    expect((await extractOnlyDraft('Question: Look up', 'Which is red?', BODY)).stem).toBe(
      'Look up\nWhich is red?',
    );
  });
});
