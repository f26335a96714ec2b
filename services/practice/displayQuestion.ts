import { clsx } from 'clsx';

import type { QuestionContent } from '@/types/question';
import type { SessionQuestion } from '@/types/session';
import { formatOptionLabel } from '@/utils/format';

import { mapToDisplayIndexes } from './grading';
import { remapExplanation } from './remapExplanation';

/** 'missed' is a correct option of a multiple-choice question that the user did not choose. */
export type OptionMark = 'idle' | 'selected' | 'correct' | 'wrong' | 'missed';

export interface DisplayedOption {
  text: string;
  mark: OptionMark;
  isChosen: boolean;
}

export interface Feedback {
  isCorrect: boolean;
  /** The options or the answer changed after the attempt, so its selection no longer applies. */
  isOutdated: boolean;
  answerText: string;
  explanation: string | null;
}

function isAttemptOutdated({ attempt, question }: SessionQuestion): boolean {
  return attempt !== null && attempt.questionRevision !== question.revision;
}

/** Gives 'A, C' for the correct options at displayIndexes, or the word for a true/false question. */
export function formatAnswer(question: QuestionContent, displayIndexes: number[]): string {
  if (question.type === 'truefalse') return question.options[question.correct[0]];
  return displayIndexes.map(formatOptionLabel).join(', ');
}

/** Returns the options in display order. selectedIndexes are display indexes not yet submitted. */
export function listDisplayedOptions(
  sessionQuestion: SessionQuestion,
  selectedIndexes: number[],
): DisplayedOption[] {
  const { question, optionOrder, attempt } = sessionQuestion;
  const isOutdated = isAttemptOutdated(sessionQuestion);
  return optionOrder.map((optionIndex, displayIndex) => {
    const text = question.options[optionIndex];
    if (!attempt) {
      const isSelected = selectedIndexes.includes(displayIndex);
      return { text, isChosen: isSelected, mark: isSelected ? 'selected' : 'idle' };
    }
    const isChosen = !isOutdated && attempt.chosen.includes(optionIndex);
    const isCorrect = question.correct.includes(optionIndex);
    const isMissed = question.type === 'multiple' && !isOutdated && isCorrect && !isChosen;
    const mark = clsx({
      correct: isCorrect && !isMissed,
      missed: isMissed,
      wrong: !isCorrect && isChosen,
      idle: !isCorrect && !isChosen,
    }) as OptionMark;
    return { text, isChosen, mark };
  });
}

/** Returns the feedback with letters as displayed, or null while the question is unanswered. */
export function getFeedback(sessionQuestion: SessionQuestion): Feedback | null {
  const { question, optionOrder, attempt } = sessionQuestion;
  if (!attempt) return null;
  return {
    isCorrect: attempt.isCorrect,
    isOutdated: isAttemptOutdated(sessionQuestion),
    answerText: formatAnswer(question, mapToDisplayIndexes(question.correct, optionOrder)),
    explanation: question.explanation && remapExplanation(question.explanation, optionOrder),
  };
}
