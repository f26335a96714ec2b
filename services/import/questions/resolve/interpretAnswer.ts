import { OPTION_LETTERS } from '@/constants/question';
import { sortAscending } from '@/utils/sortAscending';

import type { Item } from '../assemble/buildItem';
import {
  ANSWER_PREFIX,
  type AnswerValue,
  getLetterIndex,
  getTruthIndexes,
  isAscending,
  parseAnswerValue,
} from '../text/answerValue';
import { isOneOf } from '../text/characters';
import { foldText } from '../text/foldText';
import { createWordPattern } from '../text/words';
import { AND_WORDS, FALSE_WORDS, OR_WORDS, TRUE_WORDS } from '../vocabulary';
import { findOptionByText, normalizeText } from './optionText';

export interface Interpretation {
  /** Indexes into item.options, or into True and False for an item without options. */
  indexes: number[];
  /** The explanation that follows the answer on its line. */
  comment: string;
}

const AND = createWordPattern(AND_WORDS);
const LABEL = '\\(?(?:[A-H]{1,8}|[a-h1-8])(?![A-Za-z\\d])\\)?';
/** The labels that start `B. Venus`, `(b) Venus` or `A, C because …` */
const LEADING_LABELS = new RegExp(
  `^${LABEL}(?:(?:[ ,、&]|${AND}){1,6}${LABEL}(?=$|[,、.。;:(]| ${AND}| [^a-z]| because))*`,
);
/** The word that starts `False. Ice is cold.` */
const LEADING_TRUTH = new RegExp(
  `^${createWordPattern(TRUE_WORDS, FALSE_WORDS)}(?= ?[,。;:(–—]|\\. | - |\\s\\s|\\t| [^ -~])`,
  'i',
);
/** After the first label: `or C`, `/C`, `-D`, `, C …` or `++`, which leave the answer in doubt */
const AMBIGUOUS_CONTINUATION = new RegExp(
  `^(?:\\s*(?:${createWordPattern(OR_WORDS, AND_WORDS)}|[/~,、&]|-(?! ))\\s*\\(?[A-Hb-h1-8](?![A-Za-z])|\\s*[+#?]|\\.\\d)`,
);
/** The labels of `A. Mars; C. Venus` */
const REPEATED_LABEL = /(?:^|[\s;,、])\(?([A-Ha-h])[.:、)]/;
/** A letter that is not part of a word */
const LONE_LETTER = /\b[A-H]\b/;
/** A label that is also an article or a count */
const ARTICLE_OR_DIGIT = /^[Aa1-8]$/;
const STARTS_WITH_LOWER_CASE_WORD = /^ [a-z]/;
/** Text that follows a label without punctuation between them */
const STARTS_WITHOUT_PUNCTUATION = /^ ?[^\s.。,、:;(\-–—]/;
const LETTER_RUN = /^[A-H]{3,}$/;
/** `F` or `(f)`, which is either false or the sixth option */
const LETTER_F = /^\W*f\W*$/i;
const LEADING_PUNCTUATION = /^[\s.。,，、:：;；)）\-–—．]+/;

function mapValue(value: AnswerValue, folded: string, item: Item): number[] | null {
  const optionCount = item.options.length;
  if (value.kind !== 'truth') {
    const isInRange = value.indexes[value.indexes.length - 1] < optionCount;
    return isInRange && (value.kind === 'letters' || item.labelKind === 'digit') ? value.indexes : null;
  }
  if (optionCount === 0) return value.indexes;
  const truthIndexes = getTruthIndexes(item.options);
  if (truthIndexes) return [truthIndexes.indexOf(value.indexes[0])];
  const isLetterF = LETTER_F.test(folded) && optionCount > getLetterIndex('F');
  return isLetterF ? [getLetterIndex('F')] : null;
}

/** Reads `A. Mars; C. Venus`, in which each label is followed by exactly its option's text. */
function findRepeatedOptions(folded: string, item: Item): number[] | null {
  const pieces = folded.split(REPEATED_LABEL);
  const indexes: number[] = [];
  for (let position = 1; position < pieces.length; position += 2) {
    const index = getLetterIndex(pieces[position]);
    const option = item.options[index];
    if (
      !option ||
      indexes.includes(index) ||
      normalizeText(pieces[position + 1]) !== normalizeText(option.text)
    )
      return null;
    indexes.push(index);
  }
  return pieces[0] === '' && indexes.length > 0 ? sortAscending(indexes) : null;
}

