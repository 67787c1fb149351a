import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import type { LabelBatch } from '@/domain/labels/labelBatch';
import type { SheetLayout } from '@/domain/labels/labelGeometry';
import { useSheetLayoutUpdate } from '@/hooks/labels/useSheetLayout';

import { formatSheetLayout, formatSkippedLabels } from './formatLabelText';
import { SheetLayoutSheet } from './SheetLayoutSheet';
import { StartPositionSheet } from './StartPositionSheet';

interface PrintOptionsProps {
  batch: LabelBatch;
  layout: SheetLayout;
  onChangeSkippedCount: (skippedCount: number) => void;
}

export function PrintOptions(props: PrintOptionsProps): ReactNode {
  const { batch, layout } = props;
  const { t } = useTranslation();
  const updateLayout = useSheetLayoutUpdate();
  const [openSheet, setOpenSheet] = useState<'startPosition' | 'layout' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="apps-outline"
          title={t('labels.start.title')}
          subtitle={formatSkippedLabels(batch.skippedCount, t)}
          onPress={() => setOpenSheet('startPosition')}
        />
        <MenuRow
          icon="move-outline"
          title={t('labels.layout.title')}
          subtitle={formatSheetLayout(layout, t)}
          onPress={() => setOpenSheet('layout')}
        />
      </MenuGroup>
      {openSheet === 'startPosition' && <StartPositionSheet {...props} onClose={closeSheet} />}
      {openSheet === 'layout' && (
        <SheetLayoutSheet layout={layout} onChange={updateLayout} onClose={closeSheet} />
      )}
    </>
  );
}
