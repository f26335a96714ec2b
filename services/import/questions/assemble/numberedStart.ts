import { MAX_OPTION_COUNT } from '@/constants/limits';

import type { ClassifiedLine } from '../classify/classifiedLine';
import { matchTypeTag } from '../classify/headings';
import type { QuestionNumber } from '../classify/questionNumbers';
import { endsSentence, endsWithSlot, endsWithTruthMark, isQuestionLike } from '../text/sentences';
import { type Block, getLastBodyText, isStemEmpty } from './block';
import { removeFinalScore } from './cleanStem';
import {
  findNextNumber,
  hasOptionsAfterStatements,
  hasOwnAnswer,
  hasOwnOptions,
  hasSuccessor,
  measureNumberRun,
} from './lookahead';

/** One reading of the number that starts lines[index]. */
interface Reading {
  lines: ClassifiedLine[];
  index: number;
  number: QuestionNumber;
}

/** The largest step between two numbers of one list. */
const MAX_NUMBER_GAP = 5;

function isQuestion(lines: ClassifiedLine[], index: number): boolean {
  return hasOwnOptions(lines, index) || hasOwnAnswer(lines, index) || endsWithSlot(lines[index].folded);
}

function continuesList(number: QuestionNumber, previous: QuestionNumber | null): boolean {
  return number.style === previous?.style && number.value === previous.value + 1;
}

/** True for `7.` or `9.` after `7.` */
function isRepeatOrSkip(number: QuestionNumber, previous: QuestionNumber | null): boolean {
  if (number.style !== previous?.style) return false;
  return number.value >= previous.value && number.value <= previous.value + MAX_NUMBER_GAP;
}

/** True for a number on its own line above a sentence. */
function isAboveStem({ lines, index, number }: Reading): boolean {
  const next = lines[index + 1];
  if (number.end < lines[index].folded.length || next?.kind !== 'text') return false;
  const text = removeFinalScore(next.folded);
  return endsSentence(text) || isQuestionLike(text);
}

/** Settles `4天空是` and `2.2020年`, whose digits could be text. */
function isTentativeStart(reading: Reading, block: Block | null, previous: QuestionNumber | null): boolean {
  const { lines, index, number } = reading;
  const step = number.value - (previous?.value ?? 0);
  const isSameStyle = number.style === previous?.style;
  // Below a list in another style, which may be the options, the stem is complete.
  const isBelowList = isSameStyle && (block?.nestedNumber ?? number).style !== number.style;
  if (block?.part === 'stem' && !isBelowList) {
    if (step !== 1 || isStemEmpty(block)) return false;
    const lastText = getLastBodyText(block);
    if (endsWithSlot(lastText)) return isSameStyle || !hasOwnOptions(lines, index);
    return isSameStyle && (endsSentence(lastText) || Boolean(previous?.isTentative));
  }
  if (step === 1 && (isSameStyle || matchTypeTag(lines[index + 1]?.folded ?? ''))) return true;
  const isPlausible = step === 1 || number.value === 1 || isRepeatOrSkip(number, previous);
  const startsSection =
    !block && (Boolean(lines[index + 1]?.numbers.length) || hasSuccessor(lines, index, number));
  return (
    isPlausible &&
    (isQuestion(lines, index) ||
      hasOptionsAfterStatements(lines, index) ||
      isAboveStem(reading) ||
      startsSection)
  );
}

/** Settles `3.` below `2.`, when both the question and the list inside it have reached 2. */
function continuesNestedList({ lines, index, number }: Reading, block: Block): boolean {
  const run = measureNumberRun(lines, index, number);
  const followingValue = findNextNumber(lines, run.lastIndex)?.value;
  const isNumberRepeated = followingValue === number.value;
  if (block.part !== 'stem') return isNumberRepeated && !isQuestion(lines, index);
  if (isNumberRepeated) return true;
  if (followingValue === run.lastValue + 1 || isQuestionLike(lines[index].folded)) return false;
  // A 1 directly after the run starts the list inside the next question.
  return followingValue !== 1 || isQuestion(lines, run.lastIndex);
}

