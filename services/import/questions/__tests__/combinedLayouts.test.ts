import { extractDrafts, extractOnlyDraft, extractOutcomes } from './extractFromMarkup';

const FIRST = '1. Sky?\nA. red\nB. blue';
const EXPLAINED = `${FIRST}\nAnswer: B\nExplanation: Light.`;

describe('question boundaries', () => {
  it.each([
    [
      'a stem that starts with a digit, below a heading',
      '判断题\n1.7是质数。\n2.冰是热的。（×）',
      ['7是质数。', '冰是热的。（ ）'],
    ],
    [
      'a stem that starts with a digit, below a score',
      '1.冰是热的。（×）(5分)\n2.7是质数。',
      ['冰是热的。（ ）', '7是质数。'],
    ],
    [
      'a number that resembles an outline number',
      `${FIRST}\n2.7 is prime.\nAnswer: T`,
      ['Sky?', '7 is prime.'],
    ],
    ['a skipped number below an explanation', `${EXPLAINED}\n3. Ice is hot.`, ['Sky?', 'Ice is hot.']],
    [
      'a missing dot above statements',
      `${FIRST}\n2 Which hold\n1) x\n2) y\nA. both\nB. none`,
      ['Sky?', 'Which hold\n1) x\n2) y'],
    ],
    [
      'numbers on their own lines below a key',
      `${FIRST}\nAnswers\n1.B\nTrue or False\n1\nIce is hot.\n2\nFire is hot.`,
      ['Sky?', 'Ice is hot.', 'Fire is hot.'],
    ],
    ['a stem that starts with a letter', '1.\nA、B两地相距（ ）\nA.10\nB.20', ['A、B两地相距（ ）']],
    [
      'a wrapped first stem without a number',
      'The colour of the sky\nis what?\nA. red\nB. blue',
      ['The colour of the sky\nis what?'],
    ],
    [
      'colon labels on the line of the stem',
      '1.天是（ ） A:红 B:蓝 C:绿 D:黑\n2.3加2是（ ） A:4 B:5 C:6 D:7',
      ['天是（ ）', '3加2是（ ）'],
    ],
  ])('reads %s', async (_name, markup, expected) => {
    expect((await extractDrafts(markup)).map((draft) => draft.stem)).toEqual(expected);
  });
});

describe('option boundaries', () => {
  it.each([
    ['bare labels in columns', 'A 红   C 绿\nB 蓝   D 黑', ['红', '蓝', '绿', '黑']],
    ['articles after tabs', 'A\tA poet\tB\tA cook', ['A poet', 'A cook']],
    ['options after code', 'a.run();\nend();  a. 1  b. 2', ['1', '2']],
    ['a lettered line in an explanation', 'A. x\nB. y\nAnswer: A\nReason: See\nC. Darwin.', ['x', 'y']],
  ])('reads %s', async (_name, markup, expected) => {
    expect((await extractOnlyDraft('1. Which?', markup)).options).toEqual(expected);
  });

  it('flags columns that a mistyped label merges', async () => {
    const outcomes = await extractOutcomes(
      '1.天（B）\nA.红 B.蓝 C.绿 D.黑',
      '2.血（A）\nA.红 C 绿\nB.蓝 D.黑',
    );
    expect(outcomes).toEqual(['B', 'A irregularOptions']);
  });

  it('keeps comments on the options below an answer', async () => {
    const drafts = await extractDrafts(
      FIRST,
      'Answer: B\nLight scatters.\nOption A: rare.\nOption B: usual.',
      '2. Ice is hot.',
    );
    expect(drafts[0].explanation).toBe('Light scatters.\nOption A: rare.\nOption B: usual.');
  });
});

describe('answers', () => {
  it('flags a label with option text that is itself a letter', async () => {
    expect(await extractOutcomes('1. Oldest?\nA. C\nB. Go\nC. Rust\nAnswer: A. C')).toEqual([
      'unusableAnswer',
    ]);
  });

  it.each(['print( b );', 'if ( a ) run();', 'print(a)'])('finds none in the code %j', async (code) => {
    const questions = [1, 2].map((number) => `${number}. Output?\n${code}\nA. 1\nB. 2`);
    expect(await extractOutcomes(...questions)).toEqual(['missingAnswer', 'missingAnswer']);
  });

  it('reads a truth value after a label without a colon', async () => {
    expect(await extractOnlyDraft('1.冰是热的。 答案×')).toMatchObject({ stem: '冰是热的。', correct: [1] });
  });

  it('separates an explanation from a truth word in a key', async () => {
    expect((await extractOnlyDraft('1.冰是热的。\n参考答案\n1. 错 解析：冰是冷的。')).explanation).toBe(
      '冰是冷的。',
    );
  });

  it.each([
    ['on the label or on the text', 'A. x\n<bold>B.</bold> y', 'A. <bold>x</bold>\nB. y'],
    ['on the line below the label', 'A.\nred\nB.\n<bold>blue</bold>', 'A.⏎<bold>red</bold>\nB.⏎blue'],
  ])('reads emphasis %s', async (_name, first, second) => {
    expect(await extractOutcomes('1. Sky?', first, '2. Blood?', second)).toEqual(['B', 'A']);
  });
});
