import { extractDrafts, extractOnlyDraft, extractOutcomes, formatOutcome } from './extractFromMarkup';

async function extractOptions(markup) {
  return (await extractOnlyDraft('Q1. Which?', markup)).options;
}

describe('option labels', () => {
  it.each([
    'A．红\nB．蓝',
    'a) 红\nb) 蓝',
    '(A) 红\n(B) 蓝',
    '[A] 红\n[B] 蓝',
    'Ａ、红\nＢ、蓝',
    'A ．红\nB ．蓝',
    'A:红\nB:蓝',
    '• A. 红\n• B. 蓝',
    'A\t红\nB\t蓝',
    'A.\n红\nB.\n蓝',
    'A.红⏎B.蓝',
    'A.红B.蓝',
    'A红 B蓝',
    'A红\nB蓝',
    '1. 红\n2. 蓝',
    '（1）红（2）蓝',
    '①红 ②蓝',
    'i) 红\nii) 蓝',
    '|A.|红|\n|B.|蓝|',
  ])('reads %j', async (markup) => {
    expect(await extractOptions(markup)).toEqual(['红', '蓝']);
  });

  it.each([
    ['in column order', 'A.红  C.绿\nB.蓝  D.黄'],
    ['in columns with a tab after each label', 'A\t红 C\t绿\nB\t蓝 D\t黄'],
    ['out of order', 'A.红\nC.绿\nB.蓝\nD.黄'],
    ['with mistyped labels', 'A.红  B蓝  c.绿  D_黄'],
    ['in table columns', '|a.|红|c.|绿|\n|b.|蓝|d.|黄|'],
  ])('orders options %s', async (_name, markup) => {
    expect(await extractOptions(markup)).toEqual(['红', '蓝', '绿', '黄']);
  });

  it('reads digit options below an answer on the line of the stem', async () => {
    expect(await extractOnlyDraft('Q1. Which is hot? Answer: 2', '1) Mars', '2) Venus')).toMatchObject({
      options: ['Mars', 'Venus'],
      correct: [1],
    });
  });

  it('reads options on the line of the stem', async () => {
    expect(await extractOnlyDraft('1. Which is red? (A) Mars (B) Venus')).toMatchObject({
      stem: 'Which is red?',
      options: ['Mars', 'Venus'],
      correct: [],
    });
  });

  it('reads bulleted options', async () => {
    expect(await extractOptions('• Mars\n• Venus\n• Earth')).toEqual(['Mars', 'Venus', 'Earth']);
  });
});

describe('option text', () => {
  it.each([
    ['A. Ann B. Lee\nB. B. F. Ray\nC. Kim\nD. Tom E. Fox', ['Ann B. Lee', 'B. F. Ray', 'Kim', 'Tom E. Fox']],
    ['A. Vitamin B. B. Vitamin C. C. Iron', ['Vitamin B.', 'Vitamin C.', 'Iron']],
    ['A. 500 B.C. B. 200 B.C. C. 100 A.D.', ['500 B.C.', '200 B.C.', '100 A.D.']],
    ['A、A、B B、B、C C、A、C', ['A、B', 'B、C', 'A、C']],
    ['A、USB  B、VGA  C、PCI  D、IDE、SATA', ['USB', 'VGA', 'PCI', 'IDE、SATA']],
    ['A.TCPB.UDPC.IP', ['TCP', 'UDP', 'IP']],
    ['a) Mars\nb) Venus\nc) a) and b)', ['Mars', 'Venus', 'a) and b)']],
    ['a. a.run();\nb. b.run();', ['a.run();', 'b.run();']],
    ['A.\n2\nB.\n3', ['2', '3']],
    ['A.  Solution: a mixture\nB. Answer: yes', ['Solution: a mixture', 'Answer: yes']],
  ])('keeps what looks like a label in %j', async (markup, expected) => {
    expect(await extractOptions(markup)).toEqual(expected);
  });

  it('keeps line breaks', async () => {
    expect(await extractOptions('A. Up\nDown\nB. Left\nRight')).toEqual(['Up\nDown', 'Left\nRight']);
  });

  it('keeps the wrapped end of the last option', async () => {
    expect(await extractOptions('A. Mars\nB. The planet with\nclouds')).toEqual([
      'Mars',
      'The planet with\nclouds',
    ]);
  });

  it.each(['Diff: 1', 'Your Answer: A', 'View Answer', '@@@', 'Page 2 of 9', 'Read the passage below.'])(
    'keeps %j out of the last option',
    async (line) => {
      expect(await extractOptions(`A. Mars\nB. Venus\n${line}`)).toEqual(['Mars', 'Venus']);
    },
  );

  it('converts references to digit labels', async () => {
    expect(await extractOptions('1. Mars\n2. Venus\n3. Both 1 and 2')).toEqual([
      'Mars',
      'Venus',
      'Both A and B',
    ]);
  });

  it('keeps references to numbered statements', async () => {
    expect(await extractOptions('1. Ice\n2. Fire\n1. Only 1\n2. Only 2\n3. Both 1 and 2')).toEqual([
      'Only 1',
      'Only 2',
      'Both 1 and 2',
    ]);
  });

  it.each(['(a) A only\n(b) A and B', '1. A only\n2. A and B'])(
    'takes the options %j below lettered statements',
    async (markup) => {
      expect(await extractOptions(`A. Ice floats\nB. Fire burns\n${markup}`)).toEqual(['A only', 'A and B']);
    },
  );

  it.each(['维生素A、维生素B、维生素C都能吃。', 'A、B两地不同。', 'Both (a) mass and (b) weight vary.'])(
    'finds no options in %j',
    async (statement) => {
      expect(await extractOutcomes(`1. ${statement}`, 'Answer: True')).toEqual(['True']);
    },
  );
});

