import { useMemo } from 'react';

import type { Inventory } from '@/components/capture/inventoryTypes';
import { useRuntime } from '@/contexts/RuntimeContext';
import {
  changeDraftLine,
  createDraftLine,
  type DraftLine,
  mergeDraftLines,
  moveDraftLine,
  selectLiveLines,
} from '@/domain/capture/draftLines';
import { MAX_LINE_COUNT } from '@/domain/validation/limits';
import { LineLimitError } from '@/services/containers/containerErrors';

import type { DraftEditor } from './useCaptureDraft';

export function useDraftInventory({
  draft,
  updateDraft,
  suggestions: { lineTexts },
}: DraftEditor): Inventory<DraftLine> {
  const { idGenerator } = useRuntime().services;
  const lines = useMemo(
    () => selectLiveLines(mergeDraftLines(draft.lines, lineTexts)),
    [draft.lines, lineTexts],
  );

  function updateLines(transform: (mergedLines: DraftLine[]) => DraftLine[]): void {
    updateDraft((current) => ({ lines: transform(mergeDraftLines(current.lines, lineTexts)) }));
  }

  return {
    lines,
    isManual: (line) => line.manual,
    isHighlighted: (line) => !line.manual,
    addLine: async (text) => {
      if (lines.length >= MAX_LINE_COUNT) throw new LineLimitError(lines.length + 1);
      const line = createDraftLine(idGenerator.createUuid(), text);
      updateLines((mergedLines) => [...mergedLines, line]);
    },
    updateLine: async (line, changes) =>
      updateLines((mergedLines) => changeDraftLine(mergedLines, line, changes)),
    moveLine: async (line, targetIndex) =>
      updateLines((mergedLines) => moveDraftLine(mergedLines, line, targetIndex)),
  };
}
