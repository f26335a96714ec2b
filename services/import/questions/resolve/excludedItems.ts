import type { ExcludedItem } from '@/types/import';

import type { Item } from '../assemble/buildItem';
import { matchQuestionNumbers } from '../classify/questionNumbers';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { isQuestionLike } from '../text/sentences';
import { type AnsweredItem, joinLines } from './createDraft';
import { interpretAnswer } from './interpretAnswer';

/** Up to this many lettered lines in an essay section are the parts of an essay, not options. */
const MAX_ESSAY_PART_COUNT = 3;

function isFreeTextItem(item: Item, answerText: string | undefined): boolean {
  if (item.options.length > 0) {
    const namesOption = answerText !== undefined && interpretAnswer(answerText, item)?.comment === '';
    return item.kind === 'freeText' && item.options.length <= MAX_ESSAY_PART_COUNT && !namesOption;
  }
  if (item.kind === 'truefalse') return false;
  const valueKind = answerText && parseAnswerValue(foldText(answerText))?.kind;
  if (item.kind === 'freeText' || item.kind === 'notes')
    return valueKind !== 'truth' || item.stem.includes('__');

  return answerText !== undefined && valueKind !== 'letters' && interpretAnswer(answerText, item) === null;
}

/** Returns the entry for "Left out" when the item is a fill-in or an essay. */
export function createExcludedItem({ item, answers }: AnsweredItem): ExcludedItem | null {
  if (!isFreeTextItem(item, answers[0]?.answerText)) return null;
  const answerTexts = answers
    .filter(({ source }) => source === 'label' || source === 'key')
    .map((answer) => answer.answerText);
  return { stem: item.fullText, modelAnswer: joinLines(answerTexts.concat(item.explanationLines)) };
}

function mayBeQuestion(folded: string): boolean {
  return (
    isQuestionLike(folded.replace(/:$/, '')) ||
    matchQuestionNumbers(folded).some((number) => !number.isTentative)
  );
}

/** Returns the lines below the item's options that may be questions, although they started no item. */
export function listStrayQuestions({ trailingTexts }: Item): ExcludedItem[] {
  return trailingTexts
    .filter((text) => mayBeQuestion(foldText(text)))
    .map((stem) => ({ stem, modelAnswer: null }));
}
