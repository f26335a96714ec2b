import type { Item } from '../../assemble/buildItem';
import { parseAnswerValue } from '../../text/answerValue';
import { foldText } from '../../text/foldText';
import { createWordPattern } from '../../text/words';
import { FALSE_WORDS, TRUE_WORDS } from '../../vocabulary';
import type { StemAnswer } from '../statedAnswer';

interface BarePattern {
  /** Group 1 is the text before the answer, and group 2 is the answer. */
  pattern: RegExp;
  isCertain: boolean;
  replacement: string;
}

/** Only this much of the end of a stem is searched. */
const MAX_SEARCH_LENGTH = 500;
const LETTERS = '([A-H](?:[ ,、]{0,2}[A-H]){0,7})';
const SLOT = '\\(\\s{0,40}\\)';
const TRUTH = `(${createWordPattern(TRUE_WORDS, FALSE_WORDS)})`;
/** A capital that is not part of a word, as a quick first test */
const LONE_CAPITAL = /[A-H](?![A-Za-z])/;

const CHOICE_PATTERNS: BarePattern[] = [
  // `天空是( )B`, `Which is red? B`
  {
    pattern: new RegExp(`((?:${SLOT}[.:]?|[?。]”?)\\s{0,40})${LETTERS}[.。]?$`),
    isCertain: true,
    replacement: '',
  },
  // `天空是( )B色`
  { pattern: new RegExp(`(${SLOT}[ 。]{0,4})${LETTERS}(?![ -~])`), isCertain: false, replacement: '' },
  // `天空是B`, but also `缺乏维生素C`
  { pattern: new RegExp(`([^ -~] ?|[.:)_] ?|\\s\\s|\\t)${LETTERS}$`), isCertain: false, replacement: '' },
  // `天空是  B  色`
  {
    pattern: new RegExp(`([^ -~]) {1,12}${LETTERS} {1,12}(?![ -+\\--~])`),
    isCertain: false,
    replacement: '____',
  },
];

const STATEMENT_PATTERNS: BarePattern[] = [
  // `Ice is hot. ( ) F`, `冰是热的。错`
  {
    pattern: new RegExp(`((?:${SLOT}|[。!]|\\.\\s)[\\s.。]{0,80})${TRUTH}[.。]?$`, 'i'),
    isCertain: true,
    replacement: '',
  },
  // `冰是热的 ×`
  { pattern: /([^ -~]|\s)([√✓✔×╳✗✘])$/, isCertain: true, replacement: '' },
  // `Ice is hot - False`, or the value on a line of its own
  {
    pattern: new RegExp(`([^ -~] |[?:] |\\s\\s|\\t|\\n|(?= [-–—] ))(?: [-–—] )?${TRUTH}$`, 'i'),
    isCertain: false,
    replacement: '',
  },
];

/** True when several lines of the stem end with a column of values, as in a truth table. */
function hasValueLines(folded: string): boolean {
  return folded.split('\n').filter((line) => parseAnswerValue(line.split(/\t|  /).pop() ?? '')).length > 1;
}

/** Finds an answer without a label or parentheses, in the stem or on its own line below the options. */
export function findBareAnswer({ stem, options, trailingTexts }: Item): StemAnswer | null {
  const trailingValue = trailingTexts.length > 0 ? parseAnswerValue(foldText(trailingTexts[0])) : null;
  if (trailingValue && trailingValue.kind !== 'digits')
    return { answerTexts: [trailingTexts[0]], stem, isCertain: true };

  const offset = Math.max(0, stem.length - MAX_SEARCH_LENGTH);
  const folded = foldText(stem.slice(offset));
  if (options.length > 0 && !LONE_CAPITAL.test(folded)) return null;
  const patterns = options.length > 0 ? CHOICE_PATTERNS : STATEMENT_PATTERNS.concat(CHOICE_PATTERNS[0]);
  for (const { pattern, isCertain, replacement } of patterns) {
    const match = pattern.exec(folded);
    if (!match || !parseAnswerValue(match[2]) || hasValueLines(folded)) continue;
    const before = stem.slice(0, offset + match.index + match[1].length);
    const after = stem.slice(offset + match.index + match[0].length);
    return { answerTexts: [match[2]], stem: (before + replacement + after).trim(), isCertain };
  }
  return null;
}
