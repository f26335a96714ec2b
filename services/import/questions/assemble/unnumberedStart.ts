import type { ClassifiedLine } from '../classify/classifiedLine';
import { haveSameStyle } from '../classify/optionLabels';
import { parseAnswerValue } from '../text/answerValue';
import { isLowerCase } from '../text/characters';
import {
  endsSentence,
  endsWithSlot,
  endsWithTruthMark,
  isClearQuestion,
  isQuestionLike,
  isTitleLike,
  isWrapped,
} from '../text/sentences';
import { type Block, getLastBodyText, type Section } from './block';
import { startsWithStemLabel } from './cleanStem';
import {
  findNextNumber,
  findStructure,
  getNextStructure,
  hasOwnAnswer,
  hasOwnOptions,
  measureNumberRun,
} from './lookahead';

const MAX_STEM_LINE_COUNT = 40;

/** True when the options that follow are a second list of block, such as the comments of an explanation. */
function areOptionsOfBlock(lines: ClassifiedLine[], index: number, block: Block): boolean {
  if (!block.number) return false;
  if (block.part === 'options') {
    const openingLabel = lines[index].openingLabel ?? getNextStructure(lines, index)?.openingLabel;
    const isNextNumberExpected =
      (findNextNumber(lines, index)?.value ?? block.number.value + 1) === block.number.value + 1;
    return (
      isNextNumberExpected &&
      Boolean(openingLabel && block.lastLabel && !haveSameStyle(openingLabel, block.lastLabel))
    );
  }
  if ((block.part !== 'explanation' && block.part !== 'answer') || isClearQuestion(lines[index].folded))
    return false;
  const next = findStructure(lines, index, ({ kind }) => kind !== 'option' && kind !== 'text');
  if (next) return next.numbers[0]?.value === block.number.value + 1;
  return block.part === 'explanation' && block.answerTexts.length > 0;
}

/** `Which hold?` above `1) …`, `2) …` and the options */
function introducesStatements(lines: ClassifiedLine[], index: number): boolean {
  const number = lines[index + 1]?.numbers[0];
  if (number?.value !== 1 || !isQuestionLike(lines[index].folded)) return false;
  const run = measureNumberRun(lines, index + 1, number);
  return (
    run.length > 1 &&
    hasOwnOptions(lines, run.lastIndex) &&
    !isQuestionLike(lines[index + 1].folded) &&
    !isQuestionLike(lines[run.lastIndex].folded) &&
    findNextNumber(lines, run.lastIndex)?.value !== run.lastValue + 1
  );
}

/** Of the lines of text above the options, tells the first line of the stem from a title or a continuation. */
function isFirstStemLine(lines: ClassifiedLine[], index: number, block: Block | null): boolean {
  const line = lines[index];
  if (line.openingLabel || startsWithStemLabel(line.text)) return true;
  if (line.nextStructureIndex - index > MAX_STEM_LINE_COUNT) return false;
  const laterLines = lines.slice(index + 1, line.nextStructureIndex);
  const next = lines[line.nextStructureIndex];
  if (next.kind === 'text') laterLines.push(next);
  if (laterLines.length === 0 || isQuestionLike(line.folded)) return true;
  if (laterLines.some((later) => later.breakBefore === 'blank' || later.numbers.length > 0)) return false;
  if (!block) return !isTitleLike(line.folded) || isLowerCase(laterLines[0].folded[0]);
  if (line.breakBefore === 'blank') return true;
  if (line.breakBefore === 'paragraph' && laterLines.every((later) => later.breakBefore === 'soft'))
    return true;
  return block.part !== 'explanation' && !isWrapped(lines[index - 1].folded);
}

/** In a true/false, fill-in or essay section without numbers, each paragraph is an item. */
function startsListedItem(
  lines: ClassifiedLine[],
  index: number,
  block: Block | null,
  { kind }: Section,
): boolean {
  if (kind !== 'truefalse' && kind !== 'freeText') return false;
  if (block && (block.number || block.part !== 'stem' || lines[index].breakBefore === 'soft')) return false;
  const next = getNextStructure(lines, index);
  const isUnstructured = (!next || next.kind === 'heading') && !lines[index + 1]?.numbers.length;
  return isUnstructured && (endsSentence(lines[index].folded) || isQuestionLike(lines[index].folded));
}

/** True when the plain text at index is the first line of a question without a number. */
export function startsUnnumberedItem(
  lines: ClassifiedLine[],
  index: number,
  block: Block | null,
  section: Section,
): boolean {
  const { folded } = lines[index];
  if (block?.part === 'stem') {
    const lastText = getLastBodyText(block);
    const isStatementComplete = block.number
      ? endsWithTruthMark(lastText) && endsWithSlot(folded)
      : endsWithTruthMark(lastText) || (endsWithSlot(lastText) && endsWithSlot(folded));
    if (!isStatementComplete) return startsListedItem(lines, index, block, section);
  }
  if (block?.part === 'answer' && block.answerTexts.includes('')) return false;
  if (parseAnswerValue(folded)) return false;

  if (hasOwnOptions(lines, index)) {
    return !(block && areOptionsOfBlock(lines, index, block)) && isFirstStemLine(lines, index, block);
  }
  if (hasOwnAnswer(lines, index)) {
    // An explanation may end by repeating the answer.
    const isLetterAnswer =
      parseAnswerValue(getNextStructure(lines, index)?.fieldValue ?? '')?.kind === 'letters';
    if (block?.lastLabel && isLetterAnswer && !folded.endsWith('?')) return false;
    return (!block || block.answerTexts.length > 0) && isFirstStemLine(lines, index, block);
  }
  if (endsWithSlot(folded))
    return folded.trim().lastIndexOf('(') > 0 && !(block?.number && block.part === 'explanation');
  return (
    !block?.number && (introducesStatements(lines, index) || startsListedItem(lines, index, block, section))
  );
}
