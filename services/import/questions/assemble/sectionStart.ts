import { IMAGE_PLACEHOLDER } from '@/constants/question';

import type { ClassifiedLine } from '../classify/classifiedLine';
import { parseAnswerValue } from '../text/answerValue';
import { endsSentence, endsWithSlot, isTitleLike, isWrapped } from '../text/sentences';
import { type Block, getLastBodyText, isStemEmpty } from './block';
import { findStructure, getNextStructure, hasOwnAnswer } from './lookahead';
import { findStartNumber } from './numberedStart';

const MAX_TITLE_LINE_COUNT = 4;

/** True when the text at index is followed by a question numbered 1. */
function precedesRestart(lines: ClassifiedLine[], index: number, block: Block): boolean {
  const nextIndex = lines[index].nextStructureIndex;
  return (
    lines[nextIndex]?.numbers[0]?.value === 1 &&
    findStartNumber(lines, nextIndex, block, block.number) !== null
  );
}

/** Tells a heading from the same words inside an item, such as `True or False` above the answer. */
export function isSectionHeading(lines: ClassifiedLine[], index: number, block: Block | null): boolean {
  const line = lines[index];
  const isLastStemLine =
    line.nextStructureIndex === index + 1 &&
    (lines[index + 1]?.kind === 'option' || hasOwnAnswer(lines, index));
  if (isLastStemLine) return false;
  if (!block) return true;
  if (isStemEmpty(block)) return false;

  const isInStem = block.part === 'stem' && !endsWithSlot(getLastBodyText(block));
  if (isInStem || (block.part === 'stem' && line.heading?.isTentative)) {
    const next = findStructure(lines, index, ({ kind }) => kind !== 'heading');
    if (next?.kind === 'option' || (next?.kind === 'answer' && !next.isKeyHeading)) return false;
  }
  if (!line.heading?.isTentative || block.part === 'options') return true;
  const next = getNextStructure(lines, index);
  const isAfterListElement = lines[index - 1].heading?.isTentative;
  return (
    precedesRestart(lines, index, block) || (next?.heading?.isTentative === false && !isAfterListElement)
  );
}

/** True for a title without any heading word, between the end of block and the next heading or restart. */
export function isSectionTitle(lines: ClassifiedLine[], index: number, block: Block): boolean {
  const line = lines[index];
  if (line.nextStructureIndex - index > MAX_TITLE_LINE_COUNT || !isTitleLike(line.folded)) return false;
  if (line.text.includes(IMAGE_PLACEHOLDER) || parseAnswerValue(line.folded)) return false;
  const previous = lines[index - 1];
  const isAfterEmptyLabel =
    previous.folded.endsWith(':') || previous.labels[0]?.end === previous.folded.length;
  const isPreviousComplete =
    block.part === 'stem' ? endsSentence(previous.folded) : !isWrapped(previous.folded);
  if (isAfterEmptyLabel || (line.breakBefore !== 'blank' && !isPreviousComplete)) return false;
  const next = getNextStructure(lines, index);
  if (next?.kind === 'heading') return isSectionHeading(lines, line.nextStructureIndex, block);
  return precedesRestart(lines, index, block);
}
