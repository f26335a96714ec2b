import { MAX_OPTION_COUNT } from '@/constants/limits';

import type { ClassifiedLine } from '../classify/classifiedLine';
import type { Heading, SectionKind } from '../classify/headings';
import type { OptionLabel } from '../classify/optionLabels';
import { matchQuestionNumbers, type QuestionNumber } from '../classify/questionNumbers';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { cleanStem, isScore, removeFinalScore } from './cleanStem';

/** The signature of the enclosing chapter at each level: `{ paper: 'paper2', part: 'partb' }` */
export type Chapters = Readonly<Record<string, string>>;

/** The items below one heading share one Section object. */
export interface Section {
  kind: SectionKind | null;
  chapters: Chapters;
}

/** The lines of one item, before its options are split. */
export interface Block {
  number: QuestionNumber | null;
  section: Section;
  /** The text above the item that it may share with the items after it. */
  passage: string | null;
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

/** A shorter value of a label, such as `1.` or `(1)`, is an answer and not the start of a list. */
const MIN_LIST_ELEMENT_LENGTH = 5;
/** Only this much of the value is searched for a list number. */
const LIST_NUMBER_LENGTH = 8;

export function enterChapter(chapters: Chapters, heading: Heading | null): Chapters {
  return heading?.chapterLevel ? { ...chapters, [heading.chapterLevel]: heading.signature } : chapters;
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
    passage: null,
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
  if (line.kind === 'metadata') {
    // Metadata may interrupt a stem, unless its value is on the next line.
    if (block.part !== 'stem' || (line.fieldValue === '' && !isStemEmpty(block)))
      enterPart(block, 'metadata');
    return;
  }
  enterPart(block, line.kind === 'answer' ? 'answer' : 'explanation');
  (line.kind === 'answer' ? block.answerTexts : block.explanationLines).push(line.fieldValue);
  if (line.fieldValue.length >= MIN_LIST_ELEMENT_LENGTH) {
    const number = matchQuestionNumbers(foldText(line.fieldValue.slice(0, LIST_NUMBER_LENGTH)))[0];
    if (number?.value === 1) block.nestedNumber = number;
  }
}

/** Several correct options may each have a line: `A` above `C`, or `A. Mars` above `C. Venus`. */
function continuesAnswer(answerText: string, line: ClassifiedLine): boolean {
  if (answerText.split('\n').length >= MAX_OPTION_COUNT) return false;
  if (parseAnswerValue(line.folded)?.kind === 'letters') return true;
  return line.kind === 'option' && !parseAnswerValue(foldText(answerText));
}

/** Appends a line to the current part. Text below a complete answer is its explanation. */
export function appendText(block: Block, line: ClassifiedLine): void {
  if (block.part === 'stem' || block.part === 'options') {
    appendBodyLine(block, line);
  } else if (block.part === 'explanation') {
    block.explanationLines.push(line.text);
  } else if (block.part === 'answer') {
    const lastIndex = block.answerTexts.length - 1;
    const answerText = block.answerTexts[lastIndex];
    if ((block.explanationLines.length === 0 && continuesAnswer(answerText, line)) || answerText === '')
      block.answerTexts[lastIndex] = `${answerText}\n${line.text}`.trim();
    else if (!isScore(line.folded)) block.explanationLines.push(line.text);
  }
}

/** Returns the folded text of the last line of the stem or the options, without a score. */
export function getLastBodyText(block: Block): string {
  return removeFinalScore(block.bodyLines[block.bodyLines.length - 1].folded);
}

/** True while the block holds only its number, with or without a type tag and a score. */
export function isStemEmpty(block: Block): boolean {
  if (block.part !== 'stem' || block.bodyLines.length > 1) return false;
  return cleanStem(block.bodyLines[0].text.slice(block.number?.end)).stem === '';
}
