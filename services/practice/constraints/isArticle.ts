import { normalizeText } from './normalizeText';
import { compileAlternatives, createLookahead, createLookbehind, joinWords } from './patterns';
import { CONJUNCTION, COPULA, OPTION_NOUN, VERDICT } from './vocabulary';

const CONTEXT_LENGTH = 40;

/** A word that follows a label but never an article: "A because", "A cannot". */
const NON_NOUN = joinWords({
  en:
    'because|since|as|but|so|if|when|while|which|that|than|then|the|an?|its?|this|only|alone|also|not|too|' +
    'here|both|all|just|never|always|still|instead|however|with|without|for|to|of|in|on|at|by|from|through|' +
    "along|together|followed|depending|have|(?:has|had|do|does|did|could|would|should)(?:n['’]t)?|can|cannot|will|may|might|must",
  vi: 'sai|cho|do|khi',
  id: 'benar|salah|tepat|karena|tidak|bukan|kurang|saja|juga|yang',
});

/** An English verb with its subject before it: "A describes", "A wrongly assumes", "A ignored the". */
const INFLECTED_VERB =
  '(?:[a-z]+ly |best |better )?(?:[a-z]+[b-hj-rtv-z]s(?![a-z-])|[a-z]+ (?:the|an?) |[a-z]{3,}ed(?:$|[.;]| that| to| because))';
const SINGULAR_NOUN_IN_S = '(?:series|species|lens|means (?:of|to)|news|sales|systems|[a-z]+ics) ';
const FUNCTION_WORD = `(?:${NON_NOUN}|${CONJUNCTION}|${COPULA})(?!-)`;

/** True when the text after a letter starts with a function word, so the letter modifies no noun. */
export const startsWithNonNoun = createLookahead(` ${FUNCTION_WORD}`);

/** The most frequent article, "a" between two lowercase words. It is recognised without normalisation. */
export const isPlainArticleAt = createLookahead(
  `a(?<= [a-z]+,? a)(?<!${OPTION_NOUN} a) (?!${FUNCTION_WORD})[a-z]+[ ,.-]`,
);

const startsWithEnglishWord = createLookahead(` ["'“‘($]?[a-z0-9]+(?![a-z0-9à-ưạ-ỹ])`);
const startsWithPredicate = createLookahead(
  ` (?!${SINGULAR_NOUN_IN_S})${INFLECTED_VERB}`,
  ` ${VERDICT}(?:$|[,.;:\\n]| because| since| as )`,
);
const endsAtSentenceStart = createLookbehind(`(?:^|[.!?:;。\\n"“‘'()\\]】•–—-]) ?`);

/** Evidence of a language without the article "A": Han, a Vietnamese letter or an Indonesian word. */
const NON_ENGLISH_TEXT = compileAlternatives([
  '[\\u4e00-\\u9fffàáâãìíòóôùúýăđơưạ-ỹ]',
  '\\b(?:yang|dan|adalah|karena|tidak|dengan|untuk|dari|pada|itu|me(?:ng|ny|nj|nc|rup)[a-z]+|[a-z]{3,}kan)\\b',
]);

/** True when the "a" or "A" at text[index] is the English article, as in "A cell divides". */
export function isArticle(text: string, index: number): boolean {
  const after = normalizeText(text.slice(index + 1, index + CONTEXT_LENGTH));
  if (!startsWithEnglishWord(after) || startsWithNonNoun(after)) return false;
  const isSentenceStart = endsAtSentenceStart(normalizeText(text.slice(Math.max(0, index - 4), index)));
  if (!isSentenceStart) return text[index] === 'a';
  return !startsWithPredicate(after) && (text[index] === 'a' || !NON_ENGLISH_TEXT.test(after));
}
