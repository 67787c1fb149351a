import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/dialogStore';

/** Returns a function that asks whether to use a `labelNo` for which `isFarAhead` is true. */
export function useFarAheadConfirmation(): (
  labelNo: string,
  nextLabelNo: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  return (labelNo, nextLabelNo) =>
    requestConfirmation({
      title: t('capture.labelNo.farAheadTitle', { labelNo }),
      message: t('capture.labelNo.farAheadMessage', { nextLabelNo }),
      confirmLabel: t('capture.labelNo.farAheadConfirm'),
    });
}
