import { createListLabeler } from '../createListLabeler';
import { formatListNumber } from '../formatListNumber';

describe('formatListNumber', () => {
  it.each([
    [26, 'upperLetter', 'Z'],
    [28, 'lowerLetter', 'bb'],
    [1994, 'upperRoman', 'MCMXCIV'],
    [7, 'decimalZero', '07'],
    [12, 'decimalFullWidth', '１２'],
    [3, 'decimalEnclosedCircle', '③'],
    [21, 'decimalEnclosedCircle', '21'],
    [10, 'chineseCounting', '十'],
    [110, 'chineseCountingThousand', '一百一十'],
    [1005, 'chineseCountingThousand', '一千零五'],
    [2, 'ideographTraditional', '乙'],
    [5, 'none', ''],
    [5, 'hebrew1', '5'],
    [0, 'upperLetter', '0'],
    [2_000_000_000, 'upperLetter', '2000000000'],
  ])('writes %d in %s as %j', (value, numberFormat, expectedText) => {
    expect(formatListNumber(value, numberFormat)).toBe(expectedText);
  });
});

describe('createListLabeler', () => {
  const outerLevel = {
    start: 1,
    numberFormat: 'upperRoman',
    template: '%1',
    isLegal: false,
    restartLimit: 0,
  };

  function getLabels(levelIndexes, innerProperties = {}) {
    const innerLevel = {
      ...outerLevel,
      numberFormat: 'decimal',
      template: '%1.%2',
      restartLimit: 1,
      ...innerProperties,
    };
    const getNextLabel = createListLabeler(
      new Map([[1, { listId: 1, levels: [outerLevel, innerLevel], startOverrides: [] }]]),
    );
    return levelIndexes.map((levelIndex) => getNextLabel(1, levelIndex));
  }

  it('continues a level that never restarts', () => {
    expect(getLabels([0, 1, 0, 1], { restartLimit: 0 })).toEqual(['I', 'I.1', 'II', 'II.2']);
  });

  it('writes outer counters in decimal in a legal level', () => {
    expect(getLabels([0, 1], { isLegal: true })).toEqual(['I', '1.1']);
  });

  it('counts a skipped outer level as begun', () => {
    expect(getLabels([1, 0])).toEqual(['I.1', 'II']);
  });
});
