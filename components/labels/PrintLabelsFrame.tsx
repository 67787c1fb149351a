import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import type { LabelBatch } from '@/domain/labels/labelBatch';
import type { LabelPrinting } from '@/hooks/labels/useLabelPrinting';

import { formatBatchRange } from './formatLabelText';

interface PrintLabelsFrameProps extends PropsWithChildren {
  batch: LabelBatch;
  printing: LabelPrinting;
  onPrint: () => void;
  onBack: () => void;
  /** Replaces "Done" once the PDF is ready. */
  nextAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Shows the form in `children`, then the progress, then the finished PDF. */
export function PrintLabelsFrame(props: PrintLabelsFrameProps): ReactNode {
  const { batch, printing, onPrint, onBack, nextAction, children } = props;
  const { t } = useTranslation();
  const { pdf, progress } = printing;
  const title = t('labels.title');

  if (pdf) {
    const action = nextAction ?? { label: t('common.done'), onPress: onBack };
    return (
      <Screen title={title} onBack={onBack} footer={<Button {...action} isLarge />}>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('labels.ready.title')}
          message={`${formatBatchRange(pdf.batch, t)}\n${t('labels.scaleNote')}`}
        >
          <Button
            variant="outline"
            icon="share-outline"
            label={t('labels.ready.shareAgain')}
            onPress={() => printing.shareAgain.run(pdf)}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (progress !== null) {
    return (
      <Screen title={title} onBack={onBack}>
        <ProgressPanel
          icon="print-outline"
          title={t('labels.preparing')}
          fraction={progress}
          onCancel={printing.cancel}
        />
      </Screen>
    );
  }

  const isEmpty = batch.labelNos.length === 0;
  const label = isEmpty ? title : t('labels.print', { range: formatBatchRange(batch, t) });
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<Button label={label} isLarge isDisabled={isEmpty} onPress={onPrint} />}
    >
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
