const FORMULA_TRIGGER = '[=+\\-@＝＋－＠\\t\\r\\n]';

/**
 * The cells that get a leading apostrophe. A trigger that already follows apostrophes gets one
 * more, so that `removeFormulaGuard` restores every cell exactly.
 */
export const GUARDED_CELL_PATTERN = new RegExp(`^'*${FORMULA_TRIGGER}`);

export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && GUARDED_CELL_PATTERN.test(cell) ? cell.slice(1) : cell;
}
