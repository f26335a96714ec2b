import type { Checkpoint } from '../../checkpoint';
import type { CellPosition, EmphasisRange, Paragraph } from '../../paragraph';
import { visitInBatches } from '../batches';
import { cleanParagraph } from './cleanParagraph';
import type { Line, LineBreak } from './line';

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
  let previousCell: CellPosition | null = null;
  await visitInBatches(paragraphs, checkpoint, (original) => {
    const paragraph = cleanParagraph(original);
    const texts = paragraph.text.split('\n');
    const lineRanges = distributeRanges(texts, paragraph.emphasisRanges);
    let lineBreak: LineBreak = isSameCell(previousCell, paragraph.cell) ? 'soft' : 'paragraph';
    if (previousCell && !paragraph.cell) isAfterBlank = true;
    for (let index = 0; index < texts.length; index += 1) {
      const text = texts[index].trimEnd();
      const breakBefore = isAfterBlank ? 'blank' : lineBreak;
      if (text !== '') lines.push({ text, breakBefore, emphasisRanges: lineRanges[index] ?? [] });
      isAfterBlank = text === '';
      lineBreak = 'soft';
    }
    previousCell = paragraph.cell;
  });
  return lines;
}
