import { createVocabularyCheck } from './createVocabularyCheck';
import { normalizeOption } from './normalizeText';
import { compileAlternatives, createLookahead } from './patterns';
import {
  COPULA,
  COUNT,
  COUNT_WORDS,
  DIRECTION,
  ITEM_NOUN,
  OPTION_NOUN,
  QUANTIFIER,
  VERDICT,
} from './vocabulary';

/** Every summary option has a keyword of one of these patterns. */
const SUMMARY_PRECHECKS = [
  /\b(?=[a-t])(?:a(?:ll|ny|bove)|no(?:ne)?|n?either|both|e(?:ach|very\w*|lse)|others?|the(?:se|m)|first|listed)\b/,
  /^.{0,12}(?:[都均皆兼]|以 ?上|[上前] ?[述列面]|前[两兩二三四五2-5]|全 ?[部对對错錯是不选選正]|[两兩二三四]者|其[他它余餘]|所有)|^\s*[无無没沒]/,
  /[ảềọ]|không|trên|khác/,
  /\b(?=[adklst])(?:semua|seluruh|ke(?:dua|tiga|empat)|duanya|lainnya|tidak|(?:di)?atas)/,
];

const SPACE_BETWEEN_HAN = / (?<=[\u4e00-\u9fff] )(?=[\u4e00-\u9fff])/g;

/** "the first three", "前三个" */
const LEADING_RANGE = `(?:\\bfirst |前面?)${COUNT}`;
/** "no correct answer", "没有正确答案", "tidak ada yang benar" */
const NO_ANSWER = `^(?:no |there is no |[无無没沒]|không (?:có|câu|ý|đáp|phương)|tidak ada ).{0,20}(?:${OPTION_NOUN}|${VERDICT})`;
const SUMMARY_KEYWORD = compileAlternatives([QUANTIFIER, LEADING_RANGE, NO_ANSWER]);
const hasNoSubjectMatter = createVocabularyCheck(`(?:${LEADING_RANGE}|${COUNT})(?!-)[个個种種者]?`);

const EN_QUANTITY = '(?:all|none|both|n?either|any|each|some|one|two|three|combination)';
const ZH_QUANTITY = `(?:[都均皆全各任兼无無没沒]|所有|之一|共同|${COUNT}[者种種个個点點]|${OPTION_NOUN}|${ITEM_NOUN}|正[确確]|不[对對])`;

/** Phrases that refer to the other options wherever they are, whatever subject matter accompanies them. */
const SUMMARY_PHRASE = compileAlternatives([
  ` (?:of the|of|the) (?<=\\b${EN_QUANTITY} (?:of |the ){1,2})(?:${DIRECTION}|${OPTION_NOUN})(?![ -]average| [0-9])`, // all of the above methods work
  `the above(?:$|[,;]| (?:${COPULA}|${OPTION_NOUN}|${COUNT}|and|all))`, // depends on the above
  `[以上前][上述列](?<=(?:^|[,(是非除含括备備有合足于於])(?:以上|上述|上列|前述))(?![海级級帝市])(?:.{0,8}${ZH_QUANTITY}|(?<=...)$)`, // 以上方法均可行
]);

const startsWithSummaryPhrase = createLookahead(
  `(?:more than |only |any |an? )?${EN_QUANTITY} (?:of )?(?:these|them)\\b`, // none of these will compile
  '(?:all|none) above[ -](?:mentioned|listed)', // all above-mentioned methods
  '(?:(?:the answer is )?not (?:listed|given above|mentioned above)|something else|nothing above)(?: above| here)?$', // not listed
  'others? ?[(:]', // other (please specify)
  '(?:上面|前面|以下|下列|下述|下面).{0,6}[都均皆]', // 下列方法都可行
  '(?:tất cả|cả|các|những|mọi|không|hai|ba|bốn) .{0,40}(?:trên|dưới đây)(?:$|,| đều| đúng| sai| là)', // tất cả các yếu tố trên
  '(?:một )?(?:đáp án|phương án|ý kiến|kết quả|đáp số) khác$', // đáp án khác
  '(?:semua|seluruh|kedua|ketiga|tidak|bukan).{0,40} di ?atas(?:$|,| benar| salah| tidak| adalah| dapat| yang)', // semua faktor di atas
);

const HAS_DIRECTION = compileAlternatives([DIRECTION, LEADING_RANGE]);
/** "two of the above" selects from all of the options, so it states no count. */
const COUNT_PATTERNS = COUNT_WORDS.map(({ count, source }) => ({
  count,
  pattern: new RegExp(`${source}(?! of )`),
}));
const LEADING_RANGE_PHRASE = new RegExp(LEADING_RANGE, 'g');

/** An option that refers to the other options as a group, such as "All of the above". */
export interface SummaryOption {
  /** How many options it points to, as 3 in "前三项", or null when it covers any number. */
  statedCount: number | null;
  /** The normalised option without a range such as "first three", which statedCount accounts for. */
  remainingText: string;
}

/** True when text has a keyword and no subject matter: "both are correct", but not "all mammals". */
function hasOnlySummaryWords(text: string): boolean {
  return hasNoSubjectMatter(text) && SUMMARY_KEYWORD.test(text);
}

function findStatedCount(text: string): number | null {
  if (!HAS_DIRECTION.test(text)) return null;
  if (text.startsWith('both ')) return 2;
  const countedText = text.match(LEADING_RANGE_PHRASE)?.[0] ?? text;
  return COUNT_PATTERNS.find(({ pattern }) => pattern.test(countedText))?.count ?? null;
}

/** Returns null when foldedOption does not refer to the other options as a group. */
export function parseSummaryOption(foldedOption: string): SummaryOption | null {
  if (!SUMMARY_PRECHECKS.some((precheck) => precheck.test(foldedOption))) return null;
  const text = normalizeOption(foldedOption).replace(SPACE_BETWEEN_HAN, '');
  if (!startsWithSummaryPhrase(text) && !SUMMARY_PHRASE.test(text) && !hasOnlySummaryWords(text)) return null;
  return { statedCount: findStatedCount(text), remainingText: text.replace(LEADING_RANGE_PHRASE, '') };
}
