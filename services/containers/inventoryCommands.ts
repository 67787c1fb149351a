import {
  changeInventoryLine,
  createInventoryLine,
  type InventoryLine,
  type InventoryLineValues,
  type NewInventoryLine,
} from '@/domain/containers/inventoryLine';
import { touchEntity } from '@/domain/sync/fieldVersions';
import { MAX_LINE_COUNT } from '@/domain/validation/limits';

import { findEntitiesByIds } from '../register/entityTables';
import type { RegisterTransaction } from '../register/registerTypes';
import { LineLimitError } from './containerErrors';
import { listInventoryLines } from './containerQueries';

/** Builds, without storing them, lines that follow `existingLines`, which are in display order. */
export function createLines(
  transaction: RegisterTransaction,
  containerId: string,
  newLines: readonly NewInventoryLine[],
  existingLines: readonly InventoryLine[] = [],
): InventoryLine[] {
  // Sync can take a container past the limit, which must not fail a write that adds no line.
  if (newLines.length === 0) return [];
  const lineCount = existingLines.filter(({ deleted }) => !deleted).length + newLines.length;
  if (lineCount > MAX_LINE_COUNT) throw new LineLimitError(lineCount);

  const firstSortOrder = (existingLines.at(-1)?.sortOrder ?? -1) + 1;
  return newLines.map(({ text, manual }, index) =>
    createInventoryLine(
      { id: transaction.createId(), containerId, text, manual, sortOrder: firstSortOrder + index },
      transaction.timestamp,
    ),
  );
}

/** Stores changed lines and raises their containers' `updatedAt`. */
export async function storeLines(
  transaction: RegisterTransaction,
  lines: readonly InventoryLine[],
): Promise<void> {
  const containerIds = lines.map((line) => line.containerId);
  const containers = await findEntitiesByIds(transaction, 'container', containerIds);
  await transaction.storeEntities({
    container: containers.map((container) => touchEntity(container, transaction.timestamp)),
    inventoryLine: lines,
  });
}

function applyUserChanges(
  transaction: RegisterTransaction,
  line: InventoryLine,
  changes: Partial<InventoryLineValues>,
): InventoryLine[] {
  const stamp = { updatedAt: transaction.timestamp, manual: true };
  const changedLine = changeInventoryLine(line, changes, stamp);
  return changedLine === line ? [] : [changedLine];
}

export async function appendInventoryLines(
  transaction: RegisterTransaction,
  containerId: string,
  newLines: readonly NewInventoryLine[],
): Promise<void> {
  const existingLines = await listInventoryLines(transaction, containerId);
  await storeLines(transaction, createLines(transaction, containerId, newLines, existingLines));
}

/** A user's edit, delete or restore of one line. Editing the text makes the line manual. */
export async function updateInventoryLine(
  transaction: RegisterTransaction,
  lineId: string,
  changes: Partial<Pick<InventoryLineValues, 'text' | 'deleted'>>,
): Promise<void> {
  const lines = await findEntitiesByIds(transaction, 'inventoryLine', [lineId]);
  await storeLines(
    transaction,
    lines.flatMap((line) => applyUserChanges(transaction, line, changes)),
  );
}

/** Moves a line to `targetIndex` among its container's live lines. */
export async function moveInventoryLine(
  transaction: RegisterTransaction,
  { id, containerId }: Pick<InventoryLine, 'id' | 'containerId'>,
  targetIndex: number,
): Promise<void> {
  const lines = (await listInventoryLines(transaction, containerId)).filter(
    ({ deleted }) => !deleted,
  );
  const reorderedLines = lines.filter((line) => line.id !== id);
  reorderedLines.splice(targetIndex, 0, ...lines.filter((line) => line.id === id));
  // Renumbering also separates lines that two devices gave the same `sortOrder`.
  await storeLines(
    transaction,
    reorderedLines.flatMap((line, sortOrder) => applyUserChanges(transaction, line, { sortOrder })),
  );
}
