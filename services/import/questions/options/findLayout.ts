import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/constants/limits';

import type { Block } from '../assemble/block';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { endsWithSlot, isQuestionLike } from '../text/sentences';
import { findDigitLayout } from './digitLayout';
import { createLineStart, type OptionLayout } from './layout';
import { findLetterLayout } from './letterLayout';

/** Without a letter answer, fewer unlabelled lines below a question are more likely its model answer. */
const MIN_UNLABELLED_COUNT = 3;
/** The `A` of `1. A and C` */
const LETTER_REFERENCE = /\b[A-Ha-h]\b/;

/** Treats the lines below the question as options whose labels were lost. */
function findUnlabelledLayout({ bodyLines, answerTexts }: Block): OptionLayout | null {
  const answerText = answerTexts[0];
  const namesOption =
    answerText !== undefined &&
    (parseAnswerValue(foldText(answerText))?.kind === 'letters' ||
      bodyLines.some((line) => line.text.trim() === answerText));
  const questionIndex = bodyLines.findLastIndex((line) => isQuestionLike(line.folded));
  if (!namesOption && (answerText !== undefined || questionIndex === -1)) return null;

  const firstIndex = Math.max(questionIndex, 0) + 1;
  const optionLines = bodyLines.slice(firstIndex);
  const minCount = namesOption ? MIN_OPTION_COUNT : MIN_UNLABELLED_COUNT;
  if (optionLines.length < minCount || optionLines.length > MAX_OPTION_COUNT) return null;
  const starts = optionLines.map((_line, optionIndex) =>
    createLineStart(optionIndex, firstIndex + optionIndex),
  );
  return { labelKind: 'none', starts, isIrregular: true };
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

  const digits = findDigitLayout(bodyLines, stemStart);
  const isStatement =
    section.kind === 'truefalse' ||
    parseAnswerValue(foldText(answerTexts[0] ?? ''))?.kind === 'truth' ||
    (bodyLines.length === 1 && endsWithSlot(bodyLines[0].folded));
  if (!isStatement) return digits ?? findUnlabelledLayout(block);
  // A statement keeps its numbered clauses, unless they are `1. True` and `2. False`.
  return digits && bodyLines[digits.starts[0].lineIndex].keyEntries.length > 0 ? digits : null;
}
