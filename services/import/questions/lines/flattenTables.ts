import type { Checkpoint } from '../../checkpoint';
import type { Paragraph } from '../../paragraph';
import { visitInBatches } from '../batches';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { findColumnLabels } from './columnLabels';
import { shiftRanges } from './line';

type Cell = Paragraph[];

interface TableState {
  /** The label of each column, when the table has one question per row. */
  columnLabels: string[] | null;
  isBelowNumberRow: boolean;
}

const MIN_GRID_COLUMN_COUNT = 3;
/** A cell that holds only `3`, `3.`, `B.`, `*b)` or `(B)` */
const LABEL_CELL = /^\*?\(?(?:\d{1,5}|[A-Ha-h])\s?[.、):]?$/;
/** `3`, `Câu 3` or an empty cell */
const NUMBER_CELL = /^(?:\D{0,4}\d{1,5}\.?)?$/;

function getCellText(cell: Cell): string {
  return foldText(cell.map((paragraph) => paragraph.text).join('\n')).trim();
}

function prependText(paragraph: Paragraph, prefix: string): Paragraph {
  return {
    text: prefix + paragraph.text,
    labelLength: 0,
    emphasisRanges: shiftRanges(paragraph.emphasisRanges, prefix.length),
    cell: paragraph.cell,
  };
}

function joinParagraphs(first: Paragraph, second: Paragraph): Paragraph {
  const joined = prependText(second, `${first.text.replaceAll('\n', ' ')}\t`);
  joined.emphasisRanges = first.emphasisRanges.concat(joined.emphasisRanges);
  return joined;
}

/** Removes the empty paragraphs of a cell, but leaves at least one. */
function trimCell(cell: Cell): Cell {
  const paragraphs = cell.filter((paragraph) => paragraph.text.trim() !== '');
  return paragraphs.length > 0 ? paragraphs : [cell[0]];
}

/** Joins a label to the cell after it, and a final `√` or `False` to the cell before it. */
function joinCells(cells: Cell[], texts: string[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let isAfterLabel = false;
  cells.forEach((cell, index) => {
    const text = texts[index];
    if (text === '') return;
    const isFinalMark = index === cells.length - 1 && parseAnswerValue(text)?.kind === 'truth';
    const previous = isAfterLabel || isFinalMark ? paragraphs.pop() : undefined;
    cell.forEach((paragraph, position) =>
      paragraphs.push(previous && position === 0 ? joinParagraphs(previous, paragraph) : paragraph),
    );
    isAfterLabel = !isAfterLabel && LABEL_CELL.test(text) && texts[index + 1] !== '';
  });
  return paragraphs;
}

function flattenRow(row: Cell[], table: TableState): Paragraph[] {
  const cells = row.map(trimCell);
  table.columnLabels?.forEach((label, index) => {
    const cell = cells[index];
    if (cell && getCellText(cell) !== '' && !getCellText(cell).startsWith(label.trim())) {
      cell[0] = prependText(cell[0], label);
    }
  });
  const texts = cells.map(getCellText);
  const columnLabels = findColumnLabels(texts);
  if (columnLabels) {
    table.columnLabels = columnLabels;
    return [];
  }

  const isGridRow = cells.length >= MIN_GRID_COLUMN_COUNT && cells.every((cell) => cell.length === 1);
  const isNumberRow = isGridRow && texts[1] !== '' && texts.slice(1).every((text) => NUMBER_CELL.test(text));
  const isSingleLine = isNumberRow || (isGridRow && table.isBelowNumberRow);
  table.isBelowNumberRow = isNumberRow;
  return isSingleLine ? [cells.flat().reduce(joinParagraphs)] : joinCells(cells, texts);
}

/**
 * Rewrites table rows as the paragraphs that a typist would use without a table. A label cell joins the next
 * cell, and a row of numbers and the row below it each become one tab-separated paragraph.
 */
export async function flattenTables(paragraphs: Paragraph[], checkpoint: Checkpoint): Promise<Paragraph[]> {
  const flattened: Paragraph[] = [];
  let table: TableState = { columnLabels: null, isBelowNumberRow: false };
  let row: Cell[] = [];
  await visitInBatches(paragraphs, checkpoint, (paragraph, index) => {
    const { cell } = paragraph;
    if (!cell) {
      flattened.push(paragraph);
      return;
    }
    if (row.length === 0 || paragraphs[index - 1].cell?.columnIndex !== cell.columnIndex) row.push([]);
    row[row.length - 1].push(paragraph);

    const nextCell = paragraphs[index + 1]?.cell;
    const isTableEnd = nextCell?.tableIndex !== cell.tableIndex;
    if (isTableEnd || nextCell?.rowIndex !== cell.rowIndex) {
      flattenRow(row, table).forEach((rowParagraph) => flattened.push(rowParagraph));
      row = [];
    }
    if (isTableEnd) table = { columnLabels: null, isBelowNumberRow: false };
  });
  return flattened;
}