/** Settles a number that is not the expected one: a restart or a gap, or a list inside the item. */
function startsNestedList({ lines, index, number }: Reading, block: Block): boolean {
  const { folded } = lines[index];
  const lastText = getLastBodyText(block);
  const isSameStyle = number.style === block.number?.style;
  const isInStem = block.part === 'stem' && !endsWithTruthMark(lastText);
  if (isInStem && (block.number?.style === 'word' || isStemEmpty(block))) return true;

  // The line has options or an answer of its own, unless it is a `(1) … (2) …` that ends the stem.
  const run = measureNumberRun(lines, index, number);
  const following = findNextNumber(lines, run.lastIndex);
  if (run.length === 1 && isQuestion(lines, index)) {
    const isClauseNumber = !isSameStyle && (number.style === 'parenthesized' || number.value === 1);
    return isInStem && isClauseNumber && following?.style !== number.style;
  }
  if (endsWithTruthMark(folded) || (isSameStyle && endsWithSlot(folded))) return false;
  if (isSameStyle && !isInStem && hasOptionsAfterStatements(lines, index)) return false;

  // A change of style marks an inner level.
  if (!isSameStyle && block.part !== 'options' && (block.number || isInStem)) return true;
  if (run.length === 1) {
    return block.part === 'explanation' && (number.value === 1 || !isRepeatOrSkip(number, block.number));
  }

  // In the same style, the list is nested when the questions resume after it or at its last line.
  const expectedValue = (block.number?.value ?? 0) + 1;
  if (following?.value === expectedValue) return true;
  if (number.value !== 1) return false;
  if (run.lastValue === expectedValue && block.part !== 'options') return true;
  if (following?.value === run.lastValue + 1) return false;

  // The item is the last of its section.
  if (!isInStem)
    return block.part === 'explanation' || (block.number?.style === 'word' && run.length <= MAX_OPTION_COUNT);
  const mayBeOptions = run.length <= MAX_OPTION_COUNT && isQuestionLike(lastText) && !endsWithSlot(lastText);
  return mayBeOptions || isQuestion(lines, run.lastIndex);
}

function startsItem(reading: Reading, block: Block | null, previous: QuestionNumber | null): boolean {
  const { lines, index, number } = reading;
  if (number.style === 'word') return true;
  if (block && continuesList(number, block.nestedNumber)) {
    if (continuesList(number, block.number)) return !continuesNestedList(reading, block);
    return block.part !== 'stem' && hasOwnOptions(lines, index);
  }
  if (number.isTentative) return isTentativeStart(reading, block, previous);
  if (!block) return true;
  if (block.number && number.value === block.number.value + 1) {
    // Typists mix `7.` and `8、`, but `(2)` below `1.` is a sub-question.
    const isSubLevel = number.style === 'parenthesized' || block.number.style === 'word';
    if (number.style === block.number.style || !isSubLevel) return true;
  }
  // `6.` below `(9)` returns to the outer list.
  if (block.number?.style === 'parenthesized' && number.style !== 'parenthesized' && number.value > 1)
    return true;
  return !startsNestedList(reading, block);
}

/**
 * Returns the number with which the line at index starts an item, or null when the line belongs to block.
 * previous is the number of the last numbered item.
 */
export function findStartNumber(
  lines: ClassifiedLine[],
  index: number,
  block: Block | null,
  previous: QuestionNumber | null,
): QuestionNumber | null {
  const numbers = lines[index].numbers.filter((number) =>
    startsItem({ lines, index, number }, block, previous),
  );
  // Below `6.`, the line `7.7 is prime` is not the outline number 7.7.
  return numbers.find((number) => continuesList(number, previous)) ?? numbers[0] ?? null;
}
