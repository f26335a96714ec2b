import { createWordPattern } from '../text/words';
import { QUESTION_WORDS } from '../vocabulary';
import { matchTypeTag } from './headings';

export interface QuestionNumber {
  value: number;
  /** Equal for the numbers of one list: 'word', 'numero', 'parenthesized', 'outline', 'bare' or the delimiter. */
  style: string;
  /** True when the digits could be text, so they count only where this value is expected. */
  isTentative: boolean;
  /** The number occupies folded.slice(start, end). A type tag or an answer slot may precede it. */
  start: number;
  end: number;
}

interface NumberPattern {
  /** Group 1 is the value. Group 2 is the delimiter, which is the style when style is null. */
  pattern: RegExp;
  style: string | null;
  isTentative: boolean;
}

const QUESTION_WORD = createWordPattern(QUESTION_WORDS);

/** In order of preference. The search stops at the first match that is not tentative. */
const NUMBER_PATTERNS: NumberPattern[] = [
  // `4.`, `4、`, `4)`, `4<tab>`
  { pattern: /^(\d{1,5}) {0,2}([、)\]\t]|[.:](?!\d))(?:[.、)](?!\.))?/, style: null, isTentative: false },
  // `Q.4)`, `Question 4`, `Câu 4:`
  {
    pattern: new RegExp(
      `^\\[?${QUESTION_WORD}[\\s.:#-]{0,4}(\\d{1,5})(?: ?[.:、)\\]]+| [-–](?= )|(?![\\da-z]))`,
      'i',
    ),
    style: 'word',
    isTentative: false,
  },
  // `第4题`
  { pattern: /^\[?第 ?(\d{1,5}) ?小?[题題][.:、,\]]?/, style: 'word', isTentative: false },
  // `(4)`, `[4]`
  { pattern: /^[([] ?(\d{1,3}) ?[)\]][.、]?/, style: 'parenthesized', isTentative: false },
  // `NO.4`, but also `No. 2 pencils`
  { pattern: /^no[.:] ?(\d{1,5})[.:、)]?/i, style: 'numero', isTentative: true },
  // `1.4 Which`, `1-4. Which`
  { pattern: /^(?:\d{1,2}[.-]){1,2}(\d{1,3})(?:[.、)](?!\d)|\s)/, style: 'outline', isTentative: true },
  // `2.2020年`, but also `0.8倍`
  { pattern: /^(\d{1,5})(\.)(?=\d)/, style: null, isTentative: true },
  // `4天空是`, `4 Which`, `4,Which`, `4 - Which`, a number on its own line
  { pattern: /^(\d{1,5})(?: ?[,。\-–/](?!\d)|(?![\d.,:%a-z-]))/, style: 'bare', isTentative: true },
];

const MARK = '[A-Ha-hTXO○√×✓✗╳对错]';
/** Before the number: the slot or the answer of `( B ) 4.`, `(2) 4.`, `____ 4.` or `B 4.` */
const LEADING_SLOT = new RegExp(
  `^(?:\\(\\s{0,12}(?:[1-8]|${MARK}{0,8})\\s{0,12}\\)|_{1,12} ?${MARK}? ?_{1,12}|[A-HT√×]{1,5}(?=\\s|\\d+、))\\s*(?=\\d{1,5} ?[.、)] ?\\D.{3})`,
);
/** Before the number: indentation, a bullet, or the ordinal of `(二)1.` */
const LEADING_DECORATION = /^[\s•●·*#]*(?:\([一二三四五六七八九十]\) ?(?=\d{1,5}[.、]))?/;
/** A digit near the start of the line, as a quick first test */
const EARLY_DIGIT = /^\s*[^\d\s]\D{0,20}\d|^\s*\d/;

/** Returns the readings of the number at the start of a line, likeliest first. */
export function matchQuestionNumbers(folded: string): QuestionNumber[] {
  const numbers: QuestionNumber[] = [];
  if (!EARLY_DIGIT.test(folded)) return numbers;
  const undecorated = folded.replace(LEADING_DECORATION, '');
  const prefixLength = matchTypeTag(undecorated)?.length ?? LEADING_SLOT.exec(undecorated)?.[0].length ?? 0;
  const text = undecorated.slice(prefixLength);
  const offset = folded.length - text.length;
  for (const { pattern, style, isTentative } of NUMBER_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    numbers.push({
      value: Number(match[1]),
      style: style ?? match[2],
      isTentative,
      start: prefixLength > 0 ? offset : 0,
      end: offset + match[0].length,
    });
    if (!isTentative) break;
  }
  return numbers;
}
