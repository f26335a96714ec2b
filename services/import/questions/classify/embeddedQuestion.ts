import { isDigit } from '../text/characters';
import { endsWithSlot } from '../text/sentences';

const CONTEXT_LENGTH = 400;
/** The shortest text that can precede an embedded question or a slot: `D.红 `, `1.冰热` */
const MIN_TEXT_LENGTH = 4;
/** The delimiter and the start of a stem after a number */
const STEM_START = /^ ?[.、)] ?[^\d\s].{3}/;
/** The last option of a list: `D. Mars ` */
const LAST_OPTION = /(?:^|[^A-Za-z])[B-H] ?[.、)] ?\S/;
/** The value of an answer label: `: B ` */
const FINAL_ANSWER = /[:\]] ?[A-H√×对错]{1,8}\s*$/;
const FIRST_OPTION = /(?:^|[^A-Za-z])A ?[.、)]/;
const LEADING_FIRST_OPTION = /^\s*[(（]?[AＡ] ?[.．、)）]/;

/**
 * Finds a question that lacks the line break before it: `C. Mars D. Venus 8. Which is …`.
 * Returns the index of expectedNumber in folded, or -1. nextText is the next line as typed.
 */
export function findEmbeddedQuestion(folded: string, expectedNumber: number, nextText: string): number {
  const digits = String(expectedNumber);
  for (
    let index = folded.indexOf(digits, MIN_TEXT_LENGTH);
    index !== -1;
    index = folded.indexOf(digits, index + 1)
  ) {
    const after = folded.slice(index + digits.length, index + CONTEXT_LENGTH);
    if (isDigit(folded[index - 1]) || !STEM_START.test(after)) continue;
    const start = folded[index - 1] === '(' ? index - 1 : index;
    if (start === index && after[0] === ')' && folded[index - 1] !== ' ') continue;
    const before = folded.slice(Math.max(0, start - CONTEXT_LENGTH), start).trim();
    const isAfterStatement = endsWithSlot(before) && before.lastIndexOf('(') >= MIN_TEXT_LENGTH;
    if (isAfterStatement || FINAL_ANSWER.test(before)) return start;
    if (LAST_OPTION.test(before) && (FIRST_OPTION.test(after) || LEADING_FIRST_OPTION.test(nextText)))
      return start;
  }
  return -1;
}
