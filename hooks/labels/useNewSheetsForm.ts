import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countLabels, type LabelBatch } from '@/domain/labels/labelBatch';
import { formatLabelNo, MAX_LABEL_SERIAL } from '@/domain/labels/labelNo';
import { createLabelRange, type LabelRange, listLabelNos } from '@/domain/labels/labelRange';
import { parseLabelNo } from '@/domain/labels/parseLabelNo';

export interface NewSheetsForm {
  startText: string;
  setStartText(text: string): void;
  sheetCount: number;
  setSheetCount(sheetCount: number): void;
  setSkippedCount(skippedCount: number): void;
  /** `null`, with an empty `batch`, while there is an `error`. */
  range: LabelRange | null;
  batch: LabelBatch;
  error: string | undefined;
}

const MAX_LABEL_NO = formatLabelNo(MAX_LABEL_SERIAL);

/** The start number follows `nextLabelNo`, which a sync can move, until the user edits it. */
export function useNewSheetsForm(nextLabelNo: string | null): NewSheetsForm {
  const { t } = useTranslation();
  const [editedText, setStartText] = useState<string | null>(null);
  const [sheetCount, setSheetCount] = useState(1);
  const [skippedCount, setSkippedCount] = useState(0);

  const startText = editedText ?? nextLabelNo ?? MAX_LABEL_NO;
  const firstLabelNo = parseLabelNo(startText);
  const labelCount = countLabels(sheetCount, skippedCount);
  const range = firstLabelNo === null ? null : createLabelRange(firstLabelNo, labelCount);

  function getError(): string | undefined {
    if (firstLabelNo === null) return t('common.validation.invalidLabelNo');
    return range ? undefined : t('labels.pastLastNumber', { maxLabelNo: MAX_LABEL_NO });
  }

  return {
    startText,
    setStartText,
    sheetCount,
    setSheetCount,
    setSkippedCount,
    range,
    batch: { labelNos: range ? listLabelNos(range) : [], skippedCount },
    error: getError(),
  };
}
