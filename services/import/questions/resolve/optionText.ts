import { OPTION_LETTERS } from '@/constants/question';

import type { Item } from '../assemble/buildItem';
import type { ItemOption } from '../options/splitOptions';
import { foldText } from '../text/foldText';
import { createWordPattern } from '../text/words';
import { AND_WORDS, OR_WORDS, REFERENCE_WORDS } from '../vocabulary';

const REFERENCE_WORD = new RegExp(createWordPattern(REFERENCE_WORDS), 'i');
/** Everything in `Both (1) and (2)` except the digits */
const REFERENCE_FILLER = new RegExp(
  `${createWordPattern(REFERENCE_WORDS, AND_WORDS, OR_WORDS)}|[\\s,、&().。]`,
  'gi',
);
/** A statement numbered 1 inside a stem */
const NUMBERED_STATEMENT = /\n\s*1\s?[.、)]|\(1\)/;

/** Removes the differences of case, width, spacing and final punctuation. */
export function normalizeText(text: string): string {
  return foldText(text)
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[.。;,]$/, '');
}

/** Returns the index of the only option that reads text, or -1. */
export function findOptionByText(options: ItemOption[], text: string): number {
  const expected = normalizeText(text);
  const texts = options.map((option) => normalizeText(option.text));
  const index = texts.indexOf(expected);
  return expected !== '' && index === texts.lastIndexOf(expected) ? index : -1;
}

/** Returns the texts of the options. Digit labels become letters, so `Both 1 and 2` becomes `Both A and B`. */
export function getOptionTexts({ options, labelKind, stem }: Item): string[] {
  const texts = options.map((option) => option.text);
  if (labelKind !== 'digit' || NUMBERED_STATEMENT.test(foldText(stem))) return texts;
  return texts.map((text, optionIndex) => {
    const digits = foldText(text).replace(REFERENCE_FILLER, '').split('');
    const refersToEarlierOptions =
      digits.length > 1 && digits.every((digit) => digit >= '1' && Number(digit) <= optionIndex);
    const areOthersNumeric = texts.slice(0, 2).some((other) => /\d/.test(other));
    if (!refersToEarlierOptions || (areOthersNumeric && !REFERENCE_WORD.test(text))) return text;
    return foldText(text).replace(/\d/g, (digit) => OPTION_LETTERS[Number(digit) - 1]);
  });
}
