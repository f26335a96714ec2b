import type { ItemOption } from '../../options/splitOptions';
import { parseAnswerValue } from '../../text/answerValue';
import { isOneOf } from '../../text/characters';
import { foldText } from '../../text/foldText';
import { createWordPattern, listWords } from '../../text/words';
import { ANSWER_LABELS, CORRECT_OPTION_TAGS } from '../../vocabulary';
import { formatMarkedOptions } from '../statedAnswer';

export interface AsteriskAnswer {
  answerText: string;
  /** The options without the marks. */
  options: ItemOption[];
  /** False when the mark could be text, as in `char *`. */
  isCertain: boolean;
}

const ANSWER_WORD = createWordPattern(ANSWER_LABELS);
const TAG = createWordPattern(CORRECT_OPTION_TAGS);
const DASH_OR_ARROW = '(?:<?[-–—=]{1,3}>?|[←→]) ?';
/** `Venus ✓`, `Venus (correct)`, `金星（正确答案）`, `Venus - Correct answer`, but not `map.get(key)` */
const FINAL_TICK = new RegExp(
  `(?:[✓✔✅]|[(（]√[)）]|\\s√|(?:[（【]|(?<!\\w)[([])${ANSWER_WORD}[)）\\]】]|[([]${TAG}[)\\]]|${DASH_OR_ARROW}${TAG})$`,
  'i',
);
/** `Venus(correct)` and `Venus - correct`, but also `print(answer)` */
const FINAL_ANSWER_WORD = new RegExp(`(?:[([]${ANSWER_WORD}[)\\]]| ${DASH_OR_ARROW}${ANSWER_WORD})$`, 'i');
/** `Venus*`, `*Venus` */
const TEXT_ASTERISK = /^\*(?=[^*]+$)|(?<=[^*])\*{1,3}$/;
const FINAL_MARK_CHARACTERS = '✓✔✅√)）]】*';
const SUFFIX_LENGTH = 3;
const ANSWER_WORD_SUFFIXES = new Set(
  listWords(ANSWER_LABELS, CORRECT_OPTION_TAGS).map((word) => word.slice(-SUFFIX_LENGTH)),
);

/** A quick first test, which looks only at the ends of the text. */
function mayHaveMark({ text, hasAsterisk }: ItemOption): boolean {
  if (hasAsterisk || text[0] === '*' || isOneOf(text.slice(-1), FINAL_MARK_CHARACTERS)) return true;
  return ANSWER_WORD_SUFFIXES.has(text.slice(-SUFFIX_LENGTH).toLowerCase());
}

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
  if (!options.some(mayHaveMark)) return null;
  const answerText = formatMarkedOptions(options, (option) => option.hasAsterisk);
  if (answerText) return { answerText, options, isCertain: true };
  return (
    findTextMarks(options, FINAL_TICK, true) ??
    findTextMarks(options, FINAL_ANSWER_WORD, false) ??
    findTextMarks(options, TEXT_ASTERISK, false)
  );
}
