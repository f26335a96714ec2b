import type { ItemOption } from '../../options/splitOptions';
import { parseAnswerValue } from '../../text/answerValue';
import { foldText } from '../../text/foldText';
import { createWordPattern } from '../../text/words';
import { ANSWER_LABELS } from '../../vocabulary';
import { formatMarkedOptions } from '../statedAnswer';

export interface AsteriskAnswer {
  answerText: string;
  /** The options without the marks. */
  options: ItemOption[];
  /** False when the asterisk could be text, as in `char *`. */
  isCertain: boolean;
}

/** `Venus ✓`, `Venus (correct answer)`, `金星（正确答案）` */
const FINAL_TICK = new RegExp(
  `(?:[✓✔✅]|[(（]√[)）]|\\s√|[(（[【]${createWordPattern(ANSWER_LABELS)}[)）\\]】])$`,
  'i',
);
/** `Venus*`, `*Venus` */
const TEXT_ASTERISK = /^\*(?=[^*]+$)|(?<=[^*])\*{1,3}$/;
const MARK_CHARACTERS = '✓✔✅√)）]】*';

function findTextMarks(options: ItemOption[], mark: RegExp, isCertain: boolean): AsteriskAnswer | null {
  const answerText = formatMarkedOptions(options, ({ text }) => text.length > 1 && mark.test(text));
  if (!answerText) return null;
  const unmarked = options.map((option) => ({ ...option, text: option.text.replace(mark, '').trim() }));
  return { answerText, options: unmarked, isCertain };
}

/** Reads a table column that marks every option as true or false. */
function findColumnMarks(options: ItemOption[]): AsteriskAnswer | null {
  const values = options.map(({ text }) =>
    parseAnswerValue(foldText(text.slice(text.lastIndexOf('\t') + 1))),
  );
  const answerText = formatMarkedOptions(values, (value) => value?.indexes[0] === 0);
  if (!answerText || values.some((value) => value?.kind !== 'truth')) return null;
  const unmarked = options.map((option) => ({
    ...option,
    text: option.text.slice(0, option.text.lastIndexOf('\t')).trim(),
  }));
  return { answerText, options: unmarked, isCertain: true };
}

/** Finds the options that are marked with an asterisk, as in `*b. Venus`, or with a tick. */
export function findAsteriskAnswer(options: ItemOption[]): AsteriskAnswer | null {
  if (options.every(({ text }) => text.includes('\t'))) return findColumnMarks(options);
  const hasMark = options.some(
    ({ text, hasAsterisk }) => hasAsterisk || text[0] === '*' || MARK_CHARACTERS.includes(text.slice(-1)),
  );
  if (!hasMark) return null;
  const answerText = formatMarkedOptions(options, (option) => option.hasAsterisk);
  if (answerText) return { answerText, options, isCertain: true };
  return findTextMarks(options, FINAL_TICK, true) ?? findTextMarks(options, TEXT_ASTERISK, false);
}
