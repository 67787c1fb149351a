import { z } from 'zod';

import { MAX_LINE_COUNT } from '@/domain/validation/limits';

import { selectNewLineTexts } from './photoSuggestions';

export const draftLineSchema = z.object({
  id: z.string(),
  text: z.string(),
  manual: z.boolean(),
  /** A deleted line stays in the draft, so that it is not suggested again. */
  deleted: z.boolean(),
  /** The text before any edit; `null` for a line that the user added. */
  suggestedText: z.string().nullable(),
});

export type DraftLine = z.infer<typeof draftLineSchema>;

export type LineChanges = Partial<Pick<DraftLine, 'text' | 'deleted'>>;

export function selectLiveLines<Line extends { deleted: boolean }>(lines: readonly Line[]): Line[] {
  return lines.filter(({ deleted }) => !deleted);
}

/** Withdraws the untouched lines that `suggestedTexts` no longer has, and appends its new ones. */
export function mergeDraftLines(
  lines: readonly DraftLine[],
  suggestedTexts: readonly string[],
): DraftLine[] {
  const keptLines = lines.filter(
    (line) => line.manual || line.deleted || suggestedTexts.includes(line.text),
  );
  const knownTexts = keptLines.flatMap((line) => [line.text, line.suggestedText ?? line.text]);
  const freeLineCount = Math.max(0, MAX_LINE_COUNT - selectLiveLines(keptLines).length);
  const newLines = selectNewLineTexts(suggestedTexts, [...new Set(knownTexts)])
    .slice(0, freeLineCount)
    .map((text) => ({ id: text, text, manual: false, deleted: false, suggestedText: text }));
  return [...keptLines, ...newLines];
}

export function createDraftLine(id: string, text: string): DraftLine {
  return { id, text, manual: true, deleted: false, suggestedText: null };
}

/** Appends `line` when it is absent: a later photo can withdraw it while it is being edited. */
export function changeDraftLine(
  lines: readonly DraftLine[],
  line: DraftLine,
  changes: LineChanges,
): DraftLine[] {
  const changedLine = { ...line, ...changes, manual: line.manual || changes.text !== undefined };
  if (!lines.some(({ id }) => id === line.id)) return [...lines, changedLine];
  return lines.map((candidate) => (candidate.id === line.id ? changedLine : candidate));
}

/** Moves `line` to `targetIndex` among the live lines. */
export function moveDraftLine(
  lines: readonly DraftLine[],
  line: DraftLine,
  targetIndex: number,
): DraftLine[] {
  const liveLines = selectLiveLines(lines).filter(({ id }) => id !== line.id);
  liveLines.splice(targetIndex, 0, line);
  return [...liveLines, ...lines.filter(({ deleted }) => deleted)];
}

/** The suggested texts that the user has deleted or rewritten. */
export function listDismissedTexts(lines: readonly DraftLine[]): string[] {
  return lines
    .filter((line) => line.manual || line.deleted)
    .flatMap((line) => line.suggestedText ?? []);
}
