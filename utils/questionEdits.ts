import { TRUE_FALSE_OPTIONS } from '@/constants/question';
import type { QuestionContent, QuestionType } from '@/types/question';

import { areArraysEqual } from './areArraysEqual';
import { toggleIndex } from './toggleIndex';

/** An answer that the new type cannot hold is cleared, so that the user chooses it again. */
export function changeQuestionType(question: QuestionContent, type: QuestionType): QuestionContent {
  if (type === 'truefalse' && !areArraysEqual(question.options, TRUE_FALSE_OPTIONS)) {
    return { ...question, type, options: [...TRUE_FALSE_OPTIONS], correct: [] };
  }
  const hasTooManyAnswers = type !== 'multiple' && question.correct.length > 1;
  return { ...question, type, correct: hasTooManyAnswers ? [] : question.correct };
}

/** Marks optionIndex within the current type: a toggle for multiple choice, otherwise the only answer. */
export function markCorrectOption(question: QuestionContent, optionIndex: number): QuestionContent {
  const correct = question.type === 'multiple' ? toggleIndex(question.correct, optionIndex) : [optionIndex];
  return { ...question, correct };
}

/** Toggles optionIndex and derives single or multiple from the number of marks. True/false takes one. */
export function toggleAnswerAndInferType(question: QuestionContent, optionIndex: number): QuestionContent {
  if (question.type === 'truefalse') return markCorrectOption(question, optionIndex);
  const correct = toggleIndex(question.correct, optionIndex);
  return { ...question, correct, type: correct.length > 1 ? 'multiple' : 'single' };
}

export function setOptionText(question: QuestionContent, optionIndex: number, text: string): QuestionContent {
  return {
    ...question,
    options: question.options.map((option, index) => (index === optionIndex ? text : option)),
  };
}

export function addOption(question: QuestionContent): QuestionContent {
  return { ...question, options: [...question.options, ''] };
}

/** Removes the option at optionIndex. The remaining marks stay on the same options. */
export function removeOption(question: QuestionContent, optionIndex: number): QuestionContent {
  return {
    ...question,
    options: question.options.filter((_, index) => index !== optionIndex),
    correct: question.correct
      .filter((index) => index !== optionIndex)
      .map((index) => (index > optionIndex ? index - 1 : index)),
  };
}
