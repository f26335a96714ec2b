import { analyzeExplanation } from './constraints/analyzeExplanation';
import { canSortLetters, hasOrderWord } from './constraints/canSortLetters';
import { mapToDisplayIndexes } from './grading';

/**
 * Returns explanation with each option letter replaced by the label that the option has under optionOrder,
 * where optionOrder[displayIndex] is the stored index. Letters keep their case and width.
 */
export function remapExplanation(explanation: string, optionOrder: number[]): string {
  const references = analyzeExplanation(explanation, optionOrder.length);
  if (references === null || references.length === 0) return explanation;

  const isOrderSignificant = hasOrderWord(explanation);
  const characters = explanation.split('');
  for (const reference of references) {
    const optionIndexes = reference.letters.map((letter) => letter.optionIndex);
    const displayIndexes =
      !isOrderSignificant && canSortLetters(reference)
        ? mapToDisplayIndexes(optionIndexes, optionOrder)
        : optionIndexes.map((optionIndex) => optionOrder.indexOf(optionIndex));
    reference.letters.forEach(({ textIndex, optionIndex }, letterIndex) => {
      const firstLabelCode = explanation.charCodeAt(textIndex) - optionIndex;
      characters[textIndex] = String.fromCharCode(firstLabelCode + displayIndexes[letterIndex]);
    });
  }
  return characters.join('');
}
