import type { QuestionContent } from '@/types/question';

import { areArraysEqual } from './areArraysEqual';

export function hasSameTextAndType(left: QuestionContent, right: QuestionContent): boolean {
  return (
    left.type === right.type &&
    left.stem === right.stem &&
    left.explanation === right.explanation &&
    areArraysEqual(left.options, right.options)
  );
}

export function hasSameOptionsAndAnswer(left: QuestionContent, right: QuestionContent): boolean {
  return areArraysEqual(left.options, right.options) && areArraysEqual(left.correct, right.correct);
}

export function hasSameContent(left: QuestionContent, right: QuestionContent): boolean {
  return hasSameTextAndType(left, right) && areArraysEqual(left.correct, right.correct);
}
