import type { ClassifiedLine } from '../classify/classifiedLine';
import { parseAnswerValue } from '../text/answerValue';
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
  if (!line.isKeyHeading) return false;
  if (isAnswerSequence(lines[index + 1])) {
    return isAnswerSequence(lines[index + 2]) || parseAnswerValue(lines[index + 1].folded) === null;
  }
  const next = findStructure(lines, index, ({ kind }) => kind !== 'heading');
  if (!next || parseAnswerValue(line.fieldValue)) return false;
  if (next.keyEntries.length > 0 || isLabelledEntry(lines, next)) return true;
  const isModelAnswerLabel =
    block?.part === 'stem' && line.kind !== 'text' && lines[index + 1].kind !== 'heading';
  const isQuestion = next.openingLabel !== null || lines[next.nextStructureIndex]?.kind === 'option';
  return (
    next.kind === 'numbered' &&
    !isQuestion &&
    !isModelAnswerLabel &&
    next.numbers[0].value <= (block?.number?.value ?? 1)
  );
}

/** True when the line at index is the first entry of a key that has no heading. */
export function isFirstKeyEntry(lines: ClassifiedLine[], index: number, block: Block | null): boolean {
  const line = lines[index];
  if (line.kind === 'key') return true;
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