function namesFurtherOption(folded: string, item: Item): boolean {
  const pieces = folded.split('\n')[0].split(REPEATED_LABEL, 3);
  const option = pieces.length === 3 ? item.options[getLetterIndex(pieces[1])] : undefined;
  return option !== undefined && normalizeText(pieces[2]).startsWith(normalizeText(option.text));
}

/** True when the leading label is the subject of a sentence: `A is wrong, so B`, `A cell wall`, `2 moons` */
function startsSentence(leadingText: string, rest: string): boolean {
  if (ARTICLE_OR_DIGIT.test(leadingText) && STARTS_WITH_LOWER_CASE_WORD.test(rest)) return true;
  const isUnpunctuated =
    isOneOf(leadingText.slice(-1), OPTION_LETTERS) && STARTS_WITHOUT_PUNCTUATION.test(rest);
  return isUnpunctuated && LONE_LETTER.test(rest);
}

/** Reads an answer that is followed by its option's text or by a comment. */
function interpretLeadingValue(answerText: string, item: Item): Interpretation | null {
  const folded = foldText(answerText).replace(ANSWER_PREFIX, '');
  const repeatedIndexes = findRepeatedOptions(folded, item);
  if (repeatedIndexes) return { indexes: repeatedIndexes, comment: '' };

  const leadingText = (LEADING_TRUTH.exec(folded) ?? LEADING_LABELS.exec(folded))?.[0];
  const value = leadingText ? parseAnswerValue(leadingText) : null;
  const indexes = leadingText && value && mapValue(value, leadingText, item);
  if (!indexes) return null;

  const rest = folded.slice(leadingText.length);
  const comment = answerText.slice(answerText.length - rest.length).replace(LEADING_PUNCTUATION, '');
  const optionText = normalizeText(indexes.map((index) => item.options[index]?.text ?? '').join(';'));
  if ([optionText, `(${optionText})`].includes(normalizeText(comment))) return { indexes, comment: '' };
  if (findOptionByText(item.options, comment) !== -1 || AMBIGUOUS_CONTINUATION.test(rest)) return null;
  // `B (correct)` confirms the answer, and `B (wrong)` is a graded attempt.
  const commentValue = parseAnswerValue(foldText(comment));
  if (commentValue)
    return commentValue.kind === 'truth' && commentValue.indexes[0] === 0 ? { indexes, comment: '' } : null;

  const repeatsOption = optionText !== '' && normalizeText(comment).startsWith(optionText);
  // `A. Mars and C. Venus` may name a second answer.
  const isAmbiguous = repeatsOption ? namesFurtherOption(rest, item) : startsSentence(leadingText, rest);
  return isAmbiguous ? null : { indexes, comment };
}

function isUnorderedRun(folded: string): boolean {
  return LETTER_RUN.test(folded) && !isAscending(folded);
}

function interpretText(answerText: string, item: Item): Interpretation | null {
  const folded = foldText(answerText);
  const value = parseAnswerValue(folded);
  const indexes = value && mapValue(value, folded, item);
  if (indexes?.length === 1) return { indexes, comment: '' };
  if (value?.kind === 'digits' && !indexes) return null;

  // `BAC` orders the options, or answers three questions.
  if (indexes && item.kind !== 'multiple' && isUnorderedRun(folded)) return null;
  const textIndex = findOptionByText(item.options, answerText);
  // `AB` is ambiguous when one option reads `AB`, and so is `A. C` when option A reads `C`.
  if (indexes)
    return textIndex === -1 && !findRepeatedOptions(folded, item) ? { indexes, comment: '' } : null;
  if (textIndex !== -1) return { indexes: [textIndex], comment: '' };
  return value ? null : interpretLeadingValue(answerText, item);
}

/** Maps `B`, `A、C`, `2`, `√`, `B. Venus` or `Venus` to options. Returns null when the answer is unusable. */
export function interpretAnswer(answerText: string, item: Item): Interpretation | null {
  const interpretation = interpretText(answerText, item);
  const isBothTrueAndFalse = interpretation?.indexes.length === 2 && getTruthIndexes(item.options) !== null;
  return isBothTrueAndFalse ? null : interpretation;
}
