import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/constants/limits';

import type { Block } from '../assemble/block';
import type { ClassifiedLine } from '../classify/classifiedLine';
import { getTruthIndexes, parseAnswerValue } from '../text/answerValue';
import { measureBullet } from '../text/characters';
import { foldText } from '../text/foldText';
import { endsWithSlot, isQuestionLike } from '../text/sentences';
import { findDigitLayout } from './digitLayout';
import { createLineStart, type OptionLayout } from './layout';
import { findLetterLayout } from './letterLayout';

/** Without a letter answer, fewer unlabelled lines below a question are more likely its model answer. */
const MIN_UNLABELLED_COUNT = 3;
/** The letters of `1. A and C` or `1. abd` */
const LETTER_REFERENCE = /\b[A-Ha-h]\b|\b(?:[A-H]{2,8}|[a-h]{2,8})$/;

/** Makes each line from firstIndex on an option. */
function createLineLayout(lines: ClassifiedLine[], firstIndex: number, isIrregular: boolean): OptionLayout {
  const starts = lines
    .slice(firstIndex)
    .map((line, index) => createLineStart(index, firstIndex + index, measureBullet(line.folded)));
  return { labelKind: 'none', starts, isIrregular };
}

/** `True` above `False`, without labels */
function findTruthLayout({ bodyLines }: Block): OptionLayout | null {
  if (bodyLines.length < 3) return null;
  const options = bodyLines.slice(-2).map(({ folded }) => ({ text: folded.slice(measureBullet(folded)) }));
  const isValueList = parseAnswerValue(bodyLines[bodyLines.length - 3].folded)?.kind === 'truth';
  return getTruthIndexes(options) && !isValueList
    ? createLineLayout(bodyLines, bodyLines.length - 2, false)
    : null;
}

/** Treats the lines below the question as options that have bullets or have lost their labels. */
function findUnlabelledLayout({ bodyLines, answerTexts }: Block): OptionLayout | null {
  const answerText = answerTexts[0];
  const namesOption =
    answerText !== undefined &&
    (parseAnswerValue(foldText(answerText))?.kind === 'letters' ||
      bodyLines.some(({ text }) => text.slice(measureBullet(text)).trim() === answerText));
  const questionIndex = bodyLines.findLastIndex((line) => isQuestionLike(line.folded));
  if (!namesOption && (answerText !== undefined || questionIndex === -1)) return null;

  const firstIndex = Math.max(questionIndex, 0) + 1;
  const optionLines = bodyLines.slice(firstIndex);
  const minCount = namesOption ? MIN_OPTION_COUNT : MIN_UNLABELLED_COUNT;
  if (optionLines.length < minCount || optionLines.length > MAX_OPTION_COUNT) return null;
  return createLineLayout(
    bodyLines,
    firstIndex,
    optionLines.some((line) => measureBullet(line.folded) === 0),
  );
}

/** Lettered statements followed by `1. A and C`, `2. B and D` */
function findCombinationLayout(
  { bodyLines }: Block,
  letters: OptionLayout,
  stemStart: number,
): OptionLayout | null {
  const lastLetterLineIndex = letters.starts[letters.starts.length - 1].lineIndex;
  if (lastLetterLineIndex === bodyLines.length - 1) return null;
  const digits = findDigitLayout(bodyLines, stemStart);
  const lineIndex = digits?.starts[0].lineIndex ?? 0;
  return lineIndex > lastLetterLineIndex && LETTER_REFERENCE.test(bodyLines[lineIndex].folded)
    ? digits
    : null;
}

/** Finds where the options of a block start. Returns null for an item without options. */
export function findLayout(block: Block): OptionLayout | null {
  const { bodyLines, answerTexts, section } = block;
  const stemStart = block.number?.end ?? 0;
  const letters = findLetterLayout(bodyLines, stemStart);
  if (letters) return findCombinationLayout(block, letters, stemStart) ?? letters;
  if (section.kind === 'freeText' || section.kind === 'notes') return null;
  const truthLayout = findTruthLayout(block);
  if (truthLayout) return truthLayout;

  const digits = findDigitLayout(bodyLines, stemStart);
  const isStatement =
    section.kind === 'truefalse' ||
    parseAnswerValue(foldText(answerTexts[0] ?? ''))?.kind === 'truth' ||
    (bodyLines.length === 1 && endsWithSlot(bodyLines[0].folded));
  if (!isStatement) return digits ?? findUnlabelledLayout(block);
  // A statement keeps its numbered clauses, unless they are `1. True` and `2. False`.
  return digits && bodyLines[digits.starts[0].lineIndex].keyEntries.length > 0 ? digits : null;
}
