import { createRange } from '@/utils/createRange';

import type { QuestionText } from './constraints/questionText';
import { countMovableOptions } from './countMovableOptions';
import { shuffleItems } from './shuffleItems';

/** Returns the indexes of optionCount options, with the first movableCount of them in random order. */
export function shuffleOptionIndexes(
  optionCount: number,
  movableCount: number,
  getRandomValue: () => number,
): number[] {
  const optionIndexes = createRange(optionCount);
  const shuffledIndexes = shuffleItems(optionIndexes.slice(0, movableCount), getRandomValue);
  return shuffledIndexes.concat(optionIndexes.slice(movableCount));
}

/**
 * Returns a random order in which question keeps its meaning. result[displayIndex] is the stored option
 * index. Pinned options keep their index, and a locked question gets the identity order.
 */
export function createOptionOrder(question: QuestionText, getRandomValue: () => number): number[] {
  return shuffleOptionIndexes(question.options.length, countMovableOptions(question), getRandomValue);
}
