import { findLetterLists, getOptionIndexes, isListInRange, type LetterList } from './findLetterLists';
import { areLettersAscending, hasEnclosedLetter } from './findLetterTokens';
import { isAtClauseStart, isExplicitReference, isRangeStart, isRemarkLabel } from './letterContext';

/** True for "DC" and "CAD": labels that are written as one run are ascending. */
function hasOnlyAcronyms(list: LetterList): boolean {
  return list.tokens.every((token) => !areLettersAscending(token.letters));
}

/** True when labels head one remark per option, apart from the options that references already cover. */
export function areOptionRemarks(
  labels: LetterList[],
  references: LetterList[],
  optionCount: number,
): boolean {
  if (labels.length === 0 || !isAtClauseStart(labels[0])) return false;
  const labelIndexes = getOptionIndexes(labels);
  const coveredIndexes = new Set([...labelIndexes, ...getOptionIndexes(references)]);
  return new Set(labelIndexes).size === labelIndexes.length && coveredIndexes.size === optionCount;
}

/**
 * Returns the letter lists of explanation that refer to options, or null when explanation has a letter that
 * can be neither rewritten nor ignored safely. Both the lock decision and the remap use this result.
 */
export function analyzeExplanation(explanation: string, optionCount: number): LetterList[] | null {
  if (hasEnclosedLetter(explanation)) return null;
  const references: LetterList[] = [];
  const labels: LetterList[] = [];
  for (const list of findLetterLists(explanation, optionCount)) {
    const isExplicit = isExplicitReference(list);
    if (hasOnlyAcronyms(list)) {
      if (isExplicit) return null;
      continue;
    }
    if (!isListInRange(list, optionCount) || isRangeStart(list)) return null;
    if (isExplicit) references.push(list);
    else if (isRemarkLabel(list)) labels.push(list);
    else return null;
  }
  if (labels.length === 0) return references;
  return areOptionRemarks(labels, references, optionCount) ? references.concat(labels) : null;
}
