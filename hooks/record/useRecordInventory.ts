import { useMemo } from 'react';

import type { Inventory } from '@/components/capture/inventoryTypes';
import { useRuntime } from '@/contexts/RuntimeContext';
import { selectLiveLines } from '@/domain/capture/draftLines';
import { isSuggestedAfter } from '@/domain/capture/recordSuggestions';
import { type InventoryLine, isManualLine } from '@/domain/containers/inventoryLine';
import {
  appendInventoryLines,
  moveInventoryLine,
  updateInventoryLine,
} from '@/services/containers/inventoryCommands';
import { insertDismissedLines } from '@/services/photos/photoQueries';

import type { ContainerWithLines } from './useContainer';

/** Lines suggested after `openedAt` are highlighted. */
export function useRecordInventory(
  { container, lines }: ContainerWithLines,
  openedAt: string,
): Inventory<InventoryLine> {
  const { register, privateDatabase } = useRuntime();
  return {
    lines: useMemo(() => selectLiveLines(lines), [lines]),
    isManual: isManualLine,
    isHighlighted: (line) => isSuggestedAfter(line.fieldVersions.text, openedAt),
    addLine: (text) =>
      register.write((transaction) =>
        appendInventoryLines(transaction, container.id, [{ text, manual: true }]),
      ),
    updateLine: async (line, changes) => {
      if (changes.text !== undefined && !isManualLine(line)) {
        // Without this row the old text may be suggested again, which must not block the edit.
        insertDismissedLines(privateDatabase, container.id, [line.text]).catch(() => undefined);
      }
      await register.write((transaction) => updateInventoryLine(transaction, line.id, changes));
    },
    moveLine: (line, targetIndex) =>
      register.write((transaction) => moveInventoryLine(transaction, line, targetIndex)),
  };
}
