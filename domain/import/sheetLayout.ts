import { type ColumnTarget, isBookkeepingHeader, isRepeatableTarget } from './columnTargets';
import type { LedgerColumn, SheetLayout } from './ledgerTypes';

/** A field takes one column, so the column that had `target` before is no longer imported. */
export function setColumnTarget(
  layout: SheetLayout,
  columnIndex: number,
  target: ColumnTarget,
): SheetLayout {
  const columns = layout.columns.map((column, index): LedgerColumn => {
    if (index === columnIndex) return { ...column, target };
    const isReplaced = column.target === target && !isRepeatableTarget(target);
    return isReplaced ? { ...column, target: 'ignored' } : column;
  });
  return { ...layout, columns };
}

/** Whether the column holds values of the office's that would not be imported. */
export function isUnmappedColumn({ header, sample, target }: LedgerColumn): boolean {
  return target === 'ignored' && sample !== '' && !isBookkeepingHeader(header);
}

export function keepUnmappedColumns(layout: SheetLayout): SheetLayout {
  const columns = layout.columns.map((column): LedgerColumn =>
    isUnmappedColumn(column) ? { ...column, target: 'note' } : column,
  );
  return { ...layout, columns };
}

/** The text of the cell in the column that has `target`, or empty. */
export function getCell(
  layout: SheetLayout,
  cells: readonly string[],
  target: ColumnTarget,
): string {
  return cells[layout.columns.findIndex((column) => column.target === target)] ?? '';
}
