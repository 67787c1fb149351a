import { z } from 'zod';

// Every length in this module is in millimetres.

export const PAGE_SIZE = { width: 210, height: 297 } as const;
export const LABEL_SIZE = { width: 38.1, height: 21.2, cornerRadius: 1.5 } as const;

export const COLUMN_COUNT = 5;
export const ROW_COUNT = 13;
export const LABELS_PER_SHEET = COLUMN_COUNT * ROW_COUNT;

export const PAPER_TYPES = ['withGutters', 'withoutGutters'] as const;

export type PaperType = (typeof PAPER_TYPES)[number];

/** On both papers the rows touch, so the vertical pitch is the label's height. */
const PAPERS: Record<PaperType, { left: number; top: number; columnPitch: number }> = {
  withGutters: { left: 4.75, top: 10.92, columnPitch: 40.6 },
  withoutGutters: { left: 9.75, top: 10.7, columnPitch: 38.1 },
};

export const OFFSET_STEP = 0.5;
/** Less than the narrowest paper margin, so that no offset moves a label off the page. */
export const MAX_OFFSET = 4;

const offsetSchema = z.number().min(-MAX_OFFSET).max(MAX_OFFSET).multipleOf(OFFSET_STEP);

/** The paper, and a correction for the printer. Positive offsets move right and down. */
export const sheetLayoutSchema = z.object({
  paperType: z.enum(PAPER_TYPES),
  offsetX: offsetSchema,
  offsetY: offsetSchema,
});

export type SheetLayout = z.infer<typeof sheetLayoutSchema>;

export const DEFAULT_SHEET_LAYOUT: SheetLayout = {
  paperType: 'withGutters',
  offsetX: 0,
  offsetY: 0,
};

const SAFE_MARGIN = 1.5;
const QR_MODULE_SIZE = 0.45;
const QR_SIZE = 21 * QR_MODULE_SIZE;
const QUIET_ZONE_SIZE = 4 * QR_MODULE_SIZE;

/** What one label carries, measured from its top left corner: the number above its QR code. */
export const LABEL_CONTENT = {
  /**
   * 18 pt. The number stays within the safe margin, unscaled, in any font in which it is up to
   * 5.5 em wide and 0.78 em high. In Helvetica Bold it is 4.4 by 0.72.
   */
  number: { centerX: LABEL_SIZE.width / 2, baselineY: 6.45, fontSize: 6.35 },
  qrCode: {
    x: (LABEL_SIZE.width - QR_SIZE) / 2,
    y: LABEL_SIZE.height - SAFE_MARGIN - QUIET_ZONE_SIZE - QR_SIZE,
    size: QR_SIZE,
    moduleSize: QR_MODULE_SIZE,
  },
} as const;

export interface Point {
  x: number;
  y: number;
}

/** Zero-based. */
export interface GridPosition {
  rowIndex: number;
  columnIndex: number;
}

/** Labels are indexed from 0, row by row from the top left. */
export function getGridPosition(labelIndex: number): GridPosition {
  return {
    rowIndex: Math.floor(labelIndex / COLUMN_COUNT),
    columnIndex: labelIndex % COLUMN_COUNT,
  };
}

export function getLabelIndex({ rowIndex, columnIndex }: GridPosition): number {
  return rowIndex * COLUMN_COUNT + columnIndex;
}

/** The top left corner of each label on the page, by label index. */
export function listLabelOrigins({ paperType, offsetX, offsetY }: SheetLayout): Point[] {
  const { left, top, columnPitch } = PAPERS[paperType];
  return Array.from({ length: LABELS_PER_SHEET }, (_, labelIndex) => {
    const { rowIndex, columnIndex } = getGridPosition(labelIndex);
    return {
      x: left + offsetX + columnIndex * columnPitch,
      y: top + offsetY + rowIndex * LABEL_SIZE.height,
    };
  });
}
