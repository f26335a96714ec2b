import type { Item } from '../../assemble/buildItem';
import { parseAnswerValue } from '../../text/answerValue';
import { foldText } from '../../text/foldText';
import { hasEmptySlot } from '../../text/sentences';
import { createWordPattern } from '../../text/words';
import { FALSE_WORDS, TRUE_WORDS } from '../../vocabulary';
import type { StemAnswer } from '../statedAnswer';
import { findPaddedAnswer, findUnderlinedAnswer, LETTERS } from './blankLetter';

interface BarePattern {
  /** Group 1 is the text before the answer, and group 2 is the answer. */
  pattern: RegExp;
  isCertain: boolean;
}

/** Only this much of the end of a stem is searched. */
const MAX_SEARCH_LENGTH = 500;
const SLOT = '\\(\\s{0,40}\\)';
const TRUTH = `(${createWordPattern(TRUE_WORDS, FALSE_WORDS)})`;
/** A capital that is not part of a word, as a quick first test */
const LONE_CAPITAL = /[A-H](?![A-Za-z])/;
const COLUMN_GAP = /\t|  /;

/** `天空是( )B`, `Which is red? B` */
const LETTERS_AFTER_SENTENCE: BarePattern = {
  pattern: new RegExp(`((?:${SLOT}[.:]?|[?。]”?)\\s{0,40})${LETTERS}[.。]?$`),
  isCertain: true,
};

const CHOICE_PATTERNS: BarePattern[] = [
  LETTERS_AFTER_SENTENCE,
  // `天空是( )B色`
  { pattern: new RegExp(`(${SLOT}[ 。]{0,4})${LETTERS}(?![ -~])`), isCertain: false },
  // `天空是B`, but also `缺乏维生素C`
  { pattern: new RegExp(`([^ -~] ?|[.:)_] ?|\\s\\s|\\t)${LETTERS}$`), isCertain: false },
];

const STATEMENT_PATTERNS: BarePattern[] = [
  // `Ice is hot. ( ) F`, `Ice is hot. - False`, `冰是热的。错`
  {
    pattern: new RegExp(`((?:${SLOT}|[。!]|\\.\\s)[\\s.。]{0,80})(?:[-–—=>→]{1,3} ?)?${TRUTH}[.。]?$`, 'i'),
    isCertain: true,
  },
  // `冰是热的 ×`
  { pattern: /([^ -~]|\s)([√✓✔×╳✗✘])$/, isCertain: true },
  // `Ice is hot - False`, or the value on a line of its own
  {
    pattern: new RegExp(`([^ -~] |[?:] |\\s\\s|\\t|\\n|(?= [-–—] ))(?: [-–—] )?${TRUTH}$`, 'i'),
    isCertain: false,
  },
  LETTERS_AFTER_SENTENCE,
];

/** True when several lines of the stem end with a column of values, as in a truth table. */
function hasValueLines(folded: string): boolean {
  return folded.split('\n').filter((line) => parseAnswerValue(line.split(COLUMN_GAP).pop() ?? '')).length > 1;
}

function matchPatterns(stem: string, foldedStem: string, patterns: BarePattern[]): StemAnswer | null {
  const offset = Math.max(0, stem.length - MAX_SEARCH_LENGTH);
  const folded = foldedStem.slice(offset);
  for (const { pattern, isCertain } of patterns) {
    const match = pattern.exec(folded);
    if (!match || !parseAnswerValue(match[2]) || hasValueLines(folded)) continue;
    const before = stem.slice(0, offset + match.index + match[1].length);
    const after = stem.slice(offset + match.index + match[0].length);
    return { answerTexts: [match[2]], stem: (before + after).trim(), isCertain, isInBlank: false };
  }
  return null;
}

function findChoiceAnswer(item: Item, folded: string): StemAnswer | null {
  if (!LONE_CAPITAL.test(folded)) return null;
  const finalAnswer = matchPatterns(item.stem, folded, CHOICE_PATTERNS);
  if (finalAnswer?.isCertain) return finalAnswer;
  const underlinedAnswer = findUnderlinedAnswer(item);
  if (underlinedAnswer) return underlinedAnswer;
  // The answer of a stem with an empty slot is next to the slot, and a padded letter elsewhere is a term.
  const paddedAnswer = hasEmptySlot(folded) ? null : findPaddedAnswer(item.stem, folded);
  // Either letter of `柠檬是 B 色并含维生素C` could be the answer.
  return finalAnswer && paddedAnswer ? null : (finalAnswer ?? paddedAnswer);
}

/** Finds an answer without a label or parentheses, in the stem or on its own line below the options. */
export function findBareAnswer(item: Item): StemAnswer | null {
  const { stem, options, trailingLines } = item;
  const trailingText = trailingLines[0]?.text.trim();
  const trailingValue = trailingText ? parseAnswerValue(foldText(trailingText)) : null;
  if (trailingValue && trailingValue.kind !== 'digits') {
    return { answerTexts: [trailingText], stem, isCertain: true, isInBlank: false };
  }
  const folded = foldText(stem);
  return options.length > 0
    ? findChoiceAnswer(item, folded)
    : matchPatterns(stem, folded, STATEMENT_PATTERNS);
}
