import { parseAnswerValue } from '../text/answerValue';
import {
  hasGapBefore,
  isCasedLetter,
  isDigit,
  isLowerCase,
  isOneOf,
  skipSpacesBackward,
} from '../text/characters';
import { createWordPattern } from '../text/words';
import { ANSWER_LABELS, ANSWER_PREFIXES, EXPLANATION_LABELS } from '../vocabulary';
import { type FieldLabel, readLabelBefore } from './labelWords';

/** The end of `Answer:`, `Ans:-`, `[答案]`, `Kunci =` */
const LABEL_END = /\] ?:?|:(?:-(?!\d))?|=/g;
/** A label without a colon: `答案B`, `Ans. b`, `Answer - B`, `The answer is: B` */
const UNPUNCTUATED_ANSWER = new RegExp(
  `^[\\s=>→⇒✅]*${createWordPattern(ANSWER_LABELS)}( ?${createWordPattern(ANSWER_PREFIXES)} ?:?| ?[.;)\\-–—])?\\s*`,
  'i',
);
/** A label without a colon after a stem or an option: `D. Mars<tab>Ans. B`, `D.蓝 答案B` */
const FINAL_ANSWER = new RegExp(
  `(?<=\\t|  |[)?。] ?|[^ -~] )${createWordPattern(ANSWER_LABELS)}[.\\- ]{0,3}(?=\\(?(?:[A-H]{1,8}|[√×对错])\\)?$)`,
  'i',
);
const FINAL_ANSWER_LENGTH = 30;
/** The last three characters of such a line, as a quick first test */
const ENDS_WITH_LETTERS = /(?:[A-H√×对错]|[ .(][a-h])\)?$/;
/** The start of `B. Venus` or `(b) Venus` */
export const LETTER_WITH_TEXT = /^\(?[A-Ha-h][.)、,。]/;
/** `Explanation` on its own line, or `Sol. …` */
const UNPUNCTUATED_EXPLANATION = new RegExp(`^\\s*${createWordPattern(EXPLANATION_LABELS)}(?:$|\\. )`, 'i');
/** Text before a label that is only indentation, a bullet or an opening bracket */
const DECORATION = /^[\s•●*#=>→⇒✅✔([-]*$/;
/** The label of `B.  Solution: a mixture` */
const OPTION_LABEL = /^\s*\(?[A-Ha-h][.)、]?\s*$/;
/** The options after `Choose the correct answer:` */
const OPTION_RUN = /^\(?A[.)、].*B[.)、]/i;
/** The only word after a number or a sentence: the `False` of `1. False ` */
const LAST_WORD = /[.、。)] ?([^\s.、。)]+) ?$/;

function findPunctuatedLabels(folded: string): FieldLabel[] {
  const labels: FieldLabel[] = [];
  // On Hermes, three string searches are faster than one search with LABEL_END.
  if (!folded.includes(':') && !folded.includes(']') && !folded.includes('=')) return labels;
  LABEL_END.lastIndex = 0;
  for (let match = LABEL_END.exec(folded); match; match = LABEL_END.exec(folded)) {
    const label = readLabelBefore(folded, match.index, LABEL_END.lastIndex);
    if (label) labels.push(label);
  }
  return labels;
}

function matchUnpunctuatedLabel(folded: string, valueEnd: number): FieldLabel | null {
  // Most lines start with a number or an option label.
  if (isDigit(folded[0]) || (isCasedLetter(folded[0]) && isOneOf(folded.charAt(1), '.、)'))) return null;
  const match = UNPUNCTUATED_ANSWER.exec(folded);
  if (match) {
    const end = match[0].length;
    const value = folded.slice(end, valueEnd).trim();
    const isInsideWord = isCasedLetter(folded.charAt(end - 1)) && isCasedLetter(folded.charAt(end));
    const hasDelimiter = isOneOf(match[1]?.slice(-1) ?? '', '.:') && folded[end - 1] === ' ';
    const isAnswer = hasDelimiter || parseAnswerValue(value) !== null || LETTER_WITH_TEXT.test(value);
    if (isAnswer && !isInsideWord) return { kind: 'answer', start: 0, end };
  }
  const explanation = UNPUNCTUATED_EXPLANATION.exec(folded)?.[0];
  // In lower case, `solution.` is the wrapped end of a sentence.
  return explanation && !isLowerCase(explanation.trimStart()[0])
    ? { kind: 'explanation', start: 0, end: explanation.length }
    : null;
}

function matchFinalAnswerLabel(folded: string): FieldLabel | null {
  if (!ENDS_WITH_LETTERS.test(folded.slice(-3))) return null;
  const offset = Math.max(0, folded.length - FINAL_ANSWER_LENGTH);
  const match = FINAL_ANSWER.exec(folded.slice(offset));
  return (
    match && { kind: 'answer', start: offset + match.index, end: offset + match.index + match[0].length }
  );
}

/** True for the label of `1. 对 解析:…` */
function followsAnswer(folded: string, label: FieldLabel): boolean {
  const word = LAST_WORD.exec(folded.slice(Math.max(0, label.start - FINAL_ANSWER_LENGTH), label.start))?.[1];
  return word !== undefined && parseAnswerValue(word) !== null;
}

/** Tells a label from the same word in a sentence, such as `Give the reason: …`. */
function isField(
  folded: string,
  label: FieldLabel,
  value: string,
  previous: FieldLabel | undefined,
): boolean {
  if (folded[label.end - 1] === '=') {
    return (
      label.kind === 'answer' &&
      !value.endsWith(';') &&
      (parseAnswerValue(value)?.kind ?? 'digits') !== 'digits'
    );
  }
  if (label.start === 0 || folded[label.start] === '[') return true;
  if (OPTION_LABEL.test(folded.slice(0, label.start))) return false;
  if (label.kind === 'answer' && parseAnswerValue(value)) return true;
  if (previous && previous.kind !== 'explanation') return true;

  const isAfterGap = hasGapBefore(folded, label.start);
  const previousCharacter = folded.charAt(skipSpacesBackward(folded, label.start) - 1);
  if (label.kind === 'metadata') return isAfterGap;
  if (label.kind === 'explanation')
    return (
      !previous && (isAfterGap || isOneOf(previousCharacter, ')。ABCDEFGH√×') || followsAnswer(folded, label))
    );
  const isAfterSentence = isAfterGap || isOneOf(previousCharacter, '.。?:)_');
  return !previous && isAfterSentence && value !== '' && !OPTION_RUN.test(value);
}

/** Returns the answer, explanation and metadata labels of a line: `D. Mars  Answer: D  Diff: 1` has two. */
export function findFieldLabels(folded: string): FieldLabel[] {
  const candidates = findPunctuatedLabels(folded);
  if (candidates.length > 0 && DECORATION.test(folded.slice(0, candidates[0].start))) candidates[0].start = 0;

  const labels: FieldLabel[] = [];
  const firstStart = candidates[0]?.start ?? folded.length;
  const leadingLabel = firstStart > 0 ? matchUnpunctuatedLabel(folded, firstStart) : null;
  if (leadingLabel) labels.push(leadingLabel);
  candidates.forEach((label, index) => {
    const value = folded.slice(label.end, candidates[index + 1]?.start).trim();
    if (label.isAlsoMetadata && !parseAnswerValue(value) && !LETTER_WITH_TEXT.test(value))
      label.kind = 'metadata';
    if (isField(folded, label, value, labels[labels.length - 1])) labels.push(label);
  });
  const finalLabel = labels.length === 0 ? matchFinalAnswerLabel(folded) : null;
  return finalLabel ? [finalLabel] : labels;
}
