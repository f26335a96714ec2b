import { isListInRange, type LetterList } from './findLetterLists';
import { areLettersAscending } from './findLetterTokens';
import { startsWithNonNoun } from './isArticle';
import { isAtClauseStart, isExplicitReference, isNamedAsOption, startsAtClauseEnd } from './letterContext';
import { normalizeOption } from './normalizeText';
import { createLookahead, createLookbehind, joinWords } from './patterns';
import { removeFunctionWords } from './removeFunctionWords';
import { COPULA, MODIFIER, RELATION } from './vocabulary';

const PREPOSITION = joinWords({
  en: 'of|in|on|to|by|with|from|between',
  vi: 'của|gồm|hợp',
  id: 'dari|gabungan',
});
const RANGE_WORD = /^(?:to|through|đến|sampai)$/;
const LETTER_PUNCTUATION = /[+/.~–—至到-]/g;

const endsWithPreposition = createLookbehind(`${PREPOSITION} `);
const endsWithRelation = createLookbehind(`${RELATION}(?: not| for| in)? ?`);
const startsWithRelationEnd = createLookahead(' ?(?:除外|[以之]?外|相同|相反)');
const endsWithComparison = createLookbehind('(?:^|[与與和跟]) ?');
const startsWithPredicate = createLookahead(` ?(?:${COPULA}|${MODIFIER}|[两兩二三]者|同[时時])`);
const startsWithListMarker = createLookahead('[.)] ');

/** True when list is not the first half of a term such as "B cells". */
function isNounPhraseEnd({ after }: LetterList): boolean {
  return startsAtClauseEnd(after) || startsWithNonNoun(after) || startsWithPredicate(after);
}

/** True for "all except A", "same as B" and "除A外". */
function isObjectOfRelation(list: LetterList): boolean {
  if (endsWithRelation(list.before)) return isNounPhraseEnd(list) || startsWithRelationEnd(list.after);
  return endsWithComparison(list.before) && startsWithRelationEnd(list.after);
}

/** True for several letters with no noun on either side: "A and B can be combined", "a mix of A and C". */
function isBareList(list: LetterList): boolean {
  const isUnattached = isAtClauseStart(list) || endsWithPreposition(list.before);
  return list.tokens.length >= 2 && isUnattached && isNounPhraseEnd(list);
}

/** True when option holds two or more distinct labels and otherwise only function words: "A & C only". */
function hasOnlyLetters(option: string, lists: LetterList[]): boolean {
  const optionIndexes = lists.flatMap((list) => list.letters.map((letter) => letter.optionIndex));
  if (new Set(optionIndexes).size < 2) return false;
  const words = removeFunctionWords(normalizeOption(option)).filter((word) => !RANGE_WORD.test(word));
  return words.join('').replace(LETTER_PUNCTUATION, '').length === optionIndexes.length;
}

/**
 * True when one of termLists uses a letter of list, as "Company B" uses the B of "B is correct". A variable
 * "b" is a different symbol from "B", but a list marker "(b)" is not.
 */
export function isUsedAsTerm(list: LetterList, termLists: LetterList[]): boolean {
  return termLists.some((termList) => {
    const isVariable =
      termList.tokens[0].isLowercase && !termList.isBracketed && !startsWithListMarker(termList.after);
    if (isVariable && !list.tokens[0].isLowercase) return false;
    return termList.tokens.some(
      ({ letters }) =>
        areLettersAscending(letters) &&
        letters.some((term) => list.letters.some((letter) => letter.optionIndex === term.optionIndex)),
    );
  });
}

/** True when one of lists is presented as an option: "unlike option A", "B is wrong". */
export function namesOption(lists: LetterList[]): boolean {
  return lists.some((list) => isNamedAsOption(list) || isExplicitReference(list));
}

/** True when option, whose letter lists are lists, refers to other options by their labels. */
export function citesLetters(
  option: string,
  lists: LetterList[],
  stemLists: LetterList[],
  optionCount: number,
): boolean {
  if (lists.length === 0) return false;
  if (namesOption(lists)) return true;
  const inRangeLists = lists.filter((list) => isListInRange(list, optionCount));
  return (
    hasOnlyLetters(option, inRangeLists) ||
    inRangeLists.some(
      (list) => (isObjectOfRelation(list) || isBareList(list)) && !isUsedAsTerm(list, stemLists),
    )
  );
}
