import type { LetterList } from './findLetterLists';
import { areLettersAscending, type Letter } from './findLetterTokens';
import { createLookahead } from './patterns';

const startsWithMarkerEnd = createLookahead('[.)] ');

/** True for the "b" of "b > 0", and false for the list markers "(b)" and "b.". */
function isVariable(list: LetterList): boolean {
  return list.tokens[0].isLowercase && !list.isBracketed && !startsWithMarkerEnd(list.after);
}

/**
 * Returns a predicate that tests whether termLists use a letter of list, as "Company B" uses the B of
 * "B is correct". A variable "b" is a different symbol from "B", and an acronym such as "DB" uses no letter.
 */
export function createTermCheck(termLists: LetterList[]): (letter: Letter, list: LetterList) => boolean {
  const termIndexes = new Set<number>();
  const variableIndexes = new Set<number>();
  for (const termList of termLists) {
    const optionIndexes = isVariable(termList) ? variableIndexes : termIndexes;
    for (const { letters } of termList.tokens) {
      if (areLettersAscending(letters)) letters.forEach((letter) => optionIndexes.add(letter.optionIndex));
    }
  }
  return ({ optionIndex }, list) =>
    termIndexes.has(optionIndex) || (list.tokens[0].isLowercase && variableIndexes.has(optionIndex));
}
