import { matchTypeTag, type SectionKind } from '../classify/headings';
import { foldText } from '../text/foldText';
import { createWordPattern } from '../text/words';
import { FALSE_WORDS, QUESTION_WORDS, SCORE_UNITS, TRUE_WORDS } from '../vocabulary';

const AFFIX_LENGTH = 40;
/** `(5分)`, `[2 marks]`, `(0,5 điểm)`, `(分值:2分)` */
const SCORE = `[(（[【] ?(?:[本每小题满分值数]{1,4}[:：]?)?\\d{1,3}(?:[.,]\\d{1,2})? ?${createWordPattern(SCORE_UNITS)} ?[)）\\]】]`;
const LEADING_SCORE = new RegExp(`^${SCORE}\\s*`, 'i');
/** A score at the end, or before the final slot */
const FINAL_SCORE = new RegExp(`${SCORE}(?=[\\s.。]*(?:[(（][^()（）]{0,12}[)）])?[\\sA-H]*$)`, 'i');
/** `Question:` before a stem without a number */
const STEM_LABEL = new RegExp(`^[[【]?${createWordPattern(QUESTION_WORDS)} ?[:：\\]】)]\\s*`, 'i');
/** The colon of `[单选]:` */
const LEADING_COLON = /^[:：]\s*/;
/** The choices printed below or beside a statement: `True / False`, `(T/F)` */
const TRUTH_CHOICES = new RegExp(
  `(?:\\n|\\t|  |[(（]|(?<=[.。?]) )[○□☐ ]{0,3}${createWordPattern(TRUE_WORDS)}(?: or |[\\s/○□☐]{1,12})` +
    `${createWordPattern(FALSE_WORDS)}[)）?]?$`,
  'i',
);

/** Removes the match of pattern from the end of text. Searching only the end keeps long texts fast. */
function removeSuffix(text: string, pattern: RegExp): string {
  return (text.slice(0, -AFFIX_LENGTH) + text.slice(-AFFIX_LENGTH).replace(pattern, '')).trimEnd();
}

/** True for a line that holds only a score: `5分` */
export function isScore(folded: string): boolean {
  return removeFinalScore(`(${folded.trim()})`) === '';
}

export function startsWithStemLabel(text: string): boolean {
  return STEM_LABEL.test(text.trimStart());
}

export function removeFinalScore(text: string): string {
  return removeSuffix(text, FINAL_SCORE);
}

export function removeTruthChoices(stem: string): string {
  return removeSuffix(stem, TRUTH_CHOICES);
}

/** Removes the type tag, the score and the label from a stem. taggedKind is the type that the tag names. */
export function cleanStem(text: string): { stem: string; taggedKind: SectionKind | null } {
  const tagged = text.trim().replace(LEADING_SCORE, '');
  const tag = matchTypeTag(foldText(tagged.slice(0, AFFIX_LENGTH)));
  const stem = tagged.slice(tag?.length).replace(LEADING_SCORE, '').replace(STEM_LABEL, '');
  return { stem: removeFinalScore(stem.replace(LEADING_COLON, '')), taggedKind: tag?.sectionKind ?? null };
}
