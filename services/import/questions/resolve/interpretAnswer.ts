import type { Item } from '../assemble/buildItem';
import { ANSWER_PREFIX, type AnswerValue, getLetterIndex, parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { createWordPattern } from '../text/words';
import { AND_WORDS, FALSE_WORDS, OR_WORDS, TRUE_WORDS } from '../vocabulary';
import { findOptionByText, getTruthIndexes, normalizeText } from './optionText';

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
const DOUBTFUL_CONTINUATION = new RegExp(
  `^(?:\\s*(?:${createWordPattern(OR_WORDS, AND_WORDS)}|[/~,、&]|-(?! ))\\s*\\(?[A-Hb-h1-8](?![A-Za-z])|\\s*[+#?]|\\.\\d)`,
);
/** A further label in `A. Mars; C. Venus` */
const FURTHER_LABEL = /[\s;,、](?:\(?([A-Ha-h])[.:、)])/g;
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
  const isLetterF = /^\W*f\W*$/i.test(folded) && optionCount > getLetterIndex('F');
  return isLetterF ? [getLetterIndex('F')] : null;
}

/** Reads the labels after the first in `A. Mars; C. Venus`. Each must be followed by its option's text. */
function findFurtherIndexes(rest: string, item: Item): number[] {
  return Array.from(rest.matchAll(FURTHER_LABEL)).flatMap((match) => {
    const index = getLetterIndex(match[1]);
    const text = item.options[index]?.text;
    const start = match.index + match[0].length;
    return text &&
      normalizeText(rest.slice(start, start + 2 * text.length + 2)).startsWith(normalizeText(text))
      ? [index]
      : [];
  });
}

/** Reads an answer that is followed by its option's text or by a comment. */
function interpretLeadingValue(answerText: string, item: Item): Interpretation | null {
  const folded = foldText(answerText).replace(ANSWER_PREFIX, '');
  const leadingText = (LEADING_TRUTH.exec(folded) ?? LEADING_LABELS.exec(folded))?.[0];
  const value = leadingText ? parseAnswerValue(leadingText) : null;
  const indexes = leadingText && value && mapValue(value, leadingText, item);
  if (!indexes) return null;

  const rest = folded.slice(leadingText.length);
  const comment = answerText.slice(answerText.length - rest.length).replace(LEADING_PUNCTUATION, '');
  const ownText = normalizeText(item.options[indexes[0]]?.text ?? '');
  if (normalizeText(comment) === ownText) return { indexes, comment: '' };
  if (findOptionByText(item.options, comment) !== -1 || DOUBTFUL_CONTINUATION.test(rest)) return null;
  // `B (correct)` confirms the answer, and `B (wrong)` is a graded attempt.
  const verdict = parseAnswerValue(foldText(comment));
  if (verdict) return verdict.kind === 'truth' && verdict.indexes[0] === 0 ? { indexes, comment: '' } : null;

  const repeatsOption = ownText !== '' && normalizeText(comment).startsWith(ownText);
  const isArticleOrQuantity = /^[Aa1-8]$/.test(leadingText) && /^ [a-z]/.test(rest);
  if (isArticleOrQuantity && !repeatsOption) return null;
  const furtherIndexes = repeatsOption ? findFurtherIndexes(rest, item) : [];
  if (furtherIndexes.length === 0) return { indexes, comment };
  return { indexes: Array.from(new Set(indexes.concat(furtherIndexes))).sort(), comment: '' };
}

function interpretText(answerText: string, item: Item): Interpretation | null {
  const folded = foldText(answerText);
  const value = parseAnswerValue(folded);
  const indexes = value && mapValue(value, folded, item);
  if (indexes?.length === 1) return { indexes, comment: '' };
  if (value?.kind === 'digits' && !indexes) return null;

  const textIndex = findOptionByText(item.options, answerText);
  // `AB` is ambiguous when one option reads `AB`.
  if (indexes) return textIndex === -1 ? { indexes, comment: '' } : null;
  if (textIndex !== -1) return { indexes: [textIndex], comment: '' };
  return value ? null : interpretLeadingValue(answerText, item);
}

/** Maps `B`, `A、C`, `2`, `√`, `B. Venus` or `Venus` to options. Returns null when the answer is unusable. */
export function interpretAnswer(answerText: string, item: Item): Interpretation | null {
  const interpretation = interpretText(answerText, item);
  const isBothTrueAndFalse = interpretation?.indexes.length === 2 && getTruthIndexes(item.options) !== null;
  return isBothTrueAndFalse ? null : interpretation;
}
