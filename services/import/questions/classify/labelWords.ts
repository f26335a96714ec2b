import { isCasedLetter, isLowerCase, isOneOf, skipSpacesBackward } from '../text/characters';
import { createWordMap, listWords } from '../text/words';
import { ANSWER_LABELS, EXPLANATION_LABELS, METADATA_LABELS } from '../vocabulary';

export type FieldKind = 'answer' | 'explanation' | 'metadata';

/** The label, with its brackets and its colon, occupies folded.slice(start, end). */
export interface FieldLabel {
  kind: FieldKind;
  start: number;
  end: number;
  /** True for a word such as `KEY`, which labels either the answer or a list of keywords. */
  isAlsoMetadata?: boolean;
}

const FIELD_KINDS = createWordMap<FieldKind>({
  metadata: METADATA_LABELS,
  explanation: EXPLANATION_LABELS,
  answer: ANSWER_LABELS,
});
const METADATA_WORDS = new Set(listWords(METADATA_LABELS));
/** The label words by their last character, longest first. */
const WORDS_BY_ENDING = new Map<string, string[]>();
for (const word of listWords(ANSWER_LABELS, EXPLANATION_LABELS, METADATA_LABELS)) {
  WORDS_BY_ENDING.set(word.slice(-1), (WORDS_BY_ENDING.get(word.slice(-1)) ?? []).concat(word));
}

/** Rejects the end of a longer word, and code such as `stack[top]` and `type: 'text'`. */
function isLabelWord(folded: string, start: number, kind: FieldKind): boolean {
  const previous = folded.charAt(start - 1);
  if (!isCasedLetter(folded[start])) return true;
  // Text copied from a web page loses the break in `VenusAnswer: b`.
  if (isCasedLetter(previous)) return kind === 'answer' && folded[start] === 'A' && isLowerCase(previous);
  if (isOneOf(previous, '[(') && isCasedLetter(folded.charAt(start - 2))) return false;
  return !isLowerCase(folded[start]) || (kind !== 'metadata' && !isOneOf(folded.slice(-1), ',;'));
}

/** Returns the longest label word before the punctuation at folded.slice(punctuationStart, end). */
export function readLabelBefore(folded: string, punctuationStart: number, end: number): FieldLabel | null {
  let wordEnd = skipSpacesBackward(folded, punctuationStart);
  if (folded[wordEnd - 1] === '.') wordEnd -= 1;
  const words = WORDS_BY_ENDING.get(folded.charAt(wordEnd - 1).toLowerCase());
  if (!words) return null;
  const textBefore = folded.slice(Math.max(0, wordEnd - words[0].length), wordEnd).toLowerCase();
  for (const word of words) {
    const start = wordEnd - word.length;
    const kind = textBefore.endsWith(word) && start >= 0 ? FIELD_KINDS.get(word) : undefined;
    if (!kind || !isLabelWord(folded, start, kind)) continue;
    const isBracketed = isOneOf(folded.charAt(start - 1), '[(');
    if (folded[punctuationStart] === ']' && !isBracketed) return null;
    const isAlsoMetadata = kind === 'answer' && METADATA_WORDS.has(word);
    return { kind, start: isBracketed ? start - 1 : start, end, isAlsoMetadata };
  }
  return null;
}
