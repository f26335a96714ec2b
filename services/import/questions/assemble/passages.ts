import { type ClassifiedLine, isLabelOnly } from '../classify/classifiedLine';
import { isLowerCase } from '../text/characters';
import { endsSentence, isProse, isTitleLike } from '../text/sentences';
import { createWordPattern, listWords } from '../text/words';
import {
  AND_WORDS,
  FOLLOWING_QUESTIONS,
  PASSAGE_OPENERS,
  PASSAGE_REFERENCES,
  QUESTION_RANGE_WORDS,
  RANGE_WORDS,
} from '../vocabulary';
import { type Block, getLastBodyText, isStemEmpty } from './block';
import { findStartNumber } from './numberedStart';
import { startsUnnumberedItem } from './unnumberedStart';

/** Only this much of the start of a line is searched for an introduction. */
const INTRODUCTION_LENGTH = 120;
const MAX_PASSAGE_LINE_COUNT = 60;
const RANGE = `\\d{1,4} ?${createWordPattern(RANGE_WORDS, AND_WORDS)}{1,2} ?\\d{1,4}`;
/** `Read the following text`, `[背景资料]` */
const OPENER = new RegExp(`^[\\s([]*${createWordPattern(PASSAGE_OPENERS)}(?![a-z]| of )`, 'i');
/** `questions 3 to 5`, `3~5题` */
const QUESTION_RANGE = new RegExp(`${createWordPattern(QUESTION_RANGE_WORDS)} ?${RANGE}|${RANGE} ?小?[题題]`);
/** Two numbers close together, as a quick first test */
const NUMBER_PAIR = /\d\D{1,9}\d/;
const FOLLOWING_QUESTION_WORDS = listWords(FOLLOWING_QUESTIONS);
/** `According to the passage, …` */
const PASSAGE_REFERENCE = new RegExp(createWordPattern(PASSAGE_REFERENCES), 'i');

function refersToQuestions(folded: string): boolean {
  const text = folded.slice(0, INTRODUCTION_LENGTH).toLowerCase();
  if (NUMBER_PAIR.test(text) && QUESTION_RANGE.test(text)) return true;
  return FOLLOWING_QUESTION_WORDS.some((word) => text.includes(word));
}

export function isIntroduction(folded: string): boolean {
  // In lower case, `read the text aloud` is the wrapped end of a sentence.
  if (isLowerCase(folded.trimStart().charAt(0))) return false;
  return OPENER.test(folded) || refersToQuestions(folded);
}

/** Returns the index of the next item or heading, or -1 when options or an answer come first. */
function findPassageEnd(lines: ClassifiedLine[], index: number, block: Block): number {
  const lastIndex = Math.min(index + MAX_PASSAGE_LINE_COUNT, lines.length - 1);
  for (let end = index + 1; end <= lastIndex; end += 1) {
    const { kind } = lines[end];
    if (kind !== 'text' && kind !== 'numbered') return kind === 'heading' ? end : -1;
    if (findStartNumber(lines, end, block, block.number)) return end;
    if (kind === 'text' && startsUnnumberedItem(lines, end, block, block.section)) return end;
  }
  return -1;
}

/** Below a stem, only a reference to other questions tells a passage from the rest of the item. */
function endsStatement(line: ClassifiedLine, block: Block): boolean {
  if (block.section.kind === 'freeText' || !endsSentence(getLastBodyText(block))) return false;
  return refersToQuestions(line.folded) && !isStemEmpty(block);
}

/** True when the plain text at index ends block and starts text that the next questions share. */
export function startsPassage(lines: ClassifiedLine[], index: number, block: Block): boolean {
  const line = lines[index];
  const previous = lines[index - 1];
  const isFieldValue =
    (previous.kind === 'answer' || previous.kind === 'explanation') && !previous.fieldValue;
  if (isFieldValue || isLabelOnly(previous)) return false;
  if (block.part === 'stem' && !endsStatement(line, block)) return false;
  if (isIntroduction(line.folded) || (block.part === 'metadata' && isProse(line.folded))) {
    return findPassageEnd(lines, index, block) !== -1;
  }

  // Prose below an empty line may still be an explanation, unless the next question adjoins it or cites it.
  const isSetApart = line.breakBefore === 'blank' && previous.breakBefore !== 'blank';
  if (!isSetApart || block.section.kind === 'freeText' || !isProse(line.folded)) return false;
  const end = findPassageEnd(lines, index, block);
  if (end === -1 || lines[end].kind === 'heading') return false;
  return lines[end].breakBefore !== 'blank' || PASSAGE_REFERENCE.test(lines[end].folded);
}

/** Returns the passage in lines that belong to no item, or null when they are only titles and notes. */
export function readPassage(lines: ClassifiedLine[]): string | null {
  if (!lines.some(({ folded }) => isIntroduction(folded) || isProse(folded))) return null;
  const start = lines.findIndex(({ folded }) => isIntroduction(folded) || !isTitleLike(folded));
  return lines
    .slice(start)
    .map((line) => line.text)
    .join('\n')
    .trim();
}
