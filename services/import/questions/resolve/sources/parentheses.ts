import type { Item } from '../../assemble/buildItem';
import { type AnswerValue, getLetterIndex, getTruthIndexes, parseAnswerValue } from '../../text/answerValue';
import { isCasedLetter } from '../../text/characters';
import { foldText } from '../../text/foldText';
import { hasEmptySlot } from '../../text/sentences';
import { findOptionByText } from '../optionText';
import type { StemAnswer } from '../statedAnswer';

/** How surely an enclosed value is the answer. */
const CONFIDENCE = { text: 0, possible: 1, certain: 2, padded: 3 } as const;

interface Enclosure {
  /** The content, with its padding, occupies stem.slice(start, end). */
  start: number;
  end: number;
  answerText: string;
  confidence: number;
}

/** `( B )`, `[AC]`, `__B__` */
const ENCLOSURE = /[([]([^()[\]\n]{1,80})[)\]]|_([^_()\n]{1,12})_/g;
/** What may follow the last parentheses of a stem */
const STEM_END = /^[\s.。?:;,!_]*(?:\[image\]\s*)*$/;
/** A unit, a variable or a part of a figure: `the force (N)`, `figure (a)` */
const SYMBOL = /^[a-zNSXY]$/;
const ENDS_WITH_WORD = /[A-Za-z\d] ?$/;
const ASCII_TEXT = /^[ -~]+$/;
/** `b`, ` a, c ` */
const VARIABLES = /^[a-z, ]+$/;
/** The rest of a line of code */
const CODE_LINE_END = /^[ -~]*[;{}](?:\n|$)/;
const CONTEXT_LENGTH = 80;

/** True for `file control block (FCB)`. */
function isAbbreviation(textBefore: string, content: string): boolean {
  const words = textBefore
    .trim()
    .split(/[\s-]+/)
    .slice(-content.length);
  return content.length > 1 && words.map((word) => word.charAt(0).toUpperCase()).join('') === content;
}

/** True for `if ( b ) run();`, and for `print(a)` anywhere but at the end of a one-line stem. */
function isCodeArgument(textBefore: string, content: string, textAfter: string): boolean {
  if (!VARIABLES.test(content)) return false;
  const isCall = isCasedLetter(textBefore.slice(-1)) && content === content.trim();
  return CODE_LINE_END.test(textAfter) || (isCall && (textAfter !== '' || textBefore.includes('\n')));
}

/** True when value is of the kind that answers item. */
function isApplicable(value: AnswerValue, content: string, { options, labelKind }: Item): boolean {
  if (value.kind === 'truth') {
    const isLetterF = content.trim() === 'F' && options.length > getLetterIndex('F');
    return isLetterF || options.length === 0 || getTruthIndexes(options) !== null;
  }
  return (
    value.kind === 'letters' ||
    (labelKind === 'digit' && value.indexes.every((index) => index < options.length))
  );
}

