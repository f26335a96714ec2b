import { parseAnswerValue } from './answerValue';
import { isIdeograph, isOneOf } from './characters';

// These functions take the folded text of one line, without trailing spaces.

const TAIL_LENGTH = 30;
const MAX_TITLE_WIDTH = 70;
const MIN_WRAPPED_WIDTH = 56;
const MIN_PROSE_WIDTH = 120;
/** `( )`, `(√)。` or `( ) B` at the end of a line. `run()` is code. */
const FINAL_SLOT =
  /(?:^|[^a-z]|[a-z](?![([][)\]]))(?:[([]([^()[\]]*)[)\]]|\(\s*\)[\s.。]*([A-HTYN√×对错]{1,8}))[\s.。]*$/;
/** `( )`, but not `run()` */
const EMPTY_SLOT = /(?:^|[^A-Za-z])\(\s{0,40}\)/;
/** The argument of `f(x)` */
const VARIABLE = /^[a-z]+$/;
/** `( )`, `____` or `……` inside a stem */
const BLANK = /\(\s{1,20}\)|___|……|\.{4}/;

/** Returns the text in or after the final parentheses, or null when the line has none. */
function getFinalSlotValue(folded: string): string | null {
  const tail = folded.slice(-TAIL_LENGTH);
  const match = tail.includes(')') || tail.includes(']') ? FINAL_SLOT.exec(tail) : null;
  return match && (match[1] ?? match[2]).trim();
}

/** An ideograph is two columns wide. Counting stops above maxWidth. */
function measureWidth(folded: string, maxWidth: number): number {
  let width = 0;
  for (let index = 0; index < folded.length && width <= maxWidth; index += 1) {
    width += isIdeograph(folded[index]) ? 2 : 1;
  }
  return width;
}

/** `Ice is hot. (×)` */
export function endsWithTruthMark(folded: string): boolean {
  const value = getFinalSlotValue(folded);
  return value !== null && !VARIABLE.test(value) && parseAnswerValue(value)?.kind === 'truth';
}

/** A slot is the pair of parentheses that takes the answer: `Ice is hot. ( )`, `Ice is hot. (×)` */
export function endsWithSlot(folded: string): boolean {
  const value = getFinalSlotValue(folded);
  if (value === null) return false;
  return value === '' || folded.endsWith(value) || endsWithTruthMark(folded);
}

export function hasEmptySlot(folded: string): boolean {
  return folded.includes('(') && EMPTY_SLOT.test(folded);
}

export function endsSentence(folded: string): boolean {
  return isOneOf(folded.slice(-1), '.。?!;') || endsWithSlot(folded);
}

/** `Which is red?`, `The red planet is:`, `____ is red.` */
export function isQuestionLike(folded: string): boolean {
  return isOneOf(folded.slice(-1), '?:…') || BLANK.test(folded) || endsWithSlot(folded);
}

/** Like isQuestionLike, but a final colon does not count, because it may introduce a list. */
export function isClearQuestion(folded: string): boolean {
  return isQuestionLike(folded.endsWith(':') ? folded.slice(0, -1) : folded);
}

/** A short line that is not a sentence: `The solar system` */
export function isTitleLike(folded: string): boolean {
  return (
    measureWidth(folded, MAX_TITLE_WIDTH) <= MAX_TITLE_WIDTH &&
    !endsSentence(folded) &&
    !isOneOf(folded.slice(-1), ',{}')
  );
}

/** A long line that stops inside a sentence, as text copied from a PDF does. */
export function isWrapped(folded: string): boolean {
  return measureWidth(folded, MIN_WRAPPED_WIDTH) >= MIN_WRAPPED_WIDTH && !endsSentence(folded);
}

/** A line that is too long to be a title or a note. */
export function isProse(folded: string): boolean {
  return measureWidth(folded, MIN_PROSE_WIDTH) >= MIN_PROSE_WIDTH;
}
