import { getLetterIndex } from '../text/answerValue';
import {
  BULLETS,
  hasGapBefore,
  isCasedLetter,
  isDigit,
  isOneOf,
  isSpace,
  skipSpaces,
  skipSpacesBackward,
} from '../text/characters';
import { createWordPattern } from '../text/words';
import { OPTION_WORDS } from '../vocabulary';

/** What precedes a label. A higher value is better evidence that the letter is a label. */
export const SEPARATION = {
  /** `A.TCPB.UDP` */
  none: 0,
  /** `A.红B.蓝` */
  scriptChange: 1,
  space: 2,
  /** A tab or several spaces */
  gap: 3,
  lineStart: 4,
} as const;

export interface OptionLabel {
  /** 0 for A */
  letterIndex: number;
  isUpperCase: boolean;
  /** '.' for `A.`, '()' for `(A)`, '' for a bare letter */
  delimiter: string;
  /** True for a delimiter that rarely follows a letter in running text. */
  isPunctuated: boolean;
  separation: number;
  hasAsterisk: boolean;
  /** The label, with its bullet or asterisk, occupies folded.slice(start, end). */
  start: number;
  end: number;
}

/** A capital that ends a word, or a small letter on its own. I and J reveal a list that is too long. */
const CANDIDATE_LETTER = /[A-H](?![A-Za-z])|\b(?:[a-h](?![A-Za-z])|[IJij](?=[.、)]))/g;
const PUNCTUATED_DELIMITERS = '.、)';
const OTHER_DELIMITERS = ':,。_·-–/';
/** After a variable: `a = 1;` */
const OPERATORS = '=+*<>[;';
const LINE_DECORATION = ` \t*-–${BULLETS}`;
/** The text before the letter of `Option A:` or `选项A:` */
const OPTION_WORD = new RegExp(`^\\s*${createWordPattern(OPTION_WORDS)} ?$`, 'i');
const MAX_OPTION_WORD_LENGTH = 16;
/** ` B.C.` */
const ABBREVIATION = /^ [A-Za-z]\.[A-Za-z]\.$/;
/** `b.run()` and `e.g.` */
const MEMBER_ACCESS = /^[a-j]\.[A-Za-z_]\w{0,40} ?[(.=]/;
const MAX_MEMBER_LENGTH = 44;

/** True for either letter of `500 B.C.` */
function isInAbbreviation(folded: string, letterPosition: number): boolean {
  return [letterPosition - 1, letterPosition - 3].some(
    (start) => start >= 0 && ABBREVIATION.test(folded.slice(start, start + 5)),
  );
}

function getSeparation(folded: string, start: number): number {
  const previous = folded.charAt(start - 1);
  if (isSpace(previous)) return hasGapBefore(folded, start) ? SEPARATION.gap : SEPARATION.space;
  return isCasedLetter(previous) || isDigit(previous) ? SEPARATION.none : SEPARATION.scriptChange;
}

/** contentStart is the first index of folded that is not indentation or a bullet. */
function readLabel(folded: string, letterPosition: number, contentStart: number): OptionLabel | null {
  if (isCasedLetter(folded.charAt(letterPosition + 1))) return null;
  const delimiterPosition = skipSpaces(folded, letterPosition + 1);
  const next = folded.charAt(delimiterPosition);
  const bracketPosition = skipSpacesBackward(folded, letterPosition) - 1;
  const isBracketed = isOneOf(folded.charAt(bracketPosition), '([');
  if (isBracketed && !isOneOf(next, ')]')) return null;

  let start = isBracketed ? bracketPosition : letterPosition;
  if (start <= contentStart) start = 0;
  else if (folded[start - 1] === '*' && isSpace(folded.charAt(start - 2))) start -= 1;
  const separation = start === 0 ? SEPARATION.lineStart : getSeparation(folded, start);

  // A tab is a delimiter only on a line that starts with `A<tab>`. Elsewhere it separates columns.
  const allowsTab =
    start === 0 ||
    (separation === SEPARATION.gap &&
      folded[contentStart + 1] === '\t' &&
      isCasedLetter(folded[contentStart]));
  let delimiter = '';
  if (isBracketed) delimiter = '()';
  else if (allowsTab && folded.slice(letterPosition, delimiterPosition).includes('\t')) delimiter = '\t';
  else if (isOneOf(next, PUNCTUATED_DELIMITERS)) delimiter = next;
  else if (isOneOf(next, OTHER_DELIMITERS)) {
    const isMinusSign = isOneOf(next, '-–') && isDigit(folded.charAt(delimiterPosition + 1));
    if (!isMinusSign) delimiter = next;
  }
  if (delimiter === '' && isOneOf(next, OPERATORS)) return null;
  const isUpperCase = folded[letterPosition] < 'a';
  const isPunctuated = delimiter !== '' && !OTHER_DELIMITERS.includes(delimiter);
  if (separation < SEPARATION.gap && next === '.' && isInAbbreviation(folded, letterPosition)) return null;
  if (separation === SEPARATION.none && (!isPunctuated || !isUpperCase)) return null;
  if (separation < SEPARATION.gap && !isPunctuated && !isUpperCase) return null;
  return {
    letterIndex: getLetterIndex(folded[letterPosition]),
    isUpperCase,
    delimiter,
    isPunctuated,
    separation,
    hasAsterisk: start < letterPosition && folded.slice(start, letterPosition).includes('*'),
    start,
    end: delimiter === '' || delimiter === '\t' ? letterPosition + 1 : delimiterPosition + 1,
  };
}

function followsOptionWord(folded: string, { start, delimiter }: OptionLabel): boolean {
  if (start === 0 || start > MAX_OPTION_WORD_LENGTH) return false;
  return isOneOf(delimiter, ':.)') && OPTION_WORD.test(folded.slice(0, start));
}

/** Returns every letter that could be an option label: `A.`, `b)`, `(C)`, `• D:`, `E蓝`, `Option F:`. */
export function findOptionLabels(folded: string): OptionLabel[] {
  const labels: OptionLabel[] = [];
  let contentStart = 0;
  while (isOneOf(folded.charAt(contentStart), LINE_DECORATION)) contentStart += 1;
  CANDIDATE_LETTER.lastIndex = contentStart;
  while (CANDIDATE_LETTER.test(folded)) {
    const label = readLabel(folded, CANDIDATE_LETTER.lastIndex - 1, contentStart);
    if (label) labels.push(label);
  }
  if (labels.length > 0 && followsOptionWord(folded, labels[0])) {
    labels[0] = { ...labels[0], start: 0, separation: SEPARATION.lineStart, isPunctuated: true };
  }
  return labels;
}

export function haveSameStyle(first: OptionLabel, second: OptionLabel): boolean {
  return first.isUpperCase === second.isUpperCase && first.delimiter === second.delimiter;
}

/** True when the label could also be the start of a line of code or an abbreviation. */
export function isMemberAccess(folded: string, label: OptionLabel): boolean {
  return !label.isUpperCase && MEMBER_ACCESS.test(folded.slice(label.end - 2, label.end + MAX_MEMBER_LENGTH));
}

/** True when the label starts a line or a column, or follows the end of a stem: `Which is red? A. Mars` */
export function isAtTextBoundary(folded: string, label: OptionLabel): boolean {
  if (label.separation >= SEPARATION.gap) return true;
  return isOneOf(folded.charAt(skipSpacesBackward(folded, label.start) - 1), '?:.。)]_…!');
}
