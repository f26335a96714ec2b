import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/constants/limits';

import type { ClassifiedLine } from '../classify/classifiedLine';
import { getDigitIndex } from '../text/answerValue';
import { createWordPattern } from '../text/words';
import { OPTION_WORDS } from '../vocabulary';
import type { OptionLayout, OptionStart } from './layout';

/** Each pattern has one group, which is the digit. */
const LABEL_PATTERNS = [
  // `1.`, `1<tab>` or `ii)` at the start of a line
  { style: 'plain', source: /^\s*\*?(?:\((?=[iv]))?([1-9]|i{1,3}|i?v) ?[.、)\t]/.source },
  // `2)` or `2. ` after a space
  { style: 'plain', source: /\s\*?([1-9])(?:[、)]|\.(?!\d))/.source },
  { style: 'parenthesized', source: /\*?\(([1-9])\)/.source },
  { style: 'circled', source: /([①-⑧])/.source },
];
const DIGIT_LABEL = new RegExp(LABEL_PATTERNS.map(({ source }) => source).join('|'), 'g');
/** `Option 1:` */
const WORD_LABEL = new RegExp(`^\\s*${createWordPattern(OPTION_WORDS)} ?([1-9]) ?[:.)]`, 'i');
/** The answer of `(3) Which is red? …` */
const LEADING_ANSWER = /^\s*\( ?[1-8①-⑧] ?\)/;
/** Inside the stem's own line, a shorter run is part of the sentence, unless the stem starts with an answer. */
const MIN_INLINE_OPTION_COUNT = 4;

interface DigitLabel extends OptionStart {
  style: string;
}

function findDigitLabels(folded: string, lineIndex: number, searchStart: number): DigitLabel[] {
  const createLabel = (match: RegExpExecArray, digit: string, style: string): DigitLabel => ({
    optionIndex: getDigitIndex(digit),
    lineIndex,
    start: match.index,
    end: match.index + match[0].length,
    hasAsterisk: match[0].includes('*'),
    style,
  });
  const wordMatch = WORD_LABEL.exec(folded);
  if (wordMatch) return [createLabel(wordMatch, wordMatch[1], 'word')];

  const labels: DigitLabel[] = [];
  DIGIT_LABEL.lastIndex = searchStart;
  for (let match = DIGIT_LABEL.exec(folded); match; match = DIGIT_LABEL.exec(folded)) {
    const patternIndex = match.slice(1).findIndex((digit) => digit !== undefined);
    labels.push(createLabel(match, match[patternIndex + 1], LABEL_PATTERNS[patternIndex].style));
  }
  return labels;
}

/** Returns the last run of labels 1, 2, 3 in one style. An earlier run is a list inside the stem. */
function findLastRun(lines: ClassifiedLine[], searchStart: number): DigitLabel[] {
  let run: DigitLabel[] = [];
  lines.forEach(({ folded }, lineIndex) => {
    const indentation = folded.length - folded.trimStart().length;
    const nextLineValue =
      lines[lineIndex + 1]?.kind === 'numbered' ? lines[lineIndex + 1].numbers[0].value : 0;
    findDigitLabels(folded, lineIndex, lineIndex === 0 ? searchStart : 0).forEach((label) => {
      const isLeading = label.start <= indentation;
      if (isLeading && label.optionIndex === 0) run = [];
      const isNext = label.optionIndex === run.length && label.style === (run[0] ?? label).style;
      if (isNext && (isLeading || nextLineValue !== label.optionIndex + 1)) run.push(label);
    });
  });
  return run;
}

/** Finds options labelled with digits. stemStart is the index in lines[0] after the question number. */
export function findDigitLayout(lines: ClassifiedLine[], stemStart: number): OptionLayout | null {
  const answerLength = LEADING_ANSWER.exec(lines[0].folded.slice(stemStart))?.[0].length ?? 0;
  const starts = findLastRun(lines, stemStart + answerLength);
  const mayBeSentence = starts[0]?.lineIndex === 0 && answerLength === 0;
  const minCount = mayBeSentence ? MIN_INLINE_OPTION_COUNT : MIN_OPTION_COUNT;
  if (starts.length < minCount || starts.length > MAX_OPTION_COUNT) return null;
  const laterLines = lines.slice(starts[starts.length - 1].lineIndex + 1);
  // Numbered statements or lines of code are followed by the question itself.
  if (laterLines.some((line) => line.folded.endsWith('?'))) return null;
  return { labelKind: 'digit', starts, isIrregular: laterLines.some((line) => line.kind === 'numbered') };
}
