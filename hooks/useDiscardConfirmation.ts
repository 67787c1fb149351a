import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/dialogStore';

/** Returns a function that asks before typed text is lost, and resolves to true to discard it. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
