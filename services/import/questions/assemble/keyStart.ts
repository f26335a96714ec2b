import type { ClassifiedLine } from '../classify/classifiedLine';
import { LETTER_WITH_TEXT } from '../classify/fieldLabels';
import { isAscending, parseAnswerValue } from '../text/answerValue';
import type { Block } from './block';
import { findNextNumber, findStructure, hasOwnOptions, measureNumberRun } from './lookahead';

/** `1. True`, `2. False` and up to two more lines below a stem are its options, not a key. */
const MAX_DIGIT_OPTION_COUNT = 4;
/** A row of answers without numbers: `BADCA CCABD` */
const ANSWER_SEQUENCE = /^[A-HTF√×\s,、]+$/;

export function isAnswerSequence(line: ClassifiedLine | undefined): boolean {
  return (
    line?.kind === 'text' && (ANSWER_SEQUENCE.test(line.folded) || parseAnswerValue(line.folded) !== null)
  );
}

/** `ACD` is the answer of one question, whereas `BADC` holds the answers of four. */
function isAscendingValue(folded: string): boolean {
  const letters = folded.replace(/[^A-H]/g, '');
  const kind = parseAnswerValue(folded)?.kind;
  return kind === 'letters' ? isAscending(letters) : kind !== undefined;
}

/** `1.` directly followed by `Answer: B`, with no stem and no options */
function isLabelledEntry(lines: ClassifiedLine[], line: ClassifiedLine): boolean {
  const answerIndex = line.nextStructureIndex;
  return (
    line.numbers[0]?.end === line.folded.length &&
    lines[answerIndex - 1] === line &&
    lines[answerIndex]?.kind === 'answer' &&
    !hasOwnOptions(lines, answerIndex)
  );
}

/** Tells the heading of a key from an answer label whose value is on the next line. */
export function isKeyHeadingAt(lines: ClassifiedLine[], index: number, block: Block | null): boolean {
  const line = lines[index];
  if (!line.isKeyHeading || parseAnswerValue(line.fieldValue) || LETTER_WITH_TEXT.test(line.fieldValue))
    return false;
  const lastValue = block?.number?.value ?? 1;
  if (isAnswerSequence(lines[index + 1])) {
    if (line.kind === 'answer' && findNextNumber(lines, index)?.value === lastValue + 1) return false;
    return isAnswerSequence(lines[index + 2]) || !isAscendingValue(lines[index + 1].folded);
  }
  if (lines[index + 1]?.kind === 'heading' && isAnswerSequence(lines[index + 2])) return true;

  const next = findStructure(lines, index, ({ kind }) => kind !== 'heading');
  if (next && (next.keyEntries.length > 0 || isLabelledEntry(lines, next))) return true;
  if (next?.kind !== 'numbered' || next.numbers[0].value > lastValue) return false;
  if (next.openingLabel || lines[next.nextStructureIndex]?.kind === 'option') return false;
  if (
    lines[index + 1].kind === 'heading' ||
    LETTER_WITH_TEXT.test(next.folded.slice(next.numbers[0].end).trim())
  )
    return true;
  // Below an essay, the numbered lines are the points of its model answer.
  return !(line.kind !== 'text' && block && (!block.lastLabel || line.kind === 'explanation'));
}

/** True when the line at index is the first entry of a key that has no heading. */
export function isFirstKeyEntry(lines: ClassifiedLine[], index: number, block: Block | null): boolean {
  const line = lines[index];
  const number = line.numbers[0];
  if (!number) return line.keyEntries.length > 1;
  const expectedValue = (block?.number?.value ?? -1) + 1;
  if (number.value === expectedValue) return false;
  if (line.keyEntries.length === 0) return block?.part !== 'stem' && isLabelledEntry(lines, line);

  const run = measureNumberRun(lines, index, number);
  const next = lines[lines[run.lastIndex].nextStructureIndex];
  const entryCount = run.length + line.keyEntries.length - 1;
  if (entryCount > MAX_DIGIT_OPTION_COUNT) return true;
  if (block?.part === 'stem' || next?.kind === 'answer' || hasOwnOptions(lines, run.lastIndex)) return false;
  if (number.isTentative && !next?.keyEntries.length) return false;
  return findNextNumber(lines, run.lastIndex)?.value !== expectedValue || run.lastValue === expectedValue - 1;
}
