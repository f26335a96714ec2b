import { extractDrafts, extractFromMarkup, extractOutcomes } from './extractFromMarkup';

function createQuestions(...numbers) {
  return numbers.map((number) => `${number}. Which?\nA. Mars\nB. Venus\nC. Earth`).join('\n');
}

const PAPER = createQuestions(1, 2);

describe('key layouts', () => {
  it('reads letters and truth values', async () => {
    expect(await extractOutcomes(PAPER, '3. Fire is hot.', 'Answer key', '1.B 2.AC 3.√')).toEqual([
      'B',
      'AC',
      'True',
    ]);
  });

  it.each([
    '答案：1、B2、A3、C',
    'Answers\n(1) B (2) A (3) C',
    '参考答案\n1-3 BAC',
    '参考答案\n1~3：B A C',
    'Answers: 1-b, 2-a,\n3-c',
    'Key\nQ1: B\nQ2: A\nQ3: C',
    '1.B 2.A 3.C',
    '1. B\n2. A\n3. C',
    '|题号|1|2|3|\n|答案|B|A|C|',
    'ĐÁP ÁN\n|1B|2A|3C|',
    'Kunci Jawaban\n|1|B|3|C|\n|2|A|||',
    'Answer key\n1 2 3\nB A C',
    'Answers\nB\nA\nC',
    'Answer Section\n1. ANS: B PTS: 1\n2. ANS: A PTS: 1\n3. ANS: C PTS: 1',
  ])('reads %j', async (key) => {
    expect(await extractOutcomes(createQuestions(1, 2, 3), key)).toEqual(['B', 'A', 'C']);
  });

  it.each([
    '参考答案\n1、参考答案：B\n解析：Clouds.\n2、参考答案：A\n解析：Rust.',
    '答案及解析\n1.B【解析】Clouds.\n2.A【解析】Rust.',
    'Answers and explanations\n1. B. Clouds.\n2. (a) Rust.',
    'Answer key\n1.B 2.A\nSolutions\n1. B. Clouds.\n2. A. Rust.',
  ])('reads the explanations of %j', async (key) => {
    expect(await extractDrafts(PAPER, key)).toMatchObject([
      { correct: [1], explanation: 'Clouds.', needsReview: false },
      { correct: [0], explanation: 'Rust.', needsReview: false },
    ]);
  });

  it('reads digits for options with digit labels', async () => {
    expect(
      await extractOutcomes(
        '1. Red?\n(1) Mars (2) Venus',
        '2. Hot?\n(1) Mars (2) Venus',
        'Answer key',
        '1. (1) 2. (2)',
      ),
    ).toEqual(['A', 'B']);
  });

  it('does not shift the answers after an empty cell', async () => {
    expect(await extractOutcomes(createQuestions(1, 2, 3), '|1|2|3|', '|B||C|')).toEqual([
      'B',
      'missingAnswer',
      'C',
    ]);
  });

  it('flags a range with too few answers', async () => {
    expect(await extractOutcomes(createQuestions(1, 2, 3), 'Answer key', '1-3 BA')).toEqual(
      Array(3).fill('unmatchedKey'),
    );
  });
});

describe('matching keys to sections', () => {
  it('applies each key to the section above it', async () => {
    expect(
      await extractOutcomes('Unit 1', PAPER, 'Answers: 1.A 2.B', 'Unit 2', PAPER, 'Answers: 1.C 2.A'),
    ).toEqual(['A', 'B', 'C', 'A']);
  });

  it('applies the parts of a final key in order', async () => {
    const key = 'Answer key\nPaper 1\n1.A 2.B\nPaper 2\n1.C 2.A';
    expect(await extractOutcomes('Paper 1', PAPER, 'Paper 2', PAPER, key)).toEqual(['A', 'B', 'C', 'A']);
  });

  it('applies a key to the paper that it names', async () => {
    expect(await extractOutcomes('Paper 1', PAPER, 'Paper 2', PAPER, 'Answer key\nPaper 1\n1.A 2.B')).toEqual(
      ['A', 'B', 'missingAnswer', 'missingAnswer'],
    );
  });

  it('skips a section that has its own answers', async () => {
    const answered = '1. Red? (A)\nA. Mars\nB. Venus\n2. Hot? (B)\nA. Mars\nB. Venus';
    expect(await extractOutcomes(answered, 'Unit 2', PAPER, 'Answer key\n1.C 2.C')).toEqual([
      'A',
      'B',
      'C',
      'C',
    ]);
  });

  it('skips a fill-in section', async () => {
    const sections = [
      '一、单选题',
      PAPER,
      '二、填空题\n1.天是__色。\n2.草是__色。',
      '三、判断题\n1.冰是热的。\n2.火是热的。',
    ];
    expect(await extractOutcomes(...sections, '参考答案\n一、1.B 2.A\n三、1.× 2.√')).toEqual([
      'B',
      'A',
      'False',
      'True',
    ]);
  });

  it('gives an essay its model answer', async () => {
    const { excludedItems } = await extractFromMarkup(
      PAPER,
      'Essay\n1. Describe Mars.',
      'Answer key\n1.A 2.B\nEssay\n1. It is red.',
    );
    expect(excludedItems).toEqual([{ stem: 'Describe Mars.', modelAnswer: 'It is red.' }]);
  });

  it('matches by number across a gap', async () => {
    expect(await extractOutcomes(createQuestions(1, 3), 'Answer key\n1.A 2.B 3.C')).toEqual(['A', 'C']);
  });

  it('flags questions that share a number', async () => {
    expect(await extractOutcomes(createQuestions(1, 2, 2), 'Answer key\n1.A 2.B')).toEqual([
      'A',
      'unmatchedKey',
      'unmatchedKey',
    ]);
  });

  it.each([
    ['fits both papers', '1.A 2.B'],
    ['lists the papers in another order', 'Paper 2\n1.A 2.B\nPaper 1\n1.C 2.A'],
    ['is longer than either paper', '1.A 2.B 3.C 4.A 5.B'],
  ])('flags every question when the key %s', async (_name, key) => {
    expect(await extractOutcomes('Paper 1', PAPER, 'Paper 2', PAPER, 'Answer key', key)).toEqual(
      Array(4).fill('unmatchedKey'),
    );
  });
});

describe('a run of answers on the line of its heading', () => {
  const BANK =
    '一、单选\n1.天\nA.红 B.蓝\n2.血\nA.红 B.蓝\n3.草\nA.红 B.绿\n二、判断\n1.冰热\n2.火热\n参考答案';

  it.each(['一、BAB\n二、×√', '单选题：B A B\n判断题：× √'])('matches %j by position', async (key) => {
    expect(await extractOutcomes(BANK, key)).toEqual(['B', 'A', 'B', 'False', 'True']);
  });

  it('flags the section whose count differs', async () => {
    const outcomes = await extractOutcomes(BANK, '一、BABA\n二、×√');
    expect(outcomes).toEqual(['unmatchedKey', 'unmatchedKey', 'unmatchedKey', 'False', 'True']);
  });
});
