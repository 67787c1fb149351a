import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ContainerSummary } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import { formatTitle } from '@/locales/formatMessages';
import { updateContainers } from '@/services/containers/containerCommands';
import { getNextLabelNo } from '@/services/labels/nextLabelNo';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toasts';

import { useAction } from '../useAction';

/** Returns a function that asks, then gives a container the next number and offers its label. */
export function useRenumbering(
  onPrintLabel: (labelNo: string) => void,
): (container: ContainerSummary) => void {
  const { t } = useTranslation();
  const { register } = useRuntime();

  return useAction(async (container: ContainerSummary) => {
    const labelNo = await getNextLabelNo(register);
    if (!labelNo)
      return showToast({ message: t('common.errors.labelNosExhausted'), tone: 'error' });

    const isConfirmed = await requestConfirmation({
      title: t('review.renumberTitle', { labelNo }),
      message: t('review.renumberMessage', {
        title: formatTitle(container.title, t),
        location: formatLocation(container),
      }),
      confirmLabel: t('review.renumberConfirm'),
    });
    if (!isConfirmed) return;

    await register.write((transaction) =>
      updateContainers(transaction, [container.id], { labelNo }),
    );
    showToast({
      message: t('review.renumbered', { labelNo }),
      tone: 'success',
      action: { label: t('review.printLabel'), onPress: () => onPrintLabel(labelNo) },
    });
  }).run;
}
