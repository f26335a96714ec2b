import { OPTION_LETTERS } from '@/constants/question';

import { analyzeExplanation } from './constraints/analyzeExplanation';
import { optionCitesLetters, stemCitesLetters } from './constraints/citesLetters';
import { citesAnswerNumber, citesNumbers } from './constraints/citesNumbers';
import { citesPosition, impliesPosition, isOrdinalList } from './constraints/citesPosition';
import { createTermCheck } from './constraints/createTermCheck';
import { findLetterLists, type LetterList } from './constraints/findLetterLists';
import { foldText } from './constraints/normalizeText';
import { parseSummaryOption } from './constraints/parseSummaryOption';
import type { QuestionText } from './constraints/questionText';

const LOCKED = 0;

/** Counts the options before the trailing summary options, or returns LOCKED when positions matter. */
function countOrdinaryOptions(options: string[], listsByOption: LetterList[][]): number {
  let ordinaryCount = 0;
  for (let optionIndex = 0; optionIndex < options.length; optionIndex++) {
    const foldedOption = foldText(options[optionIndex]);
    const summary = parseSummaryOption(foldedOption);
    if (citesPosition(summary?.remainingText ?? foldedOption) || isOrdinalList(foldedOption)) return LOCKED;
    if (summary) {
      const coversAllOptions = summary.statedCount === null || summary.statedCount === ordinaryCount;
      if (!coversAllOptions || listsByOption[optionIndex].length > 0) return LOCKED;
    } else {
      const followsSummary = ordinaryCount < optionIndex;
      if (followsSummary) return LOCKED;
      ordinaryCount++;
    }
  }
  return ordinaryCount;
}

/** True when the explanation is right under any order once remapExplanation has rewritten its letters. */
function canRemapExplanation(question: QuestionText, listsByText: LetterList[][]): boolean {
  const { explanation, options } = question;
  if (!explanation) return true;
  const foldedExplanation = foldText(explanation);
  if (citesPosition(foldedExplanation) || impliesPosition(foldedExplanation)) return false;
  if (citesAnswerNumber(explanation, question)) return false;
  const references = analyzeExplanation(explanation, options.length);
  if (references === null) return false;
  if (references.length === 0 || listsByText.every((lists) => lists.length === 0)) return true;
  const isTerm = createTermCheck(listsByText.flat());
  return !references.some((list) => list.letters.some((letter) => isTerm(letter, list)));
}

/**
 * Returns how many leading options of question can be shuffled without changing its meaning. The remaining
 * options are pinned. 0 means that the question is locked, which includes having one movable option.
 */
export function countMovableOptions(question: QuestionText): number {
  const { type, stem, options } = question;
  if (type === 'truefalse') return LOCKED;
  // Options that are only their own labels point into the stem or a picture.
  if (options.every((option, optionIndex) => option === OPTION_LETTERS[optionIndex])) return LOCKED;

  const stemLists = findLetterLists(stem, options.length);
  if (stemCitesLetters(stemLists, options.length) || citesPosition(foldText(stem))) return LOCKED;

  const listsByOption = options.map((option) => findLetterLists(option, options.length));
  const hasCitation = options.some(
    (option, optionIndex) =>
      optionCitesLetters(option, listsByOption[optionIndex], stemLists, options.length) ||
      citesNumbers(option, question),
  );
  if (hasCitation) return LOCKED;

  const ordinaryCount = countOrdinaryOptions(options, listsByOption);
  if (ordinaryCount < 2) return LOCKED;
  return canRemapExplanation(question, [stemLists, ...listsByOption]) ? ordinaryCount : LOCKED;
}
