import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/constants/limits';
import { OPTION_LETTERS, TRUE_FALSE_OPTIONS } from '@/constants/question';
import type { QuestionContent } from '@/types/question';

import { areArraysEqual } from './areArraysEqual';

export interface ValidationError {
  field: 'stem' | 'options' | 'correct';
  /** Set when the error is in one option's text. */
  optionIndex?: number;
  /** Shown to the user beside the field. */
  message: string;
}

function findOptionsError({ type, options }: QuestionContent): string | null {
  if (type === 'truefalse') {
    return areArraysEqual(options, TRUE_FALSE_OPTIONS) ? null : 'The options must be True and False.';
  }
  if (options.length < MIN_OPTION_COUNT) return `Add at least ${MIN_OPTION_COUNT} options.`;
  return options.length > MAX_OPTION_COUNT ? `Keep at most ${MAX_OPTION_COUNT} options.` : null;
}

function findCorrectError({ type, options, correct }: QuestionContent): string | null {
  const areIndexesValid = correct.every(
    (optionIndex, position) => optionIndex in options && correct.indexOf(optionIndex) === position,
  );
  if (!areIndexesValid) return 'The answer must be one of the options.';
  if (type === 'multiple') return correct.length >= 2 ? null : 'Mark at least two correct options.';
  return correct.length === 1 ? null : 'Mark one correct option.';
}

/** The validation rules for the preview, the editor and .tiku import. A valid question gives []. */
export function validateQuestion(question: QuestionContent): ValidationError[] {
  const errors: ValidationError[] = [];
  if (question.stem.trim() === '') errors.push({ field: 'stem', message: 'Enter the question.' });
  const optionsError = findOptionsError(question);
  if (optionsError) errors.push({ field: 'options', message: optionsError });
  question.options.slice(0, MAX_OPTION_COUNT).forEach((option, optionIndex) => {
    if (option.trim() !== '') return;
    errors.push({
      field: 'options',
      optionIndex,
      message: `Option ${OPTION_LETTERS[optionIndex]} is empty.`,
    });
  });
  const correctError = findCorrectError(question);
  if (correctError) errors.push({ field: 'correct', message: correctError });
  return errors;
}
