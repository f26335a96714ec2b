import type { ClassifiedLine } from '../classify/classifiedLine';
import type { SectionKind } from '../classify/headings';
import type { OptionLabel } from '../classify/optionLabels';
import { matchQuestionNumbers, type QuestionNumber } from '../classify/questionNumbers';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { cleanStem } from './cleanStem';

/** The items below one heading share one Section object. */
export interface Section {
  kind: SectionKind | null;
}

/** The lines of one item, before its options are split. */
export interface Block {
  number: QuestionNumber | null;
  section: Section;
  /** The stem and the options. */
  bodyLines: ClassifiedLine[];
  /** The value of each answer label. */
  answerTexts: string[];
  explanationLines: string[];
  /** The part that the next line of plain text continues. */
  part: 'stem' | 'options' | 'answer' | 'explanation' | 'metadata';
  /** The highest option label so far. */
  lastLabel: OptionLabel | null;
  /** The last number of a list inside the current part. */
  nestedNumber: QuestionNumber | null;
}

function enterPart(block: Block, part: Block['part']): void {
  block.part = part;
  block.nestedNumber = null;
}

export function appendBodyLine(block: Block, line: ClassifiedLine): void {
  block.bodyLines.push(line);
  const firstLabel = line.openingLabel ?? (line.kind === 'option' ? line.labels[0] : null);
  if (!firstLabel) return;
  enterPart(block, 'options');
  block.lastLabel = line.labels.reduce(
    (last, label) =>
      label.delimiter === last.delimiter && label.letterIndex === last.letterIndex + 1 ? label : last,
    firstLabel,
  );
}

export function createBlock(line: ClassifiedLine, number: QuestionNumber | null, section: Section): Block {
  const block: Block = {
    number,
    section,
    bodyLines: [],
    answerTexts: [],
    explanationLines: [],
    part: 'stem',
    lastLabel: null,
    nestedNumber: null,
  };
  appendBodyLine(block, line);
  return block;
}

/** Appends an answer, an explanation or metadata. */
export function appendField(block: Block, line: ClassifiedLine): void {
  // After the answer, `KEY: orbit` lists keywords.
  const isKeywordList =
    line.kind === 'answer' &&
    block.part === 'metadata' &&
    block.answerTexts.length > 0 &&
    !parseAnswerValue(foldText(line.fieldValue));
  if (line.kind === 'metadata' || isKeywordList) {
    if (block.part !== 'stem') enterPart(block, 'metadata');
    return;
  }
  enterPart(block, line.kind === 'answer' ? 'answer' : 'explanation');
  (line.kind === 'answer' ? block.answerTexts : block.explanationLines).push(line.fieldValue);
  if (line.fieldValue.length > 4) {
    const number = matchQuestionNumbers(foldText(line.fieldValue.slice(0, 8)))[0];
    if (number?.value === 1) block.nestedNumber = number;
  }
}

/** Appends a line to the current part. Text below a complete answer is its explanation. */
export function appendText(block: Block, line: ClassifiedLine): void {
  if (block.part === 'stem' || block.part === 'options') {
    appendBodyLine(block, line);
  } else if (block.part === 'explanation') {
    block.explanationLines.push(line.text);
  } else if (block.part === 'answer') {
    const lastIndex = block.answerTexts.length - 1;
    if (block.answerTexts[lastIndex] === '') block.answerTexts[lastIndex] = line.text.trim();
    else block.explanationLines.push(line.text);
  }
}

export function getLastBodyLine(block: Block): ClassifiedLine {
  return block.bodyLines[block.bodyLines.length - 1];
}

/** True while the block holds only its number, with or without a type tag and a score. */
export function isStemEmpty(block: Block): boolean {
  if (block.part !== 'stem' || block.bodyLines.length > 1) return false;
  return cleanStem(block.bodyLines[0].text.slice(block.number?.end)).stem === '';
}
