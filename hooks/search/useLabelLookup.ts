import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { findContainersByLabelNos } from '@/services/containers/containerQueries';
import { requestConfirmation } from '@/stores/dialogStore';

import { useAction } from '../useAction';

interface LabelLookupHandlers {
  onFound(containerId: string): void;
  /** Several live containers have the number. */
  onAmbiguous(labelNo: string): void;
  onRegister(labelNo: string): void;
}

/** Returns the handler of a scanned number. A deleted record opens too, and offers to be restored. */
export function useLabelLookup(handlers: LabelLookupHandlers): (labelNo: string) => void {
  const { t } = useTranslation();
  const { register } = useRuntime();

  return useAction(async (labelNo: string) => {
    const [container, secondContainer] = await findContainersByLabelNos(register.database, [
      labelNo,
    ]);
    if (secondContainer && !secondContainer.deleted) return handlers.onAmbiguous(labelNo);
    if (container) return handlers.onFound(container.id);

    const isConfirmed = await requestConfirmation({
      title: t('search.unregistered', { labelNo }),
      confirmLabel: t('search.register', { labelNo }),
    });
    if (isConfirmed) handlers.onRegister(labelNo);
  }).run;
}