/** Rates the content of an enclosure at folded.slice(start, end). */
function rateEnclosure(
  item: Item,
  folded: string,
  start: number,
  end: number,
  isSlotElsewhere: boolean,
): number {
  const content = folded.slice(start, end);
  const textBefore = folded.slice(Math.max(0, start - CONTEXT_LENGTH), start - 1);
  const textAfter = folded.slice(end + 1, end + CONTEXT_LENGTH);
  const isAtEnd = STEM_END.test(textAfter);
  const isAtEdge = isAtEnd || textBefore === '';
  const isPadded = content !== content.trim() || folded[end] === '_';
  const isFullWidth = item.stem[start - 1] !== folded[start - 1] || item.stem[end] !== folded[end];

  const value = parseAnswerValue(content.trim());
  if (!value || !isApplicable(value, content, item)) {
    const isOptionText =
      (isAtEnd || isPadded || isFullWidth) && findOptionByText(item.options, content) !== -1;
    return isOptionText ? CONFIDENCE.possible : CONFIDENCE.text;
  }
  // `(1) Cats purr (2) Dogs fly` numbers statements.
  if (value.kind === 'digits' && folded.includes(`(${Number(content) + 1})`, end)) return CONFIDENCE.text;
  if (!isFullWidth && isCodeArgument(textBefore, content, textAfter)) return CONFIDENCE.text;
  // `P(A)`, `f(x)`, `print(A)` and `MAX_A_B`
  if (isCasedLetter(textBefore.slice(-1)) && ASCII_TEXT.test(content)) {
    const isFunctionName = !isCasedLetter(textBefore.slice(-2, -1));
    if (folded[end] === '_' || (isFunctionName && !isPadded)) return CONFIDENCE.text;
    if (isFunctionName || (!isPadded && !isFullWidth)) return CONFIDENCE.possible;
  }
  if (isPadded) return CONFIDENCE.padded;
  if (isAbbreviation(textBefore, content) || (textAfter[0] === ':' && !isAtEnd)) return CONFIDENCE.text;

  const isChoiceLetter =
    value.kind === 'letters' && value.indexes.every((index) => index < item.options.length);
  if (!isAtEdge && !isChoiceLetter && ASCII_TEXT.test(content)) return CONFIDENCE.text;
  const isSymbol = value.kind === 'digits' || SYMBOL.test(content);
  const isInSentence = !isFullWidth && ENDS_WITH_WORD.test(textBefore);
  if (isInSentence ? isSymbol || textAfter[0] === '?' : isSymbol && !isAtEnd) return CONFIDENCE.possible;
  if (isAtEnd) return CONFIDENCE.certain;
  return (isAtEdge || isFullWidth) && !isSlotElsewhere ? CONFIDENCE.certain : CONFIDENCE.possible;
}

/** Returns the enclosures that share the highest confidence. */
function findBestEnclosures(item: Item, folded: string): Enclosure[] {
  const isSlotElsewhere = hasEmptySlot(folded);
  let best: Enclosure[] = [];
  ENCLOSURE.lastIndex = 0;
  for (let match = ENCLOSURE.exec(folded); match; match = ENCLOSURE.exec(folded)) {
    const start = match.index + 1;
    const end = ENCLOSURE.lastIndex - 1;
    const answerText = item.stem.slice(start, end).trim();
    const confidence =
      answerText === '' ? CONFIDENCE.text : rateEnclosure(item, folded, start, end, isSlotElsewhere);
    if (confidence === CONFIDENCE.text) continue;
    if (confidence > (best[0]?.confidence ?? 0)) best = [];
    if (best.length === 0 || confidence === best[0].confidence)
      best.push({ start, end, answerText, confidence });
  }
  return best;
}

/** Finds the answer of `( B ) 4. …` or `天空是（ B ）色`, and empties the parentheses in the stem. */
export function findParenthesesAnswer(item: Item): StemAnswer | null {
  const { leadingAnswer } = item;
  const folded = foldText(item.stem);
  const best = findBestEnclosures(item, folded).filter(
    ({ confidence }) => !leadingAnswer || confidence === CONFIDENCE.padded,
  );
  if (best.length === 0) {
    return leadingAnswer
      ? { answerTexts: [leadingAnswer], stem: item.stem, isCertain: true, isInBlank: false }
      : null;
  }

  const pieces = best.map(
    ({ start, end }, index) =>
      item.stem.slice(best[index - 1]?.end ?? 0, start) + (folded[end] === '_' ? '__' : ' '),
  );
  const answerTexts = best.map((enclosure) => enclosure.answerText);
  if (leadingAnswer) answerTexts.unshift(leadingAnswer);
  return {
    // Several blanks share a multiple-choice answer. Anywhere else, different letters contradict each other.
    answerTexts: item.kind === 'multiple' ? [Array.from(new Set(answerTexts)).join(', ')] : answerTexts,
    stem: pieces.join('') + item.stem.slice(best[best.length - 1].end),
    isCertain: best[0].confidence > CONFIDENCE.possible,
    isInBlank: folded[best[0].end] === '_',
  };
}
