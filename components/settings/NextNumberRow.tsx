import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { getNextLabelNo, resetNextLabelNo } from '@/services/labels/nextLabelNo';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toasts';

import { MenuRow } from '../ui/MenuRow';

export function NextNumberRow(): ReactNode {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const { data: nextLabelNo } = useRegisterQuery(['nextLabelNo'], () => getNextLabelNo(register));

  const reset = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.resetTitle'),
      message: t('settings.resetMessage'),
      confirmLabel: t('settings.resetConfirm'),
    });
    if (!isConfirmed) return;

    await resetNextLabelNo(register);
    const labelNo = await getNextLabelNo(register);
    showToast(
      labelNo
        ? { message: t('settings.resetDone', { labelNo }), tone: 'success' }
        : { message: t('common.errors.labelNosExhausted'), tone: 'warning' },
    );
  });

  return (
    <MenuRow
      icon="pricetag-outline"
      title={t('settings.nextNumber')}
      value={nextLabelNo === null ? t('settings.noNextNumber') : nextLabelNo}
      onPress={reset.run}
    />
  );
}
