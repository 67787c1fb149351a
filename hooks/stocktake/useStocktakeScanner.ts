import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScanOutcome } from '@/domain/stocktake/stocktake';
import { recordScan } from '@/services/stocktake/scanCommands';
import { showToast } from '@/stores/toasts';

import { type LabelScanner, type ScanFeedback, useLabelScanner } from '../useLabelScanner';

const TONE_BY_OUTCOME: Record<ScanOutcome, ScanFeedback['tone']> = {
  matched: 'success',
  duplicate_scan: 'warning',
  location_mismatch: 'warning',
  duplicate_label: 'warning',
  unregistered: 'error',
  deleted: 'error',
};

export interface StocktakeScanner extends LabelScanner {
  /** Stores a scanned or typed number, and resolves to the feedback that it showed. */
  submitLabelNo(labelNo: string): Promise<ScanFeedback>;
}

/** It has no busy guard: `Register.write` queues the scans, so all are stored, in order. */
export function useStocktakeScanner(stocktakeId: string, onNewScan: () => void): StocktakeScanner {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const scanner = useLabelScanner((labelNo) => void submitLabelNo(labelNo));

  async function storeScan(labelNo: string): Promise<ScanFeedback> {
    try {
      const outcome = await register.write((transaction) =>
        recordScan(transaction, stocktakeId, labelNo),
      );
      if (outcome !== 'duplicate_scan') onNewScan();
      const message = t(`stocktake.outcomes.${outcome}`, { labelNo });
      return { tone: TONE_BY_OUTCOME[outcome], message };
    } catch {
      // The next scan replaces the camera's feedback, so a toast repeats it.
      const message = t('stocktake.scanNotSaved', { labelNo });
      showToast({ tone: 'error', message });
      return { tone: 'error', message };
    }
  }

  async function submitLabelNo(labelNo: string): Promise<ScanFeedback> {
    const feedback = await storeScan(labelNo);
    scanner.showFeedback(feedback);
    return feedback;
  }

  return { ...scanner, submitLabelNo };
}
