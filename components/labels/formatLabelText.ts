import type { TFunction } from 'i18next';

import type { LabelBatch } from '@/domain/labels/labelBatch';
import type { SheetLayout } from '@/domain/labels/labelGeometry';

/** For example "D-000123 to D-000187", or one number alone. */
export function formatBatchRange({ labelNos }: LabelBatch, t: TFunction): string {
  const [first = ''] = labelNos;
  return labelNos.length > 1 ? t('labels.range', { first, last: labelNos.at(-1) }) : first;
}

export function formatSkippedLabels(skippedCount: number, t: TFunction): string {
  if (skippedCount === 0) return t('labels.start.hint');
  return t('labels.start.skipped', { count: skippedCount });
}

export function formatOffsetX(offset: number, t: TFunction): string {
  if (offset === 0) return t('labels.layout.noOffset');
  const distance = Math.abs(offset);
  return t(offset < 0 ? 'labels.layout.left' : 'labels.layout.right', { distance });
}

export function formatOffsetY(offset: number, t: TFunction): string {
  if (offset === 0) return t('labels.layout.noOffset');
  const distance = Math.abs(offset);
  return t(offset < 0 ? 'labels.layout.up' : 'labels.layout.down', { distance });
}

export function formatSheetLayout(
  { paperType, offsetX, offsetY }: SheetLayout,
  t: TFunction,
): string {
  const parts = [t(`labels.layout.papers.${paperType}`)];
  if (offsetX !== 0) parts.push(formatOffsetX(offsetX, t));
  if (offsetY !== 0) parts.push(formatOffsetY(offsetY, t));
  return parts.join(' · ');
}
