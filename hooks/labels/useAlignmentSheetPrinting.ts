import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SheetLayout } from '@/domain/labels/labelGeometry';
import { renderAlignmentSheet, renderDocument, RULER_LENGTH_MM } from '@/domain/labels/labelHtml';
import { PDF_MIME_TYPE } from '@/services/labels/labelPdf';

import { type Action, useAction } from '../useAction';
import { useFileSharing } from '../useFileSharing';

export function useAlignmentSheetPrinting(layout: SheetLayout): Action<[]> {
  const { t, i18n } = useTranslation();
  const { printer } = useRuntime().services;
  const { shareUri } = useFileSharing();

  return useAction(() => {
    const sheet = renderAlignmentSheet(layout, [
      t('labels.testSheet.ruler', { length: RULER_LENGTH_MM }),
      t('labels.testSheet.compare'),
      t('labels.testSheet.correct'),
    ]);
    const html = renderDocument([sheet], i18n.language);
    return shareUri(PDF_MIME_TYPE, () => printer.createPdf(html, 'labels_test-sheet.pdf'));
  });
}
