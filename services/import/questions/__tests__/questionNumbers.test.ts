import { extractDrafts, extractOnlyDraft, extractOutcomes } from './extractFromMarkup';

const OPTIONS = 'A. Mars\nB. Venus';

async function extractStems(...lines) {
  return (await extractDrafts(...lines)).map((draft) => draft.stem);
}

describe('question numbers', () => {
  it.each([
    '4. ',
    '4、',
    '4) ',
    '４．',
    '4 ．',
    '4\t',
    '（4）',
    'Q.4) ',
    'Q4 ',
    'Question 4\n',
    'QUESTION NO: 4\n',
    'Câu 4: ',
    '第4题 ',
    '[单选]4.',
    '____ 4. ',
    '4.\n',
    '1\n',
    '1 ',
    '1.1 ',
  ])('removes %j from the stem', async (prefix) => {
    expect(await extractStems(`${prefix}Which is red?`, OPTIONS)).toEqual(['Which is red?']);
  });

  it('reads the expected number without punctuation', async () => {
    expect(await extractStems('3.草地是', OPTIONS, '4天空是', OPTIONS)).toEqual(['草地是', '天空是']);
  });

  it('starts a question whose stem begins with digits', async () => {
    expect(await extractStems('1.草地是', OPTIONS, '2.2020年是', OPTIONS)).toEqual(['草地是', '2020年是']);
  });

  it('continues a stem with a decimal number', async () => {
    expect(await extractStems('1.速度变为', '0.8倍的是', OPTIONS)).toEqual(['速度变为\n0.8倍的是']);
  });

  it('keeps questions with repeated, skipped and restarted numbers', async () => {
    const lines = [5, 5, 9, 1].map((number, index) => `${number}. Stem ${index}?\n${OPTIONS}`);
    expect(await extractStems(...lines)).toEqual(['Stem 0?', 'Stem 1?', 'Stem 2?', 'Stem 3?']);
  });

  it.each([
    ['the last option', '1.草地是\nA.绿 B.蓝 2.天空的颜色是\nA.红 B.蓝'],
    ['an answer', '1.草地是\nA.绿 B.蓝\n答案：A 2.天空的颜色是\nA.红 B.蓝'],
    ['the last option, in parentheses', '（1）草地是\nA.绿 B.蓝（2）天空的颜色是\nA.红 B.蓝'],
  ])('splits off a question on the line of %s', async (_name, markup) => {
    expect(await extractStems(markup)).toEqual(['草地是', '天空的颜色是']);
  });

  it('splits statements that share a line', async () => {
    expect(await extractOutcomes('1.冰是热的。（×） 2.火是热的。（√）')).toEqual(['False', 'True']);
  });
});

describe('lists inside a question', () => {
  it.each([
    ['statements in another style', 'Which hold?\n1) Ice floats\n2) Fire burns'],
    ['statements in the same style', 'Which hold?\n1. Ice floats\n2. Fire burns\n3. Rain falls'],
    ['statements above the question', 'Consider:\n(1) ice\n(2) fire\nWhich is cold?'],
    ['Roman statements', 'Which hold?\nI. Ice floats\nII. Fire burns'],
    ['small Roman statements', 'Which hold?\ni. Ice floats\nii. Fire burns'],
    ['numbered lines of code', 'Given:\n11. int n = 1;\n12. n++;\nWhat is n?'],
  ])('keeps %s in the stem', async (_name, stem) => {
    expect(await extractStems(`1. ${stem}`, OPTIONS, '2. Next?', OPTIONS)).toEqual([stem, 'Next?']);
  });

  it('keeps statements in the last question', async () => {
    const stem = 'Which hold?\n1. Ice floats\n2. Fire burns';
    expect(await extractStems(`1. ${stem}`, OPTIONS)).toEqual([stem]);
  });

  it('keeps numbered points in an explanation', async () => {
    const drafts = await extractDrafts(
      '1. Which is red?',
      OPTIONS,
      'Answer: A',
      'Explanation:\n1. Rust.\n2. Dust.',
      '2. Next?',
      OPTIONS,
    );
    expect(drafts.map((draft) => draft.explanation)).toEqual(['1. Rust.\n2. Dust.', null]);
  });

  it('tells digit options from question numbers of the same style', async () => {
    const options = '1. Mars\n2. Venus';
    const lines = [
      `1. Red?\n${options}\nAnswer: 1`,
      `2. Hot?\n${options}\nAnswer: 2`,
      `3. Dry?\n${options}\nAnswer: 1`,
    ];
    expect(await extractOutcomes(...lines)).toEqual(['A', 'B', 'A']);
  });
});

