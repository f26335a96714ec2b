import type { ExcludedItem } from '@/types/import';

import type { Item } from '../assemble/buildItem';
import { readPassage } from '../assemble/passages';
import type { ClassifiedLine } from '../classify/classifiedLine';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { endsWithSlot, isClearQuestion } from '../text/sentences';
import { createWordPattern } from '../text/words';
import { TASK_VERBS } from '../vocabulary';
import { type AnsweredItem, joinLines } from './createDraft';
import { interpretAnswer } from './interpretAnswer';

/** Up to this many lettered lines in an essay section are the parts of an essay, not options. */
const MAX_ESSAY_PART_COUNT = 3;
/** The start of `Describe Mars.` */
const TASK_START = new RegExp(`^${createWordPattern(TASK_VERBS)}(?![a-z])`, 'i');

function isTask(stem: string): boolean {
  return TASK_START.test(stem) && !endsWithSlot(foldText(stem));
}

function isFreeTextItem(item: Item, answerText: string | undefined): boolean {
  if (item.options.length > 0) {
    const namesOption = answerText !== undefined && interpretAnswer(answerText, item)?.comment === '';
    return item.kind === 'freeText' && item.options.length <= MAX_ESSAY_PART_COUNT && !namesOption;
  }
  if (item.kind === 'truefalse') return false;
  const valueKind = answerText && parseAnswerValue(foldText(answerText))?.kind;
  if (item.kind === 'freeText' || item.kind === 'notes')
    return valueKind !== 'truth' || item.stem.includes('__');
  if (answerText === undefined) return isTask(item.stem);
  return valueKind !== 'letters' && interpretAnswer(answerText, item) === null;
}

/** Returns the entry for "Left out" when the item is a fill-in or an essay. */
export function createExcludedItem({ item, answers }: AnsweredItem): ExcludedItem | null {
  if (!isFreeTextItem(item, answers[0]?.answerText)) return null;
  const answerTexts = answers
    .filter(({ source }) => source === 'label' || source === 'key')
    .map((answer) => answer.answerText);
  return { stem: item.fullText, modelAnswer: joinLines(answerTexts.concat(item.explanationLines)) };
}

function mayBeQuestion({ folded, numbers }: ClassifiedLine): boolean {
  return isClearQuestion(folded) || numbers.some((number) => !number.isTentative);
}

/** Returns the text below the item's options when it is a passage, or else its lines that may be questions. */
export function listTrailingItems({ trailingLines }: Item): ExcludedItem[] {
  if (trailingLines.length === 0) return [];
  const passage = trailingLines.every(mayBeQuestion) ? null : readPassage(trailingLines);
  const stems = passage ? [passage] : trailingLines.filter(mayBeQuestion).map((line) => line.text.trim());
  return stems.map((stem) => ({ stem, modelAnswer: null }));
}
