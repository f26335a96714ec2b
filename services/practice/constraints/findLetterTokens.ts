import { isArticle, isPlainArticleAt } from './isArticle';
import { normalizeText } from './normalizeText';
import { createLookahead, createLookbehind, LATIN_LETTERS } from './patterns';
import { COPULA, OPTION_NOUN, VERDICT } from './vocabulary';

const CONTEXT_LENGTH = 24;

/** One character of a text that may be the label of an option. */
export interface Letter {
  textIndex: number;
  optionIndex: number;
}

/** A standalone letter ("B") or a run of distinct letters ("ABD"). */
export interface LetterToken {
  startIndex: number;
  endIndex: number;
  letters: Letter[];
  isLowercase: boolean;
  /** True when the token reads as a word although a noun introduces it: "Answer: A cell", "option B-2". */
  isWordLike: boolean;
}

const ENCLOSED_LETTER = /[⒜-⒣Ⓐ-Ⓗⓐ-ⓗ]/;
const LABEL_LETTERS = 'A-Ha-hＡ-Ｈａ-ｈ';

/** Letters A to H that are not part of a longer word, a number ("3D") or a unit ("°C"). */
const LETTER_RUN = new RegExp(
  `[${LABEL_LETTERS}](?<![${LATIN_LETTERS}0-9°].)[${LABEL_LETTERS}]{0,7}(?![${LATIN_LETTERS}])`,
  'g',
);

/** Words whose letters happen to be distinct and ascending. */
const ASCENDING_WORDS = ['ace', 'ad', 'ah', 'be', 'beg', 'cf', 'de', 'def', 'eg', 'eh'];

const isCompoundAt = createLookahead(
  '[A-Ha-h]+(?:[0-9]|_[A-Za-z0-9])', // B12, a_1
  '[Cc]\\+\\+|[CFcf]#|B[+-]? ?(?:tree|树|樹)', // C++, C#, B+ tree
  `[A-Ha-h]-(?!${VERDICT}|[A-H]+\\b)(?:[a-z]{2}|[A-Z]{2})`, // e-mail, C-SCAN
  '(?:[AD]/|(?<=[AD]/))[ABCD] ?(?:conver|test|[转轉][换換]|[测測][试試])', // A/D converter, A/B test
  'e\\.g\\b|a\\.m\\b|(?<=\\be\\.)g|(?<=\\bi\\.)e', // e.g., a.m., i.e.
  "(?<=[A-Za-z]['’])d|(?<=%)[a-h]", // I'd, %d
);
const endsWithOptionNoun = createLookbehind(`${OPTION_NOUN} ?`, '[选選] ?');
const endsWithAnswerLabel = createLookbehind(`${OPTION_NOUN}(?: ${COPULA})? ?[:–—-] ?`);
const endsWithAnswerVerb = createLookbehind('answers? ');

/** Returns 0 for "A", "a", "Ａ" and "ａ": in each of these alphabets the low five bits count from 1. */
function getOptionIndex(character: string): number {
  return (character.charCodeAt(0) & 0b11111) - 1;
}

/** True when text has a label such as ⒝ or Ⓑ, which is not tokenised and so cannot be rewritten. */
export function hasEnclosedLetter(text: string): boolean {
  return ENCLOSED_LETTER.test(text);
}

export function areLettersAscending(letters: Letter[]): boolean {
  return letters.every((letter, index) => index === 0 || letter.optionIndex > letters[index - 1].optionIndex);
}

/** False for "bad", "be", "Ca" and "ADD", which are words. True for "B", "abd" and "CA". */
function canBeLabels(run: string, isLowercase: boolean): boolean {
  if (!isLowercase && run !== run.toUpperCase()) return false;
  for (let index = 1; index < run.length; index++) {
    if (isLowercase ? run[index] <= run[index - 1] : run.indexOf(run[index]) < index) return false;
  }
  return !ASCENDING_WORDS.includes(run);
}

/** True when the words before run present it as a label: "option a", but not "answer a question". */
function isIntroducedAsLabel(text: string, startIndex: number, run: string): boolean {
  if (startIndex === 0) return false;
  const before = normalizeText(text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex));
  if (run === 'a') return endsWithOptionNoun(before) && !endsWithAnswerVerb(before);
  return endsWithOptionNoun(before) || endsWithAnswerLabel(before);
}

/** Finds the tokens of text that could be option labels. Articles and compounds such as "C++" are omitted. */
export function findLetterTokens(text: string): LetterToken[] {
  const tokens: LetterToken[] = [];
  for (let match = LETTER_RUN.exec(text); match; match = LETTER_RUN.exec(text)) {
    const run = match[0];
    const startIndex = match.index;
    if (isPlainArticleAt(text, startIndex)) continue;
    const isLowercase = run === run.toLowerCase();
    if (!canBeLabels(run, isLowercase)) continue;
    const isWordLike =
      ((run === 'a' || run === 'A') && isArticle(text, startIndex)) || isCompoundAt(text, startIndex);
    if (isWordLike && !isIntroducedAsLabel(text, startIndex, run)) continue;
    const letters = run.split('').map((character, offset) => ({
      textIndex: startIndex + offset,
      optionIndex: getOptionIndex(character),
    }));
    tokens.push({ startIndex, endIndex: startIndex + run.length, letters, isLowercase, isWordLike });
  }
  return tokens;
}