describe('questions without numbers', () => {
  it('starts a question at the text above each list of options', async () => {
    expect(
      await extractStems('Planet quiz', 'Which is red?', OPTIONS, 'The hottest planet', OPTIONS),
    ).toEqual(['Which is red?', 'The hottest planet']);
  });

  it('keeps every line of the stem', async () => {
    const stem = 'One planet has clouds of acid.\nWhich is it?';
    expect(await extractStems('Which is red?', OPTIONS, 'ANSWER: A', stem, OPTIONS)).toEqual([
      'Which is red?',
      stem,
    ]);
  });

  it('keeps a quantity that starts the stem', async () => {
    expect(await extractStems('3 moons orbit which planet?', OPTIONS)).toEqual([
      '3 moons orbit which planet?',
    ]);
  });

  it('reads a stem that starts with its answer', async () => {
    expect(await extractOutcomes('（A）是红色的行星', 'A.火星 B.金星', '（B）是最热的行星', OPTIONS)).toEqual(
      ['A', 'B'],
    );
  });

  it('reads statements with answer labels', async () => {
    expect(await extractOutcomes('Ice is hot.\nAnswer: False', 'Fire is hot.\nAnswer: True')).toEqual([
      'False',
      'True',
    ]);
  });

  it('reads each paragraph of a true/false section', async () => {
    expect(await extractOutcomes('判断题', '冰是热的。（×）', '水是湿的。')).toEqual([
      'False',
      'missingAnswer',
    ]);
  });
});

describe('stems', () => {
  it.each([
    '(5分)天空是？',
    '天空是？(5分)',
    '(单选题, 2分)天空是？',
    '【单选题】天空是？',
    '天空是？ [2 marks]',
  ])('removes the score and the tag of %j', async (stem) => {
    expect(await extractStems(`1. ${stem}`, OPTIONS)).toEqual(['天空是？']);
  });

  it('keeps code as typed', async () => {
    const stem = "What prints?\n    b.run();\n    answer = a;\n    type: 'x'\n    stack[top] = 007;";
    expect(await extractStems(`1. ${stem}`, OPTIONS)).toEqual([stem]);
  });

  it('ignores no-break, ideographic and zero-width spaces', async () => {
    const draft = await extractOnlyDraft(
      '\u200b1.\u00a0Which is red?',
      'A.\u200bMars\u3000B.\u00a0Venus',
      'Answer\u00a0:\u200b A',
    );
    expect(draft).toMatchObject({ stem: 'Which is red?', options: ['Mars', 'Venus'], correct: [0] });
  });

  it('reads labels with decomposed accents', async () => {
    expect(await extractOutcomes(`Câu 1: Sao nào đỏ?\n${OPTIONS}\nĐáp án: A`.normalize('NFD'))).toEqual([
      'A',
    ]);
  });
});

describe('headings', () => {
  it.each([
    '二、多选题',
    '（二）单项选择题（每题2分）',
    '第二章 恒星',
    'Unit II',
    'True or False',
    'PHẦN II. TRẮC NGHIỆM',
    'B. Pilihan Ganda',
    '1.2 Multiple-Choice Questions',
    'Stars and galaxies',
  ])('keeps %j out of the questions', async (heading) => {
    const drafts = await extractDrafts('1. Which is red?', OPTIONS, heading, '1. Which is hot?', OPTIONS);
    expect(drafts).toMatchObject([{ options: ['Mars', 'Venus'] }, { stem: 'Which is hot?' }]);
  });

  it('keeps a title out of the statement above it', async () => {
    expect(await extractStems('1.冰是热的。（×）', '第二份练习', '一、判断题', '1.火是热的。（√）')).toEqual([
      '冰是热的。（ ）',
      '火是热的。（ ）',
    ]);
  });

  it('reads questions below a numbered heading', async () => {
    expect(await extractStems('5．选择题', '（1）草地是', OPTIONS, '（2）天空是', OPTIONS)).toEqual([
      '草地是',
      '天空是',
    ]);
  });

  it('keeps heading words that are a stem', async () => {
    expect(await extractStems('True or False: Ice is hot.', 'Answer: F')).toEqual([
      'True or False: Ice is hot.',
    ]);
  });

  it('keeps heading words that are options', async () => {
    const drafts = await extractDrafts('1. Which is longest?', 'A. Matching\nB. Essay', '2. Next?', OPTIONS);
    expect(drafts[0].options).toEqual(['Matching', 'Essay']);
  });
});
