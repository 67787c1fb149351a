import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Container } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import { formatTitle } from '@/locales/formatMessages';
import { getLabelNoStatus } from '@/services/capture/captureLabelNos';
import { LabelNoInUseError } from '@/services/containers/containerErrors';
import { showDialog } from '@/stores/dialogStore';

import { useRestoreContainer } from '../deleted/useRestoreContainer';
import { useFarAheadConfirmation } from '../useFarAheadConfirmation';

export interface LabelNoCheck {
  /**
   * Asks, once per number, about one that is deleted or far ahead, and resolves to whether it may
   * be used. Rejects with a `LabelNoInUseError` when a live record has it.
   */
  checkLabelNo(labelNo: string): Promise<boolean>;
  restoreSheet: ReactNode;
}

/** `onRestored` is called when the user restores the deleted record instead of using its number. */
export function useLabelNoCheck(onRestored: (containerId: string) => void): LabelNoCheck {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const { restoreContainer, restoreSheet } = useRestoreContainer();
  const confirmFarAhead = useFarAheadConfirmation();
  const acceptedLabelNo = useRef<string | null>(null);

  async function confirmReuse(container: Container): Promise<boolean> {
    const choice = await showDialog({
      title: t('capture.labelNo.deletedTitle', { labelNo: container.labelNo }),
      message: `${formatTitle(container.title, t)}\n${formatLocation(container)}`,
      actions: [
        { label: t('capture.labelNo.restore'), value: 'restore' },
        { label: t('capture.labelNo.reuse'), value: 'reuse' },
      ],
    });
    if (choice === 'restore' && (await restoreContainer(container))) onRestored(container.id);
    return choice === 'reuse';
  }

  async function checkLabelNo(labelNo: string): Promise<boolean> {
    const status = await getLabelNoStatus(register, labelNo);
    if (status.kind === 'inUse') throw new LabelNoInUseError(status.container);
    if (status.kind === 'available' || acceptedLabelNo.current === labelNo) return true;

    const isAccepted = await (status.kind === 'deleted'
      ? confirmReuse(status.container)
      : confirmFarAhead(labelNo, status.nextLabelNo));
    if (isAccepted) acceptedLabelNo.current = labelNo;
    return isAccepted;
  }

  return { checkLabelNo, restoreSheet };
}
