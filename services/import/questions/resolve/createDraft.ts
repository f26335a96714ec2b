import { TRUE_FALSE_OPTIONS } from '@/constants/question';
import type { QuestionDraft, ReviewReason } from '@/types/import';
import { areArraysEqual } from '@/utils/areArraysEqual';
import { hasMissingImage } from '@/utils/questionContent';
import { validateQuestion } from '@/utils/validateQuestion';

import type { Item } from '../assemble/buildItem';
import { getTruthIndexes, parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { type Interpretation, interpretAnswer } from './interpretAnswer';
import { getOptionTexts } from './optionText';
import type { StatedAnswer } from './statedAnswer';

/** An item with its answers in order of precedence. */
export interface AnsweredItem {
  item: Item;
  answers: StatedAnswer[];
  hasUnmatchedKey: boolean;
}

export function joinLines(lines: string[]): string | null {
  return lines.join('\n').trim() || null;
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

/** True when the document writes the answer as letters. */
function hasLetterAnswer(answers: StatedAnswer[]): boolean {
  if (answers.length === 0) return false;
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
  // A letter answers options that the importer did not find, so the user gets empty ones to fill in.
  const lacksOptions = item.options.length === 0 && item.kind !== 'truefalse' && hasLetterAnswer(answers);
  const isStatement = item.options.length === 0 && !lacksOptions;
  const truthIndexes = isStatement ? [0, 1] : getTruthIndexes(item.options);
  const optionTexts = lacksOptions ? ['', ''] : getOptionTexts(item);
  const choiceType = indexes.length > 1 ? 'multiple' : 'single';
  const comment = interpretations.find((interpretation) => interpretation?.comment)?.comment ?? '';
  const draft: QuestionDraft = {
    type: truthIndexes ? 'truefalse' : choiceType,
    stem: item.stem,
    options: truthIndexes ? TRUE_FALSE_OPTIONS.slice() : optionTexts,
    correct: truthIndexes ? indexes.map((index) => truthIndexes[index]) : indexes,
    explanation: joinLines([comment].concat(item.explanationLines)),
    needsReview: false,
    reviewReasons: [],
  };

  const reasons = draft.reviewReasons;
  const answerReason = findAnswerReason(answered, interpretations);
  if (answerReason) reasons.push(answerReason);
  // With a letter answer, digit labels may number statements whose options are missing.
  if (item.hasIrregularOptions || (item.labelKind === 'digit' && hasLetterAnswer(answers)))
    reasons.push({ code: 'irregularOptions' });
  if (validateQuestion(draft).some(({ field }) => field !== 'correct'))
    reasons.push({ code: 'invalidContent' });
  if (hasMissingImage(draft)) reasons.push({ code: 'missingImage' });
  draft.needsReview = reasons.length > 0;
  return draft;
}
