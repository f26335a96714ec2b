import { createWordPattern, listWords } from '../text/words';
import { GRADE_PREFIXES, GRADING_STATUSES, IGNORED_LINES, OUT_OF_WORDS, SCORE_UNITS } from '../vocabulary';

/** `View Answer`, `--- HẾT ---`, `@@@`, `Page 2 of 9`, `第2页 共9页` */
const IGNORED_LINE = new RegExp(
  `^(?:[\\s\\-—=*@#~]{3,}|[\\s\\-—=*]*${createWordPattern(IGNORED_LINES)}[\\s\\-—=*:.!]*|` +
    `\\s*page \\d+(?: of \\d+)?|\\s*第 ?\\d+ ?页[\\s,/(]*(?:共 ?\\d+ ?页\\)?)?)$`,
  'i',
);
const MAX_GRADE_LENGTH = 40;
const POINTS = '\\d{1,3}(?:[.,]\\d{1,2})?';
const OUT_OF_POINTS = ` ?${createWordPattern(OUT_OF_WORDS)} ?${POINTS}`;
const UNIT = ` ?${createWordPattern(SCORE_UNITS)}`;
/** `Mark 1.00 out of 1.00`, `Marked out of 2.00`, `0 / 1 pts` */
const GRADE = new RegExp(
  `^\\s*(?:${createWordPattern(GRADE_PREFIXES)} ?-?\\d{1,3}[.,]\\d{1,2}(?:${OUT_OF_POINTS})?(?:${UNIT})?|` +
    `${POINTS}${OUT_OF_POINTS}${UNIT})$`,
  'i',
);
const STATUS_WORDS = new Set(listWords(GRADING_STATUSES));

export function isIgnoredLine(folded: string): boolean {
  return IGNORED_LINE.test(folded);
}

export function isGrade(folded: string): boolean {
  return folded.length <= MAX_GRADE_LENGTH && GRADE.test(folded);
}

/** `Correct` is a status only above a grade. Anywhere else it may be an option or an answer. */
export function isGradingStatus(folded: string): boolean {
  return STATUS_WORDS.has(folded.trim().toLowerCase());
}
