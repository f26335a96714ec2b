export type EmphasisKind = 'bold' | 'underline' | 'highlight' | 'color';

/** Covers text.slice(start, end). Ranges of one kind are sorted and neither overlap nor touch. */
export interface EmphasisRange {
  kind: EmphasisKind;
  start: number;
  end: number;
}

/** Zero-based position in the innermost table. tableIndex is unique within the document. */
export interface CellPosition {
  tableIndex: number;
  rowIndex: number;
  columnIndex: number;
}

/** The output of both readers. Empty paragraphs are included, so every table cell has at least one. */
export interface Paragraph {
  /** The text as Word shows it. A soft line break is '\n' and a tab is '\t'. */
  text: string;
  /** Length of the automatic list label at the start of text, with the space that follows it. 0 if none. */
  labelLength: number;
  emphasisRanges: EmphasisRange[];
  cell: CellPosition | null;
}
