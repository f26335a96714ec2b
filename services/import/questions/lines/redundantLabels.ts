import { MIN_OPTION_COUNT } from '@/constants/limits';

import type { Paragraph } from '../../paragraph';
import { getLetterIndex } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { createWordPattern } from '../text/words';
import { ANSWER_LABELS, QUESTION_WORDS } from '../vocabulary';
import { shiftRanges } from './line';

/** Only this much of the text after an automatic label is searched for a typed one. */
const SEARCH_LENGTH = 30;
/** `B. Venus` or `(b) Venus`, but not `B、C` or `C. S. Lewis` */
const TYPED_LETTER = /^\s*\(?([A-Ha-h])(?:[、)]|\.(?![a-z]))(?! ?[A-Z](?![A-Za-z ]))/;
/** `4. Which` or `Q4: Which`, but not `4.5` or `2、3` */
const TYPED_NUMBER = new RegExp(
  `^\\s*(?:${createWordPattern(QUESTION_WORDS)}[ .]{0,2}(\\d{1,5})[.:)]|(\\d{1,5})[.、)]) ?[^\\d\\s]`,
  'i',
);
/** `Answer: B` */
const TYPED_ANSWER = new RegExp(
  `^\\s*\\[?${createWordPattern(ANSWER_LABELS)} ?[:\\]]\\s*[A-H]{1,8}\\s*$`,
  'i',
);
/** The end of any of the three, as a quick first test */
const TYPED_DELIMITER = /^[^.、):\]]{1,20}[.、):\]]/;
const DIGITS = /\d+/;

function getTypedStart(paragraph: Paragraph | undefined): string {
  return paragraph
    ? foldText(paragraph.text.slice(paragraph.labelLength, paragraph.labelLength + SEARCH_LENGTH))
    : '';
}

function findTypedLetterIndex(paragraph: Paragraph | undefined): number | null {
  const letter = TYPED_LETTER.exec(getTypedStart(paragraph))?.[1];
  return letter ? getLetterIndex(letter) : null;
}

/**
 * True when the typed letters run from A at firstIndex through letterIndex, with no other letter next to the
 * run. The letters of a key, as in `1. B. Venus` above `2. A. Mars`, have no such order.
 */
function isInTypedList(paragraphs: Paragraph[], firstIndex: number, letterIndex: number): boolean {
  let length = 0;
  while (findTypedLetterIndex(paragraphs[firstIndex + length]) === length) length += 1;
  return (
    length >= MIN_OPTION_COUNT &&
    length > letterIndex &&
    findTypedLetterIndex(paragraphs[firstIndex - 1]) === null &&
    findTypedLetterIndex(paragraphs[firstIndex + length]) === null
  );
}

function isLabelRedundant(paragraphs: Paragraph[], index: number): boolean {
  const paragraph = paragraphs[index];
  const typedStart = getTypedStart(paragraph);
  if (!TYPED_DELIMITER.test(typedStart)) return false;
  const letterIndex = findTypedLetterIndex(paragraph);
  if (letterIndex !== null) return isInTypedList(paragraphs, index - letterIndex, letterIndex);
  const typedNumber = TYPED_NUMBER.exec(typedStart);
  if (!typedNumber && !TYPED_ANSWER.test(typedStart)) return false;
  const automaticNumber = DIGITS.exec(paragraph.text.slice(0, paragraph.labelLength))?.[0];
  if (typedNumber) return (typedNumber[1] ?? typedNumber[2]) === automaticNumber;
  // `4. Answer: B` is an entry of a key, unless it continues a numbered list of options.
  return (
    automaticNumber === undefined ||
    (paragraphs[index - 1]?.labelLength > 0 && findTypedLetterIndex(paragraphs[index - 1]) !== null)
  );
}

/** Returns paragraphs[index] without its automatic label when the typist added another: `A. A. Mars` */
export function removeRedundantLabel(paragraphs: Paragraph[], index: number): Paragraph {
  const paragraph = paragraphs[index];
  const { text, labelLength, emphasisRanges, cell } = paragraph;
  if (labelLength === 0 || !isLabelRedundant(paragraphs, index)) return paragraph;
  return {
    text: text.slice(labelLength),
    labelLength: 0,
    emphasisRanges: shiftRanges(emphasisRanges, -labelLength),
    cell,
  };
}
