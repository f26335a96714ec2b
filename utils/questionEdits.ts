import { TRUE_FALSE_OPTIONS } from '@/constants/question';
import type { EditableQuestion, QuestionContent, QuestionType } from '@/types/question';

import { areArraysEqual } from './areArraysEqual';
import { toggleIndex } from './toggleIndex';

/** An answer that the new type cannot hold is cleared, so that the user chooses it again. */
export function changeQuestionType(question: EditableQuestion, type: QuestionType): EditableQuestion {
  if (type === question.type) return question;
  const { replacedChoices, ...content } = question;
  const { options, correct } = replacedChoices ?? content;
  if (type === 'truefalse' && !areArraysEqual(options, TRUE_FALSE_OPTIONS)) {
    return {
      ...content,
      type,
      options: [...TRUE_FALSE_OPTIONS],
      correct: [],
      replacedChoices: { options, correct },
    };
  }
  const hasTooManyAnswers = type !== 'multiple' && correct.length > 1;
  return { ...content, type, options, correct: hasTooManyAnswers ? [] : correct };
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
