import { compileAlternatives, joinWords } from './patterns';
import {
  CONJUNCTION,
  COPULA,
  DIRECTION,
  ITEM_NOUN,
  MODIFIER,
  OPTION_NOUN,
  QUANTIFIER,
  VERDICT,
} from './vocabulary';

const FILLER = joinWords({
  en:
    'of|for|no|there|these|those|them|they|just|alone|together|along|with|then|followed by|respectively|' +
    'see|listed|given|mentioned|apply|applies|possible',
  zh: '可以|可能|可|能|行|只|仅|僅|没|沒|无|無|各|兼|[以之]?外|选|選|属于|屬於|包括|符合|成立|需要|既|又|且|加',
  vi: 'các|những|có|nào|phải|được|ở|nêu|kể|đây|còn lại',
  id: 'ada|satu ?pun|satu|dari|ini|bisa',
});

const PUNCTUATION = '[\\s,;、&()[\\]"“”]+';

const FUNCTION_WORDS = [
  OPTION_NOUN,
  ITEM_NOUN,
  VERDICT,
  DIRECTION,
  QUANTIFIER,
  CONJUNCTION,
  COPULA,
  MODIFIER,
  FILLER,
];
const FUNCTION_WORD = compileAlternatives([PUNCTUATION, ...FUNCTION_WORDS], 'y');

/** Returns the index after the match of the sticky pattern at startIndex, or null when it does not match. */
function findMatchEnd(pattern: RegExp, text: string, startIndex: number): number | null {
  pattern.lastIndex = startIndex;
  return pattern.test(text) ? pattern.lastIndex : null;
}

/**
 * Returns a predicate that tests whether a normalised option has no subject matter: it consists of function
 * words, such as "both", "and" and "correct", and of matches of extraSources.
 */
export function createVocabularyCheck(...extraSources: string[]): (normalizedOption: string) => boolean {
  const extraWord = compileAlternatives(extraSources, 'y');
  return (text) => {
    let index: number | null = 0;
    while (index !== null && index < text.length) {
      index = findMatchEnd(extraWord, text, index) ?? findMatchEnd(FUNCTION_WORD, text, index);
    }
    return index !== null;
  };
}
