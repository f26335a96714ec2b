import type { Item } from '../../assemble/buildItem';
import { parseAnswerValue } from '../../text/answerValue';
import { isCasedLetter } from '../../text/characters';
import { foldText } from '../../text/foldText';
import { findOptionByText, getTruthIndexes } from '../optionText';
import type { StemAnswer } from '../statedAnswer';

/** How surely an enclosed value is the answer. */
const CONFIDENCE = { text: 0, possible: 1, fullWidth: 2, atEdge: 3, padded: 4 } as const;

interface Enclosure {
  /** The content, with its padding, occupies stem.slice(start, end). */
  start: number;
  end: number;
  answerText: string;
  confidence: number;
}

/** `( B )`, `[AC]`, `__B__` */
const ENCLOSURE = /[([]([^()[\]\n]{1,80})[)\]]|_([^_()\n]{1,12})_/g;
/** `( )`, but not `run()` */
const EMPTY_SLOT = /(?:^|[^A-Za-z])\(\s{0,40}\)/;
/** What may follow the last parentheses of a line */
const LINE_END = /^[ \t.。?:;,!_]{0,12}(?:\n|$)/;

function rateValue(item: Item, folded: string, start: number, end: number): number {
  const content = folded.slice(start, end);
  const value = parseAnswerValue(content.trim());
  const isAtEnd = LINE_END.test(folded.slice(end + 1, end + 15));
  const isAtEdge = isAtEnd || start === 1;
  const isPadded = content !== content.trim() || folded[end] === '_';
  const isFullWidth = item.stem[start - 1] !== folded[start - 1] || item.stem[end] !== folded[end];
  const isStatement = item.options.length === 0 || getTruthIndexes(item.options) !== null;

  const isLetterF = content.trim() === 'F' && item.options.length > 5;
  const isApplicable =
    value?.kind === 'truth'
      ? isStatement || isLetterF
      : value?.kind === 'letters' || item.labelKind === 'digit';
  if (!value || !isApplicable) {
    const isOptionText =
      (isAtEnd || isPadded || isFullWidth) && findOptionByText(item.options, content) !== -1;
    return isOptionText ? CONFIDENCE.possible : CONFIDENCE.text;
  }
  // `P(A)`, `f(x)` and `MAX_A_B`
  if (isCasedLetter(folded.charAt(start - 2)) && /^[ -~]+$/.test(content)) {
    const isFunctionName = !isCasedLetter(folded.charAt(start - 3));
    if (folded[end] === '_' || (!isPadded && (isFunctionName || !isFullWidth))) {
      return isAtEnd && !isFunctionName ? CONFIDENCE.possible : CONFIDENCE.text;
    }
    if (isFunctionName) return CONFIDENCE.possible;
  }
  // A unit or a variable, as in `the force (N)`, or a letter in an item without options.
  const isSymbol =
    value.kind === 'truth'
      ? /^[a-zS]$/.test(content) || (!isAtEdge && content !== '√' && content !== '×')
      : item.options.length === 0 && !isAtEnd;
  if (isPadded) return CONFIDENCE.padded;
  if (isSymbol) return isAtEdge ? CONFIDENCE.possible : CONFIDENCE.text;
  // `Assertion (A):`
  if (folded[end + 1] === ':' && end + 2 < folded.length) return CONFIDENCE.text;
  if (value.kind === 'digits' && !isAtEnd) return CONFIDENCE.text;
  if (isAtEnd && end + 15 > folded.length && !folded.includes('\n', end)) return CONFIDENCE.atEdge;
  if (EMPTY_SLOT.test(folded)) return CONFIDENCE.possible;
  if (start === 1) return CONFIDENCE.atEdge;
  return isFullWidth ? CONFIDENCE.fullWidth : CONFIDENCE.possible;
}

/** Finds `天空是（ B ）色` and empties the parentheses. Of several pairs, only the surest count. */
export function findParenthesesAnswer(item: Item): StemAnswer | null {
  const folded = foldText(item.stem);
  let best: Enclosure[] = [];
  ENCLOSURE.lastIndex = 0;
  for (let match = ENCLOSURE.exec(folded); match; match = ENCLOSURE.exec(folded)) {
    const start = match.index + 1;
    const end = ENCLOSURE.lastIndex - 1;
    const answerText = item.stem.slice(start, end).trim();
    const confidence = answerText === '' ? CONFIDENCE.text : rateValue(item, folded, start, end);
    if (confidence === CONFIDENCE.text) continue;
    if (confidence > (best[0]?.confidence ?? 0)) best = [];
    if (best.length === 0 || confidence === best[0].confidence)
      best.push({ start, end, answerText, confidence });
  }
  if (best.length === 0) return null;

  const pieces = best.map(
    ({ start, end }, index) =>
      item.stem.slice(best[index - 1]?.end ?? 0, start) + (folded[end] === '_' ? '__' : ' '),
  );
  const answerTexts = best.map((enclosure) => enclosure.answerText);
  return {
    answerTexts,
    stem: pieces.join('') + item.stem.slice(best[best.length - 1].end),
    isCertain: best[0].confidence > CONFIDENCE.possible,
  };
}
