import type { Checkpoint } from '../../checkpoint';
import { visitInBatches } from '../batches';
import type { ClassifiedLine } from '../classify/classifiedLine';
import type { Heading } from '../classify/headings';
import type { QuestionNumber } from '../classify/questionNumbers';
import { assertQuestionLimit } from '../questionLimit';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import {
  addPending,
  type AnswerKey,
  createKeyReader,
  type KeyReader,
  type PendingCounts,
  readKeyHeading,
  readKeyLine,
} from './answerKey';
import {
  appendBodyLine,
  appendField,
  appendText,
  type Block,
  createBlock,
  enterChapter,
  isStemEmpty,
  type Section,
} from './block';
import { isFirstKeyEntry, isKeyHeadingAt } from './keyStart';
import { getNextStructure } from './lookahead';
import { findStartNumber } from './numberedStart';
import { readPassage, startsPassage } from './passages';
import { isSectionHeading, isSectionTitle } from './sectionStart';
import { startsUnnumberedItem } from './unnumberedStart';

export interface Outline {
  blocks: Block[];
  keys: AnswerKey[];
}

interface Assembly extends Outline {
  lines: ClassifiedLine[];
  section: Section;
  /** The open block. It is null below a heading and inside a key. */
  block: Block | null;
  /** The text since the last block that belongs to no item. */
  unassignedLines: ClassifiedLine[];
  keyReader: KeyReader | null;
  lastNumber: QuestionNumber | null;
  /** The numbers and headings since the last key. */
  pendingCounts: PendingCounts;
  /** The blocks outside fill-in and essay sections. */
  questionCount: number;
}

function startBlock(state: Assembly, line: ClassifiedLine, number: QuestionNumber | null): void {
  state.block = createBlock(line, number, state.section);
  if (state.unassignedLines.length > 0) state.block.passage = readPassage(state.unassignedLines.splice(0));
  state.blocks.push(state.block);
  state.keyReader = null;
  if (state.section.kind !== 'freeText') state.questionCount += 1;
  assertQuestionLimit(state.questionCount);
  if (!number) return;
  state.lastNumber = number;
  addPending(state.pendingCounts, number.value);
}

function startSection(state: Assembly, heading: Heading | null): void {
  state.section = {
    kind: heading?.sectionKind ?? null,
    chapters: enterChapter(state.section.chapters, heading),
  };
  state.block = null;
  if (!heading) return;
  addPending(state.pendingCounts, heading.signature);
  if (state.keyReader) readKeyHeading(state.keyReader, heading);
}

/** Opens a key unless one is open. heading is the caption on the key's own line. */
function startKey(state: Assembly, heading: Heading | null): void {
  if (!state.keyReader) {
    state.keyReader = createKeyReader(state.blocks.length, state.pendingCounts);
    state.keys.push(state.keyReader.key);
    state.block = null;
  }
  state.pendingCounts = new Map();
  if (heading) readKeyHeading(state.keyReader, heading);
  state.keyReader.entry = null;
  state.keyReader.isAfterNewHeading = false;
}

/** True for the label of `Which is hot? Answer: 2` above the options `1) Mars` and `2) Venus`. */
function precedesDigitOptions(lines: ClassifiedLine[], index: number, block: Block): boolean {
  return (
    lines[index].kind === 'answer' &&
    block.part === 'stem' &&
    lines[index + 1]?.numbers[0]?.value === 1 &&
    lines[index + 2]?.numbers[0]?.value === 2 &&
    parseAnswerValue(foldText(lines[index].fieldValue))?.kind === 'digits'
  );
}

function addField(state: Assembly, block: Block, index: number): void {
  const line = state.lines[index];
  // `Reason: …` between an assertion and its options belongs to the stem.
  const isInsideStem =
    line.kind !== 'answer' &&
    block.part === 'stem' &&
    getNextStructure(state.lines, index)?.kind === 'option' &&
    (line.kind === 'explanation' || (!isStemEmpty(block) && state.lines[index + 1].kind === 'text'));
  if (isInsideStem) appendBodyLine(block, line);
  else if (precedesDigitOptions(state.lines, index, block)) block.answerTexts.push(line.fieldValue);
  else appendField(block, line);
}

function addOption(state: Assembly, line: ClassifiedLine): void {
  const { block } = state;
  if (!block) {
    if (line.openingLabel) startBlock(state, line, null);
    return;
  }
  // Options may follow an answer on the stem's line, or the comment on the previous option.
  const isNextOption = line.labels[0].letterIndex === (block.lastLabel?.letterIndex ?? -1) + 1;
  const isComment = block.part === 'explanation' && block.lastLabel !== null && block.answerTexts.length > 0;
  if (isNextOption && !isComment && !block.answerTexts.includes('')) appendBodyLine(block, line);
  else appendText(block, line);
}

function addText(state: Assembly, index: number): void {
  const { lines, block } = state;
  const line = lines[index];
  const number = findStartNumber(lines, index, block, state.lastNumber);
  const isPlain = line.kind !== 'numbered';
  if (number || (isPlain && startsUnnumberedItem(lines, index, block, state.section))) {
    startBlock(state, line, number);
  } else if (!block || state.unassignedLines.length > 0 || (isPlain && startsPassage(lines, index, block))) {
    state.unassignedLines.push(line);
  } else if (isPlain && isSectionTitle(lines, index, block)) {
    startSection(state, null);
  } else {
    appendText(block, line);
    block.nestedNumber =
      line.numbers.find(({ style }) => style !== 'bare' && style !== 'outline') ?? block.nestedNumber;
  }
}

function addLine(state: Assembly, index: number): void {
  const { lines, block } = state;
  const line = lines[index];
  if (state.blocks.length > 0 && isKeyHeadingAt(lines, index, block)) return startKey(state, line.heading);
  if (line.kind === 'heading' && isSectionHeading(lines, index, block))
    return startSection(state, line.heading);
  if (
    line.kind === 'key' ||
    (!state.keyReader && state.blocks.length > 0 && isFirstKeyEntry(lines, index, block))
  ) {
    startKey(state, line.heading);
  }
  if (state.keyReader && readKeyLine(state.keyReader, lines, index)) return;

  if (line.kind === 'option') addOption(state, line);
  else if (line.kind !== 'answer' && line.kind !== 'explanation' && line.kind !== 'metadata')
    addText(state, index);
  else if (block) addField(state, block, index);
}

/** Groups the lines into one block per item, and collects the answer keys between the blocks. */
export async function assembleBlocks(lines: ClassifiedLine[], checkpoint: Checkpoint): Promise<Outline> {
  const state: Assembly = {
    lines,
    blocks: [],
    keys: [],
    section: { kind: null, chapters: {} },
    block: null,
    unassignedLines: [],
    keyReader: null,
    lastNumber: null,
    pendingCounts: new Map(),
    questionCount: 0,
  };
  await visitInBatches(lines, checkpoint, (_line, index) => addLine(state, index));
  return { blocks: state.blocks, keys: state.keys };
}
