import type { Checkpoint } from '../../checkpoint';
import type { CellPosition, EmphasisRange, Paragraph } from '../../paragraph';
import { BATCH_SIZE } from '../batches';
import { cleanParagraph } from './cleanParagraph';
import type { Line, LineBreak } from './line';
import { removeRedundantLabel } from './redundantLabels';

function isSameCell(first: CellPosition | null, second: CellPosition | null): boolean {
  if (!first || !second) return false;
  return (
    first.tableIndex === second.tableIndex &&
    first.rowIndex === second.rowIndex &&
    first.columnIndex === second.columnIndex
  );
}

/** Returns the index of the last element of lineStarts that is not above textIndex. */
function findLineIndex(lineStarts: number[], textIndex: number): number {
  let low = 0;
  let high = lineStarts.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (lineStarts[middle] <= textIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the ranges of each line, relative to that line. A line without emphasis has no element. */
function distributeRanges(texts: string[], ranges: EmphasisRange[]): EmphasisRange[][] {
  if (texts.length === 1 || ranges.length === 0) return [ranges];
  const lineStarts = [0];
  texts.forEach((text, index) => lineStarts.push(lineStarts[index] + text.length + 1));
  const lineRanges: EmphasisRange[][] = [];
  for (const { kind, start, end } of ranges) {
    for (let index = findLineIndex(lineStarts, start); lineStarts[index] < end; index += 1) {
      lineRanges[index] ??= [];
      lineRanges[index].push({ kind, start: start - lineStarts[index], end: end - lineStarts[index] });
    }
  }
  return lineRanges;
}

/** Splits paragraphs at soft line breaks. Empty lines survive only as the next line's breakBefore. */
export async function splitLines(paragraphs: Paragraph[], checkpoint: Checkpoint): Promise<Line[]> {
  const lines: Line[] = [];
  let isAfterBlank = false;
  let textCount = 0;
  for (let paragraphIndex = 0; paragraphIndex < paragraphs.length; paragraphIndex += 1) {
    const paragraph = cleanParagraph(removeRedundantLabel(paragraphs, paragraphIndex));
    const previousCell = paragraphs[paragraphIndex - 1]?.cell ?? null;
    const texts = paragraph.text.split('\n');
    const lineRanges = distributeRanges(texts, paragraph.emphasisRanges);
    if (previousCell && !paragraph.cell) isAfterBlank = true;
    for (let index = 0; index < texts.length; index += 1) {
      const text = texts[index].trimEnd();
      const lineBreak = index > 0 || isSameCell(previousCell, paragraph.cell) ? 'soft' : 'paragraph';
      const breakBefore: LineBreak = isAfterBlank ? 'blank' : lineBreak;
      if (text !== '') lines.push({ text, breakBefore, emphasisRanges: lineRanges[index] ?? [] });
      isAfterBlank = text === '';
      // Batches count lines, because a whole bank can be one paragraph.
      textCount += 1;
      if (textCount % BATCH_SIZE === 0) await checkpoint(paragraphIndex / paragraphs.length);
    }
  }
  return lines;
}
