import { sortAscending } from '@/utils/sortAscending';

import { AND_WORDS, ANSWER_PREFIXES, FALSE_WORDS, TRUE_WORDS } from '../vocabulary';
import { isDigit } from './characters';
import { foldText } from './foldText';
import { createWordMap, createWordPattern } from './words';

/** indexes is ascending. For 'truth' it is [0] (true) or [1] (false). */
export interface AnswerValue {
  kind: 'letters' | 'digits' | 'truth';
  indexes: number[];
}

const CIRCLED_DIGITS = '①②③④⑤⑥⑦⑧';
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v'];
const MAX_VALUE_LENGTH = 48;
const TRUTH_BY_WORD = createWordMap({ true: TRUE_WORDS, false: FALSE_WORDS });
/** The punctuation around `(B).` */
const SURROUNDING_PUNCTUATION = /^[\s([_"“'*:]+|[\s)\]_"”'*.。,;、!\ufe0f]+$/g;
/** `Option ` in `Option B` */
export const ANSWER_PREFIX = new RegExp(`^${createWordPattern(ANSWER_PREFIXES)}[\\s:]*(?=\\(?[A-H1-8])`, 'i');
/** The separators in `A, B and (C)` */
const SEPARATOR = new RegExp(`(?:[\\s,、;.&+|()]|${createWordPattern(AND_WORDS)})+`, 'gi');
/** As an option, these are more often variables than truth values: `A. x  B. y` */
const VARIABLE = /^[a-zXS]$/;
const LETTERS = /^(?:[A-H]+|[a-h]+)$/;
/** `2`, `1, 3`, `①③`. Adjacent digits and `1.5` are numbers, not labels. */
const DIGITS = /^(?:[1-8](?:[\s,、;&]+[1-8])*|[①-⑧\s,、]+)$/;

/** Returns 0 for `A` or `a`, 1 for `B` or `b`, and so on. */
export function getLetterIndex(letter: string): number {
  return (letter.charCodeAt(0) | 0x20) - 0x61;
}

/** Returns 0 for `1`, `①` or `i`, 1 for `2`, `②` or `ii`, and so on. */
export function getDigitIndex(digit: string): number {
  return isDigit(digit)
    ? Number(digit) - 1
    : Math.max(CIRCLED_DIGITS.indexOf(digit), ROMAN_NUMERALS.indexOf(digit));
}

export function isAscending(letters: string): boolean {
  return letters.split('').sort().join('') === letters;
}

function createValue(kind: AnswerValue['kind'], indexes: number[]): AnswerValue | null {
  const hasDuplicate = indexes.some((index, position) => indexes.indexOf(index) !== position);
  return hasDuplicate ? null : { kind, indexes: sortAscending(indexes) };
}

/** Parses folded text that holds only an answer: `B`, `a, c`, `(2)`, `√`. A lone `F` is 'truth'. */
export function parseAnswerValue(folded: string): AnswerValue | null {
  if (folded.length === 1 && folded >= 'A' && folded <= 'E') {
    return { kind: 'letters', indexes: [getLetterIndex(folded)] };
  }
  if (folded.length > MAX_VALUE_LENGTH) return null;
  const text = folded.replace(SURROUNDING_PUNCTUATION, '').replace(ANSWER_PREFIX, '');
  const truth = TRUTH_BY_WORD.get(text.toLowerCase());
  if (truth) return { kind: 'truth', indexes: [truth === 'true' ? 0 : 1] };

  const symbols = text.replace(SEPARATOR, '');
  if (DIGITS.test(text)) return createValue('digits', symbols.split('').map(getDigitIndex));
  if (ROMAN_NUMERALS.includes(text)) return createValue('digits', [getDigitIndex(text)]);
  if (!LETTERS.test(symbols)) return null;
  const isLowerCaseWord = symbols === text && text >= 'a' && !isAscending(text);
  return isLowerCaseWord ? null : createValue('letters', symbols.split('').map(getLetterIndex));
}

/** For two options that mean true and false, returns each one's index in TRUE_FALSE_OPTIONS. */
export function getTruthIndexes(options: { text: string }[]): number[] | null {
  if (options.length !== 2) return null;
  const indexes = options.flatMap(({ text }) => {
    const value = parseAnswerValue(foldText(text));
    return value?.kind === 'truth' && !VARIABLE.test(text) ? value.indexes : [];
  });
  return indexes.length === 2 && indexes[0] !== indexes[1] ? indexes : null;
}
