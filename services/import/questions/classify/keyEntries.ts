import { parseAnswerValue } from '../text/answerValue';
import { createWordPattern } from '../text/words';
import { FALSE_WORDS, QUESTION_WORDS, TRUE_WORDS } from '../vocabulary';

export interface KeyEntry {
  number: number;
  answerText: string;
  explanationLines: string[];
}

/** A line with this many entries is a key wherever it stands, and may contain a typing error. */
export const MIN_CERTAIN_ENTRY_COUNT = 3;

const MIN_COVERED_RATIO = 0.7;
const NUMBER_PREFIX = `(?:${createWordPattern(QUESTION_WORDS)}[ .]{0,2}|[第([])`;
const TRUTH = createWordPattern(TRUE_WORDS, FALSE_WORDS);
const DELIMITER = '[题\\s.、:,=)\\]([\\-–—]{0,12}';
const RANGE_END = '(?: ?[-~—–至]{1,3} ?(\\d{1,5}))';
/** `1.B`, `(2) A,C`, `3、√`, `1-5 BADCA`. Groups: the number, the end of a range, the answers. */
const ENTRY_SOURCE =
  `${NUMBER_PREFIX}?(\\d{1,5})${RANGE_END}?${DELIMITER}` +
  `((?:${TRUTH}(?![a-z])|[A-HTYNX])(?:[A-Z√×✓✗╳对错正确误,、 \\t]{0,200}[A-Z√×✓✗╳对错确误])??)` +
  `(?:[\\s)\\],;、.。|]{0,40}(?=${NUMBER_PREFIX}?\\d|$))`;
const ENTRY = new RegExp(ENTRY_SOURCE, 'gi');
/** The start of a line of entries. One stray character is allowed for a mistyped number, as in `1l.B`. */
const ENTRY_START = new RegExp(
  `^\\s*(?:(?=\\d)|${NUMBER_PREFIX})\\d{1,5}(?!\\d)${RANGE_END}?(?: ?[lO])?${DELIMITER}(?:[A-HTYNX]+(?![a-z])|${TRUTH}(?![a-z]))`,
  'i',
);
/** `1. (3)` or `2-4`: the key of options with digit labels */
const DIGIT_ENTRY = /(\d{1,5})(?: ?[.、:)\-–] ?\(?| ?\()([1-8])\)?(?:[\s,;]+|$)/g;
/** `1 2 3` or `No. 1 2 3`, above a row of answers */
const NUMBER_ROW = new RegExp(`^(\\D{0,16}?)((?:${NUMBER_PREFIX}?\\d{1,5}\\.?(?:\\s+|$)){2,})$`, 'i');
/** Two numbers near the start of the line, as a quick first test */
const NUMBER_ROW_START = /^\D{0,24}\d+\.?\s+\D{0,10}\d/;

export function createKeyEntry(number: number, answerText: string): KeyEntry {
  return { number, answerText, explanationLines: [] };
}

/** Splits `AB CD A` or `BAD` into exactly answerCount answers, or returns null. */
export function splitAnswers(text: string, answerCount: number): string[] | null {
  const words = text.trim().split(/\s+/);
  const tokens = text.trim().split(/[\s,、;]+/);
  const answers = [words, tokens, tokens.join('').split('')].find((list) => list.length === answerCount);
  return answers?.every((answer) => parseAnswerValue(answer)) ? answers : null;
}

function expandEntry(match: RegExpExecArray): KeyEntry[] {
  const firstNumber = Number(match[1]);
  if (!match[2]) return parseAnswerValue(match[3]) ? [createKeyEntry(firstNumber, match[3])] : [];
  const answerCount = Number(match[2]) - firstNumber + 1;
  if (answerCount < 1 || answerCount > 2 * match[3].length) return [];
  // A range with too few or too many answers gives each question the whole text, which names no option.
  const answers = splitAnswers(match[3], answerCount) ?? new Array<string>(answerCount).fill(match[0].trim());
  return answers.map((answer, offset) => createKeyEntry(firstNumber + offset, answer));
}

/** Returns the entries of a line that consists of numbered answers, or []. */
export function matchKeyEntries(folded: string): KeyEntry[] {
  const entries: KeyEntry[] = [];
  if (!ENTRY_START.test(folded)) return entries;
  const text = folded.trim();
  let coveredLength = 0;
  let coveredEnd = 0;
  ENTRY.lastIndex = 0;
  for (let match = ENTRY.exec(text); match; match = ENTRY.exec(text)) {
    const matchEntries = expandEntry(match);
    if (matchEntries.length === 0) continue;
    for (let index = 0; index < matchEntries.length; index += 1) entries.push(matchEntries[index]);
    coveredLength += match[0].length;
    coveredEnd = ENTRY.lastIndex;
  }
  const requiredRatio = entries.length >= MIN_CERTAIN_ENTRY_COUNT ? MIN_COVERED_RATIO : 1;
  return coveredEnd === text.length && coveredLength >= requiredRatio * text.length ? entries : [];
}

/** Like matchKeyEntries for digit answers. Such a line is a key only below a key heading. */
export function matchDigitKeyEntries(folded: string): KeyEntry[] {
  if (folded.replace(DIGIT_ENTRY, '').trim() !== '') return [];
  return Array.from(folded.matchAll(DIGIT_ENTRY), (match) => createKeyEntry(Number(match[1]), match[2]));
}

/** Returns the numbers of a line that consists of consecutive numbers, or []. */
export function matchNumberRow(folded: string): number[] {
  if (!NUMBER_ROW_START.test(folded)) return [];
  const numbers = NUMBER_ROW.exec(folded)?.[2].match(/\d+/g)?.map(Number) ?? [];
  return numbers.every((number, index) => number === numbers[0] + index) ? numbers : [];
}

/** Pairs a row of numbers with the row of answers below it. Returns [] unless every number has a column. */
export function matchAnswerRow(numbers: number[], folded: string): KeyEntry[] {
  const rows = [folded.trim().split(/\s+/), folded.split('\t').map((cell) => cell.trim())];
  for (const cells of rows) {
    const start = cells.findIndex((cell) => cell === '' || parseAnswerValue(cell));
    const answers = start === -1 ? [] : cells.slice(start);
    const kinds = answers.filter((answer) => answer !== '').map((answer) => parseAnswerValue(answer)?.kind);
    if (answers.length === numbers.length && kinds.every((kind) => kind === 'letters' || kind === 'truth')) {
      return answers.map((answer, index) => createKeyEntry(numbers[index], answer));
    }
  }
  return [];
}
