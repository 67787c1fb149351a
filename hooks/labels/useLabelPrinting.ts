import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { LabelBatch } from '@/domain/labels/labelBatch';
import type { SheetLayout } from '@/domain/labels/labelGeometry';
import type { LabelRange } from '@/domain/labels/labelRange';
import { createLabelPdf, PDF_MIME_TYPE } from '@/services/labels/labelPdf';
import { recordPrintedRange } from '@/services/labels/printedRangeCommands';

import { type Action, useAction } from '../useAction';
import { useFileSharing } from '../useFileSharing';
import { useRangeConfirmation } from './useRangeConfirmation';

export interface LabelPdf {
  uri: string;
  batch: LabelBatch;
}

export interface LabelPrinting {
  /** `newRange` is absent for numbers that records already have, which are not recorded. */
  print: Action<[batch: LabelBatch, newRange?: LabelRange]>;
  /** From 0 to 1 while the PDF is being made, otherwise `null`. */
  progress: number | null;
  cancel(): void;
  pdf: LabelPdf | null;
  shareAgain: Action<[pdf: LabelPdf]>;
  dismissPdf(): void;
}

export function useLabelPrinting(layout: SheetLayout): LabelPrinting {
  const { register, services } = useRuntime();
  const { shareUri, progress, cancel } = useFileSharing();
  const confirmRange = useRangeConfirmation();
  const [pdf, setPdf] = useState<LabelPdf | null>(null);

  const print = useAction(async (batch: LabelBatch, newRange?: LabelRange) => {
    if (newRange && !(await confirmRange(newRange))) return;
    await shareUri(PDF_MIME_TYPE, async (reportProgress) => {
      const uri = await createLabelPdf(services.printer, batch, layout, reportProgress);
      // Before sharing, because the OS can kill this app while another one prints the file.
      if (newRange)
        await register.write((transaction) => recordPrintedRange(transaction, newRange));
      setPdf({ uri, batch });
      return uri;
    });
  });
  const shareAgain = useAction(({ uri }: LabelPdf) => shareUri(PDF_MIME_TYPE, async () => uri));

  return { print, progress, cancel, pdf, shareAgain, dismissPdf: () => setPdf(null) };
}
