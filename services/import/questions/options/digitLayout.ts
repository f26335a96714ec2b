import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/constants/limits';

import type { ClassifiedLine } from '../classify/classifiedLine';
import { getDigitIndex } from '../text/answerValue';
import type { OptionLayout, OptionStart } from './layout';

/** `1.`, `1<tab>` or `ii)` at the start of a line; `2)` or `2. ` after a space; `(3)` or `④` anywhere */
const DIGIT_LABEL =
  /^\s*\*?(?:\((?=[iv]))?([1-9]|i{1,3}|i?v) ?[.、)\t]|\s\*?([1-9])(?:[、)]|\.(?!\d))|\*?\(([1-9])\)|([①-⑧])/g;
/** Inside the stem's own line, a shorter run is part of the sentence. */
const MIN_INLINE_OPTION_COUNT = 4;

/** Finds the last complete run of options labelled 1, 2, 3. An earlier run is a list inside the stem. */
export function findDigitLayout(lines: ClassifiedLine[], stemStart: number): OptionLayout | null {
  let starts: OptionStart[] = [];
  let isEnclosedStyle = false;
  lines.forEach(({ folded }, lineIndex) => {
    const indentation = folded.length - folded.trimStart().length;
    const nextLineValue =
      lines[lineIndex + 1]?.kind === 'numbered' ? lines[lineIndex + 1].numbers[0].value : 0;
    DIGIT_LABEL.lastIndex = lineIndex === 0 ? stemStart : 0;
    for (let match = DIGIT_LABEL.exec(folded); match; match = DIGIT_LABEL.exec(folded)) {
      const optionIndex = getDigitIndex(match[1] ?? match[2] ?? match[3] ?? match[4]);
      const isLeading = match.index <= indentation;
      if (isLeading && optionIndex === 0) starts = [];
      const isEnclosed = (match[3] ?? match[4]) !== undefined;
      if (starts.length === 0) isEnclosedStyle = isEnclosed;
      if (isEnclosed !== isEnclosedStyle) continue;
      if (optionIndex !== starts.length || (!isLeading && nextLineValue === optionIndex + 1)) continue;
      const hasAsterisk = match[0].includes('*');
      starts.push({ optionIndex, lineIndex, start: match.index, end: DIGIT_LABEL.lastIndex, hasAsterisk });
    }
  });
  const minCount = starts[0]?.lineIndex === 0 ? MIN_INLINE_OPTION_COUNT : MIN_OPTION_COUNT;
  if (starts.length < minCount || starts.length > MAX_OPTION_COUNT) return null;
  const laterLines = lines.slice(starts[starts.length - 1].lineIndex + 1);
  // Numbered statements or lines of code are followed by the question itself.
  if (laterLines.some((line) => line.folded.endsWith('?'))) return null;
  return { labelKind: 'digit', starts, isIrregular: laterLines.some((line) => line.kind === 'numbered') };
}
