import { compileAlternatives, joinWords } from './patterns';
import {
  CONJUNCTION,
  COPULA,
  DIRECTION,
  ITEM_NOUN,
  MODIFIER,
  OPTION_NOUN,
  QUANTIFIER,
  RELATION,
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

const FUNCTION_WORD = compileAlternatives(
  [OPTION_NOUN, ITEM_NOUN, RELATION, VERDICT, DIRECTION, QUANTIFIER, CONJUNCTION, COPULA, MODIFIER, FILLER],
  'g',
);
const WORD = /[^\s,;、&()[\]"“”]+/g;

/**
 * Returns the words of normalizedOption that carry its subject matter.
 * "both a and b are correct" gives ['a', 'b'], and "none of these" gives [].
 */
export function removeFunctionWords(normalizedOption: string): string[] {
  return normalizedOption.replace(FUNCTION_WORD, ' ').match(WORD) ?? [];
}
