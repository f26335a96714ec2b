import type { Item } from '../../assemble/buildItem';
import type { Line } from '../../lines/line';
import { parseAnswerValue } from '../../text/answerValue';
import { isCasedLetter, skipSpaces, skipSpacesBackward } from '../../text/characters';
import { foldText } from '../../text/foldText';
import type { StemAnswer } from '../statedAnswer';

/** The letters, with their padding, occupy stem.slice(start, end). */
interface Blank {
  start: number;
  end: number;
}

/** The source of a pattern for `B` or `A、C`. Its only group is the whole match. */
export const LETTERS = '([A-H](?:[ ,、]{0,2}[A-H]){0,7})';
const ONLY_LETTERS = new RegExp(`^${LETTERS}$`);
/** `天空是 B 色`, in a script that puts no spaces between words. The match starts one character early. */
const PADDED_LETTERS = new RegExp(`[^ -~] {1,12}${LETTERS} {1,12}(?![ -+\\--~])`, 'g');
const EMPTY_BLANK = '____';

/** Returns null unless there is exactly one blank, because several letters are more likely terms. */
function createBlankAnswer(stem: string, blanks: Blank[]): StemAnswer | null {
  if (blanks.length !== 1) return null;
  const { start, end } = blanks[0];
  const answerText = foldText(stem.slice(start, end)).trim();
  if (!parseAnswerValue(answerText)) return null;
  const emptiedStem = stem.slice(0, start) + EMPTY_BLANK + stem.slice(end);
  return { answerTexts: [answerText], stem: emptiedStem, isCertain: false, isInBlank: true };
}

/** Returns the underlined letters of line that are not part of a word, as indexes into line.text. */
function findUnderlinedLetters({ text, emphasisRanges }: Line): Blank[] {
  return emphasisRanges.flatMap((range) => {
    if (range.kind !== 'underline') return [];
    const folded = foldText(text);
    const start = skipSpaces(folded, Math.max(0, range.start));
    const end = skipSpacesBackward(folded, Math.min(folded.length, range.end));
    const isInWord = isCasedLetter(folded.charAt(start - 1)) || isCasedLetter(folded.charAt(end));
    return start < end && !isInWord && ONLY_LETTERS.test(folded.slice(start, end)) ? [{ start, end }] : [];
  });
}

/** Converts indexes into line.text to indexes into stem. Returns [] for a blank outside the stem. */
function mapToStem({ start, end }: Blank, line: Line, stem: string): Blank[] {
  let offset = 0;
  for (const text of stem.split('\n')) {
    const column = line.text.indexOf(text);
    if (column !== -1 && start >= column && end <= column + text.length) {
      return [{ start: start - column + offset, end: end - column + offset }];
    }
    offset += text.length + 1;
  }
  return [];
}

/** Finds the letters that are typed on an underline in the stem. */
export function findUnderlinedAnswer({ stem, stemLines }: Item): StemAnswer | null {
  if (stemLines.every((line) => line.emphasisRanges.length === 0)) return null;
  const found = stemLines.flatMap((line) => findUnderlinedLetters(line).map((blank) => ({ blank, line })));
  return found.length === 1 ? createBlankAnswer(stem, mapToStem(found[0].blank, found[0].line, stem)) : null;
}

/** Finds `天空是 B 色`. In `用 C 语言写  B  程序`, the wider padding marks the answer. */
export function findPaddedAnswer(stem: string, folded: string): StemAnswer | null {
  const blanks: Blank[] = [];
  PADDED_LETTERS.lastIndex = 0;
  for (let match = PADDED_LETTERS.exec(folded); match; match = PADDED_LETTERS.exec(folded)) {
    blanks.push({ start: match.index + 1, end: PADDED_LETTERS.lastIndex });
  }
  const wideBlanks = blanks.filter(({ start, end }) => folded.slice(start, end).includes('  '));
  return createBlankAnswer(stem, wideBlanks.length > 0 ? wideBlanks : blanks);
}
