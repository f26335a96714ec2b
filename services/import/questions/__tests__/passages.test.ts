import { extractFromMarkup } from './extractFromMarkup';

const OPTIONS = 'A. red\nB. blue';
const FIRST = `1. Sky? (B)\n${OPTIONS}`;
const SECOND = `2. Roof? (A)\n${OPTIONS}`;
const PROSE = 'The town lies by a river, and every roof in it is red. '.repeat(3).trim();

describe('text that several questions share', () => {
  it.each([
    ['below options', FIRST, 'Read the passage.\nRoofs are red.'],
    ['below an answer', `${FIRST}\nAnswer: B`, 'Questions 2-3 refer to the map.'],
    ['in Chinese', `${FIRST}\n答案：B`, '看地图，完成2～3题。\n屋顶是红的。'],
    ['with numbered lines', `${FIRST}\nAnswer: B`, 'Read the text.\n(1) It is old.\n(2) It is red.'],
    ['that is an instruction', `${FIRST}\nAnswer: B`, 'Choose the best answer for each question.'],
    ['without an introduction', FIRST, PROSE],
    ['in quotation marks', FIRST, `“${PROSE}”`],
    ['below metadata', `${FIRST}\nDiff: 1`, PROSE],
    ['that adjoins only the next question', `${FIRST}\nAnswer: B\n`, PROSE],
    ['below a heading', `${FIRST}\nUnit 2`, PROSE],
  ])('lists a passage %s', async (_name, above, passage) => {
    const { questions, excludedItems } = await extractFromMarkup(above, passage, SECOND);
    expect(questions).toMatchObject([{ options: ['red', 'blue'], explanation: null }, { correct: [0] }]);
    expect(excludedItems).toEqual([{ stem: passage, modelAnswer: null }]);
  });

  it('ends an explanation at a passage that the next stem cites', async () => {
    const { questions } = await extractFromMarkup(
      FIRST,
      'Explanation: Light.',
      '',
      PROSE,
      '',
      '2. What is red in the passage?',
      OPTIONS,
    );
    expect(questions[0].explanation).toBe('Light.');
  });

  it('ends a statement at a reference to other questions', async () => {
    const { questions } = await extractFromMarkup(
      '1. Ice is hot. (F)',
      'Use the map for questions 2 to 4.',
      SECOND,
    );
    expect(questions[0]).toMatchObject({ stem: 'Ice is hot. ( )', correct: [1] });
  });

  it('keeps the second paragraph of an explanation', async () => {
    const { questions } = await extractFromMarkup(FIRST, 'Explanation: Light.', '', PROSE, '', SECOND);
    expect(questions[0].explanation).toBe(`Light.\n${PROSE}`);
  });

  it('keeps a passage inside its own question', async () => {
    const { questions } = await extractFromMarkup('1. Look.', 'Read the passage.', PROSE, OPTIONS, SECOND);
    expect(questions[0].stem).toBe(`Look.\nRead the passage.\n${PROSE}`);
  });

  it('keeps the wrapped end of an option', async () => {
    const { questions } = await extractFromMarkup('1. What next?\nA. Run\nB. Sit and\nread the text', SECOND);
    expect(questions[0].options[1]).toBe('Sit and\nread the text');
  });

  it('does not list a title', async () => {
    expect((await extractFromMarkup('Colours around us', FIRST)).excludedItems).toEqual([]);
  });
});
