import type { Checkpoint } from '../../checkpoint';
import { scaleCheckpoint, visitInBatches } from '../batches';
import { type Line, sliceLine } from '../lines/line';
import { assertQuestionLimit } from '../questionLimit';
import { foldText } from '../text/foldText';
import { type ClassifiedLine, createClassifiedLine } from './classifiedLine';
import { classifyLine } from './classifyLine';
import { findEmbeddedQuestion } from './embeddedQuestion';
import { isGrade, isGradingStatus } from './ignoredLines';
import { matchAnswerRow, matchNumberRow, MIN_CERTAIN_ENTRY_COUNT } from './keyEntries';
import { findCaptionedSequence } from './keyHeadings';
import { applyNeighbors, linkNextStructure } from './neighbors';

/** A longer line is not searched for further questions, because each split copies the rest of it. */
const MAX_SPLIT_LINE_LENGTH = 20_000;

interface Classification {
  lines: ClassifiedLine[];
  lastNumber: number;
  /** Numbered lines directly above an option: a lower bound of the question count. */
  questionCount: number;
  /** True from a line that could introduce an answer key to the next option. */
  isBelowKeyHeading: boolean;
}

function appendLine(state: Classification, line: Line, folded: string): void {
  classifyLine(line, folded).forEach((classified) => {
    if (classified.kind === 'ignored') return;
    const previous = state.lines[state.lines.length - 1];
    if (classified.kind === 'text' && isGrade(classified.folded)) {
      if (previous && isGradingStatus(previous.folded)) state.lines.pop();
      return;
    }
    if (classified.isKeyHeading) state.isBelowKeyHeading = true;
    else if (classified.kind === 'option') state.isBelowKeyHeading = false;
    if (classified.kind === 'option' && previous?.kind === 'numbered') {
      state.questionCount += 1;
      assertQuestionLimit(state.questionCount);
    }
    const number = classified.numbers[0];
    if (number && (!number.isTentative || number.value === state.lastNumber + 1))
      state.lastNumber = number.value;
    state.lines.push(classified);
  });
}

/** Appends line, split before each question that starts inside it. */
function appendQuestions(state: Classification, line: Line, folded: string, nextText: string): void {
  const lineCount = state.lines.length;
  appendLine(state, line, folded);
  if (folded.length > MAX_SPLIT_LINE_LENGTH || state.lines[lineCount]?.keyEntries.length) return;
  const index = findEmbeddedQuestion(folded, state.lastNumber + 1, nextText);
  if (index === -1) return;
  state.lines.length = lineCount;
  appendLine(state, sliceLine(line, 0, index), folded.slice(0, index).trimEnd());
  appendQuestions(state, sliceLine(line, index, folded.length), folded.slice(index), nextText);
}

/** Appends `一、BADC` as a heading and a line of answers. Returns false for any other line. */
function appendCaptionedSequence(state: Classification, line: Line, folded: string): boolean {
  const index = findCaptionedSequence(folded);
  if (index === -1) return false;
  appendLine(state, sliceLine(line, 0, index), folded.slice(0, index).trimEnd());
  state.lines.push(createClassifiedLine(sliceLine(line, index, folded.length), folded.slice(index), 'text'));
  return true;
}

/** Returns a key for a row of numbers above a row of answers, and plain text for a row of numbers alone. */
function classifyNumberRow(line: Line, folded: string, nextText: string): ClassifiedLine | null {
  const numbers = matchNumberRow(folded);
  if (numbers.length === 0) return null;
  const keyEntries = matchAnswerRow(numbers, foldText(nextText));
  if (keyEntries.length === 0 && numbers.length < MIN_CERTAIN_ENTRY_COUNT) return null;
  const classified = createClassifiedLine(line, folded, keyEntries.length > 0 ? 'key' : 'text');
  classified.keyEntries = keyEntries;
  return classified;
}

export async function classifyLines(lines: Line[], checkpoint: Checkpoint): Promise<ClassifiedLine[]> {
  const state: Classification = { lines: [], lastNumber: 0, questionCount: 0, isBelowKeyHeading: false };
  let answerRowIndex = -1;
  await visitInBatches(lines, scaleCheckpoint(checkpoint, 0, 0.8), (line, index) => {
    if (index === answerRowIndex) return;
    const folded = foldText(line.text);
    if (state.isBelowKeyHeading && appendCaptionedSequence(state, line, folded)) return;
    const nextText = lines[index + 1]?.text ?? '';
    const numberRow = classifyNumberRow(line, folded, nextText);
    if (numberRow?.kind === 'key') answerRowIndex = index + 1;
    if (numberRow) state.lines.push(numberRow);
    else appendQuestions(state, line, folded, nextText);
  });
  await visitInBatches(state.lines, scaleCheckpoint(checkpoint, 0.8, 0.9), (_line, index) =>
    applyNeighbors(state.lines, index),
  );
  await visitInBatches(state.lines, scaleCheckpoint(checkpoint, 0.9, 1), (_line, index) =>
    linkNextStructure(state.lines, state.lines.length - 1 - index),
  );
  return state.lines;
}
