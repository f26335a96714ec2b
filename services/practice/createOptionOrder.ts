import type { QuestionText } from './constraints/questionText';
import { countMovableOptions } from './countMovableOptions';
import { shuffleItems } from './shuffleItems';

/**
 * Returns a random order in which question keeps its meaning. result[displayIndex] is the stored option
 * index. Pinned options keep their index, and a locked question gets the identity order.
 */
export function createOptionOrder(question: QuestionText, getRandomValue: () => number): number[] {
  const optionIndexes = question.options.map((_, optionIndex) => optionIndex);
  const movableCount = countMovableOptions(question);
  const shuffledIndexes = shuffleItems(optionIndexes.slice(0, movableCount), getRandomValue);
  return shuffledIndexes.concat(optionIndexes.slice(movableCount));
}
