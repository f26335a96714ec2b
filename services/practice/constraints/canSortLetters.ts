import { LIST_PLACEHOLDER, type LetterList } from './findLetterLists';
import { areLettersAscending } from './findLetterTokens';
import { isInOneClause } from './letterContext';
import { normalizeText } from './normalizeText';
import { createLookahead, joinWords } from './patterns';
import { CONJUNCTION, OPTION_NOUN } from './vocabulary';

const ORDER_WORD = new RegExp(
  joinWords({
    en: 'respective(?:ly)?|former|latter|in turn|order(?! to)|sequence|the (?:first|second)',
    zh: '分别|分別|依次|依序|顺序|順序|排序|排列|先后|先後|前者|后者|後者',
    vi: 'lần lượt|tương ứng|thứ tự',
    id: 'masing-masing|berturut-turut|(?:ber)?urutan(?:nya)?',
  }),
);

/** A second list in the same sentence, which may pair with the letters: "A and C are a gas and a solid". */
const startsParallelList = createLookahead(
  `[^.。\\n]*?(?:、|${CONJUNCTION})(?! ?${OPTION_NOUN}? ?${LIST_PLACEHOLDER})`,
);

/** True when explanation has a word such as "respectively" that gives the order of a list a meaning. */
export function hasOrderWord(explanation: string): boolean {
  return ORDER_WORD.test(normalizeText(explanation));
}

/** True when list is a set that its author wrote in ascending order, so that sorting keeps its meaning. */
export function canSortLetters(list: LetterList): boolean {
  return areLettersAscending(list.letters) && isInOneClause(list) && !startsParallelList(list.after);
}
