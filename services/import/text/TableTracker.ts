import type { CellPosition } from '../paragraph';

/** Follows the position in nested tables as either reader meets the ends of cells and rows. */
export class TableTracker {
  /** The current cell of each open table, innermost first. */
  private readonly openCells: CellPosition[] = [];
  private tableCount = 0;

  getDepth(): number {
    return this.openCells.length;
  }

  /** Opens or closes tables until depth of them are open. */
  setDepth(depth: number): void {
    if (this.openCells.length > depth) this.openCells.splice(0, this.openCells.length - depth);
    while (this.openCells.length < depth) {
      this.openCells.unshift({ tableIndex: this.tableCount++, rowIndex: 0, columnIndex: 0 });
    }
  }

  getCell(): CellPosition | null {
    return this.openCells[0] ?? null;
  }

  endCell(): void {
    const cell = this.getCell();
    if (cell) this.openCells[0] = { ...cell, columnIndex: cell.columnIndex + 1 };
  }

  endRow(): void {
    const cell = this.getCell();
    if (cell) this.openCells[0] = { ...cell, rowIndex: cell.rowIndex + 1, columnIndex: 0 };
  }
}