describe('irregular options', () => {
  it.each([
    ['a repeated label', 'A. Mars\nB. Venus\nB. Earth'],
    ['a missing first label', 'Mars\nB. Venus\nC. Earth'],
    ['a missing middle label', 'A. Mars\nVenus\nC. Earth'],
    ['no labels', 'Mars\nVenus\nEarth'],
  ])('recovers and flags %s', async (_name, markup) => {
    const draft = await extractOnlyDraft('1. Which is hot?', markup, 'Answer: B');
    expect(draft.options).toEqual(['Mars', 'Venus', 'Earth']);
    expect(formatOutcome(draft)).toBe('B irregularOptions');
  });

  it('keeps the answer on its option when a letter is skipped', async () => {
    const draft = await extractOnlyDraft('1. Which is wet?', 'A. Mars\nB. Venus\nD. Earth', 'Answer: D');
    expect(draft).toMatchObject({ options: ['Mars', 'Venus', '', 'Earth'], correct: [3], needsReview: true });
  });

  it('flags a shorter list above an unlabelled line', async () => {
    const drafts = await extractDrafts(
      '1. Red?\nA. Mars\nB. Venus\nC. Earth',
      '2. Hot?\nA. Mars\nB. Venus\nEarth\nAnswer: B',
    );
    expect(formatOutcome(drafts[1])).toBe('B irregularOptions');
  });

  it('flags more than eight options', async () => {
    const options = [...'ABCDEFGHI'].map((letter, index) => `${letter}. Moon ${index}`);
    expect(await extractOutcomes('1. Which?', ...options, 'Answer: F')).toEqual(['F invalidContent']);
  });

  it('flags options without a stem', async () => {
    expect(await extractOutcomes('1. A. Mars  B. Venus', 'Answer: A')).toEqual(['A invalidContent']);
  });

  it('flags a letter answer without options', async () => {
    const outcomes = await extractOutcomes('1. Which is red?\nAnswer: B', '2. Ice is hot. (F)');
    expect(outcomes[0]).toBe('unusableAnswer invalidContent');
  });

  it.each(['[image]\nA. Mars\nB. Venus', 'A. [image]\nB. Venus', 'A. Mars\nB. Venus\n[image]'])(
    'flags the picture in %j',
    async (markup) => {
      expect(await extractOutcomes('1. Which is shown?', markup, 'Answer: A')).toEqual(['A missingImage']);
    },
  );
});

describe('tables with one question per row', () => {
  it('labels the cells by their column headers', async () => {
    const draft = await extractOnlyDraft('|序号|题目|选项A|选项B|答案|解析|', '|1|天空的颜色|红|蓝|B|散射|');
    expect(draft).toMatchObject({
      stem: '天空的颜色',
      options: ['红', '蓝'],
      correct: [1],
      explanation: '散射',
    });
  });

  it('reads an answer column without a header', async () => {
    expect(await extractOutcomes('|1|Which is hot?⏎A. Mars⏎B. Venus|B|', '|2|Ice is hot.|×|')).toEqual([
      'B',
      'False',
    ]);
  });
});
