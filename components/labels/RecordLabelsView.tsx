import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { createFirstBatch, MAX_SHEET_COUNT } from '@/domain/labels/labelBatch';
import type { SheetLayout } from '@/domain/labels/labelGeometry';
import { useLabelPrinting } from '@/hooks/labels/useLabelPrinting';

import { BatchPreview } from './BatchPreview';
import { PrintLabelsFrame } from './PrintLabelsFrame';
import { PrintOptions } from './PrintOptions';

interface RecordLabelsViewProps {
  labelNos: readonly string[];
  layout: SheetLayout;
  onBack: () => void;
}

/** Prints the numbers of existing records, one PDF after another. */
export function RecordLabelsView({ labelNos, layout, onBack }: RecordLabelsViewProps): ReactNode {
  const { t } = useTranslation();
  const printing = useLabelPrinting(layout);
  const [printedCount, setPrintedCount] = useState(0);
  const [skippedCount, setSkippedCount] = useState(0);
  const batch = createFirstBatch(labelNos.slice(printedCount), skippedCount);
  const laterCount = labelNos.length - printedCount - batch.labelNos.length;

  function startNextBatch(): void {
    setPrintedCount(printedCount + batch.labelNos.length);
    setSkippedCount(0);
    printing.dismissPdf();
  }

  const nextAction = {
    label: t('labels.ready.printRest', { count: laterCount }),
    onPress: startNextBatch,
  };
  return (
    <PrintLabelsFrame
      batch={batch}
      printing={printing}
      onPrint={() => printing.print.run(batch)}
      onBack={onBack}
      nextAction={laterCount > 0 ? nextAction : undefined}
    >
      <BatchPreview batch={batch} layout={layout} />
      {laterCount > 0 && (
        <Notice
          tone="primary"
          icon="layers-outline"
          message={t('labels.batchNote', { maxSheetCount: MAX_SHEET_COUNT, count: laterCount })}
        />
      )}
      <PrintOptions batch={batch} layout={layout} onChangeSkippedCount={setSkippedCount} />
    </PrintLabelsFrame>
  );
}
