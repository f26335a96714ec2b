import { createVocabularyCheck } from './createVocabularyCheck';
import { normalizeOption, normalizeText } from './normalizeText';
import { compileAlternatives, createLookahead, joinWords } from './patterns';
import type { QuestionText } from './questionText';
import { CONJUNCTION, COPULA, ITEM_NOUN, OPTION_NOUN, QUANTIFIER, RELATION, VERDICT } from './vocabulary';

/** A digit that is not part of a longer number. It is tested before any normalisation. */
const SINGLE_DIGIT_PRECHECK = /[1-8１-８①-⑧⑴-⑻](?<![0-9].)(?![0-9])/;
const hasOnlyNumbers = createVocabularyCheck('[1-8](?![0-9])', '\\+', RELATION);
/** "both 1 and 2 are fast" */
const startsWithNumberPair = createLookahead(
  `${QUANTIFIER} \\(?[1-8]\\)? (?:${CONJUNCTION}|&) \\(?[1-8]\\)? `,
);
/** "3, 1, 2" */
const NUMBER_SEQUENCE = /^[1-8 ,、()]+$/;
/** Numbers that are values: the output "1 2 3", the sum "1+2" and the point "(1, 2)". */
const NUMERIC_VALUE = /^[1-8\s+]+$|^\([1-8, ]+\)$/;
/** "①和③": circled numbers label statements, even ones that the stem shows only in a picture. */
const CIRCLED_NUMBER_LIST = /^[①-⑧\s,，、和与與及。]+$/;
const RELATION_WORD = new RegExp(RELATION);

const STANDALONE_NUMBER = /(?<![0-9]|[0-9]\.)[1-8](?![0-9]|\.[0-9])/g;
const CIRCLED_NUMBER = /[①-⑧]/g;
const LIST_MARKER = compileAlternatives(
  [
    '(?<![0-9a-z])[1-8](?=[)、:]|\\.(?![0-9]|$))', // (1), 2.
    `(?<=(?:${ITEM_NOUN}|${joinWords({ en: 'line|step', vi: 'dòng|bước', id: 'baris|langkah' })}) ?)[1-8](?![0-9])`, // statement 1
  ],
  'g',
);

const ANSWER_NUMBER = compileAlternatives(
  [
    `[1-8](?<=(?:${OPTION_NOUN} ?${COPULA}? ?:?|[选選]) ?\\(?.)(?=\\)?(?:$|[,.;。](?![0-9])| because))`, // the answer is 2
    `[1-8](?<![0-9a-z.].)(?=\\)? ?(?:${COPULA} ${VERDICT}|正[确確]|错误|錯誤))`, // 2 is correct
  ],
  'g',
);

/** Returns the digits that pattern matches in text, where "①" counts as the list marker "(1)". */
function findNumbers(text: string, pattern: RegExp): string[] {
  return normalizeText(text.replace(CIRCLED_NUMBER, '($&)')).match(pattern) ?? [];
}

/** True when option refers to other options by number, as "Both 1 and 2" does unless the stem lists 1 and 2. */
export function citesNumbers(option: string, { stem, options }: QuestionText): boolean {
  if (!SINGLE_DIGIT_PRECHECK.test(option) || CIRCLED_NUMBER_LIST.test(option)) return false;
  const text = normalizeOption(option);
  if (NUMERIC_VALUE.test(text) || !(hasOnlyNumbers(text) || startsWithNumberPair(text))) return false;
  const numbers = [...new Set(text.match(STANDALONE_NUMBER))];
  if (numbers.length < 2 && !RELATION_WORD.test(text)) return false;
  if (numbers.some((number) => Number(number) > options.length)) return false;
  const stemNumbers = findNumbers(stem, NUMBER_SEQUENCE.test(text) ? STANDALONE_NUMBER : LIST_MARKER);
  return numbers.some((number) => !stemNumbers.includes(number));
}

/** True when explanation gives the answer as an in-range number that is in neither the stem nor an option. */
export function citesAnswerNumber(explanation: string, { stem, options }: QuestionText): boolean {
  if (!SINGLE_DIGIT_PRECHECK.test(explanation)) return false;
  const numbers = findNumbers(explanation, ANSWER_NUMBER).filter(
    (number) => Number(number) <= options.length,
  );
  if (numbers.length === 0) return false;
  const questionNumbers = findNumbers([stem, ...options].join('\n'), STANDALONE_NUMBER);
  return numbers.some((number) => !questionNumbers.includes(number));
}
