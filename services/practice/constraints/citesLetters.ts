import { areOptionRemarks } from './analyzeExplanation';
import { createTermCheck } from './createTermCheck';
import { createVocabularyCheck } from './createVocabularyCheck';
import { getOptionIndexes, isListInRange, type LetterList } from './findLetterLists';
import { hasEnclosedLetter } from './findLetterTokens';
import { startsWithNonNoun } from './isArticle';
import {
  isAtClauseStart,
  isConditionalVerdict,
  isExplicitReference,
  isNamedAsOption,
  isRemarkLabel,
  startsAtClauseEnd,
} from './letterContext';
import { normalizeOption } from './normalizeText';
import { createLookahead, createLookbehind, joinWords } from './patterns';
import { COPULA, MODIFIER, QUANTIFIER, RELATION } from './vocabulary';

/** A preposition or verb that takes letters as its object: "a mix of A and C", "满足A和B". */
const GOVERNING_WORD = joinWords({
  en: 'of|in|on|to|by|with|from|between',
  zh: '满足|滿足|具[备備]|包[括含]|[结結]合|[是为為有由]',
  vi: 'của|gồm|hợp',
  id: 'dari|gabungan',
});
const NON_LABEL_LETTER = /[I-Zi-z\u4e00-\u9fff]/;

/** True when an option holds letters and otherwise only function words: "A & C only". */
const hasOnlyLetters = createVocabularyCheck(
  joinWords({ en: '[a-h]+(?!\\+\\+)|to|through', zh: '至|到', vi: 'đến', id: 'sampai' }),
  '[+/.~–—-]',
  RELATION,
);

const endsWithGoverningWord = createLookbehind(`${GOVERNING_WORD} ?`);
const endsWithQuantifier = createLookbehind(`${QUANTIFIER} `);
const endsWithRelation = createLookbehind(`${RELATION}(?: not| for| in)? ?`);
const startsWithRelationEnd = createLookahead(' ?(?:除外|[以之]?外|相同|相反)');
const endsWithComparison = createLookbehind('(?:^|[与與和跟]) ?');
const startsWithPredicate = createLookahead(` ?(?:${COPULA}|${MODIFIER}|[两兩二三]者|同[时時])`);
/** A noun that several letters share: "A and B antigens", "A、B两点". */
const startsWithSharedNoun = createLookahead(
  ' [a-z]{2,}[^s ]s\\b',
  ' ?[两兩三]?[个個种種]?(?:[点點型类類股级級族端]|(?<=[两兩三])相|[细細]胞)',
);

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
  if (list.tokens.length < 2) return false;
  if (endsWithQuantifier(list.before)) return true;
  const hasNounBefore = !isAtClauseStart(list) && !endsWithGoverningWord(list.before);
  return !hasNounBefore && (isNounPhraseEnd(list) || !startsWithSharedNoun(list.after));
}

/** True when one of lists is presented as an option: "unlike option A", "B is wrong". */
function namesOption(lists: LetterList[]): boolean {
  return lists.some((list) => isNamedAsOption(list) || isExplicitReference(list));
}

/** True when a stem, whose letter lists are stemLists, names an option or repeats all of the labels. */
export function stemCitesLetters(stemLists: LetterList[], optionCount: number): boolean {
  return (
    namesOption(stemLists) ||
    stemLists.some((list) => isObjectOfRelation(list) || isConditionalVerdict(list)) ||
    areOptionRemarks(stemLists.filter(isRemarkLabel), [], optionCount)
  );
}

/** True when option, whose letter lists are lists, refers to other options by their labels. */
export function optionCitesLetters(
  option: string,
  lists: LetterList[],
  stemLists: LetterList[],
  optionCount: number,
): boolean {
  if (hasEnclosedLetter(option)) return true;
  if (lists.length === 0) return false;
  if (namesOption(lists)) return true;

  const inRangeLists = lists.filter((list) => isListInRange(list, optionCount));
  const isLettersOnly = inRangeLists.length === lists.length && hasOnlyLetters(normalizeOption(option));
  if (isLettersOnly && new Set(getOptionIndexes(inRangeLists)).size >= 2) return true;

  // "A only" and "not B" cite an option, whereas "C" alone is a value.
  const isQualifiedLetter = isLettersOnly && NON_LABEL_LETTER.test(option);
  const isStemTerm = createTermCheck(stemLists);
  return inRangeLists
    .filter((list) => isQualifiedLetter || isObjectOfRelation(list) || isBareList(list))
    .some((list) => list.letters.some((letter) => !isStemTerm(letter, list)));
}
