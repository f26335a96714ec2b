import type { EmphasisRange } from '../../paragraph';

/**
 * 'soft' is a soft line break or a paragraph break inside one table cell.
 * 'blank' is an empty line or the end of a table.
 */
export type LineBreak = 'soft' | 'paragraph' | 'blank';

export interface Line {
  /** As typed, without trailing spaces. Never empty. */
  text: string;
  breakBefore: LineBreak;
  /** Indexes into text. A range may extend beyond either end. */
  emphasisRanges: EmphasisRange[];
}

export function shiftRanges(ranges: EmphasisRange[], offset: number): EmphasisRange[] {
  return ranges.map(({ kind, start, end }) => ({ kind, start: start + offset, end: end + offset }));
}

/** Returns line.text.slice(start, end) as a line of its own. */
export function sliceLine(line: Line, start: number, end: number): Line {
  return {
    text: line.text.slice(start, end).trimEnd(),
    breakBefore: start === 0 ? line.breakBefore : 'soft',
    emphasisRanges: shiftRanges(line.emphasisRanges, -start),
  };
}
