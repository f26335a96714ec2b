import { LIST_PLACEHOLDER, type LetterList } from './findLetterLists';
import { createLookahead, createLookbehind, joinWords } from './patterns';
import { COPULA, ITEM_NOUN, MODIFIER, OPTION_NOUN, VERDICT } from './vocabulary';

/** A verb whose object is an option: "choose B", "故选B". */
const SELECTION_VERB = joinWords({
  en: 'choose|select|pick|eliminates?|rules? out|ans\\.?',
  zh: '选择|選擇|选|選|排除|答',
  vi: 'chọn|loại trừ|loại bỏ',
  id: 'pilih|memilih|jawab|kunci(?= ?:)',
});

/** A word after which a letter is the subject of a clause and not part of a term: "so B", "故B". */
const CLAUSE_OPENER = joinWords({
  en: 'so|thus|hence|therefore|because|since|while|whereas|but|and|why|that|only|both|n?either|although',
  zh: '故|所以|因此|因而|因为|因為|可知|可见|可見|只有|仅|僅|则|則|而|但|即|其中|所述|[本此][题題]|正确|正確|错误|錯誤',
  vi: 'nên|vậy|do đó|vì|còn|nhưng|và|chỉ có|chỉ|cả|suy ra',
  id: 'jadi|maka|sehingga|karena|karena itu|sedangkan|tetapi|namun|dan|hanya|baik',
});

/** A word that starts the next clause: "B because", "B因为". */
const CLAUSE_CONNECTOR = joinWords({
  en: 'because|since|as|which|while|whereas|but|and|so|for|if|when|given|due|here|too|only|in|although',
  zh: '因为|因為|由于|由於|解析|理由',
  vi: 'vì|do|bởi|nên|còn|nhưng|và|nhất',
  id: 'karena|sebab|yaitu|sedangkan|tetapi|dan',
});

/** A judgement that needs no VERDICT word: "B is ruled out", "B符合题意". */
const OUTCOME = joinWords({
  en: 'best|ruled out|eliminated|excluded',
  zh: '符?合[题題]意|[与與][题題][意干幹]|[当當入可]?[选選](?![择擇用取])|可?排除',
  vi: 'bị loại|phù hợp',
  id: 'sesuai',
});

const CONDITION = joinWords({ en: 'if|given|assuming', zh: '如果|若|假[设設]', vi: 'nếu', id: 'jika' });

const CLAUSE_END = `(?: ?(?:$|[,.;:!?。\\n()\\]】–—]|${CLAUSE_CONNECTOR})| - )`;
const LINKING_WORDS = `(?: ?(?:${COPULA}|${MODIFIER}|${ITEM_NOUN}|${OPTION_NOUN}|an? )){0,5} ?`;

/** "option B", "选项B" */
const endsWithOptionNoun = createLookbehind(`(?:${OPTION_NOUN}|${joinWords({ vi: 'câu|(?<!chú )ý' })}) ?`);
/** "options A and C" */
const endsWithPluralNoun = createLookbehind(`${OPTION_NOUN}(?<=s) `, `các ${OPTION_NOUN} `);
/** "B项", but not "B项目" */
const startsWithOptionNoun = createLookahead(' ?(?:[两兩三四][个個]?)?(?:[选選][项項]|[项項](?!目|工程))');

const endsWithAnswerPhrase = createLookbehind(
  `(?:${OPTION_NOUN}|${SELECTION_VERB})${LINKING_WORDS}[:\\]】=–—-]{0,2} ?`, // the answer is B, 故选B
  `${VERDICT}${LINKING_WORDS}(?:${COPULA} ?:?|:) ?`, // 正确的是B, đáp án đúng là B
);
const startsWithVerdict = createLookahead(
  `(?: ?[:–—-])?${LINKING_WORDS}(?:${VERDICT}|${OUTCOME})(?: ?(?:${ITEM_NOUN}|${OPTION_NOUN}|的)){0,2}${CLAUSE_END}`, // B is wrong
  ` ?${COPULA}${LINKING_WORDS}${OPTION_NOUN}${CLAUSE_END}`, // B is the answer
  `${LINKING_WORDS}(?:正[确確]|错误|錯誤)(?: ?${LIST_PLACEHOLDER}| )`, // A正确B错误
);
const startsWithRange = createLookahead(
  `(?:[选選]?[项項])? ?(?:[-–—~〜…]+|\\.{2,}|${joinWords({ en: 'to|through', zh: '至|到', vi: 'đến|tới', id: 'sampai|hingga' })})` +
    ` ?${OPTION_NOUN}? ?\\(?${LIST_PLACEHOLDER}`,
);
const endsAtPunctuation = createLookbehind('(?:^|[,.;:!?。\\n)\\]】•→⇒–—]|[=-]>|(?:^|[^a-z])[(-]) ?');
const startsWithLabelPunctuation = createLookahead(' ?[:.、)–—]', ' - ');

export const startsAtClauseEnd = createLookahead(CLAUSE_END);
const endsWithCondition = createLookbehind(`${CONDITION} ?`);
const endsWithClauseOpener = createLookbehind(`${CLAUSE_OPENER} ?`);

/** True when no noun precedes list: "so B", but not "vitamin B". */
export function isAtClauseStart({ before }: LetterList): boolean {
  return endsAtPunctuation(before) || endsWithClauseOpener(before);
}

/** True when an adjacent noun says that list starts or ends with an option: "option B", "B项". */
export function isNamedAsOption({ before, after }: LetterList): boolean {
  return endsWithOptionNoun(before) || startsWithOptionNoun(after);
}

/** True for "if A is wrong", where the letter may be an option or a proposition. */
export function isConditionalVerdict({ before, after }: LetterList): boolean {
  return endsWithCondition(before) && startsWithVerdict(after);
}

/** True when list is the first end of a range: "A–C", "A项至C项". */
export function isRangeStart(list: LetterList): boolean {
  return startsWithRange(list.after);
}

/** True when list heads a remark, as each letter does in "A: too slow. B: too large." */
export function isRemarkLabel(list: LetterList): boolean {
  if (list.tokens[0].isLowercase) return false;
  if (!endsAtPunctuation(list.before) && !list.before.endsWith(' ')) return false;
  return list.isBracketed || startsWithLabelPunctuation(list.after);
}

/** False for "the answer is B and C is wrong", where the letters belong to two clauses. */
export function isInOneClause(list: LetterList): boolean {
  if (!list.canSpanClauses || startsAtClauseEnd(list.after) || endsWithPluralNoun(list.before)) return true;
  return isAtClauseStart(list) && !endsWithAnswerPhrase(list.before);
}

/** True when the words around list show that each of its letters is the label of an option. */
export function isExplicitReference(list: LetterList): boolean {
  const { before, after, tokens } = list;
  if (tokens.some((token) => token.isWordLike)) return false;
  const followsOptionNoun = endsWithOptionNoun(before);
  if (followsOptionNoun && isInOneClause(list)) return true;
  if (followsOptionNoun || endsWithAnswerPhrase(before)) {
    return startsAtClauseEnd(after) || startsWithOptionNoun(after) || startsWithVerdict(after);
  }
  if (list.isBracketed && tokens[0].isLowercase) return false;
  if (startsWithOptionNoun(after)) return isInOneClause(list);
  return isAtClauseStart(list) && startsWithVerdict(after);
}
