import { IMAGE_PLACEHOLDER, TRUE_FALSE_OPTIONS } from '@/constants/question';
import type { ExcludedItem, QuestionDraft, ReviewReason } from '@/types/import';
import { areArraysEqual } from '@/utils/areArraysEqual';
import { validateQuestion } from '@/utils/validateQuestion';

import type { Item } from '../assemble/buildItem';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { type Interpretation, interpretAnswer } from './interpretAnswer';
import { getOptionTexts, getTruthIndexes } from './optionText';
import type { StatedAnswer } from './statedAnswer';

/** An item with its answers in order of precedence. */
export interface AnsweredItem {
  item: Item;
  /** The stem before the answers were removed from it. */
  originalStem: string;
  answers: StatedAnswer[];
  hasUnmatchedKey: boolean;
}

/** The blank of a fill-in item */
const BLANK = /__/;

function joinLines(lines: string[]): string | null {
  return lines.join('\n').trim() || null;
}

/** Returns the entry for "Left out" when the item is a fill-in or an essay. */
export function createExcludedItem({ item, originalStem, answers }: AnsweredItem): ExcludedItem | null {
  if (item.options.length > 0) return null;
  const answerText = answers[0]?.answerText;
  const isTruth = answerText !== undefined && interpretAnswer(answerText, item) !== null;
  const valueKind = answerText && parseAnswerValue(foldText(answerText))?.kind;
  if (item.kind === 'freeText' || item.kind === 'notes') {
    if (valueKind === 'truth' && !BLANK.test(item.stem)) return null;
  } else if (!answerText || isTruth || valueKind === 'letters' || item.kind === 'truefalse') {
    return null;
  }
  const statedTexts = answers
    .filter(({ source }) => source === 'label' || source === 'key')
    .map((answer) => answer.answerText);
  return { stem: originalStem, modelAnswer: joinLines(statedTexts.concat(item.explanationLines)) };
}

function findAnswerReason(
  { answers, hasUnmatchedKey }: AnsweredItem,
  interpretations: (Interpretation | null)[],
): ReviewReason | null {
  if (answers.length === 0) return { code: hasUnmatchedKey ? 'unmatchedKey' : 'missingAnswer' };
  const first = interpretations[0];
  if (!first) return { code: 'unusableAnswer', answerText: answers[0].answerText };
  const isUnanimous = interpretations.every((other) => other && areArraysEqual(other.indexes, first.indexes));
  return isUnanimous ? null : { code: 'conflictingAnswers', answers };
}

/** A letter answer suggests that the digits number statements, and that the real options are missing. */
function hasLetterForDigitLabels({ item, answers }: AnsweredItem): boolean {
  if (item.labelKind !== 'digit' || answers.length === 0) return false;
  const { source, answerText } = answers[0];
  return (
    source !== 'formatting' &&
    source !== 'asterisk' &&
    parseAnswerValue(foldText(answerText))?.kind === 'letters'
  );
}

export function createDraft(answered: AnsweredItem): QuestionDraft {
  const { item, answers } = answered;
  const interpretations = answers.map(({ answerText }) => interpretAnswer(answerText, item));
  const indexes = interpretations[0]?.indexes ?? [];
  const truthIndexes = item.options.length === 0 ? [0, 1] : getTruthIndexes(item.options);
  const choiceType = indexes.length > 1 ? 'multiple' : 'single';
  const comment = interpretations.find((interpretation) => interpretation?.comment)?.comment ?? '';
  const draft: QuestionDraft = {
    type: truthIndexes ? 'truefalse' : choiceType,
    stem: item.stem,
    options: truthIndexes ? TRUE_FALSE_OPTIONS.slice() : getOptionTexts(item),
    correct: truthIndexes ? indexes.map((index) => truthIndexes[index]) : indexes,
    explanation: joinLines([comment].concat(item.explanationLines)),
    needsReview: false,
    reviewReasons: [],
  };

  const reasons = draft.reviewReasons;
  const answerReason = findAnswerReason(answered, interpretations);
  if (answerReason) reasons.push(answerReason);
  if (item.hasIrregularOptions || hasLetterForDigitLabels(answered))
    reasons.push({ code: 'irregularOptions' });
  if (validateQuestion(draft).some(({ field }) => field !== 'correct'))
    reasons.push({ code: 'invalidContent' });
  if (draft.options.concat(draft.stem).some((text) => text.includes(IMAGE_PLACEHOLDER)))
    reasons.push({ code: 'missingImage' });
  draft.needsReview = reasons.length > 0;
  return draft;
}
