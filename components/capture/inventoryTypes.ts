import type { LineChanges } from '@/domain/capture/draftLines';

export interface ListedLine {
  id: string;
  text: string;
}

/** The lines of a draft or of a saved record, with their operations. */
export interface Inventory<Line extends ListedLine> {
  /** The live lines, in display order. */
  lines: readonly Line[];
  isManual(line: Line): boolean;
  /** Whether the line has just been suggested. */
  isHighlighted(line: Line): boolean;
  addLine(text: string): Promise<void>;
  updateLine(line: Line, changes: LineChanges): Promise<void>;
  moveLine(line: Line, targetIndex: number): Promise<void>;
}
